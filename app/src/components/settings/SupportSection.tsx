import { coded, commands, compareKeys, t, type Payload } from '@fmm/core';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext';
import { useServerInfo } from '../../hooks/settings/useServerInfo';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { mailLink } from '../../utils/mail-link';
import { newId } from '../../utils/new-id';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Text } from '../ui/Text';

export function SupportSection() {
  const db = useRecords();
  const nav = useNav();
  const may = useRoleMay();
  const format = useFormat();
  const { save } = useChanges();
  const { toast } = useFeedback();
  const { supportEmail, sendsMail } = useServerInfo() ?? {};
  const [writing, setWriting] = useState(false);
  const [last] = [...db.find('supportMessage', 'createdBy', db.actor.id)].sort((a, b) =>
    compareKeys(b.createdAt, a.createdAt),
  );
  const reach =
    supportEmail && sendsMail
      ? t("Your message goes to your organisation's administrators and to {email}.", { email: supportEmail })
      : t("Your message goes to your organisation's administrators.");

  const send = async (values: object) => {
    const result = await save(['supportMessage create', newId(), values as Payload<'supportMessage create'>]);
    if (result.saved) toast(t('Your message is on its way'));
    return result;
  };
  return (
    <Section title={t('Support')} icon="help-buoy" tone="amber">
      <Text tone="secondary">{reach}</Text>
      {last && (
        <InfoRow
          icon="chatbubble-outline"
          label={t('Your last message')}
          value={dotted(
            format.time(last.createdAt),
            last.handledAt
              ? t(coded('supportMessage.handled', 'Handled'))
              : db.isPending('supportMessage', last.id)
                ? t(coded('supportMessage.waiting', 'Waiting to be sent'))
                : t(coded('supportMessage.delivered', 'Delivered')),
          )}
        />
      )}
      {supportEmail && !sendsMail && (
        <InfoRow
          icon="mail-outline"
          label={t('Or write to whoever runs this server')}
          value={supportEmail}
          onPress={() => void Linking.openURL(mailLink(supportEmail))}
        />
      )}
      <ButtonRow
        actions={[
          { label: t('Contact support'), icon: 'chatbubble-outline', onPress: () => setWriting(true) },
          may('supportMessage close') && { label: t('Read messages'), onPress: () => nav.navigate('SupportInbox') },
        ]}
      />
      {writing && (
        <FormSheet
          title={t('Contact support')}
          saveLabel={t('Send message')}
          initial={{ text: null }}
          schema={commands['supportMessage create'].payload}
          onSave={send}
          onClose={() => setWriting(false)}
        >
          <TextField name="text" label={t('Message')} hint={reach} multiline autoFocus />
        </FormSheet>
      )}
    </Section>
  );
}

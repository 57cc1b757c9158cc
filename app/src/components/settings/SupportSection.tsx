import { commands, compareKeys, type Payload } from '@fmm/core';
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
  const reach = `Your message goes to your organisation's administrators${supportEmail && sendsMail ? ` and to ${supportEmail}` : ''}.`;

  const send = async (values: object) => {
    const result = await save(['supportMessage create', newId(), values as Payload<'supportMessage create'>]);
    if (result.saved) toast('Your message is on its way');
    return result;
  };
  return (
    <Section title="Support" icon="help-buoy" tone="amber">
      <Text tone="secondary">{reach}</Text>
      {last && (
        <InfoRow
          icon="chatbubble-outline"
          label="Your last message"
          value={dotted(
            format.time(last.createdAt),
            last.handledAt ? 'Handled' : db.isPending('supportMessage', last.id) ? 'Waiting to be sent' : 'Delivered',
          )}
        />
      )}
      {supportEmail && !sendsMail && (
        <InfoRow
          icon="mail-outline"
          label="Or write to whoever runs this server"
          value={supportEmail}
          onPress={() => void Linking.openURL(mailLink(supportEmail))}
        />
      )}
      <ButtonRow
        actions={[
          { label: 'Contact support', icon: 'chatbubble-outline', onPress: () => setWriting(true) },
          may('supportMessage close') && { label: 'Read messages', onPress: () => nav.navigate('SupportInbox') },
        ]}
      />
      {writing && (
        <FormSheet
          title="Contact support"
          saveLabel="Send message"
          initial={{ text: null }}
          schema={commands['supportMessage create'].payload}
          onSave={send}
          onClose={() => setWriting(false)}
        >
          <TextField name="text" label="Message" hint={reach} multiline autoFocus />
        </FormSheet>
      )}
    </Section>
  );
}

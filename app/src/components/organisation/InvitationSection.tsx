import { t, type User } from '@fmm/core';
import { useInvitationMail } from '../../hooks/organisation/useInvitationMail';
import { useServerInfo } from '../../hooks/settings/useServerInfo';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { MAIL_LOOKS } from './standing-look';

export function InvitationSection({ user, text }: { user: User; text: string }) {
  const server = useServerInfo();
  const mail = MAIL_LOOKS[useInvitationMail()(user) ?? 'waiting'];
  return (
    <Section title={t('Invitation')} icon="mail" tone="violet">
      <Text selectable>{text}</Text>
      {server?.sendsMail && <Callout tone={mail.tone}>{t(mail.text)}</Callout>}
      {server && !server.sendsMail && (
        <Text variant="small" tone="secondary">
          {t('This server sends no mail, so pass this on yourself.')}
        </Text>
      )}
    </Section>
  );
}

import { coded, t, type User } from '@fmm/core';
import { useSessions } from '../../hooks/accounts/useSessions';
import { useSignInLink } from '../../hooks/organisation/useSignInLink';
import { useFormat } from '../../hooks/useFormat';
import { SessionList } from '../accounts/SessionList';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { QrCode } from '../ui/QrCode';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** How a member gets in: a one-time link, and the devices that they are signed in on. */
export function MemberSignIn({ user }: { user: User }) {
  const format = useFormat();
  const access = useSessions(user.id);
  const { made, make, share, hide } = useSignInLink(user.id);
  return (
    <Section title={t(coded('member.signIn', 'Sign-in'))} icon="log-in" tone="amber">
      {access.usesGoogle ? (
        <Text tone="secondary">{t('They sign in with Google, so no link can open their account.')}</Text>
      ) : (
        <Button icon="qr-code" label={t('Make a sign-in link')} onPress={make} />
      )}
      {user.joinedAt && <SessionList {...access} />}
      {made && (
        <Sheet
          title={t('Sign-in link for {name}', { name: user.displayName })}
          onClose={hide}
          footer={<Button kind="primary" icon="share-outline" label={t('Share link')} onPress={share} />}
        >
          <QrCode value={made.link} label={t('QR code of the sign-in link')} />
          <Text variant="small" tone="secondary" selectable centred>
            {made.link}
          </Text>
          <Callout tone="amber">
            {t('Whoever opens it is signed in as {name}. It works once, until {time}, and replaces any earlier link.', {
              name: user.displayName,
              time: format.time(made.expiresAt),
            })}
          </Callout>
        </Sheet>
      )}
    </Section>
  );
}

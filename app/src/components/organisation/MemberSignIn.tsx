import type { User } from '@fmm/core';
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
    <Section title="Sign-in" icon="log-in" tone="amber">
      {access.usesGoogle ? (
        <Text tone="secondary">They sign in with Google, so no link can open their account.</Text>
      ) : (
        <Button icon="qr-code" label="Make a sign-in link" onPress={make} />
      )}
      {user.joinedAt && <SessionList {...access} />}
      {made && (
        <Sheet
          title={`Sign-in link for ${user.displayName}`}
          onClose={hide}
          footer={<Button kind="primary" icon="share-outline" label="Share link" onPress={share} />}
        >
          <QrCode value={made.link} label="QR code of the sign-in link" />
          <Text variant="small" tone="secondary" selectable centred>
            {made.link}
          </Text>
          <Callout tone="amber">
            Whoever opens it is signed in as {user.displayName}. It works once, until {format.time(made.expiresAt)}, and
            replaces any earlier link.
          </Callout>
        </Sheet>
      )}
    </Section>
  );
}

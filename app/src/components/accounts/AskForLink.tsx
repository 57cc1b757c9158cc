import { phrase, t } from '@fmm/core';
import { useAskForLink } from '../../hooks/accounts/useAskForLink';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { OneLineForm } from './OneLineForm';

const BUTTON = phrase('Mail me a link');

/** Asks the server to mail a sign-in link: to `email` if that is known, and otherwise to an address that is typed. */
export function AskForLink({ server, email, primary }: { server: string; email?: string | null; primary?: boolean }) {
  const { ask, busy, sentTo, problem } = useAskForLink(server);
  return (
    <>
      {email ? (
        <Button label={t(BUTTON)} icon="mail-outline" busy={busy} onPress={() => ask(email)} />
      ) : (
        <OneLineForm
          label={t('Your e-mail')}
          inputMode="email"
          button={t(BUTTON)}
          primary={primary}
          busy={busy}
          onSubmit={ask}
        />
      )}
      {!!problem && <Callout tone="red">{problem}</Callout>}
      {!!sentTo && (
        <Callout tone="green">
          {t(
            'If {email} belongs to a member or an invitation, a mail is on its way. Open its link, or paste it here.',
            { email: sentTo },
          )}
        </Callout>
      )}
    </>
  );
}

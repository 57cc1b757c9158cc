import { ROLE_NAMES, t } from '@fmm/core';
import { AskForLink } from '../../components/accounts/AskForLink';
import { OneLineForm } from '../../components/accounts/OneLineForm';
import { ROLE_LOOKS } from '../../components/accounts/role-look';
import { ScanLink } from '../../components/accounts/ScanLink';
import { WelcomeFrame } from '../../components/frames/WelcomeFrame';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Loading } from '../../components/ui/Loading';
import { RecordRow } from '../../components/ui/RecordRow';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useSignIn } from '../../hooks/accounts/useSignIn';

export function SignInScreen() {
  const { server, chooseServer, info, busy, problem, notice, preparingGoogle, withGoogle, withLink, asDemoUser } =
    useSignIn();
  const { googleClientId, demoUsers, sendsMail } = info.data ?? {};
  return (
    <WelcomeFrame title={t('Facility Maintenance')} subtitle={t('Where each asset is, what is due, and who did what.')}>
      {!!problem && <Callout tone="red">{problem}</Callout>}
      {!!notice && <Callout tone="amber">{notice}</Callout>}
      {chooseServer && (
        <OneLineForm
          key={server}
          label={t('Server address')}
          placeholder="https://maintenance.example.org"
          defaultValue={server}
          button={server ? t('Change server') : t('Connect')}
          primary={!server}
          onSubmit={chooseServer}
        />
      )}
      {info.isLoading && <Loading message={t('Reaching the server…')} />}
      {info.error && (
        <>
          <Callout tone="amber">{info.error.message}</Callout>
          <Button label={t('Try again')} icon="refresh" onPress={() => info.refetch()} />
        </>
      )}
      {demoUsers && (
        <Stack gap="sm">
          <Text variant="label" tone="secondary" centred>
            {t('This is a demo with sample data. Choose a role.')}
          </Text>
          {demoUsers.map(({ email, role }) => (
            <RecordRow
              key={email}
              {...ROLE_LOOKS[role]}
              title={t(ROLE_NAMES[role])}
              subtitle={t(ROLE_LOOKS[role].does)}
              onPress={() => asDemoUser(email)}
            />
          ))}
        </Stack>
      )}
      {!!googleClientId && (
        <Button
          kind="primary"
          icon="logo-google"
          label={t('Sign in with Google')}
          busy={busy || preparingGoogle}
          onPress={withGoogle}
        />
      )}
      {sendsMail && <AskForLink server={server} primary={!googleClientId} />}
      {info.data && !demoUsers && (
        <OneLineForm
          label={googleClientId || sendsMail ? t('Or paste a sign-in link') : t('Sign-in link')}
          hint={
            googleClientId || sendsMail
              ? undefined
              : t('Google sign-in is not set up here. Your administrator can make you a link.')
          }
          button={t('Sign in with the link')}
          primary={!googleClientId && !sendsMail}
          busy={busy}
          onSubmit={withLink}
        />
      )}
      {chooseServer && info.data && !demoUsers && <ScanLink onLink={withLink} />}
    </WelcomeFrame>
  );
}

import { useFeedback } from '../../context/FeedbackContext';
import { useLeaving } from '../../hooks/accounts/useLeaving';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useRecords';
import { Button, ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';

const DELETION = {
  title: 'Ask for your account to be deleted?',
  message:
    'An administrator then erases your name, e-mail address and Google sign-in. Your work stays, under "Deleted user".',
  confirm: 'Send request',
  danger: true,
};

export function AccountSection() {
  const { id, deletionRequestedAt } = useMe();
  const format = useFormat();
  const { perform } = useChanges();
  const { confirm } = useFeedback();
  const signOut = useSignOut();
  const { alone, mustStay, leave, close } = useLeaving();
  const nextStep = alone
    ? 'As you are the only member, close the organisation. You can then delete the account yourself.'
    : mustStay
      ? 'Make someone else an administrator first.'
      : 'An administrator will carry it out.';
  return (
    <Section title="Account" icon="shield" tone="red">
      <Button label="Sign out" icon="log-out-outline" onPress={signOut} />
      {deletionRequestedAt && (
        <Callout tone="amber">
          You asked on {format.date(deletionRequestedAt)} for your account to be deleted. {nextStep}
        </Callout>
      )}
      <ButtonRow
        actions={[
          { label: 'Leave organisation', kind: 'danger', onPress: leave },
          alone && { label: 'Close organisation', kind: 'danger', onPress: close },
          deletionRequestedAt
            ? { label: 'Keep my account', onPress: () => perform('Request taken back', ['user keep', id, {}]) }
            : {
                label: 'Request account deletion',
                kind: 'danger',
                onPress: async () =>
                  (await confirm(DELETION)) && perform('Deletion requested', ['user requestDeletion', id, {}]),
              },
        ]}
      />
    </Section>
  );
}

import { useFeedback } from '../../context/FeedbackContext';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useMe, useOrganisation } from '../../hooks/useRecords';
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
  const { name } = useOrganisation();
  const format = useFormat();
  const { perform, objection } = useChanges();
  const { confirm, toast } = useFeedback();
  const signOut = useSignOut();
  const mustStay = objection(['user leave', id, {}]);

  const leave = async () => {
    if (mustStay) return toast(mustStay, { failure: true });
    const message = 'You lose access until someone invites you again. Your name stays on the work that you did.';
    if (await confirm({ title: `Leave ${name}?`, message, confirm: 'Leave', danger: true }))
      await perform(`You are leaving ${name}`, ['user leave', id, {}]);
  };
  return (
    <Section title="Account" icon="shield" tone="red">
      <Button label="Sign out" icon="log-out-outline" onPress={signOut} />
      {deletionRequestedAt && (
        <Callout tone="amber">
          You asked on {format.date(deletionRequestedAt)} for your account to be deleted.{' '}
          {mustStay ? 'Make someone else an administrator first.' : 'An administrator will carry it out.'}
        </Callout>
      )}
      <ButtonRow
        actions={[
          { label: 'Leave organisation', kind: 'danger', onPress: leave },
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

import { t } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useLeaving } from '../../hooks/accounts/useLeaving';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useRecords';
import { Button, ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';

const deletionQuestion = () => ({
  title: t('Ask for your account to be deleted?'),
  message: t(
    'An administrator then erases your name, e-mail address and Google sign-in. Your work stays, under "Deleted user".',
  ),
  confirm: t('Send request'),
  danger: true,
});

export function AccountSection() {
  const { id, deletionRequestedAt } = useMe();
  const format = useFormat();
  const { perform } = useChanges();
  const { confirm } = useFeedback();
  const signOut = useSignOut();
  const { alone, mustStay, leave, close } = useLeaving();
  const nextStep = alone
    ? t('As you are the only member, close the organisation. You can then delete the account yourself.')
    : mustStay
      ? t('Make someone else an administrator first.')
      : t('An administrator will carry it out.');
  return (
    <Section title={t('Account')} icon="shield" tone="red">
      <Button label={t('Sign out')} icon="log-out-outline" onPress={signOut} />
      {deletionRequestedAt && (
        <Callout tone="amber">
          {t('You asked on {date} for your account to be deleted.', { date: format.date(deletionRequestedAt) })}{' '}
          {nextStep}
        </Callout>
      )}
      <ButtonRow
        actions={[
          { label: t('Leave organisation'), kind: 'danger', onPress: leave },
          alone && { label: t('Close organisation'), kind: 'danger', onPress: close },
          deletionRequestedAt
            ? { label: t('Keep my account'), onPress: () => perform(t('Request taken back'), ['user keep', id, {}]) }
            : {
                label: t('Request account deletion'),
                kind: 'danger',
                onPress: async () =>
                  (await confirm(deletionQuestion())) &&
                  perform(t('Deletion requested'), ['user requestDeletion', id, {}]),
              },
        ]}
      />
    </Section>
  );
}

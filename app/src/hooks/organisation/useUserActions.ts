import { coded, invitationText, isErasable, t, type Standing, type User } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { eraseAccount } from '../../services/organisation';
import { shareText } from '../../services/share-text';
import type { Action, Optional } from '../../types/look';
import { useServerInfo } from '../settings/useServerInfo';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useChanges } from '../useChanges';
import { useOrganisation } from '../useRecords';

/** What an administrator can do with a member or an invitation. */
export function useUserActions(user: User, standing: Standing, onWithdrawn: () => void) {
  const { perform, objection } = useChanges();
  const { confirm, toast } = useFeedback();
  const { syncNow } = useSyncStatus();
  const { id, displayName } = user;
  const server = useServerInfo();
  const invitation = invitationText({
    organisationName: useOrganisation().name,
    email: user.email ?? '',
    appAddress: useSession().session?.server ?? '',
    hasGoogle: !!server?.googleClientId,
    sendsMail: !!server?.sendsMail,
  });

  const share = async () => {
    if ((await shareText(invitation)) === 'copied') toast(t('Invitation copied'));
  };
  const withdraw = async () => {
    const question = {
      title: t('Withdraw the invitation of {name}?', { name: displayName }),
      message: t('They can no longer join, and their sign-in links stop working. You can invite them again.'),
      confirm: t(coded('invitation.withdraw', 'Withdraw')),
      danger: true,
    };
    if ((await confirm(question)) && (await perform(t('Invitation withdrawn'), ['user delete', id, {}]))) onWithdrawn();
  };
  const deactivate = async () => {
    const intent = ['user update', id, { active: false }] as const;
    const reason = objection(intent);
    if (reason) return toast(reason, { failure: true });
    const message = t('They are signed out and taken off their orders. Their history stays.');
    if (
      await confirm({
        title: t('Deactivate {name}?', { name: displayName }),
        message,
        confirm: t('Yes, deactivate'),
        danger: true,
      })
    )
      await perform(t('Access turned off'), intent);
  };
  const erase = async () => {
    const message = t(
      'Their name, e-mail address and Google sign-in are erased. Their work stays, under "Deleted user". This can\'t be undone.',
    );
    if (
      !(await confirm({
        title: t('Delete the account of {name}?', { name: displayName }),
        message,
        confirm: t('Delete for good'),
        danger: true,
      }))
    )
      return;
    // The deactivation that allows it may still be in the queue.
    await syncNow();
    await eraseAccount(id);
    toast(t('Account deleted'));
  };
  const actions: Optional<Action> = [
    standing === 'invited' && { label: t('Share invitation'), icon: 'share-outline', kind: 'primary', onPress: share },
    (standing === 'invited' || standing === 'expired') && {
      label: t('Renew invitation'),
      kind: standing === 'expired' ? 'primary' : 'secondary',
      onPress: () => perform(t('Invitation renewed'), ['user renew', id, {}]),
    },
    standing === 'active' && { label: t('Deactivate'), kind: 'danger', onPress: deactivate },
    standing === 'deactivated' && {
      label: t('Reactivate'),
      kind: 'primary',
      onPress: () => perform(t('Access turned on'), ['user update', id, { active: true }]),
    },
    isErasable(user) && { label: t('Delete account'), kind: 'danger', onPress: erase },
  ];
  return { invitation, actions, withdraw };
}

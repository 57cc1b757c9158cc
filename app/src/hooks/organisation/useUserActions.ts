import { invitationText, isErasable, type Standing, type User } from '@fmm/core';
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
    if ((await shareText(invitation)) === 'copied') toast('Invitation copied');
  };
  const withdraw = async () => {
    const question = {
      title: `Withdraw the invitation of ${displayName}?`,
      message: 'They can no longer join, and their sign-in links stop working. You can invite them again.',
      confirm: 'Withdraw',
      danger: true,
    };
    if ((await confirm(question)) && (await perform('Invitation withdrawn', ['user delete', id, {}]))) onWithdrawn();
  };
  const deactivate = async () => {
    const intent = ['user update', id, { active: false }] as const;
    const reason = objection(intent);
    if (reason) return toast(reason, { failure: true });
    const message = 'They are signed out and taken off their orders. Their history stays.';
    if (await confirm({ title: `Deactivate ${displayName}?`, message, confirm: 'Yes, deactivate', danger: true }))
      await perform('Access turned off', intent);
  };
  const erase = async () => {
    const message = `Their name, e-mail address and Google sign-in are erased. Their work stays, under "Deleted user". This can't be undone.`;
    if (
      !(await confirm({
        title: `Delete the account of ${displayName}?`,
        message,
        confirm: 'Delete for good',
        danger: true,
      }))
    )
      return;
    // The deactivation that allows it may still be in the queue.
    await syncNow();
    await eraseAccount(id);
    toast('Account deleted');
  };
  const actions: Optional<Action> = [
    standing === 'invited' && { label: 'Share invitation', icon: 'share-outline', kind: 'primary', onPress: share },
    (standing === 'invited' || standing === 'expired') && {
      label: 'Renew invitation',
      kind: standing === 'expired' ? 'primary' : 'secondary',
      onPress: () => perform('Invitation renewed', ['user renew', id, {}]),
    },
    standing === 'active' && { label: 'Deactivate', kind: 'danger', onPress: deactivate },
    standing === 'deactivated' && {
      label: 'Reactivate',
      kind: 'primary',
      onPress: () => perform('Access turned on', ['user update', id, { active: true }]),
    },
    isErasable(user) && { label: 'Delete account', kind: 'danger', onPress: erase },
  ];
  return { invitation, actions, withdraw };
}

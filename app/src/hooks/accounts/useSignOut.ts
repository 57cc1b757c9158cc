import { t } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { forgetAll } from '../../utils/tab-memory';
import { useSyncStatus } from '../sync/useSyncStatus';

export function useSignOut(): () => Promise<void> {
  const { controls } = useSession();
  const { confirm } = useFeedback();
  const { pending, attention } = useSyncStatus();
  const unsent = pending + attention;
  const message = unsent
    ? t(
        '{count, plural, one {# change has} other {# changes have}} not reached the server. Unsent work waits on this device until you sign in here again.',
        { count: unsent },
      )
    : t('The records are removed from this device. They stay on the server.');
  return async () => {
    if (!(await confirm({ title: t('Sign out?'), message, confirm: t('Sign out'), danger: unsent > 0 }))) return;
    forgetAll();
    await controls.signOut();
  };
}

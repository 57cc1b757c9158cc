import { counted } from '@fmm/core';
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
    ? `${counted(unsent, 'change has', 'changes have')} not reached the server. Unsent work waits on this device until you sign in here again.`
    : 'The records are removed from this device. They stay on the server.';
  return async () => {
    if (!(await confirm({ title: 'Sign out?', message, confirm: 'Sign out', danger: unsent > 0 }))) return;
    forgetAll();
    await controls.signOut();
  };
}

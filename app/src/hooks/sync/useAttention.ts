import { heldBack, needsAttention } from '@fmm/core';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDeviceState } from './useDeviceState';

/** The changes that wait for the person, and those that wait for the network. */
export function useAttention() {
  const workspace = useWorkspace();
  const queue = useDeviceState((state) => state.queue);
  const thenSync = async (edit: Promise<void>) => {
    await edit;
    void workspace.syncNow();
  };
  return {
    problems: queue.filter(needsAttention),
    waiting: queue.filter(({ state }) => state === 'pending'),
    held: heldBack(queue),
    retry: (...keys: string[]) => thenSync(workspace.device.retry(keys)),
    discard: (...keys: string[]) => thenSync(workspace.device.discard(keys)),
  };
}

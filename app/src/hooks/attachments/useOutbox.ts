import { filesOnTheirOwn, type HeldFile, type OutboxState } from '@fmm/core';
import { useMemo, useSyncExternalStore } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDeviceState } from '../sync/useDeviceState';

export function useOutbox<T>(pick: (state: OutboxState) => T): T {
  const { outbox } = useWorkspace();
  return useSyncExternalStore(outbox.subscribe, () => pick(outbox.state));
}

/** Files still to upload. One whose op is still in the queue is left out, as the op stands for it. */
export function useUnsentFiles(): { waiting: HeldFile[]; failed: HeldFile[] } {
  const files = useOutbox((state) => state.files);
  const queue = useDeviceState((state) => state.queue);
  return useMemo(() => {
    const unsent = filesOnTheirOwn(files, queue);
    return {
      waiting: unsent.filter(({ state }) => state === 'waiting'),
      failed: unsent.filter(({ state }) => state === 'failed'),
    };
  }, [files, queue]);
}

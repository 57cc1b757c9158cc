import { isStuck } from '@fmm/core';
import { useSyncExternalStore } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useUnsentFiles } from '../attachments/useOutbox';
import { useDeviceState } from './useDeviceState';

export function useSyncStatus() {
  const workspace = useWorkspace();
  const { offline, problem, outdated } = useSyncExternalStore(workspace.subscribe, () => workspace.status);
  const files = useUnsentFiles();
  return {
    offline,
    problem,
    outdated,
    pending:
      useDeviceState(({ queue }) => queue.filter(({ state }) => state === 'pending').length) + files.waiting.length,
    /** Changes and files that can't reach the server without the person. */
    attention: useDeviceState(({ queue }) => queue.filter(isStuck).length) + files.failed.length,
    /** False while a first sync is still bringing records. */
    complete: useDeviceState((state) => state.complete),
    lastSyncedAt: useDeviceState((state) => state.lastSyncedAt),
    syncNow: () => workspace.syncNow(),
  };
}

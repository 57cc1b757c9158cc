import { needsAttention } from '@fmm/core';
import { useSyncExternalStore } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDeviceState } from './useDeviceState';

export function useSyncStatus() {
  const workspace = useWorkspace();
  const { offline, problem } = useSyncExternalStore(workspace.subscribe, () => workspace.status);
  return {
    offline,
    problem,
    pending: useDeviceState(({ queue }) => queue.filter(({ state }) => state === 'pending').length),
    attention: useDeviceState(({ queue }) => queue.filter(needsAttention).length),
    /** False while a first sync is still bringing records. */
    complete: useDeviceState((state) => state.complete),
    lastSyncedAt: useDeviceState((state) => state.lastSyncedAt),
    syncNow: () => workspace.syncNow(),
  };
}

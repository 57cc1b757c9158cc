import { useState, useSyncExternalStore } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDeviceState } from './useDeviceState';

/**
 * Whether to show the records: once the first copy is whole, or is cut short. It stays true after that, so that
 * a sync which resumes never takes the place of a form.
 */
export function useCopyReady(): boolean {
  const workspace = useWorkspace();
  const stalled = useSyncExternalStore(
    workspace.subscribe,
    () => workspace.status.offline || !!workspace.status.problem,
  );
  const complete = useDeviceState((state) => state.complete);
  const begun = useDeviceState((state) => state.progress > 0);
  const [ready, setReady] = useState(complete);
  if (!ready && (complete || (begun && stalled))) setReady(true);
  return ready;
}

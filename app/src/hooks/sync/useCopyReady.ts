import { useState, useSyncExternalStore } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDeviceState } from './useDeviceState';

/**
 * Whether to show the records: once all that is current has come, or the first copy is cut short. It stays true after that, so that
 * a sync which resumes never takes the place of a form.
 */
export function useCopyReady(): boolean {
  const workspace = useWorkspace();
  const stalled = useSyncExternalStore(
    workspace.subscribe,
    () => workspace.status.offline || !!workspace.status.problem,
  );
  const usable = useDeviceState((state) => state.usable);
  const begun = useDeviceState((state) => state.progress > 0);
  const [ready, setReady] = useState(usable);
  if (!ready && (usable || (begun && stalled))) setReady(true);
  return ready;
}

import { useEffect, useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDeviceState } from './useDeviceState';

/** Reads what the app left in storage when it opened, once that is `wanted`, and gives whether it has been read. */
export function useWholeCopy(wanted = true): boolean {
  const { device } = useWorkspace();
  const homeOnly = useDeviceState((state) => state.homeOnly);
  const [failure, setFailure] = useState<{ error: unknown }>();
  useEffect(() => {
    if (wanted && homeOnly) device.readWhole().catch((error: unknown) => setFailure({ error }));
  }, [wanted, homeOnly, device]);
  if (failure) throw failure.error;
  return !homeOnly;
}

import { keptAssets } from '@fmm/core';
import { useEffect } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useAfterPaint } from '../useAfterPaint';

/**
 * Whether Home may read the register yet. It is too large to hold up Home's first showing, or a first sync.
 * Once read it is sorted too, so that its list opens at once.
 */
export function useRegisterReady(): boolean {
  const { device } = useWorkspace();
  const { complete } = useSyncStatus();
  const ready = useAfterPaint() && complete;
  useEffect(() => {
    if (!ready) return;
    const timer = setTimeout(() => keptAssets(device.state.view));
    return () => clearTimeout(timer);
  }, [ready, device]);
  return ready;
}

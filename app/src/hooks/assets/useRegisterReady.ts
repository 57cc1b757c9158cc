import { keptAssets } from '@fmm/core';
import { useEffect } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDeviceState } from '../sync/useDeviceState';
import { useAfterPaint } from '../useAfterPaint';

/**
 * Whether the register is in memory, and Home may read it yet. It is too large to hold up Home's first showing, or a first sync.
 * Once read it is sorted too, so that its list opens at once.
 */
export function useRegisterReady(): boolean {
  const { device } = useWorkspace();
  const isThere = useDeviceState(({ usable, homeOnly }) => usable && !homeOnly);
  const ready = useAfterPaint() && isThere;
  useEffect(() => {
    if (!ready) return;
    const timer = setTimeout(() => keptAssets(device.state.view));
    return () => clearTimeout(timer);
  }, [ready, device]);
  return ready;
}

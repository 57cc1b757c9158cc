import { toInstant, type Instant } from '@fmm/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';

/** The server's time as the device knows it, rounded down to `stepMs` and kept up to date. */
export function useNow(stepMs = 60_000): Instant {
  const { clock } = useWorkspace().device;
  const subscribe = useCallback(
    (tick: () => void) => {
      const timer = setInterval(tick, stepMs / 4);
      return () => clearInterval(timer);
    },
    [stepMs],
  );
  return useSyncExternalStore(subscribe, () => toInstant(Math.floor(Date.parse(clock.now()) / stepMs) * stepMs));
}

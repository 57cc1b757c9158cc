import type { DeviceState } from '@fmm/core';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';

/** A part of the device's state. A screen that lies under another catches up when it is shown again. */
export function useDeviceState<T>(pick: (state: DeviceState) => T): T {
  const { device } = useWorkspace();
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [
        device.subscribe(() => screen?.isFocused() !== false && changed()),
        screen?.addListener('focus', changed),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [device, screen],
  );
  return useSyncExternalStore(subscribe, () => pick(device.state));
}

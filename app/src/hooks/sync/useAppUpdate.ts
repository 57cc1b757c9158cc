import { useSyncExternalStore } from 'react';
import { appUpdate } from '../../services/app-update';
import { useSyncStatus } from './useSyncStatus';

/** Gives the function that loads a newer app, when there is one that this device can load by itself. */
export function useAppUpdate(): (() => Promise<void>) | undefined {
  const ready = useSyncExternalStore(appUpdate.subscribe, appUpdate.isReady);
  const { outdated } = useSyncStatus();
  return ready || outdated === 'app_outdated' ? appUpdate.reload : undefined;
}

import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { PATIENCE_MS, type Position } from './position-types';

async function locate(): Promise<Position | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  const fix = getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  const found = await Promise.race([fix, new Promise<null>((giveUp) => setTimeout(giveUp, PATIENCE_MS, null))]);
  return found && { lat: found.coords.latitude, lng: found.coords.longitude };
}

/** Null without permission or without a fix. */
export const currentPosition = (): Promise<Position | null> => locate().catch(() => null);

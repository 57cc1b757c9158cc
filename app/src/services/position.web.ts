import { PATIENCE_MS, type Position } from './position-types';

/** Asks the browser itself: expo-location takes any earlier fix from it, however old. */
export const currentPosition = (): Promise<Position | null> =>
  new Promise((answer) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => answer({ lat: coords.latitude, lng: coords.longitude }),
      () => answer(null),
      { maximumAge: 0, timeout: PATIENCE_MS },
    ),
  );

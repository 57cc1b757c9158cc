import type { Device } from '@fmm/core';

// Long enough for the first screen to be drawn, and for a first sync's next page to come.
const QUIET_MS = 400;
const PAUSE_MS = 10;

/** Parses the rest of the copy a block at a time, so that no screen has to. Gives the function that stops it. */
export function readAheadWhenIdle(device: Device): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const step = () => {
    if (device.readAhead()) timer = setTimeout(step, PAUSE_MS);
  };
  const putOff = () => {
    clearTimeout(timer);
    timer = setTimeout(step, QUIET_MS);
  };
  const unsubscribe = device.subscribe(putOff);
  putOff();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

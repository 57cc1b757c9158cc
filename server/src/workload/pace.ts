import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 4;

let busySince: number | undefined;

/** Await this between the steps of any long work. It pauses only once the process has been busy for a slice. */
export function letOthersIn(): Promise<void> | undefined {
  const now = performance.now();
  if (busySince !== undefined) return now - busySince > SLICE_MS ? setImmediate() : undefined;
  busySince = now;
  // This runs when no more promises are ready, which is when other requests are heard anyway.
  process.nextTick(() => (busySince = undefined));
  return undefined;
}

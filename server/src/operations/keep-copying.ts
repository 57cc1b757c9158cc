import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';

const EVERY_MS = 1000;
const LONGEST_REST_MS = 5 * 60_000;

/** Catches up once, and then every second. Gives the function that stops it after one last time. */
export async function keepCopying({ copy, log }: Services): Promise<() => Promise<void>> {
  if (!copy) return async () => undefined;
  /** Gives the time to rest. A try that works long and then fails, as on a full disk, must not take over the server. */
  const catchUp = async (): Promise<number> => {
    const [start, failedBefore] = [performance.now(), copy.failure];
    try {
      await copy.catchUp();
      return Math.max(0, start + EVERY_MS - performance.now());
    } catch (error) {
      if (!failedBefore) log.error({ err: error }, 'Changes could not be copied to BACKUP_DIR');
      return EVERY_MS + Math.min(5 * (performance.now() - start), LONGEST_REST_MS);
    }
  };
  let rest = await catchUp();
  const stopping = new AbortController();
  const { signal } = stopping;
  const loop = (async () => {
    for (let last = false; !last;) {
      await sleep(rest, undefined, { signal }).catch(() => undefined);
      last = signal.aborted;
      rest = await catchUp();
    }
  })();
  return () => {
    stopping.abort();
    return loop;
  };
}

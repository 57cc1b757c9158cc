import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';
import { jobs } from '.';

const ASK_CLOCK_AGAIN_MS = 1000;

/** Gives the function that stops the jobs, once those under way have finished. */
export function startJobs(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const rest = (ms: number) => sleep(ms, undefined, { signal }).catch(() => undefined);
  const loops = jobs.map(async (job) => {
    while (!signal.aborted) {
      if (services.clock?.isGuessing) {
        await rest(ASK_CLOCK_AGAIN_MS);
        continue;
      }
      await job
        .run(services)
        .catch((error: unknown) => services.log.error({ err: error, job: job.name }, 'A job failed'));
      await rest(job.everyMs);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}

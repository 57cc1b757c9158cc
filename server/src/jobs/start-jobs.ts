import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';
import { jobs } from '.';

/** Gives the function that stops the jobs, once those under way have finished. */
export function startJobs(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = jobs.map(async (job) => {
    while (!signal.aborted) {
      await job
        .run(services)
        .catch((error: unknown) => services.log.error({ err: error, job: job.name }, 'A job failed'));
      await sleep(job.everyMs, undefined, { signal }).catch(() => undefined);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}

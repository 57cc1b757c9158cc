import type { Services } from '../services';

export interface Job {
  name: string;
  everyMs: number;
  /** Must be safe to run at any time, and in several processes at once. */
  run(services: Services): Promise<unknown>;
}

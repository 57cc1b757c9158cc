import type { Instant } from '@fmm/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Identify } from './accounts/google';
import type { GuardedClock } from './operations/guarded-clock';
import type { RunningCopy } from './operations/running-copy';
import type { Settings } from './settings';
import type { Database } from './storage/database';
import type { ChangeFeed } from './sync/change-feed';
import type { Workload } from './workload/workload';

/** What a running server is made of. Routes, jobs and the command line all work through it. */
export interface Services extends Database {
  settings: Settings;
  dataKey: Buffer;
  /** Behind `now`, unless a test gives that. */
  clock?: GuardedClock;
  /** The stand-in has none. */
  copy?: RunningCopy;
  feed: ChangeFeed;
  workload: Workload;
  identify: Identify;
  log: FastifyBaseLogger;
  now(): Instant;
}

import { googleIdentifier } from './accounts/google';
import { openLog } from './log';
import { GuardedClock, lastCommitIn } from './operations/guarded-clock';
import { openInstallation } from './operations/installation';
import { RunningCopy } from './operations/running-copy';
import type { Services } from './services';
import type { Settings } from './settings';
import { openDatabase, type Connection } from './storage/database';
import { ChangeFeed } from './sync/change-feed';
import { sideJobs } from './workload/side-jobs';
import { Workload } from './workload/workload';

export type Overrides = Partial<Pick<Services, 'identify' | 'now' | 'log'> & { systemTime(): number }>;

export async function servicesOn(
  connection: Connection,
  dataKey: Buffer,
  settings: Settings,
  overrides: Overrides = {},
  workload = new Workload(sideJobs),
): Promise<Services> {
  const database = await openDatabase(connection);
  const { identify = googleIdentifier(settings), systemTime = Date.now, log = openLog() } = overrides;
  const lastCommit = await lastCommitIn(database.db);
  const guarded = new GuardedClock({ systemTime, steadyTime: () => performance.now(), lastCommit, log });
  const [now, clock] = overrides.now ? [overrides.now] : [guarded.now, guarded];
  const feed = new ChangeFeed(database, now, log);
  const services = { ...database, settings, dataKey, clock, copy: undefined, identify, now, log, feed, workload };
  return settings.backupDir ? { ...services, copy: new RunningCopy(services, settings.backupDir) } : services;
}

/** Opens the installation that the settings describe, making it if it is new. */
export async function openServices(settings: Settings, overrides?: Overrides): Promise<Services> {
  const { dataKey, ...connection } = await openInstallation(settings);
  return servicesOn(connection, dataKey, settings, overrides, new Workload());
}

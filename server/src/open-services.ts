import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { googleIdentifier } from './accounts/google';
import type { Services } from './services';
import type { Settings } from './settings';
import { loadDataKey } from './storage/data-key';
import { openDatabase } from './storage/database';
import type { Engine } from './storage/engine';
import { sqliteEngine } from './storage/sqlite-engine';
import { ChangeFeed } from './sync/change-feed';

export type Overrides = Partial<Pick<Services, 'identify' | 'now' | 'log'>>;

export async function servicesOn(
  engine: Engine,
  dataKey: Buffer,
  settings: Settings,
  overrides: Overrides = {},
): Promise<Services> {
  const database = await openDatabase(engine);
  const { identify = googleIdentifier(settings), now = () => new Date().toISOString() } = overrides;
  const log = overrides.log ?? pino({ level: 'warn' });
  return { ...database, settings, dataKey, identify, now, log, feed: new ChangeFeed(database, now, log) };
}

/** Opens the installation that the settings describe, making it if it is new. */
export function openServices(settings: Settings, overrides?: Overrides): Promise<Services> {
  const file = join(settings.dataDir, 'records.db');
  const dataKey = loadDataKey(settings, !existsSync(file));
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  return servicesOn(sqliteEngine(file, dataKey), dataKey, settings, overrides);
}

import { DAY_MS, type Instant } from '@fmm/core';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export interface Backup {
  path: string;
  madeAt: Instant;
  beforeUpgrade: boolean;
}

const NAME = /^(.{24})(-before-upgrade)?\.backup$/;

/** A file's name can't hold colons everywhere. */
export function instantInName(text: string): Instant | undefined {
  const [, hour, minute, second] = /^(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)$/.exec(text) ?? [];
  return hour && `${hour}:${minute}:${second}`;
}

export const backupName = (madeAt: Instant, beforeUpgrade: boolean): string =>
  `${madeAt.replaceAll(':', '-')}${beforeUpgrade ? '-before-upgrade' : ''}.backup`;

export const namesIn = (folder: string): string[] =>
  existsSync(folder) && statSync(folder).isDirectory() ? readdirSync(folder) : [];

/** Newest first. A file only gets a backup's name once it has been verified. */
export function backupsIn(folder: string): Backup[] {
  return namesIn(folder)
    .sort()
    .reverse()
    .flatMap((name) => {
      const [, time = '', upgrade] = NAME.exec(name) ?? [];
      const madeAt = instantInName(time);
      return madeAt ? [{ path: join(folder, name), madeAt, beforeUpgrade: !!upgrade }] : [];
    });
}

// Only periods that have a backup count, so a long stop or a wrong clock never thins them all away.
const KEPT: [periods: number, periodOf: (backup: Backup) => string | number | false][] = [
  [3, ({ path }) => path],
  [3, ({ path, beforeUpgrade }) => beforeUpgrade && path],
  [7, ({ madeAt }) => madeAt.slice(0, 10)],
  [5, ({ madeAt }) => Math.floor(Date.parse(madeAt) / (7 * DAY_MS))],
  [12, ({ madeAt }) => madeAt.slice(0, 7)],
];

export function worthKeeping(newestFirst: Backup[]): Set<Backup> {
  const kept = new Set<Backup>();
  for (const [periods, periodOf] of KEPT) {
    const seen = new Set<string | number>();
    for (const backup of newestFirst) {
      const period = periodOf(backup);
      if (period === false || seen.has(period) || seen.size === periods) continue;
      seen.add(period);
      kept.add(backup);
    }
  }
  return kept;
}

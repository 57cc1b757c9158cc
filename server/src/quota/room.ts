import { coded, type AnyRecord, type Message } from '@fmm/core';
import { LRUCache } from 'lru-cache';
import { existsSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import type { CounterRow, Db } from '../storage/schema';
import type { Batch } from '../sync/run-batch';
import { textBytesIn } from '../workload/sizes';

/** What stays free on each disk, whatever guests do. */
const RESERVED_BYTES = 2e9;
/** Guests stop while the room beyond that is still this many times what they hold, since backups copy all of it. */
const ROOM_FOR_EACH_BYTE = 4;

/** What a row takes beyond its texts, most of it in indexes. */
const BYTES_AROUND_A_ROW = 250;

export const bytesIn = (row: object): number => textBytesIn(row) + BYTES_AROUND_A_ROW;

export const OWN_QUOTA_FULL = coded(
  'quota.full',
  "Your organisation's storage is full, so this was not saved. Ask whoever runs the server to lift its quota.",
);
export const NO_ROOM_FOR_GUESTS = coded(
  'quota.noRoom',
  'The server has no room left for your organisation, so this was not saved. Tell whoever runs it.',
);

const BEING_REMOVED = coded('quota.beingRemoved', 'This organisation is being removed from the server.');

const freeBytes = new LRUCache<string, number>({
  max: 16,
  ttl: 1000,
  fetchMethod: async (folder) => {
    if (!existsSync(folder)) return Infinity;
    const { bavail, bsize } = await statfs(folder);
    return bavail * bsize;
  },
});

/** How much all guests together may hold, given the free space on the fullest disk. */
export const roomForGuests = (free: number, limit: number): number =>
  Math.min(limit, (free - RESERVED_BYTES) / ROOM_FOR_EACH_BYTE);

export async function heldByGuests(db: Db): Promise<number> {
  const { bytes } = await db
    .selectFrom('counter')
    .select(({ fn }) => fn.sum<number | null>('storedBytes').as('bytes'))
    .where('standing', '=', 'guest')
    .executeTakeFirstOrThrow();
  return bytes ?? 0;
}

/** Why this organisation may store no more, or null if it may. The write that crosses a limit is the last one in. */
export async function lackOfRoom({ db, settings }: Services, counter: CounterRow): Promise<Message | null> {
  if (counter.standing === 'removing') return BEING_REMOVED;
  if (counter.standing !== 'guest') return null;
  const { quotas, dataDir, backupDir = dataDir } = settings;
  if ((counter.storedBytes ?? 0) >= quotas.eachBytes) return OWN_QUOTA_FULL;
  const free = Math.min(await freeBytes.forceFetch(dataDir), await freeBytes.forceFetch(backupDir));
  return (await heldByGuests(db)) >= roomForGuests(free, quotas.togetherBytes) ? NO_ROOM_FOR_GUESTS : null;
}

export async function needRoom(services: Services, counter: CounterRow): Promise<void> {
  const lack = await lackOfRoom(services, counter);
  if (lack) throw new HttpError(507, 'quota_full', lack);
}

const STEPS_OF_A_MEMBERSHIP = ['joinedAt', 'deletionRequestedAt', 'leftAt', 'erasedAt', 'deletedAt'];

/** People can join, leave, be deactivated and be erased however full it is. Each happens once, so this is no way round. */
export function needsNoRoom({ ops, world, stored }: Batch): boolean {
  const isOneWay = (after: AnyRecord) => {
    const before = stored.get('user', after.id);
    if (!before) return false;
    return (before.active && !after.active) || STEPS_OF_A_MEMBERSHIP.some((step) => !before[step] && after[step]);
  };
  const users = world.written.all('user');
  return users.length > 0 && users.length >= ops.length && users.every(isOneWay);
}

/** For a file that has been removed for good. */
export async function giveBackRoom(db: Db, orgId: string, bytes: number): Promise<void> {
  await db
    .updateTable('counter')
    .set((eb) => ({ storedBytes: eb('storedBytes', '-', bytes) }))
    .where('orgId', '=', orgId)
    .where('storedBytes', '>=', bytes)
    .execute();
}

import { coded, type PastImport, type PastImports } from '@fmm/core';
import { HttpError } from '../http/errors';
import type { Db } from '../storage/schema';
import type { JournalPiece } from './journal';

const PAGE_SIZE = 50;

const entries = (db: Db, orgId: string) =>
  db
    .selectFrom('pastImport')
    .select(['number', 'kind', 'fileName', 'userId', 'at', 'created', 'updated', 'moved'])
    .select(['finishedAt', 'undoneAt', 'undoneBy'])
    .where('orgId', '=', orgId);

/** The newest first. */
export async function pastImports(db: Db, orgId: string, before?: number): Promise<PastImports> {
  const earlier = before ? entries(db, orgId).where('number', '<', before) : entries(db, orgId);
  const imports = await earlier.orderBy('number', 'desc').limit(PAGE_SIZE).execute();
  const last = imports.at(-1)?.number ?? 1;
  return { imports, before: last > 1 ? last : null };
}

export async function needPastImport(db: Db, orgId: string, number: number): Promise<PastImport> {
  const entry = await entries(db, orgId).where('number', '=', number).executeTakeFirst();
  if (!entry) throw new HttpError(404, 'not_found', coded('import.notFound', 'There is no such import'));
  return entry;
}

export async function undoneNumbers(db: Db, orgId: string): Promise<number[]> {
  const undone = await entries(db, orgId).where('undoneAt', 'is not', null).execute();
  return undone.map(({ number }) => number);
}

export async function journalOf(db: Db, orgId: string, number: number): Promise<JournalPiece[]> {
  const rows = await db
    .selectFrom('importPiece')
    .select('journal')
    .where('orgId', '=', orgId)
    .where('number', '=', number)
    .orderBy('place')
    .execute();
  return rows.map(({ journal }) => JSON.parse(journal) as JournalPiece);
}

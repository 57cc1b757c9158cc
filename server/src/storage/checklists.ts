import { inChunks, type AnyRecord } from '@fmm/core';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';
import type { Engine } from './engine';
import type { Db, Schema } from './schema';
import { ROWS_PER_STATEMENT } from './write-rows';

// A template, its plans and all their occurrences have the same checklist. It is stored once, under an id that
// follows from its steps, and their rows hold that id in place of their records' `checklist`.

export const CHECKLIST_FIELD = 'checklist';
export const CHECKLIST_COLUMN = 'checklistId';

/** Gives the row for a checklist's JSON. */
export const checklistRow = (orgId: string, steps: string): Schema['checklist'] => ({
  orgId,
  id: createHash('sha256').update(steps).digest().subarray(0, 16).toString('base64url'),
  steps,
});

export async function storeChecklists(db: Db, rows: Schema['checklist'][]): Promise<void> {
  for (const chunk of inChunks(
    [...new Map(rows.map((row) => [row.orgId + row.id, row])).values()],
    ROWS_PER_STATEMENT,
  )) {
    await db
      .insertInto('checklist')
      .values(chunk)
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
}

/** Stores the checklists of some of one organisation's records, and gives the id of each list. */
export async function storeChecklistsOf(db: Db, records: readonly AnyRecord[]): Promise<Map<unknown, string>> {
  const orgId = records[0]?.orgId as string;
  const lists = [...new Set(records.map((record) => record[CHECKLIST_FIELD]))];
  const rows = lists.map((list) => checklistRow(orgId, JSON.stringify(list)));
  await storeChecklists(db, rows);
  return new Map(rows.map(({ id }, at) => [lists[at], id]));
}

/** The JSON of the checklist of each row of this table. */
export const checklistOfRow = (table: string) =>
  sql<string>`(select steps from checklist
    where checklist."orgId" = ${sql.id(table, 'orgId')} and checklist.id = ${sql.id(table, CHECKLIST_COLUMN)})`;

const parsed = new LRUCache<string, object>({
  maxSize: 5_000_000,
  sizeCalculation: (_, steps) => steps.length,
  memoMethod: (steps) => JSON.parse(steps) as object,
});

/** Records are never changed in place, so they can share one list. */
export const parseChecklist = (steps: string): object => parsed.memo(steps);

/** The length of each of these checklists, by its id. */
export async function checklistSizes(db: Db, engine: Engine, orgId: string, ids: string[]) {
  if (ids.length === 0) return new Map<string | null, number>();
  const rows = await db
    .selectFrom('checklist')
    .select(['id', sql<number>`octet_length(steps)`.as('size')])
    .where('orgId', '=', orgId)
    .where(engine.isAnyOf('id', [...new Set(ids)]))
    .execute();
  return new Map<string | null, number>(rows.map(({ id, size }) => [id, size]));
}

/** Turns a block's JSON list of checklist ids into its `SharedList`. */
export async function sharedChecklists(db: Db, engine: Engine, orgId: string, idList: string): Promise<string> {
  const ids = JSON.parse(idList) as string[];
  const rows = await db
    .selectFrom('checklist')
    .select(['id', 'steps'])
    .where('orgId', '=', orgId)
    .where(engine.isAnyOf('id', [...new Set(ids)]))
    .execute();
  const places = new Map(rows.map(({ id }, place) => [id, place]));
  return `{"values":[${rows.map(({ steps }) => steps).join()}],"places":[${ids.map((id) => places.get(id)).join()}]}`;
}

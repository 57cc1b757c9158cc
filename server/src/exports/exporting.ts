import { compareKeys, type AnyRecord, type AuditEntry, type Entity } from '@fmm/core';
import { sql } from 'kysely';
import { entriesWithIds } from '../audit/entries';
import type { Database } from '../storage/database';
import { anyTables } from '../storage/schema';
import { termsOf } from '../storage/terms';

/** Where an export reads, whose records it takes, and in which language. */
export interface Exporting extends Database {
  orgId: string;
  worded<T>(write: () => T): T;
}

const POSITIONS_AT_A_TIME = 5000;
const ENTRIES_AT_A_TIME = 1000;

/** All of an entity's records, deleted ones too. A span of positions bounds a page's size, however large they are. */
export async function* recordPages({ db, tables, orgId }: Exporting, entity: Entity): AsyncGenerator<AnyRecord[]> {
  const positions = anyTables(db).selectFrom(entity).select('seq').where('orgId', '=', orgId).orderBy('seq').limit(1);
  for (let upTo = -1; ;) {
    const next = await positions.where('seq', '>', upTo).$castTo<{ seq: number }>().executeTakeFirst();
    if (!next) return;
    upTo = next.seq + POSITIONS_AT_A_TIME;
    const page = await tables.changedIn(db, orgId, entity, { after: next.seq - 1, upTo });
    yield page.sort((a, b) => compareKeys(a.updatedAt, b.updatedAt) || compareKeys(a.id, b.id));
  }
}

/** The whole log, in the order in which it was stored. */
export async function* auditPages({ db, orgId }: Exporting): AsyncGenerator<AuditEntry[]> {
  const ids = db
    .selectFrom('auditEntry')
    .select('id')
    // As an expression, this can't draw the planner from the order of ids.
    .where(sql`${sql.ref('entityTerm')} + 0`, 'in', termsOf(db, orgId))
    .orderBy('id')
    .limit(ENTRIES_AT_A_TIME);
  for (let last = 0; ;) {
    const page = (await ids.where('id', '>', last).execute()).map(({ id }) => id as number);
    if (page.length === 0) return;
    last = page.at(-1) as number;
    yield (await entriesWithIds(db, page)).sort((a, b) => a.id - b.id);
  }
}

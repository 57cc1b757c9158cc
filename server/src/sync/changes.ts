import { ENTITIES, type AnyRecord, type Entity } from '@fmm/core';
import type { Database } from '../storage/database';
import type { CounterRow, Db } from '../storage/schema';
import type { ScopeChange } from './run-batch';

/** Past this many positions, devices are only told to pull. */
export const LARGEST_LIVE_CHANGE = 5000;

/** Everything that happened in an organisation between two positions, before anyone's scope is applied. */
export interface Changes {
  after: number;
  upTo: number;
  records: { entity: Entity; records: readonly AnyRecord[] }[];
  scopeChanges: ScopeChange[];
}

export const readCounter = (db: Db, orgId: string): Promise<CounterRow> =>
  db.selectFrom('counter').selectAll().where('orgId', '=', orgId).executeTakeFirstOrThrow();

/** `upTo` must not lie past a counter that was read before, or a later commit could slip under it. */
export async function readChanges(
  { db, tables }: Database,
  orgId: string,
  { after, upTo, scopeAfter = after }: { after: number; upTo: number; scopeAfter?: number },
): Promise<Changes> {
  const records: Changes['records'] = [];
  for (const entity of ENTITIES)
    records.push({ entity, records: await tables.changedBetween(db, orgId, entity, after, upTo) });
  const log = await db
    .selectFrom('scopeChange')
    .select(['entity', 'entityId', 'units'])
    .where('orgId', '=', orgId)
    .where('seq', '>', scopeAfter)
    .where('seq', '<=', upTo)
    .execute();
  const scopeChanges = log.map((row) => ({ ...row, units: JSON.parse(row.units) }) as ScopeChange);
  return { after, upTo, records, scopeChanges };
}

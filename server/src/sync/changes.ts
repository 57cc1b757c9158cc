import { type AnyRecord, type Entity } from '@fmm/core';
import type { Database } from '../storage/database';
import type { Span } from '../storage/record-tables';
import type { ScopeChange } from './run-batch';

/** Past this many positions, devices are only told to pull. */
export const LARGEST_LIVE_CHANGE = 5000;

/** Everything that happened in an organisation between two positions, before anyone's scope is applied. */
export interface Changes extends Span {
  records: { entity: Entity; records: readonly AnyRecord[] }[];
  scopeChanges: ScopeChange[];
}

/** `upTo` must not lie past a counter that was read before, or a later commit could slip under it. */
export async function readChanges(
  { db, tables }: Database,
  orgId: string,
  { after, upTo, scopeAfter = after }: Span & { scopeAfter?: number },
): Promise<Changes> {
  const records: Changes['records'] = [];
  for (const entity of await tables.entitiesIn(db, orgId, { after, upTo }))
    records.push({ entity, records: await tables.changedIn(db, orgId, entity, { after, upTo }) });
  if (scopeAfter >= upTo) return { after, upTo, records, scopeChanges: [] };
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

import type { AuditEntry, Entity, FieldName } from '@fmm/core';
import { anyTables, type Db } from '../storage/schema';

/** The records that have no page of their own, each with the field that names the record it is shown on. */
const OWNER_FIELDS: { [E in Entity]?: FieldName<E> } = {
  comment: 'workOrderId',
  costLine: 'workOrderId',
  checklistAnswer: 'workOrderId',
  attachment: 'parentId',
  contractAdjustment: 'contractId',
  expense: 'contractId',
  meterReading: 'equipmentId',
  odometerReading: 'vehicleId',
  routeRun: 'routeId',
};

/** A query for the ids of a record's parts, deleted ones too. */
export const partsOf = (db: Db, orgId: string, ownerId: string) =>
  Object.entries(OWNER_FIELDS)
    .map(([entity, field]) =>
      anyTables(db).selectFrom(entity).select('id').where('orgId', '=', orgId).where(field, '=', ownerId),
    )
    .reduce((all, next) => all.unionAll(next));

export async function withOwners(db: Db, orgId: string, entries: readonly AuditEntry[]): Promise<AuditEntry[]> {
  const owners = new Map<unknown, string>();
  for (const [entity, field] of Object.entries(OWNER_FIELDS)) {
    const ids = entries.filter((entry) => entry.entity === entity).map(({ entityId }) => entityId);
    if (ids.length === 0) continue;
    const query = anyTables(db).selectFrom(entity).select(['id', field]);
    const rows = await query.where('orgId', '=', orgId).where('id', 'in', ids).execute();
    for (const row of rows) owners.set(row.id, String(row[field]));
  }
  return entries.map((entry) => ({ ...entry, partOf: owners.get(entry.entityId) }));
}

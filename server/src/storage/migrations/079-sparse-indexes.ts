import type { Migration } from './record-table';

const MOSTLY_EMPTY = [
  ['asset', 'transitToUnitId'],
  ['asset', 'custodianId'],
  ['asset', 'unpaddedTag'],
  ['preventivePlan', 'opensOn'],
  ['workOrder', 'assigneeId'],
  ['workOrder', 'contractId'],
] as const;

/** Nothing is looked up by an empty field, so such rows need no entry, and are quicker to write without one. */
export const sparseIndexes: Migration = async (db) => {
  for (const [table, field] of MOSTLY_EMPTY) {
    const name = `${table}_by_${field}`;
    await db.schema.dropIndex(name).execute();
    await db.schema.createIndex(name).on(table).columns(['orgId', field]).where(field, 'is not', null).execute();
  }
};

import type { Migration } from './record-table';

/** Lets a first sync go straight to the recent work of someone's units. Each replaces the index on its first field. */
export const workByUnit: Migration = async (db) => {
  const indexes = [
    ['workOrder', 'unitId', 'closedAt'],
    ['workOrder', 'targetId', 'closedAt'],
    ['planOccurrence', 'targetId', 'settledAt'],
  ] as const;
  for (const [table, field, date] of indexes) {
    await db.schema.createIndex(`${table}_by_${field}_${date}`).on(table).columns(['orgId', field, date]).execute();
    await db.schema.dropIndex(`${table}_by_${field}`).execute();
  }
};

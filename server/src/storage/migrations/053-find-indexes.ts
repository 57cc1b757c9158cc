import type { Migration } from './record-table';

/** Rules look records up by these fields too. */
export const findIndexes: Migration = async (db) => {
  const fields = [
    ['transfer', 'withReceipt'],
    ['transfer', 'status'],
    ['preventivePlan', 'contractId'],
    ['routeRun', 'status'],
    ['budget', 'workOrderId'],
    ['expense', 'workOrderId'],
    ['stocktake', 'status'],
  ] as const;
  for (const [table, field] of fields)
    await db.schema.createIndex(`${table}_by_${field}`).on(table).columns(['orgId', field]).execute();
};

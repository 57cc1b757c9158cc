import { addColumns } from './add-columns';
import type { Migration } from './record-table';

/** What keeps a plan's past as it was, and lets work done offline be weighed against what changed meanwhile. */
export const lateWork: Migration = async (db) => {
  for (const table of ['asset', 'workOrder', 'contract', 'budget', 'routeRun']) {
    await addColumns(db, table, { statusMark: 'json' });
  }
  await addColumns(db, 'preventivePlan', {
    meterReachedOn: 'text',
    postponeReason: 'text',
    countsFrom: 'text',
    briefChangedAt: 'text',
  });
  await addColumns(db, 'notice', { finished: 'boolean' });
  await addColumns(db, 'user', { pastUnits: 'json' });
};

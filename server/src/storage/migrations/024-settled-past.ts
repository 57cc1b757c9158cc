import { addColumns } from './add-columns';
import { createRecordTable, type Migration } from './record-table';

/** What reports need in order to tell a past period as it was, and the keys that merge edits of a budget. */
export const settledPast: Migration = async (db) => {
  await addColumns(db, 'budget', { lineKeys: 'json', approvedAt: 'text', closedAt: 'text' });
  await addColumns(db, 'vehicle', { pastStatuses: 'json' });
  await addColumns(db, 'routeRun', { routeName: 'text' });
  await createRecordTable(db, 'withdrawal', {
    columns: { workOrderId: 'text', unitId: 'text', departures: 'json?', openedAt: 'text', restoredAt: 'text?' },
    indexes: ['workOrderId'],
  });
};

import { addColumns } from './add-columns';
import type { Migration } from './record-table';

/** The codes beside what the system writes about maintenance, and the starter that a template was made from. */
export const codedUpkeepText: Migration = async (db) => {
  const reason = { reasonCode: 'text', reasonParams: 'json' } as const;
  const title = { titleCode: 'text', titleParams: 'json' } as const;
  await addColumns(db, 'statusChange', reason);
  await addColumns(db, 'planOccurrence', reason);
  await addColumns(db, 'workOrder', { ...title, descriptionCode: 'text', descriptionParams: 'json' });
  await addColumns(db, 'maintenanceRecord', title);
  await addColumns(db, 'planTemplate', { starterName: 'text' });
};

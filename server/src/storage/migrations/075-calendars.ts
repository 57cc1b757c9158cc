import { sql } from 'kysely';
import { addColumns } from './add-columns';
import { createRecordTable, type Migration } from './record-table';

export const calendars: Migration = async (db) => {
  await addColumns(db, 'organisation', { workingDays: 'json' });
  await createRecordTable(db, 'holiday', { columns: { date: 'text', name: 'text', rule: 'text?', region: 'text?' } });
  for (const table of ['planTemplate', 'preventivePlan'])
    await addColumns(db, table, { monthlyOn: 'json', weekdays: 'json', workingDaysOnly: 'boolean' });
  // A plan that waits for a bigger one had no day on which the scheduler looks at it again.
  await sql`
    update "preventivePlan" set "opensOn" = "nextDueAt"
    where "opensOn" is null and "active" and "deletedAt" is null and "id" not in (
      select "planId" from "planOccurrence" where "settledAt" is null and "deletedAt" is null
    )`.execute(db);
};

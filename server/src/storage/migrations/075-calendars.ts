import { sql } from 'kysely';
import { addColumns } from './add-columns';
import { createRecordTable, type Migration } from './record-table';

export const calendars: Migration = async (db) => {
  await addColumns(db, 'organisation', { workingDays: 'json' });
  await createRecordTable(db, 'holiday', { columns: { date: 'text', name: 'text', rule: 'text?', region: 'text?' } });
  for (const table of ['planTemplate', 'preventivePlan'])
    await addColumns(db, table, { monthlyOn: 'json', weekdays: 'json', workingDaysOnly: 'boolean' });
  for (const table of ['equipment', 'vehicle']) await addColumns(db, table, { meterReplacements: 'json' });
  for (const table of ['meterReading', 'odometerReading', 'planOccurrence'])
    await addColumns(db, table, { meterNumber: 'bigint' });
  await addColumns(db, 'routeRun', { replacedKm: 'bigint' });
  await addColumns(db, 'preventivePlan', { awaitsReading: 'boolean' });
  // These were counting from zero only because their meter had never been read.
  await sql`
    update "preventivePlan" set "awaitsReading" = true
    where (
      "nextDueHours" = "intervalHours" and "targetId" in (select "id" from "equipment" where "hours" is null)
    ) or (
      "nextDueKm" = "intervalKm" and "targetId" in (select "id" from "vehicle" where "odometerKm" = 0)
      and "targetId" not in (select "vehicleId" from "odometerReading" where "deletedAt" is null)
    )`.execute(db);
  // A plan that waits for a bigger one had no day on which the scheduler looks at it again.
  await sql`
    update "preventivePlan" set "opensOn" = "nextDueAt"
    where "opensOn" is null and "active" and "deletedAt" is null and "id" not in (
      select "planId" from "planOccurrence" where "settledAt" is null and "deletedAt" is null
    )`.execute(db);
};

import { sql } from 'kysely';
import type { Migration } from './record-table';

/** Lets a first sync find what a device keeps without reading the years before. */
export const window: Migration = async (db) => {
  const indexOn = (table: string, name: string, columns: string[]) =>
    db.schema
      .createIndex(`${table}_${name}`)
      .on(table)
      .columns(['orgId', ...columns]);
  const dates = {
    meterReading: ['readAt'],
    odometerReading: ['readAt'],
    planOccurrence: ['settledAt', 'dueOn'],
    workOrder: ['closedAt'],
    maintenanceRecord: ['doneAt'],
  };
  for (const [table, fields] of Object.entries(dates)) {
    for (const field of fields) await indexOn(table, `since_${field}`, [field, 'seq']).execute();
  }

  // Each of these also does the job of the index on its parent alone.
  const logs = [
    ['meterReading', 'equipmentId', 'readAt'],
    ['odometerReading', 'vehicleId', 'readAt'],
    ['maintenanceRecord', 'targetId', 'doneAt'],
  ] as const;
  for (const [table, parent, date] of logs) {
    await indexOn(table, `log`, [parent, date]).execute();
    await db.schema.dropIndex(`${table}_by_${parent}`).ifExists().execute();
  }

  for (const table of ['statusChange', 'attachment']) {
    await indexOn(table, 'lasting', ['seq']).where(sql.ref('parentType'), '<>', 'workOrder').execute();
  }
};

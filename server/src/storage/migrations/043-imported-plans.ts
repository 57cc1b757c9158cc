import { sql } from 'kysely';
import { addColumns } from './add-columns';
import type { Migration } from './record-table';

/** A service list's plans were known by their English title, and are marked from now on. */
export const importedPlans: Migration = async (db) => {
  await addColumns(db, 'preventivePlan', { imported: 'boolean' });
  await sql`update ${sql.table('preventivePlan')} set imported = true where title = 'Scheduled service'`.execute(db);
};

import { sql } from 'kysely';
import { addColumns } from './add-columns';
import type { Migration } from './record-table';

export const standing: Migration = async (db) => {
  await addColumns(db, 'counter', { standing: 'text', storedBytes: 'bigint' });
  await sql`update counter set standing = case
    when "orgId" = (select id from organisation order by "createdAt", id limit 1) then 'first' else 'own' end`.execute(
    db,
  );
};

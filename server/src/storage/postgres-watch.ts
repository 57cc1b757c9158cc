import { sql } from 'kysely';
import type { TableWatch } from './table-watch';

const ROWS_IN = { insert: ['new'], update: ['old', 'new'], delete: ['old'] };

const functionFor = (table: string, act: string) => sql.id(`${table}_note_${act}`);

export const postgresWatch: TableWatch = {
  async keyOf(db, table) {
    const { rows } = await sql<{ name: string }>`
      select attname as name from pg_index join pg_attribute on attrelid = indrelid and attnum = any(indkey)
      where indisprimary and indrelid = quote_ident(${table})::regclass
      order by array_position(indkey, attnum)`.execute(db);
    return rows.map(({ name }) => name);
  },
  async watched(db) {
    const { rows } = await sql<{ name: string }>`
      select relname as name from pg_trigger join pg_class on pg_class.oid = tgrelid
      where tgname = 'note_insert' and pg_table_is_visible(tgrelid)`.execute(db);
    return new Set(rows.map(({ name }) => name));
  },
  // One note for a whole statement, from a function of the table's own, whose plan is therefore kept.
  async start(db, table, key) {
    const columns = sql.join(key.map((column) => sql.id(column)));
    for (const [act, versions] of Object.entries(ROWS_IN)) {
      const rows = versions.map((version) => sql`select ${columns} from ${sql.id(`${version}_rows`)}`);
      const named = versions.map((version) => sql.raw(`${version} table as ${version}_rows`));
      await sql`create or replace function ${functionFor(table, act)}() returns trigger language plpgsql as $$ begin
        insert into uncopied ("tableName", keys)
        select ${sql.lit(table)}, json_agg(json_build_array(${columns}))
        from (${sql.join(rows, sql` union all `)}) as written having count(*) > 0;
        return null;
      end $$`.execute(db);
      await sql`create trigger ${sql.id(`note_${act}`)} after ${sql.raw(act)} on ${sql.id(table)}
        referencing ${sql.join(named, sql` `)} execute function ${functionFor(table, act)}()`.execute(db);
    }
  },
  async stop(db, table) {
    for (const act of Object.keys(ROWS_IN))
      await sql`drop function if exists ${functionFor(table, act)}() cascade`.execute(db);
  },
};

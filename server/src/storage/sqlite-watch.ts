import { sql } from 'kysely';
import type { TableWatch } from './table-watch';

const ROWS_IN = { insert: ['new'], update: ['old', 'new'], delete: ['old'] };

const triggerOn = (table: string, act: string) => sql.id(`${table}_note_${act}`);

export const sqliteWatch: TableWatch = {
  async keyOf(db, table) {
    const columns = sql<{ name: string }>`select name from pragma_table_info(${table}) where pk > 0 order by pk`;
    return (await columns.execute(db)).rows.map(({ name }) => name);
  },
  async watched(db) {
    const { rows } = await sql<{ name: string }>`
      select tbl_name as name from sqlite_master where name = tbl_name || '_note_insert'`.execute(db);
    return new Set(rows.map(({ name }) => name));
  },
  async start(db, table, key) {
    for (const [act, rows] of Object.entries(ROWS_IN)) {
      const keys = rows.map((row) => sql`json_array(${sql.join(key.map((column) => sql.id(row, column)))})`);
      await sql`create trigger ${triggerOn(table, act)} after ${sql.raw(act)} on ${sql.id(table)} begin
        insert into uncopied ("tableName", keys) values (${sql.lit(table)}, json_array(${sql.join(keys)}));
      end`.execute(db);
    }
  },
  async stop(db, table) {
    for (const act of Object.keys(ROWS_IN)) await sql`drop trigger if exists ${triggerOn(table, act)}`.execute(db);
  },
};

import { sql } from 'kysely';
import type { Engine } from './engine';
import type { Db } from './schema';

type Lift = (trx: Db, table: string) => Promise<(() => Promise<unknown>) | undefined>;

const LIFTS: Record<Engine['name'], Lift> = {
  async embedded(trx, table) {
    const name = `${table}_no_delete`;
    const [trigger] = (await sql<{ sql: string }>`select sql from sqlite_master where name = ${name}`.execute(trx))
      .rows;
    if (!trigger) return undefined;
    await sql`drop trigger ${sql.id(name)}`.execute(trx);
    return () => sql.raw(trigger.sql).execute(trx);
  },
  async postgresql(trx, table) {
    const triggers = sql`select from pg_trigger where tgname = 'no_change' and tgrelid = quote_ident(${table})::regclass`;
    if ((await triggers.execute(trx)).rows.length === 0) return undefined;
    await sql`alter table ${sql.id(table)} disable trigger no_change`.execute(trx);
    return () => sql`alter table ${sql.id(table)} enable trigger no_change`.execute(trx);
  },
};

/** Deletes from a table that may be append-only. It is one transaction, so nobody else ever finds the guard off. */
export function deletingHistory<T>(db: Db, engine: Engine, table: string, remove: (trx: Db) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (trx) => {
    const putBack = await LIFTS[engine.name](trx, table);
    const result = await remove(trx);
    await putBack?.();
    return result;
  });
}

import {
  CompiledQuery,
  PostgresAdapter,
  PostgresDialect,
  PostgresDriver,
  sql,
  type DatabaseConnection,
  type TransactionSettings,
} from 'kysely';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { tablesNamed, type Engine } from './engine';
import { listenForNews, sendNews } from './postgres-news';
import { postgresWatch } from './postgres-watch';

const CONNECTIONS_IN_POOL = 10;
const START_LOCK = 0x666d6d;

// Rows must look as they do on SQLite. No count or amount of cents comes near 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.BOOL, (text) => Number(text === 't'));
types.setTypeParser(pg.types.builtins.JSON, String);

// Bad data, a broken constraint, and a value too long for its index.
const REFUSED_DATA = /^(22|23|54000)/;

function openPool(config: pg.ClientConfig): pg.Pool {
  const pool = new pg.Pool({
    ...config,
    types,
    max: CONNECTIONS_IN_POOL,
  });
  // A lost connection fails the query that is on it. Unheard, the event would also end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

// A process that hangs must not keep an organisation locked for all the others.
const LIMIT_IDLING = 'set local idle_in_transaction_session_timeout = 120000';

/** Sets the limit in each transaction: a pooler refuses it as a startup parameter, and may share a session. */
class IdleLimitingDriver extends PostgresDriver {
  override async beginTransaction(connection: DatabaseConnection, settings: TransactionSettings): Promise<void> {
    const { isolationLevel, accessMode = '' } = settings;
    const isolation = isolationLevel ? `isolation level ${isolationLevel}` : '';
    await connection.executeQuery(CompiledQuery.raw(`begin ${isolation} ${accessMode}; ${LIMIT_IDLING}`));
  }
}

/** Kysely's lock belongs to a session, which a pooler hands on with the lock still held. Starts take turns anyway. */
class UnlockedAdapter extends PostgresAdapter {
  override async acquireMigrationLock(): Promise<void> {}
  override async releaseMigrationLock(): Promise<void> {}
}

export function postgresEngine(url: string): Engine {
  const config: pg.ClientConfig = {
    connectionString: url,
    application_name: 'facility-maintenance',
    connectionTimeoutMillis: 30_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const sender = randomUUID();
  const driven = { pool: openPool(config), cursor: Cursor };
  return {
    name: 'postgresql',
    dialect: Object.assign(new PostgresDialect(driven), {
      createDriver: () => new IdleLimitingDriver(driven),
      createAdapter: () => new UnlockedAdapter(),
    }),
    locksRows: true,
    isAnyOf: (column, values) => sql`${sql.id(column)} = any(${values})`,
    asList: (values) => values,
    typed: (column, dataType) => sql`cast(${sql.ref(column)} as ${sql.raw(dataType)})`,
    jsonList: (column) => sql`array_to_json(array_agg(${sql.id(column)}))`,
    isRefusedData: (error) => error instanceof pg.DatabaseError && REFUSED_DATA.test(error.code ?? ''),
    withRisingId: (table) =>
      table.addColumn('id', 'bigint', (column) => column.generatedByDefaultAsIdentity().primaryKey()),
    storedByKey: (table) => table,
    async continueRisingId(db, table, column) {
      await sql`select setval(pg_get_serial_sequence(quote_ident(${table}), ${column}), max(${sql.id(column)}))
        from ${sql.id(table)}`.execute(db);
    },
    async makeAppendOnly(db, table) {
      await sql`create or replace function refuse_change() returns trigger language plpgsql as $$
        begin raise integrity_constraint_violation using message = 'history cannot be changed'; end $$`.execute(db);
      await sql`create trigger no_change before update or delete on ${sql.id(table)}
        for each row execute function refuse_change()`.execute(db);
      await sql`create trigger no_truncate before truncate on ${sql.id(table)}
        execute function refuse_change()`.execute(db);
    },
    watch: postgresWatch,
    async inAnyOrder(trx, insert) {
      const { rows: references } = await sql<{ table: string; name: string }>`
        select relname as "table", conname as name from pg_constraint join pg_class on pg_class.oid = conrelid
        where contype = 'f' and not condeferrable and pg_table_is_visible(conrelid)`.execute(trx);
      const makeThem = async (kind: string) => {
        for (const { table, name } of references)
          await sql`alter table ${sql.id(table)} alter constraint ${sql.id(name)} ${sql.raw(kind)}`.execute(trx);
      };
      await sql`set local idle_in_transaction_session_timeout = 0`.execute(trx);
      await makeThem('deferrable initially deferred');
      await insert();
      await sql`set constraints all immediate`.execute(trx);
      await makeThem('not deferrable');
    },
    async listTables(db) {
      const { rows } = await sql<{ name: string; schema: string }>`
        select relname as name, nspname as schema from pg_class join pg_namespace on pg_namespace.oid = relnamespace
        where relkind = 'r' and nspname = current_schema() order by pg_class.oid`.execute(db);
      return tablesNamed(db, rows, rows[0]?.schema);
    },
    snapshot: (db, read) =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(async (frozen) => {
          await sql`set local idle_in_transaction_session_timeout = 0`.execute(frozen);
          return read(frozen);
        }),
    inTurn: (db, work) =>
      db.transaction().execute(async (holder) => {
        await sql`set local idle_in_transaction_session_timeout = 0`.execute(holder);
        await sql`select pg_advisory_xact_lock(${START_LOCK})`.execute(holder);
        return work();
      }),
    announce: (db, news) => sendNews(db, sender, news),
    listen: (listener) => listenForNews(config, sender, listener),
  };
}

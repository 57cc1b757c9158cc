import Sqlite from 'better-sqlite3-multiple-ciphers';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type RawBuilder,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { SetupError } from '../settings';
import { tablesNamed, type ColumnKind, type Engine } from './engine';
import { readsBesideWrites } from './reads-beside-writes';
import type { Schema } from './schema';
import { sqliteWatch } from './sqlite-watch';

export const IN_MEMORY = ':memory:';

const codeOf = (error: unknown): string => (error instanceof Sqlite.SqliteError ? error.code : '');

export function openSqlite(file: string, key: Buffer): Sqlite.Database {
  const connection = new Sqlite(file, { timeout: 15_000 });
  try {
    if (file !== IN_MEMORY) {
      connection.pragma("cipher='aegis'");
      connection.pragma(`key='raw:${key.toString('hex')}'`);
    }
    connection.pragma('journal_mode=WAL');
  } catch (error) {
    connection.close();
    if (codeOf(error) !== 'SQLITE_NOTADB') throw error;
    throw new SetupError(
      `The encryption key does not open ${file}. Point DATA_KEY_FILE at the key that it was made with.`,
    );
  }
  // In WAL mode, only FULL puts every commit on disk before it is answered.
  connection.pragma('synchronous=FULL');
  // Sorts would otherwise spill to disk unencrypted.
  connection.pragma('temp_store=MEMORY');
  // REPLACE would otherwise get past the delete triggers.
  connection.pragma('recursive_triggers=ON');
  connection.pragma('foreign_keys=ON');
  connection.pragma('wal_autocheckpoint=20000');
  connection.pragma('cache_size=-32000');
  return connection;
}

// The driver's own row objects take twice as long to make as copies of one blank row.
function prepare(connection: Sqlite.Database, text: string): SqliteStatement {
  const statement = connection.prepare<unknown[], unknown[]>(text);
  const { reader } = statement;
  const names = (reader ? statement.raw().columns() : []).map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  const asRow = (values: unknown[]) => {
    const row = { ...blank };
    for (let at = 0; at < names.length; at++) row[names[at] as string] = values[at];
    return row;
  };
  return {
    reader,
    // The driver reads arguments more quickly than a list.
    run: (parameters) => statement.run(...parameters),
    all: (parameters) => statement.all(parameters).map(asRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield asRow(values);
    },
  };
}

function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 500_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => prepare(connection, text),
  });
  return { prepare: (text) => statements.memo(text), close: () => void connection.close() };
}

const IDLE_MS = 1000;

class WriterFirstDriver extends SqliteDriver {
  private readonly idle = setTimeout(() => this.checkpoint(), IDLE_MS).unref();

  constructor(private readonly sqlite: Sqlite.Database) {
    super({ database: withStatementCache(sqlite) });
  }

  // On a full disk SQLite rolls back by itself, and the error of a second rollback would hide the cause.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }

  // The command line shares the file. Taking the write lock at once makes one wait for the other.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  override async commitTransaction(connection: DatabaseConnection): Promise<void> {
    await super.commitTransaction(connection);
    this.idle.refresh();
  }

  // Emptying the log while nobody waits spares a request that work, and commits are quicker over old log space.
  private checkpoint(): void {
    try {
      if (this.sqlite.open && !this.sqlite.inTransaction) this.sqlite.pragma('wal_checkpoint(PASSIVE)');
    } catch {
      // On a full disk the log stays as it is, and the next write reports the cause.
    }
  }
}

class TransactionalDdlAdapter extends SqliteAdapter {
  // Without this, Kysely leaves a failed migration half applied.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

const AS_JSON: Record<ColumnKind, (column: RawBuilder<unknown>) => RawBuilder<unknown>> = {
  plain: (column) => column,
  json: (column) => sql`json(${column})`,
  boolean: (column) => sql`json(case ${column} when 1 then 'true' when 0 then 'false' end)`,
};

function driverFor(database: Sqlite.Database, file: string, key: Buffer): Driver {
  const writer = new WriterFirstDriver(database);
  if (file === IN_MEMORY) return writer;
  // SQLite's own waiting stops the whole process. A command that turns it back on has waited enough.
  database.pragma('busy_timeout=0');
  return readsBesideWrites({
    writer,
    openReader: () => new SqliteDriver({ database: withStatementCache(openSqlite(file, key)) }),
    isWorthRetrying: (error) =>
      codeOf(error).startsWith('SQLITE_BUSY') && database.pragma('busy_timeout', { simple: true }) === 0,
  });
}

export function sqliteEngine(file: string, key: Buffer): Engine {
  const database = openSqlite(file, key);
  const dialect: Dialect = Object.assign(new SqliteDialect({ database }), {
    createDriver: () => driverFor(database, file, key),
    createAdapter: () => new TransactionalDdlAdapter(),
  });
  return {
    name: 'embedded',
    dialect,
    locksRows: false,
    isAnyOf: (column, values) => sql`${sql.id(column)} in (select value from json_each(${JSON.stringify(values)}))`,
    asList: (values) => JSON.stringify(values),
    typed: (column) => sql.ref(column),
    jsonList: (column, kind) => sql`json_group_array(${AS_JSON[kind](sql.id(column))})`,
    isRefusedData: (error) => codeOf(error).startsWith('SQLITE_CONSTRAINT'),
    withRisingId: (table) => table.addColumn('id', 'integer', (column) => column.primaryKey()),
    storedByKey: (table) => table.modifyEnd(sql`without rowid`),
    continueRisingId: async () => undefined,
    watch: sqliteWatch,
    async inAnyOrder(trx, insert) {
      await sql`pragma defer_foreign_keys=on`.execute(trx);
      await insert();
    },
    async listTables(db) {
      const made = sql<{ name: string }>`select name from sqlite_master where type = 'table' order by rowid`;
      return tablesNamed(db, (await made.execute(db)).rows);
    },
    async snapshot(db, read) {
      if (file === IN_MEMORY) return db.transaction().execute(read);
      const reader = openSqlite(file, key);
      try {
        return await new Kysely<Schema>({ dialect: new SqliteDialect({ database: reader }) })
          .transaction()
          .execute(read);
      } finally {
        reader.close();
      }
    },
    // An embedded database has one server process.
    inTurn: (_db, work) => work(),
    announce: async () => undefined,
    listen: async () => async () => undefined,
    async makeAppendOnly(db, table) {
      for (const act of ['update', 'delete']) {
        await sql`create trigger ${sql.id(`${table}_no_${act}`)} before ${sql.raw(act)} on ${sql.id(table)}
          begin select raise(abort, 'history cannot be changed'); end`.execute(db);
      }
    },
  };
}

import { Kysely, Migrator } from 'kysely';
import { SetupError } from '../settings';
import type { Engine } from './engine';
import { migrations } from './migrations';
import { RecordTables } from './record-tables';
import { anyTables, type Db, type Schema } from './schema';
import { Statements } from './statements';

/** A database whose tables may still be those of an earlier release, or not there at all. */
export interface Connection {
  db: Db;
  engine: Engine;
}

export interface Database extends Connection {
  tables: RecordTables;
  statements: Statements;
}

export const connect = (engine: Engine): Connection => ({
  db: new Kysely<Schema>({ dialect: engine.dialect }),
  engine,
});

export const latestMigration = (): string => Object.keys(migrations).sort().at(-1) as string;

/** The name of the last migration that the database has had, if it has had any. */
export async function lastMigration({ db, engine }: Connection): Promise<string | undefined> {
  if ((await engine.listTables(db)).length === 0) return undefined;
  const known = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!known.some(({ name }) => name === 'kysely_migration'))
    throw new SetupError("The database holds another program's tables. Give Facility Maintenance one of its own.");
  const rows = await anyTables(db).selectFrom('kysely_migration').select('name').execute();
  return rows
    .map(({ name }) => name as string)
    .sort()
    .at(-1);
}

export function needKnownMigration(name: string): void {
  if (!Object.hasOwn(migrations, name))
    throw new SetupError(
      'These records were written by a newer release of Facility Maintenance. Install that release.',
    );
}

export async function migrate({ db, engine }: Connection, upTo = latestMigration()): Promise<void> {
  const steps = Object.entries(migrations).map(([name, up]) => [name, { up: (on: Kysely<unknown>) => up(on, engine) }]);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(steps) } });
  const { error } = await migrator.migrateTo(upTo);
  if (error) throw error;
}

export async function openDatabase(connection: Connection): Promise<Database> {
  const { db, engine } = connection;
  await migrate(connection);
  const statements = new Statements();
  return { db, engine, statements, tables: new RecordTables(engine, statements, await engine.listTables(db)) };
}

import { Kysely, Migrator } from 'kysely';
import type { Engine } from './engine';
import { migrations } from './migrations';
import { RecordTables } from './record-tables';
import type { Db, Schema } from './schema';

export interface Database {
  db: Db;
  engine: Engine;
  tables: RecordTables;
}

async function migrate(db: Db, engine: Engine): Promise<void> {
  const steps = Object.entries(migrations).map(([name, up]) => [name, { up: (on: Kysely<unknown>) => up(on, engine) }]);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(steps) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

export async function openDatabase(engine: Engine): Promise<Database> {
  const db = new Kysely<Schema>({ dialect: engine.dialect });
  await migrate(db, engine);
  return { db, engine, tables: new RecordTables(engine, await db.introspection.getTables()) };
}

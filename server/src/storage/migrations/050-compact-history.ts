import { groupBy } from '@fmm/core';
import { sql, type ColumnDefinitionBuilder } from 'kysely';
import { auditRows, type NewEntry } from '../../audit/entries';
import type { Connection } from '../database';
import { anyTables, type Db } from '../schema';
import { Statements } from '../statements';
import { RowWriter } from '../write-rows';
import type { Migration } from './record-table';

const ENTRIES_AT_A_TIME = 5000;

type WideEntry = Omit<NewEntry, 'diff'> & { id: number; orgId: string; diff: string };

const required = (column: ColumnDefinitionBuilder) => column.notNull();

async function copyEntries({ db, engine }: Connection): Promise<void> {
  const statements = new Statements();
  const writer = new RowWriter(engine, statements);
  const pages = anyTables(db).selectFrom('wideEntry').selectAll().orderBy('id').limit(ENTRIES_AT_A_TIME);
  const after = (id: number) => pages.where('id', '>', id).$castTo<WideEntry>().execute();
  for (let page = await after(0); page.length > 0; page = await after(page.at(-1)?.id as number)) {
    for (const [orgId, wide] of groupBy(page, (entry) => entry.orgId)) {
      const entries = wide.map((entry) => ({ ...entry, diff: JSON.parse(entry.diff) as NewEntry['diff'] }));
      const rows = await auditRows({ db, engine, statements }, orgId, entries);
      const columns = ['id', ...Object.keys(rows[0] ?? {})];
      const values = rows.map((row, at) => [wide[at]?.id, ...Object.values(row)]);
      await writer.write(db, { table: 'auditEntry', columns }, values);
    }
  }
  await engine.continueRisingId(db, 'auditEntry', 'id');
}

async function compactAudit({ db, engine }: Connection): Promise<void> {
  for (const name of ['time', 'user', 'entity', 'record']) await db.schema.dropIndex(`auditEntry_by_${name}`).execute();
  await db.schema.alterTable('auditEntry').renameTo('wideEntry').execute();
  await engine
    .withRisingId(db.schema.createTable('auditEntry'))
    .addColumn('userTerm', 'integer', required)
    .addColumn('entityTerm', 'integer', required)
    .addColumn('actionTerm', 'integer', required)
    .addColumn('shapeTerm', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addColumn('entityId', 'text', required)
    .addColumn('diff', 'text', required)
    .execute();
  await copyEntries({ db, engine });
  await db.schema.dropTable('wideEntry').execute();
  const indexes = { user: ['userTerm', 'entityTerm'], entity: ['entityTerm'], record: ['entityId'] };
  for (const [name, columns] of Object.entries(indexes)) {
    await db.schema
      .createIndex(`auditEntry_by_${name}`)
      .on('auditEntry')
      .columns([...columns, 'at', 'id'])
      .execute();
  }
}

async function compactAnswers({ db, engine }: Connection): Promise<void> {
  await db.schema.alterTable('answeredOp').renameTo('wideAnswer').execute();
  await engine
    .storedByKey(db.schema.createTable('answeredOp'))
    .addColumn('userTerm', 'integer', required)
    .addColumn('opId', 'text', required)
    .addColumn('answer', 'text')
    .addPrimaryKeyConstraint('answeredOp_by_user', ['userTerm', 'opId'])
    .execute();
  await sql`insert into term ("orgId", text) select distinct "orgId", "userId" from "wideAnswer" where true
    on conflict do nothing`.execute(db);
  await sql`insert into "answeredOp" select term.id, "opId", answer
    from "wideAnswer" join term on term."orgId" = "wideAnswer"."orgId" and term.text = "userId"`.execute(db);
  await db.schema.dropTable('wideAnswer').execute();
}

/** The audit log and the answers to ops keep all that they held, with numbers for the texts that they repeated. */
export const compactHistory: Migration = async (db, engine) => {
  await engine
    .withRisingId(db.schema.createTable('term'))
    .addColumn('orgId', 'text', required)
    .addColumn('text', 'text', required)
    .addUniqueConstraint('term_text', ['orgId', 'text'])
    .execute();
  const connection = { db: db as unknown as Db, engine };
  await compactAudit(connection);
  await compactAnswers(connection);
  // To change a term would be to change the entries that name it.
  for (const table of ['auditEntry', 'term']) await engine.makeAppendOnly(db, table);
};

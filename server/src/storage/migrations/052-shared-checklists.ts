import { sql } from 'kysely';
import { checklistRow, storeChecklists } from '../checklists';
import { anyTables, type Db } from '../schema';
import { Statements } from '../statements';
import { RowWriter } from '../write-rows';
import { addColumns } from './add-columns';
import type { Migration } from './record-table';

const TABLES = ['planTemplate', 'preventivePlan', 'planOccurrence'];
const ROWS_AT_A_TIME = 2000;

export const sharedChecklists: Migration = async (bare, engine) => {
  await bare.schema
    .createTable('checklist')
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('steps', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('checklist_key', ['orgId', 'id'])
    .execute();

  const db = bare as unknown as Db;
  const writer = new RowWriter(engine, new Statements());
  for (const table of TABLES) {
    await addColumns(bare, table, { checklistId: 'text' });
    const pages = anyTables(db)
      .selectFrom(table)
      .select(['orgId', 'id', 'checklist'])
      .orderBy('orgId')
      .orderBy('id')
      .limit(ROWS_AT_A_TIME)
      .$castTo<{ orgId: string; id: string; checklist: string }>();
    for (let page = await pages.execute(); page.length > 0;) {
      const lists = page.map(({ orgId, checklist }) => checklistRow(orgId, checklist));
      await storeChecklists(db, lists);
      const rows = page.map(({ orgId, id }, at) => [orgId, id, lists[at]?.id]);
      await writer.update(db, table, [{ name: 'checklistId', dataType: 'text' }], rows);
      const last = page.at(-1);
      page = await pages.where(sql<boolean>`("orgId", id) > (${last?.orgId}, ${last?.id})`).execute();
    }
  }
  // PostgreSQL alters no table while checks of its references wait for the commit.
  if (engine.name === 'postgresql') await sql`set constraints all immediate`.execute(db);
  for (const table of TABLES) await bare.schema.alterTable(table).dropColumn('checklist').execute();
  if (engine.name === 'postgresql') await sql`set constraints all deferred`.execute(db);
};

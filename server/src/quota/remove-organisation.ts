import { sql, type TableMetadata } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { FileVault } from '../attachments/file-vault';
import type { Services } from '../services';
import { deletingHistory } from '../storage/lift-append-only';
import { anyTables } from '../storage/schema';
import { termsOf } from '../storage/terms';

const ROWS_AT_A_TIME = 1000;
// A running server tries for the embedded database's lock every few milliseconds.
const PAUSE_MS = 10;

/** It ends with these, so that a removal that broke off is still listed and can be run again. */
const LAST = ['organisation', 'counter'];

async function removeFiles(services: Services, orgId: string): Promise<void> {
  const vault = new FileVault(services);
  const attachments = anyTables(services.db).selectFrom('attachment').select('fileKey').where('orgId', '=', orgId);
  for (const { fileKey } of await attachments.execute()) if (fileKey) await vault.purge(fileKey as string);
}

const firstColumn = ({ columns }: TableMetadata, among: string[]) =>
  among.find((wanted) => columns.some(({ name }) => name === wanted));

async function removeRows({ db, engine }: Services, table: TableMetadata, orgId: string): Promise<void> {
  const { name } = table;
  const part = firstColumn(table, ['id', 'opId', 'seq']);
  const isOwn = firstColumn(table, ['orgId'])
    ? sql<boolean>`"orgId" = ${orgId}`
    : sql<boolean>`"userTerm" in ${termsOf(db, orgId)}`;
  for (let more = true; more; await sleep(more ? PAUSE_MS : 0)) {
    const { numDeletedRows } = await deletingHistory(db, engine, name, (trx) => {
      const tables = anyTables(trx);
      const all = tables.deleteFrom(name).where(isOwn);
      if (!part) return all.executeTakeFirstOrThrow();
      const some = tables.selectFrom(name).select(part).where(isOwn).limit(ROWS_AT_A_TIME);
      return all.where(part, 'in', some).executeTakeFirstOrThrow();
    });
    more = part !== undefined && numDeletedRows >= ROWS_AT_A_TIME;
  }
}

/** Deletes an organisation's records, history and files for good. Its people keep their accounts. */
export async function removeOrganisation(services: Services, orgId: string): Promise<void> {
  const { db, engine } = services;
  await db.updateTable('counter').set({ standing: 'removing' }).where('orgId', '=', orgId).execute();
  await db.updateTable('account').set({ orgId: null, userId: null }).where('orgId', '=', orgId).execute();
  await removeFiles(services, orgId);
  const tables = (await engine.listTables(db)).filter(
    (table) => table.name !== 'account' && !LAST.includes(table.name) && firstColumn(table, ['orgId', 'userTerm']),
  );
  // The newest first, since tables point only into older ones.
  for (const table of tables.reverse()) await removeRows(services, table, orgId);
  await db.transaction().execute(async (trx) => {
    for (const table of LAST) await anyTables(trx).deleteFrom(table).where('orgId', '=', orgId).execute();
  });
}

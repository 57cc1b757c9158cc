import type { TableMetadata } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { FileVault } from '../attachments/file-vault';
import type { Services } from '../services';
import { deletingHistory } from '../storage/lift-append-only';
import { anyTables } from '../storage/schema';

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

async function removeRows({ db, engine }: Services, { name, columns }: TableMetadata, orgId: string): Promise<void> {
  const part = ['id', 'opId', 'seq'].find((key) => columns.some((column) => column.name === key));
  for (let more = true; more; await sleep(more ? PAUSE_MS : 0)) {
    const { numDeletedRows } = await deletingHistory(db, engine, name, (trx) => {
      const tables = anyTables(trx);
      const all = tables.deleteFrom(name).where('orgId', '=', orgId);
      if (!part) return all.executeTakeFirstOrThrow();
      const some = tables.selectFrom(name).select(part).where('orgId', '=', orgId).limit(ROWS_AT_A_TIME);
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
    ({ name, columns }) => name !== 'account' && !LAST.includes(name) && columns.some((each) => each.name === 'orgId'),
  );
  // The newest first, since tables point only into older ones.
  for (const table of tables.reverse()) await removeRows(services, table, orgId);
  await db.transaction().execute(async (trx) => {
    for (const table of LAST) await anyTables(trx).deleteFrom(table).where('orgId', '=', orgId).execute();
  });
}

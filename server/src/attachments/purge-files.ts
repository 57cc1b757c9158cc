import { DAY_MS, toInstant, type Attachment } from '@fmm/core';
import type { Services } from '../services';
import { FileVault } from './file-vault';

/** Removes the files of attachments that were deleted at least `days` ago, and counts them. Their records stay. */
export async function purgeFiles(services: Services, days: number): Promise<number> {
  const { db, tables, now } = services;
  const rows = await tables
    .select(db, 'attachment')
    .where('deletedAt', '<=', toInstant(Date.parse(now()) - days * DAY_MS))
    .execute();
  const vault = new FileVault(services);
  let purged = 0;
  for (const { fileKey } of tables.toRecords('attachment', rows) as unknown as Attachment[]) {
    if (fileKey && (await vault.purge(fileKey))) purged++;
  }
  return purged;
}

import { DAY_MS, type Attachment } from '@fmm/core';
import { ago } from '../clock';
import { giveBackRoom } from '../quota/room';
import type { Services } from '../services';
import { FileVault } from './file-vault';

/** Removes the files of attachments that were deleted at least `days` ago, and counts them. Their records stay. */
export async function purgeFiles(services: Services, days: number): Promise<number> {
  const { db, tables } = services;
  const rows = await tables
    .select(db, 'attachment')
    .where('deletedAt', '<=', ago(services, days * DAY_MS))
    .execute();
  const vault = new FileVault(services);
  let purged = 0;
  for (const { fileKey, orgId, sizeBytes } of tables.toRecords('attachment', rows) as unknown as Attachment[]) {
    if (!fileKey) continue;
    // Noted, so that a restore doesn't bring the file back.
    await db
      .insertInto('purgedFile')
      .values({ fileKey })
      .onConflict((clash) => clash.doNothing())
      .execute();
    if (!(await vault.purge(fileKey))) continue;
    await giveBackRoom(db, orgId, sizeBytes);
    purged++;
  }
  return purged;
}

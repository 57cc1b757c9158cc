import { dateIn } from '@fmm/core';
import type { Kysely } from 'kysely';
import { addColumns } from './add-columns';
import { createRecordTable, type Migration } from './record-table';

interface Tables {
  organisation: { id: string; timeZone: string };
  asset: { id: string; orgId: string; disposedAt: string | null; disposedOn: string | null };
}

/** Until now a disposal had only its moment. Its day is the one in the organisation's zone. */
async function dateDisposals(db: Kysely<Tables>): Promise<void> {
  const disposed = await db
    .selectFrom('asset')
    .innerJoin('organisation', 'organisation.id', 'asset.orgId')
    .select(['asset.id', 'asset.orgId', 'asset.disposedAt', 'organisation.timeZone'])
    .where('asset.disposedAt', 'is not', null)
    .$narrowType<{ disposedAt: string }>()
    .execute();
  for (const { id, orgId, disposedAt, timeZone } of disposed) {
    await db
      .updateTable('asset')
      .set({ disposedOn: dateIn(disposedAt, timeZone) })
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .execute();
  }
}

export const writeOffs: Migration = async (db) => {
  await addColumns(db, 'asset', { disposal: 'json', reversals: 'json' });
  await dateDisposals(db as Kysely<Tables>);
  await createRecordTable(db, 'assetField', {
    columns: { name: 'text', nameKey: 'text', formerKeys: 'json', position: 'integer' },
  });
  await createRecordTable(db, 'writeOff', {
    columns: {
      number: 'integer',
      date: 'text',
      reason: 'text',
      reasonCode: 'text?',
      reasonParams: 'json?',
      reference: 'text?',
      lines: 'json',
      leftOut: 'json',
      reversals: 'json',
    },
    unique: [['number']],
  });
};

import { anyTables, type Db } from '../schema';
import { addColumns } from './add-columns';
import type { Migration } from './record-table';

interface Movement {
  orgId: string;
  id: string;
  assetId: string;
  userId: string;
  movedAt: string;
  transferId: string | null;
  reversesId: string | null;
}

/** Transfers and counts say which of their moves were undone, also those undone before they could. */
export const undoneMoves: Migration = async (db) => {
  await addColumns(db, 'assetMovement', { assetVersion: 'bigint' });
  await addColumns(db, 'moveNotice', { transferId: 'text' });
  await addColumns(db, 'transfer', { undone: 'json' });
  await addColumns(db, 'stocktakeLine', { undoneAt: 'text' });

  const tables = anyTables(db as unknown as Db);
  await tables.updateTable('transfer').set({ undone: '[]' }).execute();
  const reversals = tables.selectFrom('assetMovement').select('assetId').where('reversesId', 'is not', null);
  const rows = await tables
    .selectFrom('assetMovement')
    .select(['orgId', 'id', 'assetId', 'userId', 'movedAt', 'transferId', 'reversesId'])
    .where('assetId', 'in', reversals)
    .orderBy('orgId')
    .orderBy('assetId')
    .orderBy('step')
    .$castTo<Movement>()
    .execute();
  // A reversal follows straight on what it reverses, so a move stays undone if an odd number of them follow it.
  const undoneBy = new Map<Movement, Movement>();
  let original: Movement | undefined;
  for (const row of rows) {
    if (!row.reversesId) original = row;
    else if (original && !undoneBy.delete(original)) undoneBy.set(original, row);
  }
  const undoneLines = new Map<string, object[]>();
  for (const [{ orgId, id, assetId, transferId }, { userId, movedAt: at }] of undoneBy) {
    await tables
      .updateTable('stocktakeLine')
      .set({ undoneAt: at })
      .where(({ and }) => and({ orgId, assetId, movementId: id }))
      .execute();
    if (!transferId) continue;
    const lines = [...(undoneLines.get(orgId + transferId) ?? []), { assetId, userId, at }];
    undoneLines.set(orgId + transferId, lines);
    await tables
      .updateTable('transfer')
      .set({ undone: JSON.stringify(lines) })
      .where(({ and }) => and({ orgId, id: transferId }))
      .execute();
  }
};

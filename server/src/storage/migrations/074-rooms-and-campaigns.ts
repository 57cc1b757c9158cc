import { groupBy, inChunks, roomIdOf, roomsAmong, SYSTEM_USER_ID } from '@fmm/core';
import { type Kysely } from 'kysely';
import { createRecordTable, type Migration } from './record-table';

interface Tables {
  counter: { orgId: string; position: number };
  asset: { orgId: string; unitId: string; location: string | null; createdAt: string; deletedAt: string | null };
  room: Record<string, string | number>;
}

/** Each room that is in use takes its commonest spelling. The assets stay as they were typed. */
async function nameRoomsInUse(db: Kysely<Tables>): Promise<void> {
  for (const counter of await db.selectFrom('counter').select(['orgId', 'position']).execute()) {
    const { orgId } = counter;
    let position = Number(counter.position);
    const assets = await db
      .selectFrom('asset')
      .select(['unitId', 'location', 'createdAt'])
      .where('orgId', '=', orgId)
      .where('deletedAt', 'is', null)
      .execute();
    const rooms = [...groupBy(assets, ({ unitId }) => unitId)].flatMap(([unitId, held]) => {
      const createdAt = held[0]?.createdAt ?? '';
      const stamps = { orgId, version: 1, createdAt, createdBy: SYSTEM_USER_ID, updatedAt: createdAt };
      return roomsAmong(held).map(({ room: name }) => ({
        id: roomIdOf(unitId, name),
        seq: ++position,
        unitId,
        name,
        ...stamps,
      }));
    });
    for (const rows of inChunks(rooms, 500)) await db.insertInto('room').values(rows).execute();
    await db.updateTable('counter').set({ position }).where('orgId', '=', orgId).execute();
  }
}

export const roomsAndCampaigns: Migration = async (db) => {
  await createRecordTable(db, 'room', {
    columns: { unitId: 'text', name: 'text', becameId: 'text?', renamedAt: 'text?' },
    indexes: ['unitId'],
  });
  await createRecordTable(db, 'roomChange', {
    columns: { assetId: 'text', fromLocation: 'text?', toLocation: 'text?', renamed: 'boolean' },
    references: { assetId: 'asset' },
    indexes: ['assetId'],
  });
  await nameRoomsInUse(db as Kysely<Tables>);
};

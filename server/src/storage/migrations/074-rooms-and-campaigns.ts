import { groupBy, inChunks, roomIdOf, roomsAmong, SYSTEM_USER_ID } from '@fmm/core';
import { sql, type Kysely } from 'kysely';
import { addColumns } from './add-columns';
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

async function addUnpaddedTags(db: Kysely<unknown>, table: string): Promise<void> {
  const [tagKey, unpaddedTag] = [sql.id('tagKey'), sql.id('unpaddedTag')];
  await addColumns(db, table, { unpaddedTag: 'text' });
  await sql`update ${sql.id(table)} set ${unpaddedTag} = ltrim(${tagKey}, '0') where ${tagKey} like '0%'`.execute(db);
  await db.schema.createIndex(`${table}_by_unpaddedTag`).on(table).columns(['orgId', 'unpaddedTag']).execute();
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
  await createRecordTable(db, 'campaign', {
    columns: { name: 'text', unitIds: 'json', startedAt: 'text', closedAt: 'text?' },
  });
  await addColumns(db, 'transfer', { keepRooms: 'boolean' });
  await addColumns(db, 'stocktakeLine', { condition: 'text' });
  for (const table of ['asset', 'formerTag']) await addUnpaddedTags(db, table);
  await nameRoomsInUse(db as Kysely<Tables>);
};

import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { readRecords } from '../read-records';
import { foundTestTown, newId, startStandIn } from '../testing';

let server, town, assetId;
beforeAll(async () => {
  server = await startStandIn();
  town = await foundTestTown(server);
  assetId = await town.admin.add('asset', { tag: 'A-1', name: 'Desk', unitId: town.unitA });
});
afterAll(() => server.stop());

const read = (code) => readRecords(server.services, town.admin.user.orgId, code);

test('code that asks only for what does not exist is run once', async () => {
  const code = vi.fn((source) => [source.get('asset', newId()), source.find('asset', 'unitId', town.unitB)]);
  expect(await read(code)).toEqual([undefined, []]);
  expect(code).toHaveBeenCalledOnce();
});

test('a search finds a record that was loaded before it', async () => {
  const neighbours = await read((source) => {
    const asset = source.get('asset', assetId);
    return asset ? source.find('asset', 'unitId', asset.unitId) : [];
  });
  expect(neighbours).toMatchObject([{ id: assetId }]);
});

import { ownFields, type Intent } from '@fmm/core';
import { afterAll, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn } from '../testing';

const server = await startStandIn();
afterAll(server.stop);

async function townWithTwoDevices() {
  const { admin, unitA } = await foundTestTown(server);
  const add = (tag: string) => admin.add('asset', { tag, name: 'Chair', unitId: unitA, extra: { Lot: '7' } });
  const assetIds = [await add('1'), await add('2')] as [string, string];
  const devices = [await admin.device(), await (await admin.invite('manager', [])).device()] as const;
  const syncAll = async () => {
    for (const device of [...devices, ...devices]) await device.sync();
  };
  await syncAll();
  const offline = async (first: Intent[], second: Intent[]) => {
    expect([await devices[0].submit(first), await devices[1].submit(second)]).toMatchObject([
      { saved: true },
      { saved: true },
    ]);
    await syncAll();
  };
  return { admin, unitA, assetIds, devices, offline };
}

test("two offline edits of an asset's different own fields both stand, and a field that both made is one", async () => {
  const { assetIds, devices, offline } = await townWithTwoDevices();
  const [id, other] = assetIds;
  await offline(
    [['asset update', id, { extra: { Colour: 'Red' } }]],
    [
      ['asset update', id, { extra: { Fund: 'Health' } }],
      ['asset update', other, { extra: { 'colour ': 'Blue' } }],
    ],
  );
  for (const { state } of devices) {
    expect(assetIds.map((each) => state.view.get('asset', each)?.extra)).toEqual([
      { Lot: '7', Colour: 'Red', Fund: 'Health' },
      { Lot: '7', Colour: 'Blue' },
    ]);
    expect([ownFields(state.view).map(({ name }) => name), state.queue]).toEqual([['Lot', 'Colour', 'Fund'], []]);
  }
});

test('two offline write-offs dispose of a shared asset once, and technicians get the assets but no paper', async () => {
  const { admin, unitA, assetIds, devices, offline } = await townWithTwoDevices();
  const [first, second] = [newId(), newId()];
  await offline(
    [['writeOff create', first, { assetIds: [assetIds[0]], reason: 'Broken' }]],
    [['writeOff create', second, { assetIds, reason: 'Sold' }]],
  );
  expect(devices[1].state.queue.map(({ state }) => state)).toEqual(['noticed']);
  const paper = { number: 2, lines: [{ tag: '2' }], leftOut: [{ label: expect.stringContaining('Chair') }] };
  expect(devices[0].state.view.get('writeOff', second)).toMatchObject(paper);

  await admin.must(['writeOff reverse', second, { reason: 'Not sold after all' }]);
  const seen = await (await admin.invite('technician', [unitA])).records();
  expect([assetIds.map((id) => seen.get('asset', id)?.status), seen.all('writeOff')]).toEqual([
    ['disposed', 'in_use'],
    [],
  ]);
});

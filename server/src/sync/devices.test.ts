import { assetByCode, movementsOf, recordsIn, unpackPage, type Device, type Intent } from '@fmm/core';
import { memoryStorage } from '@fmm/core/testing';
import { afterAll, afterEach, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn } from '../testing';

const server = await startStandIn();
afterAll(server.stop);
afterEach(() => server.faults.clear());

async function syncedTown() {
  const town = await foundTestTown(server);
  const assetId = await town.admin.add('asset', { tag: 'T1', name: 'Desk', unitId: town.unitA });
  const storage = memoryStorage();
  const device = await town.admin.device(storage);
  await device.sync();
  const move: Intent = [
    'asset move',
    assetId,
    { fromUnitId: town.unitA, toUnitId: town.unitB, reason: 'Needed', afterMovementId: null },
  ];
  return { ...town, assetId, storage, device, move };
}

const states = (device: Device) => device.state.queue.map(({ state }) => state);
const trySync = (device: Device) => device.sync().catch(() => undefined);

test('a change shows at once as pending, and survives a restart', async () => {
  const { admin, device, storage, assetId, unitB, move } = await syncedTown();
  await device.submit([move]);
  const restarted = await admin.device(storage);
  expect(restarted.state.view.get('asset', assetId)?.unitId).toBe(unitB);
  expect(restarted.state.view.isPending('asset', assetId)).toBe(true);
  await restarted.sync();
  expect([states(restarted), restarted.state.view.isPending('asset', assetId)]).toEqual([[], false]);
});

test('a lost reply gives one movement and no false alarm', async () => {
  const { device, assetId, move } = await syncedTown();
  await device.submit([move]);
  server.faults.force('lostReply');
  await expect(device.sync()).rejects.toThrow();
  await device.sync();
  expect([states(device), movementsOf(device.state.view, assetId).length]).toEqual([[], 1]);
});

test('a change stays on screen when the signal drops between sending it and fetching its result', async () => {
  const { device, assetId, unitB, move } = await syncedTown();
  await device.submit([move]);
  server.faults.force('serverError', '/sync');
  await trySync(device);
  expect([states(device), device.state.view.get('asset', assetId)?.unitId]).toEqual([['applied'], unitB]);
});

test('five failed tries mark a change failed; it holds back only what builds on it, and can be retried', async () => {
  const { admin, device, unitA, assetId } = await syncedTown();
  const id = newId();
  await device.submit([['asset create', id, { tag: 'T2', name: 'Chair', unitId: unitA }]]);
  const { opId } = device.state.queue[0]!.op;
  server.faults.force('serverError', '/sync/ops', 5);
  for (let tries = 0; tries < 4; tries++) await trySync(device);
  expect(states(device)).toEqual(['pending']);
  await trySync(device);
  await device.submit([
    ['asset update', id, { name: 'Stool' }],
    ['asset update', assetId, { name: 'Table' }],
  ]);
  await device.sync();
  expect(states(device)).toEqual(['failed', 'pending']);
  expect((await admin.records()).all('asset').map(({ name }) => name)).toEqual(['Table']);

  await device.retry([device.state.queue[0]!.key]);
  expect(device.state.queue[0]!.op.opId).toBe(opId);
  await device.sync();
  expect([states(device), (await admin.records()).get('asset', id)?.name]).toEqual([[], 'Stool']);
});

test('a 401 is not a try', async () => {
  const { device, move } = await syncedTown();
  await device.submit([move]);
  server.faults.force('unauthorised', '/sync/ops', 6);
  for (let tries = 0; tries < 6; tries++) await trySync(device);
  expect(device.state.queue).toMatchObject([{ state: 'pending', tries: 0 }]);
});

test('a refused change keeps what was typed, and goes through under a new id once its cause is gone', async () => {
  const { admin, device } = await syncedTown();
  const [ours, theirs] = [newId(), await admin.add('unit', { name: 'Depot' })];
  await device.submit([
    ['unit create', ours, { name: 'Depot' }],
    ['asset create', newId(), { tag: 'T2', name: 'Mower', unitId: ours }],
  ]);
  await device.sync();
  expect(device.state.queue).toMatchObject([
    { state: 'rejected', reason: 'There is already a unit called Depot', op: { payload: { name: 'Depot' } } },
    { state: 'pending' },
  ]);
  expect(device.state.view.get('unit', ours)).toBeUndefined();

  await admin.must(['unit update', theirs, { name: 'Old depot' }]);
  await device.retry([device.state.queue[0]!.key]);
  await device.sync();
  expect([states(device), (await admin.records()).find('asset', 'unitId', ours).length]).toEqual([[], 1]);
});

test('two tabs on one storage both write, and neither stores a page twice', async () => {
  const { admin, device, storage, assetId, unitB, move } = await syncedTown();
  const otherTab = await admin.device(storage);
  await device.submit([move]);
  await otherTab.submit([['asset update', assetId, { name: 'Table' }]]);
  await Promise.all([device.sync(), otherTab.sync()]);
  await Promise.all([device.sync(), otherTab.sync()]);
  for (const tab of [device, otherTab, await admin.device(storage)]) {
    expect([states(tab), tab.state.view.get('asset', assetId)]).toMatchObject([[], { name: 'Table', unitId: unitB }]);
  }
});

test('20,000 assets and 2,000 queued changes are all there after a restart, and the log of pages is kept short', async () => {
  const { admin, device, storage, unitA } = await syncedTown();
  const ids = Array.from({ length: 20_000 }, () => newId());
  for (let at = 0; at < ids.length; at += 1000) {
    await admin.must(
      ...ids.slice(at, at + 1000).map((id): Intent => ['asset create', id, { tag: id, name: 'Chair', unitId: unitA }]),
    );
  }
  await device.sync();
  await device.submit(ids.slice(0, 2000).map((id) => ['asset update', id, { name: 'Stool' }]));
  const restarted = await admin.device(storage);
  expect(restarted.state.view.find('asset', 'name', 'Stool')).toHaveLength(2000);
  expect(assetByCode(restarted.state.view, ids[19_999]!)?.name).toBe('Chair');

  for (let round = 0; round < 8; round++) {
    await restarted.submit(ids.slice(0, 2000).map((id) => ['asset update', id, { serial: `S${round}` }]));
    await restarted.sync();
  }
  const stored = (await storage.pages.readAfter(0))
    .map(({ text }) => unpackPage(text))
    .flatMap(({ page, blocks }) => [...(page.changes.asset ?? []), ...blocks.flatMap(recordsIn)]);
  expect(stored.length).toBeLessThan(25_000);
  const reopened = await admin.device(storage);
  await reopened.readWhole();
  const { view } = reopened.state;
  expect([view.all('asset').length, view.find('asset', 'serial', 'S7').length]).toEqual([20_001, 2000]);
});

import { addDays, type Intent } from '@fmm/core';
import { expect, test } from 'vitest';
import { foundTestTown, newId, setUpApp } from './support/harness';

const app = setUpApp();
const today = new Date().toISOString().slice(0, 10);

async function townWithChairs() {
  const town = await foundTestTown(app.server);
  const ids = [newId(), newId()];
  await town.admin.must(
    ...ids.map((id, at): Intent => ['asset create', id, { tag: `CH-${at + 1}`, name: 'Chair', unitId: town.unitA }]),
  );
  return { ...town, ids };
}

test("a double tap on Home's Return brings back one loan, and one on Receive doesn't send it home again", async () => {
  const { admin, unitA, unitB, ids } = await townWithChairs();
  const route = { fromUnitId: unitA, toUnitId: unitB, reason: 'Loan' };
  const dates = { movedAt: addDays(today, -9), returnBy: addDays(today, -2) };
  await admin.must(...ids.map((id): Intent => ['asset move', id, { ...route, ...dates }]));
  const assetsIn = async (unitId: string) => (await admin.records()).find('asset', 'unitId', unitId);
  const person = await app.visit(admin);
  await person.goOffline();
  await person.doubleTap('Return');
  await person.sees('Offline · 1 change pending');
  await person.goOnline();
  const [home, ...others] = await assetsIn(unitA);
  expect(others).toEqual([]);

  await admin.add('transfer', { ...route, assetIds: [home.id], withReceipt: true, returnBy: addDays(today, 5) });
  await person.open(`/assets/${home.id}`);
  await person.doubleTap('Receive this asset');
  await person.sees('Borrowed from Unit A');
  await expect.poll(() => assetsIn(unitB)).toHaveLength(2);
});

test('every step of a job is double-tapped, and each is done once', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const technician = await admin.invite('technician', [unitA]);
  const id = await admin.add('workOrder', { title: 'Leaking tap', unitId: unitA, assigneeId: technician.user.id });
  const person = await app.visit(technician, `/work-orders/${id}`);
  await person.goOffline();
  const pendingAfter = async (changes: number, ...names: string[]) => {
    for (const name of names) await person.doubleTap(name);
    await person.sees(`Offline · ${changes} change`);
  };
  await person.doubleTap('Add comment');
  await person.fill({ Comment: 'On my way' });
  await pendingAfter(1, 'Post comment');
  await pendingAfter(2, 'Start');
  await pendingAfter(3, 'Pause', 'No access', 'Pause job');
  await pendingAfter(4, 'Resume');
  await pendingAfter(5, 'Finish', 'Finish order');
  await person.goOnline();
  expect((await admin.records()).get('workOrder', id)).toMatchObject({ status: 'done' });
});

test('an asset is saved, moved, sent and ticked once by double taps, and the next row can be ticked at once', async () => {
  const { admin, unitA, unitB, ids } = await townWithChairs();
  const person = await app.visit(admin, '/assets');
  await person.doubleTap('Add asset');
  await person.fill({ Tag: 'DESK', Name: 'Desk' });
  await person.choose('Unit', 'Unit A');
  for (const name of ['Save', 'Move', 'Unit B', 'Move asset']) await person.doubleTap(name);
  await person.sees('Unit A → Unit B');

  await person.open(`/transfers/form?from=${unitA}`);
  await person.fill({ 'Tag or code': 'CH-1\nCH-2\n' });
  for (const name of ['Unit B', 'Send with receipt', 'Send transfer', 'Receive or refuse', 'CH-1 Chair'])
    await person.doubleTap(name);
  await person.page.getByRole('checkbox', { name: /CH-2/ }).click();
  await person.doubleTap('Receive 2');
  await expect.poll(async () => (await admin.records()).get('asset', ids[1]).unitId).toBe(unitB);
  const db = await admin.records();
  expect(['asset', 'transfer', 'assetMovement'].map((entity) => db.all(entity).length)).toEqual([3, 1, 3]);
});

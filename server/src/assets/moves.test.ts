import { isStuck, moveAnyway, movementsOf, type AuditEntry, type Device, type Intent } from '@fmm/core';
import { afterAll, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn } from '../testing';

const server = await startStandIn();
afterAll(server.stop);

async function town(count = 1) {
  const { admin, unitA, unitB } = await foundTestTown(server);
  const ids = Array.from({ length: count }, () => newId());
  await admin.must(
    ...ids.map((id, at): Intent => ['asset create', id, { tag: `D${at}`, name: 'Desk', unitId: unitA }]),
  );
  const phone = async (unitId: string) => {
    const person = await admin.invite('technician', [unitId]);
    const device = await person.device();
    await device.sync();
    return { person, device };
  };
  const load = { fromUnitId: unitA, toUnitId: unitB, reason: 'Refit', assetIds: ids };
  return { admin, unitA, unitB, ids, load, phone };
}

async function saveAndSync(device: Device, intent: Intent) {
  expect(await device.submit([intent])).toEqual({ saved: true });
  await device.sync();
}

test('30 desks in one action give 30 movements and 30 audit entries that cite one number', async () => {
  const { admin, ids, load } = await town(30);
  const transferId = await admin.add('transfer', load);
  expect((await admin.records()).all('assetMovement')).toMatchObject(ids.map(() => ({ transferId })));
  const { entries } = await admin.json<{ entries: AuditEntry[] }>('/audit?entity=asset');
  const moves = entries.filter(({ action }) => action === 'move');
  expect(moves.map(({ entityId }) => entityId).sort()).toEqual([...ids].sort());
  expect(moves.map(({ diff }) => diff.transferNumber)).toEqual(ids.map(() => ({ to: 1 })));
});

test('an asset that a technician sends away leaves their phone, and the transfer stays', async () => {
  const { unitA, unitB, load, phone } = await town();
  const { device } = await phone(unitA);
  expect(device.state.view.get('unit', unitB)?.name).toBe('Unit B');
  await saveAndSync(device, ['transfer create', newId(), load]);
  const { view } = device.state;
  expect([view.all('asset'), view.all('assetMovement')]).toEqual([[], []]);
  expect(view.all('transfer')).toMatchObject([{ number: 1, lines: [{ tag: 'D0', name: 'Desk' }] }]);
});

test('both units see what is in transit, and each keeps only its own once it is settled', async () => {
  const { unitA, unitB, ids, load, phone } = await town(2);
  const [{ device: sender }, { device: receiver }] = [await phone(unitA), await phone(unitB)];
  const held = async (device: Device) => (
    await device.sync(),
    device.state.view
      .all('asset')
      .map(({ id }) => id)
      .sort()
  );
  const id = newId();
  await saveAndSync(sender, ['transfer create', id, { ...load, withReceipt: true }]);
  expect([await held(sender), await held(receiver)]).toEqual([ids, ids]);
  await saveAndSync(receiver, ['transfer receive', id, { assetIds: [ids[0]] }]);
  expect([await held(sender), await held(receiver)]).toEqual([[ids[1]], ids]);
  await saveAndSync(sender, ['transfer recall', id, { assetIds: [ids[1]] }]);
  expect([await held(sender), await held(receiver)]).toEqual([[ids[1]], [ids[0]]]);
});

test('linked equipment, its plan and its open order arrive on one phone and leave the other', async () => {
  const { admin, unitA, unitB, ids, load, phone } = await town();
  const [from, to] = [await phone(unitA), await phone(unitB)];
  const targetId = await admin.add('equipment', { name: 'Pump', unitId: unitA, assetId: ids[0] });
  const target = { targetType: 'equipment', targetId };
  await admin.add('preventivePlan', { ...target, title: 'Service', intervalDays: 90 });
  const orderId = await admin.add('workOrder', { ...target, title: 'Leaking seal', unitId: unitA });
  await admin.must(['workOrder status', orderId, { from: 'open', to: 'assigned', assigneeId: from.person.user.id }]);
  const holdings = async ({ device }: typeof from) => {
    await device.sync();
    const entities = ['asset', 'equipment', 'preventivePlan', 'workOrder'] as const;
    return entities.map((entity) => device.state.view.all(entity).length);
  };
  expect([await holdings(from), await holdings(to)]).toEqual([
    [1, 1, 1, 1],
    [0, 0, 0, 0],
  ]);

  const transferId = await admin.add('transfer', { ...load, withReceipt: true });
  expect(await holdings(from)).toEqual([1, 1, 1, 1]);
  await to.device.sync();
  await saveAndSync(to.device, ['transfer receive', transferId, { assetIds: ids }]);
  expect([await holdings(from), await holdings(to)]).toEqual([
    [0, 0, 0, 0],
    [1, 1, 1, 1],
  ]);
  expect(to.device.state.view.get('workOrder', orderId)).toMatchObject({ unitId: unitB, assigneeId: null });
});

test('a move whose reply is lost is recorded once, with no false "same unit"', async () => {
  const { admin, unitA, unitB, ids, phone } = await town();
  const { device } = await phone(unitA);
  await device.submit([['asset move', ids[0], { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }]]);
  server.faults.force('lostReply');
  await expect(device.sync()).rejects.toThrow();
  await device.sync();
  expect(device.state.queue).toEqual([]);
  expect((await admin.records()).all('assetMovement')).toHaveLength(1);
});

test('the earlier of two offline moves loses, and "Move anyway" continues the same chain', async () => {
  const { admin, unitA, unitB, ids } = await town();
  const depot = await admin.add('unit', { name: 'Depot' });
  const device = await (await admin.invite('manager')).device();
  await device.sync();
  const move = (toUnitId: string): Intent => [
    'asset move',
    ids[0],
    { fromUnitId: unitA, afterMovementId: null, toUnitId, reason: 'Needed' },
  ];
  await device.submit([move(depot)]);
  const madeAt = Date.parse(device.state.queue[0].op.createdAt);
  await expect.poll(() => Date.now(), { timeout: 10_000 }).toBeGreaterThan(madeAt + 1000);
  await admin.must(move(unitB));
  await device.sync();
  const [lost] = device.state.queue.filter(isStuck);
  expect(lost).toMatchObject({ state: 'conflict', reason: expect.stringContaining('was moved to Unit B') });
  await saveAndSync(device, moveAnyway(device.state.view, lost)!);
  expect(movementsOf(await admin.records(), ids[0])).toMatchObject([
    { fromUnitId: unitA, toUnitId: unitB },
    { fromUnitId: unitB, toUnitId: depot },
  ]);
});

test.each(['before', 'after'])(
  'a room typed offline %s a move gives way to it, and its author is told',
  async (when) => {
    const { admin, unitA, unitB, ids } = await town();
    const [id] = ids;
    const device = await (await admin.invite('manager')).device();
    await device.sync();
    const move = () =>
      admin.must(['asset move', id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed', location: 'Hall' }]);
    if (when === 'after') await move();
    await device.submit([['asset update', id, { serial: 'S1' }]]);
    await device.submit([['asset update', id, { name: 'Table', location: 'Room 2' }]]);
    if (when === 'before') await move();
    await device.sync();
    expect(device.state.view.get('asset', id)).toMatchObject({ unitId: unitB, location: 'Hall', name: 'Table' });
    expect(device.state.queue).toMatchObject([
      { state: 'noticed', reason: expect.stringContaining('moved to Unit B') },
    ]);

    await saveAndSync(device, ['asset update', id, { location: 'Room 3' }]);
    expect(device.state.view.get('asset', id).location).toBe('Room 3');
  },
);

import { currentOrderId, opsToStart } from '@fmm/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn } from '../testing';

let server, town;
beforeAll(async () => {
  server = await startStandIn();
  town = await foundTestTown(server);
});
afterAll(() => server.stop());

const SEAL = { id: 'seal', text: 'Seal is dry', kind: 'passFail', required: true };

/** A technician whose device holds a plan, and then loses its signal. */
async function offlineWith({ assigned, orderOpen }) {
  const { admin, unitA } = town;
  const [technician, colleague] = [
    await admin.invite('technician', [unitA]),
    await admin.invite('technician', [unitA]),
  ];
  const assetId = await admin.add('asset', { tag: newId(), name: 'Pump', unitId: unitA });
  const targetId = await admin.add('equipment', { name: 'Pump', unitId: unitA, assetId });
  const planId = await admin.add('preventivePlan', {
    ...{ targetType: 'equipment', targetId, title: 'Service', checklist: [SEAL] },
    ...{ intervalDays: 30, leadDays: orderOpen ? 30 : 0, assigneeId: assigned ? technician.user.id : null },
  });
  const device = await technician.device();
  await device.sync();
  const plan = (await technician.records()).get('preventivePlan', planId);
  const orderId = currentOrderId(plan);
  const starting = opsToStart(await technician.records(), technician.user, plan);
  const manager = async (...intents) => {
    for (const { result, reason } of await admin.send(...intents)) expect(reason ?? result).toBe('applied');
  };
  const doTheWork = async () => {
    const saved = await device.submit([
      ...starting,
      ['workOrder answer', orderId, { stepId: 'seal', value: 'pass' }],
      ['costLine create', newId(), { workOrderId: orderId, description: 'Seal', unitPriceCents: 4500 }],
      ['attachment create', newId(), { parentType: 'workOrder', parentId: orderId, mime: 'image/jpeg', sizeBytes: 9 }],
      ['workOrder status', orderId, { from: 'in_progress', to: 'done', reading: 40 }],
    ]);
    expect(saved).toEqual({ saved: true });
  };
  return { technician, colleague, device, assetId, targetId, planId, orderId, manager, doTheWork };
}

const opening = ({ planId }) => ['preventivePlan open', planId, { occurrence: 1 }];
const MEANWHILE = {
  'the machine moves': ({ assetId }) => [
    ['asset move', assetId, { fromUnitId: town.unitA, toUnitId: town.unitB, reason: 'Needed' }],
  ],
  'the order is reassigned': (scene) => [
    opening(scene),
    ['workOrder reassign', scene.orderId, { assigneeId: scene.colleague.user.id }],
  ],
  'the plan is reassigned': (scene) => [
    ['preventivePlan update', scene.planId, { assigneeId: scene.colleague.user.id }],
  ],
  'they lose the unit': ({ technician }) => [['user update', technician.user.id, { unitIds: [] }]],
  'it is skipped': ({ planId }) => [['preventivePlan skip', planId, { reason: 'No access' }]],
  'the machine is disposed of': ({ assetId }) => [
    ['asset status', assetId, { from: 'in_use', to: 'disposed', reason: 'Worn out' }],
  ],
  'a required step is added': ({ planId }) => [
    ['preventivePlan update', planId, { checklist: [SEAL, { ...SEAL, id: 'belt', text: 'Belt is tight' }] }],
  ],
};

describe.each([
  { assigned: true, orderOpen: true, changeFirst: true },
  { assigned: true, orderOpen: false, changeFirst: true },
  { assigned: false, orderOpen: true, changeFirst: false },
  { assigned: false, orderOpen: false, changeFirst: true },
])('a service that is finished offline (%o)', (setting) => {
  test.each(Object.keys(MEANWHILE))('is recorded whole, and managers are told, when %s', async (change) => {
    const scene = await offlineWith(setting);
    const { technician, device, orderId, targetId, planId, manager, doTheWork } = scene;
    const steps = [() => manager(...MEANWHILE[change](scene)), doTheWork];
    for (const step of setting.changeFirst ? steps : steps.reverse()) await step();
    await device.sync();

    const db = await town.admin.records();
    const cancelled = change === 'it is skipped' || change === 'the machine is disposed of';
    // An order that was open already keeps the checklist that it had.
    const unaffected = change === 'a required step is added' && setting.orderOpen;
    expect(db.find('maintenanceRecord', 'targetId', targetId)).toMatchObject([
      { workOrderId: orderId, doneBy: technician.user.id, costCents: 4500, hours: 40 },
    ]);
    expect(db.get('workOrder', orderId).status).toBe(cancelled ? 'cancelled' : 'done');
    expect(db.get('preventivePlan', planId).lastDoneAt === null).toBe(cancelled);
    expect(db.find('checklistAnswer', 'workOrderId', orderId)).toHaveLength(1);
    expect(db.find('attachment', 'parentId', orderId)).toHaveLength(1);
    expect(db.find('notice', 'workOrderId', orderId)).toMatchObject(unaffected ? [] : [{ finished: true }]);
    expect(device.state.queue.filter(({ state }) => state === 'rejected')).toEqual([]);
  });
});

test('an offline finish yields to a manager who finished and reopened meanwhile, and names them', async () => {
  const { technician, orderId, targetId, manager } = await offlineWith({ assigned: true, orderOpen: true });
  const step = (from, to) => ['workOrder status', orderId, { from, to }];
  await technician.send(step('assigned', 'in_progress'), [
    'workOrder answer',
    orderId,
    { stepId: 'seal', value: 'pass' },
  ]);
  const device = await technician.device();
  await device.sync();
  await device.submit([
    ['comment create', newId(), { workOrderId: orderId, text: 'Done' }],
    step('in_progress', 'done'),
  ]);
  await manager(['comment create', newId(), { workOrderId: orderId, text: 'Seen' }]);
  await manager(step('in_progress', 'done'), step('done', 'in_progress'));
  await device.sync();

  const db = await town.admin.records();
  expect([db.get('workOrder', orderId).status, db.find('maintenanceRecord', 'targetId', targetId)]).toEqual([
    'in_progress',
    [],
  ]);
  expect(device.state.queue).toMatchObject([
    { state: 'conflict', reason: expect.stringContaining(`${town.admin.user.displayName} finished this order first`) },
  ]);
});

test("any record's status op conflicts after someone else's change and change back, but not after its author's", async () => {
  const { technician, device, assetId, manager } = await offlineWith({ assigned: true, orderOpen: false });
  const step = (from, to) => ['asset status', assetId, { from, to }];
  const status = async () => (await technician.records()).get('asset', assetId).status;
  await device.submit([step('in_use', 'repair'), step('repair', 'storage'), step('storage', 'in_use')]);
  await manager(['asset update', assetId, { name: 'Big pump' }]);
  await device.sync();
  expect(device.state.queue).toEqual([]);

  await device.submit([step('in_use', 'repair')]);
  await manager(step('in_use', 'storage'), step('storage', 'in_use'));
  await device.sync();
  expect([await status(), device.state.queue[0].state]).toEqual(['in_use', 'conflict']);
});

test("someone who never could see an order, or whose it never was, can't finish it or add costs", async () => {
  const scene = await offlineWith({ assigned: true, orderOpen: true });
  const { colleague, planId, orderId, manager } = scene;
  const stranger = await town.admin.invite('technician', [town.unitB]);
  await manager(
    ['user update', stranger.user.id, { unitIds: [] }],
    ['comment create', newId(), { workOrderId: orderId, text: 'Hi' }],
  );
  for (const change of [[], MEANWHILE['it is skipped'](scene)]) {
    if (change.length > 0) await manager(...change);
    for (const person of [stranger, colleague]) {
      const [, ...results] = await person.send(
        ['preventivePlan open', planId, { occurrence: 1, starting: true }],
        ['costLine create', newId(), { workOrderId: orderId, description: 'Seal', unitPriceCents: 1 }],
        ['workOrder status', orderId, { from: 'in_progress', to: 'done' }],
      );
      expect(results.map(({ result }) => result)).not.toContain('applied');
      if (person === stranger)
        expect(results.map(({ reason }) => reason)).toEqual(Array(2).fill('Work order not found'));
    }
  }
  expect((await town.admin.records()).find('maintenanceRecord', 'workOrderId', orderId)).toEqual([]);
});

test('someone who is given a unit after a machine has left it gains nothing on its order', async () => {
  const scene = await offlineWith({ assigned: false, orderOpen: true });
  const { orderId, manager } = scene;
  const newcomer = await town.admin.invite('technician', []);
  await manager(...MEANWHILE['the machine moves'](scene));
  await manager(['user update', newcomer.user.id, { unitIds: [town.unitA] }]);
  const results = await newcomer.send(
    ['comment create', newId(), { workOrderId: orderId, text: 'Done' }],
    ['workOrder status', orderId, { from: 'in_progress', to: 'done' }],
  );
  expect(results.map(({ reason }) => reason)).toEqual(Array(2).fill('Work order not found'));
});

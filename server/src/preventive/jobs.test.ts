import { currentOrderId, opsToStart, planDue, planOrderId } from '@fmm/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { foundTestTown, newId, startStandIn } from '../testing';
import { openDueOrders } from './jobs';

let now;
let server;

beforeEach(async () => {
  now = '2027-03-01T12:00:00.000Z';
  server = await startStandIn({ now: () => now });
});
afterEach(async () => {
  vi.unstubAllEnvs();
  await server.stop();
});

async function townWithPlan(fields, timeZone = 'UTC') {
  const town = await foundTestTown(server, { timeZone });
  const targetId = await town.admin.add('equipment', { name: 'Pump', unitId: town.unitA });
  const plan = { targetType: 'equipment', targetId, title: 'Service', intervalDays: 30, ...fields };
  const planId = await town.admin.add('preventivePlan', plan);
  return { ...town, planId, orders: async () => (await town.admin.records()).all('workOrder') };
}

test('three passes, two of them at once and in different time zones, open one order', async () => {
  const { orders } = await townWithPlan({ nextDueAt: '2027-03-10' });
  now = '2027-03-03T00:00:01.000Z';
  vi.stubEnv('TZ', 'Pacific/Honolulu');
  await Promise.all([openDueOrders(server.services), openDueOrders(server.services)]);
  vi.stubEnv('TZ', 'Pacific/Auckland');
  await openDueOrders(server.services);
  expect(await orders()).toMatchObject([{ number: 1, dueAt: '2027-03-10T23:59:59.999Z' }]);
});

test('after being off from 9 to 12 March, the server opens one order, due on the 10th and overdue', async () => {
  const { admin, planId, orders } = await townWithPlan({ nextDueAt: '2027-03-10', leadDays: 0 });
  now = '2027-03-08T23:00:00.000Z';
  await openDueOrders(server.services);
  expect(await orders()).toEqual([]);
  now = '2027-03-12T08:00:00.000Z';
  await openDueOrders(server.services);
  expect(await orders()).toMatchObject([{ planId, dueAt: '2027-03-10T23:59:59.999Z' }]);
  expect(planDue((await admin.records()).get('preventivePlan', planId), 0, '2027-03-12').state).toBe('overdue');
});

test.each([
  ['Pacific/Honolulu', '2027-03-10T10:00:00.000Z', '2027-03-11T09:59:59.999Z'],
  ['America/Sao_Paulo', '2027-03-10T03:00:00.000Z', '2027-03-11T02:59:59.999Z'],
  ['Pacific/Auckland', '2027-03-09T11:00:00.000Z', '2027-03-10T10:59:59.999Z'],
])("in %s the order opens and falls due at the organisation's midnight", async (timeZone, midnight, dueAt) => {
  const { orders } = await townWithPlan({ nextDueAt: '2027-03-10', leadDays: 0 }, timeZone);
  now = new Date(Date.parse(midnight) - 1).toISOString();
  await openDueOrders(server.services);
  expect(await orders()).toEqual([]);
  now = midnight;
  await openDueOrders(server.services);
  expect(await orders()).toMatchObject([{ dueAt }]);
});

test('an order is in the next sync as soon as the op that made it due is answered', async () => {
  const { planId, orders } = await townWithPlan({ nextDueAt: '2027-03-02' });
  expect(await orders()).toMatchObject([{ id: planOrderId(planId, 1), planId, type: 'preventive' }]);
});

test.each([
  ['the server has opened its order', () => openDueOrders(server.services)],
  ['the server has been off too', () => undefined],
])('a phone that was offline for a week does what came due, while %s', async (_, meanwhile) => {
  const { admin, unitA, planId } = await townWithPlan({ nextDueAt: '2027-03-08', leadDays: 2 });
  const phone = await (await admin.invite('technician', [unitA])).device();
  await phone.sync();
  now = '2027-03-08T12:00:00.000Z';
  await meanwhile();

  const { view } = phone.state;
  const plan = view.get('preventivePlan', planId);
  const workOrderId = currentOrderId(plan);
  expect([planDue(plan, 0, '2027-03-08').state, view.all('workOrder')]).toEqual(['due', []]);
  await phone.submit([
    ...opsToStart(view, view.actor, plan),
    ['comment create', newId(), { workOrderId, text: 'Greased' }],
    ['workOrder status', workOrderId, { from: 'in_progress', to: 'done' }],
  ]);
  expect(phone.state.view.get('preventivePlan', planId).nextDueAt).toBe('2027-04-07');

  now = '2027-03-14T12:00:00.000Z';
  await phone.sync();
  const db = await admin.records();
  expect(phone.state.queue).toEqual([]);
  expect(db.all('workOrder')).toMatchObject([{ id: workOrderId, number: 1, status: 'done' }]);
  expect(db.all('planOccurrence')).toMatchObject([{ outcome: 'done', onTime: true, settledBy: view.actor.id }]);
  expect(db.all('maintenanceRecord')).toHaveLength(1);
  expect(db.get('preventivePlan', planId).nextDueAt).toBe('2027-04-07');
});

test("a phone's notes on work whose plan was deleted meanwhile reach the server, on a cancelled order", async () => {
  const checklist = [{ text: 'Seal is dry', kind: 'passFail' }];
  const { admin, unitA, planId } = await townWithPlan({ nextDueAt: '2027-03-08', leadDays: 2, checklist });
  const phone = await (await admin.invite('technician', [unitA])).device();
  await phone.sync();
  now = '2027-03-02T12:00:00.000Z';
  await admin.must(['preventivePlan delete', planId, {}]);

  now = '2027-03-08T12:00:00.000Z';
  const { view } = phone.state;
  const workOrderId = planOrderId(planId, 1);
  await phone.submit([
    ...opsToStart(view, view.actor, view.get('preventivePlan', planId)),
    ['workOrder answer', workOrderId, { stepId: '1', value: 'pass' }],
    ['comment create', newId(), { workOrderId, text: 'Greased' }],
  ]);
  await phone.sync();

  const db = await admin.records();
  expect(db.all('workOrder')).toMatchObject([{ id: workOrderId, number: 1, status: 'cancelled' }]);
  expect(db.all('comment')).toMatchObject([{ workOrderId, text: 'Greased' }]);
  expect(db.all('checklistAnswer')).toMatchObject([{ workOrderId, value: 'pass' }]);
  expect([db.all('notice').length, db.all('preventivePlan')]).toEqual([1, []]);
  expect(phone.state.queue.map(({ op, state }) => `${op.op} ${state}`)).toEqual([
    'open noticed',
    'reassign conflict',
    'status conflict',
  ]);
});

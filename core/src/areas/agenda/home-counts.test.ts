import { expect, test } from 'vitest';
import { PlanWorld } from '../../testing/plan-world';
import { endingWarranties } from '../equipment/lookups';
import { agendaOf, everyOutlook, isDueWithinWeek, pressingCounts } from './agenda';

test("Home's counts are those of the agenda, with meters, postponements and covered plans", () => {
  const world = new PlanWorld('2027-02-01');
  for (const day of ['02', '10', '17', '18']) world.plan(day, { intervalDays: 90, nextDueAt: `2027-03-${day}` });
  const late = world.plan('Postponed', { intervalDays: 90, nextDueAt: '2027-03-03' });
  world.must(['preventivePlan postpone', late.id, { to: '2027-04-01', reason: 'No access' }]);
  const big = world.plan('Big', { intervalMonths: 12, nextDueAt: '2027-03-12' });
  const small = world.plan('Small', { targetId: big.targetId, intervalMonths: 1, nextDueAt: '2027-03-12' });
  world.must(['preventivePlan update', big.id, { coversPlanIds: [small.id] }]);
  const oil = world.plan('Oil', { intervalHours: 450, intervalMonths: 12, hours: 0 });
  world.goTo('2027-03-10');
  world.add('meterReading', { equipmentId: oil.targetId, hours: 400 });

  const jobs = agendaOf(world.outlooks).map(({ outlook }) => outlook);
  expect(jobs.filter(isDueWithinWeek).map(({ plan }) => plan.title)).toEqual(['10', 'Big', 'Oil', '17']);
  expect(pressingCounts(world, world.viewpoint)).toEqual({ overdue: 1, withinWeek: 4 });
});

test('Home first draws with neither the ledger nor the asset register for ordinary plans and warranties', () => {
  const world = new PlanWorld('2027-03-01');
  const { targetId } = world.plan('Service', { intervalDays: 30, nextDueAt: '2027-03-02' });
  world.must(['equipment tag', targetId, { assetId: world.newId(), tag: 'P-1' }]);
  world.must(['equipment update', targetId, { warrantyEnd: '2027-03-20' }]);
  const read = new Set();
  const watched =
    (method) =>
    (entity, ...rest) =>
      read.add(entity) && world[method](entity, ...rest);
  const db = { get: watched('get'), find: watched('find'), all: watched('all') };

  expect(pressingCounts(db, world.viewpoint).withinWeek).toBe(1);
  expect(endingWarranties(db, '2027-03-01')).toHaveLength(1);
  expect([...read].sort()).toEqual(['equipment', 'preventivePlan']);
});

test('the agenda is kept through other changes, and follows a deactivated assignee and a new day', () => {
  const world = new PlanWorld('2027-03-01');
  const technician = world.member('technician', [world.unitA]);
  world.plan('Service', { intervalDays: 30, assigneeId: technician.id });
  const latest = everyOutlook;
  const first = latest(world, world.viewpoint);
  world.add('workOrder', { title: 'Leaking tap', unitId: world.unitA });
  expect(latest(world, world.viewpoint)).toBe(first);

  world.must(['user update', technician.id, { active: false }]);
  expect(latest(world, world.viewpoint)).toMatchObject([{ assigneeId: null, group: 'later' }]);
  world.goTo('2027-04-01', { scheduler: false });
  expect(latest(world, world.viewpoint)).toMatchObject([{ group: 'overdue' }]);
});

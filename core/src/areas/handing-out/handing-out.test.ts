import { expect, test } from 'vitest';
import { makeOp } from '../../commands/make-op';
import { runOp } from '../../commands/run-op';
import { t } from '../../language/translate';
import { Overlay } from '../../records/overlay';
import { PlanWorld } from '../../testing/plan-world';
import { openOrderOf } from '../preventive/occurrences';
import { orderList } from '../work-orders/order-lists';
import { serviceTitle } from '../work-orders/service-title';
import { assigning, editing, postponing, sortOut, stopping } from './change-together';
import { selectedWork } from './selected-work';
import { isOverbooked, peopleGrid } from './people-grid';

const MONDAY = '2027-03-01';

function town(start = MONDAY) {
  const world = new PlanWorld(start);
  const technician = world.member('technician', [world.unitA]);
  const weekly = (title: string, nextDueAt: string, more = {}) =>
    world.plan(title, { intervalDays: 7, schedule: 'fixed', leadDays: 0, nextDueAt, estimatedMinutes: 90, ...more });
  const objections = (intents) => {
    const trial = new Overlay(world.source);
    return intents.map((intent) => {
      const outcome = runOp(trial, makeOp(intent, '', world.now), { actor: world.admin, now: world.now });
      return outcome.result === 'applied' ? null : t(outcome.reason);
    });
  };
  const together = (ids: string[], change) => {
    const { intents, ...outcome } = sortOut(
      ids.map((id) => selectedWork(world, id)),
      change,
      objections,
    );
    for (const intent of intents) world.must(intent);
    return outcome;
  };
  const grid = () => peopleGrid(world, world.viewpoint, MONDAY, 3);
  const now = ({ id }) => world.get('preventivePlan', id);
  return { world, technician, weekly, together, grid, now };
}

test('hours stand against what is left of a week after holidays, with overdue and unassigned work', () => {
  const { world, technician, weekly, grid } = town();
  world.must(['user setHours', technician.id, { weeklyHours: 2.5 }]);
  world.add('holiday', { date: '2027-03-09', name: 'Carnival' });
  world.add('holiday', { date: '2027-03-13', name: 'On a Saturday' });
  weekly('Pump', MONDAY, { assigneeId: technician.id });
  weekly('Fan', '2027-03-10', { assigneeId: technician.id, estimatedMinutes: 45 });
  weekly('Lift', '2027-03-17');
  world.add('workOrder', { title: 'Leak', unitId: world.unitA });
  world.goTo('2027-03-03');
  const shown = grid().map(({ person, cells }) => [
    person?.id,
    cells.map((cell) => [cell.hours, cell.available, cell.untimed, isOverbooked(cell)]),
  ]);
  expect(shown).toEqual([
    [
      undefined,
      [
        [0, null, 1, false],
        [0, null, 0, false],
        [1.5, null, 0, false],
      ],
    ],
    [
      technician.id,
      [
        [1.5, 1.5, 0, false],
        [2.3, 2, 0, true],
        [2.3, 2.5, 0, false],
      ],
    ],
  ]);
});

test('the work of someone who was deactivated stays in the grid, against no hours', () => {
  const { world, technician, weekly, grid } = town();
  weekly('Pump', MONDAY, { assigneeId: technician.id });
  world.must(['user update', technician.id, { active: false }]);
  const tasks = grid().flatMap(({ cells }) => cells.flatMap((cell) => cell.tasks));
  expect(tasks).toHaveLength(3);
  expect(grid().flatMap(({ cells }) => cells.map(({ available }) => available ?? 0))).not.toContain(40);
});

test('131 orders are assigned together, and those that cannot be are named', () => {
  const { world, technician, weekly, together, now } = town();
  const plans = Array.from({ length: 131 }, (_, at) => weekly(`Check ${at}`, MONDAY));
  const elsewhere = weekly('Far', MONDAY, { unitId: world.unitB });
  world.service(plans[0]);
  const orders = world.all('workOrder').map(({ id }) => id);
  expect(together(orders, assigning(technician.id, false))).toEqual({
    changed: 130,
    leftOut: [
      { reason: 'It is closed already', names: ['#1 Check 0: Check 0 machine'] },
      { reason: expect.stringContaining('active technician of its unit'), names: ['#132 Far: Far machine'] },
    ],
  });
  const listed = (filters) => orderList(world, '', filters, world.now).shown.total;
  expect([{ assignee: technician.id }, { assignee: 'nobody' }, { type: 'corrective' }].map(listed)).toEqual([
    130, 1, 0,
  ]);
  expect([now(plans[1]).assigneeId, openOrderOf(world, now(elsewhere)).status]).toEqual([null, 'open']);
  together(orders, assigning(technician.id, true));
  expect(now(plans[1]).assigneeId).toBe(technician.id);
});

test('jobs without an order go with their plan, and only its next can be postponed or skipped', () => {
  const { world, technician, weekly, together, grid, now } = town();
  const plan = weekly('Pump', '2027-03-04');
  const jobs = grid()[0].cells.map(({ tasks }) => tasks[0].id);
  expect(together(jobs, assigning(technician.id, false))).toEqual({ changed: 3, leftOut: [] });
  expect([now(plan).assigneeId, world.all('workOrder')]).toEqual([technician.id, []]);
  expect(together(jobs, postponing('2027-03-05', 'No access', 'UTC'))).toMatchObject({ changed: 1 });
  expect(together([plan.id], postponing('2027-03-06', 'No access', 'UTC')).leftOut[0].reason).toContain('only once');
  expect([together(jobs, stopping('Closed', false)).changed, now(plan).occurrence]).toEqual([1, 2]);
  // The same selection again must not skip the job after.
  expect(together([jobs[0]], stopping('Closed', false)).changed).toBe(0);
  together([jobs[2]], stopping('Closed', true));
  expect(now(plan).active).toBe(false);
});

test('orders of no plan are postponed, edited and cancelled beside those of plans', () => {
  const { world, weekly, together, now } = town();
  const plan = weekly('Pump', MONDAY);
  const [soon, far] = ['2027-03-02', '2027-04-01'].map((dueAt) =>
    world.add('workOrder', { title: 'Leak', unitId: world.unitA, dueAt }),
  );
  const ids = world.all('workOrder').map(({ id }) => id);
  const orders = (field) => ids.map((id) => world.get('workOrder', id)[field]);
  expect(together(ids, postponing('2027-03-05', 'Snow', 'UTC')).leftOut).toEqual([
    { reason: 'It is not due before that date', names: [`#${far.number} Leak`] },
  ]);
  expect(orders('dueAt').map((at) => at.slice(0, 10))).toEqual(['2027-03-05', '2027-03-05', '2027-04-01']);
  together(ids, editing({ priority: 'high', estimatedMinutes: 20 }, false));
  expect([orders('priority'), now(plan).priority, now(plan).estimatedMinutes]).toEqual([
    ['high', 'high', 'high'],
    'medium',
    20,
  ]);
  expect(together([soon.id], editing({ leadDays: 3 }, false)).leftOut[0].reason).toBe('It belongs to no plan');
  together(ids, stopping('Building closed', false));
  expect([orders('status'), now(plan).active]).toEqual([['cancelled', 'cancelled', 'cancelled'], true]);
});

test("an order's title names its machine and fits, and the machine's history keeps the plan's", () => {
  const { world, weekly } = town();
  world.service(weekly('Greasing', MONDAY));
  expect([world.all('workOrder')[0].title, world.all('maintenanceRecord')[0].title]).toEqual([
    'Greasing: Greasing machine',
    'Greasing',
  ]);
  for (const [plan, machine] of [
    ['p'.repeat(120), 'Pump'],
    ['Oil', '🔥'.repeat(60)],
    ['🔥'.repeat(60), 'm'.repeat(120)],
  ]) {
    const title = serviceTitle(plan, machine);
    expect([title.length <= 120, title.isWellFormed(), title.includes(`: ${machine.slice(0, 4)}`)]).toEqual([
      true,
      true,
      true,
    ]);
  }
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PumpWorld } from '../../testing';
import { addDays } from '../../values/dates';
import { workCalendarOf } from '../calendar';
import { stepsOfOrder } from '../checklists/order-checklist';
import { dueDateOf, expectedCover, plannedVisits } from '.';

function monthlyAndYearly(yearlyFields = {}) {
  const world = new PumpWorld();
  const fixed = { schedule: 'fixed', nextDueAt: '2027-03-15' };
  const monthly = world.addPlan({ title: 'Monthly', intervalMonths: 1, ...fixed });
  const yearly = world.addPlan({
    title: 'Yearly',
    intervalMonths: 12,
    coversPlanIds: [monthly.id],
    ...fixed,
    ...yearlyFields,
  });
  return { world, monthly, yearly, titles: () => world.all('workOrder').map(({ title }) => title) };
}

test.each([3, 7, 14])("the yearly visit settles that month's too, with one order, at %i days' notice", (leadDays) => {
  const { world, monthly, yearly, titles } = monthlyAndYearly({ leadDays });
  for (let day = 0; day <= 14; day++) world.goTo(addDays('2027-03-01', day));
  expect(titles()).toEqual(['Yearly: Pump']);
  world.finish(yearly);
  expect([world.ledger(monthly), monthly().nextDueAt]).toEqual([['2027-03-15 covered'], '2027-04-15']);
  expect(world.all('maintenanceRecord')).toHaveLength(1);
  world.goTo('2027-04-08');
  expect(titles()).toEqual(['Yearly: Pump', 'Monthly: Pump']);
});

test('a bigger plan that is added later takes the place of an untouched order', () => {
  const world = new PumpWorld();
  const monthly = world.addPlan({ title: 'Monthly', intervalMonths: 1, nextDueAt: '2027-03-02' });
  world.addPlan({ title: 'Yearly', intervalMonths: 12, nextDueAt: '2027-03-02', coversPlanIds: [monthly.id] });
  expect(world.all('workOrder')).toMatchObject([{ title: 'Yearly: Pump' }]);
});

test('skipping, pausing or deleting the bigger one releases the smaller', () => {
  for (const [op, payload] of [
    ['skip', { reason: 'No budget' }],
    ['pause', { resumesOn: '2027-06-01' }],
    ['delete', {}],
  ]) {
    const { world, monthly, yearly } = monthlyAndYearly();
    world.goTo('2027-03-10');
    world.must([`preventivePlan ${op}`, yearly.id, payload]);
    expect(world.orderOf(monthly), op).toMatchObject({ dueAt: '2027-03-15T23:59:59.999Z' });
  }
});

test.each([
  ['waits again', '2027-03-16', ['Yearly: Pump']],
  ['is past its limit and opens its own order', '2027-04-10', ['Yearly: Pump', 'Monthly: Pump']],
])('reopening the bigger one unsettles the smaller, which %s', (_, day, orders) => {
  const { world, monthly, yearly, titles } = monthlyAndYearly();
  world.goTo('2027-03-15');
  const id = world.finish(yearly);
  world.goTo(day);
  world.must(['workOrder status', id, { from: 'done', to: 'in_progress' }]);
  expect([titles(), world.ledger(monthly), monthly().nextDueAt]).toEqual([orders, [], '2027-03-15']);
});

test('a smaller job that is under way is left to be finished by itself', () => {
  const { world, monthly, yearly } = monthlyAndYearly();
  world.goTo('2027-03-15');
  world.start(monthly);
  world.finish(yearly);
  expect(world.orderOf(monthly).status).toBe('in_progress');
});

test("plans can't cover each other in a circle, or another machine's", () => {
  const { world, monthly, yearly } = monthlyAndYearly();
  const cover = (ids) => world.refusal(['preventivePlan update', monthly.id, { coversPlanIds: ids }]);
  const targetId = world.add('equipment', { name: 'Fan', unitId: world.unitA }).id;
  expect(cover([yearly.id])).toMatch('circle');
  expect(cover([monthly.id])).toMatch('circle');
  expect(cover([world.addPlan({ targetId, intervalDays: 9 }).id])).toMatch('the same equipment');
});

test('for any three nested plans, the forecast is what happens when work is done on time', () => {
  const routine = (intervals) =>
    fc.record({
      interval: fc.constantFrom(...intervals),
      schedule: fc.constantFrom('fixed', 'floating'),
      leadDays: fc.constantFrom(0, 3, 7, 14),
      seasonMonths: fc.constantFrom([], [], [4, 5, 6, 7, 8, 9]),
      firstIn: fc.integer({ min: 0, max: 40 }),
    });
  const routines = fc.tuple(
    routine([{ intervalDays: 7 }, { intervalDays: 10 }]),
    routine([{ intervalMonths: 1 }, { intervalDays: 30 }]),
    routine([{ intervalMonths: 3 }, { intervalDays: 84 }]),
  );
  const property = fc.property(routines, (drawn) => {
    const world = new PumpWorld();
    const plans = [];
    for (const { interval, firstIn, ...fields } of drawn) {
      const coversPlanIds = plans.slice(-1).map(({ id }) => id);
      const title = `Plan ${plans.length}`;
      plans.push(
        world.addPlan({ ...interval, ...fields, title, coversPlanIds, nextDueAt: addDays('2027-03-01', firstIn) }),
      );
    }
    const until = addDays('2027-03-01', 250);
    const forecast = plannedVisits(
      world.all('preventivePlan'),
      workCalendarOf(world),
      '2027-03-01',
      until,
      (plan) => !!world.orderOf(() => plan),
    );
    for (let day = '2027-03-01'; day <= until; day = addDays(day, 1)) {
      world.goTo(day);
      for (const plan of [...plans].reverse()) if (world.orderOf(plan) && dueDateOf(plan()) <= day) world.finish(plan);
    }
    const ordersDone = world.all('planOccurrence').filter(({ outcome }) => outcome === 'done');
    expect(ordersDone.map(({ title, dueOn }) => `${dueOn} ${title}`).sort()).toEqual(
      forecast.flatMap(({ plan, dueOn, coveredBy }) => (coveredBy ? [] : `${dueOn} ${plan.title}`)).sort(),
    );
    expect(
      world.all('planOccurrence').filter(({ outcome, onTime }) => outcome === 'missed' || onTime === false),
    ).toEqual([]);
  });
  fc.assert(property, { seed: 4, numRuns: Number(process.env.PROPERTY_RUNS ?? 25) });
}, 60_000);

test('a smaller plan names the bigger one that will settle it, and only for that service', () => {
  const world = new PumpWorld();
  const monthly = world.addPlan({ intervalMonths: 1, nextDueAt: '2027-03-20' });
  world.addPlan({ title: 'Yearly', intervalMonths: 12, nextDueAt: '2027-04-20', coversPlanIds: [monthly.id] });
  expect(expectedCover(world, monthly(), '2027-03-01')).toBeUndefined();
  world.goTo('2027-03-20');
  world.finish(monthly);
  expect(expectedCover(world, monthly(), '2027-03-20').title).toBe('Yearly');
});

test("the bigger order carries the smaller plans' steps, each once, and can't be finished without them", () => {
  const world = new PumpWorld();
  const weekly = world.addPlan({ intervalDays: 7, checklist: [{ text: 'Listen', required: true }] });
  const monthly = world.addPlan({ intervalMonths: 1, coversPlanIds: [weekly.id], checklist: [{ text: 'Grease' }] });
  const checklist = [{ text: 'Strip down' }, { text: 'listen' }];
  const yearly = world.addPlan({ intervalMonths: 12, coversPlanIds: [monthly.id], checklist });
  const steps = () => stepsOfOrder(world, world.orderOf(yearly)).map(({ text }) => text);
  expect(() => world.finish(yearly)).toThrow('required step "listen"');
  expect(steps()).toEqual(['Strip down', 'listen', 'Grease']);
  const added = world.addPlan({ intervalMonths: 3, checklist: [{ text: 'Align' }] });
  world.must(['preventivePlan update', yearly.id, { coversPlanIds: [monthly.id, added.id] }]);
  expect(steps()).toEqual(['Strip down', 'listen', 'Grease', 'Align']);
});

test('a smaller plan does not wait for a visit that would make it late', () => {
  const { world, titles } = monthlyAndYearly({ nextDueAt: '2027-03-19', leadDays: 60 });
  world.goTo('2027-03-08');
  expect(titles()).toEqual(['Yearly: Pump', 'Monthly: Pump']);
});

test('while the bigger order is overdue, the smaller one opens on its last day on time', () => {
  const { world, monthly, titles } = monthlyAndYearly();
  for (const day of ['2027-03-08', '2027-03-17']) world.goTo(day);
  expect(titles()).toEqual(['Yearly: Pump']);
  world.goTo('2027-03-18');
  expect(titles()).toEqual(['Yearly: Pump', 'Monthly: Pump']);
  world.finish(monthly);
  expect(world.ledger(monthly)).toEqual(['2027-03-15 done']);
});

test('by the meter, the smaller one waits only up to its last reading on time', () => {
  const world = new PumpWorld();
  world.read(0);
  const small = world.addPlan({ intervalHours: 250, nextDueHours: 1000 });
  world.addPlan({ intervalHours: 1000, coversPlanIds: [small.id] });
  world.read(1024);
  expect(world.orderOf(small)).toBeUndefined();
  world.read(1025);
  expect(world.orderOf(small)).toBeDefined();
});

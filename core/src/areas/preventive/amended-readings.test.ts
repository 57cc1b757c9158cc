import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PumpWorld } from '../../testing';
import { addDays } from '../../values/dates';
import { isPressing } from './plan-due';
import { positionOf } from './plan-position';

const idOf = (world, wrong) => world.all('meterReading').find(({ hours }) => hours === wrong).id;
const WAYS = {
  corrected: (world, id, hours) => world.must(['meterReading correct', id, { hours, confirmJump: true }]),
  'voided and entered again': (world, id, hours) => {
    world.must(['meterReading void', id, {}]);
    world.read(hours);
  },
};

describe.each(Object.entries(WAYS))('a wrong reading that is %s', (_, putRight) => {
  test('leaves the service that was finished with it on time, with the right figure everywhere', () => {
    const world = new PumpWorld();
    world.read(1000);
    const plan = world.addPlan({ intervalHours: 250 });
    const orderId = world.finish(plan, { reading: 12_600 });
    world.goTo('2027-03-02');
    putRight(world, idOf(world, 12_600), 1260);
    expect([plan().nextDueHours, world.ledger(plan)]).toEqual([1510, ['2027-03-01 done']]);
    expect(world.all('workOrder')).toMatchObject([{ id: orderId, reading: 1260 }]);
    expect(world.all('maintenanceRecord')).toMatchObject([{ hours: 1260 }]);
    expect(world.get('planOccurrence', orderId).reading).toBe(1260);
  });

  test('gives a plan that started from it its right start, however much later', () => {
    const world = new PumpWorld();
    const wrong = world.read(12_000);
    const plan = world.addPlan({ intervalHours: 250 });
    world.goTo('2027-04-15');
    putRight(world, wrong, 1200);
    expect([plan().nextDueHours, world.all('workOrder')]).toEqual([1450, []]);
  });

  test.each([
    ['skipped', (plan) => ['preventivePlan skip', plan.id, { reason: 'Not due' }]],
    ['given up', (plan) => ['preventivePlan update', plan.id, { active: false }]],
  ])('no longer counts against a service that it brought due and that was %s', (_, intentFor) => {
    const world = new PumpWorld();
    world.read(1000);
    const plan = world.addPlan({ intervalHours: 250 });
    const wrong = world.read(11_000);
    world.goTo('2027-03-03');
    world.must(intentFor(plan));
    expect(world.duties()).toHaveLength(1);
    putRight(world, wrong, 1100);
    expect([plan().nextDueHours, world.duties()]).toEqual([1250, []]);
  });
});

test('a bigger service that was done while a wrong figure stood settles the smaller plan once it is corrected', () => {
  const world = new PumpWorld();
  world.read(1000);
  const small = world.addPlan({ intervalHours: 50, schedule: 'fixed' });
  const big = world.addPlan({ intervalHours: 500, coversPlanIds: [small.id] });
  world.must(['preventivePlan record', small.id, { reading: 10_950 }]);
  world.finish(big);
  world.must(['meterReading correct', idOf(world, 10_950), { hours: 1095 }]);
  expect([world.ledger(small).at(-1), small().nextDueHours]).toEqual(['2027-03-01 covered', 1150]);
});

test('a reading weeks after a voided one is not taken for it', () => {
  const world = new PumpWorld();
  world.read(1240);
  const plan = world.addPlan({ intervalHours: 250, nextDueHours: 1250 });
  world.finish(plan, { reading: 12_600 });
  world.must(['meterReading void', idOf(world, 12_600), {}]);
  world.goTo('2027-03-25');
  world.read(1400);
  expect([plan().nextDueHours, world.all('maintenanceRecord')[0].hours]).toEqual([1490, null]);
});

test('a correction stays between its neighbours, and an old reading is placed by its date', () => {
  const world = new PumpWorld();
  const [, middle] = [100, 110, 120].map((hours) => world.read(hours));
  const correct = (hours) => world.refusal(['meterReading correct', middle, { hours }]);
  expect([correct(99), correct(121), correct(115)]).toEqual([
    expect.stringContaining('at least the last one'),
    expect.stringContaining('taken after it'),
    undefined,
  ]);
  world.read(40, { readAt: '2027-01-10' });
  world.read(105, { readAt: '2027-03-01' });
  expect(() => world.read(130, { readAt: '2027-03-02' })).toThrow('future');
  expect(world.get('equipment', world.pump).hours).toBe(120);
});

test('a wrong reading, once corrected, leaves the same plans and compliance as the right one', () => {
  const routine = fc.record({
    intervalHours: fc.constantFrom(50, 120, 250),
    intervalDays: fc.constantFrom(null, null, 14, 60),
    schedule: fc.constantFrom('fixed', 'floating'),
  });
  const step = fc.record({
    action: fc.constantFrom('read', 'finish', 'record', 'finishUnread', 'skipIfDue', 'addPlan'),
    wait: fc.constantFrom(0, 1, 6),
    gain: fc.integer({ min: 1, max: 90 }),
    which: fc.nat(5),
    routine,
  });
  const story = fc.record({
    first: routine,
    cover: fc.option(routine),
    before: fc.array(step, { maxLength: 6 }),
    slip: step.filter(({ action }) => ['read', 'finish', 'record'].includes(action)),
    // While a figure that is too high stands, the meter refuses the true ones.
    after: fc.array(
      step.filter(({ action }) => ['finishUnread', 'skipIfDue', 'addPlan'].includes(action)),
      { maxLength: 3 },
    ),
    way: fc.constantFrom(...Object.keys(WAYS)),
  });

  function told({ first, cover, before, slip, after, way }, mistyped: boolean, skipped: boolean[]) {
    const world = new PumpWorld();
    let hours = 1000;
    world.read(hours);
    const plans = [world.addPlan({ ...first, title: 'Plan 0' })];
    if (cover) plans.push(world.addPlan({ ...cover, title: 'Cover', coversPlanIds: [plans[0].id] }));
    const take = ({ action, wait, gain, which, routine: fields }, factor = 1) => {
      if (wait > 0) world.goTo(addDays(world.viewpoint.today, wait));
      const plan = plans[which % plans.length];
      const reading = () => (hours += gain) * factor;
      const isDue = world.outlooks.some((outlook) => outlook.plan.id === plan.id && isPressing(outlook.due));
      if (action === 'read') world.read(reading());
      if (action === 'finish') world.finish(plan, { reading: reading() });
      if (action === 'record') world.must(['preventivePlan record', plan.id, { reading: reading() }]);
      if (action === 'finishUnread') world.finish(plan);
      if (action === 'addPlan') plans.push(world.addPlan({ ...fields, title: `Plan ${plans.length}` }));
      // No correction can supply a skip that nobody made, because the wrong figure hid that the plan was due.
      if (action === 'skipIfDue' && mistyped) skipped.push(isDue);
      if (action === 'skipIfDue' && (mistyped || skipped.shift()) && isDue)
        world.must(['preventivePlan skip', plan.id, { reason: 'No' }]);
    };
    for (const each of before) take(each);
    take(slip, mistyped ? 10 : 1);
    // A new reading makes up for a voided one only within days of it.
    for (const each of after) take(way === 'corrected' ? each : { ...each, wait: 0 });
    if (mistyped) WAYS[way](world, idOf(world, hours * 10), hours);
    world.goTo(addDays(world.viewpoint.today, 1));
    return {
      plans: plans.map((plan) => ({ ...positionOf(plan()), lastDoneAt: plan().lastDoneAt?.slice(0, 10) })),
      // Whether a covered plan waits or has its own order depends on which of the two opened first.
      orders: plans.slice(cover ? 1 : 0).map((plan) => world.orderOf(plan)?.dueAt),
      duties: world.duties(),
      figures: world.all('maintenanceRecord').map((record) => record.hours),
    };
  }
  const property = fc.property(story, (drawn) => {
    const skipped = [];
    expect(told(drawn, true, skipped)).toEqual(told(drawn, false, skipped));
  });
  fc.assert(property, { seed: 13, numRuns: Number(process.env.PROPERTY_RUNS ?? 150) });
}, 600_000);

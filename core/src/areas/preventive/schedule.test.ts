import { describe, expect, test } from 'vitest';
import { PumpWorld } from '../../testing';
import { dueText, followingDates, machineOf, meterOf, planDue, scheduleSentence } from '.';
import { workCalendarOf } from '../calendar';

const stateOf = (world, plan) => planDue(plan(), meterOf(machineOf(world, plan())), world.now.slice(0, 10));

describe('dates', () => {
  test('fixed monthly from 5 January falls on the 5th of all twelve months, however late each is done', () => {
    const world = new PumpWorld('2027-01-01');
    const plan = world.addPlan({ intervalMonths: 1, schedule: 'fixed', nextDueAt: '2027-01-05' });
    const fifths = Array.from({ length: 12 }, (_, at) => `2027-${String(at + 1).padStart(2, '0')}-05`);
    expect(followingDates(plan(), workCalendarOf(world), '2027-01-01', 12)).toEqual(fifths);
    for (const fifth of fifths) {
      expect(plan().nextDueAt).toBe(fifth);
      world.goTo(fifth.replace(/05$/, '19'));
      world.finish(plan);
    }
  });

  test('fixed monthly from 31 January gives 28 February and then 31 March, and 29 February in a leap year', () => {
    const world = new PumpWorld('2027-01-01');
    const plan = world.addPlan({ intervalMonths: 1, schedule: 'fixed', nextDueAt: '2027-01-31' });
    world.finish(plan);
    expect(plan().nextDueAt).toBe('2027-02-28');
    world.finish(plan);
    expect(plan().nextDueAt).toBe('2027-03-31');
    expect(followingDates(plan(), workCalendarOf(world), '2027-01-01', 12).at(-1)).toBe('2028-02-29');
  });

  test.each([
    ['floating', '2027-04-07'],
    ['fixed', '2027-04-09'],
  ])('a %s 30-day plan due 10 March and done on 8 March is next due on %s', (schedule, next) => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalDays: 30, schedule, nextDueAt: '2027-03-10' });
    world.goTo('2027-03-08');
    world.finish(plan);
    expect(plan()).toMatchObject({ nextDueAt: next, occurrence: 2 });
    expect(world.all('maintenanceRecord')).toMatchObject([{ kind: 'preventive', planId: plan.id }]);
  });

  test('the order opens its lead time ahead, and overdue work stays overdue', () => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalDays: 30, nextDueAt: '2027-03-10' });
    world.goTo('2027-03-02');
    expect(world.orderOf(plan)).toBeUndefined();
    world.goTo('2027-03-03');
    expect(world.orderOf(plan)).toMatchObject({ type: 'preventive', dueAt: '2027-03-10T23:59:59.999Z', number: 1 });
    world.goTo('2027-09-01');
    expect(world.all('workOrder')).toHaveLength(1);
    expect(stateOf(world, plan)).toMatchObject({ state: 'overdue', dueOn: '2027-03-10' });
  });

  test('dates that a fixed plan passes over count as missed, and work is on time for a tenth of the interval', () => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalDays: 30, schedule: 'fixed', nextDueAt: '2027-03-10' });
    for (const day of ['2027-03-13', '2027-04-13', '2027-07-10']) {
      world.goTo(day);
      world.finish(plan);
    }
    expect(world.ledger(plan)).toEqual([
      '2027-03-10 done',
      '2027-04-09 done late',
      '2027-05-09 done late',
      '2027-06-08 missed',
      '2027-07-08 missed',
    ]);
    expect(plan().nextDueAt).toBe('2027-08-07');
  });

  test.each([
    ['floating', '2027-10-01'],
    ['fixed', '2027-10-15'],
  ])('out of season a %s plan moves to %s, with nothing missed', (schedule, next) => {
    const world = new PumpWorld();
    const plan = world.addPlan({
      intervalMonths: 1,
      schedule,
      nextDueAt: '2027-03-15',
      seasonMonths: [10, 11, 12, 1, 2, 3],
    });
    world.goTo('2027-03-15');
    world.finish(plan);
    expect(plan().nextDueAt).toBe(next);
    world.goTo(next);
    world.finish(plan);
    expect(world.ledger(plan)).toEqual(['2027-03-15 done', `${next} done`]);
  });

  test('a yearly date that never meets its season falls on the first day of that season', () => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalMonths: 12, schedule: 'fixed', nextDueAt: '2027-03-15', seasonMonths: [6] });
    expect(followingDates(plan(), workCalendarOf(world), '2027-03-01', 2)).toEqual(['2027-06-01', '2028-06-01']);
  });

  test('the first date follows from the last service, or else from today', () => {
    const world = new PumpWorld('2027-03-02', 'Pacific/Honolulu');
    expect(world.addPlan({ intervalMonths: 3, lastDoneAt: '2027-01-31' })().nextDueAt).toBe('2027-04-30');
    expect(world.addPlan({ intervalDays: 14 })().nextDueAt).toBe('2027-03-15');
  });

  test('the schedule reads as a sentence', () => {
    const plan = new PumpWorld().addPlan({ intervalDays: 14, intervalHours: 250, seasonMonths: [1, 6, 11, 12] });
    expect(scheduleSentence(plan())).toBe(
      'Every 2 weeks or 250 hours, whichever comes first, counted from when it was last done. ' +
        "Only in June, November to January. Its order opens 7 days ahead or at 90% of the meter's interval.",
    );
  });
});

describe('meters', () => {
  const withVan = (odometerKm, fields) => {
    const world = new PumpWorld();
    const vehicleId = world.add('vehicle', { plate: 'VAN-1', model: 'Van', unitId: world.unitA, odometerKm }).id;
    return { world, vehicleId, plan: world.addPlan({ targetType: 'vehicle', targetId: vehicleId, ...fields }) };
  };

  test('a service due at 25,000 km is 5,468 km overdue at 30,468, after any number of passes', () => {
    const { world, plan } = withVan(30_468, { intervalKm: 10_000, nextDueKm: 25_000 });
    for (const day of ['2027-03-02', '2027-04-02', '2028-03-02']) {
      world.goTo(day);
      world.must(['preventivePlan catchUp', plan.id, {}], world.system);
      expect(dueText(plan(), stateOf(world, plan), day)).toBe('5,468 km overdue');
    }
    expect(world.all('workOrder')).toMatchObject([{ dueAt: '2027-03-01T23:59:59.999Z' }]);
  });

  test('grease every 10 hours, last at 120: fine at 121, due soon at 129, due at 130, and only one order', () => {
    const world = new PumpWorld();
    world.add('meterReading', { equipmentId: world.pump, hours: 120 });
    const plan = world.addPlan({ intervalHours: 10 });
    const seen = [121, 129, 130, 131, 132].map((hours) => {
      world.add('meterReading', { equipmentId: world.pump, hours });
      return `${stateOf(world, plan).state} ${world.all('workOrder').length}`;
    });
    expect(seen).toEqual(['ok 0', 'soon 1', 'due 1', 'overdue 1', 'overdue 1']);
    world.finish(plan, { reading: 133 });
    expect(plan()).toMatchObject({ lastDoneHours: 133, nextDueHours: 143 });
    expect(world.ledger(plan)).toEqual(['2027-03-01 done late']);
    expect(world.orderOf(plan)).toBeUndefined();
  });

  test('voiding a mistyped 501,000 withdraws the order that it caused, which later returns under its number', () => {
    const { world, vehicleId, plan } = withVan(50_000, { intervalKm: 1000 });
    const typo = world.add('odometerReading', { vehicleId, km: 501_000, confirmJump: true });
    const { id } = world.orderOf(plan);
    world.must(['odometerReading void', typo.id, {}]);
    world.add('odometerReading', { vehicleId, km: 50_100 });
    expect(world.all('workOrder')).toEqual([]);
    expect(world.all('planOccurrence')).toMatchObject([{ outcome: 'withdrawn' }]);
    world.add('odometerReading', { vehicleId, km: 50_900 });
    expect(world.all('workOrder')).toMatchObject([{ id, number: 1, status: 'open', dueAt: null }]);
  });

  test('an order that someone has commented on outlives the voided reading', () => {
    const { world, vehicleId, plan } = withVan(50_000, { intervalKm: 1000 });
    const typo = world.add('odometerReading', { vehicleId, km: 51_500 });
    world.add('comment', { workOrderId: world.orderOf(plan).id, text: 'Booked the garage' });
    world.must(['odometerReading void', typo.id, {}]);
    expect(world.orderOf(plan)).toBeDefined();
  });

  test('with a date and a meter, the first to arrive counts and finishing restarts both', () => {
    const { world, vehicleId, plan } = withVan(1000, { intervalKm: 1000, intervalMonths: 12 });
    world.goTo('2027-05-01');
    world.add('odometerReading', { vehicleId, km: 2050 });
    expect(world.orderOf(plan).dueAt).toBe('2027-05-01T23:59:59.999Z');
    world.finish(plan);
    expect(plan()).toMatchObject({ nextDueKm: 3050, nextDueAt: '2028-05-01' });
    expect(world.ledger(plan)).toEqual(['2027-05-01 done']);
  });

  test('a fixed meter plan keeps its round readings', () => {
    const { world, plan } = withVan(10_400, { intervalKm: 10_000, nextDueKm: 10_000, schedule: 'fixed' });
    world.finish(plan, { reading: 10_450 });
    expect(plan().nextDueKm).toBe(20_000);
  });

  test('skipping by date leaves the meter standing', () => {
    const { world, plan } = withVan(1000, { intervalKm: 5000, intervalMonths: 6, nextDueAt: '2027-03-02' });
    world.must(['preventivePlan skip', plan.id, { reason: 'Hardly used' }]);
    expect(plan()).toMatchObject({ nextDueKm: 6000, nextDueAt: '2027-09-02' });
  });

  test('a meter that comes due in a pause opens its order on the day that work resumes', () => {
    const { world, vehicleId, plan } = withVan(1000, { intervalKm: 1000 });
    world.must(['preventivePlan pause', plan.id, { resumesOn: '2027-04-01' }]);
    world.add('odometerReading', { vehicleId, km: 2000 });
    expect([stateOf(world, plan).state, world.orderOf(plan)]).toEqual(['paused', undefined]);
    world.goTo('2027-04-01');
    expect(world.orderOf(plan).dueAt).toBe('2027-04-01T23:59:59.999Z');
  });
});

test.each([
  [{}, 'Say how often the work is due'],
  [{ intervalDays: 0 }, 'The interval in days must be at least 1'],
  [{ intervalDays: 7, intervalMonths: 1 }, 'Give the interval in days or in months, not both'],
  [{ intervalKm: 100 }, 'Equipment counts hours, not km'],
  [{ intervalDays: 7, nextDueAt: '2027-02-31' }, 'Next due date must be a real date'],
  [{ intervalDays: 7, lastDoneAt: '2027-03-02' }, "The last service can't be in the future"],
  [{ intervalDays: 7, seasonMonths: [13] }, 'Month can be at most 12'],
  [{ intervalDays: 7, occurrence: 5 }, "These can't be set here: occurrence"],
])('a plan of %j is refused', (fields, reason) => {
  expect(() => new PumpWorld().addPlan(fields)).toThrow(reason);
});

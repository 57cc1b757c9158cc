import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PlanWorld } from '../../testing/plan-world';
import { addDays } from '../../values';
import { agendaOf, byDueDate } from './agenda';
import { forecastOf } from './forecast';
import { monthGrid, stepMonth } from './month-grid';
import { remindersFor } from './reminders';
import { forecastEnd, yearLoadOf } from './workload';

const groups = (world) => agendaOf(world.outlooks).map(({ outlook }) => [outlook.plan.title, outlook.group]);
const forecast = (world, until) => forecastOf(world.outlooks, world.viewpoint.today, until).sort(byDueDate);
const read = (world, plan, hours) => world.add('meterReading', { equipmentId: plan.targetId, hours });

describe('the agenda', () => {
  test('groups work by its day, on a device that has heard nothing for weeks too', () => {
    const world = new PlanWorld('2027-02-01');
    for (const day of ['18', '17', '10', '09'])
      world.plan(`Due ${day}`, { intervalDays: 90, nextDueAt: `2027-03-${day}` });
    world.must(['preventivePlan update', world.plan('Stopped', { intervalDays: 30 }).id, { active: false }]);
    world.goTo('2027-03-10', { scheduler: false });
    expect(world.all('workOrder')).toEqual([]);
    expect(groups(world)).toEqual([
      ['Due 09', 'overdue'],
      ['Due 10', 'today'],
      ['Due 17', 'week'],
      ['Due 18', 'later'],
    ]);
  });

  test('counts a service due at 25,000 km as overdue at 30,468', () => {
    const world = new PlanWorld('2027-03-01');
    const van = world.add('vehicle', { plate: 'V1', unitId: world.unitA, odometerKm: 30_468 });
    world.plan('Service', { targetType: 'vehicle', targetId: van.id, intervalKm: 10_000, nextDueKm: 25_000 });
    expect(world.outlooks).toMatchObject([{ group: 'overdue', due: { meterLeft: -5468 } }]);
  });

  test('follows a meter that has no history to estimate from', () => {
    const world = new PlanWorld('2027-03-01');
    const plan = world.plan('Grease', { hours: 120, intervalHours: 10 });
    const after = (hours) => read(world, plan, hours) && world.outlooks[0].group;
    expect([121, 129, 130, 131].map(after)).toEqual(['later', 'week', 'today', 'overdue']);
  });

  test('shows a postponed job on its new date', () => {
    const world = new PlanWorld('2027-03-10');
    const plan = world.plan('Filter', { intervalDays: 30, nextDueAt: '2027-03-05' });
    world.must(['preventivePlan postpone', plan.id, { to: '2027-03-25', reason: 'Parts' }]);
    expect(world.outlooks).toMatchObject([{ group: 'later', dueOn: '2027-03-25' }]);
  });
});

describe('a meter plan', () => {
  function running(fields) {
    const world = new PlanWorld('2027-03-01');
    world.goTo('2027-03-01');
    const plan = world.plan('Oil', { hours: 1000, intervalHours: 250, ...fields });
    world.goTo('2027-03-11');
    read(world, plan, 1101);
    return world;
  }

  test('gets its dates from recent use: 149 hours to go at 10 a day, then every 25 days', () => {
    const jobs = forecast(running({}), '2027-05-31');
    expect(jobs.map(({ dueOn, estimated }) => [dueOn, estimated])).toEqual([
      ['2027-03-26', true],
      ['2027-04-20', true],
      ['2027-05-15', true],
    ]);
  });

  test('keeps its date where that comes first', () => {
    const jobs = forecast(running({ intervalDays: 14 }), '2027-04-01');
    expect(jobs.map(({ dueOn, estimated }) => [dueOn, estimated])).toEqual([
      ['2027-03-15', false],
      ['2027-03-29', false],
    ]);
  });

  test('has no estimate once its readings are over 90 days old', () => {
    const world = running({});
    world.goTo('2027-07-01');
    expect(world.outlooks).toMatchObject([{ dueOn: null, group: 'later' }]);
  });
});

describe('the forecast', () => {
  test('adds up by week, unit and person, with overdue work in this week and covered work left out', () => {
    const world = new PlanWorld('2027-03-03');
    const technician = world.member('technician', [world.unitB]);
    const monthly = world.plan('Monthly', {
      intervalMonths: 1,
      schedule: 'fixed',
      nextDueAt: '2027-03-15',
      estimatedMinutes: 30,
    });
    const nested = { targetId: monthly.targetId, coversPlanIds: [monthly.id] };
    world.plan('Yearly', { ...nested, intervalMonths: 12, nextDueAt: '2027-06-15', estimatedMinutes: 240 });
    world.plan('Late', {
      unitId: world.unitB,
      intervalDays: 200,
      nextDueAt: '2027-01-20',
      estimatedMinutes: 60,
      assigneeId: technician.id,
    });

    const { weeks, total, units, people } = yearLoadOf(world, forecast(world, forecastEnd('2027-03-03')), '2027-03-03');
    expect([weeks.length, weeks[0].from, weeks[51].from]).toEqual([52, '2027-03-01', '2028-02-21']);
    expect(weeks[0].work.map(({ outlook }) => outlook.plan.title)).toEqual(['Late']);
    expect(weeks.find(({ from }) => from === '2027-06-14')).toMatchObject({ jobs: 1, minutes: 240 });
    // Eleven monthly visits and the yearly one in A; the late one now and again on 19 September in B.
    expect(total).toEqual({ jobs: 14, minutes: 690 });
    expect(units).toEqual([
      { name: 'Unit B', jobs: 2, minutes: 120 },
      { name: 'Unit A', jobs: 12, minutes: 570 },
    ]);
    expect(people.map(({ name, jobs }) => [name, jobs])).toEqual([
      [technician.displayName, 2],
      ['Unassigned', 12],
    ]);
  });

  test('is what then happens when each job is done on the day that the agenda gives', () => {
    const routine = fc.record({
      interval: fc.constantFrom(
        { intervalDays: 14 },
        { intervalDays: 45 },
        { intervalMonths: 1 },
        { intervalMonths: 3 },
      ),
      schedule: fc.constantFrom('fixed', 'floating'),
      seasonMonths: fc.constantFrom([], [3, 4, 5, 9, 10]),
      startsIn: fc.integer({ min: 0, max: 60 }),
    });
    const property = fc.property(fc.array(routine, { minLength: 1, maxLength: 3 }), (routines) => {
      const [start, end] = ['2028-01-10', '2028-10-31'];
      const world = new PlanWorld(start);
      for (const [at, { interval, startsIn, ...rest }] of routines.entries()) {
        world.plan(`Plan ${at}`, { ...interval, ...rest, nextDueAt: addDays(start, startsIn) });
      }
      const foreseen = forecast(world, end).map(({ id, dueOn }) => `${dueOn} ${id}`);
      const happened = [];
      for (let day = start; day <= end; day = addDays(day, 1)) {
        world.goTo(day);
        for (const { id, outlook } of agendaOf(world.outlooks).filter((job) => job.outlook.group === 'today')) {
          world.service(outlook.plan);
          happened.push(`${day} ${id}`);
        }
      }
      expect(happened.sort()).toEqual(foreseen.sort());
      expect(happened.length).toBeGreaterThan(0);
    });
    fc.assert(property, { seed: 52, numRuns: 15 });
  });
});

test('a month is laid out from Monday, and stepping back to this month finds today', () => {
  const weeks = monthGrid('2028-02-10');
  expect(weeks[0].slice(0, 2)).toEqual([null, '2028-02-01']);
  expect(weeks.at(-1)).toEqual(['2028-02-28', '2028-02-29']);
  expect(stepMonth('2028-03-31', -1, '2028-02-10')).toBe('2028-02-10');
});

test("reminders come at 8 by the organisation's clock, across its change, for one's own and unassigned work", () => {
  const world = new PlanWorld('2027-03-26', 'Europe/Lisbon');
  const [me, other] = [1, 2].map(() => world.member('technician', [world.unitA]));
  world.plan('Late', { intervalDays: 90, nextDueAt: '2027-03-20' });
  world.plan('Mine', { intervalDays: 90, nextDueAt: '2027-03-28', assigneeId: me.id });
  world.plan('Theirs', { intervalDays: 90, nextDueAt: '2027-03-28', assigneeId: other.id });
  expect(remindersFor(world, me, '2027-03-26T10:00:00.000Z')).toEqual([
    { at: '2027-03-27T08:00:00.000Z', title: '1 preventive job due', body: 'Late: Late machine' },
    { at: '2027-03-28T07:00:00.000Z', title: '1 preventive job due', body: 'Mine: Mine machine' },
  ]);
});

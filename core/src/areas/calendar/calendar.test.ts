import fc from 'fast-check';
import { RRule } from 'rrule';
import { describe, expect, test } from 'vitest';
import { PumpWorld } from '../../testing';
import { addDays, weekdayOf } from '../../values/dates';
import { blankPlan, followingDates, intervalText, planWith } from '../preventive';
import { workCalendarOf } from '.';

const fixed = { schedule: 'fixed' };
const FIRST_MONDAY = { intervalMonths: 1, monthlyOn: { week: 1, weekday: 1 } };

/** The dates that follow as each service is done on its day, which the plan's preview must have foretold. */
function servedDates(world, plan, count) {
  const foretold = followingDates(plan(), workCalendarOf(world), world.viewpoint.today, count + 1).slice(1);
  const dates = foretold.map(() => {
    world.goTo(plan().nextDueAt);
    world.finish(plan);
    return plan().nextDueAt;
  });
  expect(dates).toEqual(foretold);
  expect(world.ledger(plan).filter((line) => !line.endsWith('done'))).toEqual([]);
  return dates;
}

describe('weekday rules', () => {
  test.each(['fixed', 'floating'])('"first Monday" on a %s schedule', (schedule) => {
    const world = new PumpWorld('2027-01-20');
    const plan = world.addPlan({ ...FIRST_MONDAY, schedule, nextDueAt: '2027-02-01' });
    expect(intervalText(plan())).toBe('Every month (first Monday)');
    expect(servedDates(world, plan, 3)).toEqual(['2027-03-01', '2027-04-05', '2027-05-03']);
  });

  test("every other week's Monday and Thursday count from the first due date's week", () => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalDays: 14, weekdays: [4, 1], nextDueAt: '2027-03-04', ...fixed });
    expect(servedDates(world, plan, 3)).toEqual(['2027-03-15', '2027-03-18', '2027-03-29']);
  });

  test('floating work that is done a little early or late is not due again for the same day', () => {
    for (const doneOn of ['2027-02-26', '2027-03-09']) {
      const world = new PumpWorld('2027-02-20');
      const plan = world.addPlan({ ...FIRST_MONDAY, nextDueAt: '2027-03-01' });
      world.goTo(doneOn);
      world.finish(plan);
      expect(plan().nextDueAt).toBe('2027-04-05');
    }
  });

  test('a plan starts on a day of its rule, and goes to one when it is given a rule', () => {
    const world = new PumpWorld('2027-03-03');
    expect(world.addPlan({ intervalDays: 7, weekdays: [1, 4] })().nextDueAt).toBe('2027-03-04');
    const plan = world.addPlan({ intervalMonths: 1, nextDueAt: '2027-03-20', ...fixed });
    world.must(['preventivePlan update', plan.id, { monthlyOn: { week: -1, weekday: 5 } }]);
    expect(plan().nextDueAt).toBe('2027-03-26');
    world.must(['preventivePlan update', plan.id, { intervalDays: 30 }]);
    expect(plan().monthlyOn).toBeNull();
  });

  test.each([
    [{ intervalDays: 10, weekdays: [1] }, 'whole weeks'],
    [{ intervalDays: 7, monthlyOn: { week: 1, weekday: 1 } }, 'in months'],
    [{ intervalMonths: 1, monthlyOn: { week: 0, weekday: 1 } }, '1 to 4'],
    [{ intervalMonths: 1, monthlyOn: { week: 1 } }, 'Weekday is required'],
    [{ intervalDays: 7, weekdays: [7] }, 'at most 6'],
  ])('%j is refused', (fields, reason) => expect(() => new PumpWorld().addPlan(fields)).toThrow(reason));

  test('agree with an independent RFC 5545 library', () => {
    const DAYS = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];
    const weekday = fc.nat(6);
    const drawn = fc.record({
      from: fc.nat(3000).map((days) => addDays('2027-01-01', days)),
      every: fc.integer({ min: 1, max: 13 }),
      schedule: fc.constantFrom('fixed', 'floating'),
      monthlyOn: fc.option(fc.record({ week: fc.constantFrom(1, 2, 3, 4, -1), weekday }), { freq: 2 }),
      weekdays: fc.uniqueArray(weekday, { minLength: 1 }),
    });
    const property = fc.property(drawn, ({ from, every, schedule, monthlyOn, weekdays }) => {
      const recurrence = monthlyOn
        ? { freq: RRule.MONTHLY, byweekday: DAYS[monthlyOn.weekday].nth(monthlyOn.week) }
        : { freq: RRule.WEEKLY, byweekday: weekdays.map((day) => DAYS[day]) };
      const theirs = new RRule({ ...recurrence, interval: every, dtstart: new Date(from), count: 30 })
        .all()
        .map((date) => date.toISOString().slice(0, 10));
      const rule = monthlyOn ? { intervalMonths: every, monthlyOn } : { intervalDays: every * 7, weekdays };
      const setting = { today: from, timeZone: 'UTC', calendar: () => true };
      const blank = blankPlan('plan', { targetType: 'equipment', targetId: 'pump' });
      const plan = planWith(blank, { ...rule, schedule, nextDueAt: theirs[0] }, setting);
      expect(followingDates(plan, setting.calendar, from, 30)).toEqual(theirs);
    });
    fc.assert(property, { seed: 5545, numRuns: Number(process.env.PROPERTY_RUNS ?? 400) });
  });
});

describe('working days', () => {
  const monthly = (world, nextDueAt) =>
    world.addPlan({ intervalMonths: 1, workingDaysOnly: true, nextDueAt, ...fixed });

  test('a date moves to the next one, without shifting the later dates', () => {
    const world = new PumpWorld('2027-03-25');
    expect(servedDates(world, monthly(world, '2027-04-01'), 2)).toEqual(['2027-05-03', '2027-06-01']);
  });

  test("a daily plan's weekend is neither missed nor done three times", () => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalDays: 1, workingDaysOnly: true, nextDueAt: '2027-03-05', ...fixed });
    expect(servedDates(world, plan, 2)).toEqual(['2027-03-08', '2027-03-09']);
  });

  test('skipping or editing a moved date counts on from where it was', () => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalMonths: 1, workingDaysOnly: true, nextDueAt: '2027-03-06' });
    expect(plan().nextDueAt).toBe('2027-03-08');
    world.must(['preventivePlan skip', plan.id, { reason: 'Closed' }]);
    expect(plan().nextDueAt).toBe('2027-04-06');
    const other = monthly(world, '2027-03-06');
    world.must(['preventivePlan update', other.id, { intervalMonths: 2 }]);
    expect(servedDates(world, other, 1)).toEqual(['2027-05-06']);
  });

  test('a holiday moves a coming date and its open order, and deleting it moves them back', () => {
    const world = new PumpWorld();
    const [plan, anyDay] = [monthly(world, '2027-03-05'), world.addPlan({ intervalDays: 9, nextDueAt: '2027-03-05' })];
    const holiday = world.add('holiday', { date: '2027-03-05', name: 'Town day' });
    expect([plan().nextDueAt, anyDay().nextDueAt]).toEqual(['2027-03-08', '2027-03-05']);
    expect(world.orderOf(plan).dueAt).toBe('2027-03-08T23:59:59.999Z');
    world.must(['holiday delete', holiday.id, {}]);
    expect(world.orderOf(plan).dueAt).toBe('2027-03-05T23:59:59.999Z');
  });

  test('other working days move what is to come, and nothing into the past', () => {
    const world = new PumpWorld();
    const [soon, later] = [monthly(world, '2027-03-06'), monthly(world, '2027-03-13')];
    world.goTo('2027-03-07');
    world.must(['organisation update', world.admin.orgId, { workingDays: [1, 2, 3, 4, 5, 6] }]);
    world.must(['preventivePlan update', soon.id, { title: 'Renamed' }]);
    expect([soon().nextDueAt, later().nextDueAt]).toEqual(['2027-03-08', '2027-03-13']);
    expect(world.refusal(['organisation update', world.admin.orgId, { workingDays: [] }])).toMatch('at least one');
  });

  test('holidays declared afterwards leave the past as it was', () => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalDays: 7, workingDaysOnly: true, nextDueAt: '2027-03-02', ...fixed });
    world.goTo('2027-03-18');
    const before = world.duties();
    for (const date of ['2027-03-02', '2027-03-09']) world.add('holiday', { date, name: 'Flood' });
    world.must(['preventivePlan update', plan.id, { title: 'Service', priority: 'high' }]);
    expect([plan().nextDueAt, world.duties()]).toEqual(['2027-03-02', before]);
    expect(before).toHaveLength(3);
  });

  test('a date never moves into a pause', () => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalMonths: 1, workingDaysOnly: true, nextDueAt: '2027-03-06' });
    world.must(['preventivePlan pause', plan.id, { from: '2027-03-08', resumesOn: '2027-03-13' }]);
    expect(plan().nextDueAt).toBe('2027-03-15');
  });
});

describe('spreading', () => {
  function spread(sizes, routine, world = new PumpWorld()) {
    const targetIds = sizes.flatMap((size, at) => {
      const unitId = world.add('unit', { name: `School ${at}` }).id;
      return Array.from({ length: size }, () => world.add('equipment', { name: 'Cooler', unitId }).id);
    });
    const { id } = world.add('planTemplate', { title: 'Clean', intervalMonths: 1, ...routine });
    world.must(['planTemplate apply', id, { targetIds, firstDueAt: '2027-04-01', spreadDays: 30 }]);
    const plans = world.find('preventivePlan', 'templateId', id);
    return plans.map(({ targetId, nextDueAt }) => ({ unitId: world.get('equipment', targetId).unitId, nextDueAt }));
  }
  const distinct = (plans) => [...new Set(plans.map(({ nextDueAt }) => nextDueAt))].sort();

  test('uses working days, keeps a building together and evens out the hours', () => {
    const world = new PumpWorld();
    world.add('holiday', { date: '2027-04-21', name: 'Town day' });
    const plans = spread([24, ...Array(16).fill(8), 4, 4, 4, 4], { estimatedMinutes: 60 }, world);
    const days = distinct(plans);
    expect([days.length, days.every(workCalendarOf(world))]).toEqual([21, true]);
    expect(new Set(days.map((day) => plans.filter(({ nextDueAt }) => nextDueAt === day).length))).toEqual(new Set([8]));
    const daysOf = (unit) => distinct(plans.filter(({ unitId }) => unitId === unit));
    const [biggest, ...others] = [...new Set(plans.map(({ unitId }) => unitId))].map(daysOf);
    expect(biggest).toEqual(days.slice(0, 3));
    expect(others.map(({ length }) => length)).toEqual(Array(20).fill(1));
  });

  test("avoids days that other plans have filled, and keeps to a rule's days", () => {
    const world = new PumpWorld();
    world.addPlan({ intervalDays: 14, nextDueAt: '2027-03-18', estimatedMinutes: 400 });
    const days = distinct(spread([3, 3], { intervalMonths: null, intervalDays: 28, weekdays: [4] }, world));
    expect([days, days.map(weekdayOf)]).toEqual([
      ['2027-04-08', '2027-04-22'],
      [4, 4],
    ]);
  });
});

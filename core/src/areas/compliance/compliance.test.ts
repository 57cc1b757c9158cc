import { expect, test } from 'vitest';
import { tablesAsCsv } from '../../documents';
import { PlanWorld } from '../../testing/plan-world';
import { complianceOf } from './compliance';
import { complianceDocument, scoreText } from './compliance-document';

const HALF_YEAR = { from: '2027-01-01', to: '2027-06-30' };
const figures = (scores) => scores.map(({ name, onTime, due }) => `${name}: ${onTime}/${due}`);

/*
 * Worked out on paper. A 30-day or monthly plan has 3 days' grace (2 in February), and a 100-day plan has 10.
 *
 * Fan, unit A, fixed on the 10th:  Jan on time (13th), Feb late (13th), Mar skipped, Apr late (15 May),
 *                                  May missed, Jun still open
 * Pump, unit B, every 100 days:    20 Jan on time (30th), 10 May late (21st)
 * Lift, unit B:                    due 5 March, and disposed of on the 20th, so it was missed
 */
function halfYearOfWork() {
  const world = new PlanWorld('2027-01-01');
  const ana = world.member('technician', [world.unitA]);
  const fan = world.plan('Fan', { intervalMonths: 1, schedule: 'fixed', nextDueAt: '2027-01-10', assigneeId: ana.id });
  const pump = world.plan('Pump', { unitId: world.unitB, intervalDays: 100, nextDueAt: '2027-01-20' });
  const lift = world.plan('Lift', { unitId: world.unitB, intervalDays: 365, nextDueAt: '2027-03-05' });
  const [liftAsset, pumpAsset] = [world.newId(), world.newId()];
  world.must(['equipment tag', lift.targetId, { assetId: liftAsset, tag: 'L1' }]);
  world.must(['equipment tag', pump.targetId, { assetId: pumpAsset, tag: 'P1' }]);
  const diary = {
    '01-13': () => world.service(fan, ana),
    '01-30': () => world.service(pump),
    '02-13': () => world.service(fan, ana),
    '03-09': () => world.must(['preventivePlan skip', fan.id, { reason: '=No access' }]),
    '03-20': () => world.must(['asset status', liftAsset, { from: 'in_use', to: 'disposed', reason: 'Replaced' }]),
    '05-09': () => world.must(['preventivePlan postpone', pump.id, { to: '2027-05-25', reason: 'Parts' }]),
    '05-15': () => world.service(fan, ana),
    '05-21': () => world.service(pump),
    '06-30': () =>
      world.must(['asset move', pumpAsset, { fromUnitId: world.unitB, toUnitId: world.unitA, reason: 'Needed' }]),
  };
  for (const [day, happen] of Object.entries(diary)) {
    world.goTo(`2027-${day}`);
    happen();
  }
  return { world, ana };
}

test('half a year of work gives the figures worked out on paper, by month, unit and person', () => {
  const { world, ana } = halfYearOfWork();
  const { total, months, units, people, shortfalls } = complianceOf(world, HALF_YEAR, world.viewpoint);
  expect(total).toMatchObject({ due: 9, onTime: 2, late: 3, skipped: 1, missed: 2, overdue: 1 });
  expect(scoreText(total)).toBe('22% (2 of 9)');
  expect(figures(months)).toEqual([
    'January 2027: 2/2',
    'February 2027: 0/1',
    'March 2027: 0/2',
    'April 2027: 0/1',
    'May 2027: 0/2',
    'June 2027: 0/1',
  ]);
  expect(figures(units)).toEqual(['Unit A: 1/6', 'Unit B: 1/3']);
  expect(figures(people)).toEqual(['Admin: 1/2', `${ana.displayName}: 1/6`, 'Unassigned: 0/1']);
  expect(shortfalls.map(({ dueOn, title, result }) => `${dueOn} ${title} ${result}`).sort()).toEqual([
    '2027-02-10 Fan late',
    '2027-03-05 Lift missed',
    '2027-03-10 Fan skipped',
    '2027-04-10 Fan late',
    '2027-05-10 Fan missed',
    '2027-05-10 Pump late',
    '2027-06-10 Fan overdue',
  ]);
});

test('a period includes both its days, and filters narrow it', () => {
  const { world, ana } = halfYearOfWork();
  const due = (query) => complianceOf(world, { ...HALF_YEAR, ...query }, world.viewpoint).total.due;
  expect([due({ from: '2027-01-10', to: '2027-01-20' }), due({ from: '2027-01-11', to: '2027-01-19' })]).toEqual([
    2, 0,
  ]);
  expect([due({ unit: world.unitB }), due({ person: ana.id })]).toEqual([3, 6]);
});

test('neglected work counts the same before its order opens, while it is open and once it is done', () => {
  const world = new PlanWorld('2027-01-01');
  const plan = world.plan('Fan', { intervalMonths: 1, schedule: 'fixed', nextDueAt: '2027-01-20' });
  const total = () => complianceOf(world, HALF_YEAR, world.viewpoint).total;
  world.goTo('2027-01-20');
  expect(total().due).toBe(0);
  world.plan('Pump', { intervalDays: 365, nextDueAt: '2027-03-01' });
  world.goTo('2027-03-25', { scheduler: false });
  expect(total()).toMatchObject({ due: 4, overdue: 2, missed: 2 });
  world.goTo('2027-03-25');
  expect(total()).toMatchObject({ due: 4, overdue: 2, missed: 2 });
  world.service(plan);
  expect(total()).toMatchObject({ due: 4, overdue: 1, late: 1, missed: 2 });
});

test('dates that fall in a pause do not count', () => {
  const world = new PlanWorld('2027-01-01');
  const plan = world.plan('Fan', { intervalMonths: 1, schedule: 'fixed', nextDueAt: '2027-01-20' });
  world.must(['preventivePlan pause', plan.id, { resumesOn: '2027-04-01' }]);
  world.goTo('2027-04-20');
  world.service(plan);
  expect(complianceOf(world, HALF_YEAR, world.viewpoint).total).toMatchObject({ due: 1, onTime: 1 });
});

test('one late job in a thousand never shows as 100%', () => {
  expect(scoreText({ due: 1000, onTime: 999 })).toBe('99% (999 of 1,000)');
});

test('the CSV has the totals and each shortfall, with its reason as text', () => {
  const { world } = halfYearOfWork();
  const { tables } = complianceDocument(
    world,
    HALF_YEAR,
    complianceOf(world, HALF_YEAR, world.viewpoint),
    world.viewpoint,
  );
  const csv = tablesAsCsv(tables);
  expect(csv).toContain('Total,22,9,2,3,1,2,1');
  expect(csv).toContain("'=No access");
  expect(csv).toContain('2027-05-10,Late,Pump,Pump machine,Unit B,Admin,2027-05-21,Postponed: Parts');
});

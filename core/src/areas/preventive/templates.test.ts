import { expect, test } from 'vitest';
import { PumpWorld } from '../../testing';
import { plansFromTemplate, plansOn } from '.';
import { starterTemplates } from './starters';

function withPumps(count, template = { title: 'Pump service', intervalMonths: 4 }) {
  const world = new PumpWorld();
  const targetIds = Array.from(
    { length: count },
    (_, at) => world.add('equipment', { name: `Pump ${at}`, unitId: world.unitA }).id,
  );
  const { id } = world.add('planTemplate', template);
  const apply = (fields = {}) => world.attempt(['planTemplate apply', id, { targetIds, ...fields }]);
  return { world, id, targetIds, apply, plans: () => targetIds.map((targetId) => plansOn(world, targetId)[0]) };
}

test('a four-month template due 7 June on three pumps gives three orders, and finishing one advances only that pump', () => {
  const { world, apply, plans } = withPumps(3);
  apply({ firstDueAt: '2027-06-07' });
  world.goTo('2027-06-07');
  expect(world.all('workOrder').map(({ dueAt }) => dueAt)).toEqual(Array(3).fill('2027-06-07T23:59:59.999Z'));
  world.finish(() => plans()[1]);
  expect(plans().map(({ nextDueAt }) => nextDueAt)).toEqual(['2027-06-07', '2027-10-07', '2027-06-07']);
});

test('spreading gives the few machines of one building one visit', () => {
  const { apply, plans } = withPumps(4);
  apply({ firstDueAt: '2027-06-01', spreadDays: 28 });
  expect(plans().map(({ nextDueAt }) => nextDueAt.slice(5))).toEqual(Array(4).fill('06-01'));
});

test('applying it twice doubles nothing, and says so', () => {
  const { world, apply } = withPumps(3);
  apply();
  expect(apply().notice).toBe('Left out: 3 machines with this plan already, or disposed of.');
  expect(world.all('preventivePlan')).toHaveLength(3);
});

test("plans outside the assignee's units are left unassigned", () => {
  const { world, apply, plans } = withPumps(2);
  expect(apply({ assigneeId: world.member('technician', [world.unitB]).id }).notice).toMatch(
    'Left unassigned: 2 plans',
  );
  expect(plans()).toMatchObject([{ assigneeId: null }, { assigneeId: null }]);
});

test('an edit reaches its plans only when asked, and leaves what was changed on one plan alone', () => {
  const { world, id, apply, plans } = withPumps(2);
  apply({ firstDueAt: '2027-06-07' });
  world.must(['preventivePlan update', plans()[0].id, { priority: 'urgent' }]);
  world.must(['planTemplate update', id, { leadDays: 3 }]);
  world.must(['planTemplate update', id, { title: 'Pump overhaul', intervalDays: 90, updatePlans: true }]);
  const shared = {
    title: 'Pump overhaul',
    leadDays: 7,
    intervalDays: 90,
    intervalMonths: null,
    nextDueAt: '2027-06-07',
  };
  expect(plans()).toMatchObject([
    { ...shared, priority: 'urgent' },
    { ...shared, priority: 'medium' },
  ]);
  expect(world.refusal(['planTemplate delete', id, {}])).toBe('This template is in use by 2 plans');
});

test('templates that cover each other nest their plans, whichever is applied first', () => {
  const { world, id, targetIds, apply } = withPumps(2);
  const yearly = world.add('planTemplate', { title: 'Yearly', intervalMonths: 12, coversTemplateIds: [id] });
  apply({ targetIds: [targetIds[0]] });
  world.must(['planTemplate apply', yearly.id, { targetIds }]);
  apply({ targetIds: [targetIds[1]] });
  const covered = () => plansFromTemplate(world, yearly.id).flatMap(({ coversPlanIds }) => coversPlanIds);
  expect(covered()).toEqual(plansFromTemplate(world, id).map((plan) => plan.id));
  world.must(['planTemplate update', yearly.id, { coversTemplateIds: [], updatePlans: true }]);
  expect(covered()).toEqual([]);
});

test.each(Object.entries(starterTemplates()))('the %s starter can be saved as it is', (_, starter) => {
  expect(new PumpWorld().add('planTemplate', starter)).toMatchObject(starter);
});

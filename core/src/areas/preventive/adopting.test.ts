import { expect, test } from 'vitest';
import { PumpWorld } from '../../testing';
import { stepsOfOrder } from '../checklists/order-checklist';

function withOwnPlan() {
  const world = new PumpWorld();
  const own = world.addPlan({ title: 'Old round', intervalMonths: 1, nextDueAt: '2027-03-01' });
  world.finish(own);
  world.goTo('2027-03-28');
  const fan = world.add('equipment', { name: 'Fan', unitId: world.unitA }).id;
  const template = world.add('planTemplate', { title: 'Check', intervalMonths: 1, checklist: [{ text: 'Seal' }] });
  const apply = (more) =>
    world.attempt([
      'planTemplate apply',
      template.id,
      { targetIds: [world.pump, fan], firstDueAt: '2027-05-10', ...more },
    ]);
  return { world, own, template, apply, dates: () => world.all('preventivePlan').map(({ nextDueAt }) => nextDueAt) };
}

test('a template adopts a plan of its interval with its dates and history, once', () => {
  const { world, own, template, apply, dates } = withOwnPlan();
  apply({ adopt: true });
  apply({ adopt: true });
  expect(dates()).toEqual(['2027-04-01', '2027-05-10']);
  expect(own()).toMatchObject({ templateId: template.id, checklist: template.checklist });
  expect(world.ledger(own)).toEqual(['2027-03-01 done']);
  expect(stepsOfOrder(world, world.orderOf(own))).toEqual(template.checklist);
});

test('work that has begun keeps its steps', () => {
  const { world, own, apply } = withOwnPlan();
  world.start(own);
  apply({ adopt: true });
  expect(stepsOfOrder(world, world.orderOf(own))).toEqual([]);
});

test('without adopting, the author is told of the second plan', () => {
  const { apply, dates } = withOwnPlan();
  expect(apply({}).notice).toBe('1 machine has another plan of the same interval too.');
  expect(dates()).toHaveLength(3);
});

test("a plan of another interval, a stopped one and another template's are left alone", () => {
  const { world, own, template, apply } = withOwnPlan();
  world.must(['preventivePlan update', own.id, { active: false }]);
  world.addPlan({ intervalMonths: 2 });
  const other = world.add('planTemplate', { title: 'Clean', intervalMonths: 1 });
  world.must(['planTemplate apply', other.id, { targetIds: [world.pump] }]);
  apply({ adopt: true });
  const made = world.find('preventivePlan', 'templateId', template.id);
  expect(made.map(({ title }) => title)).toEqual(['Check', 'Check']);
});

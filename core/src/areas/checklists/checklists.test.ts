import { expect, test } from 'vitest';
import { documentAsHtml } from '../../documents';
import { TestWorld } from '../../testing';
import { serviceHistory } from '../compliance';
import { openOrderOf } from '../preventive';
import { checklistOf } from './order-checklist';

const STEPS = [
  { id: 'power', text: 'Isolate the power', required: true },
  { id: 'seal', text: 'Seal is dry', kind: 'passFail', required: true },
  { id: 'bar', text: 'Pressure', kind: 'number', min: 2, max: 4, unit: 'bar' },
  { id: 'notes', text: 'Remarks', kind: 'text' },
  { id: 'plate', text: 'Photo of the gauge', kind: 'photo' },
];

function underWay(checklist = STEPS) {
  const world = new TestWorld();
  const technician = world.member('technician', [world.unitA]);
  const pump = world.add('equipment', { name: 'Pump', unitId: world.unitA });
  const routine = {
    title: 'Monthly service',
    intervalMonths: 1,
    nextDueAt: '2027-03-02',
    assigneeId: technician.id,
    checklist,
  };
  const plan = world.add('preventivePlan', { targetType: 'equipment', targetId: pump.id, ...routine });
  const order = openOrderOf(world, plan);
  world.must(['workOrder status', order.id, { from: 'assigned', to: 'in_progress' }], technician);
  world.add('comment', { workOrderId: order.id, text: 'Serviced' }, technician);
  return {
    world,
    pump,
    plan,
    order,
    answer: (stepId, value, more = {}, actor = technician) =>
      world.attempt(['workOrder answer', order.id, { stepId, value, ...more }], actor),
    finish: () => world.attempt(['workOrder status', order.id, { from: 'in_progress', to: 'done' }], technician),
    correctives: () => world.all('workOrder').filter(({ type }) => type === 'corrective'),
  };
}

test('required steps block finishing until they are answered, and a failure counts as an answer', () => {
  const { answer, finish } = underWay();
  expect(finish().reason).toBe('Answer the required steps first: "Isolate the power" and 1 more');
  answer('seal', 'fail');
  answer('power', true);
  answer('power', null);
  expect(finish().reason).toBe('Answer the required step "Isolate the power" first');
  answer('power', true);
  expect(finish().result).toBe('applied');
  expect(answer('seal', 'pass').result).toBe('conflict');
});

test('a step that fails, passes and fails again has one corrective order under one number', () => {
  const { world, pump, order, answer, correctives } = underWay();
  answer('seal', 'fail', { note: 'Drips' });
  answer('seal', 'fail', { note: 'Drips fast' });
  const [first] = correctives();
  expect(first).toMatchObject({
    title: 'Failed check: Seal is dry',
    targetId: pump.id,
    unitId: world.unitA,
    status: 'open',
    number: 2,
  });
  expect(first.description).toBe('Found during #1 Monthly service: Pump: Seal is dry\nDrips fast');
  answer('seal', 'pass');
  expect(correctives()).toEqual([]);
  answer('seal', 'fail');
  expect(correctives()).toMatchObject([{ id: first.id, number: 2 }]);
  expect(checklistOf(world, order)[1].answer.correctiveOrderId).toBe(first.id);
});

test('a corrective order that someone has taken up outlives a changed answer', () => {
  const { world, answer, correctives } = underWay();
  answer('seal', 'fail');
  world.add('comment', { workOrderId: correctives()[0].id, text: 'Seal ordered' });
  answer('seal', 'pass');
  expect(correctives()).toHaveLength(1);
});

test.each([
  [1.99, 1],
  [2, 0],
  [4, 0],
  [4.01, 1],
])('%d bar, with limits of 2 and 4, opens %d corrective orders', (value, opened) => {
  const { answer, correctives } = underWay();
  expect(answer('bar', value).result).toBe('applied');
  expect(correctives()).toHaveLength(opened);
});

test.each([
  ['power', 'yes'],
  ['power', false],
  ['seal', true],
  ['bar', '3'],
  ['bar', 1e30],
  ['notes', '  '],
  ['notes', 'a\0b'],
  ['notes', { a: 1 }],
  ['notes', undefined],
  ['plate', 'photo.jpg'],
  ['unknown', true],
])('step %s refuses the answer %j', (stepId, value) => {
  const { world, answer } = underWay();
  expect(answer(stepId, value).result).toBe('rejected');
  expect(world.all('checklistAnswer')).toEqual([]);
});

test('a photo step takes a photo of its own order, and is open again once that is deleted', () => {
  const { world, pump, order, answer } = underWay();
  const photoOn = (parentType, parentId) =>
    world.add('attachment', { parentType, parentId, mime: 'image/jpeg', sizeBytes: 100 }).id;
  expect(answer('plate', photoOn('equipment', pump.id)).result).toBe('rejected');
  const photo = photoOn('workOrder', order.id);
  expect(answer('plate', photo).result).toBe('applied');
  world.must(['attachment delete', photo, {}]);
  expect(world.all('checklistAnswer')).toEqual([]);
});

test('viewers, drivers and technicians of other units cannot answer', () => {
  const { world, answer } = underWay();
  const others = [
    world.member('viewer'),
    world.member('driver', [world.unitA]),
    world.member('technician', [world.unitB]),
  ];
  expect(others.map((actor) => answer('power', true, {}, actor).result)).toEqual(['rejected', 'rejected', 'rejected']);
});

test('an order keeps its checklist when the plan changes, and keeps an answer to a step of another edition', () => {
  const { world, plan, order, answer, correctives } = underWay();
  const belt = { id: 'belt', text: 'Belt is tight', kind: 'passFail' };
  world.must(['preventivePlan update', plan.id, { checklist: [belt] }]);
  expect(answer('belt', 'fail', { step: belt }).result).toBe('applied');
  answer('bar', 9, { step: { ...STEPS[2], max: 10 } });
  expect(checklistOf(world, order).map(({ step }) => step.text)).toEqual([
    ...STEPS.map(({ text }) => text),
    'Belt is tight',
  ]);
  expect(correctives()).toHaveLength(2);
});

test('a failure found offline is kept when the order was cancelled meanwhile, and the managers are told', () => {
  const { world, order, answer, correctives } = underWay();
  world.must(['workOrder status', order.id, { from: 'in_progress', to: 'cancelled', reason: 'No access' }]);
  expect(answer('seal', 'fail').result).toBe('applied');
  expect(correctives()).toHaveLength(1);
  expect(world.all('notice')).toHaveLength(1);
});

test('a long step gives a title that fits', () => {
  const { answer, correctives } = underWay([{ text: '🔥'.repeat(100), kind: 'passFail' }]);
  answer('1', 'fail');
  expect(correctives()[0].title).toBe(`Failed check: ${'🔥'.repeat(52)}…`);
});

test('the printed service history has each answer, the cost, and typed text as text', () => {
  const { world, pump, order, answer, finish } = underWay();
  answer('power', true);
  answer('seal', 'pass');
  answer('bar', 4.5, { note: 'Valve sticks' });
  answer('notes', '<b>noisy</b>');
  world.add('costLine', { workOrderId: order.id, description: 'Grease', qty: 2, unitPriceCents: 650 });
  finish();
  const history = serviceHistory(world, pump, { today: '2027-03-01', timeZone: 'UTC' });
  const [work, checklist] = history.tables;
  expect(work.totals.at(-1)).toBe(1300);
  expect(checklist.rows.map((row) => row[1])).toEqual(['Done', 'Pass', '4.5 bar', '<b>noisy</b>', 'Not answered']);
  expect(checklist.rows[2][2]).toBe('Outside its limits. Valve sticks. Led to #2 Failed check: Pressure');
  expect(documentAsHtml(history, { name: 'Town', currency: 'EUR' })).toContain('&lt;b&gt;noisy');
});

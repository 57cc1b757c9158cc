import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { doubtAbout, makeOp } from '../../commands';
import { PumpWorld } from '../../testing';
import { addDays } from '../../values/dates';
import { dutiesOf } from '../compliance';
import { dueText, opsToStart, planDue } from '.';

const moveOf = (world, assetId) => {
  const fromUnitId = world.get('asset', assetId).unitId;
  const toUnitId = fromUnitId === world.unitA ? world.unitB : world.unitA;
  return ['asset move', assetId, { fromUnitId, toUnitId, reason: 'Needed' }];
};
const disposalOf = (assetId) => ['asset status', assetId, { from: 'in_use', to: 'disposed', reason: 'Worn out' }];

describe('a fixed weekly plan that is overdue and has missed two more dates', () => {
  function neglected() {
    const world = new PumpWorld();
    const assetId = world.tagPump();
    const plan = world.addPlan({ intervalDays: 7, schedule: 'fixed', nextDueAt: '2027-03-05' });
    world.goTo('2027-03-22');
    return { world, assetId, plan, edit: (changes) => world.must(['preventivePlan update', plan.id, changes]) };
  }
  const MISSED = ['05', '12', '19'].map((day) => `2027-03-${day} Service missed in Unit A`);

  test.each([
    ['given a new date', ({ edit }) => edit({ nextDueAt: '2027-05-07' })],
    ['given a near date, which keeps its order', ({ edit }) => edit({ nextDueAt: '2027-03-24' })],
    ['stopped', ({ edit }) => edit({ active: false })],
    ['deleted', ({ world, plan }) => world.must(['preventivePlan delete', plan.id, {}])],
    ['disposed of', ({ world, assetId }) => world.must(disposalOf(assetId))],
  ])('keeps them as missed when it is %s', (_, change) => {
    const scene = neglected();
    change(scene);
    scene.world.goTo('2027-04-20');
    expect(scene.world.duties('2027-03-22')).toEqual(MISSED);
  });

  test('leaves them with the old unit when its machine moves, also once the work is done', () => {
    const { world, assetId, plan } = neglected();
    world.must(moveOf(world, assetId));
    expect(world.orderOf(plan).unitId).toBe(world.unitB);
    world.goTo('2027-03-29');
    world.finish(plan);
    expect(world.duties()).toEqual([
      '2027-03-05 Service late in Unit A',
      ...MISSED.slice(1),
      '2027-03-26 Service missed in Unit B',
    ]);
  });

  test('has missed no more for being made daily, and none twice for being stopped and started', () => {
    const { world, edit } = neglected();
    const before = world.duties();
    for (const changes of [{ intervalDays: 1 }, { active: false }, { active: true }]) edit(changes);
    expect(world.duties()).toEqual(before);
  });

  test('has missed nothing if its date was a mistake', () => {
    const { world, assetId, edit } = neglected();
    world.must(moveOf(world, assetId));
    edit({ nextDueAt: '2028-03-05', dateWasWrong: true });
    expect([world.duties(), world.all('workOrder')]).toEqual([[], []]);
  });
});

describe('a plan that is overdue by its meter', () => {
  test.each([
    ['a pause', (world, plan) => world.must(['preventivePlan pause', plan.id, { resumesOn: '2027-05-01' }])],
    ['the end of its season', (world) => world.goTo('2027-04-10')],
  ])('stays so through %s', (_, happen) => {
    const world = new PumpWorld();
    world.read(0);
    const plan = world.addPlan({ intervalHours: 100, seasonMonths: [3, 5] });
    world.read(130);
    happen(world, plan);
    const { today } = world.viewpoint;
    expect(dueText(plan(), planDue(plan(), 130, today), today)).toBe('30 hours overdue');
    expect(world.orderOf(plan).dueAt).toBe('2027-03-01T23:59:59.999Z');
  });

  test('fell due on the day of a reading that is typed in later', () => {
    const world = new PumpWorld();
    world.read(0);
    world.addPlan({ intervalHours: 100 });
    world.goTo('2027-03-20');
    world.read(180);
    world.read(105, { readAt: '2027-03-10' });
    expect(world.duties()).toEqual(['2027-03-10 Service overdue in Unit A']);
  });
});

describe('postponing', () => {
  const postpone = (world, plan, to) => world.must(['preventivePlan postpone', plan.id, { to, reason: 'No parts' }]);

  test('holds its service in its month, whatever pause falls on the old date', () => {
    const world = new PumpWorld('2027-01-05');
    const plan = world.addPlan({ intervalMonths: 1, schedule: 'fixed', nextDueAt: '2027-01-10' });
    postpone(world, plan, '2027-01-20');
    world.must(['preventivePlan pause', plan.id, { from: '2027-01-08', resumesOn: '2027-01-15' }]);
    world.goTo('2027-01-20');
    world.finish(plan);
    expect([plan().nextDueAt, world.duties()]).toEqual(['2027-02-10', ['2027-01-10 Service late in Unit A']]);
  });

  test('distant work opens its order with the usual notice, and only once', () => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalMonths: 12, nextDueAt: '2027-12-01' });
    postpone(world, plan, '2028-01-03');
    expect([world.all('workOrder'), plan().opensOn, world.outlooks[0].due.state]).toEqual([[], '2027-12-27', 'ok']);
    expect(() => postpone(world, plan, '2028-02-01')).toThrow('only once');
    world.goTo('2027-12-27');
    expect(world.orderOf(plan).dueAt).toBe('2028-01-03T23:59:59.999Z');
    expect(world.all('planOccurrence')).toMatchObject([{ dueOn: '2027-12-01', postponeReason: 'No parts' }]);
  });
});

test.each(['floating', 'fixed'])(
  'a %s yearly plan that was never serviced is due within a month once monthly',
  (schedule) => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalMonths: 12, schedule });
    world.goTo('2027-03-10');
    world.must(['preventivePlan update', plan.id, { intervalMonths: 1 }]);
    expect(plan().nextDueAt).toBe('2027-04-01');
  },
);

describe('work dated in the wrong year', () => {
  const doubtOf = (world, intent) =>
    doubtAbout(world.source, makeOp(intent, world.newId(), world.now), { actor: world.admin, now: world.now });

  test.each([
    ['2026-03-12', undefined],
    ['1926-03-12', undefined],
    ['2026-03-12', '2027-02-03'],
  ])('(%s, last done %s) is questioned, is not on time, and brings no second order', (doneAt, lastDoneAt) => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalDays: 30, nextDueAt: '2027-03-05', lastDoneAt });
    world.goTo('2027-03-12');
    const workOrderId = world.start(plan);
    world.add('comment', { workOrderId, text: 'Done' });
    const finish = (date) => ['workOrder status', workOrderId, { from: 'in_progress', to: 'done', doneAt: date }];
    expect(doubtOf(world, finish('2027-03-04'))).toBeNull();
    expect(doubtOf(world, finish(doneAt))).toMatch('too long ago');
    world.must(finish(doneAt));
    expect([world.ledger(plan), plan().nextDueAt]).toEqual([['2027-03-05 done late'], '2027-04-11']);
    expect(world.all('workOrder')).toHaveLength(1);
  });

  test('on a paper sheet is questioned, and settles nothing', () => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalDays: 30, nextDueAt: '2027-03-05' });
    const record = ['preventivePlan record', plan.id, { doneAt: '2026-03-01' }];
    expect(doubtOf(world, record)).toBe('The work is dated 1 March 2026. Check the year.');
    world.must(record);
    world.goTo('2027-03-02');
    expect([plan().nextDueAt, world.duties()]).toEqual(['2026-03-31', ['2027-03-01 Service overdue in Unit A']]);
  });
});

test('disposal cancels every order on the asset and its equipment, and its meter takes no more readings', () => {
  const world = new PumpWorld();
  const assetId = world.tagPump();
  world.addPlan({ intervalDays: 3 });
  world.add('workOrder', { title: 'Leak', targetType: 'equipment', targetId: world.pump });
  world.add('workOrder', { title: 'Dent', targetType: 'asset', targetId: assetId });
  world.goTo('2027-03-03');
  world.must(disposalOf(assetId));
  expect(world.all('workOrder').map(({ status }) => status)).toEqual(['cancelled', 'cancelled', 'cancelled']);
  expect(() => world.read(10)).toThrow('Pump has been disposed of');
  world.read(10, { readAt: '2027-03-02' });
});

/*
 * The corrections, which these actions leave out: reopening an order or voiding a record, correcting, voiding or
 * back-dating a reading, back-dating work, and typing a due date that is past or calling the old one a mistake.
 * Work that was still open may yet be done, skipped or given up, but stays with its day and its unit.
 */
test('no later action changes compliance for a period that has ended', () => {
  const routine = fc.record({
    interval: fc.constantFrom(
      { intervalDays: 7 },
      { intervalMonths: 1 },
      { intervalHours: 60 },
      { intervalDays: 20, intervalHours: 90 },
    ),
    schedule: fc.constantFrom('fixed', 'floating'),
    leadDays: fc.constantFrom(0, 7),
  });
  const edit = (changes) => (scene) => [['preventivePlan update', scene.plan.id, changes(scene)]];
  const ACTIONS = {
    finish: ({ world, plan }) => {
      const starting = opsToStart(world, world.admin, plan) ?? [];
      const workOrderId = starting[1]?.[1] ?? world.orderOf(() => plan)?.id ?? world.newId();
      return [
        ...starting,
        ['comment create', world.newId(), { workOrderId, text: 'Done' }],
        ['workOrder status', workOrderId, { from: 'in_progress', to: 'done' }],
      ];
    },
    start: ({ world, plan }) => opsToStart(world, world.admin, plan) ?? [],
    record: ({ plan }) => [['preventivePlan record', plan.id, {}]],
    skip: ({ plan }) => [['preventivePlan skip', plan.id, { reason: 'No access' }]],
    postpone: ({ plan, later }) => [['preventivePlan postpone', plan.id, { to: later, reason: 'Parts' }]],
    pause: ({ plan, later }) => [['preventivePlan pause', plan.id, { resumesOn: later }]],
    resume: ({ plan }) => [['preventivePlan resume', plan.id, {}]],
    remove: ({ plan, size }) => (size > 30 ? [['preventivePlan delete', plan.id, {}]] : []),
    date: edit(({ later }) => ({ nextDueAt: later })),
    days: edit(({ size }) => ({ intervalDays: size })),
    hours: edit(({ size }) => ({ intervalHours: size * 5 })),
    schedule: edit(({ plan }) => ({ schedule: plan.schedule === 'fixed' ? 'floating' : 'fixed' })),
    season: edit(({ size }) => ({ seasonMonths: size % 2 ? [] : [3, 6, 7] })),
    toggle: edit(({ plan }) => ({ active: !plan.active })),
    assign: edit(({ size, people }) => ({ assigneeId: people[size % 3] ?? null })),
    read: ({ world, size }) => {
      const hours = (world.get('equipment', world.pump).hours ?? 0) + size * 2;
      return [['meterReading create', world.newId(), { equipmentId: world.pump, hours }]];
    },
    move: ({ world, assetId }) => [moveOf(world, assetId)],
    dispose: ({ assetId, size }) => (size > 35 ? [disposalOf(assetId)] : []),
  };
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'read', 'read', 'finish', 'move'),
    wait: fc.constantFrom(0, 1, 3, 9, 25),
    which: fc.nat(1),
    size: fc.integer({ min: 1, max: 40 }),
  });

  const steps = fc.array(step, { minLength: 8, maxLength: 25 });
  const property = fc.property(routine, routine, fc.boolean(), steps, (small, big, nested, drawn) => {
    const world = new PumpWorld();
    const assetId = world.tagPump();
    const people = [[world.unitA], [world.unitA, world.unitB]].map((units) => world.member('technician', units).id);
    const add = ({ interval, ...fields }, more) => world.addPlan({ ...interval, ...fields, ...more });
    const first = add(small, { title: 'Small' });
    const plans = [first, add(big, { title: 'Big', coversPlanIds: nested ? [first.id] : [] })];
    const pastUpTo = (to) => dutiesOf(world, { from: '2000-01-01', to }, world.viewpoint);
    const places = (duties) => duties.map(({ dueOn, title, unitId }) => `${dueOn} ${title} ${unitId}`).sort();
    const results = (duties) => duties.map((duty) => `${duty.dueOn} ${duty.title} ${duty.result} ${duty.assigneeId}`);
    const expectKept = (to, change) => {
      const before = pastUpTo(to);
      change();
      const after = pastUpTo(to);
      expect(places(after)).toEqual(places(before));
      // A plan without an order of its own has its open date written down as missed, until its work is taken up.
      const settled = before.filter(({ result }) => result !== 'overdue' && result !== 'missed');
      expect(results(after)).toEqual(expect.arrayContaining(results(settled)));
    };

    for (const { action, wait, which, size } of drawn) {
      const day = addDays(world.viewpoint.today, wait);
      if (wait > 0) expectKept(addDays(world.viewpoint.today, -1), () => world.goTo(day));
      const plan = plans[which]() ?? plans[1 - which]();
      if (!plan) return;
      const intents = ACTIONS[action]({ world, plan, assetId, people, size, later: addDays(day, size) });
      expectKept(addDays(day, -1), () => intents.forEach((intent) => world.attempt(intent)));
    }
  });
  fc.assert(property, { seed: 13, numRuns: Number(process.env.PROPERTY_RUNS ?? 150) });
}, 600_000);

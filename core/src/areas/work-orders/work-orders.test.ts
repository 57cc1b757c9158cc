import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { TestWorld } from '../../testing';
import { ORDER_STATUSES } from './model';
import { asStopwatch, orderSteps, workedMs } from './order-facts';
import { countOrders, ordersAsListed, ordersOf } from './order-lists';
import { searchOrders } from './order-search';
import { movesFor } from './order-status';

function workshop(options = {}) {
  const world = new TestWorld(options);
  const technician = world.member('technician', [world.unitA]);
  const asset = world.add('asset', { tag: 'P1', name: 'Pump', unitId: world.unitA });
  const pump = world.add('equipment', { name: 'Pump', unitId: world.unitA, assetId: asset.id });
  const { id } = world.add('workOrder', { title: 'Leaking seal', targetType: 'equipment', targetId: pump.id });
  const order = () => world.get('workOrder', id);
  const move = (to, more = {}, actor = world.admin) =>
    world.attempt(['workOrder status', id, { from: order().status, to, ...more }], actor);
  const comment = (actor = technician) =>
    world.attempt(['comment create', world.newId(), { workOrderId: id, text: 'Sealed' }], actor);
  const start = () => [move('assigned', { assigneeId: technician.id }), move('in_progress', {}, technician)];
  const sendAway = () =>
    world.must(['asset move', asset.id, { fromUnitId: world.unitA, toUnitId: world.unitB, reason: 'Needed' }]);
  return { world, technician, pump, id, order, move, comment, start, sendAway };
}

const refused = (reason) => ({ result: 'rejected', reason: expect.stringContaining(reason) });

describe('opening an order', () => {
  test('a title has 3 to 120 characters, and a refused order uses up no number', () => {
    const world = new TestWorld();
    for (const title of ['ab', '  ab  ', 'x'.repeat(121)]) {
      expect(world.attempt(['workOrder create', world.newId(), { title, unitId: world.unitA }])).toEqual(
        refused('3 to 120 characters'),
      );
    }
    expect(world.add('workOrder', { title: 'Tap', unitId: world.unitA })).toMatchObject({
      number: 1,
      status: 'open',
      priority: 'medium',
    });
  });

  test('a technician opens orders in their own units only, and cannot approve their own', () => {
    const { world, technician } = workshop();
    const open = (more) =>
      world.attempt(['workOrder create', world.newId(), { title: 'Tap', unitId: world.unitA, ...more }], technician);
    expect(open({}).result).toBe('applied');
    expect(open({ unitId: world.unitB })).toEqual(refused("You don't work in Unit B"));
    expect(open({ assigneeId: technician.id })).toEqual(refused('Only a manager can assign'));
    expect(open({ type: 'preventive' })).toEqual(refused('Only a manager or a plan'));
  });

  test('a driver opens and comments on vehicle defects only', () => {
    const { world, comment } = workshop();
    const driver = world.member('driver', [world.unitA]);
    const van = world.add('vehicle', { plate: 'AB-1', model: 'Van', unitId: world.unitA });
    const defect = world.add('workOrder', { title: 'Flat tyre', targetType: 'vehicle', targetId: van.id }, driver);
    expect(world.add('comment', { workOrderId: defect.id, text: 'Front left' }, driver).userId).toBe(driver.id);
    expect(world.attempt(['workOrder create', world.newId(), { title: 'Tap', unitId: world.unitA }], driver)).toEqual(
      refused('defect on a vehicle'),
    );
    expect(world.attempt(['workOrder update', defect.id, { targetType: 'none' }], driver)).toEqual(
      refused('defect on a vehicle'),
    );
    expect(comment(driver)).toEqual(refused('defects on vehicles'));
  });

  test("an order is overdue from the organisation's midnight, and keeps its day when the zone changes", () => {
    const { world, id, order } = workshop({ timeZone: 'America/Sao_Paulo' });
    world.must(['workOrder update', id, { dueAt: '2027-03-10' }]);
    expect(countOrders([order()], '2027-03-11T02:59:00.000Z').overdue).toBe(0);
    expect(countOrders([order()], '2027-03-11T03:00:00.000Z').overdue).toBe(1);
    world.must(['organisation update', world.admin.orgId, { timeZone: 'UTC' }]);
    expect(order().dueAt).toBe('2027-03-10T23:59:59.999Z');
  });

  test('the list puts pressing work first and closed work last, and finds an order by number', () => {
    const { world, move } = workshop();
    move('cancelled');
    for (const [title, priority, dueAt] of [
      ['Later', 'medium', '2027-05-01'],
      ['Sooner', 'medium', '2027-04-01'],
      ['Urgent', 'urgent', null],
    ]) {
      world.add('workOrder', { title, priority, dueAt, unitId: world.unitA });
    }
    const listed = ordersAsListed(world);
    expect(listed.map(({ title }) => title)).toEqual(['Urgent', 'Sooner', 'Later', 'Leaking seal']);
    expect(searchOrders(world, listed, '#3').map(({ title }) => title)).toEqual(['Sooner']);
  });

  test('closed orders are listed by when they closed, whatever their numbers', () => {
    const { order } = workshop();
    const closed = (number, closedAt) => ({ ...order(), status: 'done', number, closedAt });
    const orders = [closed(2, '2026-11-09T10:00:00.000Z'), closed(1, '2026-11-28T10:00:00.000Z')];
    expect(ordersAsListed({ all: () => orders }).map(({ number }) => number)).toEqual([1, 2]);
  });
});

describe('status moves', () => {
  test('only the documented moves are possible', () => {
    const paths = {
      open: [],
      assigned: ['assigned'],
      in_progress: ['assigned', 'in_progress'],
      waiting: ['assigned', 'in_progress', 'waiting'],
      done: ['assigned', 'in_progress', 'done'],
      cancelled: ['cancelled'],
    };
    const possible = (from) =>
      ORDER_STATUSES.filter((to) => {
        const { move, comment } = workshop();
        comment();
        for (const step of paths[from]) move(step, { reason: 'Why' });
        return move(to, { reason: 'Why' }).result === 'applied';
      });
    expect(Object.fromEntries(ORDER_STATUSES.map((from) => [from, possible(from)]))).toEqual({
      open: ['assigned', 'cancelled'],
      assigned: ['in_progress', 'cancelled'],
      in_progress: ['waiting', 'done', 'cancelled'],
      waiting: ['in_progress', 'done', 'cancelled'],
      done: ['in_progress'],
      cancelled: [],
    });
  });

  test('a technician works on their own orders, and never assigns, cancels or reopens', () => {
    const { world, technician, order, move, comment, start } = workshop();
    const colleague = world.member('technician', [world.unitA]);
    expect(move('assigned', { assigneeId: technician.id }, technician)).toEqual(refused('Only a manager'));
    start();
    expect(movesFor(technician, order())).toEqual(['pause', 'finish']);
    expect(move('waiting', { reason: 'Parts' }, colleague)).toEqual(refused('Only its assignee'));
    expect(move('cancelled', {}, technician)).toEqual(refused('Only a manager'));
    comment();
    expect(move('done', {}, technician).result).toBe('applied');
    expect(move('in_progress', {}, technician)).toEqual(refused('Only a manager'));
  });

  test('a technician takes a preventive order, for themselves only, and skipping one needs a reason', () => {
    const { world, technician } = workshop();
    const { id } = world.add('workOrder', { title: 'Inspect', unitId: world.unitA, type: 'preventive' });
    const take = (assigneeId) =>
      world.attempt(['workOrder status', id, { from: 'open', to: 'assigned', assigneeId }], technician);
    expect(take(world.admin.id)).toEqual(refused('for yourself'));
    expect(take(technician.id).result).toBe('applied');
    const colleague = world.member('technician', [world.unitA]);
    expect(world.attempt(['workOrder reassign', id, { assigneeId: colleague.id }], colleague)).toEqual(
      refused('Someone else'),
    );
    expect(world.attempt(['workOrder status', id, { from: 'assigned', to: 'cancelled' }])).toEqual(refused('reason'));
  });

  test('an order goes only to someone who can see it and work on it', () => {
    const { world, move } = workshop();
    for (const user of [world.member('technician', [world.unitB]), world.member('viewer')]) {
      expect(move('assigned', { assigneeId: user.id })).toEqual(refused('can only go to'));
    }
  });

  test('pausing needs a reason, and the timer stands still meanwhile', () => {
    const { world, id, move, start } = workshop();
    start();
    const started = Date.parse(orderSteps(world, id)[1].at);
    const minutesOn = (minutes) => new Date(started + minutes * 60_000).toISOString();
    expect(move('waiting', { reason: ' ' })).toEqual(refused('reason'));
    world.now = minutesOn(20);
    move('waiting', { reason: 'Parts' });
    world.now = minutesOn(200);
    move('in_progress');
    expect(asStopwatch(workedMs(orderSteps(world, id), minutesOn(245)))).toBe('1:05:00');
  });

  test.each([
    ['', 'open assigned in_progress done'],
    ['', 'assigned assigned in_progress done'],
    ['assigned', 'in_progress done in_progress'],
    ['in_progress', 'done in_progress done'],
    ['assigned', 'in_progress waiting in_progress done'],
  ])('steps of one instant are in order however they are stored: %s, then %s', (earlier, tied) => {
    const statuses = `${earlier} ${tied}`.trim().split(' ');
    const steps = statuses.slice(1).map((to, at) => ({ from: statuses[at], to, at: earlier && at === 0 ? '1' : '2' }));
    const property = fc.property(fc.shuffledSubarray(steps, { minLength: steps.length }), (stored) => {
      const find = () => stored.map((step, id) => ({ ...step, id }));
      expect(orderSteps({ find }, 'order')).toMatchObject(steps);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('closing needs a comment or a photo, and one that is still uploading counts', () => {
    const { world, id, move, start } = workshop();
    start();
    const attach = (mime) => world.add('attachment', { parentType: 'workOrder', parentId: id, mime, sizeBytes: 10 });
    attach('application/pdf');
    expect(move('done')).toEqual(refused('at least one comment or a photo'));
    attach('image/jpeg');
    expect(move('done').result).toBe('applied');
  });
});

describe('maintenance records', () => {
  test('finishing makes one record, reopening voids it, and finishing again makes it anew', () => {
    const { world, id, pump, technician, move, comment, start } = workshop();
    const records = () => world.find('maintenanceRecord', 'targetId', pump.id);
    start();
    comment();
    world.add('costLine', { workOrderId: id, description: 'Labour', qty: 2.5, unitPriceCents: 1005 }, technician);
    expect(move('done', { doneAt: '2027-03-02' })).toEqual(refused('future'));
    move('done', { doneAt: '2027-02-20', reading: 120.5 });
    expect(records()).toMatchObject([
      { costCents: 2513, hours: 120.5, doneAt: '2027-02-20T23:59:59.999Z', doneBy: technician.id, notes: 'Sealed' },
    ]);
    expect(world.attempt(['workOrder delete', id, {}])).toEqual(refused('maintenance history'));
    move('in_progress');
    expect(records()).toEqual([]);
    move('done');
    const invoice = world.add('costLine', { workOrderId: id, description: 'Late invoice', unitPriceCents: 1000 });
    expect(records()).toMatchObject([{ costCents: 3513, hours: null }]);
    expect(world.attempt(['costLine delete', invoice.id, {}], technician)).toEqual(refused('your own'));
    world.must(['costLine delete', invoice.id, {}]);
    expect(records()).toMatchObject([{ costCents: 2513 }]);
  });

  test('work without an order is recorded where the machine is, by someone who works there', () => {
    const { world, pump, technician, sendAway } = workshop();
    const work = { targetType: 'equipment', targetId: pump.id } as const;
    const record = world.add('maintenanceRecord', work, technician);
    sendAway();
    expect(world.get('maintenanceRecord', record.id).unitId).toBe(world.unitA);
    expect(world.attempt(['maintenanceRecord create', world.newId(), work], technician)).toEqual(refused('not found'));
  });
});

describe('an order that is taken from its technician', () => {
  test('it follows its machine, and the assignee who loses sight of it is taken off', () => {
    const { world, technician, order, move, sendAway } = workshop();
    move('assigned', { assigneeId: technician.id });
    sendAway();
    expect(order()).toMatchObject({ unitId: world.unitB, status: 'open', assigneeId: null });
  });

  test('a finished order stays where the work was done, until it is reopened', () => {
    const { world, order, move, comment, start, sendAway } = workshop();
    start();
    comment();
    move('done');
    sendAway();
    expect(order().unitId).toBe(world.unitA);
    move('in_progress');
    expect(order()).toMatchObject({ unitId: world.unitB, assigneeId: null });
  });

  test.each([{ active: false }, { role: 'viewer' }, { unitIds: [] }])(
    'the assignee is taken off after %o',
    (change) => {
      const { world, technician, order, start } = workshop();
      start();
      world.must(['user update', technician.id, change]);
      expect(order()).toMatchObject({ status: 'in_progress', assigneeId: null });
    },
  );

  test.each([
    ['cancelled', ({ move }) => move('cancelled')],
    ['withdrawn', ({ world, id }) => world.must(['workOrder delete', id, {}])],
    ['moved', ({ sendAway }) => sendAway()],
  ])("the assignee's comments are kept after it was %s, and managers are told once", (cause, takeAway) => {
    const shop = workshop();
    const { world, technician, comment } = shop;
    shop.start();
    takeAway(shop);
    expect([comment().result, comment().result]).toEqual(['applied', 'applied']);
    expect(world.all('notice')).toMatchObject([{ cause, userId: technician.id, orderLabel: '#1 Leaking seal' }]);
    world.must(['notice delete', world.all('notice')[0].id, {}]);
    expect(world.all('notice')).toEqual([]);
  });

  test("a colleague's comment is kept only if it was made before the order left, and a stranger's never", () => {
    const { world, comment, sendAway } = workshop();
    const stranger = world.member('technician', []);
    const before = world.now;
    sendAway();
    expect(comment()).toEqual(refused('not found'));
    world.now = before;
    expect(comment().result).toBe('applied');
    world.now = before;
    expect(comment(stranger)).toEqual(refused('not found'));
  });
});

test("a person's own work lists what they have begun, then the most pressing, and nobody else's", () => {
  const { world, technician, start } = workshop();
  start();
  const add = (title, priority, assigneeId) =>
    world.add('workOrder', { title, priority, assigneeId, unitId: world.unitA });
  add('Squeaky door', 'low', technician.id);
  add('Gas smell', 'urgent', technician.id);
  add('Flood', 'urgent', world.admin.id);
  expect(ordersOf(world.all('workOrder'), technician.id).map(({ title }) => title)).toEqual([
    'Leaking seal',
    'Gas smell',
    'Squeaky door',
  ]);
});

import { expect, test } from 'vitest';
import { TestWorld } from '../../testing';
import { standingOf } from './users';

test('a unit is archived only when it is empty, and then takes nothing new', () => {
  const world = new TestWorld();
  const { unitA, unitB } = world;
  const asset = world.add('asset', { tag: '1', name: 'Desk', unitId: unitB });
  const order = world.add('workOrder', { title: 'Tap', unitId: unitB });
  expect(world.attempt(['unit archive', unitB, {}])).toMatchObject({
    reason: "Unit B can't be archived while it holds 1 asset, 1 unfinished order",
  });
  world.must(['asset move', asset.id, { fromUnitId: unitB, toUnitId: unitA, reason: 'Closing' }]);
  world.must(['workOrder status', order.id, { from: 'open', to: 'cancelled' }]);
  world.must(['unit archive', unitB, {}]);
  const openThere = () => world.attempt(['workOrder create', world.newId(), { title: 'Tap', unitId: unitB }]);
  expect(openThere()).toMatchObject({ reason: 'Unit B is archived' });
  world.must(['unit restore', unitB, {}]);
  expect(openThere().result).toBe('applied');
});

test('a unit that has lent an asset is archived only once the loan has ended', () => {
  const world = new TestWorld();
  const { unitA, unitB } = world;
  const { id } = world.add('asset', { tag: '1', name: 'Projector', unitId: unitB });
  world.must(['asset move', id, { fromUnitId: unitB, toUnitId: unitA, reason: 'Lent', returnBy: '2027-04-30' }]);
  expect(world.attempt(['unit archive', unitB, {}])).toMatchObject({
    reason: "Unit B can't be archived while it has 1 asset out on loan",
  });
  world.must(['asset loan', id, { returnBy: null }]);
  expect(world.attempt(['unit archive', unitB, {}]).result).toBe('applied');
});

test("a finished order can't be reopened into an archived unit", () => {
  const world = new TestWorld();
  const { id } = world.add('workOrder', { title: 'Tap', unitId: world.unitB, assigneeId: world.admin.id });
  world.add('comment', { workOrderId: id, text: 'Fixed' });
  world.must(['workOrder status', id, { from: 'assigned', to: 'in_progress' }]);
  world.must(['workOrder status', id, { from: 'in_progress', to: 'done' }]);
  world.must(['unit archive', world.unitB, {}]);
  expect(world.attempt(['workOrder status', id, { from: 'done', to: 'in_progress' }])).toMatchObject({
    reason: 'Unit B is archived',
  });
});

test('an invitation expires after 30 days, can be renewed, and leaves no address once withdrawn', () => {
  const world = new TestWorld();
  const { id } = world.add('user', { email: 'Someone@Example.org', role: 'technician' });
  const standing = () => standingOf(world.get('user', id), world.now);
  world.now = '2027-03-31T08:00:00.000Z';
  expect(standing()).toBe('invited');
  world.now = '2027-03-31T10:00:00.000Z';
  expect(standing()).toBe('expired');
  expect(world.attempt(['user join', id, {}], world.system).result).toBe('rejected');
  world.must(['user renew', id, {}]);
  expect(standing()).toBe('invited');
  world.must(['user delete', id, {}]);
  expect(JSON.stringify(world.source.get('user', id))).not.toMatch(/someone/i);
});

test('the last administrator can neither step down, leave nor be erased', () => {
  const world = new TestWorld();
  const { id } = world.admin;
  world.add('user', { email: 'invited@example.org', role: 'admin' });
  world.must(['user requestDeletion', id, {}]);
  const outcomes = [
    world.attempt(['user update', id, { role: 'manager' }]),
    world.attempt(['user update', id, { active: false }]),
    world.attempt(['user leave', id, {}]),
    world.attempt(['user erase', id, {}], world.system),
  ];
  for (const outcome of outcomes)
    expect(outcome).toMatchObject({ reason: 'An organisation must keep one active administrator' });
});

test('demoting yourself asks first, and demoting someone else does not', () => {
  const world = new TestWorld();
  const other = world.member('admin');
  expect(world.doubt(['user update', world.admin.id, { role: 'viewer' }])).toContain('your own role to Viewer');
  expect(world.doubt(['user update', world.admin.id, { displayName: 'Front desk', role: 'admin' }])).toBeNull();
  expect(world.doubt(['user update', other.id, { role: 'viewer' }])).toBeNull();
});

test("joining keeps the name that the administrator typed, and otherwise takes Google's", () => {
  const world = new TestWorld();
  const names = ['Night shift', undefined].map((displayName, at) => {
    const { id } = world.add('user', { email: `p${at}@example.org`, role: 'driver', displayName });
    world.must(['user join', id, { displayName: 'From Google' }], world.system);
    return world.get('user', id).displayName;
  });
  expect(names).toEqual(['Night shift', 'From Google']);
});

test('people rename and ask to delete only their own account', () => {
  const world = new TestWorld();
  const viewer = world.member('viewer');
  world.must(['user rename', viewer.id, { displayName: ' Front desk ' }], viewer);
  expect(world.get('user', viewer.id).displayName).toBe('Front desk');
  expect(world.attempt(['user rename', world.admin.id, { displayName: 'X' }], viewer).result).toBe('rejected');
  expect(world.attempt(['user requestDeletion', viewer.id, {}]).result).toBe('rejected');
});

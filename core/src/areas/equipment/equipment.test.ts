import { expect, test } from 'vitest';
import { TestWorld } from '../../testing';
import { expiringWarranties } from './lookups';
import { warrantyState, warrantyText } from './warranty';

function withBoiler() {
  const world = new TestWorld();
  const asset = world.add('asset', { tag: 'B1', name: 'Boiler', unitId: world.unitA });
  const boiler = world.add('equipment', {
    name: 'Boiler',
    unitId: world.unitA,
    assetId: asset.id,
    warrantyEnd: '2027-03-11',
  });
  const move = (id) =>
    world.must(['asset move', id, { fromUnitId: world.unitA, toUnitId: world.unitB, reason: 'Needed there' }]);
  return { world, asset, boiler, move };
}

test.each([
  [null, 'none', 'None recorded'],
  ['2027-02-28', 'expired', 'Ended on 28 February 2027'],
  ['2027-03-01', 'expiring', 'Ends today'],
  ['2027-03-31', 'expiring', 'Ends in 30 days, on 31 March 2027'],
  ['2027-04-01', 'valid', 'Until 1 April 2027'],
])('on 1 March, a warranty that ends on %s is %s', (warrantyEnd, state, text) => {
  expect(warrantyState({ warrantyEnd }, '2027-03-01')).toBe(state);
  expect(warrantyText({ warrantyEnd }, '2027-03-01')).toBe(text);
});

test('equipment, its plan and its open order move with the asset, from one technician to the other', () => {
  const { world, asset, boiler, move } = withBoiler();
  const plan = world.add('preventivePlan', {
    targetType: 'equipment',
    targetId: boiler.id,
    title: 'Service',
    intervalDays: 30,
    nextDueAt: '2027-03-02',
  });
  const [here, there] = [world.unitA, world.unitB].map((unit) => world.member('technician', [unit]));
  move(asset.id);
  expect(world.get('equipment', boiler.id).unitId).toBe(world.unitB);
  expect(world.all('workOrder').map(({ unitId }) => unitId)).toEqual([world.unitB]);
  const open = ['preventivePlan open', plan.id, { occurrence: plan.occurrence }];
  expect(world.attempt(open, here).reason).toBe('Plan not found');
  expect(world.attempt(open, there).result).toBe('applied');
});

test('an asset takes one piece of equipment, and cannot be deleted from under it', () => {
  const { world, asset, boiler } = withBoiler();
  const twin = ['equipment create', world.newId(), { name: 'Twin', unitId: world.unitA, assetId: asset.id }];
  expect(world.attempt(twin).reason).toBe('B1 is already linked to Boiler');
  expect(world.attempt(['asset delete', asset.id, {}]).reason).toMatch(/equipment/);
  world.must(['equipment update', boiler.id, { assetId: null }]);
  expect(world.attempt(['asset delete', asset.id, {}]).result).toBe('applied');
});

test('equipment registered on an asset that has moved meanwhile lands with it, and says so', () => {
  const { world, move } = withBoiler();
  const asset = world.add('asset', { tag: 'P1', name: 'Pump', unitId: world.unitA });
  move(asset.id);
  const id = world.newId();
  expect(
    world.attempt(['equipment create', id, { name: 'Pump', unitId: world.unitA, assetId: asset.id }]).notice,
  ).toMatch(/Unit B/);
  expect(world.get('equipment', id).unitId).toBe(world.unitB);
});

test('unlinked equipment changes unit only by getting an asset and moving that', () => {
  const { world, move } = withBoiler();
  const { id } = world.add('equipment', { name: 'Door', unitId: world.unitA, serial: 'S9' });
  const elsewhere = world.add('asset', { tag: 'X', name: 'Door', unitId: world.unitB });
  const assetId = world.newId();
  expect(world.attempt(['equipment update', id, { unitId: world.unitB }]).result).toBe('rejected');
  expect(world.attempt(['equipment update', id, { assetId: elsewhere.id }]).reason).toMatch(/is in Unit B/);
  expect(world.attempt(['equipment tag', id, { assetId, tag: 'b1' }]).reason).toMatch(/already taken/);
  world.must(['equipment tag', id, { assetId, tag: 'D1' }]);
  move(assetId);
  expect(world.get('asset', assetId)).toMatchObject({ name: 'Door', serial: 'S9' });
  expect(world.get('equipment', id)).toMatchObject({ assetId, unitId: world.unitB });
});

test('a technician registers and edits in their own units only, and never deletes', () => {
  const { world, boiler } = withBoiler();
  const technician = world.member('technician', [world.unitB]);
  const create = (unitId) =>
    world.attempt(['equipment create', world.newId(), { name: 'Fan', unitId }], technician).result;
  expect([create(world.unitA), create(world.unitB)]).toEqual(['rejected', 'applied']);
  expect(world.attempt(['equipment update', boiler.id, { name: 'Mine' }], technician).reason).toBe(
    'Equipment not found',
  );
  expect(world.attempt(['equipment delete', boiler.id, {}], technician).reason).toMatch(/may not/);
});

test('equipment with a history is disposed of, not deleted, and its warranty then leaves Home', () => {
  const { world, asset, boiler } = withBoiler();
  world.add('maintenanceRecord', { targetType: 'equipment', targetId: boiler.id });
  expect(world.attempt(['equipment delete', boiler.id, {}]).reason).toMatch(/history/);
  expect(expiringWarranties(world, '2027-03-01')).toHaveLength(1);
  world.must(['asset status', asset.id, { from: 'in_use', to: 'disposed', reason: 'Worn out' }]);
  expect(expiringWarranties(world, '2027-03-01')).toEqual([]);
});

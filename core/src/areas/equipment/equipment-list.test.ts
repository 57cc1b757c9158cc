import { expect, test } from 'vitest';
import { PumpWorld } from '../../testing/pump-world';
import { listEquipment, searchEquipment } from './equipment-list';

test('the list finds a machine by its tag, and sets apart those without a running plan and those disposed of', () => {
  const world = new PumpWorld();
  const add = (name, tag, fields) => {
    const { id } = world.add('equipment', { name, unitId: world.unitA, ...fields });
    const assetId = world.newId();
    world.must(['equipment tag', id, { assetId, tag }]);
    return assetId;
  };
  world.addPlan({ intervalDays: 30 });
  add('Boiler', 'EQ-7', { warrantyEnd: '2027-03-20' });
  world.must(['asset status', add('Lift', 'EQ-8'), { from: 'in_use', to: 'disposed', reason: 'Worn out' }]);

  const listed = listEquipment(world, world.viewpoint.today);
  const namesIn = (group) => listed.filter(({ groups }) => groups.includes(group)).map((each) => each.equipment.name);
  expect(['inService', 'unplanned', 'expiring', 'disposed'].map(namesIn)).toEqual([
    ['Boiler', 'Pump'],
    ['Boiler'],
    ['Boiler'],
    ['Lift'],
  ]);
  expect(searchEquipment(listed, 'eq-7')).toMatchObject([{ equipment: { name: 'Boiler' } }]);
});

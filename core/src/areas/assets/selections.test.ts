import { expect, test } from 'vitest';
import { TestWorld } from '../../testing';
import { assetsWithIds, deletionsOfMany, editsOfMany, type AssetChanges } from '.';

function town() {
  const world = new TestWorld();
  const add = (tag: string) => world.add('asset', { tag, name: 'Chair', unitId: world.unitA, extra: { Lot: tag } }).id;
  const ids = ['1', '2', '3'].map(add) as [string, string, string];
  const assets = () => assetsWithIds(world, ids);
  const move = (id: string) =>
    world.must(['asset move', id, { fromUnitId: world.unitA, toUnitId: world.unitB, reason: 'Needed' }]);
  return { world, ids, assets, move, edits: (changes: AssetChanges) => editsOfMany(assets(), changes).intents };
}

test('one op gives a selection the same values, and leaves its other fields alone', () => {
  const { world, assets, edits } = town();
  const intents = edits({ valueCents: 500, brand: 'Acme', extra: { Fund: 'Health' } });
  expect(intents).toHaveLength(1);
  world.must(intents[0]!);
  expect(assets()).toMatchObject(
    ['1', '2', '3'].map((Lot) => ({ name: 'Chair', valueCents: 500, brand: 'Acme', extra: { Lot, Fund: 'Health' } })),
  );
});

test('a room or a status chosen offline passes over an asset that has moved or changed since', () => {
  const { world, ids, assets, edits, move } = town();
  const [[room], [status]] = [edits({ location: 'Hall' }), edits({ status: 'storage' })];
  move(ids[0]);
  world.must(['asset status', ids[1], { from: 'in_use', to: 'repair' }]);
  expect(world.attempt(room!)).toMatchObject({ notice: '1 asset was left out. 1: The asset has left Unit A' });
  expect(world.attempt(status!)).toMatchObject({ notice: expect.stringContaining('2: Its status was changed') });
  expect(assets().map((asset) => `${asset.location} ${asset.status}`)).toEqual([
    'null storage',
    'Hall repair',
    'Hall storage',
  ]);
  expect(world.find('statusChange', 'parentId', ids[2])).toHaveLength(1);
});

test("a technician's edit changes only their own units' assets, and names no other", () => {
  const { world, ids, assets, edits, move } = town();
  move(ids[0]);
  const outcome = world.attempt(edits({ brand: 'Acme' })[0]!, world.member('technician', [world.unitA]));
  expect(outcome).toMatchObject({ notice: '1 asset was left out. Asset not found' });
  expect(assets().map(({ brand }) => brand)).toEqual([null, 'Acme', 'Acme']);
});

test('deleting a selection keeps what has a history or equipment, and is refused if nothing can go', () => {
  const { world, ids, assets, move } = town();
  move(ids[0]);
  world.add('equipment', { name: 'Lift', unitId: world.unitA, assetId: ids[1] });
  expect(world.attempt(deletionsOfMany(assets())[0]!)).toMatchObject({
    notice: '2 assets were left out. 1: An asset with history can only be disposed of',
  });
  expect(assets().map(({ tag }) => tag)).toEqual(['1', '2']);
  expect(world.attempt(deletionsOfMany(assets())[0]!).result).toBe('rejected');
});

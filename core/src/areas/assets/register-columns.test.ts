import { expect, test } from 'vitest';
import { orderNamed, sortedList } from '../../documents/list-columns';
import { TestWorld } from '../../testing';
import { assetsByTag, registerColumns, sortedRegister } from '.';

function register() {
  const world = new TestWorld();
  for (let at = 0; at < 250; at++) {
    const unitId = at % 2 ? world.unitA : world.unitB;
    const extra = { Colour: ['Red', 'blue', ''][at % 3] };
    world.add('asset', {
      tag: `T${(at * 7) % 250}`,
      name: `Chair ${at % 9}`,
      unitId,
      valueCents: at % 5 || null,
      extra,
    });
  }
  return world;
}

const tags = (assets) => assets.map(({ tag }) => tag).join();

test('in every order, an edited asset lands where a fresh sort would put it', () => {
  const world = register();
  const sorts = registerColumns(world).flatMap(({ id }) => [id, `-${id}`]);
  expect(registerColumns(world).at(-1).title).toBe('Colour');
  for (const [at, sort] of sorts.entries()) {
    const { id } = sortedRegister(world, sort)[at];
    world.must(['asset update', id, { name: `Chair ${at}`, valueCents: at % 4, extra: { Colour: 'RED' } }]);
    const afresh = sortedList(assetsByTag(world.all('asset')), orderNamed(registerColumns(world), sort));
    expect(tags(sortedRegister(world, sort)), sort).toBe(tags(afresh));
  }
});

test('the order by unit follows a unit that is renamed', () => {
  const world = register();
  expect(sortedRegister(world, 'unit')[0].unitId).toBe(world.unitA);
  world.must(['unit update', world.unitA, { name: 'Zoo' }]);
  expect(sortedRegister(world, 'unit')[0].unitId).toBe(world.unitB);
});

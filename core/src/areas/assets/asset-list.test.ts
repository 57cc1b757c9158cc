import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TestWorld } from '../../testing';
import { textSearch } from '../../values/text-search';
import { searchAssets, sortedRegister, type Asset } from '.';
import { keptSorted } from './kept-sorted';

const world = new TestWorld();
for (const asset of [
  { tag: 'A10', name: 'Cadeira', location: 'Salão', valueCents: 900 },
  { tag: 'a2', name: 'Écran', serial: 'XZ-77', valueCents: 10_000 },
  { tag: '00123', name: 'Desk', location: 'Room 10' },
  { tag: '99', name: 'desk', location: 'Room 2', valueCents: 0 },
]) {
  world.add('asset', { ...asset, unitId: world.unitA });
}
const tags = (assets: readonly Asset[]) => assets.map(({ tag }) => tag).join(' ');

test.each([
  ['tag', '99 00123 a2 A10'],
  ['name', 'A10 99 00123 a2'],
  ['room', '99 00123 A10 a2'],
  ['value', 'a2 A10 99 00123'],
  ['changed', '99 00123 a2 A10'],
])('the order "%s" reads numbers and accents as a person would', (order, expected) => {
  expect(tags(sortedRegister(world, order))).toBe(expected);
});

test('search finds a tag, name, serial or room, whatever the case and accents', () => {
  const found = ['0012', 'ECRAN', 'xz-7', 'salao cad'].map((query) => tags(searchAssets(world.all('asset'), query)));
  expect(found).toEqual(['00123', 'a2', 'a2', 'A10']);
});

test('a search stays right while its list gains, loses and changes items', () => {
  const edit = fc.tuple(fc.nat(8), fc.nat(2), fc.array(fc.constantFrom('oak', 'elm'), { maxLength: 3 }));
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const search = textSearch<{ name: string }>(({ name }) => [name]);
      let list: { name: string }[] = [];
      for (const [at, removed, names] of edits) {
        list = [...list.slice(0, at), ...names.map((name) => ({ name })), ...list.slice(at + removed)];
        expect(search(list, 'oak')).toEqual(list.filter(({ name }) => name === 'oak'));
      }
    }),
    { seed: 7 },
  );
});

test('a list that is kept sorted through any edits matches one sorted afresh', () => {
  const edit = fc.tuple(fc.nat(20), fc.nat(2), fc.array(fc.string({ maxLength: 2 }), { maxLength: 4 }));
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const sort = keptSorted<{ key: string }>(({ key }) => key);
      let list: { key: string }[] = [];
      for (const [at, removed, keys] of edits) {
        list = [...list.slice(0, at), ...keys.map((key) => ({ key })), ...list.slice(at + removed)];
        expect(sort(list).map(({ key }) => key)).toEqual(list.map(({ key }) => key).sort());
        expect(sort(list).every((item) => list.includes(item))).toBe(true);
      }
    }),
    { seed: 7 },
  );
});

test('one change to a long list is placed without looking at the others again', () => {
  let looks = 0;
  const sort = keptSorted<{ key: string }>(({ key }) => (looks++, key));
  const list = Array.from({ length: 1000 }, (_, at) => ({ key: String(at) }));
  sort(list);
  expect(sort([...list.slice(1), { key: 'z' }]).at(-1)).toEqual({ key: 'z' });
  expect(looks).toBe(1001);
});

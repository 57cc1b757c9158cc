import { expect, test } from 'vitest';
import { everyItem } from '../../records/query';
import { TestWorld } from '../../testing';
import { valueLabel } from '../describing';
import { equipmentList } from '../equipment';
import { registerTable } from '../spreadsheets';
import { ownFields, ownValue, registerList } from '.';

function town(fields: object = {}) {
  const world = new TestWorld();
  const { id } = world.add('asset', { tag: '1', name: 'Desk', unitId: world.unitA, ...fields });
  const edit = (extra: unknown) => world.attempt(['asset update', id, { extra } as never]);
  const names = () => ownFields(world).map(({ name }) => name);
  return { world, id, edit, names, extra: () => world.get('asset', id)?.extra };
}

test('an unknown name makes a field, an update changes only its names, and a blank clears', () => {
  const { edit, names, extra } = town({ extra: { Colour: 'Red', 'Invoice no.': ' 12 ', Unused: '' } });
  edit({ Fund: 'Health' });
  expect(extra()).toEqual({ Colour: 'Red', 'Invoice no.': '12', Fund: 'Health' });
  edit({ ' COLOUR': 'Blue', 'invoice  No.': ' ', fund: null });
  expect([extra(), names()]).toEqual([{ Colour: 'Blue' }, ['Colour', 'Invoice no.', 'Fund']]);
  edit({ colour: 'Green', Colour: '' });
  expect(extra()).toEqual({ Colour: 'Green' });
  edit({ Colour: '' });
  expect(extra()).toBeNull();
});

test('a wide register with long descriptions fits, and what cannot be stored is refused', () => {
  const long = 'x'.repeat(4000);
  const wide = Object.fromEntries(Array.from({ length: 80 }, (_, at) => [`Column ${at}`, long]));
  const { edit, names } = town({ name: long, notes: long, extra: wide });
  const tooWide = Object.fromEntries(Array.from({ length: 150 }, (_, at) => [`More ${at}`, 'x']));
  const bad = [['x'], 'x', { A: 1 }, { A: {} }, { ' ': 'x' }, { A: '\0' }, JSON.parse('{"__proto__":"x"}'), tooWide];
  expect(bad.map((each) => edit(each).result)).toEqual(bad.map(() => 'rejected'));
  expect(names()).toHaveLength(80);
});

test('names that every object has are ordinary fields', () => {
  const { world, extra } = town({ extra: { constructor: 'Acme', code: 'a', text: '{b}' } });
  const other = world.add('asset', { tag: '2', name: 'Desk', unitId: world.unitA, extra: { code: 'c' } });
  expect(ownValue(other, 'constructor')).toBeNull();
  expect(valueLabel(world, 'extra', extra())).toBe('constructor: Acme; code: a; text: {b}');
});

test('a renamed field keeps its values and still takes those sent under its old name; a removed one loses them', () => {
  const { world, edit, names, extra } = town({ extra: { Cor: 'Red', Fund: 'Health' } });
  const [colour, fund] = ownFields(world).map(({ id }) => id) as [string, string];
  expect(world.attempt(['assetField update', colour, { name: 'fund' }])).toMatchObject({ result: 'rejected' });
  world.must(['assetField update', colour, { name: 'Colour' }]);
  expect(extra()).toEqual({ Colour: 'Red', Fund: 'Health' });
  edit({ Cor: 'Blue' });
  world.must(['assetField delete', fund, {}]);
  expect([extra(), names()]).toEqual([{ Colour: 'Blue' }, ['Colour']]);

  for (const name of ['Cor', 'COLOUR']) world.must(['assetField create', world.newId(), { name }]);
  edit({ Cor: 'Verde', Fund: 'Schools' });
  expect([extra(), names()]).toEqual([{ Colour: 'Blue', Cor: 'Verde', Fund: 'Schools' }, ['Colour', 'Cor', 'Fund']]);
});

test('every field is searched and exported, and equipment is found by its asset', () => {
  const details = { condition: 'poor', brand: 'Acme', model: 'Z9', supplier: 'Desks Ltd', notes: 'Wobbles' };
  const { world, id } = town({ ...details, location: 'Attic', extra: { Fund: 'Saúde' } });
  world.add('asset', { tag: '2', name: 'Desk', unitId: world.unitA, condition: 'good' });
  world.add('equipment', { name: 'Lift', unitId: world.unitA, assetId: id });
  const tags = (words: string, filters = {}) =>
    everyItem(registerList(world, words, filters, '2027-03-01').shown).map(({ tag }) => tag);
  for (const words of ['acme z9', 'ltd', 'wobbles', 'saude', 'desk poor']) expect(tags(words)).toEqual(['1']);
  expect(tags('', { condition: 'good' })).toEqual(['2']);
  expect(equipmentList(world, 'acme attic saude', { group: 'inService' }, '2027-03-01').shown.total).toBe(1);

  const { columns, rows } = registerTable(world, world.all('asset'));
  const exported = Object.fromEntries(columns.map(({ title }, at) => [title, rows[0]?.[at]]));
  expect(exported).toMatchObject({ Condition: 'Poor', Brand: 'Acme', Model: 'Z9', Notes: 'Wobbles', Fund: 'Saúde' });
});

import { beforeEach, expect, test } from 'vitest';
import { assetsInRoom, roomChangesOf, roomsAmong, roomsIn } from '.';
import { TestWorld } from '../../testing';
import { everyItem } from '../../records';
import { registerList } from '../assets';

let world;

beforeEach(() => {
  world = new TestWorld();
});

const register = (tag, location, unitId = world.unitA) =>
  world.add('asset', { tag, name: 'Desk', unitId, location }).id;
const roomOf = (id) => world.get('asset', id).location;
const rename = (location, name) => ['unit renameRoom', world.unitA, { location, name }];
const historyOf = (id) =>
  roomChangesOf(world, id).map(({ fromLocation, toLocation, renamed }) => [fromLocation, toLocation, renamed]);
const toUnitB = (more = {}) => ({ fromUnitId: world.unitA, toUnitId: world.unitB, reason: 'Needed', ...more });

test('a room is spelled as its unit already does, wherever it is typed', () => {
  register('B1', 'Almoxarifado Técnico', world.unitB);
  const [first, second, third, fourth] = [' Sala  3', 'sala 3', 'Hall', null].map((room, at) =>
    register(`A${at}`, room),
  );
  world.must(['asset update', third, { location: 'SALA 3 ' }]);
  world.must(['asset updateMany', fourth, { assetIds: [fourth], location: 'sála 3' }]);
  expect([first, second, third, fourth].map(roomOf)).toEqual(Array(4).fill('Sala 3'));

  world.must(['asset move', first, toUnitB({ location: 'almoxarifado tecnico' })]);
  world.add('transfer', toUnitB({ assetIds: [second], location: 'sala 3' }));
  expect(roomsIn(world, world.unitB)).toEqual([
    { room: 'Almoxarifado Técnico', count: 2 },
    { room: 'sala 3', count: 1 },
  ]);
});

test('spellings that were stored side by side are listed and filtered as one room', () => {
  const stored = ['sala  3', 'Sala 3', 'Sala 3', 'Sala 10', ' ', null].map((location) => ({ location }));
  expect(roomsAmong(stored)).toEqual([
    { room: 'Sala 3', count: 3 },
    { room: 'Sala 10', count: 1 },
  ]);
  register('A1', 'Sala 3');
  register('A2', 'Sala 30');
  register('B1', 'sala 3', world.unitB);
  const tagsUnder = (filters) => everyItem(registerList(world, '', filters, '2027-03-01').shown).map(({ tag }) => tag);
  expect(tagsUnder({ room: 'SALA  3' })).toEqual(['A1', 'B1']);
  expect(tagsUnder({ room: 'SALA  3', unit: world.unitA })).toEqual(['A1']);
});

test("moving a room's contents shows in their history and is no movement, and passes over what has left", () => {
  const assetIds = ['A1', 'A2', 'A3'].map((tag) => register(tag, 'Hall'));
  const [stays, leaves, travels] = assetIds;
  world.must(['asset move', leaves, toUnitB()]);
  world.add('transfer', toUnitB({ assetIds: [travels], withReceipt: true }));
  const placing = ['unit placeAssets', world.unitA, { assetIds, location: 'Attic' }];
  expect(world.attempt(placing, world.member('technician', [world.unitB])).result).toBe('rejected');
  expect(world.attempt(placing).notice).toMatch(/^2 assets were left out/);
  world.must(placing);
  expect(assetIds.map(roomOf)).toEqual(['Attic', null, 'Hall']);
  expect(assetIds.map(historyOf)).toEqual([[['Hall', 'Attic', false]], [], []]);
  expect(world.find('assetMovement', 'assetId', stays)).toEqual([]);
});

test('a room is respelled, renamed and merged', () => {
  const [desk, chair] = [register('A1', 'sala 3'), register('A2', 'Lab')];
  expect(world.doubt(rename('sala 3', 'Sala 3'))).toBeNull();
  world.must(rename('sala 3', 'Sala 3'));
  expect([roomOf(desk), roomOf(register('A3', 'SALA 3')), historyOf(desk)]).toEqual(['Sala 3', 'Sala 3', []]);

  expect(world.doubt(rename('Sala 3', 'lab'))).toMatch(/The two will become one/);
  world.must(rename('Sala 3', 'lab'));
  expect(roomsIn(world, world.unitA)).toEqual([{ room: 'Lab', count: 3 }]);
  expect([historyOf(desk), historyOf(chair)]).toEqual([[['Sala 3', 'Lab', true]], []]);
  expect(world.attempt(rename('Sala 3', 'Lab')).result).toBe('conflict');

  world.must(rename('Lab', 'Sala 3'));
  expect(assetsInRoom(world, world.unitA, 'Sala 3')).toHaveLength(3);
});

test('what named a room before it was renamed follows it, and the old name is free afterwards', () => {
  const [lent, undone, edited] = ['A1', 'A2', 'A3'].map((tag) => register(tag, tag === 'A3' ? null : 'Hall'));
  register('A4', 'Hall');
  const sent = register('B1', null, world.unitB);
  const back = { fromUnitId: world.unitB, toUnitId: world.unitA, reason: 'Back' };
  world.must(['asset move', lent, toUnitB({ returnBy: '2027-04-01' })]);
  world.must(['asset move', undone, toUnitB()]);
  const transfer = world.add('transfer', { ...back, assetIds: [sent], withReceipt: true, location: 'Hall' });
  const offline = world.now;
  world.now = '2027-03-02T09:00:00.000Z';
  world.must(rename('Hall', 'Lobby'));
  world.must(rename('Lobby', 'Foyer'));

  world.must(['asset move', lent, back]);
  world.must(['asset reverse', undone, { movementId: world.get('asset', undone).lastMovementId }]);
  world.must(['transfer receive', transfer.id, { assetIds: [sent] }]);
  const { now } = world;
  world.now = offline;
  world.must(['asset update', edited, { location: 'hall' }]);
  world.now = now;
  expect([lent, undone, sent, edited].map(roomOf)).toEqual(Array(4).fill('Foyer'));
  expect(roomOf(register('A5', 'hall'))).toBe('hall');
});

test.each([false, true])('a whole unit can keep its rooms (with receipt: %s)', (withReceipt) => {
  register('B1', 'SALA 3', world.unitB);
  const assetIds = [register('A1', 'Sala 3'), register('A2', 'Hall'), register('A3', null)];
  const { id } = world.add('transfer', toUnitB({ assetIds, withReceipt, keepRooms: true, location: 'Store' }));
  if (withReceipt) world.must(['transfer receive', id, { assetIds }]);
  expect(assetIds.map(roomOf)).toEqual(['SALA 3', 'Hall', 'Store']);
});

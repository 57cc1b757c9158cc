import { beforeEach, expect, test } from 'vitest';
import { makeOp } from '../../commands';
import { TestWorld } from '../../testing';
import { correctionsOf, countDocument, countIdFor, findingNote, findingsOf, scansAnew } from '.';

let world, assets, id, technician, unitC;

beforeEach(() => {
  world = new TestWorld();
  unitC = world.add('unit', { name: 'Unit C' }).id;
  technician = world.member('technician', [world.unitA]);
  assets = {};
  for (const tag of ['A1', 'A2', 'A3', 'A4', 'A5', 'B1', 'B2']) register(tag, tag < 'B' ? world.unitA : world.unitB);
  id = countIdFor(world, world.unitA);
  world.must(['stocktake create', id, { unitId: world.unitA }], technician);
});

function register(tag, unitId) {
  assets[tag] = world.add('asset', { tag, name: 'Desk', unitId, location: 'Room 1', valueCents: 5000 });
}
const count = () => world.get('stocktake', id);
const scan = (...codes) => world.must(['stocktake scan', id, { codes }], technician);
const close = () => world.must(['stocktake close', id, {}]);
const accept = (...tags) => world.attempt(['stocktake accept', id, { assetIds: tags.map((tag) => assets[tag].id) }]);
const unitOf = (tag) => world.get('asset', assets[tag].id).unitId;
const move = (tag, toUnitId) =>
  world.must(['asset move', assets[tag].id, { fromUnitId: unitOf(tag), toUnitId, reason: 'Needed' }]);
const dispose = (tag) =>
  world.must(['asset status', assets[tag].id, { from: 'in_use', to: 'disposed', reason: 'Old' }]);

function result() {
  const outcomes = {};
  for (const { outcome, tag, code } of findingsOf(world, count())) (outcomes[outcome] ??= []).push(tag ?? code);
  for (const tags of Object.values(outcomes)) tags.sort();
  return outcomes;
}

/** Runs something as if it had been done offline at an earlier time. */
function madeAt(time, act) {
  const { now } = world;
  world.now = time;
  act();
  world.now = now;
}

test('of 5 assets, 3 are scanned (one twice) with 1 of another unit and 1 unknown code', () => {
  scan('A1', 'a2 ', 'A3');
  scan(assets.A1.qrValue, 'B1', 'Mystery-7');
  const expected = { found: ['A1', 'A2', 'A3'], missing: ['A4', 'A5'], misplaced: ['B1'], unknown: ['Mystery-7'] };
  expect(result()).toEqual(expected);
  close();
  expect(result()).toEqual(expected);
  move('A4', unitC);
  expect(result()).toEqual(expected);
});

test('a misplaced asset moves only when a manager accepts it, and its history cites the count', () => {
  world.must(['stocktake scan', id, { codes: ['B1'], location: 'Hall' }], technician);
  expect(accept('B1')).toMatchObject({ reason: 'Close the count first' });
  close();
  expect(unitOf('B1')).toBe(world.unitB);
  expect(world.attempt(['stocktake accept', id, { assetIds: [assets.B1.id] }], technician).result).toBe('rejected');
  expect(accept('B1').result).toBe('applied');
  expect(world.find('assetMovement', 'assetId', assets.B1.id)).toMatchObject([
    { toUnitId: world.unitA, toLocation: 'Hall', stocktakeId: id, reason: 'Found in count #1 of Unit A' },
  ]);
  expect(accept('B1').result).toBe('conflict');
  expect(accept('A1').result).toBe('conflict');
  expect(world.attempt(['stocktake delete', id, {}]).reason).toMatch(/Moves cite this count/);
});

test('what came or went during the count is neither missing nor misplaced', () => {
  scan('A1', 'A2', 'B1');
  move('A1', unitC);
  move('A3', unitC);
  dispose('A2');
  move('B1', world.unitA);
  move('B2', world.unitA);
  register('N1', world.unitA);
  const transfer = { fromUnitId: world.unitA, toUnitId: unitC, reason: 'Sent', withReceipt: true };
  world.add('transfer', { ...transfer, assetIds: [assets.A4.id] });
  close();
  expect(result()).toEqual({ found: ['B1'], missing: ['A5'], moved: ['A1', 'A2', 'A4', 'B2', 'N1'] });
  expect(correctionsOf(world, count(), findingsOf(world, count()))).toEqual([]);
});

test('a scan that syncs after its asset has moved away is not misplaced, but a later scan of it is', () => {
  const beforeTheMove = world.now;
  scan('A2');
  move('A1', unitC);
  madeAt(beforeTheMove, () => scan('A1'));
  expect(result().moved).toEqual(['A1']);
  scan('A1');
  expect(result().misplaced).toEqual(['A1']);
});

test('a correction never undoes a later move or revives a disposed asset, and the others still go through', () => {
  dispose('A1');
  scan('A1', 'B1', 'B2');
  close();
  move('B2', unitC);
  expect(accept('A1', 'B1', 'B2').notice).toBe(
    "2 assets were not moved. A1: A disposed asset can't be moved. B2: The asset has been moved since it was scanned",
  );
  expect([unitOf('B1'), unitOf('B2')]).toEqual([world.unitA, unitC]);
});

test('scans made offline before the closing are added to it, and later ones are turned down', () => {
  const whileOpen = world.now;
  scan('A1');
  close();
  madeAt(whileOpen, () => scan(assets.A1.qrValue, 'A2', assets.A2.qrValue, 'B1'));
  expect(result()).toEqual({ found: ['A1', 'A2'], missing: ['A3', 'A4', 'A5'], misplaced: ['B1'] });
  expect(world.attempt(['stocktake scan', id, { codes: ['A3'] }], technician).result).toBe('conflict');
});

test('an unknown code that is then registered counts as found', () => {
  scan('N1');
  register('N1', world.unitA);
  expect(result()).toMatchObject({ found: ['N1'] });
  expect(result().unknown).toBeUndefined();
});

test("people take back their own scans, and managers anyone's", () => {
  scan('A1', assets.A1.qrValue, 'typo');
  const colleague = world.member('technician', [world.unitA]);
  expect(world.attempt(['stocktake unscan', id, { code: 'A1' }], colleague).result).toBe('rejected');
  world.must(['stocktake unscan', id, { code: 'A1' }], technician);
  world.must(['stocktake unscan', id, { code: 'typo' }]);
  expect(Object.keys(result())).toEqual(['missing']);
  scan('A1');
  expect(result().found).toEqual(['A1']);
});

test('a unit has one open count, which only its own people and the office see', () => {
  const start = (countId, actor) => world.attempt(['stocktake create', countId, { unitId: world.unitA }], actor).result;
  expect([start(countIdFor(world, world.unitA)), start(world.newId())]).toEqual(['applied', 'conflict']);
  for (const outsider of [world.member('technician', [world.unitB]), world.member('viewer')]) {
    expect(world.attempt(['stocktake scan', id, { codes: ['A1'] }], outsider).result).toBe('rejected');
  }
  expect(world.attempt(['stocktake close', id, {}], technician).result).toBe('rejected');
  close();
  expect(start(countIdFor(world, world.unitA))).toBe('applied');
  expect(world.all('stocktake').map(({ number }) => number)).toEqual([1, 2]);
});

test('a count that was deleted starts again empty', () => {
  scan('A1');
  world.must(['stocktake delete', id, {}]);
  world.must(['stocktake create', countIdFor(world, world.unitA), { unitId: world.unitA }]);
  expect(result()).toEqual({ missing: ['A1', 'A2', 'A3', 'A4', 'A5'] });
});

test('the export lists every finding, the missing ones first', () => {
  scan('A1', 'A2', 'A3', 'A4', 'B1', 'X');
  close();
  const { title, tables } = countDocument(world, count(), world.get('organisation', world.admin.orgId));
  expect(title).toBe('Count #1: Unit A');
  expect(tables[0].rows.map((row) => [row[0], row[1], row[5], row[8]])).toEqual([
    ['Missing', 'A5', 5000, null],
    ['Misplaced', 'B1', null, 'Listed under Unit B'],
    ['Unknown', 'X', null, 'No asset has this code'],
    ...['A1', 'A2', 'A3', 'A4'].map((tag) => ['Found', tag, 5000, null]),
  ]);
});

test('a correction that is undone says so', () => {
  scan('B1');
  close();
  accept('B1');
  world.must(['asset reverse', assets.B1.id, { movementId: world.get('asset', assets.B1.id).lastMovementId }]);
  const line = findingsOf(world, count()).find(({ tag }) => tag === 'B1');
  expect(findingNote(world, count(), line)).toBe('The correction was undone, back to Unit B');
  expect(correctionsOf(world, count(), [line])).toEqual([]);
});

test.each(['close', 'delete'])('scans made after a manager chose to %s the count join the next one', (ending) => {
  const first = id;
  const other = world.newId();
  world.must([`stocktake ${ending}`, first, {}]);
  const late = ['stocktake scan', first, { codes: ['A1'] }];
  expect(world.attempt(late, technician).result).toBe('conflict');
  expect(world.attempt(late, world.member('technician', [unitC]))).toMatchObject({ reason: 'Count not found' });

  world.must(['stocktake create', (id = other), { unitId: world.unitA }]);
  world.must(late, technician);
  expect(result().found).toEqual(['A1']);
});

test('a count started offline joins the one that is open, or follows the one that has closed', () => {
  const start = (countId) => world.must(['stocktake create', countId, { unitId: world.unitA, orJoin: true }]);
  const scanIn = (countId, code) => world.must(['stocktake scan', countId, { codes: [code], unitId: world.unitA }]);
  const unheardOf = world.newId();
  start(unheardOf);
  scanIn(unheardOf, 'A1');
  expect(result().found).toEqual(['A1']);

  close();
  const closed = id;
  start(closed);
  scanIn(closed, 'A2');
  id = countIdFor(world, world.unitA);
  expect([count().number, result().found]).toEqual([2, ['A2']]);
});

test('scans that found no count can be put into a new one', () => {
  world.must(['stocktake delete', id, {}]);
  const stranded = ['A1', 'A2'].map((code) => makeOp(['stocktake scan', id, { codes: [code] }], '', world.now));
  for (const intent of scansAnew(world, stranded)) world.must(intent, technician);
  expect(result().found).toEqual(['A1', 'A2']);
});

import { beforeEach, describe, expect, test } from 'vitest';
import { campaignDocument, campaignResult, countIdFor, findingsOf, isMissing, roomCorrectionsOf } from '.';
import { auditedChange } from '../../commands';
import { TestWorld } from '../../testing';
import { assetByCode } from '../assets';

let world, ids, unitA, unitB, unitC;

beforeEach(() => {
  world = new TestWorld();
  ({ unitA, unitB } = world);
  unitC = world.add('unit', { name: 'Unit C' }).id;
  ids = {};
  for (const tag of ['A1', 'A2', 'A3', 'B1']) register(tag, tag < 'B' ? unitA : unitB);
});

function register(tag, unitId = unitA) {
  ids[tag] = world.add('asset', { tag, name: 'Desk', unitId, location: 'Hall', valueCents: 5000 }).id;
}
const asset = (tag) => world.get('asset', ids[tag]);
const missingTags = () => Object.keys(ids).filter((tag) => isMissing(asset(tag)));
const scan = (id, codes, more = {}) => world.must(['stocktake scan', id, { codes, ...more }]);
const close = (id) => world.must(['stocktake close', id, {}]);
const move = (tag, toUnitId) =>
  world.must(['asset move', ids[tag], { fromUnitId: asset(tag).unitId, toUnitId, reason: 'Needed' }]);

function start(unitId, ...codes) {
  const id = countIdFor(world, unitId);
  world.must(['stocktake create', id, { unitId }]);
  if (codes.length > 0) scan(id, codes);
  return id;
}

function madeAt(time, act) {
  const { now } = world;
  world.now = time;
  act();
  world.now = now;
}

describe('what a count leaves on the register', () => {
  test('closing stamps what was scanned, with no audit entry, and marks the rest as missing', () => {
    const id = start(unitA);
    const scannedAt = world.now;
    scan(id, ['A1', 'B1']);
    expect(asset('A1').lastSeenAt).toBeNull();
    const { writes } = world.attempt(['stocktake close', id, {}]);
    expect(['A1', 'B1', 'A2'].map((tag) => asset(tag).lastSeenAt)).toEqual([scannedAt, scannedAt, null]);
    expect(missingTags()).toEqual(['A2', 'A3']);
    const audited = writes.flatMap((write) => (write.entity === 'asset' && auditedChange(write)?.entityId) || []);
    expect(audited).toEqual([ids.A2, ids.A3]);
  });

  test.each([
    ['a later count', () => close(start(unitA, 'A1', 'A2', 'A3'))],
    ['a count of another unit', () => close(start(unitC, 'A3'))],
    ['a move', () => move('A3', unitB)],
    ['someone saying so', () => world.must(['asset found', ids.A3, {}], world.member('technician', [unitA]))],
    ['deleting the count', (id) => world.must(['stocktake delete', id, {}])],
  ])('a missing asset is found by %s', (_, finding) => {
    const id = start(unitA, 'A1', 'A2');
    close(id);
    expect(missingTags()).toEqual(['A3']);
    finding(id);
    expect(missingTags()).toEqual([]);
  });

  test('it stays missing until it is received, and is missing again if its write-off is reversed', () => {
    close(start(unitA, 'A1'));
    const sending = { fromUnitId: unitA, toUnitId: unitB, reason: 'Sent', withReceipt: true, assetIds: [ids.A2] };
    const transfer = world.add('transfer', sending);
    world.add('writeOff', { assetIds: [ids.A3], reason: 'Lost' });
    expect(missingTags()).toEqual(['A2']);
    world.must(['transfer receive', transfer.id, { assetIds: [ids.A2] }]);
    world.must(['asset reinstate', ids.A3, { reason: 'Too soon' }]);
    expect(missingTags()).toEqual(['A3']);
  });

  test('it is not missing again if a count came across it while it was written off', () => {
    close(start(unitA, 'A1', 'A2'));
    world.add('writeOff', { assetIds: [ids.A3], reason: 'Lost' });
    close(start(unitA, 'A1', 'A2', 'A3'));
    world.must(['asset reinstate', ids.A3, { reason: 'It turned up' }]);
    expect(missingTags()).toEqual([]);
  });

  test('it stays missing when its whole unit is moved on paper, until it is seen there', () => {
    close(start(unitA, 'A1', 'A2'));
    world.add('transfer', { fromUnitId: unitA, toUnitId: unitC, reason: 'Merged', assetIds: [ids.A1, ids.A2, ids.A3] });
    expect(missingTags()).toEqual(['A3']);
    close(start(unitC, 'A1', 'A2', 'A3'));
    expect(missingTags()).toEqual([]);
  });

  test('deleting a count leaves missing what a later count missed too', () => {
    const first = start(unitA, 'A1', 'A2');
    close(first);
    const second = start(unitA, 'A1', 'A2');
    close(second);
    world.must(['stocktake delete', first, {}]);
    expect(missingTags()).toEqual(['A3']);
    world.must(['stocktake delete', second, {}]);
    expect(missingTags()).toEqual([]);
  });

  test('a scan that arrives after the closing stamps its asset, but does not outweigh a later count', () => {
    const first = start(unitA, 'A1');
    const offline = world.now;
    world.now = '2027-03-02T09:00:00.000Z';
    close(first);
    madeAt(offline, () => scan(first, ['A1', 'A2'], { condition: 'poor' }));
    expect([asset('A1').condition, asset('A2')]).toMatchObject(['poor', { lastSeenAt: offline, condition: 'poor' }]);
    expect(missingTags()).toEqual(['A3']);

    close(start(unitA, 'A1', 'A2'));
    madeAt(offline, () => scan(first, ['A3']));
    expect(missingTags()).toEqual(['A3']);
  });

  test('a condition survives another scan of the asset, and reaches the register at the closing', () => {
    const id = start(unitA, 'A1', 'A2');
    world.must(['asset update', ids.A2, { condition: 'good' }]);
    scan(id, ['A1'], { condition: 'fair' });
    scan(id, ['A1', asset('A1').qrValue]);
    expect(asset('A1').condition).toBeNull();
    close(id);
    expect([asset('A1').condition, asset('A2').condition]).toEqual(['fair', 'good']);
  });

  test('a room is corrected only when asked, and not over a later change', () => {
    register('A4');
    const id = start(unitA);
    scan(id, ['A1'], { location: 'hall ' });
    scan(id, ['A2', 'A3', 'A4'], { location: 'Attic' });
    close(id);
    world.must(['asset update', ids.A3, { location: 'Cellar' }]);
    const count = world.get('stocktake', id);
    expect(roomCorrectionsOf(world, count, findingsOf(world, count)).sort()).toEqual([ids.A2, ids.A4].sort());
    const correcting = ['stocktake correctRooms', id, { assetIds: [ids.A2, ids.A3] }];
    expect(world.attempt(correcting).notice).toMatch(/^1 asset was left out/);
    expect(['A1', 'A2', 'A3', 'A4'].map((tag) => asset(tag).location)).toEqual(['Hall', 'Attic', 'Cellar', 'Hall']);
    expect(world.attempt(correcting).result).toBe('conflict');
  });
});

test('a code that differs only by leading zeros finds its asset when just one fits', () => {
  for (const tag of ['00123', '45', '07', '007', '0099']) register(tag);
  world.must(['asset update', ids['0099'], { tag: 'NEW-99' }]);
  const found = (code) => assetByCode(world, code)?.tag;
  expect(['123', '0000123', '0045', '07', '99'].map(found)).toEqual(['00123', '00123', '45', '07', 'NEW-99']);
  expect(['7', '0007', '1230', '0', ''].map(found)).toEqual(Array(5).fill(undefined));
  const id = start(unitA, '123', '00123', '7');
  const scanned = findingsOf(world, world.get('stocktake', id)).filter(({ seenAt }) => seenAt);
  expect(scanned.map(({ tag, outcome }) => [tag, outcome])).toEqual([
    ['00123', 'found'],
    [null, 'unknown'],
  ]);
});

describe('a campaign', () => {
  let campaignId;
  beforeEach(() => {
    campaignId = world.add('campaign', { name: 'Inventory 2027', unitIds: [unitA, unitB, unitC] }).id;
  });
  const result = () => campaignResult(world, world.get('campaign', campaignId));
  const lines = () => result().lines.map(({ outcome, tag, code, since }) => [outcome, tag ?? code, since]);

  test('shows how far each unit is, and what is under way is not missing yet', () => {
    close(start(unitA, 'A1', 'X'));
    start(unitB);
    expect(result().units).toMatchObject([
      { progress: 'closed', found: 1, missing: 2, unknown: 1 },
      { progress: 'open', toFind: 1, missing: 0 },
      { progress: 'notStarted' },
    ]);
    world.must(['asset found', ids.A2, {}]);
    expect(lines()).toEqual([
      ['missing', 'A2', 'seen'],
      ['missing', 'A3', null],
      ['unknown', 'X', null],
    ]);
  });

  test.each([
    ['the finder counts first', (a, b) => [close(b()), close(a())]],
    ['the finder counts last', (a, b) => [close(a()), close(b())]],
    ['the finder starts first and closes last', (a, b) => [b(), a()].reverse().forEach(close)],
  ])('an asset that one unit misses and another finds is found, when %s', (_, counting) => {
    counting(
      () => start(unitA, 'A1'),
      () => start(unitB, 'B1', 'A2'),
    );
    expect(result().totals).toEqual({ found: 3, elsewhere: 1, missing: 1, unknown: 0, toFind: 0 });
    expect(missingTags()).toEqual(['A3']);
    const organisation = world.get('organisation', world.admin.orgId);
    const { tables } = campaignDocument(world, world.get('campaign', campaignId), result(), organisation);
    expect(tables[1].rows).toEqual([
      ['Missing', 'A3', 'Desk', 'Unit A', 'Hall', 5000, null],
      ['Found elsewhere', 'A2', 'Desk', 'Unit A', 'Hall', 5000, 'Scanned in Unit B'],
    ]);
  });

  test('an asset that moves between two counts is counted once, by the later', () => {
    close(start(unitA, 'A1', 'A2', 'A3'));
    move('A1', unitB);
    move('A2', unitB);
    close(start(unitB, 'B1', 'A1'));
    expect(result().totals).toMatchObject({ found: 3, missing: 1 });
    expect([lines(), missingTags()]).toEqual([[['missing', 'A2', null]], ['A2']]);
  });

  test('a second count of a unit replaces the first, and those after the closing are no part of it', () => {
    close(start(unitA, 'A1', 'A2'));
    const again = start(unitA, 'A1', 'A3');
    expect(world.attempt(['campaign close', campaignId, {}]).reason).toBe('First close the count that is under way');
    close(again);
    world.must(['campaign close', campaignId, {}]);
    expect(missingTags()).toEqual(['A2']);
    close(start(unitB));
    expect(lines()).toEqual([['missing', 'A2', null]]);
  });

  test('takes in earlier counts only from its first day', () => {
    close(start(unitA));
    world.now = '2027-03-09T09:00:00.000Z';
    campaignId = world.add('campaign', { name: 'Late', unitIds: [unitA] }).id;
    expect(result().units[0].progress).toBe('notStarted');
    expect(world.attempt(['campaign update', campaignId, { from: '2027-03-10' }]).result).toBe('rejected');
    world.must(['campaign update', campaignId, { from: '2027-03-01' }]);
    expect(result().units[0].progress).toBe('closed');
  });
});

import { beforeEach, expect, test } from 'vitest';
import { findAnything, prepareSearch, SEARCH_KINDS, wordsForList } from '.';
import { TestWorld } from '../../testing/test-world';
import { registerList } from '../assets';

const TODAY = '2027-03-01';
let world: TestWorld;
beforeEach(() => void (world = new TestWorld()));

const find = (typed, kinds = SEARCH_KINDS) => findAnything(world, typed, kinds, TODAY);
const titles = (typed) => find(typed).hits.map(({ title }) => title);
const asset = (tag, name, more = {}) => world.add('asset', { tag, name, unitId: world.unitA, ...more });
const order = (title) => world.add('workOrder', { title, unitId: world.unitA });

test('every kind is found by its words, and a paper by its kind and number', () => {
  const { unitA: unitId, unitB: toUnitId } = world;
  const [desk, lamp] = [asset('D-7', 'Desk').id, asset('L-8', 'Lamp').id];
  const boiler = world.add('equipment', { name: 'Boiler', unitId });
  const routine = { title: 'Descale', intervalMonths: 6, nextDueAt: '2027-08-01' };
  world.add('preventivePlan', { targetType: 'equipment', targetId: boiler.id, ...routine });
  world.add('vehicle', { plate: 'BUS-404', unitId });
  world.add('contract', { supplierName: 'Roofing Ltd', originalValueCents: 100 });
  world.add('handover', { custodianId: world.add('custodian', { name: 'João' }).id, assetIds: [desk] });
  world.add('transfer', { fromUnitId: unitId, toUnitId, reason: 'Flood', assetIds: [desk] });
  world.add('writeOff', { assetIds: [lamp], reason: 'Broken' });
  world.add('moveRequest', { toUnitId: unitId, reason: 'Ten stools' }, world.member('technician', [unitId]));
  world.add('stocktake', { unitId });
  order('Leaking tap');
  Array.from(prepareSearch(world, SEARCH_KINDS, TODAY));
  const searches = {
    unit: ['unit b'],
    custodian: ['JOAO'],
    user: ['technician'],
    equipment: ['boiler'],
    vehicle: ['bus404', 'BUS-404'],
    asset: ['desk', 'd-7'],
    contract: ['roof'],
    workOrder: ['leak', 'order 1', '#1'],
    preventivePlan: ['boiler desc'],
    transfer: ['flood', 'transf 1'],
    moveRequest: ['stools', 'request #1'],
    handover: ['handover 1'],
    writeOff: ['broken', 'write-off 1'],
    stocktake: ['count 1', 'count unit a'],
  };
  for (const kind of SEARCH_KINDS)
    for (const typed of searches[kind]) expect(find(typed).hits[0]?.kind, typed).toBe(kind);
  expect(titles('boiler')).toEqual(['Boiler', 'Descale']);
  expect(find('roof', ['asset', 'unit'])).toMatchObject({ hits: [], totals: [] });
});

test('a label, a tag with any zeros and a serial number each come first, whatever looks like them', () => {
  for (let at = 10; at < 30; at++) asset(`000${at}`, `Model 1 SN-9${at}`);
  const { id, qrValue } = asset('0001', 'Piano', { serial: 'SN-9' });
  order('Leaking tap');
  for (const code of [qrValue, qrValue.toUpperCase(), '0001', '1', ' 0000001 ', 'sn-9']) {
    expect(find(code).hits[0]?.id, code).toBe(id);
    expect(find(code).isUnsureCode, code).toBe(false);
  }
  expect(titles('1')[1]).toBe('#1 Leaking tap');
});

test('a code that is only part of another, or that two records have, is not taken for either', () => {
  asset('12345', 'Piano', { serial: 'X9' });
  asset('777', 'Harp', { serial: 'X9' });
  order('Leaking tap');
  for (const code of ['1234', 'X9', '001']) expect(find(code).isUnsureCode, code).toBe(true);
  expect(titles('1234')).toEqual(['Piano']);
});

test('a whole word in a name comes before its start, a note and a part, and what is current before what is past', () => {
  asset('A1', 'Helpdesk sign');
  asset('A2', 'Lamp', { notes: 'On the desk' });
  world.add('writeOff', { assetIds: [asset('A3', 'Old desk').id], reason: 'Broken' });
  asset('A4', 'Desktop');
  asset('A5', 'Oak desk');
  const found = find('desk', ['asset']).hits.map(({ title }) => title);
  expect(found).toEqual(['Oak desk', 'Desktop', 'Old desk', 'Lamp', 'Helpdesk sign']);
});

test("many of one kind leave room for the others, the newest first, and the totals are the lists' own", () => {
  const assetIds = Array.from({ length: 20 }, (_, at) => asset(`C${at}`, 'Chair').id);
  for (let at = 0; at < 12; at++) order('Mend the chairs');
  expect(titles('chair')).toEqual([...Array(5).fill('Chair'), ...[12, 11, 10].map((n) => `#${n} Mend the chairs`)]);
  world.add('handover', { custodianId: world.add('custodian', { name: 'Bo' }).id, assetIds: assetIds.slice(0, 4) });
  expect(find('chair bo').totals).toEqual([['asset', 4]]);
  expect(registerList(world, 'chair bo', {}, TODAY).total).toBe(4);
});

test("an order is found by its unit's new name, and no longer by the old one", () => {
  order('Leaking tap');
  expect(titles('tap unit')).toHaveLength(1);
  world.must(['unit update', world.unitA, { name: 'Library' }]);
  expect([titles('tap unit'), titles('tap libr')]).toEqual([[], ['#1 Leaking tap']]);
});

test('an order that has left the device is asked for as its list would find it', () => {
  const asked = ['order 12', 'pump 12', '12'].map((typed) => wordsForList('workOrder', typed));
  expect(asked).toEqual(['#12', 'pump 12', '12']);
});

import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newId, startStandIn } from '../testing';
import { importingTown } from '../testing/importing-town';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.stop());

const TAGS = ['T1', 'T2', 'T3'];
const VALUES = {
  Name: ['Desk', 'Lamp', 'Saw'],
  Unit: ['Unit A', 'Unit B', 'Unit C'],
  Room: ['Loft', 'Hall', 'Lab'],
  Status: ['in_use', 'storage', 'repair'],
  Custodian: ['First Keeper', 'Second Keeper', 'Third Keeper'],
  Colour: ['Red', 'Blue', 'Green'],
};
const COLUMNS = Object.keys(VALUES);
const OF_THE_UNIT = ['Room', 'Custodian'];
const statuses = Object.fromEntries(VALUES.Status.map((status) => [status, status]));

const cell = fc.record({ tag: fc.constantFrom(...TAGS), column: fc.constantFrom(...COLUMNS), choice: fc.nat(2) });
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ byHand: cell }) },
  { weight: 3, arbitrary: fc.record({ inFile: fc.array(cell, { maxLength: 4 }), undoneAtOnce: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ undoing: fc.nat() }) },
);

async function registerOf({ admin }) {
  const db = await admin.records();
  const rowOf = ({ name, unitId, location, status, custodianId, extra }) => ({
    Name: name,
    Unit: db.get('unit', unitId).name,
    Room: location,
    Status: status,
    Custodian: custodianId && db.get('custodian', custodianId).name,
    Colour: extra?.Colour,
  });
  return Object.fromEntries(db.all('asset').map((asset) => [asset.tag, rowOf(asset)]));
}

async function editByHand({ admin, asset }, tag, column, value) {
  const [db, { id, unitId, status }] = [await admin.records(), await asset(tag)];
  const named = (entity) => db.all(entity).find(({ name }) => name === value)?.id;
  const intents = {
    Name: ['asset update', id, { name: value }],
    Unit: ['asset move', id, { fromUnitId: unitId, toUnitId: named('unit'), reason: 'Needed' }],
    Room: ['asset update', id, { location: value }],
    Status: ['asset status', id, { from: status, to: value }],
    Custodian: ['handover create', newId(), { custodianId: named('custodian'), assetIds: [id] }],
    Colour: ['asset update', id, { extra: { Colour: value } }],
  };
  await admin.must(intents[column]);
}

async function live(steps) {
  const town = await importingTown(server);
  await town.admin.add('unit', { name: 'Unit C' });
  for (const name of VALUES.Custodian) await town.admin.add('custodian', { name });
  const firstRow = () => Object.fromEntries(COLUMNS.map((column) => [column, VALUES[column][0]]));
  const file = { T1: firstRow(), T2: firstRow() };
  const rows = () => Object.entries(file).map(([tag, row]) => [tag, ...Object.values(row)]);
  const said = new Set();
  function send(options) {
    for (const [tag, ...values] of rows()) for (const value of values) said.add(tag + value);
    return town.send([['Tag', ...COLUMNS], ...rows()].join('\n'), { statuses, ...options });
  }
  const numbers = [(await send()).number];
  /** What people have set, and no file has come to agree with since. */
  let handwork = [];

  for (const { byHand, inFile, undoneAtOnce, undoing } of steps) {
    const before = await registerOf(town);
    if (byHand) {
      const { tag, column } = byHand;
      const value = VALUES[column][byHand.choice];
      if (!before[tag] || before[tag][column] === value) continue;
      await editByHand(town, tag, column, value);
      handwork = handwork.filter((each) => each.tag !== tag || each.column !== column);
      if (!said.has(tag + value)) handwork.push({ tag, column, value });
    } else if (inFile) {
      for (const { tag, column, choice } of inFile) (file[tag] ??= firstRow())[column] = VALUES[column][choice];
      let { number } = await send();
      const imported = await registerOf(town);
      if (number && undoneAtOnce) {
        expect((await town.undo(number)).stays).toEqual([]);
        expect(await registerOf(town)).toEqual(before);
        ({ number } = await send());
        expect(await registerOf(town)).toEqual(imported);
      }
      if (number) numbers.push(number);
      expect(await send()).toMatchObject({ unchanged: rows().length, number: undefined });
      handwork = handwork.filter(({ tag, column, value }) => file[tag][column] !== value);
    } else {
      const number = numbers[undoing % numbers.length];
      const { removed, restored, stays } = await town.undo(number, false);
      expect(await town.undo(number)).toMatchObject({ removed, restored, stays });
    }
    const after = await registerOf(town);
    const hasMoved = (tag) => before[tag].Unit !== after[tag].Unit && undoing === undefined;
    handwork = handwork.filter(({ tag, column }) => !(OF_THE_UNIT.includes(column) && hasMoved(tag)));
    for (const { tag, column, value } of handwork) expect(after[tag][column]).toBe(value);
  }
  await send({ overwrite: { conflicts: true, outdated: true } });
  expect(await registerOf(town)).toEqual(file);
}

test('no importing or undoing loses what a person did, and an undoing gives back the register as it was', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), live), {
    seed: 19,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 15),
    endOnFailure: true,
  }));

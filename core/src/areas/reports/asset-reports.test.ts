import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TestWorld } from '../../testing';
import { addDays, DAY_MS, toInstant } from '../../values/dates';
import { REPORTS } from './catalogue';

const report = (world, kind, from, to, more = {}) => {
  const { timeZone } = world.all('organisation')[0];
  const made = REPORTS[kind].compute(world, { from, to, ...more }, { timeZone, currency: 'EUR', today: to });
  return { ...made, tables: made.tables.map((table) => ({ ...table, rows: table.rows.slice() })) };
};
const totalsOf = ({ totals }) => totals.map(({ value }) => value);
const holders = (world, date) =>
  report(world, 'holdings', date, date).tables[1].rows.map(([tag, , unit]) => [tag, unit]);
const move = (world, { id }, toUnitId, more = {}, actor = world.admin) =>
  world.must(
    ['asset move', id, { fromUnitId: world.get('asset', id).unitId, toUnitId, reason: 'Needed', ...more }],
    actor,
  );
const dispose = (world, { id }) =>
  world.must(['asset status', id, { from: 'in_use', to: 'disposed', reason: 'Broken' }]);

test('an asset worth 500.00 that moves on 5 January is under A on 31 December, and out of A and into B in January', () => {
  const world = new TestWorld({ now: '2026-12-01T09:00:00.000Z' });
  const asset = world.add('asset', { tag: 'T1', name: 'Desk', unitId: world.unitA, valueCents: 50_000 });
  world.now = '2027-01-05T09:00:00.000Z';
  move(world, asset, world.unitB);

  expect(holders(world, '2026-12-31')).toEqual([['T1', 'Unit A']]);
  expect(holders(world, '2027-01-05')).toEqual([['T1', 'Unit B']]);
  const [, byValue] = report(world, 'ledger', '2027-01-01', '2027-01-31').tables;
  expect(byValue.rows).toEqual([
    ['Unit A', 50_000, 0, 0, 50_000, 0, 0],
    ['Unit B', 0, 0, 50_000, 0, 0, 50_000],
  ]);
  expect(byValue.totals).toEqual(['Total', 50_000, 0, 50_000, 50_000, 0, 50_000]);
});

test('an asset without a date of purchase, whose move is dated before its registration, is in the opening balance', () => {
  const world = new TestWorld({ now: '2027-01-06T09:00:00.000Z' });
  const asset = world.add('asset', { tag: 'T1', name: 'Desk', unitId: world.unitA, valueCents: 50_000 });
  move(world, asset, world.unitB, { movedAt: '2027-01-05' });
  expect(holders(world, '2026-12-31')).toEqual([['T1', 'Unit A']]);
  const [, byValue] = report(world, 'ledger', '2027-01-01', '2027-01-31').tables;
  expect(byValue.totals).toEqual(['Total', 50_000, 0, 50_000, 50_000, 0, 50_000]);
});

test.each([
  ['America/Sao_Paulo', 'Unit B'],
  ['UTC', 'Unit A'],
])("the year ends at the organisation's midnight: %s", (timeZone, holder) => {
  const world = new TestWorld({ timeZone, now: '2026-12-01T09:00:00.000Z' });
  const asset = world.add('asset', { tag: 'T1', name: 'Desk', unitId: world.unitA });
  world.now = '2027-01-01T02:00:00.000Z';
  move(world, asset, world.unitB);
  expect(holders(world, '2026-12-31')).toEqual([['T1', holder]]);
});

test('an asset is on the books from its purchase, its registration or its first move, whichever is first', () => {
  const world = new TestWorld();
  const register = (tag, more = {}) => world.add('asset', { tag, name: 'Desk', unitId: world.unitA, ...more });
  register('bought', { acquiredAt: '2020-06-01' });
  register('undated');
  move(world, register('moved', { acquiredAt: '2027-02-20' }), world.unitB, { movedAt: '2027-02-10' });
  expect(holders(world, '2020-05-31')).toEqual([]);
  expect(holders(world, '2027-02-09')).toEqual([['bought', 'Unit A']]);
  expect(holders(world, '2027-02-28')).toEqual([
    ['bought', 'Unit A'],
    ['moved', 'Unit B'],
  ]);
  expect(holders(world, '2027-03-01')).toHaveLength(3);
  const [logged] = report(world, 'movements', '2027-02-01', '2027-02-28').tables[0].rows;
  expect([logged[0], logged[8]]).toEqual(['2027-02-10', '2027-03-01']);
});

test('the inventory and the movement log add up, for all units, one unit and one person', () => {
  const world = new TestWorld({ now: '2027-01-10T09:00:00.000Z' });
  const { unitA, unitB } = world;
  const unitC = world.add('unit', { name: 'Unit C' }).id;
  const porter = world.member('technician', [unitA]);
  const register = (tag, category, valueCents) =>
    world.add('asset', { tag, name: category, category, valueCents, unitId: unitA });
  const [desk, chair, laptop] = [
    register('1', 'Furniture', 20_000),
    register('2', 'Furniture', 5_050),
    register('3', 'IT', 90_000),
  ];
  world.now = '2027-02-10T09:00:00.000Z';
  register('4', 'IT', null);
  move(world, desk, unitB, {}, porter);
  move(world, desk, unitC);
  world.add('transfer', { fromUnitId: unitA, toUnitId: unitB, reason: 'Office move', assetIds: [laptop.id] });
  dispose(world, chair);
  const february = (kind, more) => report(world, kind, '2027-02-01', '2027-02-28', more);

  expect(totalsOf(february('inventory'))).toEqual([3, 110_000, 1, 1]);
  expect(february('inventory').tables[1].rows).toEqual([
    ['Furniture', 1, 20_000],
    ['IT', 2, 90_000],
  ]);
  expect(totalsOf(february('inventory', { unitId: unitB }))).toEqual([1, 90_000, 0, 0]);
  expect(totalsOf(report(world, 'holdings', '2027-01-31', '2027-01-31'))).toEqual([3, 115_050, 1, 0]);
  expect(february('ledger').tables[2].rows).toEqual([
    ['2027-02-10', '2', 'Furniture', 'Unit A', 'Broken', 'Admin', 5_050],
  ]);
  expect(totalsOf(february('movements'))).toEqual([3, 2, 130_000, 0]);
  expect(totalsOf(february('movements', { unitId: unitC }))).toEqual([1, 1, 20_000, 0]);
  expect(february('movements', { userId: porter.id }).tables[0].rows).toEqual([
    [
      '2027-02-10',
      '1',
      'Furniture',
      'Unit A',
      'Unit B',
      'Needed',
      world.get('user', porter.id).displayName,
      null,
      null,
      20_000,
    ],
  ]);
  expect(february('movements').tables[0].rows[2][7]).toBe('#1');
  expect(totalsOf(report(world, 'movements', '2027-01-01', '2027-01-31'))).toEqual([0, 0, 0, 0]);
});

const ACTS = ['register', 'register', 'move', 'move', 'transfer', 'send', 'receive', 'refuse', 'reverse', 'dispose'];
const FIRST_DAY = '2027-03-01';
const steps = fc.array(
  fc.record({ act: fc.constantFrom(...ACTS), which: fc.nat(50), unit: fc.nat(2), back: fc.nat(5) }),
  {
    minLength: 20,
    maxLength: 45,
  },
);

function perform(world, units, { act, which, unit, back }, day, backDating) {
  const pick = (entity) => world.all(entity)[which % world.all(entity).length];
  const [asset, transfer] = [pick('asset'), pick('transfer')];
  const earlier = backDating && back > 0 ? addDays(day, -back) : undefined;
  if (act === 'register' || !asset) {
    const valueCents = which % 5 === 0 ? null : 1000 + which * 37;
    return world.add('asset', {
      tag: world.newId(),
      name: 'Thing',
      unitId: units[unit],
      valueCents,
      acquiredAt: earlier,
    });
  }
  const way = { fromUnitId: asset.unitId, toUnitId: units[unit], reason: 'Needed' };
  const neighbours = world.find('asset', 'unitId', asset.unitId).map(({ id }) => id);
  const answer = [
    transfer?.id ?? asset.id,
    { assetIds: transfer?.lines.map(({ assetId }) => assetId) ?? [], note: 'Seen' },
  ];
  const intents = {
    move: ['asset move', asset.id, { ...way, movedAt: earlier }],
    transfer: ['transfer create', world.newId(), { ...way, assetIds: neighbours }],
    send: ['transfer create', world.newId(), { ...way, assetIds: [asset.id], withReceipt: true }],
    receive: ['transfer receive', ...answer],
    refuse: ['transfer refuse', ...answer],
    reverse: ['asset reverse', asset.id, { movementId: asset.lastMovementId }],
    dispose: ['asset status', asset.id, { from: asset.status, to: 'disposed', reason: 'Worn out' }],
  };
  return world.attempt(intents[act]);
}

/** Plays two steps a day, and notes what the register itself said each evening. */
function play(script, backDating) {
  const world = new TestWorld({ timeZone: 'America/Sao_Paulo', now: `${FIRST_DAY}T03:00:00.000Z` });
  const units = [world.unitA, world.unitB, world.add('unit', { name: 'Unit C' }).id];
  const evenings = new Map();
  const applied = new Set();
  script.forEach((step, at) => {
    const day = addDays(FIRST_DAY, Math.floor(at / 2));
    // 01:00 and 23:00 in São Paulo. The second is already tomorrow in UTC.
    world.now = toInstant(Date.parse(day) + ((at % 2 ? 26 : 4) * DAY_MS) / 24);
    if (perform(world, units, step, day, backDating).result === 'applied') applied.add(step.act);
    const held = world.all('asset').filter(({ status }) => status !== 'disposed');
    evenings.set(day, held.map(({ tag, unitId }) => [tag, world.get('unit', unitId).name]).sort());
  });
  return { world, evenings, applied };
}

test('the holdings of any past day are what the register said that evening', () => {
  const covered = new Set();
  fc.assert(
    fc.property(steps, (script) => {
      const { world, evenings, applied } = play(script, false);
      for (const [day, held] of evenings) expect(holders(world, day).sort()).toEqual(held);
      for (const act of applied) covered.add(act);
    }),
    { seed: 31, numRuns: 40 },
  );
  expect([...covered].sort()).toEqual(['dispose', 'move', 'receive', 'refuse', 'reverse', 'send', 'transfer']);
});

test("after any mix of moves, transfers, reversals and disposals, every unit's ledger balances", () => {
  fc.assert(
    fc.property(steps, fc.integer({ min: -5, max: 20 }), fc.nat(20), (script, start, length) => {
      const { world } = play(script, true);
      const [from, to] = [addDays(FIRST_DAY, start), addDays(FIRST_DAY, start + length)];
      const ledger = report(world, 'ledger', from, to).tables;
      const next = report(world, 'ledger', addDays(to, 1), addDays(to, 9)).tables;
      const held = report(world, 'holdings', to, to).tables[0].rows;
      ledger.slice(0, 2).forEach(({ rows, totals }, measure) => {
        for (const [unit, opening, added, movedIn, movedOut, disposed, closing] of rows) {
          expect(opening + added + movedIn - movedOut - disposed).toBe(closing);
          expect(next[measure].rows.find(([name]) => name === unit)?.[1] ?? 0).toBe(closing);
          expect(held.find(([name]) => name === unit)?.[1 + measure] ?? 0).toBe(closing);
        }
        expect(totals[3]).toBe(totals[4]);
      });
      expect([ledger[2].rows.length, ledger[2].totals.at(-1)]).toEqual([ledger[0].totals[5], ledger[1].totals[5]]);
      const logged = report(world, 'movements', from, to).tables[0].rows.map(([date]) => date);
      const dates = world
        .all('assetMovement')
        .map(({ movedAt }) => toInstant(Date.parse(movedAt) - DAY_MS / 8).slice(0, 10));
      expect(logged).toEqual(dates.filter((date) => date >= from && date <= to).sort());
      expect(ledger[0].totals[3]).toBe(logged.length);
    }),
    { seed: 2027, numRuns: 120 },
  );
});

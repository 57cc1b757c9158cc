import { expect, test } from 'vitest';
import type { AnyRecord } from '../../records/types';
import { PumpWorld } from '../../testing/pump-world';
import { assetsWithIds } from '../assets';
import { heldOn, unitLedgers } from '../reports/asset-books';
import { ledgerReport } from '../reports/ledger-report';
import { standingLines, writeOffDocument } from '.';

function town() {
  const world = new PumpWorld('2027-03-01');
  const add = (tag: string) => world.add('asset', { tag, name: 'Chair', unitId: world.unitA, valueCents: 1000 }).id;
  const ids = ['1', '2', '3'].map(add) as [string, string, string];
  const writeOff = (more: object = {}) => world.add('writeOff', { assetIds: ids, reason: 'Broken', ...more });
  const move = (id: string, movedAt?: string) =>
    world.attempt(['asset move', id, { fromUnitId: world.unitA, toUnitId: world.unitB, reason: 'Needed', movedAt }]);
  /** Unit A's counts, without those that are nought. */
  const ledger = (from: string, to: string) => {
    const columns = Object.entries(unitLedgers(world, { from, to }, 'UTC').get(world.unitA) ?? {});
    return Object.fromEntries(columns.flatMap(([name, { count }]) => (count ? [[name, count]] : [])));
  };
  const report = (from: string, to: string) =>
    ledgerReport(world, { from, to }, { timeZone: 'UTC', currency: 'EUR' } as Parameters<typeof ledgerReport>[2]);
  return { world, ids, writeOff, move, ledger, report, assets: () => assetsWithIds(world, ids) };
}

test('a write-off is numbered, dates its assets, and keeps its lines whatever happens to them', () => {
  const { world, ids, writeOff, assets } = town();
  world.goTo('2027-03-20');
  const { id } = writeOff({ date: '2027-03-15', reference: 'Decree 12' });
  expect(assets()).toMatchObject(ids.map(() => ({ status: 'disposed', disposedOn: '2027-03-15' })));
  world.must(['asset update', ids[0], { name: 'Stool', valueCents: 1 }]);
  const { title, facts, tables } = writeOffDocument(world, world.get('writeOff', id)!, 'UTC');
  expect([title, facts?.[2]]).toEqual(['Write-off #1', ['Reference', 'Decree 12']]);
  expect([tables[0]?.rows[0]?.[1], tables[0]?.totals?.at(-1)]).toEqual(['Chair', 3000]);
});

test('it leaves out what is disposed of or moved after its date, and cannot be dated ahead or made twice', () => {
  const { world, ids, writeOff, move } = town();
  world.goTo('2027-03-20');
  move(ids[0]);
  world.must(['asset status', ids[1], { from: 'in_use', to: 'disposed', reason: 'Sold', date: '2027-03-02' }]);
  expect(world.get('asset', ids[1])?.disposedOn).toBe('2027-03-02');
  expect(() => writeOff({ date: '2027-03-21' })).toThrow("can't be in the future");
  const { lines, leftOut } = writeOff({ date: '2027-03-15' });
  expect(lines.map(({ tag }) => tag)).toEqual(['3']);
  expect(leftOut.map(({ reasonCode }) => reasonCode)).toEqual(['disposal.beforeMove', 'disposal.already']);
  expect(() => writeOff({ assetIds: [ids[2]] })).toThrow('disposed of already');
});

test('one dated long before its assets were registered is off the books from that day', () => {
  const { world, ids, writeOff, ledger, assets } = town();
  world.must(['asset update', ids[0], { acquiredAt: '2010-01-01' }]);
  writeOff({ date: '2015-06-30' });
  expect(ledger('2027-01-01', '2027-12-31')).toEqual({});
  expect(ledger('2015-01-01', '2015-12-31')).toEqual({ opening: 1, added: 2, disposed: 3 });
  const held = (day: string) => heldOn(world, assets(), day, 'UTC').get(world.unitA)?.length ?? 0;
  expect([held('2015-06-29'), held('2015-06-30')]).toEqual([1, 0]);
});

test('a reversal counts from its own day, so the ledger shows both and earlier months stay as they were', () => {
  const { world, ids, writeOff, ledger, report, assets } = town();
  world.must(['asset status', ids[0], { from: 'in_use', to: 'repair' }]);
  const { id } = writeOff();
  const settled = () =>
    [report('2027-03-01', '2027-03-31'), report('2027-04-01', '2027-04-30')].flatMap(({ tables }) =>
      tables.map(({ rows }) => rows.slice()),
    );
  const before = settled();
  world.goTo('2027-05-10');
  world.must(['writeOff reverse', id, { assetIds: [ids[0]], reason: 'A slip' }]);
  expect(assets()[0]).toMatchObject({ status: 'repair', disposedAt: null, disposedOn: null });
  world.must(['asset reinstate', ids[1], { reason: 'Found' }]);
  expect(standingLines(world.get('writeOff', id)!).map(({ tag }) => tag)).toEqual(['3']);
  world.must(['writeOff reverse', id, { reason: 'The rest' }]);

  expect(settled()).toEqual(before);
  expect(ledger('2027-05-01', '2027-05-31')).toEqual({ reinstated: 3, closing: 3 });
  expect(ledger('2027-01-01', '2027-12-31')).toEqual({ added: 3, disposed: 3, reinstated: 3, closing: 3 });
  const reversed = report('2027-05-01', '2027-05-31').tables.at(-1);
  expect(reversed?.rows.slice().map((row) => row[4])).toEqual(['A slip', 'Found', 'The rest']);
  expect(world.get('writeOff', id)?.reversals.map(({ reason }) => reason)).toEqual(['A slip', 'Found', 'The rest']);
});

test.each([
  ['2027-03-15', { added: 3, disposed: 3 }, { disposed: 3, reinstated: 3 }, {}],
  ['2027-04-15', { added: 3, closing: 3 }, { opening: 3, disposed: 6, reinstated: 3 }, {}],
  ['2027-05-15', { added: 3, closing: 3 }, { opening: 3, disposed: 3 }, { disposed: 3, reinstated: 3 }],
])(
  'one of 15 April that is reversed in June can be made again as of %s, and the ledger shows all three',
  (date, ...months) => {
    const { world, ids, writeOff, ledger, assets } = town();
    world.goTo('2027-06-10');
    world.must(['writeOff reverse', writeOff({ date: '2027-04-15' }).id, { reason: 'The wrong minute' }]);
    writeOff({ date });
    expect(assets()).toMatchObject(ids.map(() => ({ status: 'disposed', disposedOn: date })));
    expect([3, 4, 5, 6].map((month) => ledger(`2027-0${month}-01`, `2027-0${month}-30`))).toEqual([...months, {}]);
  },
);

test('no move is dated into the time off the books, and an old paper cannot reverse a newer one', () => {
  const { world, ids, writeOff, move } = town();
  const first = writeOff({ assetIds: [ids[0]] });
  world.goTo('2027-05-10');
  world.must(['writeOff reverse', first.id, { reason: 'A slip' }]);
  expect(move(ids[0], '2027-04-01').result).toBe('rejected');
  writeOff();
  expect(world.refusal(['writeOff reverse', first.id, { reason: 'Again' }])).toMatch('not written off by this paper');
});

test('a loan comes back with its asset, but nothing comes back into an archived unit', () => {
  const { world, ids, writeOff, assets } = town();
  const lend = { fromUnitId: world.unitA, toUnitId: world.unitB, reason: 'Loan', returnBy: '2027-09-01' };
  world.must(['asset move', ids[0], lend]);
  const { id } = writeOff();
  world.must(['unit archive', world.unitB, {}]);
  expect(world.refusal(['asset reinstate', ids[0], { reason: 'A slip' }])).toBe('Unit B is archived');
  expect(world.refusal(['writeOff reverse', id, { assetIds: [ids[0]], reason: 'A slip' }])).toBe('Unit B is archived');
  world.must(['unit restore', world.unitB, {}]);
  world.must(['writeOff reverse', id, { reason: 'A slip' }]);
  expect(assets()[0]?.loan).toMatchObject({ returnBy: '2027-09-01' });
});

test.each(['today', 'a release that kept no list'])(
  'a reversal restarts the work that %s ended, and no other',
  (by) => {
    const world = new PumpWorld('2027-03-01');
    const assetId = world.tagPump();
    const running = world.addPlan({ intervalDays: 30, nextDueAt: '2027-03-02' });
    const stopped = world.addPlan({ intervalDays: 90, active: false });
    const about = { unitId: world.unitA, targetType: 'equipment', targetId: world.pump };
    const leak = world.add('workOrder', { ...about, title: 'Leaking seal', priority: 'high' });
    const dropped = world.add('workOrder', { ...about, title: 'Entered twice' });
    world.must(['workOrder status', dropped.id, { from: 'open', to: 'cancelled', reason: 'A twin' }]);
    world.must(['asset status', assetId, { from: 'in_use', to: 'disposed', reason: 'Worn out' }]);
    if (by !== 'today')
      world.source.written.put('asset', { ...world.source.get('asset', assetId), disposal: null } as AnyRecord);

    world.goTo('2027-06-01');
    world.must(['asset reinstate', assetId, { reason: 'The wrong pump' }]);
    expect([running().active, stopped().active]).toEqual([true, false]);
    const open = world.all('workOrder').filter(({ status }) => status === 'open');
    expect(open.map(({ title, priority }) => `${title} ${priority}`).sort()).toEqual([
      'Leaking seal high',
      'Service: Pump medium',
    ]);
    expect(world.get('workOrder', leak.id)?.status).toBe('cancelled');
    // Nothing was missed while it was off the books.
    expect(world.duties('2027-05-31')).toEqual([]);
  },
);

import {
  addDays,
  compareKeys,
  custodianName,
  custodyChangesOf,
  handoverDraft,
  headChangesOf,
  holderOf,
  linesInTransit,
  movementsOf,
  REPORTS,
  type DeviceView,
  type Intent,
  type Reader,
} from '@fmm/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn } from '../testing';
import { pick } from '../testing/everyday-changes';

const HOUR_MS = 3_600_000;
const clock = { ms: Date.now() };
const server = await startStandIn({ now: () => new Date(++clock.ms).toISOString() });
afterAll(server.stop);

const today = () => server.services.now().slice(0, 10);
const dayOrEarlier = (n: number) => (n % 4 === 0 ? addDays(today(), -1 - (n % 3)) : undefined);

/** What a person could do next, going by their own device alone. */
function changesOn(view: DeviceView, a: number, b: number): Record<string, () => Intent | undefined> {
  const [units, people] = [view.all('unit'), view.all('custodian')];
  const asset = pick(view.all('asset'), a);
  const [unit, person, other] = [pick(units, b), pick(people, b), pick(people, a)];
  if (!asset) return {};
  const some = view.all('asset').filter((each, at) => each === asset || (b >> (at % 7)) % 3 === 0);
  const assetIds = some.map(({ id }) => id);
  // The reason tells the checks whom the move named.
  const custodianId = a % 3 === 0 ? person.id : undefined;
  const way = { fromUnitId: asset.unitId, toUnitId: unit.id, custodianId, reason: custodianId ?? 'nobody' };
  const inTransit = pick(view.find('transfer', 'status', 'in_transit'), a);
  const writeOff = pick(view.all('writeOff'), a);
  return {
    move: () => ['asset move', asset.id, { ...way, afterMovementId: asset.lastMovementId, movedAt: dayOrEarlier(b) }],
    lend: () => ['asset move', asset.id, { ...way, returnBy: addDays(today(), 30) }],
    transfer: () => ['transfer create', newId(), { ...way, assetIds, withReceipt: a % 2 === 0 }],
    answer: () =>
      inTransit && [
        b % 4 ? 'transfer receive' : 'transfer refuse',
        inTransit.id,
        { assetIds: linesInTransit(inTransit).map(({ assetId }) => assetId) },
      ],
    undo: () => asset.lastMovementId && ['asset reverse', asset.id, { movementId: asset.lastMovementId }],
    handOver: () => ['handover create', newId(), { custodianId: person.id, assetIds }],
    leave() {
      const { assets, headOf, mayRetire } = handoverDraft(view, view.actor, [], { from: other.id });
      const held = { assetIds: assets.map(({ id }) => id), unitIds: assets.map(({ unitId }) => unitId) };
      const passing = { fromCustodianId: other.id, headOfUnitIds: headOf.map(({ id }) => id), retire: mayRetire };
      return ['handover create', newId(), { custodianId: person.id, ...held, ...passing }];
    },
    appoint: () => ['unit appoint', unit.id, { headId: a % 5 ? other.id : null }],
    retire: () => [person.retiredAt ? 'custodian restore' : 'custodian retire', person.id, {}],
    writeOff: () => [
      'writeOff create',
      newId(),
      { assetIds: assetIds.slice(0, 2), reason: 'Worn', date: dayOrEarlier(a) },
    ],
    reverse: () => writeOff && ['writeOff reverse', writeOff.id, { reason: 'A slip' }],
  };
}

const KINDS =
  'move move lend transfer answer answer undo undo handOver handOver leave appoint retire writeOff reverse reverse';
const step = fc.record({
  who: fc.nat(3),
  kind: fc.constantFrom(...KINDS.split(' '), ...Array<string>(6).fill('sync')),
  hours: fc.nat(5),
  a: fc.nat(999),
  b: fc.nat(999),
});

const upFromOne = (items: readonly unknown[]) => items.map((_, at) => at + 1);
const expectInOrder = (times: string[]) => expect(times).toEqual([...times].sort(compareKeys));

function expectUnbrokenChains(db: Reader, startedIn: Map<string, string>): void {
  const wasEverRetired = (id: string | null) => !!id && db.get('custodian', id).version > 1;
  for (const asset of db.all('asset')) {
    const [moves, custody] = [movementsOf(db, asset.id), custodyChangesOf(db, asset.id)];
    expect([...moves.map(({ fromUnitId }) => fromUnitId), asset.unitId]).toEqual([
      startedIn.get(asset.id),
      ...moves.map(({ toUnitId }) => toUnitId),
    ]);
    expect([...custody.map(({ fromCustodianId }) => fromCustodianId), asset.custodianId]).toEqual([
      null,
      ...custody.map(({ toCustodianId }) => toCustodianId),
    ]);
    expect(moves.map((link) => link.step)).toEqual(upFromOne(moves));
    expectInOrder(moves.map(({ movedAt }) => movedAt));
    expectInOrder(custody.map(({ at }) => at));

    for (const { id, reason, reversesId, priorCustodianId } of moves) {
      const named = reason === 'nobody' ? null : reason;
      const meant = reversesId ? db.get('assetMovement', reversesId).priorCustodianId : named;
      const change = custody.find(({ movementId }) => movementId === id);
      const after = change ? change.toCustodianId : priorCustodianId;
      expect(wasEverRetired(meant) ? [meant, null] : [meant]).toContain(after);
    }
    for (const { handoverId, toCustodianId } of custody.filter((change) => change.handoverId)) {
      const { custodianId, lines } = db.get('handover', handoverId);
      expect([custodianId, lines.some(({ assetId }) => assetId === asset.id)]).toEqual([toCustodianId, true]);
    }
    expect(db.get('custodian', holderOf(db, asset))?.retiredAt ?? null).toBeNull();
  }
  for (const { id, headId } of db.all('unit')) expect(headChangesOf(db, id).at(-1)?.headId ?? null).toBe(headId);
  const numbers = db.all('handover').map(({ number }) => number);
  expect(numbers.sort((x, y) => x - y)).toEqual(upFromOne(numbers));
}

function expectBalancedBooks(db: Reader, firstDay: string): void {
  const setting = { timeZone: db.all('organisation')[0].timeZone, currency: 'EUR', today: addDays(today(), 1) };
  let yesterday: Map<unknown, unknown> | undefined;
  for (let day = addDays(firstDay, -4); day <= setting.today; day = addDays(day, 1)) {
    const byValue = REPORTS.ledger.compute(db, { from: day, to: day }, setting).tables[1].rows.slice();
    for (const [unit, ...figures] of byValue) {
      const closing = figures.pop();
      const [opening, added, movedIn, movedOut, disposed, reinstated = 0] = figures as number[];
      expect(opening + added + movedIn - movedOut - disposed + reinstated).toBe(closing);
      if (yesterday) expect(opening).toBe(yesterday.get(unit) ?? 0);
    }
    yesterday = new Map(byValue.map((row) => [row[0], row.at(-1)]));
  }
  const { columns, rows } = REPORTS.holdings
    .compute(db, { from: setting.today, to: setting.today }, setting)
    .tables.at(-1);
  const holder = columns.findIndex(({ title }) => title === 'Custodian');
  const kept = db.all('asset').filter(({ status }) => status !== 'disposed');
  expect(Object.fromEntries(rows.slice().map((row) => [row[0], [row[2], row[holder] ?? null]]))).toEqual(
    Object.fromEntries(
      kept.map((asset) => {
        const id = holderOf(db, asset);
        return [asset.tag, [db.get('unit', asset.unitId).name, id && custodianName(db, id)]];
      }),
    ),
  );
}

const SHARED = ['unit', 'asset', 'assetMovement', 'custodian', 'custodyChange', 'headChange', 'handover'] as const;
const contents = (db: Reader) => SHARED.map((entity) => [...db.all(entity)].sort((x, y) => compareKeys(x.id, y.id)));

test('whatever four offline devices move, hand over, write off and reverse, chains stay whole and ledgers balance', async () => {
  const seen = { handedOver: 0, leftOut: 0, undone: 0, reinstated: 0, retired: 0 };
  const property = fc.asyncProperty(fc.array(step, { minLength: 90, maxLength: 120 }), async (steps) => {
    const firstDay = today();
    const { admin, unitA, unitB } = await foundTestTown(server);
    const units = [unitA, unitB, await admin.add('unit', { name: 'Unit C' })];
    const startedIn = new Map<string, string>();
    // Each value is a digit of its own, so that no two mistakes in a ledger can cancel out.
    for (const [at, unitId] of [...units, ...units, unitA].entries())
      startedIn.set(await admin.add('asset', { tag: `T${at}`, name: 'Desk', unitId, valueCents: 16 ** at }), unitId);
    for (const name of ['Ana', 'Bo', 'Cy', 'Dee']) await admin.add('custodian', { name });
    const manager = await admin.invite('manager');
    const people = [admin, manager, manager, await admin.invite('technician', [unitA, unitB])];
    const devices = await Promise.all(people.map((client) => client.device()));
    for (const device of devices) await device.sync();

    for (const { who, kind, hours, a, b } of steps) {
      clock.ms += hours * HOUR_MS;
      const device = devices[who];
      const intent = changesOn(device.state.view, a, b)[kind]?.();
      if (intent) await device.submit([intent]);
      if (kind === 'sync') await device.sync();
    }
    for (const device of devices) {
      for (await device.sync(); device.state.queue.length > 0; await device.sync())
        await device.discard(device.state.queue.filter(({ state }) => state !== 'pending').map(({ key }) => key));
    }
    for (const [at, device] of devices.entries()) {
      await device.sync();
      expect(contents(device.state.view)).toEqual(contents(await people[at].records()));
    }

    const db = await admin.records();
    expectUnbrokenChains(db, startedIn);
    expectBalancedBooks(db, firstDay);
    seen.handedOver += db.all('handover').flatMap(({ lines }) => lines).length;
    seen.leftOut += db.all('handover').flatMap(({ leftOut }) => leftOut).length;
    seen.undone += db.all('assetMovement').filter(({ reversesId }) => reversesId).length;
    seen.reinstated += db.all('asset').flatMap(({ reversals }) => reversals ?? []).length;
    seen.retired += db.all('custodian').filter(({ retiredAt }) => retiredAt).length;
  });
  await fc.assert(property, { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 15), endOnFailure: true });
  for (const [what, count] of Object.entries(seen)) expect(count, what).toBeGreaterThan(5);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Intent } from '../../commands';
import { TestWorld } from '../../testing';
import { addDays, DAY_MS, toInstant } from '../../values';
import { heldOn, unitLedgers } from '../reports/asset-books';
import { linesInTransit, movementsOf } from '.';

test('an asset moved on 5 January is under its old unit at the year end, and January shows its value crossing', () => {
  const world = new TestWorld({ now: '2027-02-01T09:00:00.000Z' });
  const { unitA, unitB } = world;
  const { id } = world.add('asset', {
    tag: '1',
    name: 'Desk',
    unitId: unitA,
    valueCents: 50_000,
    acquiredAt: '2026-06-01',
  });
  world.must(['asset move', id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed', movedAt: '2027-01-05' }]);
  expect([...heldOn(world, world.all('asset'), '2026-12-31', 'UTC').keys()]).toEqual([unitA]);
  const january = unitLedgers(world, { from: '2027-01-01', to: '2027-01-31' }, 'UTC');
  const [desk, nothing] = [{ cents: 50_000 }, { cents: 0 }];
  expect(january.get(unitA)).toMatchObject({ opening: desk, movedOut: desk, closing: nothing });
  expect(january.get(unitB)).toMatchObject({ opening: nothing, movedIn: desk, closing: desk });
});

const START = '2027-03-01';
const KINDS = [
  'move',
  'stale',
  'dated',
  'loan',
  'send',
  'post',
  'receive',
  'refuse',
  'recall',
  'undo',
  'dispose',
  'writeOff',
  'reinstate',
] as const;
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  assets: fc.uniqueArray(fc.nat(5), { minLength: 1, maxLength: 5 }),
  unit: fc.nat(2),
  // Ops that were made offline arrive out of order, so time may also run backwards.
  days: fc.integer({ min: -1, max: 2 }),
});

function intentFor(
  world: TestWorld,
  units: string[],
  ids: string[],
  kind: (typeof KINDS)[number],
  toUnitId: string,
): Intent {
  const { id, unitId, lastMovementId, transferId, status } = world.get('asset', ids[0])!;
  const move = { fromUnitId: unitId, toUnitId, reason: 'Needed' };
  const today = world.now.slice(0, 10);
  switch (kind) {
    case 'move':
      return ['asset move', id, move];
    case 'stale':
      return ['asset move', id, { ...move, fromUnitId: units[0], afterMovementId: null }];
    case 'dated':
      return ['asset move', id, { ...move, movedAt: addDays(today, -2) }];
    case 'loan':
      return ['asset move', id, { ...move, returnBy: addDays(today, 5) }];
    case 'send':
    case 'post':
      return ['transfer create', world.newId(), { ...move, assetIds: ids, withReceipt: kind === 'post' }];
    case 'undo':
      return ['asset reverse', id, { movementId: lastMovementId ?? id }];
    case 'dispose':
      return ['asset status', id, { from: status, to: 'disposed', reason: 'Worn out' }];
    case 'writeOff':
      return ['writeOff create', world.newId(), { assetIds: ids, reason: 'Sold', date: addDays(today, -1) }];
    case 'reinstate':
      return ['asset reinstate', id, { reason: 'A slip' }];
    default:
      return [`transfer ${kind}`, transferId ?? id, { assetIds: ids }];
  }
}

test('after any mix of moves, transfers, reversals and disposals, chains are unbroken and ledgers balance', () => {
  const applied = new Set<string>();
  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 50 }), fc.nat(12), fc.nat(12), (steps, offset, length) => {
      const world = new TestWorld({ timeZone: 'America/Sao_Paulo' });
      const units = [world.unitA, world.unitB, world.add('unit', { name: 'Unit C' }).id];
      const register = [1, 2, 4, 8, 16, 32].map((valueCents, at) =>
        world.add('asset', { tag: `T${at}`, name: 'Desk', unitId: units[at % 2], valueCents }),
      );
      for (const { kind, assets, unit, days } of steps) {
        world.now = toInstant(Date.parse(world.now) + days * DAY_MS);
        const ids = assets.map((at) => register[at].id);
        if (world.attempt(intentFor(world, units, ids, kind, units[unit])).result === 'applied') applied.add(kind);
      }

      for (const { id, unitId: firstUnitId } of register) {
        const asset = world.get('asset', id)!;
        const chain = movementsOf(world, id);
        expect([...chain.map((each) => each.fromUnitId), asset.unitId]).toEqual([
          firstUnitId,
          ...chain.map((each) => each.toUnitId),
        ]);
        expect(chain.filter((each, at) => each.step !== at + 1 || each.fromUnitId === each.toUnitId)).toEqual([]);
        expect(asset.lastMovementId).toBe(chain.at(-1)?.id ?? null);
        const times = [...chain.map((each) => each.movedAt), asset.disposedAt ?? '9999'];
        expect(times).toEqual([...times].sort());
        const carriers = world
          .all('transfer')
          .filter((each) => linesInTransit(each).some((line) => line.assetId === id));
        expect(carriers.map((each) => each.id)).toEqual(asset.transferId ? [asset.transferId] : []);
      }
      const from = addDays(START, offset - 3);
      const ledgers = unitLedgers(world, { from, to: addDays(from, length) }, 'America/Sao_Paulo');
      for (const { opening, added, movedIn, movedOut, disposed, reinstated, closing } of ledgers.values()) {
        for (const by of ['count', 'cents'] as const) {
          expect(opening[by] + added[by] + movedIn[by] - movedOut[by] - disposed[by] + reinstated[by]).toBe(
            closing[by],
          );
        }
      }
    }),
    { seed: 2027, numRuns: 80 },
  );
  expect([...applied].sort()).toEqual([...KINDS].sort());
});

import { describe, expect, test } from 'vitest';
import { doubtAbout, makeOp, type Intent } from '../../commands';
import { TestWorld } from '../../testing';
import {
  assetByCode,
  assetHistory,
  loanReturn,
  movementsOf,
  overdueLoans,
  qrValueOf,
  recentDestinations,
  systemReason,
} from '.';

function town() {
  const world = new TestWorld({ now: '2027-03-20T09:00:00.000Z' });
  const { unitA: a, unitB: b } = world;
  const c = world.add('unit', { name: 'Depot' }).id;
  const { id } = world.add('asset', { tag: '00123', name: 'Projector', unitId: a, location: 'Room 12' });
  const asset = () => world.get('asset', id)!;
  const move = (toUnitId: string, more = {}): Intent => [
    'asset move',
    id,
    { fromUnitId: asset().unitId, afterMovementId: asset().lastMovementId, toUnitId, reason: 'Needed', ...more },
  ];
  const undo = (): Intent => ['asset reverse', id, { movementId: asset().lastMovementId! }];
  const chain = () => movementsOf(world, id).map((each) => [each.fromUnitId, each.toUnitId]);
  return { world, a, b, c, id, asset, move, undo, chain };
}

const refused = (reason: string, result = 'rejected') => ({ result, reason: expect.stringContaining(reason) });

describe('one move', () => {
  test('clears the room, which stays in the history', () => {
    const { world, c, id, asset, move } = town();
    world.must(move(c));
    expect(asset()).toMatchObject({ unitId: c, location: null });
    expect(movementsOf(world, id)).toMatchObject([{ fromLocation: 'Room 12', toLocation: null }]);
  });

  test('may be dated back to the previous move, and no further', () => {
    const { world, a, b, c, id, move } = town();
    world.must(move(b, { movedAt: '2027-03-10' }));
    expect(world.attempt(move(c, { movedAt: '2027-03-05' }))).toEqual(refused('10 March'));
    expect(world.attempt(move(c, { movedAt: '2027-03-21' }))).toEqual(refused('future'));
    world.must(move(c, { movedAt: '2027-03-10' }));
    world.must(move(a, { movedAt: '2027-03-10' }));
    const shown = assetHistory(world, id).map((event) => event.kind === 'move' && event.movement.toUnitId);
    expect(shown).toEqual([a, c, b]);
  });

  test('is undone by its reverse, back to the old room, by a manager only', () => {
    const { world, a, b, id, asset, move, undo, chain } = town();
    world.must(move(b, { location: 'Hall' }));
    const mistake = undo();
    expect(world.attempt(mistake, world.member('technician', [a, b]))).toEqual(refused('may not'));
    world.must(mistake);
    expect(asset()).toMatchObject({ unitId: a, location: 'Room 12' });
    expect(chain()).toEqual([
      [a, b],
      [b, a],
    ]);
    const [first, second] = movementsOf(world, id);
    expect(second.reversesId).toBe(first.id);
    expect(world.attempt(mistake)).toEqual(refused('Only its last move', 'conflict'));
  });

  test('is refused to a technician of another unit, and to a driver or viewer', () => {
    const { world, a, b, move } = town();
    expect(world.attempt(move(b), world.member('technician', [b]))).toEqual(refused('Asset not found'));
    expect(world.attempt(move(b), world.member('driver', [a]))).toEqual(refused('may not'));
    expect(world.attempt(move(b), world.member('viewer'))).toEqual(refused('may not'));
  });

  test('offers the latest destination first', () => {
    const { world, b, c, move } = town();
    world.must(move(b));
    world.must(move(c));
    expect(recentDestinations(world, world.admin.id, 'moves')).toEqual([c, b]);
  });
});

describe('two people move the same asset offline', () => {
  test('the later move starts from where the asset is, and both are told', () => {
    const { world, a, b, c, move, chain } = town();
    const first = world.member('technician', [a]);
    const later = move(c);
    world.must(move(b), first);
    expect(world.attempt(later)).toMatchObject({ result: 'applied', notice: expect.stringContaining('Unit B') });
    expect(chain()).toEqual([
      [a, b],
      [b, c],
    ]);
    const [notice] = world.all('moveNotice');
    expect(notice).toMatchObject({ userId: first.id, fromUnitId: b, toUnitId: c });
    expect(world.attempt(['moveNotice delete', notice.id, {}])).toEqual(refused('not found'));
    world.must(['moveNotice delete', notice.id, {}], first);
  });

  test('the earlier move changes nothing, even if the asset is back where it was', () => {
    const { world, a, b, c, move, chain } = town();
    const [earlier, madeAt] = [move(c), world.now];
    world.now = '2027-03-20T12:00:00.000Z';
    world.must(move(b));
    world.must(move(a));
    world.now = madeAt;
    expect(world.attempt(earlier)).toEqual(refused('after you made this move', 'conflict'));
    expect(chain()).toHaveLength(2);
  });

  test('the earlier move loses also when it does not name the last movement that it saw', () => {
    const { world, a, b, c, move } = town();
    const [manager, madeAt] = [world.member('manager'), world.now];
    world.must(move(b));
    world.must(move(a));
    world.now = madeAt;
    expect(world.attempt(move(c, { afterMovementId: undefined }), manager)).toEqual(refused('after you', 'conflict'));
  });

  test('a technician who has lost sight of it gets a conflict that does not say where it went', () => {
    const { world, a, b, c, move } = town();
    const mine = move(c);
    world.must(move(b));
    expect(world.attempt(mine, world.member('technician', [a]))).toEqual({
      result: 'conflict',
      reason: 'Someone else has moved 00123 out of your units, so your move was not recorded',
    });
  });
});

describe('a loan', () => {
  test('is overdue the day after its date, and one move brings it back to its room', () => {
    const { world, a, b, c, asset, move } = town();
    expect(world.attempt(move(b, { returnBy: '2027-03-19' }))).toEqual(refused('return date'));
    world.must(move(b, { returnBy: '2027-03-25' }));
    world.must(move(c));
    expect(overdueLoans(world, '2027-03-25')).toEqual([]);
    world.must(loanReturn(overdueLoans(world, '2027-03-26')[0]));
    expect(asset()).toMatchObject({ unitId: a, location: 'Room 12', loan: null });
  });

  test('comes back when its return is undone, and can be extended or ended', () => {
    const { world, a, b, id, asset, move, undo } = town();
    world.must(move(b, { returnBy: '2027-03-25' }));
    world.must(move(a));
    world.must(undo());
    world.must(['asset loan', id, { returnBy: '2027-04-30' }]);
    expect(asset().loan).toEqual({ lenderUnitId: a, lenderLocation: 'Room 12', returnBy: '2027-04-30' });
    world.must(['asset loan', id, { returnBy: null }]);
    expect(asset()).toMatchObject({ unitId: b, loan: null });
  });
});

describe('the register', () => {
  test('a label still opens its asset after a new tag and a move, and a foreign one does not', () => {
    const { world, b, id, asset, move } = town();
    const { qrValue } = asset();
    world.must(['asset update', id, { tag: 'AV-9' }]);
    world.must(move(b));
    for (const code of [qrValue, ' av-9 ', '00123']) expect(assetByCode(world, code)?.id).toBe(id);
    expect(assetByCode(world, qrValueOf(world.newId(), id))).toBeUndefined();
  });

  test('a tag is never reused, after a change or a deletion, but by the asset that had it', () => {
    const { world, a, id } = town();
    const register = (tag: string) => world.attempt(['asset create', world.newId(), { tag, name: 'Desk', unitId: a }]);
    world.must(['asset update', id, { tag: 'AV-9' }]);
    expect(register(' 00123')).toEqual(refused('already taken'));
    world.must(['asset update', id, { tag: '00123' }]);
    world.must(['asset update', id, { tag: 'AV-10' }]);
    world.must(['asset delete', id, {}]);
    for (const tag of ['00123', 'av-9', 'av-10']) expect(register(tag)).toEqual(refused('already taken'));
    expect(register('123').result).toBe('applied');
  });

  test('disposal takes a manager and a reason, and no change of status ends it', () => {
    const { world, a, b, id, asset, move } = town();
    const dispose = (reason?: string): Intent => ['asset status', id, { from: 'in_use', to: 'disposed', reason }];
    expect(world.attempt(dispose('Sold'), world.member('technician', [a]))).toEqual(refused('Only a manager'));
    expect(world.attempt(dispose(' '))).toEqual(refused('reason'));
    world.must(dispose('Sold'));
    expect(assetHistory(world, id)).toMatchObject([{ at: asset().disposedAt, change: { reason: 'Sold' } }]);
    expect(world.attempt(move(b))).toEqual(refused('disposed'));
    expect(world.attempt(['asset status', id, { from: 'in_use', to: 'repair' }]).result).toBe('conflict');
    expect(world.attempt(['asset status', id, { from: 'disposed', to: 'in_use' }])).toEqual(
      refused('until a manager reverses'),
    );
  });

  test('an asset with history cannot be deleted', () => {
    const { world, b, id, move } = town();
    world.must(move(b));
    expect(world.attempt(['asset delete', id, {}])).toEqual(refused('can only be disposed'));
  });
});

describe('a loan that meets other moves', () => {
  const loan = { returnBy: '2027-04-01' };

  test('gets its old room back however it comes home, unless another is typed', () => {
    const { world, a, b, id, asset, move } = town();
    world.must(move(b, loan));
    world.must(move(a));
    expect(asset()).toMatchObject({ location: 'Room 12', loan: null });
    world.must(move(b, loan));
    world.add('transfer', { fromUnitId: b, toUnitId: a, reason: 'Back', assetIds: [id] });
    expect(asset().location).toBe('Room 12');
    world.must(move(b, loan));
    world.must(move(a, { location: 'Attic' }));
    expect(asset().location).toBe('Attic');
  });

  test.each(['b', 'c'] as const)('ends when a move for good to unit %s overtakes it', (unit) => {
    const { world, a, asset, move, ...units } = town();
    const forGood = move(units[unit]);
    world.must(move(units.b, loan), world.member('technician', [a]));
    expect(world.attempt(forGood)).toMatchObject({ result: 'applied', notice: expect.any(String) });
    expect(asset()).toMatchObject({ unitId: units[unit], loan: null });
    expect(world.all('moveNotice')).toHaveLength(1);
  });

  test('goes on when the later move knew of it', () => {
    const { world, a, b, c, asset, move } = town();
    const d = world.add('unit', { name: 'Annex' }).id;
    world.must(move(b, loan));
    const onward = move(d);
    world.must(move(c), world.member('manager'));
    world.must(onward);
    expect(asset()).toMatchObject({ unitId: d, loan: { lenderUnitId: a } });
  });
});

test('a likely slip in a date raises a question, and is still accepted', () => {
  const { world, a, b, id, move } = town();
  const doubt = (intent: Intent) =>
    doubtAbout(world.source, makeOp(intent, world.newId(), world.now), { actor: world.admin, now: world.now });
  const future: Intent = [
    'asset create',
    world.newId(),
    { tag: 'F', name: 'Desk', unitId: a, acquiredAt: '2072-03-01' },
  ];
  expect(doubt(future)).toBe('The date acquired, 1 March 2072, is in the future.');
  world.must(future);
  expect(doubt(['asset update', id, { acquiredAt: '2027-03-15' }])).toBeNull();
  world.must(['asset update', id, { acquiredAt: '2027-03-15' }]);
  expect(doubt(move(b))).toBeNull();
  expect(doubt(move(b, { returnBy: '2072-04-01' }))).toContain('more than five years');
  expect(doubt(move(b, { movedAt: '2027-03-10' }))).toContain('acquired on 15 March 2027, after this move');
  world.must(move(b, { movedAt: '2027-03-16' }));
  expect(doubt(['asset update', id, { acquiredAt: '2027-03-18' }])).toContain('moved on 16 March 2027');
});

test('a reason that the app filled in keeps its code until someone rewrites it', () => {
  const { world, b, c, id, move } = town();
  world.must(move(b, systemReason('returned')));
  world.must(move(c, { ...systemReason('returned'), reason: 'Sent on for repair' }));
  expect(movementsOf(world, id)).toMatchObject([
    { reason: 'Returned from loan', reasonCode: 'reason.returnedFromLoan' },
    { reason: 'Sent on for repair', reasonCode: null },
  ]);
});

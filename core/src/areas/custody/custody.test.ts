import { expect, test } from 'vitest';
import { auditedChange } from '../../commands/audit';
import { everyItem } from '../../records/query';
import { canSee } from '../../records/scope';
import { TestWorld } from '../../testing';
import { registerList } from '../assets/asset-list';
import { assetHistory } from '../assets/history';
import { REPORTS } from '../reports/catalogue';
import { transferAsked } from '../requests';
import { registerTable } from '../spreadsheets/register-table';
import { headChangesOf } from './chains';
import { custodyDocument, holdingsDocument } from './handover-document';
import { handoverDraft } from './handover-draft';
import { assetsHeldBy, holderOf, NO_HOLDER } from './holdings';
import { custodianName } from './names';

const on = (day: number) => `2027-03-${String(day).padStart(2, '0')}T09:00:00.000Z`;

/** Ana heads unit A, with its desk and lamp. The pump is in B, which has no head. */
function town() {
  const world = new TestWorld();
  const { unitA, unitB } = world;
  const person = (name: string, more = {}) => world.add('custodian', { name, ...more }).id;
  const asset = (tag: string, unitId: string) => world.add('asset', { tag, name: tag, unitId, valueCents: 100 }).id;
  const [ana, bo, cy] = [person('Ana', { reference: 'S-17' }), person('Bo'), person('Cy')];
  const [desk, lamp, pump] = [asset('desk', unitA), asset('lamp', unitA), asset('pump', unitB)];
  world.must(['unit appoint', unitA, { headId: ana }]);
  const holder = (id: string) => holderOf(world, world.get('asset', id));
  const give = (custodianId: string, ...assetIds: string[]) => world.add('handover', { custodianId, assetIds });
  const move = (id: string, toUnitId: string, more = {}) =>
    world.attempt([
      'asset move',
      id,
      { fromUnitId: world.get('asset', id).unitId, toUnitId, reason: 'Needed', ...more },
    ]);
  const undo = (id: string) =>
    world.attempt(['asset reverse', id, { movementId: world.get('asset', id).lastMovementId }]);
  return { world, unitA, unitB, ana, bo, cy, desk, lamp, pump, person, holder, give, move, undo };
}

test('a head answers for whatever has no other custodian, and one paper can span units', () => {
  const { world, ana, bo, desk, lamp, pump, holder, give } = town();
  expect([desk, lamp, pump].map(holder)).toEqual([ana, ana, null]);
  expect(give(bo, desk, pump, desk)).toMatchObject({
    number: 1,
    giver: null,
    lines: [{ tag: 'desk' }, { tag: 'pump' }],
  });
  expect([desk, lamp, pump].map(holder)).toEqual([bo, ana, bo]);
  expect(give(bo, lamp)).toMatchObject({ number: 2, giver: { name: 'Ana' } });
  expect(world.attempt(['asset delete', lamp, {}])).toMatchObject({ reason: expect.stringContaining('with history') });
});

test('a paper keeps its lines and names, and a second one for the same is only questioned', () => {
  const { world, bo, desk, give } = town();
  const { id } = give(bo, desk);
  const printed = () => custodyDocument(world, world.get('handover', id), 'UTC');
  const before = printed();
  world.must(['asset update', desk, { name: 'Table', valueCents: 5 }]);
  world.must(['custodian update', bo, { name: 'Bob' }]);
  expect(printed()).toEqual(before);
  expect(before.signatures).toEqual(['Received by Bo', 'Handed over by Ana']);
  expect(world.doubt(['handover create', world.newId(), { custodianId: bo, assetIds: [desk] }])).toContain('already');
  give(bo, desk);
  expect(world.all('custodyChange')).toHaveLength(1);
});

test('a leaver hands over what they hold by name and as head, with the headship, and is retired', () => {
  const { world, unitA, ana, bo, cy, desk, lamp, pump, holder, give } = town();
  give(ana, pump);
  give(cy, lamp);
  expect(world.attempt(['custodian retire', ana, {}])).toMatchObject({ reason: 'Ana still answers for 2 assets' });
  const { assets, headOf, mayRetire } = handoverDraft(world, world.admin, [], { from: ana });
  expect([assets.map(({ tag }) => tag), headOf.length, mayRetire]).toEqual([['desk', 'pump'], 1, true]);
  expect(handoverDraft(world, world.admin, [], { from: ana, unit: unitA })).toMatchObject({
    assets: [{}],
    mayRetire: false,
  });

  const leaving = { fromCustodianId: ana, headOfUnitIds: [unitA], retire: true };
  const { id } = world.add('handover', { custodianId: bo, assetIds: [desk, pump], ...leaving });
  expect([desk, lamp, pump].map(holder)).toEqual([bo, cy, bo]);
  expect(headChangesOf(world, unitA)).toMatchObject([{ headId: ana }, { headId: bo, handoverId: id }]);
  expect(() => give(ana, desk)).toThrow('Ana has been retired');
  world.must(['custodian restore', ana, {}]);
  give(ana, desk);
});

test('a leaver who was given more meanwhile is not retired, and a headship that changed hands stays', () => {
  const { world, unitA, ana, bo, cy, desk, pump, give } = town();
  give(ana, desk, pump);
  world.must(['unit appoint', unitA, { headId: cy }]);
  const payload = { custodianId: bo, assetIds: [desk], fromCustodianId: ana, headOfUnitIds: [unitA], retire: true };
  expect(world.attempt(['handover create', world.newId(), payload])).toMatchObject({
    notice: 'The headship of Unit A had changed, and was left as it is. Ana still answers for 1 asset',
  });
  expect([world.get('unit', unitA).headId, world.get('custodian', ana).retiredAt]).toEqual([cy, null]);
});

test('a move ends the custody or names the next, and undoing it restores the last', () => {
  const { world, unitA, unitB, ana, bo, cy, desk, holder, give, move, undo } = town();
  give(bo, desk);
  move(desk, unitB);
  expect(holder(desk)).toBeNull();
  give(cy, desk);
  undo(desk);
  expect(holder(desk)).toBe(bo);
  undo(desk);
  expect(holder(desk)).toBe(cy);
  move(desk, unitA);
  expect(holder(desk)).toBe(ana);
  move(desk, unitB, { custodianId: bo, returnBy: '2027-04-01' });
  expect(holder(desk)).toBe(bo);
  expect(move(desk, unitA, { custodianId: world.newId() })).toMatchObject({ result: 'rejected' });
});

test('custody changes when a transfer is received, to whom the sender or else the receiver names', () => {
  const { world, unitA, unitB, bo, cy, ana, desk, lamp, holder } = town();
  const sent = { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed', custodianId: bo, withReceipt: true };
  const { id } = world.add('transfer', { ...sent, assetIds: [desk, lamp] });
  expect(holder(desk)).toBe(ana);
  world.must(['transfer receive', id, { assetIds: [desk] }]);
  world.must(['transfer receive', id, { assetIds: [lamp], custodianId: cy }]);
  expect([desk, lamp].map(holder)).toEqual([bo, cy]);
});

test('a request keeps the custodian that it named until it is approved', () => {
  const { world, unitA, unitB, bo, desk, holder } = town();
  const asked = { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed', custodianId: bo, assetIds: [desk] };
  const request = world.add('moveRequest', asked, world.member('technician', [unitA]));
  world.must(['moveRequest approve', request.id, transferAsked(world, request)]);
  expect(holder(desk)).toBe(bo);
});

test("a count's correction can name the custodian", () => {
  const { world, unitB, bo, desk, holder } = town();
  const { id } = world.add('stocktake', { unitId: unitB });
  world.must(['stocktake scan', id, { codes: ['desk'] }]);
  world.must(['stocktake close', id, {}]);
  world.must(['stocktake accept', id, { assetIds: [desk], custodianId: bo }]);
  expect(holder(desk)).toBe(bo);
});

test('nothing goes back to someone who has been retired, by an undone move or a reversed write-off', () => {
  const { world, unitB, ana, bo, cy, desk, lamp, pump, holder, give, move, undo } = town();
  give(bo, desk, lamp);
  give(cy, pump);
  move(desk, unitB);
  const { id } = world.add('writeOff', { assetIds: [lamp, pump], reason: 'Broken' });
  expect(assetsHeldBy(world, cy)).toEqual([]);
  world.must(['custodian retire', bo, {}]);
  expect(undo(desk)).toMatchObject({ notice: expect.stringContaining('Bo has been retired') });
  world.must(['writeOff reverse', id, { reason: 'A slip' }]);
  expect([desk, lamp, pump].map(holder)).toEqual([ana, ana, cy]);
});

test('a handover made offline leaves out what was moved, written off or handed over meanwhile, and says why', () => {
  const { world, unitA, unitB, bo, cy, desk, lamp, pump, holder, give, move } = town();
  const manager = world.member('manager');
  const stool = world.add('asset', { tag: 'stool', name: 'Stool', unitId: unitA }).id;
  world.now = on(3);
  move(desk, unitB);
  give(cy, lamp);
  world.add('writeOff', { assetIds: [pump], reason: 'Broken' });
  world.now = on(2);
  const paper = world.add('handover', { custodianId: bo, assetIds: [desk, lamp, pump, stool] }, manager);
  expect(paper.leftOut.map(({ reason }) => reason)).toEqual([
    'The asset was moved meanwhile',
    'Someone else answers for the asset by now',
    'The asset has been disposed of',
  ]);
  expect([desk, lamp, stool].map(holder)).toEqual([null, cy, bo]);

  // Made after that move, but on a device that had not heard of it.
  world.now = on(4);
  const unaware = { custodianId: bo, assetIds: [desk], unitIds: [unitA] };
  expect(world.attempt(['handover create', world.newId(), unaware], manager)).toMatchObject({
    reason: 'Nothing could be handed over. The asset was moved meanwhile.',
  });
});

test('a technician hands over only in their units, and sees a paper whole or not at all', () => {
  const { world, unitA, ana, bo, desk, pump, give } = town();
  const technician = world.member('technician', [unitA]);
  const own = world.add('handover', { custodianId: bo, assetIds: [desk, pump] }, technician);
  expect(own).toMatchObject({ lines: [{ tag: 'desk' }], leftOut: [{ label: null }] });
  const sees = (paper) => canSee(world.source, technician, 'handover', paper);
  expect([own, give(ana, desk, pump)].map(sees)).toEqual([true, false]);
  world.add('writeOff', { assetIds: [pump], reason: 'Broken' });
  expect(sees(give(bo, desk, pump)), 'it names the pump as left out').toBe(false);
  const usurping = { custodianId: bo, assetIds: [], headOfUnitIds: [unitA] };
  expect(() => world.add('handover', usurping, technician)).toThrow('Only a manager');
  expect(holdingsDocument(world, world.get('custodian', ana), '2027-03-01', technician).facts).toContainEqual([
    'Only in',
    'Unit A',
  ]);
});

test('history and holdings on a date know who held what, also as a head', () => {
  const { world, unitA, unitB, bo, cy, desk, give, move } = town();
  world.now = on(2);
  world.must(['unit appoint', unitA, { headId: cy }]);
  world.now = on(3);
  give(bo, desk);
  world.now = on(4);
  world.must(['unit appoint', unitA, { headId: null }]);
  world.now = on(5);
  move(desk, unitB);
  const told = assetHistory(world, desk).map((event) =>
    event.kind === 'custody' ? event.holderId && custodianName(world, event.holderId) : event.kind,
  );
  expect(told).toEqual([null, 'move', 'Bo', 'Cy', 'Ana']);

  const holderOn = (day: number) => {
    const to = on(day).slice(0, 10);
    const { tables } = REPORTS.holdings.compute(
      world,
      { from: to, to },
      { timeZone: 'UTC', currency: 'EUR', today: to },
    );
    const { columns, rows } = tables.at(-1);
    return rows.slice().find(([tag]) => tag === 'desk')[columns.findIndex(({ title }) => title === 'Custodian')];
  };
  expect([1, 2, 3, 4].map(holderOn)).toEqual(['Ana', 'Cy', 'Bo', 'Bo']);
});

test('the register is searched, filtered and exported by custodian', () => {
  const { world, ana, bo, lamp, give } = town();
  give(bo, lamp);
  const tags = (words: string, filters = {}) =>
    everyItem(registerList(world, words, filters, '2027-03-01').shown).map(({ tag }) => tag);
  expect([tags('s-17'), tags('bo')]).toEqual([['desk'], ['lamp']]);
  expect([ana, bo, NO_HOLDER].map((custodian) => tags('', { custodian }))).toEqual([['desk'], ['lamp'], ['pump']]);
  world.must(['custodian update', bo, { name: 'Zed' }]);
  expect(tags('zed')).toEqual(['lamp']);
  const { columns, rows } = registerTable(world, world.all('asset'));
  const column = columns.findIndex(({ title }) => title === 'Custodian');
  expect(rows.slice().map((row) => row[column])).toEqual(['Ana', 'Zed', null]);
});

test('a likely twin is questioned, and an account has one custodian', () => {
  const { world, person } = town();
  const doubt = (payload) => world.doubt(['custodian create', world.newId(), payload]);
  expect(
    [{ name: ' ANA ' }, { name: 'Anna', reference: 's-17' }, { name: 'Ana', reference: 'S-18' }].map(doubt),
  ).toEqual(['Ana (S-17) is a custodian already.', 'Ana (S-17) is a custodian already.', null]);
  person('Admin', { userId: world.admin.id });
  expect(() => person('Again', { userId: world.admin.id })).toThrow('linked to Admin');
});

test('deleting an account takes the name of its custodian too, once they answer for nothing', () => {
  const { world, bo, desk, person, give, holder } = town();
  const erased = (name: string, ...assetIds: string[]) => {
    const user = world.member('technician');
    const id = person(name, { userId: user.id, reference: 'S-1' });
    if (assetIds.length > 0) give(id, ...assetIds);
    world.must(['user requestDeletion', user.id, {}], user);
    world.must(['user erase', user.id, {}], world.system);
    return id;
  };
  const nobody = { name: 'Deleted user', reference: null, userId: null };
  const idle = erased('Dee');
  expect(world.get('custodian', idle)).toMatchObject(nobody);
  expect(world.attempt(['custodian restore', idle, {}]).result).toBe('rejected');

  const busy = erased('Eve', desk);
  expect([holder(desk), world.get('custodian', busy)]).toMatchObject([busy, { name: 'Eve', userId: null }]);
  const leaving = { custodianId: bo, assetIds: [desk], fromCustodianId: busy, retire: true };
  const outcome = world.attempt(['handover create', world.newId(), leaving]);
  expect(world.get('custodian', busy)).toMatchObject(nobody);
  expect(outcome.result).toBe('applied');
  expect(JSON.stringify(outcome.writes.map(auditedChange))).not.toMatch(/Eve|S-1/);
});

import { expect, test } from 'vitest';
import type { Intent } from '../../commands';
import { documentAsHtml } from '../../documents';
import { TestWorld } from '../../testing';
import {
  assetHistory,
  countLines,
  transferDocument,
  isTransferLate,
  loadReturn,
  stillLentOn,
  trackedLines,
  scanToAnswer,
  scanToSend,
  searchTransfers,
} from '.';

const EMPTY = { assetIds: [], scans: [] };

function town(count = 10) {
  const world = new TestWorld();
  const { unitA: a, unitB: b } = world;
  const ids = Array.from(
    { length: count },
    (_, at) => world.add('asset', { tag: `T${at + 1}`, name: 'Chair', unitId: a, valueCents: 5000 }).id,
  );
  const [sender, receiver] = [world.member('technician', [a]), world.member('technician', [b])];
  const load = { fromUnitId: a, toUnitId: b, reason: 'Refit', assetIds: ids };
  const send = (more = {}) => world.add('transfer', { ...load, ...more }, sender).id;
  const transfer = (id: string) => world.get('transfer', id)!;
  return { world, a, b, ids, sender, receiver, load, send, transfer };
}

function townWithObstacles() {
  const made = town(4);
  const { world, a, b, ids } = made;
  world.must(['asset status', ids[2], { from: 'in_use', to: 'disposed', reason: 'Broken' }]);
  world.must(['asset move', ids[3], { fromUnitId: a, toUnitId: b, reason: 'Needed' }]);
  return made;
}

test('scanning notes a repeat, and turns away what is disposed, already there or unknown', () => {
  const { world, b, ids } = townWithObstacles();
  const load = scanToSend(world, EMPTY, ['T1', 'T2', 't2', 'T3', 'T4', 'T99'], { fromUnitId: null, toUnitId: b });
  expect(load.assetIds).toEqual(ids.slice(0, 2));
  expect(load.scans.slice(2)).toEqual([
    { label: 'T2 Chair', verdict: 'repeat', reason: 'Already on the list' },
    { label: 'T3 Chair', verdict: 'refused', reason: "A disposed asset can't be moved" },
    { label: 'T4 Chair', verdict: 'refused', reason: 'The asset is already in Unit B' },
    { label: 'T99', verdict: 'refused', reason: 'Asset not found' },
  ]);
});

test('assets that cannot move are listed with their reasons, and the rest go', () => {
  const { world, b, ids, send, transfer } = townWithObstacles();
  const hidden = world.add('asset', { tag: 'S1', name: 'Safe', unitId: b }).id;
  const sent = transfer(send({ assetIds: [...ids, ids[0], hidden] }));
  expect(sent).toMatchObject({ number: 1, status: 'closed', lines: [{ tag: 'T1' }, { tag: 'T2' }] });
  expect(sent.leftOut).toMatchObject([
    { label: 'T3 Chair', reason: "A disposed asset can't be moved" },
    { label: 'T4 Chair', reason: 'The asset has left Unit A' },
    { label: null, reason: 'Asset not found' },
  ]);
});

test('a transfer in which nothing can move is refused, and takes no number', () => {
  const { world, ids, load, send, transfer } = townWithObstacles();
  expect(world.attempt(['transfer create', world.newId(), { ...load, assetIds: [ids[2]] }]).result).toBe('rejected');
  expect(transfer(send()).number).toBe(1);
});

test('when nine of ten chairs are confirmed, the tenth stays in transit on the books of the sender', () => {
  const { world, a, b, ids, receiver, send, transfer } = town();
  const id = send({ withReceipt: true, location: 'Hall' });
  expect(world.all('assetMovement')).toEqual([]);
  world.must(['transfer receive', id, { assetIds: ids.slice(0, 9) }], receiver);
  expect(world.find('asset', 'unitId', b).map((asset) => asset.location)).toEqual(Array(9).fill('Hall'));
  expect(world.get('asset', ids[9])).toMatchObject({ unitId: a, transferId: id });
  expect(countLines(transfer(id))).toMatchObject({ received: 9, in_transit: 1 });
  expect(world.all('assetMovement')[0]).toMatchObject({ userId: receiver.id, transferId: id, transferNumber: 1 });
  expect(['2027-03-08', '2027-03-09'].map((day) => isTransferLate(transfer(id), day, 'UTC'))).toEqual([false, true]);
});

test('an asset in transit cannot be moved, sent again, disposed of or deleted until it is turned back', () => {
  const { world, a, b, ids, receiver, load, send, transfer } = town(1);
  const id = send({ withReceipt: true });
  const move: Intent = ['asset move', ids[0], { fromUnitId: a, toUnitId: b, reason: 'Needed' }];
  const others: Intent[] = [
    ['transfer create', world.newId(), load],
    ['asset status', ids[0], { from: 'in_use', to: 'disposed', reason: 'Lost' }],
    ['asset delete', ids[0], {}],
  ];
  for (const intent of [move, ...others]) expect(world.attempt(intent).result).toBe('rejected');
  expect(world.attempt(['asset update', ids[0], { name: 'Mine' }], receiver).result).toBe('rejected');
  world.must(['transfer refuse', id, { assetIds: ids, note: 'Cracked' }], receiver);
  expect(transfer(id).status).toBe('closed');
  expect(assetHistory(world, ids[0])).toMatchObject([{ kind: 'turnedBack', answer: { note: 'Cracked' } }]);
  world.must(move);
});

test('only the destination receives or refuses, and only the sender recalls', () => {
  const { world, ids, sender, receiver, send } = town(1);
  const id = send({ withReceipt: true });
  for (const [name, actor] of [
    ['transfer receive', sender],
    ['transfer refuse', sender],
    ['transfer recall', receiver],
  ] as const) {
    expect(world.attempt([name, id, { assetIds: ids }], actor)).toMatchObject({
      reason: expect.stringMatching(/^Only/),
    });
  }
});

test('a receipt that crosses a recall takes what is left, and says so', () => {
  const { world, a, b, ids, sender, receiver, send, transfer } = town(2);
  const id = send({ withReceipt: true });
  world.must(['transfer recall', id, { assetIds: [ids[0]] }], sender);
  const scanned = scanToAnswer(world, EMPTY, ['T1', 'T2'], transfer(id));
  expect(scanned).toMatchObject({ assetIds: [ids[1]], scans: [{ reason: 'Already recalled' }, { verdict: 'added' }] });
  const receipt: Intent = ['transfer receive', id, { assetIds: ids }];
  expect(world.attempt(receipt, receiver)).toMatchObject({ notice: expect.stringContaining('1 asset could not') });
  expect(ids.map((each) => world.get('asset', each)?.unitId)).toEqual([a, b]);
  expect(world.attempt(receipt, receiver).result).toBe('conflict');
});

test('the handover names both units, each line and the total as they were sent, with typed text kept as text', () => {
  const { world, ids, send, transfer } = town(3);
  const id = send({ reason: '<b>Refit</b>' });
  world.must(['asset update', ids[0], { valueCents: 1 }]);
  const handover = transferDocument(world, transfer(id), 'UTC');
  expect(handover.tables[0].totals).toEqual(['Total', '3 assets', null, null, 15_000]);
  const page = documentAsHtml(handover, { name: 'Test Town', currency: 'EUR' });
  for (const text of ['Transfer #1', 'Handed over for Unit A', 'Received for Unit B', 'T3', '&lt;b&gt;Refit']) {
    expect(page).toContain(text);
  }
});

test('a transfer is found by a tag that it carried', () => {
  const { world, ids, send } = town(2);
  const [, second] = ids.map((id) => send({ assetIds: [id] }));
  expect(searchTransfers(world, world.all('transfer'), 't2').map(({ id }) => id)).toEqual([second]);
});

test('an asset that is in transit, or was sent and refused, has history and cannot be deleted', () => {
  const { world, ids, send, receiver } = town(2);
  world.must(['transfer refuse', send({ withReceipt: true }), { assetIds: [ids[0]] }], receiver);
  for (const id of ids) {
    expect(world.attempt(['asset delete', id, {}])).toMatchObject({ reason: expect.stringContaining('history') });
  }
});

test('a transfer that waited offline leaves out an asset that someone has since moved away and back', () => {
  const { world, a, b, ids, send, transfer } = town(2);
  const madeAt = world.now;
  world.must(['asset move', ids[0], { fromUnitId: a, toUnitId: b, reason: 'Needed' }]);
  world.must(['asset move', ids[0], { fromUnitId: b, toUnitId: a, reason: 'Wanted here' }]);
  world.now = madeAt;
  expect(transfer(send()).leftOut).toMatchObject([{ assetId: ids[0], reason: expect.stringContaining('moved after') }]);
  expect(ids.map((id) => world.get('asset', id)?.unitId)).toEqual([a, b]);
});

test('when eight of ten are received, the handover totals those eight, and the sender hears of the refusal', () => {
  const { world, ids, sender, receiver, send, transfer } = town();
  const id = send({ withReceipt: true });
  world.must(['transfer receive', id, { assetIds: ids.slice(0, 8) }], receiver);
  world.must(['transfer refuse', id, { assetIds: [ids[8]], note: 'Damaged' }], receiver);
  const [notice] = world.all('moveNotice');
  expect(notice).toMatchObject({ userId: sender.id, transferId: id, label: 'T9 Chair' });
  world.must(['moveNotice delete', notice.id, {}], sender);
  world.must(['transfer refuse', id, { assetIds: [ids[9]], note: 'Damaged' }], receiver);
  expect(world.all('moveNotice')).toHaveLength(1);

  const totals = transferDocument(world, transfer(id), 'UTC').tables.flatMap((table) => table.totals?.at(-1) ?? []);
  expect(totals).toEqual([40_000, 10_000]);
});

test('a line whose move is undone says so, until the undoing is undone', () => {
  const { world, ids, receiver, send, transfer } = town(3);
  const id = send({ withReceipt: true });
  world.must(['transfer receive', id, { assetIds: ids }], receiver);
  const undo = () => world.must(['asset reverse', ids[0], { movementId: world.get('asset', ids[0]).lastMovementId }]);
  undo();
  expect(trackedLines(transfer(id)).map(({ state }) => state)).toEqual(['undone', 'received', 'received']);
  expect(countLines(transfer(id))).toMatchObject({ received: 2, undone: 1 });
  undo();
  expect(countLines(transfer(id))).toMatchObject({ received: 3, undone: 0 });
});

test('a lent load goes back at once, each asset to its room', () => {
  const { world, a, ids, receiver, send, transfer } = town(3);
  ids.forEach((id, at) => world.must(['asset update', id, { location: `Room ${at}` }]));
  const lent = transfer(send({ returnBy: '2027-04-01' }));
  world.must(['asset loan', ids[2], {}]);
  world.must(loadReturn(world.newId(), lent, stillLentOn(world, lent)), receiver);
  expect(ids.slice(0, 2).map((id) => world.get('asset', id))).toMatchObject([
    { unitId: a, location: 'Room 0', loan: null },
    { unitId: a, location: 'Room 1', loan: null },
  ]);
  expect(stillLentOn(world, lent)).toEqual([]);
});

import {
  compareKeys,
  ENTITIES,
  isStuck,
  linesInTransit,
  movementsOf,
  packPage,
  TransportError,
  userName,
  type OpResult,
  type QueuedOp,
  type Reader,
  type Transport,
} from '@fmm/core';
import { memoryStorage } from '@fmm/core/testing';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn, type TestClient } from '../testing';
import { openEventStream } from '../testing/event-stream';
import { EVERYDAY_CHANGES, pick } from '../testing/everyday-changes';
import { readPage } from './read-page';

const server = await startStandIn();
afterAll(server.stop);

const NETWORKS = ['good', 'good', 'good', 'lostReply', 'repeated', 'cutAfterOnePage', 'down'] as const;
const KINDS = [
  ...Object.keys(EVERYDAY_CHANGES),
  ...['move', 'move', 'service', 'service', 'answer', 'hear', 'restart', 'access'],
  ...Array<string>(6).fill('sync'),
];
/** The changes whose mark is stored just once. */
const MARKED = ['create', 'move', 'lend', 'order', 'comment', 'service'];
const step = fc.record({
  who: fc.nat(2),
  kind: fc.constantFrom(...KINDS),
  network: fc.constantFrom(...NETWORKS),
  a: fc.nat(99),
  b: fc.nat(99),
});

/** A device on a bad network, whose pages are tiny so that cuts fall between them. */
async function phoneOf(client: TestClient, answers: Map<string, OpResult>) {
  const storage = memoryStorage();
  const cut = () => new TransportError('offline', 'No signal');
  const transport: Transport = {
    async pull(since) {
      if (phone.network === 'down') throw cut();
      if (phone.network === 'cutAfterOnePage') phone.network = 'down';
      const { user } = await client.json<{ user: typeof client.user }>('/auth/me');
      return packPage(await readPage(server.services, user, since, { inBlocks: true, span: 16 }));
    },
    async push(ops, sentAt) {
      if (phone.network === 'down') throw cut();
      if (phone.network === 'repeated') await client.transport.push(ops, sentAt);
      const reply = await client.transport.push(ops, sentAt);
      for (const result of reply.results) {
        expect(result.result).toBe((answers.get(result.opId) ?? result).result);
        answers.set(result.opId, result);
      }
      if (phone.network === 'lostReply') throw cut();
      return reply;
    },
  };
  const open = () => client.device(storage, transport);
  const phone = {
    client,
    open,
    network: 'good' as (typeof NETWORKS)[number],
    device: await open(),
    stream: await openEventStream(client),
  };
  await phone.device.sync();
  return phone;
}

const contents = (db: Reader) =>
  Object.fromEntries(ENTITIES.map((entity) => [entity, [...db.all(entity)].sort((a, b) => compareKeys(a.id, b.id))]));

test('three devices on a bad network end equal to the server, with no op lost or applied twice', async () => {
  const tally = { moves: 0, services: 0, lateServices: 0 };
  const property = fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 100 }), async (steps) => {
    const { admin, unitA, unitB } = await foundTestTown(server);
    const units = [unitA, unitB, await admin.add('unit', { name: 'Unit C' })];
    const today = server.services.now().slice(0, 10);
    for (const unitId of [...units, ...units]) await admin.add('asset', { tag: newId(), name: 'Desk', unitId });
    for (const unitId of [unitA, unitB]) {
      const assetId = await admin.add('asset', { tag: newId(), name: 'Pump', unitId });
      const targetId = await admin.add('equipment', { name: 'Pump', unitId, assetId });
      const routine = { title: 'Service', intervalDays: 30, nextDueAt: today };
      await admin.add('preventivePlan', { targetType: 'equipment', targetId, ...routine });
    }
    const answers = new Map<string, OpResult>();
    const people = [
      await admin.invite('manager'),
      await admin.invite('technician', [unitA]),
      await admin.invite('technician', [unitA, unitB]),
    ];
    const phones = await Promise.all(people.map((client) => phoneOf(client, answers)));
    // Each change carries a mark, by which its effect is counted on the server.
    const marks = new Map<string, string>();
    const services: { userId: string; orderId: string; key: string }[] = [];

    for (const [at, { who, kind, network, a, b }] of steps.entries()) {
      const phone = phones[who]!;
      const userId = phone.client.user.id;
      const mark = `mark ${at}`;
      const intents = EVERYDAY_CHANGES[kind]?.({ view: phone.device.state.view, units, today, mark, a, b });
      if (intents && (await phone.device.submit(intents)).saved) {
        const queued = phone.device.state.queue.slice(-intents.length);
        const carrier = queued.find(({ op }) => Object.values(op.payload).includes(mark));
        if (MARKED.includes(kind)) marks.set(carrier.key, mark);
        if (kind === 'service') services.push({ userId, orderId: queued.at(-1).op.entityId, key: queued.at(-1).key });
      }
      if (kind === 'restart') phone.device = await phone.open();
      if (kind === 'hear') for (const event of phone.stream.waiting.splice(0)) await phone.device.receive(event);
      if (kind === 'access') {
        const role = pick(['technician', 'technician', 'manager', 'viewer'] as const, a);
        await admin.must([
          'user update',
          phone.client.user.id,
          { role, unitIds: units.filter((_, place) => b & (1 << place)) },
        ]);
      }
      if (kind === 'sync') {
        phone.network = network;
        await phone.device.sync().catch((error) => expect(error).toBeInstanceOf(TransportError));
      }
    }

    // A change is either applied, or shown to its author as refused before they discard it.
    const shownAsRefused = new Set<string>();
    // How each change stood once it could be sent, before anyone discarded anything.
    const unsettled = new Map<string, QueuedOp>();
    // What someone's new role forbids is refused whenever they made it, and so is the work that builds on it.
    const demoted = new Set<string>();
    for (const phone of phones) {
      phone.network = 'good';
      phone.stream.close();
      for (await phone.device.sync(); phone.device.state.queue.length > 0; await phone.device.sync()) {
        const { queue } = phone.device.state;
        for (const entry of queue) if (!unsettled.has(entry.key)) unsettled.set(entry.key, entry);
        if (queue.some(({ reason }) => reason?.startsWith('Your role'))) demoted.add(phone.client.user.id);
        for (const { key } of queue.filter(isStuck)) shownAsRefused.add(key);
        await phone.device.discard(queue.filter(({ state }) => state !== 'pending').map(({ key }) => key));
      }
    }
    for (const phone of phones) {
      await phone.device.sync();
      const onServer = contents(await phone.client.records());
      expect(contents(phone.device.state.view)).toEqual(onServer);
      expect(contents((await phone.open()).state.view)).toEqual(onServer);
    }

    const db = await admin.records();
    const effects = [
      ...db.all('asset').map(({ serial }) => serial),
      ...db.all('assetMovement').map(({ reason }) => reason),
      ...db.all('workOrder').map(({ title }) => title),
      ...db.all('comment').map(({ text }) => text),
    ];
    // A move for good to where an asset is on loan ends the loan, and adds no movement.
    const stayed = new Set(
      [...marks].filter(([key]) => answers.get(key)?.notice?.includes('now stays there')).map(([, mark]) => mark),
    );
    expect(effects.filter((text) => text?.startsWith('mark')).sort()).toEqual(
      [...marks]
        .filter(([key, mark]) => !shownAsRefused.has(key) && !stayed.has(mark))
        .map(([, mark]) => mark)
        .sort(),
    );

    for (const { userId, orderId, key } of services.filter(({ userId }) => !demoted.has(userId))) {
      const timeline = db.find('statusChange', 'parentId', orderId);
      const records = db.find('maintenanceRecord', 'workOrderId', orderId);
      const { state, reason = '' } = unsettled.get(key) ?? { state: 'applied' };
      const isVoided = state !== 'conflict' && timeline.some(({ from }) => from === 'done');
      if (isVoided || records.some(({ createdBy }) => createdBy === userId)) {
        tally.services++;
      } else {
        const finishers = [...timeline.filter(({ to }) => to === 'done'), ...records].map((each) => each.createdBy);
        expect(state, reason).toBe('conflict');
        expect(
          finishers.some((id) => reason.includes(userName(db, id))),
          reason,
        ).toBe(true);
        tally.lateServices++;
      }
    }
    for (const { id } of db.all('preventivePlan')) {
      const live = db.find('workOrder', 'planId', id).filter(({ closedAt }) => !closedAt);
      expect(live.length).toBeLessThan(2);
    }
    const countedUnits = db.find('stocktake', 'status', 'open').map(({ unitId }) => unitId);
    expect(countedUnits).toEqual([...new Set(countedUnits)]);
    const inTransit = db
      .all('transfer')
      .flatMap((each) => linesInTransit(each).map(({ assetId }) => [assetId, each.id]));
    expect(inTransit.sort()).toEqual(
      db
        .all('asset')
        .flatMap(({ id, transferId }) => (transferId ? [[id, transferId]] : []))
        .sort(),
    );
    expect(
      db
        .all('workOrder')
        .map(({ number }) => number!)
        .sort((a, b) => a - b),
    ).toEqual(db.all('workOrder').map((_, at) => at + 1));
    for (const asset of db.all('asset')) {
      const chain = movementsOf(db, asset.id);
      expect(chain.map(({ toUnitId }) => toUnitId)).toEqual(
        chain.map((_, at) => chain[at + 1]?.fromUnitId ?? asset.unitId),
      );
      expect(asset.loan?.lenderUnitId).not.toBe(asset.unitId);
      tally.moves += chain.length;
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 25), endOnFailure: true });
  expect(tally.moves).toBeGreaterThan(50);
  expect(tally.services).toBeGreaterThan(50);
  expect(tally.lateServices).toBeGreaterThan(5);
});

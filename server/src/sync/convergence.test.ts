import {
  compareKeys,
  ENTITIES,
  isStuck,
  movementsOf,
  packPage,
  TransportError,
  type Intent,
  type OpResult,
  type Reader,
  type Transport,
} from '@fmm/core';
import { memoryStorage } from '@fmm/core/testing';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn, type TestClient } from '../testing';
import { openEventStream } from '../testing/event-stream';
import { readPage } from './read-page';

const server = await startStandIn();
afterAll(server.stop);

const NETWORKS = ['good', 'good', 'good', 'lostReply', 'repeated', 'cutAfterOnePage', 'down'] as const;
const KINDS = [
  'create',
  'rename',
  'move',
  'move',
  'move',
  'order',
  'comment',
  'sync',
  'sync',
  'sync',
  'hear',
  'restart',
  'access',
] as const;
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
  let movesApplied = 0;
  const property = fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 80 }), async (steps) => {
    const { admin, unitA, unitB } = await foundTestTown(server);
    const units = [unitA, unitB, await admin.add('unit', { name: 'Unit C' })];
    for (const unitId of [...units, ...units]) await admin.add('asset', { tag: newId(), name: 'Desk', unitId });
    const answers = new Map<string, OpResult>();
    const people = [
      await admin.invite('manager'),
      await admin.invite('technician', [unitA]),
      await admin.invite('technician', [unitA, unitB]),
    ];
    const phones = await Promise.all(people.map((client) => phoneOf(client, answers)));
    // Each change carries a mark, by which its effect is counted on the server.
    const marks = new Map<string, string>();

    for (const [at, { who, kind, network, a, b }] of steps.entries()) {
      const phone = phones[who]!;
      const { view } = phone.device.state;
      const pick = <T>(from: readonly T[], by: number) => from[by % from.length];
      const [asset, order, unitId, mark] = [
        pick(view.all('asset'), a),
        pick(view.all('workOrder'), a),
        pick(units, b)!,
        `mark ${at}`,
      ];
      const intents: Partial<Record<typeof kind, Intent>> = {
        create: ['asset create', newId(), { tag: `T${a % 8}`, serial: mark, name: 'Chair', unitId }],
        rename: asset && ['asset update', asset.id, { name: mark }],
        move: asset && [
          'asset move',
          asset.id,
          { fromUnitId: asset.unitId, toUnitId: unitId, reason: mark, afterMovementId: asset.lastMovementId },
        ],
        order: asset && [
          'workOrder create',
          newId(),
          { title: mark, unitId: asset.unitId, targetType: 'asset', targetId: asset.id },
        ],
        comment: order && ['comment create', newId(), { workOrderId: order.id, text: mark }],
      };
      const intent = intents[kind];
      if (intent && (await phone.device.submit([intent])).saved && kind !== 'rename')
        marks.set(phone.device.state.queue.at(-1)!.key, mark);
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
    for (const phone of phones) {
      phone.network = 'good';
      phone.stream.close();
      for (await phone.device.sync(); phone.device.state.queue.length > 0; await phone.device.sync()) {
        const { queue } = phone.device.state;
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
    expect(effects.filter(Boolean).sort()).toEqual(
      [...marks]
        .filter(([key]) => !shownAsRefused.has(key))
        .map(([, mark]) => mark)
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
      movesApplied += chain.length;
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 25), endOnFailure: true });
  expect(movesApplied).toBeGreaterThan(50);
});

import { toInstant } from '@fmm/core';
import { cpSync, renameSync, rmSync } from 'node:fs';
import { expect, test } from 'vitest';
import { foundTestTown, newId, TestClient } from '../testing';
import { TestInstallation } from '../testing/test-installation';
import { LATER_EDIT_KEPT } from './edit-times';
import { restore } from './restore';

/** Two colleagues' devices, and a server that loses all that they do from now on. */
async function beforeALoss() {
  const installation = await TestInstallation.make();
  let server = await installation.serve();
  const { admin, unitA, unitB } = await foundTestTown(server);
  const manager = await admin.invite('manager');
  const technicians = [await admin.invite('technician', [unitA]), await admin.invite('technician', [unitA])];
  const assetId = await admin.add('asset', { tag: 'T1', name: 'Piano', unitId: unitA });
  const orderId = await admin.add('workOrder', { title: 'Tune it', unitId: unitA });
  const client = ({ token, user } = admin) => new TestClient(server, token, user);
  const [ana, ben] = await Promise.all(
    [admin, manager].map(async (person) => {
      const device = await person.device(undefined, {
        pull: (since) => client(person).transport.pull(since),
        push: (ops, sentAt) => client(person).transport.push(ops, sentAt),
      });
      await device.sync();
      return device;
    }),
  );
  const { backupDir } = installation.settings;
  await server.stop();
  cpSync(backupDir, `${backupDir}-then`, { recursive: true });
  server = await installation.serve();
  return {
    ana,
    ben,
    assetId,
    orderId,
    unitA,
    unitB,
    client,
    technicianIds: technicians.map(({ user }) => user.id),
    async lose() {
      await server.stop();
      await installation.loseData();
      rmSync(backupDir, { recursive: true });
      renameSync(`${backupDir}-then`, backupDir);
      await restore(installation.settings);
      server = await installation.serve();
    },
  };
}

async function does(device, ...intents) {
  await device.sync();
  expect(await device.submit(intents)).toEqual({ saved: true });
  await device.sync();
}

const leftOn = (device) => device.state.queue.map(({ state, reason }) => `${state}: ${reason}`);

test.each([
  ['a new value', 'Grand piano'],
  ['the value that the restore brought back', 'Piano'],
])('a typo that is sent again after its correction to %s does not come back', async (_, name) => {
  const { ana, ben, assetId, orderId, technicianIds, client, lose } = await beforeALoss();
  const handOver = (at) => ['workOrder reassign', orderId, { assigneeId: technicianIds[at] }];
  await does(ana, ['asset update', assetId, { name: 'Pinao', location: 'Hall' }], handOver(0));
  await does(ben, ['asset update', assetId, { name }], handOver(1));
  await lose();
  await ben.sync();
  await ana.sync();

  const records = await client().records();
  expect(records.get('asset', assetId)).toMatchObject({ name, location: 'Hall' });
  expect(records.get('workOrder', orderId).assigneeId).toBe(technicianIds[1]);
  expect([leftOn(ana), leftOn(ben)]).toEqual([Array(2).fill(`noticed: ${LATER_EDIT_KEPT.text}`), []]);
});

test('a unit that was archived and then restored stays open, whoever connects first', async () => {
  const { ana, unitB, client, lose } = await beforeALoss();
  await does(ana, ['unit archive', unitB, {}]);
  await lose();
  await client().must(['unit restore', unitB, {}]);
  await ana.sync();
  expect((await client().records()).get('unit', unitB).archivedAt).toBeNull();
});

test('an edit since the restore outlasts what is sent again, and from then on the last to arrive wins as ever', async () => {
  const { ana, assetId, client, lose } = await beforeALoss();
  await does(ana, ['asset update', assetId, { name: 'Pinao' }]);
  await lose();
  const restoredAt = Date.now();
  await client().must(['asset update', assetId, { name: 'Grand piano' }]);
  await ana.sync();
  expect(ana.state.view.get('asset', assetId).name).toBe('Grand piano');

  const op = { opId: newId(), entity: 'asset', entityId: assetId, op: 'update', createdAt: toInstant(restoredAt) };
  await client().json('/sync/ops', { ops: [{ ...op, payload: { name: 'Made offline' } }] });
  expect((await client().records()).get('asset', assetId).name).toBe('Made offline');
});

test('a device that stays signed in sends its lost work before the unsent work that builds on it', async () => {
  const { ana, unitA, unitB, client, lose } = await beforeALoss();
  const id = newId();
  await does(ana, ['asset create', id, { tag: 'T2', name: 'Stool', unitId: unitA }]);
  await ana.submit([['asset move', id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }]]);
  await lose();
  await ana.sync();

  const records = await client().records();
  expect([records.get('asset', id).unitId, records.all('assetMovement').length]).toEqual([unitB, 1]);
  expect(leftOn(ana)).toEqual([]);
});

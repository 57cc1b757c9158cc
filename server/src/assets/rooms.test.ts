import { assetByCode, campaignResult, countIdFor, roomsIn } from '@fmm/core';
import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { hashOf } from '../accounts/secrets';
import { standInStorage } from '../stand-in/storage';
import { connect, migrate } from '../storage/database';
import { foundTestTown, newId, startStandIn, TestClient } from '../testing';

async function started() {
  const server = await startStandIn();
  onTestFinished(() => server.stop());
  return server;
}

test("the first release's rooms keep their commonest spelling, and its tags are found without their zeros", async () => {
  const connection = connect(await standInStorage.open(randomBytes(32)));
  await migrate(connection, '015-audit-filters');
  const [orgId, unitId, userId, now] = [newId(), newId(), newId(), new Date().toISOString()];
  const add = (table, row) => connection.db.insertInto(table).values(row).execute();
  let seq = 0;
  const keep = (table, row) =>
    add(table, { orgId, seq: ++seq, version: 1, createdAt: now, createdBy: userId, updatedAt: now, ...row });
  const person = { email: 'old@example.org', displayName: 'Old' };
  await keep('organisation', { id: orgId, name: 'Old Town', timeZone: 'UTC', currency: 'EUR' });
  await keep('unit', { id: unitId, name: 'School' });
  await keep('user', { ...person, id: userId, role: 'admin', unitIds: '[]', active: '1', joinedAt: now });
  for (const [at, location] of ['sala  3', 'Sala 3', 'Sala 3'].entries()) {
    const tag = `00${at + 1}`;
    await keep('asset', {
      id: newId(),
      tag,
      tagKey: tag,
      name: 'Desk',
      unitId,
      location,
      status: 'in_use',
      qrValue: tag,
    });
  }
  await add('counter', { orgId, epoch: 'a', position: seq, numbers: '{}' });
  await add('account', { ...person, id: 'old', subject: `stand-in:${person.email}`, orgId, userId });
  await add('session', { hash: hashOf('old'), accountId: 'old', expiresAt: '2999-01-01T00:00:00.000Z' });
  vi.spyOn(standInStorage, 'open').mockResolvedValueOnce(connection.engine);
  const server = await started();

  const admin = await TestClient.signIn(server, person.email);
  const id = await admin.add('asset', { tag: 'N1', name: 'Desk', unitId, location: 'SALA 3' });
  const db = await admin.records();
  expect(db.get('asset', id).location).toBe('Sala 3');
  expect(roomsIn(db, unitId)).toEqual([{ room: 'Sala 3', count: 4 }]);
  expect(assetByCode(db, '1')).toMatchObject({ tag: '001', location: 'sala  3' });
});

test('two offline devices that each name a new room end with one', async () => {
  const { admin, unitA } = await foundTestTown(await started());
  const devices = [];
  for (const location of ['Sala 3', 'sala  3']) {
    const device = await (await admin.invite('technician', [unitA])).device();
    await device.sync();
    devices.push({ device, location });
  }
  for (const { device, location } of devices)
    await device.submit([['asset create', newId(), { tag: newId(), name: 'Desk', unitId: unitA, location }]]);
  for (const { device } of [...devices, ...devices]) await device.sync();
  for (const { device } of devices)
    expect(device.state.view.all('asset').map(({ location }) => location)).toEqual(['Sala 3', 'Sala 3']);
});

test('registering and moving an asset load none of the others in its unit', async () => {
  const server = await started();
  const { admin, unitA, unitB } = await foundTestTown(server);
  for (const unitId of [unitA, unitB])
    await admin.add('asset', { tag: unitId, name: 'Desk', unitId, location: 'Hall' });
  const load = vi.spyOn(server.services.tables, 'load');
  const id = await admin.add('asset', { tag: 'N1', name: 'Desk', unitId: unitA, location: 'hall' });
  await admin.must(['asset move', id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed', location: 'HALL' }]);
  const loaded = await Promise.all(
    load.mock.results.filter((_, at) => load.mock.calls[at][2] === 'asset').map(({ value }) => value),
  );
  expect(new Set(loaded.flat().map(({ tag }) => tag))).toEqual(new Set(['N1']));
});

test("the server gives a campaign's result as a device with every line works it out", async () => {
  const { admin, unitA, unitB } = await foundTestTown(await started());
  for (const tag of ['A1', 'A2', 'A3', 'B1', 'B2'])
    await admin.add('asset', {
      tag,
      name: 'Desk',
      unitId: tag < 'B' ? unitA : unitB,
      location: 'Hall',
      valueCents: 900,
    });
  const id = await admin.add('campaign', { name: 'Inventory', unitIds: [unitA, unitB] });
  const [inA, inB] = [countIdFor(await admin.records(), unitA), countIdFor(await admin.records(), unitB)];
  const agreed = async () => {
    const db = await admin.records();
    const answer = await admin.json(`/history/campaign?id=${id}`);
    expect(answer).toEqual(campaignResult(db, db.get('campaign', id)));
    return answer.totals;
  };
  expect(await agreed()).toMatchObject({ found: 0, missing: 0 });
  await admin.must(
    ['stocktake create', inA, { unitId: unitA }],
    ['stocktake create', inB, { unitId: unitB }],
    ['stocktake scan', inA, { codes: ['A1', 'B2', 'X'], location: 'Attic' }],
    ['stocktake scan', inB, { codes: ['A2'] }],
  );
  await admin.must(['stocktake close', inA, {}]);
  expect(await agreed()).toEqual({ found: 3, elsewhere: 2, missing: 1, unknown: 1, toFind: 1 });
  await admin.must(['stocktake close', inB, {}]);
  expect(await agreed()).toEqual({ found: 3, elsewhere: 2, missing: 2, unknown: 1, toFind: 0 });
  expect((await admin.request(`/history/campaign?id=${newId()}`)).status).toBe(404);
});

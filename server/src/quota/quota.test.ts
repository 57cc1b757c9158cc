import { makeOp } from '@fmm/core';
import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { purgeFiles } from '../attachments/purge-files';
import { moveToPostgres } from '../operations/move-to-postgres';
import { openDueOrders } from '../preventive/jobs';
import { readSettings } from '../settings';
import { anyTables } from '../storage/schema';
import { readCounter } from '../sync/counter';
import { foundTestTown, newId, sampleFiles, sheetUpload, startStandIn, TestClient, uploadForm } from '../testing';
import { KEPT_INSTALLATIONS, SAMPLE_KEY } from '../testing/kept-installations';
import { allRows, bytesUnder, TestInstallation } from '../testing/test-installation';
import { liftQuota } from './organisations';
import { NO_ROOM_FOR_GUESTS, OWN_QUOTA_FULL, roomForGuests } from './room';

async function serverWithGuest(env?, options?) {
  const server = await startStandIn({ env, ...options });
  onTestFinished(server.stop);
  return { server, services: server.services, own: await foundTestTown(server), guest: await foundTestTown(server) };
}

async function attach({ admin, unitA }, bytes) {
  const parentId = await admin.add('workOrder', { title: 'Leaking tap', unitId: unitA });
  const file = Buffer.concat([sampleFiles().pdf, Buffer.alloc(bytes, ' ')]);
  return admin.json('/attachments', uploadForm({ parentType: 'workOrder', parentId }, 'manual.pdf', file));
}

async function refusalOfSave({ admin }) {
  const op = makeOp(['unit create', newId(), { name: newId() }], newId(), admin.server.services.now());
  const response = await admin.request('/sync/ops', { ops: [op] });
  if (response.ok) return null;
  expect([response.status, response.headers.get('retry-after')]).toEqual([507, '60']);
  return (await response.json()).error.message;
}

test('a guest that is full still reads and deactivates, and saves again once files are purged or the quota lifted', async () => {
  const { services, own, guest } = await serverWithGuest({ QUOTA_MB: '1' });
  const member = await guest.admin.invite('viewer');
  const { id } = await attach(guest, 6e5);
  await guest.admin.must(['attachment delete', id, {}]);
  await attach(guest, 6e5);
  await attach(own, 3e6);
  expect([await refusalOfSave(guest), await refusalOfSave(own)]).toEqual([OWN_QUOTA_FULL.text, null]);
  expect((await guest.admin.records()).all('workOrder')).toHaveLength(2);
  await guest.admin.must(['user update', member.user.id, { active: false }]);
  await expect(guest.admin.must(['user update', member.user.id, { active: true }])).rejects.toThrow('507');

  await purgeFiles(services, 0);
  await attach(guest, 6e5);
  expect(await refusalOfSave(guest)).toBe(OWN_QUOTA_FULL.text);
  await liftQuota(services, guest.orgId);
  expect(await refusalOfSave(guest)).toBeNull();
});

test('the usual quota holds 200,000 assets with a move each, and refused ops count too', async () => {
  const { services, guest } = await serverWithGuest();
  const stored = async () => (await readCounter(services, guest.orgId)).storedBytes;
  const { unitA: unitId, unitB: toUnitId } = guest;
  const details = { name: 'Office desk with drawers', category: 'Furniture', serial: 'SN-123456789', valueCents: 100 };
  const ids = Array.from({ length: 200 }, () => newId());
  await guest.admin.must(
    ...ids.map((id) => ['asset create', id, { tag: id, ...details, unitId }]),
    ...ids.map((id) => ['asset move', id, { fromUnitId: unitId, toUnitId, reason: 'Relocation' }]),
  );
  const before = await stored();
  expect(before * 1000).toBeLessThan(readSettings({}).quotas.eachBytes / 2);
  await guest.admin.send(['asset delete', newId(), {}]);
  expect(await stored()).toBeGreaterThan(before);
});

test("guests share one limit, past which no more are founded, and the operator's jobs and saves go on", async () => {
  let now = '2027-01-06T09:00:00.000Z';
  const { server, services, own, guest } = await serverWithGuest({ ALL_QUOTAS_MB: '1' }, { now: () => now });
  const [second, lifted] = [await foundTestTown(server), await foundTestTown(server)];
  await liftQuota(services, lifted.orgId);
  for (const { admin, unitA } of [guest, lifted]) {
    const targetId = await admin.add('equipment', { name: 'Boiler', unitId: unitA });
    const plan = { targetType: 'equipment', targetId, title: 'Service', intervalDays: 90, nextDueAt: '2027-03-01' };
    await admin.add('preventivePlan', plan);
  }
  await attach(second, 1e6);
  expect([await refusalOfSave(guest), await refusalOfSave(own)]).toEqual([NO_ROOM_FOR_GUESTS.text, null]);
  await expect(foundTestTown(server)).rejects.toThrow('/organisations answered 507');
  now = '2027-03-01T09:00:00.000Z';
  await openDueOrders(services);
  expect((await lifted.admin.records()).all('workOrder')).toHaveLength(1);
  expect((await guest.admin.records()).all('workOrder')).toHaveLength(0);
});

test('on a small disk guests stop long before it is full', () => {
  expect(roomForGuests(500e9, 20e9)).toBe(20e9);
  expect(roomForGuests(10e9, 20e9)).toBe(2e9);
  expect(roomForGuests(2e9, 20e9)).toBe(0);
});

test("only the first organisation's administrators see the server, until the operator names another", async () => {
  const { services, own, guest } = await serverWithGuest();
  const statuses = async ({ admin }) => [
    (await admin.request('/server/health')).status,
    (await admin.request('/server/key-copy', {})).status,
  ];
  await liftQuota(services, guest.orgId);
  expect([await statuses(own), await statuses(guest)].flat()).toEqual([200, 200, 403, 403]);
  await liftQuota(services, guest.orgId, { asFirst: true });
  expect([await statuses(own), await statuses(guest)].flat()).toEqual([403, 403, 200, 200]);
});

test("an organisation that was there before the upgrade is the operator's own", async () => {
  const installation = await TestInstallation.make();
  const { settings } = installation;
  writeFileSync(settings.keyFile, SAMPLE_KEY);
  cpSync(join(KEPT_INSTALLATIONS, '0.1.0/data'), settings.dataDir, { recursive: true });
  if (settings.databaseUrl) await moveToPostgres(settings, settings.databaseUrl);
  const server = await installation.serve();
  expect((await (await TestClient.signIn(server, 'admin@example.org')).request('/server/health')).status).toBe(200);
  expect((await readCounter(server.services, (await foundTestTown(server)).orgId)).standing).toBe('guest');
});

test('the operator lists organisations and removes one whole while the server runs, and history stays guarded', async () => {
  const installation = await TestInstallation.make();
  const server = await installation.serve();
  const [own, guest] = [await foundTestTown(server), await foundTestTown(server, { email: 'stranger@example.org' })];
  for (const town of [own, guest]) {
    const { admin, unitA: unitId, unitB: toUnitId } = town;
    const assetIds = Array.from({ length: 600 }, () => newId());
    await admin.must(...assetIds.map((id) => ['asset create', id, { tag: id, name: 'Desk', unitId }]));
    await admin.add('transfer', { fromUnitId: unitId, toUnitId, reason: 'Relocation', assetIds });
    await attach(town, 10);
    await admin.json('/imports/assets', sheetUpload('Tag,Name,Unit\nT1,Lamp,Unit A', { commit: true }));
  }
  await guest.admin.must(['organisation update', guest.orgId, { name: 'Guest\u202e Town' }]);
  const rowsOf = async ({ orgId }) => (await allRows(server.services)).filter((row) => row.includes(orgId));
  const ownRows = await rowsOf(own);
  const tables = (await rowsOf(guest)).map((row) => row.split(' ')[0]);
  expect(tables).toEqual(expect.arrayContaining(['pastImport', 'importPiece', 'importedRow']));

  const { output } = await installation.run('organisations', 'list');
  expect(output).toMatch(/Yours, and the first[^]*Guest {2}Town\n {2}A guest: \d of 2,000 MB[^]*stranger@example.org/);
  expect((await installation.run('organisations', 'remove', own.orgId, '--yes')).code).toBe(1);
  expect((await installation.run('organisations', 'remove', guest.orgId)).output).toContain('Nothing was removed');
  expect((await installation.run('organisations', 'remove', guest.orgId, '--yes')).code).toBe(0);

  expect(await rowsOf(guest)).toEqual([]);
  expect(await rowsOf(own)).toEqual(ownRows);
  expect(Object.keys(bytesUnder(join(installation.settings.dataDir, 'files')))).toHaveLength(1);
  expect((await TestClient.signIn(server, 'stranger@example.org')).user.orgId).toBeNull();
  for (const table of ['auditEntry', 'answeredOp']) {
    const owners = server.services.db.selectFrom(table).leftJoin('term', 'term.id', 'userTerm').select('orgId');
    expect(await owners.distinct().execute()).toEqual([{ orgId: own.orgId }]);
  }
  for (const table of ['auditEntry', 'term', 'assetMovement'])
    await expect(anyTables(server.services.db).deleteFrom(table).execute()).rejects.toThrow('history');
});

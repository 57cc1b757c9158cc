import { DAY_MS, toInstant } from '@fmm/core';
import { memoryStorage } from '@fmm/core/testing';
import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { purgeFiles } from '../attachments/purge-files';
import { migrations } from '../storage/migrations';
import { foundTestTown, newId, sampleFiles, TestClient, uploadForm } from '../testing';
import { allRows, bytesUnder, TestInstallation } from '../testing/test-installation';
import { backUp } from './back-up';
import { backupsIn, worthKeeping } from './backup-folder';
import { backUpIfDue } from './jobs';
import { restore, verifyBackup } from './restore';

const RENEWED_BY_RESTORE = ['session', 'counter', 'installation'];

async function townWithAFile(overrides?) {
  const installation = await TestInstallation.make();
  const server = await installation.serve(overrides);
  const town = await foundTestTown(server, { email: 'head.of.works@example.org' });
  const assetId = await town.admin.add('asset', { tag: 'T1', name: 'Grand piano \u2028 🎹', unitId: town.unitA });
  const file = await town.admin.json(
    '/attachments',
    uploadForm({ parentType: 'asset', parentId: assetId }, 'manual.pdf', sampleFiles().pdf),
  );
  return { installation, server, assetId, file, ...town };
}

test('after a dead disk, restore brings back identical records and files', async () => {
  const { installation, server, admin, file } = await townWithAFile();
  const { dataDir, backupDir } = installation.settings;
  expect(await installation.run('backup')).toMatchObject({ code: 0, output: expect.stringContaining('1 file') });
  const [rows, files] = [await allRows(server.services, RENEWED_BY_RESTORE), bytesUnder(join(dataDir, 'files'))];

  const stored = Object.values({ ...bytesUnder(dataDir), ...bytesUnder(backupDir) }).join();
  const key = readFileSync(installation.settings.keyFile, 'utf8').trim();
  for (const known of ['Grand piano', 'Test Town', 'head.of.works', 'Boiler manual', 'assetMovement', admin.token, key])
    expect(stored.includes(known), known).toBe(false);

  await server.stop();
  await installation.loseData();
  expect(await installation.run('serve')).toMatchObject({ code: 1, output: expect.stringContaining('holds backups') });
  expect(await installation.run('restore')).toMatchObject({ code: 0 });
  const restored = await installation.serve();
  expect(await allRows(restored.services, RENEWED_BY_RESTORE)).toEqual(rows);
  expect(bytesUnder(join(dataDir, 'files'))).toEqual(files);
  const again = new TestClient(restored, admin.token, admin.user);
  expect(Buffer.from(await (await again.request(file.url)).arrayBuffer())).toEqual(sampleFiles().pdf);
  expect(await installation.run('restore')).toMatchObject({
    code: 1,
    output: expect.stringContaining('already holds'),
  });
});

test("a deleted attachment's file stays until it is purged, and in the backups until none lists it", async () => {
  const { installation, server, admin, assetId, file } = await townWithAFile();
  const { dataDir, backupDir } = installation.settings;
  const form = uploadForm({ parentType: 'asset', parentId: assetId }, 'photo.png', sampleFiles().png);
  const kept = await admin.json('/attachments', form);
  const keysIn = (folder) =>
    Object.keys(bytesUnder(join(folder, 'files')))
      .map((path) => basename(path))
      .sort();
  const both = [file.fileKey, kept.fileKey].sort();
  const before = await backUp(server.services);
  await admin.must(['attachment delete', file.id, {}]);

  expect(await purgeFiles(server.services, 30)).toBe(0);
  expect(keysIn(dataDir)).toEqual(both);
  expect(await installation.run('purge-files', 'soon')).toMatchObject({ code: 1 });
  expect(await installation.run('purge-files', '0')).toMatchObject({
    output: expect.stringContaining('Removed 1 file.'),
  });
  expect(keysIn(dataDir)).toEqual([kept.fileKey]);
  expect((await admin.request(kept.url)).status).toBe(200);

  await backUp(server.services);
  expect(await verifyBackup(installation.settings, { backup: before.path })).toMatchObject({
    files: 2,
    missingFiles: [],
  });
  const stranger = join(backupDir, 'unknown.backup');
  writeFileSync(stranger, 'It might list anything');
  await admin.add('unit', { name: 'Unit C' });
  await server.services.copy.catchUp();
  for (let backup = 0; backup < 3; backup++) await backUp(server.services);
  expect(keysIn(backupDir)).toEqual(both);
  rmSync(stranger);
  await backUp(server.services);
  expect(keysIn(backupDir)).toEqual([kept.fileKey]);
  expect(await verifyBackup(installation.settings)).toMatchObject({ files: 1, missingFiles: [] });
});

test('a backup made under load is one moment of the records, with nothing half written', async () => {
  const { installation, server, admin, unitA, unitB } = await townWithAFile();
  const acknowledged = [];
  const write = async (count) => {
    const ids = Array.from({ length: count }, () => newId());
    await admin.must(
      ...ids.map((id) => ['asset create', id, { tag: id, name: 'Chair', unitId: unitA }]),
      ...ids.map((id) => ['asset move', id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }]),
    );
    acknowledged.push(...ids);
  };
  for (let batch = 0; batch < 4; batch++) await write(500);
  const before = [...acknowledged];
  let backingUp = true;
  const backup = backUp(server.services).finally(() => (backingUp = false));
  for (let batch = 0; backingUp && batch < 2000; batch++) await write(2);
  const { path } = await backup;
  expect(acknowledged.length).toBeGreaterThan(before.length + 2);
  const original = new Set(await allRows(server.services));

  await server.stop();
  await installation.loseData();
  await restore(installation.settings, { backup: path });
  const restored = await installation.serve();
  expect((await allRows(restored.services, RENEWED_BY_RESTORE)).filter((row) => !original.has(row))).toEqual([]);
  const records = await (await TestClient.signIn(restored, admin.user.email)).records();
  const chairs = records.all('asset').filter(({ name }) => name === 'Chair');
  expect(before.filter((id) => !records.get('asset', id))).toEqual([]);
  expect(records.all('assetMovement')).toHaveLength(chairs.length);
  const audit = await restored.services.db
    .selectFrom('auditEntry')
    .innerJoin('term', 'term.id', 'actionTerm')
    .select('entityId')
    .where('text', '=', 'move')
    .execute();
  expect(audit).toHaveLength(chairs.length);
});

test('after a restore a device keeps its unsent work, and a move made since the backup comes back once', async () => {
  const { installation, server, admin, assetId, unitA, unitB } = await townWithAFile();
  const storage = memoryStorage();
  let device = await admin.device(storage);
  const move = async (fromUnitId, toUnitId, reason) => {
    const afterMovementId = device.state.view.get('asset', assetId).lastMovementId;
    const saved = await device.submit([['asset move', assetId, { fromUnitId, toUnitId, reason, afterMovementId }]]);
    expect(saved).toEqual({ saved: true });
  };
  await device.sync();
  await move(unitA, unitB, 'Before the backup');
  await device.sync();
  const { path } = await backUp(server.services);
  await move(unitB, unitA, 'After the backup');
  const newAsset = newId();
  await device.submit([['asset create', newAsset, { tag: 'T2', name: 'Stool', unitId: unitA }]]);
  await device.sync();
  await move(unitA, unitB, 'Still unsent');
  await device.submit([['asset update', newAsset, { name: 'Piano stool' }]]);

  await server.stop();
  await installation.loseData();
  await restore(installation.settings, { backup: path });
  const restored = await installation.serve();
  await expect(new TestClient(restored, admin.token, admin.user).transport.pull(null)).rejects.toMatchObject({
    kind: 'unauthorised',
  });
  // On a 401 the app drops its copy of the records, and keeps its queue and what it has sent.
  await device.close();
  await storage.pages.clear();
  const client = await TestClient.signIn(restored, admin.user.email);
  device = await client.device(storage);
  await device.sync();

  expect(device.state.queue).toEqual([]);
  for (const records of [await client.records(), device.state.view]) {
    const movements = records.all('assetMovement').toSorted((a, b) => a.step - b.step);
    expect(movements.map(({ reason }) => reason)).toEqual(['Before the backup', 'After the backup', 'Still unsent']);
    expect(records.get('asset', assetId).unitId).toBe(unitB);
    expect(records.get('asset', newAsset).name).toBe('Piano stool');
  }
});

test('a damaged backup, or the wrong key, is refused before anything is written', async () => {
  const { installation, server } = await townWithAFile();
  await server.services.copy.catchUp();
  const { path } = await backUp(server.services);
  await server.stop();
  await installation.loseData();
  const whole = readFileSync(path);
  for (const at of [0, 40, 100, whole.length - 20, whole.length - 1]) {
    writeFileSync(
      path,
      whole.map((byte, place) => (place === at ? byte ^ 1 : byte)),
    );
    await expect(restore(installation.settings), `byte ${at}`).rejects.toThrow('is damaged');
  }
  truncateSync(path, whole.length - 30);
  await expect(restore(installation.settings)).rejects.toThrow('is damaged');

  writeFileSync(path, whole);
  const keyFile = join(installation.folder, 'other.key');
  writeFileSync(keyFile, 'ab'.repeat(32));
  await expect(restore({ ...installation.settings, keyFile })).rejects.toThrow('another encryption key');

  rmSync(join(installation.settings.backupDir, 'files'), { recursive: true });
  expect(await installation.run('verify', path)).toMatchObject({ code: 2, output: expect.stringContaining('missing') });
  expect((await restore(installation.settings)).missingFiles).toHaveLength(1);
});

test('a backup is made once a day, and administrators are told when that stops', async () => {
  let time = Date.now();
  const { installation, server, admin } = await townWithAFile({ now: () => toInstant(time) });
  const { backupDir } = installation.settings;
  const health = () => admin.json('/server/health');
  await server.services.copy.catchUp();
  expect(await health()).toMatchObject({
    keyCopyConfirmedAt: null,
    backups: { lastGoodAt: toInstant(time), stale: false, onSameDisk: true },
  });

  time += DAY_MS;
  await Promise.all([backUpIfDue(server.services), backUpIfDue(server.services)]);
  const first = toInstant(time);
  time += DAY_MS / 2;
  await backUpIfDue(server.services);
  expect(backupsIn(backupDir).map(({ madeAt }) => madeAt)).toEqual([first, toInstant(time - 1.5 * DAY_MS)]);

  time += 2 * DAY_MS;
  const blocked = {
    ...server.services,
    settings: { ...installation.settings, backupDir: join(installation.settings.keyFile, 'x') },
  };
  await expect(backUpIfDue(blocked)).rejects.toThrow();
  expect((await health()).backups).toMatchObject({ lastGoodAt: first, stale: true, problem: expect.any(String) });

  time += DAY_MS / 12;
  await backUpIfDue(server.services);
  expect((await health()).backups).toMatchObject({ lastGoodAt: toInstant(time), stale: false, problem: null });

  const manager = await admin.invite('manager');
  expect((await manager.request('/server/health')).status).toBe(403);
  expect((await manager.request('/server/key-copy', {})).status).toBe(403);
  expect((await admin.json('/server/key-copy', {})).keyCopyConfirmedAt).toBe(toInstant(time));
});

test('daily backups for two years are thinned to a week of days, then weeks, then a year of months', () => {
  let backups = [];
  const start = Date.parse('2025-01-01T03:00:00Z');
  for (let day = 0; day < 730; day++) {
    const madeAt = toInstant(start + day * DAY_MS);
    const all = [{ path: madeAt, madeAt, beforeUpgrade: day === 100 }, ...backups];
    backups = all.filter((backup) => worthKeeping(all).has(backup));
  }
  const dates = backups.map(({ madeAt }) => madeAt.slice(0, 10));
  expect(dates.slice(0, 7)).toEqual([31, 30, 29, 28, 27, 26, 25].map((day) => `2026-12-${day}`));
  expect(dates.slice(7, 11)).toEqual(['2026-12-23', '2026-12-16', '2026-12-09', '2026-11-30']);
  expect(dates.slice(-2)).toEqual(['2026-01-31', '2025-04-11']);
  expect(dates).toHaveLength(22);
});

test('an upgrade is backed up first, a failed one changes nothing, and what came before and after it restores', async () => {
  const { installation, server, admin, assetId } = await townWithAFile();
  await server.stop();
  onTestFinished(() => void delete migrations['999-next']);
  const addColumn = (db) => db.schema.alterTable('asset').addColumn('colour', 'text').execute();
  migrations['999-next'] = (db) => addColumn(db).then(() => Promise.reject(new Error('A bad migration')));
  await expect(installation.serve()).rejects.toThrow('A bad migration');
  migrations['999-next'] = addColumn;
  const upgraded = await installation.serve();
  await new TestClient(upgraded, admin.token, admin.user).must([
    'asset update',
    assetId,
    { name: 'Since the upgrade' },
  ]);
  await upgraded.stop();
  const backups = backupsIn(installation.settings.backupDir);
  expect(backups.map(({ beforeUpgrade }) => beforeUpgrade)).toEqual([false, true, true]);
  expect(await installation.run('serve')).toMatchObject({ code: 1, output: expect.stringContaining('newer release') });

  for (const [backup, name] of [
    [undefined, /^Since the upgrade/],
    [backups[1].path, /^Grand piano/],
  ]) {
    await installation.loseData();
    await restore(installation.settings, { backup });
    const restored = await installation.serve();
    const records = await (await TestClient.signIn(restored, admin.user.email)).records();
    expect(records.get('asset', assetId)).toMatchObject({ name: expect.stringMatching(name), colour: null });
    await restored.stop();
  }
});

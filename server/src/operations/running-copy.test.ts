import { DAY_MS, toInstant } from '@fmm/core';
import fc from 'fast-check';
import { sql } from 'kysely';
import { cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { purgeFiles } from '../attachments/purge-files';
import { openServices } from '../open-services';
import { migrations } from '../storage/migrations';
import { foundTestTown, sampleFiles, sheetUpload, TestClient, uploadForm } from '../testing';
import { allRows, bytesUnder, TestInstallation } from '../testing/test-installation';
import { suitePostgres } from '../testing/test-postgres';
import { backUp } from './back-up';
import { backupsIn } from './backup-folder';
import { partsIn } from './parts';
import { restore, verifyBackup } from './restore';

/** A town whose clock moves only when a step of the test is copied. */
async function copiedTown() {
  const installation = await TestInstallation.make();
  const clock = { time: Date.now() - 60 * DAY_MS };
  const overrides = { now: () => toInstant(clock.time), log: pino({ level: 'silent' }) };
  const town = { installation, clock, server: await installation.serve(overrides) };
  const { admin, unitA } = await foundTestTown(town.server);
  await town.server.services.copy.catchUp();
  const client = () => new TestClient(town.server, admin.token, admin.user);
  return Object.assign(town, {
    admin,
    unitA,
    client,
    /** Gives the time of the copy. */
    async addUnit(name) {
      clock.time += 1000;
      await (await TestClient.signIn(town.server, admin.user.email)).add('unit', { name });
      await town.server.services.copy.catchUp();
      return toInstant(clock.time);
    },
    /** Gives the names of the units that were added. */
    async loseAndRestore(choice) {
      await town.server.stop();
      await installation.loseData();
      await restore(installation.settings, choice);
      clock.time += 1000;
      town.server = await installation.serve(overrides);
      const units = (await (await TestClient.signIn(town.server, admin.user.email)).records()).all('unit');
      return units.flatMap(({ name }) => (name.startsWith('Unit') ? [] : [name])).sort();
    },
  });
}

const withoutEpochs = (rows) => rows.map((row) => row.replace(/"epoch":"\w+"|"restoredAt":[^,}]+/g, ''));

test('imports, numbers, sign-outs, erasures and purges since the last backup all come back, encrypted meanwhile', async () => {
  const town = await copiedTown();
  const { installation, server, admin, unitA } = town;
  server.services.workload.bounds.inPlaceCopy = 100;
  const aside = vi.spyOn(server.services.workload.reading, 'run');
  const list = ['Tag,Name,Unit', ...Array.from({ length: 1200 }, (_, at) => `T${at},Grand piano,Unit A`)].join('\n');
  await admin.json('/imports/assets', sheetUpload(list, { commit: true }));
  const parentId = await admin.add('workOrder', { title: 'Leaking tap', unitId: unitA });
  const upload = () =>
    admin.json('/attachments', uploadForm({ parentType: 'workOrder', parentId }, 'a.pdf', sampleFiles().pdf));
  const [kept, purged] = [await upload(), await upload()];
  const [leaver, erased] = [await admin.invite('manager'), await admin.invite('manager')];
  await server.services.copy.catchUp();
  expect(aside).toHaveResolvedWith(expect.objectContaining({ runs: expect.any(Array) }));
  await leaver.json('/auth/logout', {});
  await admin.must(['user update', erased.user.id, { active: false }]);
  await admin.json(`/users/${erased.user.id}/erase`, {});
  await admin.must(['attachment delete', purged.id, {}]);
  await purgeFiles(server.services, 0);
  const rows = await allRows(server.services, ['installation']);
  const tables = rows.map((row) => row.split(' ')[0]);
  expect(tables).toEqual(expect.arrayContaining(['pastImport', 'importPiece', 'importedRow']));

  await server.stop();
  expect(backupsIn(installation.settings.backupDir)).toHaveLength(1);
  expect(Object.values(bytesUnder(installation.settings.backupDir)).join()).not.toMatch(/Grand piano|auditEntry/);
  await installation.loseData();
  expect(await restore(installation.settings)).toMatchObject({ files: 1, missingFiles: [], keepSessions: true });
  town.server = await installation.serve({ now: server.services.now });
  expect(withoutEpochs(await allRows(town.server.services, ['installation']))).toEqual(withoutEpochs(rows));
  expect((await town.client().records()).all('asset')).toHaveLength(1200);
  const files = Object.keys(bytesUnder(join(installation.settings.dataDir, 'files')));
  expect(files.map((path) => basename(path))).toEqual([kept.fileKey]);
});

test('any table is copied, through random writes, backups and processes that copy at once', async () => {
  onTestFinished(() => void delete migrations['999-next']);
  migrations['999-next'] = async (db) => {
    await sql`create table shelf (id bigint primary key, label text unique, weight double precision)`.execute(db);
    await sql`create table book (shelf bigint references shelf (id) on delete cascade on update cascade,
      place bigint, primary key (shelf, place))`.execute(db);
    await sql`create table keyless (word text)`.execute(db);
  };
  const town = await copiedTown();
  const { installation, server } = town;
  const other = await openServices(installation.settings, { now: server.services.now });
  const writes = [
    (a, b) => sql`insert into shelf values (${a}, ${`"é${b}`}, ${a / 7})`,
    (a, b) => sql`insert into book values (${a}, ${b})`,
    (a, b) => sql`insert into book values (${b}, ${a})`,
    (a, b) => sql`update shelf set label = ${`"é${b}`} where id = ${a}`,
    (a, b) => sql`update shelf set id = ${b} where id = ${a}`,
    (a, b) => sql`delete from shelf where id = ${a} and id < ${b}`,
    (a) => sql`insert into keyless values (${String(a)})`,
    (a) => sql`delete from keyless where word = ${String(a)}`,
  ];
  const small = fc.integer({ min: 0, max: 7 });
  const copying = [];
  const steps = fc.sample(fc.noBias(fc.tuple(small, small, small)), { seed: 3, numRuns: 400 });
  for (const [at, [kind, a, b]] of steps.entries()) {
    town.clock.time++;
    await writes[kind](a, b)
      .execute(server.services.db)
      .catch((error) => expect(server.services.engine.isRefusedData(error)).toBe(true));
    if (at % 10 === 0) await Promise.all(copying.splice(0));
    if (at % 10 < 2) copying.push([server.services, other][at % 2].copy.catchUp());
    if (at === 301) copying.push(backUp(other));
  }
  await Promise.all(copying);
  await other.db.destroy();
  const ofTheTest = (rows) => rows.filter((row) => /^(shelf|book|keyless) /.test(row));
  const rows = ofTheTest(await allRows(server.services));
  expect(new Set(rows.map((row) => row.split(' ')[0])).size).toBe(3);

  const [, oldest] = backupsIn(installation.settings.backupDir);
  for (const choice of [{}, { backup: oldest.path, until: toInstant(town.clock.time) }]) {
    await town.loseAndRestore(choice);
    expect(ofTheTest(await allRows(town.server.services))).toEqual(rows);
  }
});

test('a restore gives a backup, any later time or everything, also after earlier restores', async () => {
  const town = await copiedTown();
  const { installation } = town;
  const [first] = backupsIn(installation.settings.backupDir);
  // Under another name it is never thinned out.
  const kept = join(installation.settings.backupDir, 'kept.backup');
  cpSync(first.path, kept);
  await town.addUnit('1');
  const afterTwo = await town.addUnit('2');
  const afterThree = await town.addUnit('3');

  expect(await town.loseAndRestore({ until: toInstant(Date.parse(afterTwo) + 999) })).toEqual(['1', '2']);
  expect((await town.client().request('/sync')).status).toBe(401);
  await town.addUnit('4');
  expect(await town.loseAndRestore()).toEqual(['1', '2', '4']);
  await town.addUnit('5');
  expect(await town.loseAndRestore()).toEqual(['1', '2', '4', '5']);
  expect(await town.loseAndRestore({ backup: kept, until: afterThree })).toEqual(['1', '2', '3']);
  expect(await town.loseAndRestore({ backup: kept })).toEqual([]);

  await expect(verifyBackup(installation.settings, { until: '2001-01-01T00:00:00.000Z' })).rejects.toThrow('oldest');
  for (const time of ['yesterday', '2027-02-31T10:00', '2027-01-06'])
    expect(await installation.run('restore', '--until', time)).toMatchObject({
      code: 1,
      output: expect.stringContaining('must look like'),
    });
  expect(await installation.run('verify', kept, '--until', afterTwo)).toMatchObject({
    code: 0,
    output: expect.stringContaining(`whole up to ${afterTwo}`),
  });
});

test('a damaged or missing part is named with the last whole time, and nothing is restored in silence', async () => {
  const town = await copiedTown();
  const { settings } = town.installation;
  const whole = await town.addUnit('1');
  const broken = await town.addUnit('2');
  await town.addUnit('3');
  const { path } = partsIn(settings.backupDir).find(({ at }) => at === broken);
  writeFileSync(
    path,
    readFileSync(path).map((byte, place) => (place === 100 ? byte ^ 1 : byte)),
  );
  await expect(verifyBackup(settings)).rejects.toThrow(new RegExp(`is damaged.*--until ${whole}`));
  rmSync(path);
  await expect(town.loseAndRestore()).rejects.toThrow(new RegExp(`are missing.*--until ${whole}`));
  expect(await town.loseAndRestore({ until: whole })).toEqual(['1']);
  // The new backup doesn't need that part, but the older one does.
  await expect(verifyBackup(settings)).rejects.toThrow('are missing');
});

test("each day's parts become one file, which goes with the last backup that leads to it", async () => {
  const town = await copiedTown();
  const { backupDir } = town.installation.settings;
  town.clock.time += DAY_MS - (town.clock.time % DAY_MS);
  const times = [];
  for (let day = 0; day < 4; day++) {
    await backUp(town.server.services);
    for (const name of ['a', 'b', 'c']) times.push(await town.addUnit(`${day}${name}`));
    town.clock.time += DAY_MS;
  }
  const partsOn = (time) => partsIn(backupDir).filter(({ at }) => at.startsWith(time.slice(0, 10))).length;
  expect([times[0], times[3]].map(partsOn)).toEqual([1, 1]);

  for (const { path, madeAt } of backupsIn(backupDir)) if (madeAt < times[2]) rmSync(path);
  await backUp(town.server.services);
  expect([times[0], times[3]].map(partsOn)).toEqual([0, 1]);
  expect(await verifyBackup(town.installation.settings)).toMatchObject({ missingFiles: [] });
  expect(await town.loseAndRestore({ until: times[4] })).toEqual(['0a', '0b', '0c', '1a', '1b']);
});

test('administrators see the copy fall behind, and it begins afresh in a folder that was emptied', async () => {
  const town = await copiedTown();
  const { backupDir } = town.installation.settings;
  const backups = async () => (await town.admin.json('/server/health')).backups;
  await town.addUnit('1');
  expect(await backups()).toMatchObject({ secondsBehind: 0, copyProblem: null });

  renameSync(backupDir, `${backupDir}-away`);
  writeFileSync(backupDir, 'Not a folder');
  await expect(town.addUnit('2')).rejects.toThrow();
  expect(await backups()).toMatchObject({ secondsBehind: expect.any(Number), copyProblem: expect.any(String) });
  town.clock.time += 90_000;
  expect((await backups()).secondsBehind).toBeGreaterThanOrEqual(90);
  rmSync(backupDir);
  await town.addUnit('3');
  expect(await backups()).toMatchObject({ secondsBehind: 0, copyProblem: null });
  expect(await town.loseAndRestore()).toEqual(['1', '2', '3']);
});

test.skipIf(suitePostgres())('a data folder that is put back by hand begins a history of its own', async () => {
  const town = await copiedTown();
  const { installation } = town;
  const { dataDir } = installation.settings;
  const restart = async (meanwhile) => {
    await town.server.stop();
    meanwhile();
    town.clock.time += 1000;
    town.server = await installation.serve({ now: town.server.services.now });
  };
  await town.addUnit('1');
  await restart(() => cpSync(dataDir, `${dataDir}-old`, { recursive: true }));
  await town.addUnit('2');
  await restart(() => {
    rmSync(dataDir, { recursive: true });
    renameSync(`${dataDir}-old`, dataDir);
  });
  await town.addUnit('3');
  expect(await town.loseAndRestore()).toEqual(['1', '3']);
});

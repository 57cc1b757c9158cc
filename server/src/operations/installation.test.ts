import { existsSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { foundTestTown, TestClient } from '../testing';
import { allRows, bytesUnder, TestInstallation } from '../testing/test-installation';
import { newDatabase, suitePostgres } from '../testing/test-postgres';
import { backUp } from './back-up';
import { restore } from './restore';

const refusal = (words) => ({ code: 1, output: expect.stringMatching(new RegExp(`^[^\\n]*${words}[^\\n]*\\n$`)) });

test('the command line explains itself, and its link signs the owner in', async () => {
  const installation = await TestInstallation.make();
  const { output: help } = await installation.run('--help');
  for (const word of ['serve', 'backup', 'restore', 'move-to-postgres', 'link', 'DATA_DIR'])
    expect(help).toContain(word);
  expect(await installation.run('restore')).toEqual(refusal('There is no backup'));

  const server = await installation.spawn();
  installation.env.PUBLIC_URL = 'https://works.example.org';
  const [origin, code] = (await installation.run('link')).output.trim().split('/#code=');
  expect(origin).toBe('https://works.example.org');
  expect(await new TestClient(server, '', {}).json('/auth/link', { code })).toHaveProperty('token');
  expect(await installation.run('backup')).toEqual(refusal('no records'));
  if (!suitePostgres()) expect(await installation.run('serve')).toEqual(refusal('already running'));
  const neighbour = await TestInstallation.make({ PORT: new URL(server.url).port });
  expect(await neighbour.run('serve')).toEqual(refusal('using this port'));
  expect(await server.stop()).toBe(0);
});

test('a wrong or missing key stops the server with one clear line and changes nothing, even after a crash', async () => {
  const installation = await TestInstallation.make();
  const { keyFile, dataDir } = installation.settings;
  const first = await installation.serve();
  const { admin } = await foundTestTown(first);
  await first.stop();
  expect(statSync(keyFile).mode & 0o777).toBe(0o600);
  const crashing = await installation.spawn();
  const unitId = await new TestClient(crashing, admin.token, admin.user).add('unit', { name: 'Last unit' });
  await crashing.stop('SIGKILL');
  const [key, before] = [readFileSync(keyFile), bytesUnder(dataDir)];

  rmSync(keyFile);
  expect(await installation.run('serve')).toEqual(refusal('is missing'));
  expect(existsSync(keyFile)).toBe(false);
  writeFileSync(keyFile, 'not a key');
  expect(await installation.run('serve')).toEqual(refusal('is not a key'));
  writeFileSync(keyFile, 'ab'.repeat(32));
  expect(await installation.run('serve')).toEqual(refusal('does not open'));
  expect(bytesUnder(dataDir)).toEqual(before);

  writeFileSync(keyFile, key);
  const last = await installation.serve();
  expect((await new TestClient(last, admin.token, admin.user).records()).get('unit', unitId)).toBeDefined();
  await last.stop();
  // The database itself knows its key too.
  rmSync(join(dataDir, 'key-fingerprint'));
  writeFileSync(keyFile, 'ab'.repeat(32));
  expect(await installation.run('serve')).toEqual(refusal('does not open'));
});

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://localhost/db'],
  ['TLS_CERT_FILE', 'cert.pem'],
  ['PUBLIC_URL', 'works.example.org'],
  ['MAX_STREAMS', '-1'],
  ['TRUSTED_PROXIES', 'true'],
])('a bad %s is named', async (name, value) => {
  const installation = await TestInstallation.make({ [name]: value });
  expect(await installation.run('serve')).toEqual(refusal(name));
});

test('the key may not lie with the data or the backups', async () => {
  const installation = await TestInstallation.make();
  for (const folder of [installation.env.DATA_DIR, installation.env.BACKUP_DIR]) {
    installation.env.DATA_KEY_FILE = join(folder, 'key');
    await expect(installation.serve()).rejects.toThrow('must lie outside');
  }
});

test('the database itself refuses to change the audit log', async () => {
  const server = await (await TestInstallation.make()).serve();
  await foundTestTown(server);
  const changes = [sql`update "auditEntry" set diff = '{}'`, sql`delete from "auditEntry"`];
  if (suitePostgres()) changes.push(sql`truncate "auditEntry"`);
  for (const change of changes)
    await expect(change.execute(server.services.db)).rejects.toThrow('history cannot be changed');
});

test.runIf(suitePostgres())(
  'one command moves to PostgreSQL, and devices go on as if nothing had happened',
  async () => {
    const installation = await TestInstallation.make({ DATABASE_URL: '' });
    const embedded = await installation.serve();
    const { admin, unitA, unitB } = await foundTestTown(embedded);
    const id = await admin.add('asset', { tag: '00123', name: 'Desk "é"', unitId: unitA, valueCents: 1e13 });
    await admin.invite('technician', [unitA]);
    const { cursor } = await admin.json('/sync');
    const rows = await allRows(embedded.services);

    installation.env.DATABASE_URL = await newDatabase(suitePostgres());
    expect(await installation.run('move-to-postgres')).toEqual(refusal('Stop the server'));
    await embedded.stop();
    expect(await installation.run('serve')).toEqual(refusal('move-to-postgres'));
    expect(await installation.run('move-to-postgres')).toMatchObject({ code: 0 });

    const moved = await installation.serve();
    expect(moved.services.engine.name).toBe('postgresql');
    expect(await allRows(moved.services, ['installation'])).toEqual(
      rows.filter((row) => !row.startsWith('installation')),
    );
    const same = new TestClient(moved, admin.token, admin.user);
    await same.must(['asset move', id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }]);
    expect(await same.json(`/sync?since=${cursor}`)).toMatchObject({ reset: false, changes: { asset: [{ id }] } });
    installation.env.DATABASE_URL = '';
    expect(await installation.run('serve')).toEqual(refusal('Set DATABASE_URL'));

    // The way back is a backup.
    await backUp(moved.services);
    installation.env.DATA_DIR += '-again';
    await restore(installation.settings);
    const back = await TestClient.signIn(await installation.serve(), admin.user.email);
    expect((await back.records()).all('asset')).toEqual((await same.records()).all('asset'));
  },
);

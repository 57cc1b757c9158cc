import { inChunks, makeOp } from '@fmm/core';
import fc from 'fast-check';
import { sql } from 'kysely';
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { foundTestTown, newId, sampleFiles, TestClient, uploadForm } from '../testing';
import { TestInstallation } from '../testing/test-installation';
import { suitePostgres } from '../testing/test-postgres';
import { backupsIn } from './backup-folder';
import { backUpAndNote } from './jobs';

const KILLS = Number(process.env.TEST_KILLS ?? 5);
const COPIED_WITHIN_MS = 10_000;
const WRITERS = 4;
const MOST_BATCHES = 500;

function chairsToMove(count, fromUnitId, toUnitId) {
  return Array.from({ length: count }, () => newId())
    .flatMap((id) => [
      ['asset create', id, { tag: id, name: 'Chair', unitId: fromUnitId }],
      ['asset move', id, { fromUnitId, toUnitId, reason: 'Needed' }],
    ])
    .map((intent) => makeOp(intent, newId(), new Date().toISOString()));
}

/** Each op must be there once, with its audit entry, and nothing else. */
async function expectExactly(services, ops) {
  const column = async (query) =>
    (await query.execute(services.db)).rows
      .map(({ id }) => id)
      .sort()
      .join('\n');
  const ids = ops
    .filter(({ op }) => op === 'create')
    .map(({ entityId }) => entityId)
    .sort()
    .join('\n');
  const audited = (action) => sql`select "entityId" as id from "auditEntry"
    where "entityTerm" in (select id from term where text = 'asset')
    and "actionTerm" in (select id from term where text = ${action})`;
  const stored = {
    assets: sql`select id from asset where "lastMovementId" is not null`,
    movements: sql`select "assetId" as id from "assetMovement"`,
    creations: audited('create'),
    moves: audited('move'),
  };
  for (const [name, query] of Object.entries(stored)) expect((await column(query)) === ids, name).toBe(true);
  if (!suitePostgres())
    expect((await sql`pragma integrity_check`.execute(services.db)).rows).toEqual([{ integrity_check: 'ok' }]);
}

test(
  `after kill -9 at ${KILLS} moments under load, every acknowledged op is there once`,
  { timeout: 60_000 + KILLS * 15_000 },
  async () => {
    const installation = await TestInstallation.make();
    const first = await installation.serve();
    const { admin, unitA, unitB } = await foundTestTown(first);
    await first.stop();
    const acknowledged = [];
    const unanswered = [];

    for (const delay of fc.sample(fc.noBias(fc.integer({ min: 0, max: 400 })), { seed: 7, numRuns: KILLS })) {
      const server = await installation.spawn();
      const client = new TestClient(server, admin.token, admin.user);
      const push = async (ops) => {
        const reply = await client.json('/sync/ops', { ops }).catch(() => undefined);
        if (reply) expect(reply.results.filter(({ result }) => result !== 'applied')).toEqual([]);
        (reply ? acknowledged : unanswered).push(...ops);
        return reply !== undefined;
      };
      // As a device does, it sends again only what got no answer.
      expect(await push([...unanswered.splice(0), ...chairsToMove(1, unitA, unitB)])).toBe(true);
      const writers = Array.from({ length: WRITERS }, async (_, writer) => {
        for (let batch = 0; batch < MOST_BATCHES && (await push(chairsToMove(1 + writer * 5, unitA, unitB))); batch++);
      });
      await sleep(delay);
      await server.stop('SIGKILL');
      await Promise.all(writers);
      expect(unanswered.length).toBeGreaterThan(0);
    }

    const last = await installation.serve();
    await new TestClient(last, admin.token, admin.user).json('/sync/ops', { ops: unanswered });
    await expectExactly(last.services, [...acknowledged, ...unanswered]);
  },
);

test('after kill -9 under load and the loss of all data, the copy has what was acknowledged, and devices bring the rest', async () => {
  const installation = await TestInstallation.make();
  const first = await installation.serve();
  const { admin, unitA, unitB } = await foundTestTown(first);
  const parentId = await admin.add('workOrder', { title: 'Leaking tap', unitId: unitA });
  await first.stop();
  const servers = await Promise.all((suitePostgres() ? [1, 2, 3] : [1]).map(() => installation.spawn()));
  const clients = servers.map((server) => new TestClient(server, admin.token, admin.user));
  const [sent, acknowledged, files] = [[], [], []];
  const writers = Array.from({ length: WRITERS }, async (_, writer) => {
    const client = clients[writer % clients.length];
    for (;;) {
      const ops = chairsToMove(1 + writer, unitA, unitB);
      sent.push(ops);
      if (!(await client.json('/sync/ops', { ops }).catch(() => undefined))) return;
      acknowledged.push(ops[0].entityId);
      await sleep(10);
    }
  });
  for (let file = 0; file < 6; file++) {
    const form = uploadForm({ parentType: 'workOrder', parentId }, 'manual.pdf', sampleFiles().pdf);
    files.push(await clients[file % clients.length].json('/attachments', form));
  }
  const promised = [...acknowledged];
  await sleep(COPIED_WITHIN_MS);
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await Promise.all(writers);
  await installation.loseData();

  expect(await installation.run('verify')).toMatchObject({ code: 0, output: expect.stringContaining('whole up to') });
  expect(await installation.run('restore')).toMatchObject({ code: 0 });
  const restored = await installation.serve();
  const client = new TestClient(restored, admin.token, admin.user);
  const records = await client.records();
  expect(promised.length).toBeGreaterThan(0);
  expect(promised.filter((id) => !records.get('asset', id))).toEqual([]);
  for (const { url } of files)
    expect(Buffer.from(await (await client.request(url)).arrayBuffer())).toEqual(sampleFiles().pdf);
  for (const ops of inChunks(sent.flat(), 1000)) await client.json('/sync/ops', { ops });
  await expectExactly(restored.services, sent.flat());
});

async function townToFill(installation) {
  const server = await installation.serve({ log: pino({ level: 'silent' }) });
  const { admin, unitA, unitB } = await foundTestTown(server);
  const applied = [];
  async function writeUntilRefused() {
    for (let batch = 0; batch < 100; batch++) {
      const ops = chairsToMove(50, unitA, unitB);
      const response = await admin.request('/sync/ops', { ops });
      if (!response.ok) return { ops, status: response.status, ...(await response.json()) };
      applied.push(...ops);
    }
  }
  async function expectToResume(ops) {
    await admin.json('/sync/ops', { ops });
    await expectExactly(server.services, [...applied, ...ops]);
  }
  return { server, admin, unitA, writeUntilRefused, expectToResume };
}

const DISK_FULL = { error: { code: 'disk_full', message: expect.stringContaining('disk is full') } };

test.skipIf(suitePostgres())('a database that can grow no further says so, can be read, and resumes', async () => {
  const { server, admin, writeUntilRefused, expectToResume } = await townToFill(await TestInstallation.make());
  const { db } = server.services;
  const [{ page_count: pages }] = (await sql`pragma page_count`.execute(db)).rows;
  await sql`pragma max_page_count = ${sql.lit(pages + 200)}`.execute(db);
  const refused = await writeUntilRefused();
  expect(refused).toMatchObject({ status: 507, ...DISK_FULL });
  expect((await admin.request('/sync')).status).toBe(200);
  await sql`pragma max_page_count = 1000000`.execute(db);
  await expectToResume(refused.ops);
});

test('a full disk gives clear errors and no damage, and service resumes when there is room', async ({ skip }) => {
  const installation = await TestInstallation.make();
  const disk = join(installation.folder, 'disk');
  mkdirSync(disk);
  try {
    execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=24m', 'tmpfs', disk], { stdio: 'ignore' });
  } catch {
    skip('Mounting a small disk takes root on Linux');
  }
  onTestFinished(() => void execFileSync('umount', ['--lazy', disk]));
  Object.assign(installation.env, { DATA_DIR: join(disk, 'data'), BACKUP_DIR: join(disk, 'backups') });
  const { server, admin, unitA, writeUntilRefused, expectToResume } = await townToFill(installation);
  const parentId = await admin.add('workOrder', { title: 'Leaking tap', unitId: unitA });
  const pdf = `%PDF-1.4\n1 0 obj\n(${'x'.repeat(300_000)})\nendobj\n%%EOF\n`;
  const upload = () => admin.request('/attachments', uploadForm({ parentType: 'workOrder', parentId }, 'a.pdf', pdf));
  await server.services.copy.catchUp();
  expect(() => writeFileSync(join(disk, 'filler'), Buffer.alloc(26e6))).toThrow('ENOSPC');

  const response = await upload();
  expect({ status: response.status, ...(await response.json()) }).toEqual({ status: 507, ...DISK_FULL });
  await expect(backUpAndNote(server.services)).rejects.toThrow(/ENOSPC|disk is full/);
  // PostgreSQL keeps its records on a disk of its own.
  const refused = suitePostgres() ? { ops: [] } : await writeUntilRefused();
  if (!suitePostgres()) expect(refused).toMatchObject({ status: 507, ...DISK_FULL });
  expect(await admin.json('/server/health')).toMatchObject({ lowOnSpace: true });
  expect((await admin.records()).all('attachment')).toEqual([]);
  expect(backupsIn(installation.settings.backupDir)).toHaveLength(1);

  rmSync(join(disk, 'filler'));
  await expectToResume(refused.ops);
  expect(await (await upload()).json()).toHaveProperty('fileKey');
  expect(await backUpAndNote(server.services)).toMatchObject({ files: 1 });
});

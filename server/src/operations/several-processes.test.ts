import { contractStanding, ENTITIES, INSUFFICIENT_BALANCE } from '@fmm/core';
import { expect, onTestFinished, test } from 'vitest';
import { foundTestTown, newId, sheetUpload, TestClient } from '../testing';
import { openEventStream } from '../testing/event-stream';
import { startKeyServer } from '../testing/key-server';
import { TestInstallation } from '../testing/test-installation';
import { startPostgres, suitePostgres } from '../testing/test-postgres';

const DEVICES = 200;
const PLANS = 20;
const BUDGETS_THAT_FIT = 50;
const PATIENCE = { timeout: 240_000, interval: 500 };

/** Three processes that start at the same moment, on a PostgreSQL server that the test may crash. */
async function threeProcesses() {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const google = await startKeyServer();
  onTestFinished(google.stop);
  const installation = await TestInstallation.make({ DATABASE_URL: postgres.url, ...google.env });
  const servers = await Promise.all([1, 2, 3].map(() => installation.spawn()));
  const town = await foundTestTown(servers[0], { email: await google.idToken('admin@example.org') });
  const through = (server, { token, user }) => new TestClient(server, token, user);
  return { postgres, google, servers, through, ...town };
}

test.runIf(suitePostgres())('events and sign-outs cross processes, also after the database has restarted', async () => {
  const { postgres, servers, through, admin } = await threeProcesses();
  const before = await openEventStream(through(servers[1], admin));
  const id = await admin.add('unit', { name: 'Unit C' });
  expect((await before.next()).changes.unit).toMatchObject([{ id }]);

  await postgres.crashAndRestart();
  // It may have missed something, so its device is made to reconnect and pull.
  await before.ended;
  const after = await openEventStream(through(servers[1], admin));
  const next = await through(servers[2], admin).add('unit', { name: 'Unit D' });
  expect((await after.next()).changes.unit).toMatchObject([{ id: next }]);
  await admin.json('/auth/logout', {});
  await after.ended;
});

test.runIf(suitePostgres())('a list that is imported through three processes at once is stored once', async () => {
  const { servers, through, admin } = await threeProcesses();
  const file = ['Equipment,Site', ...Array.from({ length: 2100 }, (_, at) => `Pump ${at},Unit A`)].join('\n');
  const reports = await Promise.all(
    servers.map((server) => through(server, admin).json('/imports/equipment', sheetUpload(file, { commit: true }))),
  );
  expect(reports.map(({ created }) => created).sort()).toEqual([0, 0, 2100]);
  expect((await admin.records()).all('equipment')).toHaveLength(2100);
});

test.runIf(suitePostgres())(
  `${DEVICES} devices write through three processes while one is killed and the database crashes`,
  { timeout: 600_000 },
  async () => {
    const { postgres, google, servers, through, admin, unitA, unitB } = await threeProcesses();
    const contractId = await admin.add('contract', {
      supplierName: 'Roofs',
      originalValueCents: BUDGETS_THAT_FIT * 100,
    });
    const targetId = await admin.add('equipment', { name: 'Pump', unitId: unitA, hours: 0 });
    const planIds = [];
    for (let plan = 0; plan < PLANS; plan++) {
      const due = { title: `Service ${plan}`, intervalDays: 30, nextDueAt: '2099-01-01' };
      planIds.push(await admin.add('preventivePlan', { targetType: 'equipment', targetId, ...due }));
    }
    const managers = [];
    for (let manager = 0; manager < 10; manager++) {
      await admin.add('user', { email: `m${manager}@example.org`, role: 'manager' });
      managers.push(await TestClient.signIn(servers[0], await google.idToken(`m${manager}@example.org`)));
    }

    // Like a load balancer that knows nothing of failures, each request goes to the next process.
    let requests = 0;
    const devices = [];
    for (let at = 0; at < DEVICES; at++) {
      const next = () => through(servers[requests++ % 3], managers[at % 10]).transport;
      const device = await managers[at % 10].device(undefined, {
        pull: (since) => next().pull(since),
        push: (ops, sentAt) => next().push(ops, sentAt),
      });
      await device.sync();
      devices.push(device);
    }
    for (const [at, device] of devices.entries()) {
      const [assetId, budgetId, planId] = [newId(), newId(), planIds[at % PLANS]];
      const lines = [{ description: 'Tiles', qty: 1, unitPriceCents: 100, totalCents: 100 }];
      const saved = await device.submit([
        ['workOrder create', newId(), { title: `Leak ${at}`, unitId: unitA }],
        ['asset create', assetId, { tag: `T${at}`, name: 'Desk', unitId: unitA }],
        ['transfer create', newId(), { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed', assetIds: [assetId] }],
        ['preventivePlan open', planId, { occurrence: device.state.view.get('preventivePlan', planId).occurrence }],
        ['budget create', budgetId, { contractId, lines }],
        ['budget status', budgetId, { from: 'draft', to: 'approved' }],
      ]);
      expect(saved).toEqual({ saved: true });
    }

    let failures = 0;
    const syncs = async (device) => {
      await device.retry(device.state.queue.filter(({ state }) => state === 'failed').map(({ key }) => key));
      return device.sync().then(
        () => true,
        () => (failures++, false),
      );
    };
    const syncAll = (each) =>
      Promise.all(
        devices.map((device) =>
          expect
            .poll(() => syncs(device), PATIENCE)
            .toBe(true)
            .then(each),
        ),
      );
    const faults = { 10: () => servers[2].stop('SIGKILL'), 40: () => postgres.crashAndRestart() };
    let finished = 0;
    await syncAll(async () => {
      const fault = faults[++finished];
      await fault?.();
      if (finished === 10) servers[2] = servers[1];
    });
    await syncAll();
    expect(failures).toBeGreaterThan(0);

    const records = await admin.records();
    const numbersOf = (entity) =>
      records
        .all(entity)
        .map(({ number }) => number)
        .sort((a, b) => a - b);
    const upTo = (last) => Array.from({ length: last }, (_, at) => at + 1);
    expect(numbersOf('workOrder')).toEqual(upTo(DEVICES + PLANS));
    expect(numbersOf('transfer')).toEqual(upTo(DEVICES));
    expect(records.all('assetMovement')).toHaveLength(DEVICES);
    expect(
      records
        .all('workOrder')
        .flatMap(({ planId }) => planId ?? [])
        .sort(),
    ).toEqual(planIds.toSorted());
    expect(records.all('budget').filter(({ status }) => status === 'approved')).toHaveLength(BUDGETS_THAT_FIT);
    expect(contractStanding(records, records.get('contract', contractId)).balanceCents).toBe(0);
    const refused = devices.flatMap(({ state }) => state.queue.filter((entry) => entry.state !== 'noticed'));
    expect(refused.map(({ reason }) => reason)).toEqual(
      Array(DEVICES - BUDGETS_THAT_FIT).fill(expect.stringContaining(INSUFFICIENT_BALANCE.text)),
    );
    const versionsIn = (reader) =>
      ENTITIES.flatMap((entity) => reader.all(entity).map(({ id, version }) => `${entity} ${id} ${version}`))
        .sort()
        .join();
    const onServer = versionsIn(records);
    expect(devices.filter(({ state }) => versionsIn(state.view) !== onServer).length).toBe(0);
  },
);

import { DAY_MS, DEVICE_TIME_HEADER, toInstant } from '@fmm/core';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { jobs } from '../jobs';
import { foundTestTown, newId, TestClient } from '../testing';
import { TestInstallation } from '../testing/test-installation';
import { GuardedClock } from './guarded-clock';

const YEAR_MS = 365 * DAY_MS;

/** A town with a monthly plan that is not due yet, on a machine whose clock the test sets. */
async function town() {
  const installation = await TestInstallation.make();
  const machine = { ahead: 0, logged: [] };
  const overrides = {
    systemTime: () => Date.now() + machine.ahead,
    log: pino({ level: 'warn' }, { write: (line) => machine.logged.push(JSON.parse(line).msg) }),
  };
  let server = await installation.serve(overrides);
  const { admin, unitA, unitB } = await foundTestTown(server);
  const targetId = await admin.add('equipment', { name: 'Pump', unitId: unitA, hours: 0 });
  const nextDueAt = toInstant(Date.now() + 25 * DAY_MS).slice(0, 10);
  await admin.add('preventivePlan', { targetType: 'equipment', targetId, title: 'Oil', intervalDays: 30, nextDueAt });
  const assetId = await admin.add('asset', { tag: 'T1', name: 'Piano', unitId: unitA });
  // With no services, a client goes by its own clock.
  const client = () => new TestClient({ url: server.url }, admin.token, admin.user);
  return {
    machine,
    client,
    move: () => client().must(['asset move', assetId, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }]),
    addReading: () => client().must(['meterReading create', newId(), { equipmentId: targetId, hours: 1 }]),
    runJobs: () => Promise.all(jobs.map((job) => job.run(server.services))),
    async restart(ahead) {
      await server.stop();
      machine.ahead = ahead;
      server = await installation.serve(overrides);
    },
    async healthOnDevice(ahead) {
      const headers = { authorization: `Bearer ${admin.token}`, [DEVICE_TIME_HEADER]: toInstant(Date.now() + ahead) };
      return (await fetch(`${server.url}/server/health`, { headers })).json();
    },
  };
}

test.each([
  ['leaps a year ahead', ({ machine }) => (machine.ahead = YEAR_MS)],
  ['starts a year ahead', ({ restart }) => restart(YEAR_MS)],
  ['starts decades behind', ({ restart }) => restart(-50 * YEAR_MS)],
])('a clock that %s ends no session, opens no order and dates nothing', async (_, goWrong) => {
  const here = await town();
  await goWrong(here);
  await here.addReading();
  expect(await here.healthOnDevice(0)).toMatchObject({ clockIsWrong: true });
  await here.runJobs();
  await here.move();
  expect(here.machine.logged).toEqual([expect.stringContaining('clock is far from')]);

  await here.restart(0);
  expect(await here.healthOnDevice(0)).toMatchObject({ clockIsWrong: false });
  const records = await here.client().records();
  expect(records.all('workOrder')).toEqual([]);
  expect(records.all('preventivePlan')).toMatchObject([{ version: 1 }]);
  const dated = [...records.all('assetMovement'), ...records.all('meterReading').slice(-1)];
  expect(dated.map(({ createdAt }) => Math.abs(Date.parse(createdAt) - Date.now()) < DAY_MS)).toEqual([true, true]);
});

test('after a long stop, the first device bears the clock out and the due work is opened', async () => {
  const here = await town();
  await here.restart(40 * DAY_MS);
  expect((await here.client().records()).all('workOrder')).toEqual([]);
  expect(await here.healthOnDevice(40 * DAY_MS)).toMatchObject({ clockIsWrong: false });
  await expect.poll(async () => (await here.client().records()).all('workOrder'), { timeout: 30_000 }).toHaveLength(1);
});

test('while the clock is doubted, neither one odd device nor a stranger outweighs the others', () => {
  const stoppedAt = Date.parse('2027-01-01T00:00:00Z');
  const [today, system] = [stoppedAt + 20 * DAY_MS, stoppedAt + YEAR_MS];
  const clock = new GuardedClock({
    systemTime: () => system,
    steadyTime: () => 0,
    lastCommit: toInstant(stoppedAt),
    log: pino({ level: 'silent' }),
  });
  clock.hear('a device in 1970', 0);
  clock.overhear(today);
  expect([clock.now(), clock.isGuessing]).toEqual([toInstant(stoppedAt), true]);
  clock.hear('right', today);
  clock.hear('as wrong as the server', system);
  clock.overhear(system);
  expect([clock.now(), clock.isGuessing, clock.isDoubted]).toEqual([toInstant(today), false, true]);
});

import { runsOfTheDay } from '@fmm/core';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { foundTestTown, startStandIn } from '../testing';
import { planRuns } from './jobs';

let now, server;
beforeEach(async () => {
  now = '2027-03-01T09:00:00.000Z';
  server = await startStandIn({ now: () => now });
});
afterEach(() => server.stop());

const runDates = async (client) =>
  (await client.records())
    .all('routeRun')
    .map((run) => run.date)
    .sort();

test('after days off, each scheduled day has one run, however often the job runs', async () => {
  const { admin, unitA } = await foundTestTown(server, { timeZone: 'Pacific/Auckland' });
  await admin.add('route', { name: 'Parks', unitId: unitA, scheduleDays: [1, 3] });
  now = '2027-03-07T12:00:00.000Z';
  await Promise.all([planRuns(server.services), planRuns(server.services)]);
  await planRuns(server.services);
  expect(await runDates(admin)).toEqual(['2027-03-01', '2027-03-03', '2027-03-08']);
});

test.each(['before', 'after'])('a run done offline is the same run that the job plans %s it syncs', async (order) => {
  const { admin, unitA } = await foundTestTown(server);
  const vehicleId = await admin.add('vehicle', { plate: 'VAN-1', unitId: unitA, odometerKm: 100 });
  const routeId = await admin.add('route', { name: 'Parks', vehicleId, scheduleDays: [2] });
  const phone = await (await admin.invite('driver', [unitA])).device();
  await phone.sync();

  now = '2027-03-02T08:00:00.000Z';
  const [{ run }] = runsOfTheDay(phone.state.view, '2027-03-02');
  expect(
    await phone.submit([
      ['routeRun create', run.id, { routeId, date: run.date }],
      ['routeRun status', run.id, { from: 'planned', to: 'running', km: 100 }],
      ['routeRun status', run.id, { from: 'running', to: 'done', km: 130 }],
    ]),
  ).toEqual({ saved: true });
  now = '2027-03-02T12:00:00.000Z';
  if (order === 'before') await planRuns(server.services);
  await phone.sync();
  await planRuns(server.services);

  const records = await admin.records();
  expect(records.all('routeRun')).toMatchObject([{ id: run.id, status: 'done', startKm: 100, endKm: 130 }]);
  expect(records.get('vehicle', vehicleId).odometerKm).toBe(130);
});

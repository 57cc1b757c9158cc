import { opsToAddHolidays } from '@fmm/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn } from '../testing';
import { renewHolidays } from './renew-holidays';

let server;
const now = '2027-03-10T12:00:00.000Z';
beforeAll(async () => {
  server = await startStandIn({ now: () => now });
});
afterAll(() => server.stop());

const datesOf = ({ holidays }, rule) => holidays.find((each) => each.rule === rule)?.days.map(({ date }) => date);

test("a state's whole days off are offered to the end of next year", async () => {
  const { admin } = await foundTestTown(server);
  const offer = await admin.json('/calendar/holidays?region=BR-SP&language=pt');
  expect(offer.countries).toContainEqual({ code: 'BR', name: 'Brasil' });
  expect(offer.states).toContainEqual({ code: 'BR-SP', name: 'São Paulo' });
  expect(['07-09', 'easter -47', 'easter', '12-24 14:00'].map((rule) => datesOf(offer, rule))).toEqual([
    ['2027-07-09', '2028-07-09'],
    ['2028-02-29'],
    undefined,
    undefined,
  ]);
  expect(datesOf(await admin.json('/calendar/holidays?region=AE'), '10 Dhu al-Hijjah P3D')).toHaveLength(6);
  for (const region of ['XX', 'BR-XX', 'constructor']) {
    await expect(admin.json(`/calendar/holidays?region=${region}`)).rejects.toThrow('No holidays are known');
  }
});

test('chosen and typed holidays come back every year, once, unless they were deleted', async () => {
  const { admin } = await foundTestTown(server);
  const { holidays } = await admin.json('/calendar/holidays?region=BR');
  const chosen = holidays
    .filter(({ rule }) => ['easter -2', '04-21'].includes(rule))
    .flatMap(({ rule, days }) => days.map((day) => ({ ...day, rule, region: 'BR' })));
  await admin.must(...opsToAddHolidays(await admin.records(), chosen, newId));
  await admin.add('holiday', { date: '2027-06-13', name: 'Town day', rule: '06-13' });
  await admin.add('holiday', { date: '2027-06-14', name: 'Flood' });
  await admin.add('holiday', { date: '2027-06-15', name: 'Odd', rule: 'no rule', region: 'constructor' });
  const stored = async () => (await admin.records()).all('holiday');
  const idOn = async (day) => (await stored()).find(({ date }) => date === day).id;
  await admin.must(
    ['holiday delete', await idOn('2028-04-14'), {}],
    ['holiday delete', await idOn('2028-04-21'), { everyYear: true }],
  );

  const later = { ...server.services, now: () => '2028-01-01T12:00:00.000Z' };
  for (const services of [server.services, later, later]) await renewHolidays(services);
  const dates = (await stored()).map(({ date }) => date).sort();
  expect(dates.filter((date) => date >= '2028')).toEqual(['2028-06-13', '2029-03-30', '2029-06-13']);
});

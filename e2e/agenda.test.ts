import { addDays, longDate } from '@fmm/core';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();
const day = (offset) => addDays(app.server.services.now().slice(0, 10), offset);

async function townWithPlans() {
  const town = await foundTestTown(app.server);
  const addPlan = async (title, unitId, dueIn) => {
    const targetId = await town.admin.add('equipment', { name: `Machine due in ${dueIn}`, unitId });
    const routine = { title, intervalDays: 500, nextDueAt: day(dueIn), estimatedMinutes: 90 };
    return town.admin.add('preventivePlan', { targetType: 'equipment', targetId, ...routine });
  };
  return { ...town, addPlan };
}

test('offline, the counts on Home open their lists, and the calendar and the 52 weeks show the same work', async () => {
  const { admin, unitA, unitB, addPlan } = await townWithPlans();
  await addPlan('Late filter', unitA, -3);
  await addPlan('Belt check', unitA, 0);
  await addPlan('Oil change', unitB, 7);
  await addPlan('Annual test', unitB, 100);
  const person = await app.visit(admin);
  await person.goOffline();

  await person.tap('1 Preventive overdue');
  await person.sees('3 days overdue');
  expect(await person.text(/Belt check|Oil change|Annual test/).count()).toBe(0);
  await person.tap('Home');
  await person.tap('2 Due in 7 days');
  await person.page.getByRole('heading', { name: 'Unit B' }).waitFor();
  await person.tap('By date');
  for (const text of ['Belt check', 'Next 7 days', 'Oil change']) await person.sees(text);
  expect(await person.text(/Late filter|Annual test/).count()).toBe(0);

  await person.tap('52 weeks');
  await person.sees('4 jobs, 6 hours');
  await person.choose('Unit', 'Unit B');
  await person.sees('2 jobs, 3 hours');
  await person.tap('Next week');
  await person.sees('Oil change');

  await person.tap('Month');
  if (day(7).slice(0, 7) !== day(0).slice(0, 7)) await person.tap('Next month');
  await person.tap(`${longDate(day(7))}: 1 job`);
  await person.tap('Oil change');
  await person.sees(/^#\d+ · Preventive/);
});

test('compliance shows the share done on time and what fell short, exports it, and is closed to technicians', async () => {
  const { admin, unitA, unitB, addPlan } = await townWithPlans();
  const record = (planId) => admin.must(['preventivePlan record', planId, {}]);
  await record(await addPlan('In time', unitA, -50));
  await record(await addPlan('Too late', unitA, -51));
  await admin.must(['preventivePlan skip', await addPlan('Passed by', unitB, -2), { reason: 'Roof closed' }]);
  await addPlan('Forgotten', unitB, -9);

  const person = await app.visit(await admin.invite('viewer'));
  await person.tap(/^Compliance/);
  for (const text of [/^25%$/, 'Too late', 'Roof closed', 'Forgotten']) await person.sees(text);
  await person.tap('By unit');
  await person.sees('50% (1 of 2)');
  const download = person.page.waitForEvent('download');
  await person.tap('Export CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Total,25,4,1,1,1,0,1');

  const technician = await app.visit(await admin.invite('technician', [unitA]), '/compliance');
  await technician.sees(/not found/);
});

test('a person makes a calendar address in Settings, and turns it off again', async () => {
  const { admin, unitA, addPlan } = await townWithPlans();
  await addPlan('Belt check', unitA, 3);
  const person = await app.visit(admin, '/settings');
  await person.tap('Make my calendar address');
  const address = await person.field('Calendar address').inputValue();
  expect(await (await fetch(address)).text()).toContain('SUMMARY:Belt check');
  await person.tap('Turn the feed off');
  await person.tap('Turn off');
  await person.sees('Make my calendar address');
  expect((await fetch(address)).status).toBe(404);
});

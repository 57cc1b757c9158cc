import { addDays, addMonths, qrValueOf, shortDate } from '@fmm/core';
import { expect, test } from 'vitest';
import { launchBrowser } from './support/browser';
import { DESKTOP, foundTestTown, newId, setUpApp, visitAs } from './support/harness';
import { qrVideo } from './support/qr-video';

const app = setUpApp();
const today = () => app.server.services.now().slice(0, 10);

async function townWithPump() {
  const town = await foundTestTown(app.server);
  const targetId = await town.admin.add('equipment', { name: 'Booster pump', unitId: town.unitA, hours: 100 });
  const addPlan = (fields) =>
    town.admin.add('preventivePlan', {
      targetType: 'equipment',
      targetId,
      title: 'Service',
      intervalDays: 30,
      ...fields,
    });
  return { ...town, targetId, addPlan, plans: async () => (await town.admin.records()).all('preventivePlan') };
}

test('a template goes on 50 machines; offline, a technician scans one, fails a step and finishes', async () => {
  const { admin, orgId, unitA } = await foundTestTown(app.server);
  const machines = Array.from({ length: 50 }, (_, at) => ({
    id: newId(),
    assetId: newId(),
    name: `Extinguisher ${at + 1}`,
  }));
  await admin.must(
    ...machines.flatMap(({ id, assetId, name }, at) => [
      ['asset create', assetId, { tag: `X${at}`, name, unitId: unitA }],
      ['equipment create', id, { name, unitId: unitA, assetId }],
    ]),
  );
  const dueOn = addDays(today(), 2);
  const planner = await app.visit(admin, '/plans', { viewport: DESKTOP });
  await planner.tap('Apply a template');
  await planner.choose('Template', 'Extinguisher inspection');
  await planner.tap(/^Machines/);
  await planner.tap('Select all');
  await planner.tap('Done');
  await planner.fill({ 'First due date': dueOn });
  await planner.sees(`50 plans, first due on ${shortDate(dueOn)}`);
  await planner.tap('Create plans');
  await expect.poll(async () => (await admin.records()).all('workOrder'), { timeout: 30_000 }).toHaveLength(50);

  const { id: targetId, assetId } = machines[16];
  const browser = await launchBrowser({ camera: qrVideo(qrValueOf(orgId, assetId)) });
  try {
    const technician = await visitAs(browser, await admin.invite('technician', [unitA]));
    await technician.sees('50 plans');
    await technician.goOffline();
    await technician.tap('Scan a code');
    await technician.sees('Due work');
    await technician.tap('Start');
    const step = (name) => technician.page.getByRole('group', { name });
    for (const name of ['In its place', 'Pin and seal', 'No dents']) {
      await step(name).getByRole('button', { name: 'Pass' }).click();
    }
    await step('The gauge').getByRole('button', { name: 'Fail' }).click();
    await technician.tap('Mark as failed');
    await technician.sees('4 of 4 answered · 1 failed');
    await technician.tap('Finish');
    await technician.fill({ Note: 'Swapped for a spare' });
    await technician.tap('Finish order');
    await technician.sees('Order finished');
    await technician.goOnline();
    expect(technician.errors).toEqual([]);
  } finally {
    await browser.close();
  }

  const db = await admin.records();
  expect(db.all('maintenanceRecord')).toMatchObject([{ targetId, kind: 'preventive' }]);
  expect(db.find('workOrder', 'type', 'corrective')).toMatchObject([{ targetId, status: 'open' }]);
  expect(db.find('workOrder', 'type', 'preventive')).toHaveLength(50);
  expect(db.all('preventivePlan').filter(({ nextDueAt }) => nextDueAt !== dueOn)).toMatchObject([
    { targetId, nextDueAt: addMonths(dueOn, 1) },
  ]);
});

test('the form says the schedule in a sentence, previews six dates and saves a checklist', async () => {
  const { admin, plans } = await townWithPump();
  const person = await app.visit(admin, '/plans');
  await person.tap('Add plan');
  await person.choose('Equipment or vehicle', 'Booster pump');
  await person.fill({ Title: 'Overhaul' });
  await person.tap('Save');
  await person.sees(/^Say how often the work is due$/);
  await person.fill({ Every: '1', 'Or every so many running hours': '250', 'Next due date': '2099-01-31' });
  await person.tap('The calendar');
  await person.sees('Every month or 250 hours, whichever comes first, on fixed dates.');
  for (const text of ['28 Feb 2099', '31 Mar 2099', '30 Jun 2099', 'Or sooner, at 350 hours']) await person.sees(text);
  await person.tap('Add a step');
  await person.tap('Add a step');
  await person.field('Answer to step 2').selectOption('number');
  await person.fill({ 'Step 1': 'Clean the strainer', 'Step 2': 'Pressure', Lowest: '4', Highest: '2' });
  await person.tap('Save');
  await person.sees(/^A step's lowest value can't lie above its highest$/);
  await person.fill({ Highest: '6' });
  await person.tap('Move step 2 up');
  await person.tap('Save');
  await person.sees('Its order opens');
  await expect.poll(plans, { timeout: 30_000 }).toMatchObject([
    {
      intervalMonths: 1,
      schedule: 'fixed',
      nextDueHours: 350,
      checklist: [{ text: 'Pressure', min: 4, max: 6 }, { kind: 'tick' }],
    },
  ]);
});

test('a due date of 1 November stays 1 November when it is viewed and saved at UTC−10, UTC−3 and UTC+13', async () => {
  const { admin, addPlan, plans } = await townWithPump();
  const id = await addPlan({ nextDueAt: '2099-11-01' });
  for (const timezoneId of ['Pacific/Honolulu', 'America/Sao_Paulo', 'Pacific/Tongatapu']) {
    const person = await app.visit(admin, `/plans/${id}`, { timezoneId });
    await person.sees('Due 1 Nov 2099');
    await person.tap('Edit');
    expect(await person.field('Next due date').inputValue()).toBe('2099-11-01');
    await person.fill({ Title: timezoneId });
    await person.tap('Save');
    await expect.poll(plans, { timeout: 30_000 }).toMatchObject([{ title: timezoneId, nextDueAt: '2099-11-01' }]);
  }
});

test('offline, a manager postpones, skips, records paper work, and pauses plans in bulk', async () => {
  const { admin, addPlan, plans } = await townWithPump();
  const id = await addPlan({ nextDueAt: addDays(today(), -2) });
  await addPlan({ title: 'Grease', nextDueAt: addDays(today(), 20) });
  const person = await app.visit(admin, `/plans/${id}`);
  await person.sees('2 days overdue');
  await person.goOffline();
  await person.tap('Postpone');
  await person.fill({ 'New date': addDays(today(), 5), Reason: 'No parts' });
  await person.tap('Postpone service');
  await person.sees('Due in 5 days');
  await person.tap('Skip');
  await person.fill({ Reason: 'Pump drained' });
  await person.tap('Skip service');
  await person.sees('Postponed: No parts · Pump drained');
  await person.tap('Record work');
  await person.tap('Save record');
  await person.sees('Recorded afterwards');

  await person.open('/plans');
  await person.tap('Select');
  await person.tap('Select all');
  await person.tap('Pause');
  const resumesOn = addDays(today(), 60);
  await person.fill({ 'Work resumes on': resumesOn });
  await person.tap('Save pause');
  await person.sees('Paused 2 plans');
  await person.goOnline();
  expect(await plans()).toMatchObject([{ nextDueAt: resumesOn }, { nextDueAt: resumesOn }]);
});

test('editing a template offers to update its plans', async () => {
  const { admin, targetId, plans } = await townWithPump();
  const id = await admin.add('planTemplate', { title: 'Pump check', intervalDays: 14 });
  await admin.must(['planTemplate apply', id, { targetIds: [targetId] }]);
  const person = await app.visit(admin, `/templates/${id}`);
  await person.tap('Edit');
  await person.sees('Also update its 1 plan');
  await person.fill({ Every: '3' });
  await person.tap('Save');
  await expect.poll(plans, { timeout: 30_000 }).toMatchObject([{ intervalDays: 21 }]);
});

test('a viewer reads a plan and finds nothing to change it with', async () => {
  const { admin, addPlan } = await townWithPump();
  const id = await addPlan({ nextDueAt: today() });
  const person = await app.visit(await admin.invite('viewer'), `/plans/${id}`);
  await person.sees('Due today');
  const name = /^(Edit|Delete|Start.*|Skip|Postpone|Pause|Stop plan|Record work)$/;
  expect(await person.page.getByRole('button', { name }).count()).toBe(0);
});

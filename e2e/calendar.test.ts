import { expect, test } from 'vitest';
import { DESKTOP, foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();
const WAIT = { timeout: 30_000 };

test("a planner adds a state's holidays, and offline a day of the town's that moves a first Monday", async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  await admin.add('equipment', { name: 'Generator', unitId: unitA });
  const person = await app.visit(admin, '/plans');
  await person.tap('Add plan');
  await person.choose('Equipment or vehicle', 'Generator');
  await person.fill({ Title: 'Fuel check', Every: '1', 'Next due date': '2099-02-02' });
  await person.tap(/^On a weekday of the month/);
  await person.tap(/^Working days only/);
  for (const text of ['Every month (first Monday)', '2 Mar 2099', '6 Apr 2099']) await person.sees(text);
  await person.tap('Save');
  await person.sees('Due 2 Feb 2099');

  await person.open('/working-days');
  await person.tap('Choose public holidays');
  await person.field('Country').selectOption('BR');
  await person.field('State or province').selectOption('BR-SP');
  await person.sees('Revolução Constitucionalista');
  await person.tap(/^Add \d+ holidays/);
  await person.sees('Holidays added');
  await person.goOffline();
  await person.tap('Add holiday');
  await person.fill({ Name: 'Town day', Date: '2099-02-02' });
  await person.tap('Save');
  await person.goOnline();
  await expect
    .poll(async () => (await admin.records()).all('preventivePlan'), WAIT)
    .toMatchObject([{ nextDueAt: '2099-02-03' }]);
  expect((await admin.records()).all('holiday')).toContainEqual(
    expect.objectContaining({ rule: '07-09', region: 'BR-SP' }),
  );
  expect(person.errors).toEqual([]);
});

test("offline, a meter is replaced and a template adopts the machine's plan", async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const targetId = await admin.add('equipment', { name: 'Compressor', unitId: unitA, hours: 1000 });
  const planId = await admin.add('preventivePlan', {
    targetType: 'equipment',
    targetId,
    title: 'Oil',
    intervalHours: 250,
  });
  const templateId = await admin.add('planTemplate', {
    title: 'Oil change',
    intervalHours: 250,
    checklist: [{ text: 'Drain' }],
  });
  const person = await app.visit(admin, `/equipment/${targetId}`, { viewport: DESKTOP, colorScheme: 'dark' });
  await person.sees('Due at 1,250 hours');
  await person.goOffline();
  await person.tap('Replace the meter');
  await person.fill({ 'The old meter stopped at (hours)': '1200' });
  await person.tap('Save replacement');
  await person.sees('Due at 50 hours');

  await person.open(`/templates/apply?template=${templateId}`);
  await person.tap(/^Machines/);
  await person.tap('Select all');
  await person.tap('Done');
  await person.sees('Adopt 1 existing plan of the same interval');
  await person.tap('Create plans');
  await person.goOnline();
  await expect
    .poll(async () => (await admin.records()).all('preventivePlan'), WAIT)
    .toMatchObject([{ id: planId, templateId, nextDueHours: 50, checklist: [{ text: 'Drain' }] }]);
  expect(person.errors).toEqual([]);
});

import { expect, test } from 'vitest';
import { foundTestTown, setUpApp } from './support/harness';
import { upload } from './support/upload';

const app = setUpApp();

test('a manager imports a schedule with its interval and checklists, and then the fleet', async () => {
  const { admin } = await foundTestTown(app.server);
  const person = await app.visit(await admin.invite('manager'), '/import/equipment');
  const schedule = 'Tag,Equipment,Site,Room,Task,Next due\nX-1,Extinguisher,Unit A,Hall,Inspection,2040-03-15';
  await person.page.getByRole('button').last().scrollIntoViewIfNeeded();
  await upload(person, 'Choose a file', 'schedule.csv', schedule);
  await person.sees('1 row has a due date and no interval');
  // The preview opens at its top, however far the page before it was scrolled.
  expect((await person.page.getByRole('heading', { level: 1 }).boundingBox()).y).toBeGreaterThan(0);
  await person.field('Interval for rows that have none').fill('1 month');
  await person.tap('Use this interval');
  await person.sees('Suggested: Extinguisher inspection');
  await person.tap('Use the suggested checklists');
  await person.stopsSeeing('Suggested: Extinguisher inspection');
  await person.tap('Import 1 row');
  await person.sees('Imported 1 row');
  const [plan] = (await admin.records()).all('preventivePlan');
  expect(plan).toMatchObject({ title: 'Inspection', intervalMonths: 1, nextDueAt: '2040-03-15' });
  expect(plan.checklist).not.toEqual([]);

  await person.page.goto(new URL('/import/vehicles', person.page.url()).href);
  await upload(person, 'Choose a file', 'fleet.csv', 'Plate,Model,Site,Fuel\nAB12 CDE,Minibus,Unit A,Diesel');
  await person.tap('Import 1 row');
  await person.tap('Show vehicles');
  await person.tap(/AB12 CDE/);
  await person.sees('Diesel');
  await person.tap('Edit');
  await person.field('Fuel').fill('Petrol');
  await person.tap('Save');
  await person.sees('Petrol');
});

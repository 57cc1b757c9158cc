import { expect, test } from 'vitest';
import { foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();

test('text in a sheet is asked about on Back, and is there again after a reload', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  await admin.add('workOrder', { title: 'Leaking tap', unitId: unitA });
  const person = await app.visit(admin, '/work-orders');
  for (const name of ['Leaking tap', 'Add comment']) await person.tap(name);
  await person.fill({ Comment: 'The washer is worn' });
  await person.page.evaluate(() => history.back());
  await person.sees('Discard your changes?');
  await person.tap('Go back');
  expect(await person.field('Comment').inputValue()).toBe('The washer is worn');

  const asked: string[] = [];
  person.page.on('dialog', (dialog) => void (asked.push(dialog.type()), dialog.accept()));
  await person.page.reload();
  expect(asked).toEqual(['beforeunload']);
  await person.tap('Add comment');
  await person.sees('What you had typed here is back');
  expect(await person.field('Comment').inputValue()).toBe('The washer is worn');
  for (const name of ['Close', 'Discard', 'Add comment']) await person.tap(name);
  expect(await person.field('Comment').inputValue()).toBe('');
});

test('a sheet and a form keep their text when the record leaves the device, and save once it is back', async () => {
  const { admin, unitA, unitB } = await foundTestTown(app.server);
  const id = await admin.add('asset', { tag: 'T1', name: 'Desk', unitId: unitA });
  const technician = await admin.invite('technician', [unitA]);
  const mover = await app.visit(technician, `/assets/${id}`);
  const editor = await app.visit(technician, `/assets/${id}`);
  for (const name of ['Status', 'In storage']) await mover.tap(name);
  await mover.page.getByRole('dialog').getByRole('textbox').first().fill('Until the floor is dry');
  await editor.tap('Edit');
  await editor.fill({ Name: 'Oak desk' });

  await admin.must(['asset move', id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }]);
  await mover.sees('The screen behind this changed');
  await mover.tap('Save status');
  await mover.sees(/^Asset not found/);
  await admin.must(['asset move', id, { fromUnitId: unitB, toUnitId: unitA, reason: 'A slip' }]);
  await mover.sees('Unit B → Unit A');
  await mover.tap('Save status');
  await editor.tap('Save');
  await expect
    .poll(async () => (await admin.records()).get('asset', id))
    .toMatchObject({ name: 'Oak desk', status: 'storage' });
  await mover.sees('Until the floor is dry');
  expect(await mover.page.getByRole('dialog').count()).toBe(0);
});

test("typing straight into a move's Reason replaces the usual one and loses no letter", async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const person = await app.visit(
    admin,
    `/assets/${await admin.add('asset', { tag: 'T1', name: 'Desk', unitId: unitA })}`,
  );
  await person.tap('Move');
  const reason = person.field('Reason');
  // The first letters come before the page has had a moment to itself.
  await reason.evaluate((input) => (input.focus(), document.execCommand('insertText', false, 'Ne')));
  await reason.evaluate(() => new Promise((later) => setTimeout(later)));
  await person.page.keyboard.type('eded');
  expect(await reason.inputValue()).toBe('Needed');

  await person.field('Room (optional)').focus();
  await reason.click({ delay: 100 });
  await person.page.keyboard.type('Repair');
  expect(await reason.inputValue()).toBe('Repair');
});

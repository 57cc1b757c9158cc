import { sampleFiles } from '@fmm/server/testing';
import { expect, test } from 'vitest';
import { DESKTOP, foundTestTown, setUpApp, type Person } from './support/harness';

const app = setUpApp();

async function townWithChair() {
  const town = await foundTestTown(app.server);
  return { ...town, chair: await town.admin.add('asset', { tag: 'C1', name: 'Chair', unitId: town.unitA }) };
}

async function padOf({ page }: Person) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.scrollIntoViewIfNeeded();
  return async () => (await pad.boundingBox()) as { x: number; y: number };
}

async function pickFile(person: Person, button: string, name: string, buffer: Buffer) {
  const chooser = person.page.waitForEvent('filechooser');
  await person.tap(button);
  await (await chooser).setFiles({ name, mimeType: name.endsWith('png') ? 'image/png' : 'application/pdf', buffer });
}

test('a transfer is signed with a finger offline and with a mouse, takes a scan, and prints with the crest', async () => {
  const { admin, unitA, unitB, chair } = await townWithChair();
  const id = await admin.add('transfer', { fromUnitId: unitA, toUnitId: unitB, reason: 'Spare', assetIds: [chair] });
  const office = await app.visit(admin, '/settings', { viewport: DESKTOP });
  await pickFile(office, 'Add a crest', 'crest.png', sampleFiles().png);
  await office.sees('Crest saved');
  await office.tap(/^Transfer\W+Add your own wording/);
  await office.fill({ Wording: 'In good order. '.repeat(20) });
  await office.tap('Save');
  await expect.poll(async () => (await admin.records()).all('letterhead')).toHaveLength(2);

  const small = { viewport: { width: 360, height: 560 }, hasTouch: true };
  const phone = await app.visit(await admin.invite('technician', [unitA]), `/transfers/${id}`, small);
  await phone.goOffline();
  await phone.tap('Sign');
  await phone.tap('Save signature');
  await phone.sees('Signature is required');
  const place = await padOf(phone);
  const { x, y } = await place();
  const touch = await phone.page.context().newCDPSession(phone.page);
  for (const [step, type] of (['touchStart', 'touchMove', 'touchMove', 'touchMove'] as const).entries())
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: x + 60, y: y + 110 - step * 30 }] });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  expect((await place()).y, 'an upright stroke does not scroll the sheet').toBe(y);
  await phone.fill({ "Signer's name": 'Ana Sample' });
  await phone.tap('Save signature');
  await phone.sees('Signed paper');
  await phone.tap('Print handover');
  const printed = phone.page.frameLocator('#printed-page');
  await printed.locator('header img').waitFor({ state: 'attached' });
  expect(await printed.locator('body').textContent()).toMatch(/In good order.*Ana Sample/);
  await phone.goOnline();

  await office.open(`/transfers/${id}`);
  await office.sees('Ana Sample');
  await office.tap('Sign');
  const corner = await (await padOf(office))();
  await office.page.mouse.move(corner.x + 40, corner.y + 40);
  await office.page.mouse.down();
  await office.page.mouse.move(corner.x + 900, corner.y + 120, { steps: 5 });
  await office.page.mouse.up();
  await office.fill({ "Signer's name": 'Bo Sample' });
  await office.tap('Save signature');
  await office.tap('Attach a signed copy');
  await pickFile(office, 'Add files', 'signed.pdf', sampleFiles().pdf);
  await office.tap('Keep it');
  await expect.poll(async () => (await admin.records()).all('attachment')[0]?.uploadState).toBe('uploaded');
  expect((await admin.records()).get('paper', id)?.signatures).toMatchObject([
    { party: 0, name: 'Ana Sample', drawing: expect.stringMatching(/^M\d+ \d+l0 0( 0 -\d+)+$/) },
    { party: 1, name: 'Bo Sample', drawing: expect.stringMatching(/^M\d+ \d+l0 0( \d+ \d+)+$/) },
  ]);
});

test('an offline move meets the rule of approval, becomes a request, and is approved from Home', async () => {
  const { admin, unitA, unitB, chair } = await townWithChair();
  const technician = await app.visit(await admin.invite('technician', [unitA]), `/assets/${chair}`);
  await technician.goOffline();
  for (const name of ['Move', 'Unit B', 'Move asset']) await technician.tap(name);
  await technician.sees('Asset moved');
  const office = await app.visit(admin, '/settings');
  await office.tap("Technicians' moves need approval");
  await expect.poll(async () => (await admin.records()).all('organisation')[0]?.movesNeedApproval).toBe(true);
  await technician.goOnline();
  await technician.open('/needs-attention');
  await technician.tap('Send request');
  await technician.sees('Request sent');
  await technician.open('/');
  await technician.sees('Waiting for approval');

  await office.open('/');
  await office.sees('Send C1 Chair from Unit A to Unit B');
  await office.tap('Approve');
  await technician.tap('Your request was approved');
  await technician.sees('Transfer #1');
  expect((await admin.records()).get('asset', chair)?.unitId).toBe(unitB);
});

test('a technician asks in words; one request is met from another unit, and one is declined', async () => {
  const { admin, unitB, chair } = await townWithChair();
  const client = await admin.invite('technician', [unitB]);
  const piano = await client.add('moveRequest', { toUnitId: unitB, reason: 'A piano' });
  const technician = await app.visit(client, '/requests');
  await technician.tap('Ask for things');
  await technician.fill({ 'What is needed': 'A chair' });
  await technician.tap('Send request');
  await technician.sees('Request #2');

  const office = await app.visit(admin, `/requests/${piano}`);
  await office.tap('Decline');
  await office.fill({ Reason: 'We have none' });
  await office.tap('Decline');
  await office.sees('Declined');
  await office.open('/');
  await office.tap('Choose assets');
  await office.field('Tag or code').pressSequentially('C1\n');
  await office.tap('Approve');
  await office.sees('Transfer #1');
  await technician.open('/');
  for (const text of ['We have none', 'Your request was approved']) await technician.sees(text);
  expect((await admin.records()).get('asset', chair)?.unitId).toBe(unitB);
});

test('Move on a selection from two units sends one transfer from each', async () => {
  const { admin, unitB } = await townWithChair();
  await admin.add('asset', { tag: 'D1', name: 'Desk', unitId: unitB });
  const depot = await admin.add('unit', { name: 'Depot' });
  const person = await app.visit(admin, '/assets');
  for (const name of ['Select', 'Select all', 'Move', 'Depot', 'Move assets']) await person.tap(name);
  await person.sees('2 assets moved');
  await expect.poll(async () => (await admin.records()).find('transfer', 'toUnitId', depot)).toHaveLength(2);
});

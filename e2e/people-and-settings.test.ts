import { startStandIn } from '@fmm/server/testing';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { WEB_ROOT } from './support/browser';
import { foundTestTown, Person, setUpApp, TestClient } from './support/harness';

const app = setUpApp();

async function isDark(person) {
  const colour = await person.page
    .getByRole('heading', { name: 'Settings' })
    .evaluate((title) => getComputedStyle(title).color);
  return Number(/\d+/.exec(colour)[0]) > 200;
}

test('acceptance check 12: choosing Dark switches the theme, and it holds after a restart', async () => {
  const { admin } = await foundTestTown(app.server);
  const person = await app.visit(admin, '/settings', { colorScheme: 'light' });
  expect(await isDark(person)).toBe(false);
  await person.tap('Dark');
  await expect.poll(() => isDark(person)).toBe(true);
  const restarted = new Person(await person.page.context().newPage(), person.url);
  await person.page.close();
  await restarted.open('/settings');
  expect(await isDark(restarted)).toBe(true);
});

test('a new administrator is led to invite someone, gives them a unit and later deactivates them', async () => {
  const { admin, unitB } = await foundTestTown(app.server);
  const person = await app.visit(admin, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await person.tap('Invite your team');
  await person.fill({ 'E-mail': 'Fitter@Example.org' });
  await person.tap(/^Units/);
  await person.tap('Unit B');
  await person.tap('Done');
  await person.tap('Invite');
  await person.tap('Share invitation');
  await person.sees('Invitation copied');
  expect(await person.page.evaluate(() => navigator.clipboard.readText())).toContain(
    `fitter@example.org at ${person.url}`,
  );
  await person.stopsSeeing('Pending');

  const fitter = await TestClient.signIn(app.server, 'fitter@example.org');
  expect(fitter.user).toMatchObject({ role: 'technician', unitIds: [unitB] });
  const atWork = await app.visit(fitter);
  await person.tap('Deactivate');
  await person.tap('Yes, deactivate');
  await expect.poll(async () => (await fitter.request('/sync')).status).toBe(401);
  await atWork.page.reload();
  await atWork.sees('An administrator has turned off your access to Test Town');
});

test('Home counts off the first steps, and drops them when all are done', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const person = await app.visit(admin);
  await person.sees('0 of 3 done');
  await admin.add('asset', { tag: '1', name: 'Desk', unitId: unitA });
  await admin.invite('viewer');
  await person.sees('2 of 3 done');
  const targetId = await admin.add('equipment', { name: 'Boiler', unitId: unitA });
  await admin.add('preventivePlan', { targetType: 'equipment', targetId, title: 'Service', intervalDays: 30 });
  await person.stopsSeeing('Get started');
});

test('changes that the server refused are discarded together, after a question', async () => {
  const { admin } = await foundTestTown(app.server);
  const person = await app.visit(admin, '/units');
  await person.goOffline();
  for (const name of ['Annex', 'Depot']) {
    await person.tap('Add unit');
    await person.fill({ Name: name });
    await person.tap('Save');
    await admin.add('unit', { name });
  }
  await person.goOnline();
  await person.tap('2 need attention');
  await person.tap('Discard all 2 changes');
  await person.sees('Discard 2 changes?');
  await person.tap('Discard');
  await person.sees('All clear');
});

test('a unit is added, renamed and archived, but not while it holds something', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  await admin.add('asset', { tag: '1', name: 'Desk', unitId: unitA });
  const person = await app.visit(admin, '/units');
  await person.tap('Add unit');
  await person.fill({ Name: 'Annex' });
  await person.tap('Save');
  await person.tap('Annex');
  await person.tap('Edit');
  await person.fill({ Name: 'Old annex' });
  await person.tap('Save');
  await person.tap('Edit');
  await person.tap('Archive unit');
  await person.tap('Back');
  await person.tap('Unit A');
  await person.tap('Edit');
  await person.sees("Unit A can't be archived while it holds 1 asset");
  await expect
    .poll(async () => (await admin.records()).all('unit').filter((unit) => unit.archivedAt))
    .toMatchObject([{ name: 'Old annex' }]);
});

test('a support message and a deletion request reach the administrator, who carries it out', async () => {
  const { admin } = await foundTestTown(app.server);
  const viewer = await admin.invite('viewer');
  const [reader, office] = [await app.visit(viewer, '/settings'), await app.visit(admin)];
  await reader.tap('Contact support');
  await reader.fill({ Message: 'How do I export a report?' });
  await reader.tap('Send message');
  await office.tap('Support messages');
  await office.sees('How do I export a report?');
  await office.tap('Mark as handled');
  await reader.sees('Handled');

  await reader.tap('Request account deletion');
  await reader.tap('Send request');
  await office.tap('Home');
  await office.tap('Account deletion requested');
  await office.tap('Delete account');
  await office.tap('Delete for good');
  await office.sees('Account deleted');
  await reader.sees('Your account has been deleted');
  expect((await admin.records()).get('user', viewer.user.id)).toMatchObject({
    displayName: 'Deleted user',
    email: null,
  });
});

test('a member leaves the organisation from Settings, but its only administrator cannot', async () => {
  const { admin } = await foundTestTown(app.server);
  const driver = await admin.invite('driver');
  const [member, office] = [await app.visit(driver, '/settings'), await app.visit(admin, '/settings')];
  await (await app.visit(driver)).sees('You have no units yet');
  await office.tap('Leave organisation');
  await office.sees('An organisation must keep one active administrator');
  await member.tap('Leave organisation');
  await member.tap(/^Leave$/);
  await member.sees('You have left Test Town');
  expect((await driver.json('/auth/me')).organisation).toBeNull();
});

test("a crash reaches Sentry with the user's id and none of the record's text", async () => {
  const reports = [];
  const sentry = createServer(async (request, response) => {
    reports.push(JSON.stringify(request.headers) + (await text(request)));
    response.writeHead(200, { 'access-control-allow-origin': '*', connection: 'close' }).end('{}');
  });
  await new Promise((listening) => sentry.listen(0, '127.0.0.1', listening));
  const server = await startStandIn({
    webRoot: WEB_ROOT,
    env: { SENTRY_DSN: `http://key@127.0.0.1:${sentry.address().port}/1` },
  });
  onTestFinished(async () => {
    sentry.close();
    await server.stop();
  });
  const { admin, unitA } = await foundTestTown(server);
  const id = await admin.add('workOrder', {
    title: 'Zebrawood safe is jammed',
    description: 'Zebrawood',
    unitId: unitA,
  });
  await admin.add('costLine', { workOrderId: id, description: 'Zebrawood key', qty: 7.5, unitPriceCents: 100 });
  const person = await app.visit(admin, '/work-orders');
  await person.page.waitForFunction(() =>
    Object.values(globalThis.__SENTRY__ ?? {}).some((each) => each.defaultCurrentScope?.getClient()),
  );
  // Only the order's screen formats this quantity, so it crashes as it is drawn.
  await person.page.evaluate(() => {
    console.error('Zebrawood');
    const format = (value) => {
      if (value === 7.5) throw new TypeError('Cannot show\n    at Zebrawood (safe:1:2)');
      return String(value);
    };
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: format });
  });
  await person.tap('Zebrawood safe');
  await person.sees('Something went wrong');
  await expect.poll(() => reports.length, { timeout: 30_000 }).toBeGreaterThan(0);
  expect(JSON.parse(reports[0].split('\n').at(-1))).toMatchObject({
    user: { id: admin.user.id },
    exception: { values: [{ type: 'TypeError' }] },
  });
  expect(reports[0]).toContain('"lineno"');
  for (const secret of ['Zebrawood', id, admin.user.email, admin.token]) expect(reports.join()).not.toContain(secret);
});

import { expect, test } from 'vitest';
import { hashOf } from '../server/src/accounts/secrets';
import { DESKTOP, foundTestTown, newId, Person, setUpApp } from './support/harness';

const app = setUpApp();

/** All that the browser keeps for the app, as one text. */
const storedBy = ({ page }) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const texts = [JSON.stringify(localStorage)];
    for (const { name } of await indexedDB.databases()) {
      const db = await done(indexedDB.open(name));
      for (const store of db.objectStoreNames) {
        texts.push(JSON.stringify(await done(db.transaction(store).objectStore(store).getAll())));
      }
      db.close();
    }
    return texts.join();
  });

test('a pasted list is invited, one of them comes in by link, and deactivation clears what they sent', async () => {
  const { admin } = await foundTestTown(app.server);
  const office = await app.visit(admin, '/users', { viewport: DESKTOP });
  await office.tap('Invite a list');
  await office.fill({
    People: 'fitter@example.org, Sample Fitter, technician, unit b\nclerk@example.org\nx@example, viewer',
  });
  await office.tap('Check the list');
  await office.field('Role for rows without one').selectOption('viewer');
  await office.tap('Invite 2 people');
  await office.tap('Show users');
  await office.tap('clerk');
  await office.tap('Withdraw invitation');
  await office.sees('Withdraw the invitation of clerk?');
  await office.tap(/^Withdraw$/);
  await office.tap('Sample Fitter');
  await office.tap('Make a sign-in link');
  await office.page.getByRole('img', { name: 'QR code of the sign-in link' }).waitFor();
  const link = await office.text(/#code=/).innerText();
  await office.tap('Close');

  const fitter = app.watch(await Person.arrive(app.browser, app.server.url));
  await fitter.open('/');
  await fitter.sees('Sign in with the link');
  await fitter.page.goto(link);
  await fitter.sees('Sample Fitter');
  await fitter.open('/settings');
  await fitter.sees("An administrator's link");
  await fitter.tap('Contact support');
  await fitter.fill({ Message: 'Zebrawood' });
  await fitter.tap('Send message');
  await expect.poll(async () => (await admin.records()).all('supportMessage')).toHaveLength(1);
  await fitter.stopsSeeing('Pending');
  expect(await storedBy(fitter)).toContain('Zebrawood');
  await office.tap('Deactivate');
  await office.tap('Yes, deactivate');
  await fitter.sees('An administrator has turned off your access');
  expect(await storedBy(fitter)).not.toContain('Zebrawood');
});

test('someone who founded an organisation by mistake sees their invitation, leaves and joins their team', async () => {
  const [own, team] = [await foundTestTown(app.server), await foundTestTown(app.server)];
  await team.admin.must(['organisation update', team.orgId, { name: 'Harbour Works' }]);
  await team.admin.must(['user create', newId(), { email: own.admin.user.email, role: 'manager' }]);
  const person = await app.visit(own.admin);
  await person.tap('You are invited');
  await person.tap('Leave to join');
  await person.tap(/^Leave$/);
  await person.sees('Reopen Test Town');
  await person.tap('Join Harbour Works as Manager');
  await person.sees('Manager · Harbour Works');
  expect(new URL(person.page.url()).pathname).toBe('/');
});

test('a sign-out made offline reaches the server later, and the token is not kept for it', async () => {
  const { admin } = await foundTestTown(app.server);
  const person = await app.visit(admin, '/settings');
  await person.goOffline();
  await person.tap('Sign out');
  await person.sees('Sign out?');
  await person.tap('Sign out');
  await person.sees("The server can't be reached");
  expect([(await admin.request('/sync')).status, await storedBy(person)]).toEqual([
    200,
    expect.not.stringContaining(admin.token),
  ]);
  await person.page.context().setOffline(false);
  await person.page.reload();
  await expect.poll(async () => (await admin.request('/sync')).status).toBe(401);
  await expect.poll(() => storedBy(person)).not.toContain(hashOf(admin.token));
});

import { afterAll, expect, test } from 'vitest';
import { googleIdentifier } from '../server/src/accounts/google';
import { readSettings } from '../server/src/settings';
import { startStandIn } from '../server/src/testing';
import { startKeyServer } from '../server/src/testing/key-server';
import { launchBrowser, Person, WEB_ROOT } from './support/browser';

const google = await startKeyServer();
const server = await startStandIn({
  env: google.env,
  identify: googleIdentifier(readSettings(google.env)),
  webRoot: WEB_ROOT,
});
const browser = await launchBrowser();
afterAll(() => Promise.all([browser.close(), server.stop(), google.stop()]));

test('a newcomer signs in with Google, creates an organisation, stays signed in and signs out', async () => {
  const person = await Person.arrive(browser, server.url, { locale: 'en-BR', timezoneId: 'America/Sao_Paulo' });
  // The consent screen is answered inside the browser: nothing is sent to Google.
  await person.page.context().route('https://accounts.google.com/**', async (route) => {
    const asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    expect(asked).toMatchObject({ response_type: 'id_token', scope: 'openid email profile' });
    const idToken = await google.idToken('newcomer@example.org', { aud: asked.client_id, nonce: asked.nonce });
    const answer = `${asked.redirect_uri}#id_token=${idToken}&state=${asked.state}`;
    await route.fulfill({
      contentType: 'text/html',
      body: `<script>location.replace(${JSON.stringify(answer)})</script>`,
    });
  });
  await person.open('/');
  // Like Safari, this browser now opens a pop-up only during the click itself.
  await person.page.evaluate(() => {
    const open = window.open.bind(window);
    window.open = (...how) => (window.event?.type === 'click' ? open(...how) : null);
  });
  await person.tap('Sign in with Google');
  await person.tap('Create organisation');
  await person.sees('First unit is required');
  expect([await person.field('Time zone').inputValue(), await person.field('Currency').inputValue()]).toEqual([
    'America/Sao_Paulo',
    'BRL',
  ]);
  await person.fill({ 'Organisation name': 'Vila Nova', 'First unit': 'Prefeitura' });
  await person.tap('Create organisation');
  await person.sees('Administrator · Vila Nova');

  await person.page.reload();
  await person.tap('Open settings');
  await person.tap('Sign out');
  await person.sees('Sign out?');
  await person.tap('Sign out');
  await person.sees('Sign in with Google');
  await expect.poll(() => server.services.db.selectFrom('session').selectAll().execute()).toEqual([]);
  expect(person.errors).toEqual([]);
});

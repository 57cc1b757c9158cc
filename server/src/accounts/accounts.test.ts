import { DAY_MS, toInstant, type Membership, type SignInReply } from '@fmm/core';
import { generateKeyPair, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { readSettings } from '../settings';
import { foundTestTown, newId, startDemo, startStandIn, TestClient } from '../testing';
import { openEventStream } from '../testing/event-stream';
import { startKeyServer, TEST_CLIENT_ID } from '../testing/key-server';
import { googleIdentifier } from './google';
import { hashOf } from './secrets';
import { makeSignInCode } from './sign-in-links';

let daysAhead = 0;
const google = await startKeyServer();
const server = await startStandIn({
  identify: googleIdentifier(readSettings(google.env)),
  now: () => toInstant(Date.now() + daysAhead * DAY_MS),
});
afterEach(() => void (daysAhead = 0));
afterAll(() => server.stop().then(google.stop));

const stranger = new TestClient(server, '', {} as never);
const newEmail = () => `person-${newId().slice(-8)}@example.org`;
const newTown = async () => foundTestTown(server, { email: await google.idToken(newEmail()) });
const signIn = async (email: string, claims = {}) =>
  stranger.json<SignInReply>('/auth/google', { idToken: await google.idToken(email, claims) });
const clientOf = ({ token, user }: SignInReply) => new TestClient(server, token, user as never);

describe('Google sign-in', () => {
  test('a newcomer has no organisation, creates one and is its administrator under the same token', async () => {
    const reply = await signIn(newEmail(), { iss: 'accounts.google.com' });
    expect(reply).toMatchObject({ organisation: null, invitations: [], user: { role: null } });
    const client = clientOf(reply);
    expect((await client.request('/sync')).status).toBe(403);
    const details = { name: 'Town', firstUnit: 'Hall', timeZone: 'America/Lima', currency: 'PEN' };
    expect(await client.json('/organisations', details)).toMatchObject({
      organisation: { name: 'Town', currency: 'PEN' },
      unit: { name: 'Hall' },
      user: { role: 'admin', displayName: 'Test Person' },
    });
    expect((await client.records()).all('unit')).toHaveLength(1);
    expect((await client.request('/organisations', details)).status).toBe(409);
  });

  test.each([
    ['for another app', () => google.idToken(newEmail(), { aud: 'someone-else' })],
    ['from another issuer', () => google.idToken(newEmail(), { iss: 'https://example.org' })],
    ['that has expired', () => google.idToken(newEmail(), { exp: 1000 })],
    ['that never expires', () => google.idToken(newEmail(), { exp: undefined })],
    ['with an unverified address', () => google.idToken(newEmail(), { email_verified: false })],
    [
      'signed with another key',
      async () => google.idToken(newEmail(), {}, (await generateKeyPair('RS256')).privateKey),
    ],
    [
      'with no signature',
      async () => new UnsecuredJWT({ aud: TEST_CLIENT_ID, iss: 'accounts.google.com', sub: '1', exp: 4e9 }).encode(),
    ],
    ['whose nonce comes without its secret', () => google.idToken(newEmail(), { nonce: hashOf('secret') })],
    ['that is no token', async () => 'admin@example.org'],
  ])('a token %s is refused', async (_, idToken) => {
    expect((await stranger.request('/auth/google', { idToken: await idToken() })).status).toBe(401);
  });

  test('a person is known by their Google identity, not their address, and each sign-in is audited', async () => {
    const { admin } = await newTown();
    const email = admin.user.email!;
    expect((await signIn(newEmail(), { sub: `sub-${email}` })).user.id).toBe(admin.user.id);
    expect((await signIn(email, { sub: 'someone-who-got-the-address-later' })).organisation).toBeNull();
    const { entries } = await admin.json(`/audit?userId=${admin.user.id}`);
    const logins = entries.filter(({ action }) => action === 'login');
    expect(logins).toHaveLength(2);
  });
});

describe('invitations', () => {
  test('the audit log names the founder and the person who joined, not the server', async () => {
    const { admin } = await newTown();
    const email = newEmail();
    const id = await admin.add('user', { email, role: 'viewer' });
    await signIn(email);
    const { entries } = await admin.json('/audit');
    expect(new Set(entries.map(({ userId }) => userId))).toEqual(new Set([admin.user.id, id]));
  });

  test('one invitation, in any letter case, leads straight in with its role and units', async () => {
    const { admin, unitB } = await newTown();
    const email = newEmail();
    await admin.add('user', { email: email.toUpperCase(), role: 'technician', unitIds: [unitB] });
    expect(await signIn(email)).toMatchObject({
      organisation: { name: 'Test Town' },
      user: { role: 'technician', unitIds: [unitB] },
    });
  });

  test('with several the person picks, stays there, and may leave for another', async () => {
    const [first, second] = [await newTown(), await newTown()];
    const email = newEmail();
    for (const { admin } of [first, second]) await admin.add('user', { email, role: 'viewer' });
    const reply = await signIn(email);
    expect([reply.organisation, reply.invitations.length]).toEqual([null, 2]);
    const client = clientOf(reply);
    const { user } = await client.json<Membership>('/auth/join', { orgId: second.orgId });
    expect((await signIn(email)).user.orgId).toBe(second.orgId);
    await client.must(['user leave', user.id, {}]);
    expect((await client.request('/sync')).status).toBe(403);
    expect((await signIn(email)).user.orgId).toBe(first.orgId);
  });

  test('an invitation expires after 30 days', async () => {
    const email = newEmail();
    await (await newTown()).admin.add('user', { email, role: 'admin' });
    daysAhead = 31;
    expect(await signIn(email)).toMatchObject({ organisation: null, invitations: [] });
  });

  test('the last administrator can neither step down nor leave', async () => {
    const { admin } = await newTown();
    await admin.add('user', { email: newEmail(), role: 'admin' });
    const answers = await admin.send(
      ['user update', admin.user.id, { role: 'viewer' }],
      ['user leave', admin.user.id, {}],
    );
    expect(answers.map(({ reason }) => reason)).toEqual(
      Array(2).fill('An organisation must keep one active administrator'),
    );
  });
});

describe('links and sessions', () => {
  test('a sign-in link works once, and only for 15 minutes', async () => {
    const [code, late] = [await makeSignInCode(server.services), await makeSignInCode(server.services)];
    expect((await stranger.json<SignInReply>('/auth/link', { code })).user.displayName).toBe('Owner');
    expect((await stranger.request('/auth/link', { code })).status).toBe(401);
    daysAhead = 16 / (24 * 60);
    expect((await stranger.request('/auth/link', { code: late })).status).toBe(401);
  });

  test('an invited person can come in by link, and later as the same person with Google', async () => {
    const email = newEmail();
    const id = await (await newTown()).admin.add('user', { email, role: 'driver' });
    expect(
      (await stranger.json<SignInReply>('/auth/link', { code: await makeSignInCode(server.services, email) })).user.id,
    ).toBe(id);
    expect((await signIn(email)).user.id).toBe(id);
  });

  test('signing out revokes the session and ends its stream; tokens are stored only as hashes', async () => {
    const { admin } = await newTown();
    expect(JSON.stringify(await server.services.db.selectFrom('session').selectAll().execute())).not.toContain(
      admin.token,
    );
    const stream = await openEventStream(admin);
    await admin.json('/auth/logout', {});
    await stream.ended;
    expect((await admin.request('/sync')).status).toBe(401);
  });

  test('a session lasts while it is used, and expires after 90 days without use', async () => {
    const { admin } = await newTown();
    const statuses = [];
    for (daysAhead of [80, 160, 251]) statuses.push((await admin.request('/sync')).status);
    expect(statuses).toEqual([200, 200, 401]);
  });
});

test('the demo answers only to this machine', async () => {
  const demo = await startDemo('0');
  const statusWith = async (headers: Record<string, string>) =>
    (await demo.app.inject({ url: '/auth/options', headers })).statusCode;
  expect(await statusWith({ host: 'localhost:3000' })).toBe(200);
  expect(await statusWith({ host: 'example.org' })).toBe(403);
  expect(await statusWith({ host: 'localhost:3000', origin: 'https://example.org' })).toBe(403);
  await demo.stop();
});

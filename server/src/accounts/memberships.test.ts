import { memoryStorage } from '@fmm/core/testing';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { foundTestTown, newId, startStandIn, TestClient } from '../testing';
import { openEventStream } from '../testing/event-stream';
import { hashOf } from './secrets';
import { makeSignInCode } from './sign-in-links';

const server = await startStandIn();
afterAll(() => server.stop());

const DETAILS = { name: 'Mine', firstUnit: 'Hall' };
const newEmail = () => `${newId()}@example.org`;
const again = ({ user }) => TestClient.signIn(server, user.email);
const refusalOf = async (client) => (await (await client.request('/sync')).json()).error?.code;
const setActive = (admin, { user }, ...states) =>
  admin.must(...states.map((active) => ['user update', user.id, { active }]));

describe('deactivation', () => {
  test('by a stranger ends that membership, and the person still joins their own team at sign-in', async () => {
    const [stranger, town] = [await foundTestTown(server), await foundTestTown(server)];
    const caught = await stranger.admin.invite('viewer');
    await setActive(stranger.admin, caught, false);
    expect(await (await again(caught)).json('/auth/me')).toMatchObject({ deactivatedIn: 'Test Town', mayCreate: true });
    const person = await town.admin.invite('manager', [], caught.user.email);
    expect([person.user.orgId, await refusalOf(caught)]).toEqual([town.orgId, 'deactivated']);

    await setActive(stranger.admin, caught, true);
    expect((await again(caught)).user.orgId).toBe(town.orgId);
    expect((await stranger.admin.json(`/users/${caught.user.id}/access`)).sessions).toEqual([]);
    await setActive(stranger.admin, caught, false);
    await stranger.admin.json(`/users/${caught.user.id}/erase`, {});
    expect([await refusalOf(caught), await refusalOf(person)]).toEqual(['erased', undefined]);
  });

  test('ends sessions, streams and the calendar address for good, even if it is undone in the same batch', async () => {
    const { admin } = await foundTestTown(server);
    const person = await admin.invite('manager');
    const [{ path }, stream] = [await person.json('/calendar/feed', {}), await openEventStream(person)];
    await setActive(admin, person, false, true);
    await stream.ended;
    expect([await refusalOf(person), (await fetch(server.url + path)).status]).toEqual(['session_ended', 401]);
    const back = await again(person);
    expect([back.user.id, await back.json('/calendar/feed')]).toEqual([person.user.id, { feed: null }]);
  });
});

describe('someone who founded an organisation before being invited', () => {
  test('sees the invitation, leaves and joins, and their other devices are signed out', async () => {
    const [own, team] = [await foundTestTown(server), await foundTestTown(server)];
    const [person, phone] = [own.admin, await again(own.admin)];
    await team.admin.add('user', { email: person.user.email, role: 'driver' });
    expect((await person.json('/auth/me')).invitations).toMatchObject([{ orgId: team.orgId, role: 'driver' }]);
    expect((await person.request('/auth/join', { orgId: team.orgId })).status).toBe(409);
    await person.must(['user leave', person.user.id, {}]);
    await person.json('/auth/join', { orgId: team.orgId });
    expect((await person.records()).get('organisation', team.orgId)).toBeDefined();
    expect(await refusalOf(phone)).toBe('session_ended');
  });

  test('closes it, which withdraws its invitations and keeps its records, and only they can reopen it', async () => {
    const { admin, orgId, unitA } = await foundTestTown(server);
    const [assetId, email] = [await admin.add('asset', { tag: '1', name: 'Desk', unitId: unitA }), newEmail()];
    const colleague = await admin.invite('admin');
    expect((await admin.send(['organisation close', orgId, {}]))[0].result).toBe('rejected');
    await colleague.must(['user leave', colleague.user.id, {}]);
    await admin.add('user', { email, role: 'admin' });
    await admin.must(['organisation close', orgId, {}]);
    expect((await TestClient.signIn(server, email)).user.orgId).toBeNull();
    expect((await colleague.request('/auth/join', { orgId })).status).toBe(404);
    expect(await (await again(admin)).json('/auth/me')).toMatchObject({ organisation: null, closed: [{ orgId }] });
    expect((await admin.json('/auth/join', { orgId })).organisation.closedAt).toBeNull();
    expect((await admin.records()).get('asset', assetId).name).toBe('Desk');
  });

  test.each(
    Object.entries({
      'from inside': async (admin) => {
        await admin.must(['user requestDeletion', admin.user.id, {}]);
        await admin.json(`/users/${admin.user.id}/erase`, {});
      },
      'after leaving': async (admin) => {
        await admin.must(['user leave', admin.user.id, {}]);
        await admin.json('/auth/erase', {});
      },
    }),
  )('deletes their account %s', async (_, erase) => {
    const { admin } = await foundTestTown(server);
    await erase(admin);
    for (const table of ['account', 'user']) {
      const rows = server.services.db.selectFrom(table).selectAll().where('email', '=', admin.user.email);
      expect(await rows.execute()).toEqual([]);
    }
    expect(await refusalOf(admin)).toBe('erased');
  });
});

describe('sessions', () => {
  test('people see and end their own, and administrators those of their own members', async () => {
    const [{ admin }, other] = [await foundTestTown(server), await foundTestTown(server)];
    const person = await admin.invite('viewer');
    const headers = { 'user-agent': 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0' };
    const signedIn = await server.app.inject({
      method: 'POST',
      url: '/auth/google',
      headers,
      body: { idToken: person.user.email },
    });
    const laptop = new TestClient(server, signedIn.json().token, person.user);
    const { sessions } = await person.json('/auth/sessions');
    const [mine, theirs] = [true, false].map((is) => sessions.find(({ current }) => current === is));
    expect(theirs).toMatchObject({ device: 'Firefox, Linux', way: 'google' });

    const path = `/users/${person.user.id}/sessions/end`;
    await other.admin.json('/auth/sessions/end', { ids: [theirs.id] });
    expect([(await other.admin.request(path, { ids: [theirs.id] })).status, await refusalOf(laptop)]).toEqual([
      404,
      undefined,
    ]);
    const stream = await openEventStream(laptop);
    await person.json('/auth/sessions/end', { ids: [theirs.id] });
    await stream.ended;
    expect((await admin.json(`/users/${person.user.id}/access`)).sessions).toMatchObject([{ id: mine.id }]);
    await admin.json(path, { ids: [mine.id] });
    expect([await refusalOf(laptop), await refusalOf(person)]).toEqual(['session_ended', 'session_ended']);
    expect((await admin.json(`/audit?userId=${admin.user.id}`)).entries[0].diff).toEqual({ sessionsEnded: { to: 1 } });
  });

  test("the token's hash ends a session, but can't be used as one", async () => {
    const { admin } = await foundTestTown(server);
    const bearer = new TestClient(server, hashOf(admin.token), {});
    expect(await refusalOf(bearer)).toBe('unauthorised');
    await bearer.json('/auth/revoke', { tokenHash: bearer.token });
    expect(await refusalOf(admin)).toBe('unauthorised');
  });
});

test("a colleague's stored pages lose a deleted person's name, and a withdrawn invitation's address", async () => {
  const { admin } = await foundTestTown(server);
  const { user } = await admin.invite('viewer', [], 'quillon@example.org');
  const invitation = await admin.add('user', { email: 'zarbeth@example.org', role: 'viewer' });
  const storage = memoryStorage();
  const stored = async () => JSON.stringify(await storage.pages.readAfter(0));
  const device = await admin.device(storage);
  await device.sync();
  expect(await stored()).toMatch(/quillon[^]*zarbeth|zarbeth[^]*quillon/);
  await admin.must(['user update', user.id, { active: false }]);
  await admin.json(`/users/${user.id}/erase`, {});
  await device.sync();
  expect(await stored()).not.toContain('quillon');
  const { cursor } = await admin.json('/sync');
  await admin.must(['user delete', invitation, {}]);
  // As a live event, after which the device doesn't pull.
  await device.receive(JSON.stringify(await admin.json(`/sync?since=${cursor}`)));
  expect(await stored()).not.toContain('zarbeth');
  expect((await admin.device(storage)).state.view.get('user', user.id).displayName).toBe('Deleted user');
});

test('with sign-up closed, only the first comer and the owner found organisations, and the invited still join', async () => {
  const closed = await startStandIn({ env: { SIGN_UP: 'closed' } });
  onTestFinished(() => closed.stop());
  const { admin, orgId } = await foundTestTown(closed);
  const newcomer = await TestClient.signIn(closed, newEmail());
  expect((await newcomer.json('/auth/me')).mayCreate).toBe(false);
  expect((await newcomer.request('/organisations', DETAILS)).status).toBe(403);
  expect((await admin.invite('viewer')).user.orgId).toBe(orgId);
  const { token } = await newcomer.json('/auth/link', { code: await makeSignInCode(closed.services) });
  expect((await new TestClient(closed, token, {}).request('/organisations', DETAILS)).status).toBe(200);
});

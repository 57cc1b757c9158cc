import { DAY_MS, toInstant } from '@fmm/core';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { mailSignInLinks } from '../organisation/link-mail';
import { readSettings } from '../settings';
import { foundTestTown, newId, startStandIn, TestClient } from '../testing';
import { openEventStream } from '../testing/event-stream';
import { startKeyServer } from '../testing/key-server';
import { codeIn, startMailServer } from '../testing/mail-server';
import { googleIdentifier } from './google';
import { makeSignInCode } from './sign-in-links';

let msAhead = 0;
const [google, mail] = [await startKeyServer(), await startMailServer()];
const server = await startStandIn({
  env: mail.env,
  identify: googleIdentifier(readSettings(google.env)),
  now: () => toInstant(Date.now() + msAhead),
});
afterEach(() => void (msAhead = 0));
afterAll(() => server.stop().then(google.stop).then(mail.stop));

const DETAILS = { name: 'Mine', firstUnit: 'Hall' };
const UNVOUCHED = { hd: undefined };
const nobody = new TestClient(server, '', {});
const newEmail = (domain = 'example.org') => `${newId()}@${domain}`;
const newTown = async () => (await foundTestTown(server, { email: await google.idToken(newEmail()) })).admin;
const clientOf = (reply) => Object.assign(new TestClient(server, reply.token, reply.user), { reply });
const withGoogle = async (email, claims) =>
  clientOf(await nobody.json('/auth/google', { idToken: await google.idToken(email, claims) }));
const withCode = async (code) => clientOf(await nobody.json('/auth/link', { code }));
const statusOf = async (client, path, body) => (await client.request(path, body)).status;
const linkFor = async (admin, id) => (await admin.json(`/users/${id}/link`, {})).code;
const invite = (admin, email, role = 'viewer') => admin.add('user', { email, role });
const accountsAt = (email) => server.services.db.selectFrom('account').selectAll().where('email', '=', email).execute();

async function mailedCode(email, town = 0) {
  const before = mail.lettersTo(email).length;
  await mailSignInLinks(server.services, email);
  return codeIn(mail.lettersTo(email)[before + town] ?? '');
}

describe("an administrator's link", () => {
  test('opens the membership once, keeps the typed name, makes no account and is audited', async () => {
    const [admin, email] = [await newTown(), newEmail()];
    const id = await admin.add('user', { email, role: 'driver', displayName: 'Night shift' });
    const { code, link } = await admin.json(`/users/${id}/link`, {});
    expect(link).toBe(`https://app.example.org/#code=${code}`);
    const tries = await Promise.all([1, 2].map(() => nobody.request('/auth/link', { code })));
    expect(tries.map(({ status }) => status).sort()).toEqual([200, 401]);
    const person = clientOf(await tries.find(({ ok }) => ok).json());
    expect(person.user).toMatchObject({ id, role: 'driver', displayName: 'Night shift' });
    expect([await statusOf(person, '/sync'), await accountsAt(email)]).toEqual([200, []]);
    expect((await admin.json(`/audit?entityId=${id}`)).entries).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ userId: admin.user.id, diff: { signInLinkValidUntil: expect.anything() } }),
        expect.objectContaining({
          action: 'login',
          diff: expect.objectContaining({ linkMadeBy: { to: admin.user.id } }),
        }),
      ]),
    );
  });

  test("neither sees nor takes the address's other invitations, and founds nothing, even after leaving", async () => {
    const [town, stranger, email] = [await newTown(), await newTown(), newEmail()];
    const real = await invite(town, email, 'admin');
    const id = await invite(stranger, email);
    const session = await withCode(await linkFor(stranger, id));
    const reach = async () => [
      await statusOf(session, '/auth/join', { orgId: town.user.orgId }),
      await statusOf(session, '/auth/join', { code: await linkFor(town, real) }),
      await statusOf(session, '/organisations', DETAILS),
      await statusOf(session, '/auth/erase', {}),
    ];
    for (const told of [session.reply, await session.json('/auth/me')]) {
      expect(told).toMatchObject({ invitations: [], closed: [], needsLink: false });
    }
    expect(await reach()).toEqual([409, 409, 409, 409]);
    await session.must(['user leave', id, {}]);
    expect([...(await reach()), await statusOf(session, '/auth/me')]).toEqual([401, 401, 401, 401, 401]);
    expect((await withGoogle(email)).user.id).toBe(real);
  });

  test('does not follow the address into the organisation that it belongs to, now or later', async () => {
    const [town, stranger, email] = [await newTown(), await newTown(), newEmail()];
    await invite(town, email);
    const id = await invite(stranger, email);
    const early = await withCode(await linkFor(stranger, id));
    const person = await withCode(await mailedCode(email));
    const late = await withCode(await linkFor(stranger, id));
    for (const session of [early, late]) {
      expect((await session.json('/auth/me')).organisation.id).toBe(stranger.user.orgId);
    }
    expect((await person.json('/auth/me')).organisation.id).toBe(town.user.orgId);
  });

  test("neither lists nor ends the account's sessions", async () => {
    const [admin, email] = [await newTown(), newEmail()];
    const id = await invite(admin, email);
    const person = await withCode(await mailedCode(email));
    const session = await withCode(await linkFor(admin, id));
    const all = (await person.json('/auth/sessions')).sessions;
    expect(all.map(({ way }) => way)).toEqual(['mail', 'admin']);
    expect((await session.json('/auth/sessions')).sessions).toMatchObject([{ way: 'admin', current: true }]);
    await session.json('/auth/sessions/end', { ids: [all[0].id] });
    await nobody.json('/auth/revoke', { tokenHash: all[0].id });
    expect(await statusOf(person, '/sync')).toBe(200);
  });

  test('cannot have the account, or its name elsewhere, erased by asking in its name', async () => {
    const [former, stranger, email] = [await newTown(), await newTown(), newEmail()];
    const earlier = await invite(former, email);
    await (await withCode(await mailedCode(email))).must(['user leave', earlier, {}]);
    const id = await invite(stranger, email);
    await withCode(await mailedCode(email));
    await (await withCode(await linkFor(stranger, id))).must(['user requestDeletion', id, {}]);
    await withGoogle(email);
    await stranger.json(`/users/${id}/erase`, {});
    expect((await former.records()).get('user', earlier).email).toBe(email);
    expect(await accountsAt(email)).toHaveLength(1);
  });

  test("is refused for another organisation's member, and for an id copied from one", async () => {
    const [town, stranger, email] = [await newTown(), await newTown(), newEmail()];
    expect(await statusOf(stranger, `/users/${await invite(town, email)}/link`, {})).toBe(404);
    await stranger.must(['user create', town.user.id, { email, role: 'viewer' }]);
    expect(await statusOf(nobody, '/auth/link', { code: await linkFor(stranger, town.user.id) })).toBe(404);
  });

  test.each(
    Object.entries({
      'three days pass': () => (msAhead = 3 * DAY_MS + 1000),
      'a newer one is made': ({ admin, id }) => linkFor(admin, id),
      'the invitation is withdrawn': ({ admin, id }) => admin.must(['user delete', id, {}]),
      'access is turned off and on': ({ admin, id }) =>
        admin.must(['user update', id, { active: false }], ['user update', id, { active: true }]),
      'its maker is demoted': ({ admin, maker }) => admin.must(['user update', maker.user.id, { role: 'viewer' }]),
      'the person signs in with Google': ({ email }) => withGoogle(email),
    }),
  )('stops working when %s', async (_, happen) => {
    const [admin, makerEmail, email] = [await newTown(), newEmail(), newEmail()];
    await invite(admin, makerEmail, 'admin');
    const [maker, id] = [await withGoogle(makerEmail), await invite(admin, email)];
    const code = await linkFor(maker, id);
    await happen({ admin, maker, id, email });
    expect(await statusOf(nobody, '/auth/link', { code })).toBe(401);
  });
});

describe('signing in with Google', () => {
  test("takes over a membership that links opened, ends their sessions, and leaves only the operator's link", async () => {
    const [admin, email] = [await newTown(), newEmail()];
    const id = await invite(admin, email);
    const sessions = [await withCode(await linkFor(admin, id)), await withCode(await mailedCode(email))];
    const stream = await openEventStream(sessions[0]);
    msAhead = 60_000;
    const unused = await mailedCode(email);
    expect((await withGoogle(email)).user.id).toBe(id);
    await stream.ended;
    for (const session of sessions) expect(await statusOf(session, '/sync')).toBe(401);
    expect(await statusOf(nobody, '/auth/link', { code: unused })).toBe(401);
    expect(await statusOf(admin, `/users/${id}/link`, {})).toBe(409);
    msAhead = 120_000;
    expect(await mailedCode(email)).toBeUndefined();
    expect(mail.lettersTo(email).at(-1)).toContain('You sign in with Google');
    expect((await withCode(await makeSignInCode(server.services, email))).user.id).toBe(id);
  });

  test('keeps links out of a membership that the person was turned out of and let back into', async () => {
    const [admin, email] = [await newTown(), newEmail()];
    const id = await invite(admin, email);
    await withGoogle(email);
    await admin.must(['user update', id, { active: false }]);
    await (await withGoogle(email)).json('/organisations', DETAILS);
    await admin.must(['user update', id, { active: true }]);
    expect(await statusOf(admin, `/users/${id}/link`, {})).toBe(409);
    expect((await withGoogle(email, { sub: 'a later holder' })).reply).toMatchObject({
      organisation: null,
      invitations: [],
    });
  });

  test("a mailed link for a new invitation doesn't open the Google account at that address", async () => {
    const email = newEmail();
    await (await withGoogle(email)).json('/organisations', DETAILS);
    await invite(await newTown(), email);
    expect(await mailedCode(email)).toBeUndefined();
  });
});

describe("an address that Google doesn't vouch for", () => {
  test('is any but a Gmail or Workspace one', async () => {
    const [admin, gmail, lookalike] = [await newTown(), newEmail('gmail.com'), newEmail('notgmail.com')];
    const id = await invite(admin, gmail);
    await invite(admin, lookalike);
    expect((await withGoogle(gmail, UNVOUCHED)).user.id).toBe(id);
    expect((await withGoogle(lookalike, UNVOUCHED)).user.orgId).toBeNull();
  });

  test("joins with the invitation's own link, which is asked for once", async () => {
    const [admin, email] = [await newTown(), newEmail()];
    const id = await invite(admin, email);
    const person = await withGoogle(email, UNVOUCHED);
    expect(person.reply).toMatchObject({ organisation: null, invitations: [], needsLink: true });
    expect(await statusOf(person, '/auth/join', { orgId: admin.user.orgId })).toBe(404);
    const someoneElses = await linkFor(admin, await invite(admin, newEmail()));
    expect(await statusOf(person, '/auth/join', { code: someoneElses })).toBe(403);
    expect(await statusOf(nobody, '/auth/link', { code: someoneElses })).toBe(200);
    await person.json('/auth/join', { code: await mailedCode(email) });
    expect(await statusOf(person, '/sync')).toBe(200);
    expect((await withGoogle(email, UNVOUCHED)).user.id).toBe(id);
  });

  test("is not proved by a link from the former holder's own organisation", async () => {
    const [town, own, email] = [await newTown(), await newTown(), newEmail()];
    const former = await withGoogle(email, UNVOUCHED);
    const id = await invite(own, email);
    await former.json('/auth/join', { code: await linkFor(own, id) });
    await invite(town, email, 'admin');
    await former.must(['user leave', id, {}]);
    expect(await statusOf(former, '/auth/join', { orgId: town.user.orgId })).toBe(404);
    expect((await withGoogle(email, UNVOUCHED)).reply).toMatchObject({ organisation: null, invitations: [] });
  });

  test("takes neither the successor's account nor what the operator's link opens for them", async () => {
    const [town, email] = [await newTown(), newEmail()];
    const former = await withGoogle(email, UNVOUCHED);
    const id = await invite(town, email);
    const successor = await withCode(await makeSignInCode(server.services, email));
    expect(successor.user.id).toBe(id);
    expect(await statusOf(former, '/sync')).toBe(403);
    expect((await withGoogle(email, { ...UNVOUCHED, sub: 'another' })).user.orgId).toBeNull();
    expect(await statusOf(successor, '/sync')).toBe(200);
  });
});

describe('asking for a link by mail', () => {
  test('is answered alike for any address, and mails only members and the invited', async () => {
    const [unknown, email] = [newEmail(), newEmail()];
    const id = await invite(await newTown(), email);
    for (const address of [unknown, ` ${email.toUpperCase()}`]) {
      expect(await nobody.json('/auth/mail-link', { email: address })).toEqual({});
    }
    await expect.poll(() => mail.lettersTo(email), { timeout: 10_000 }).toHaveLength(1);
    expect(mail.lettersTo(unknown)).toEqual([]);
    expect((await withCode(codeIn(mail.lettersTo(email)[0]))).user.id).toBe(id);
  });

  test('gives five links an hour, each for 15 minutes', async () => {
    const email = newEmail();
    await invite(await newTown(), email);
    const first = await mailedCode(email);
    for (const minutes of [2, 4, 6, 8, 10, 16]) {
      msAhead = minutes * 60_000;
      await mailedCode(email);
    }
    expect(mail.lettersTo(email)).toHaveLength(5);
    expect(await statusOf(nobody, '/auth/link', { code: first })).toBe(401);
  });
});

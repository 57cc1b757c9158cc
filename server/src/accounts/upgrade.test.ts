import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { standInStorage } from '../stand-in/storage';
import { connect, migrate } from '../storage/database';
import { newId, startStandIn, TestClient } from '../testing';
import { hashOf } from './secrets';

const [orgId, now] = [newId(), new Date().toISOString()];
const stamped = { orgId, seq: 0, version: 1, createdAt: now, createdBy: orgId, updatedAt: now };

/** A database as the first release left it. Each person's token, and their link's code, is their name. */
async function firstReleaseDatabase(people) {
  const connection = connect(await standInStorage.open(randomBytes(32)));
  await migrate(connection, '015-audit-filters');
  const add = (table, row) => connection.db.insertInto(table).values(row).execute();
  await add('counter', { orgId, epoch: 'a', position: 0, numbers: '{}' });
  await add('organisation', { ...stamped, id: orgId, name: 'Old Town', timeZone: 'UTC', currency: 'EUR' });
  for (const [name, { id, ...state }] of Object.entries(people)) {
    const person = { email: `${name}@example.org`, displayName: name };
    await add('user', {
      ...stamped,
      ...person,
      id,
      role: 'admin',
      unitIds: '[]',
      active: '1',
      joinedAt: now,
      ...state,
    });
    if (state.invitedAt) continue;
    await add('account', { ...person, id: name, subject: `stand-in:${person.email}`, orgId, userId: id });
    for (const table of ['session', 'signInLink']) {
      await add(table, { hash: hashOf(name), accountId: name, expiresAt: '2999-01-01T00:00:00.000Z' });
    }
  }
  return connection.engine;
}

test("the first release's sessions, links and invitations go on working, and a deactivated person's session does not", async () => {
  const people = {
    admin: { id: newId() },
    off: { id: newId(), active: '0' },
    left: { id: newId(), active: '0', leftAt: now },
    invited: { id: newId(), joinedAt: null, invitedAt: now },
  };
  const engine = await firstReleaseDatabase(people);
  vi.spyOn(standInStorage, 'open').mockResolvedValueOnce(engine);
  const server = await startStandIn();
  onTestFinished(() => server.stop());
  const [admin, off, left] = ['admin', 'off', 'left'].map((token) => new TestClient(server, token, {}));

  await admin.must(['user update', people.off.id, { active: true }]);
  expect((await off.request('/sync')).status).toBe(401);
  expect((await admin.request(`/users/${people.off.id}/link`, {})).status).toBe(409);
  expect((await admin.json('/auth/link', { code: 'admin' })).user.id).toBe(people.admin.id);
  expect((await left.request('/organisations', { name: 'New', firstUnit: 'Hall' })).status).toBe(200);
  for (const name of ['off', 'invited']) {
    expect((await TestClient.signIn(server, `${name}@example.org`)).user.id).toBe(people[name].id);
  }
});

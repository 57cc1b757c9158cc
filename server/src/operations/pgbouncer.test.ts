import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { foundTestTown, sheetUpload, TestClient } from '../testing';
import { openEventStream } from '../testing/event-stream';
import { TestInstallation } from '../testing/test-installation';
import { behindPgBouncer } from '../testing/test-pgbouncer';
import { suitePostgres } from '../testing/test-postgres';
import { restore } from './restore';

test.runIf(suitePostgres()).each(['session', 'transaction'])(
  'two servers behind PgBouncer in %s mode write, import, pass on events and sign-outs, and are restored',
  async (mode) => {
    const installation = await TestInstallation.make();
    const pool = async () =>
      (installation.env.DATABASE_URL = await behindPgBouncer(installation.env.DATABASE_URL, mode));
    await pool();
    const servers = await Promise.all([installation.serve(), installation.serve()]);
    const { admin } = await foundTestTown(servers[0]);
    const { db } = servers[0].services;
    const idleLimit = async (on) => (await sql`show idle_in_transaction_session_timeout`.execute(on)).rows;
    expect(await db.transaction().execute(idleLimit)).toEqual([{ idle_in_transaction_session_timeout: '2min' }]);
    await admin.json('/imports/assets', sheetUpload('Tag,Name,Unit\nT1,Piano,Unit A', { commit: true }));

    const visitor = await TestClient.signIn(servers[0], admin.user.email);
    const stream = await openEventStream(new TestClient(servers[1], visitor.token, visitor.user));
    const id = await admin.add('unit', { name: 'Unit C' });
    expect((await stream.next()).changes.unit).toMatchObject([{ id }]);
    await visitor.json('/auth/logout', {});
    await stream.ended;

    await Promise.all(servers.map((server) => server.stop()));
    await installation.loseData();
    await pool();
    await restore(installation.settings);
    const records = await new TestClient(await installation.serve(), admin.token, admin.user).records();
    expect([records.all('asset').length, records.get('unit', id).name]).toEqual([1, 'Unit C']);
  },
);

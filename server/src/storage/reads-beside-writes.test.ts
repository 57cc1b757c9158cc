import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from './database';
import type { Db } from './schema';
import { sqliteEngine } from './sqlite-engine';

const notesIn = async (db: Db) => (await sql`select note from notes order by note`.execute(db)).rows;

test('reads go on during a transaction, and while a write waits for another connection to the file', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'facility-maintenance-'));
  const key = randomBytes(32);
  const [ours, theirs] = [1, 2].map(() => connect(sqliteEngine(join(folder, 'records.db'), key)).db) as [Db, Db];
  onTestFinished(async () => {
    await Promise.all([ours.destroy(), theirs.destroy()]);
    rmSync(folder, { recursive: true });
  });
  await sql`create table notes (note text)`.execute(ours);

  let waiting: Promise<unknown> | undefined;
  await theirs.transaction().execute(async (trx) => {
    await sql`insert into notes values ('first')`.execute(trx);
    expect(await notesIn(theirs)).toEqual([]);
    waiting = sql`insert into notes values ('second')`.execute(ours);
    expect(await notesIn(ours)).toEqual([]);
  });
  await waiting;
  expect(await notesIn(ours)).toEqual([{ note: 'first' }, { note: 'second' }]);
});

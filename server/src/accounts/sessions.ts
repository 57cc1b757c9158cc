import { DAY_MS, type User } from '@fmm/core';
import { fromNow } from '../clock';
import { HttpError, unauthorised } from '../http/errors';
import { readUser } from '../read-records';
import type { Services } from '../services';
import type { AccountRow } from '../storage/schema';
import { hashOf, newSecret } from './secrets';

const SESSION_MS = 90 * DAY_MS;

export interface Person {
  account: AccountRow;
  /** Their record in the organisation that they belong to, if any. */
  user: User | undefined;
}

export interface Caller extends Person {
  sessionHash: string;
}

/** Throws for a deactivated person. One who has left simply has no organisation. */
export async function personFor(services: Services, account: AccountRow): Promise<Person> {
  if (!account.orgId || !account.userId) return { account, user: undefined };
  const user = await readUser(services, account.orgId, account.userId);
  if (!user || user.leftAt) return { account, user: undefined };
  if (!user.active || user.deletedAt)
    throw new HttpError(401, 'deactivated', 'Your access has been turned off. Ask an administrator.');
  return { account, user };
}

export async function startSession(services: Services, accountId: string): Promise<string> {
  const token = newSecret();
  await services.db
    .insertInto('session')
    .values({ hash: hashOf(token), accountId, expiresAt: fromNow(services, SESSION_MS) })
    .execute();
  return token;
}

export async function callerFor(services: Services, token: string): Promise<Caller> {
  const sessionHash = hashOf(token);
  const { db, statements } = services;
  const [row] = await statements.run(db, 'session', [sessionHash], () =>
    db
      .selectFrom('session')
      .innerJoin('account', 'account.id', 'session.accountId')
      .selectAll('account')
      .select('session.expiresAt')
      .where('session.hash', '=', sessionHash),
  );
  if (!row || row.expiresAt <= services.now()) throw unauthorised();
  const { expiresAt, ...account } = row;
  const { user } = await personFor(services, account);
  // A session in use is extended, at most once a day.
  if (expiresAt < fromNow(services, SESSION_MS - DAY_MS)) {
    await db
      .updateTable('session')
      .set({ expiresAt: fromNow(services, SESSION_MS) })
      .where('hash', '=', sessionHash)
      .execute()
      // On a full disk, people must still be able to read.
      .catch((error: unknown) => services.log.warn({ err: error }, 'A session could not be extended'));
  }
  return { account, user, sessionHash };
}

export async function endSession({ db, engine, feed }: Services, sessionHash: string): Promise<void> {
  await db.deleteFrom('session').where('hash', '=', sessionHash).execute();
  feed.disconnect(sessionHash);
  await engine.announce(db, { endedSession: sessionHash });
}

import { DAY_MS, toInstant, type User } from '@fmm/core';
import { HttpError, unauthorised } from '../http/errors';
import type { Services } from '../services';
import type { AccountRow } from '../storage/schema';
import { hashOf, newSecret } from './secrets';

const SESSION_DAYS = 90;

export interface Person {
  account: AccountRow;
  /** Their record in the organisation that they belong to, if any. */
  user: User | undefined;
}

export interface Caller extends Person {
  sessionHash: string;
}

const inDays = (services: Services, days: number): string => toInstant(Date.parse(services.now()) + days * DAY_MS);

/** Throws for a deactivated person. One who has left simply has no organisation. */
export async function personFor({ db, tables }: Services, account: AccountRow): Promise<Person> {
  if (!account.orgId || !account.userId) return { account, user: undefined };
  const [user] = (await tables.load(db, account.orgId, 'user', {
    field: 'id',
    values: [account.userId],
  })) as unknown as User[];
  if (!user || user.leftAt) return { account, user: undefined };
  if (!user.active || user.deletedAt)
    throw new HttpError(401, 'deactivated', 'Your access has been turned off. Ask an administrator.');
  return { account, user };
}

export async function startSession(services: Services, accountId: string): Promise<string> {
  const token = newSecret();
  await services.db
    .insertInto('session')
    .values({ hash: hashOf(token), accountId, expiresAt: inDays(services, SESSION_DAYS) })
    .execute();
  return token;
}

export async function callerFor(services: Services, token: string): Promise<Caller> {
  const sessionHash = hashOf(token);
  const row = await services.db
    .selectFrom('session')
    .innerJoin('account', 'account.id', 'session.accountId')
    .selectAll('account')
    .select('session.expiresAt')
    .where('session.hash', '=', sessionHash)
    .executeTakeFirst();
  if (!row || row.expiresAt <= services.now()) throw unauthorised();
  const { expiresAt, ...account } = row;
  const person = await personFor(services, account);
  // A session in use is extended, at most once a day.
  if (expiresAt < inDays(services, SESSION_DAYS - 1)) {
    await services.db
      .updateTable('session')
      .set({ expiresAt: inDays(services, SESSION_DAYS) })
      .where('hash', '=', sessionHash)
      .execute()
      // On a full disk, people must still be able to read.
      .catch((error: unknown) => services.log.warn({ err: error }, 'A session could not be extended'));
  }
  return { ...person, sessionHash };
}

export async function endSession({ db, engine, feed }: Services, sessionHash: string): Promise<void> {
  await db.deleteFrom('session').where('hash', '=', sessionHash).execute();
  feed.disconnect(sessionHash);
  await engine.announce(db, { endedSession: sessionHash });
}

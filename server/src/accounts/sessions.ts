import { coded, DAY_MS, type Message, type SignInWay, type User } from '@fmm/core';
import Bowser from 'bowser';
import { fromNow } from '../clock';
import { HttpError, unauthorised } from '../http/errors';
import { readUser } from '../read-records';
import type { Services } from '../services';
import type { SessionRow } from '../storage/schema';
import { memberKey } from './accounts';
import { hashOf, newSecret } from './secrets';

export const SESSION_MS = 90 * DAY_MS;

export interface Caller {
  sessionHash: string;
  /** Null for a link that opens one membership and nothing else. Whatever reaches further needs the account. */
  accountId: string | null;
  /** Their record in the organisation that the session is in, if any. */
  user: User | undefined;
}

/** How someone comes to sign in, for the list of their sessions and the audit log. */
export interface Arrival {
  way: SignInWay;
  userAgent?: string;
  /** The administrator who made the link. */
  madeBy?: string | null;
}

/** Ties a session or a link to this membership until its access next ends. */
export const tiedTo = (user: User) => ({ ...memberKey(user), deactivations: user.deactivations });

function deviceName(userAgent: string | undefined): string | null {
  if (!userAgent) return null;
  const { browser, os } = Bowser.parse(userAgent.slice(0, 300));
  return [browser.name?.slice(0, 40), os.name].filter(Boolean).join(', ') || null;
}

export async function startSession(
  services: Services,
  { accountId, user }: Omit<Caller, 'sessionHash'>,
  { way, userAgent }: Arrival,
): Promise<string> {
  const token = newSecret();
  await services.db
    .insertInto('session')
    .values({
      hash: hashOf(token),
      accountId,
      ...(user && tiedTo(user)),
      way,
      device: deviceName(userAgent),
      startedAt: services.now(),
      expiresAt: fromNow(services, SESSION_MS),
    })
    .execute();
  return token;
}

/** Why a session no longer works, if it doesn't. A device clears what it holds on any code but `unauthorised`. */
export function refusalOf(session: SessionRow, user: User | undefined, now: string): HttpError | undefined {
  const refusal = (code: string, message: Message) => new HttpError(401, code, message);
  if (user?.erasedAt) return refusal('erased', coded('session.erased', 'This account has been deleted'));
  if (user && !user.active && !user.leftAt)
    return refusal(
      'deactivated',
      coded('session.deactivated', 'Your access has been turned off. Ask an administrator.'),
    );
  // Someone who has left goes on to join or create another organisation, which takes an account.
  const outlived = user?.leftAt ? !session.accountId : user && user.deactivations !== session.deactivations;
  if (session.endedAt || outlived)
    return refusal('session_ended', coded('session.ended', 'This session has been ended'));
  if (session.expiresAt <= now || !(user || session.accountId)) return unauthorised();
  return undefined;
}

export const userInSession = async (services: Services, { orgId, userId }: SessionRow): Promise<User | undefined> =>
  orgId && userId ? readUser(services, orgId, userId) : undefined;

export const callerFor = (services: Services, token: string): Promise<Caller> => callerIn(services, hashOf(token));

export async function callerIn(services: Services, sessionHash: string): Promise<Caller> {
  const { db, statements } = services;
  const [session] = await statements.run(db, 'session', [sessionHash], () =>
    db.selectFrom('session').selectAll().where('hash', '=', sessionHash),
  );
  if (!session) throw unauthorised();
  const user = await userInSession(services, session);
  const refusal = refusalOf(session, user, services.now());
  if (refusal) throw refusal;
  // A session in use is extended, at most once a day.
  if (session.expiresAt < fromNow(services, SESSION_MS - DAY_MS)) {
    await db
      .updateTable('session')
      .set({ expiresAt: fromNow(services, SESSION_MS) })
      .where('hash', '=', sessionHash)
      .execute()
      // On a full disk, people must still be able to read.
      .catch((error: unknown) => services.log.warn({ err: error }, 'A session could not be extended'));
  }
  return { sessionHash, accountId: session.accountId, user: user?.leftAt ? undefined : user };
}

async function closeStreams({ db, engine, feed }: Services, sessions: { hash: string }[]): Promise<void> {
  for (const { hash } of sessions) {
    feed.disconnect(hash);
    await engine.announce(db, { endedSession: hash });
  }
}

/** For a device that signs itself out, and so has already cleared what it held. */
export async function deleteSession(services: Services, hash: string): Promise<void> {
  await closeStreams(
    services,
    await services.db.deleteFrom('session').where('hash', '=', hash).returning('hash').execute(),
  );
}

/** Ends sessions from afar. Their rows stay until they expire, so that each device learns why. */
export async function endSessions(services: Services, sessions: { hash: string }[]): Promise<void> {
  if (sessions.length === 0) return;
  const { db, engine, now } = services;
  const hashes = sessions.map(({ hash }) => hash);
  await db.updateTable('session').set({ endedAt: now() }).where(engine.isAnyOf('hash', hashes)).execute();
  await closeStreams(services, sessions);
}

/** Once someone has signed in with Google, no link but the operator's may hold their account or memberships open. */
export async function endLinkSessions(services: Services, accountId: string): Promise<void> {
  const byLink = services.db
    .selectFrom('session')
    .select('hash')
    .where('way', 'in', ['mail', 'admin', 'invitation'])
    .where('endedAt', 'is', null);
  const inMemberships = byLink
    .innerJoin('membership', (join) =>
      join.onRef('membership.orgId', '=', 'session.orgId').onRef('membership.userId', '=', 'session.userId'),
    )
    .where('membership.accountId', '=', accountId);
  await endSessions(services, [
    ...(await byLink.where('accountId', '=', accountId).execute()),
    ...(await inMemberships.execute()),
  ]);
}

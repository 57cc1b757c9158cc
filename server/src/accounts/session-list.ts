import { toInstant, type SessionSummary, type User } from '@fmm/core';
import type { Services } from '../services';
import type { SessionRow } from '../storage/schema';
import { memberKey } from './accounts';
import { hashOf } from './secrets';
import { endSessions, refusalOf, SESSION_MS, userInSession, type Caller } from './sessions';

/** The hash itself is enough to sign a device out, so lists show this instead. */
const idOf = ({ hash }: SessionRow): string => hashOf(hash).slice(0, 32);

async function working(services: Services, where: Partial<SessionRow>): Promise<SessionRow[]> {
  const sessions = await services.db
    .selectFrom('session')
    .selectAll()
    .where((eb) => eb.and(where))
    .where('endedAt', 'is', null)
    .orderBy('expiresAt', 'desc')
    .execute();
  const users = await Promise.all(sessions.map((session) => userInSession(services, session)));
  return sessions.filter((session, at) => !refusalOf(session, users[at], services.now()));
}

export const sessionsOfMember = (services: Services, user: User): Promise<SessionRow[]> =>
  working(services, memberKey(user));

/** A link that opens only a membership is shown none of the account's sessions. */
export async function ownSessions(services: Services, { accountId, user }: Caller): Promise<SessionRow[]> {
  const inMembership = user ? await sessionsOfMember(services, user) : [];
  const ofAccount = accountId ? await working(services, { accountId }) : [];
  return [...ofAccount, ...inMembership.filter((session) => session.accountId === null)];
}

export const summariesOf = (sessions: SessionRow[], { sessionHash }: Caller): SessionSummary[] =>
  sessions.map((session) => ({
    id: idOf(session),
    way: session.way,
    device: session.device,
    startedAt: session.startedAt,
    lastUsedAt: toInstant(Date.parse(session.expiresAt) - SESSION_MS),
    current: session.hash === sessionHash,
  }));

/** Ends those of the sessions that have one of these ids, and gives their number. */
export async function endChosen(services: Services, sessions: SessionRow[], ids: readonly string[]): Promise<number> {
  const chosen = sessions.filter((session) => ids.includes(idOf(session)));
  await endSessions(services, chosen);
  return chosen.length;
}

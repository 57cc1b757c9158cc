import type { SignInReply, User } from '@fmm/core';
import type { Services } from '../services';
import type { AccountRow } from '../storage/schema';
import { holderOf, usesGoogle } from './accounts';
import { auditSignIn } from './audit';
import { enter, enterByLink, googleOnly } from './entering';
import { membershipAlone, membershipOf } from './membership';
import { lastMembership, prospectsOf } from './prospects';
import { hashOf } from './secrets';
import { deleteSession, endLinkSessions, startSession, type Arrival } from './sessions';

/** A person with no organisation joins the one that waits for them, or that their link names. With several they pick. */
async function organisationAtSignIn(services: Services, account: AccountRow, named?: User): Promise<User | undefined> {
  const last = await lastMembership(services, account);
  if (last?.active) return last;
  const { open } = await prospectsOf(services, account);
  const [only, another] = open.filter(({ orgId }) => !named || orgId === named.orgId);
  return only && !another ? enter(services, account, only) : undefined;
}

export async function signIn(
  services: Services,
  account: AccountRow,
  arrival: Arrival = { way: 'google' },
  named?: User,
): Promise<SignInReply> {
  if (arrival.way === 'google') await endLinkSessions(services, account.id);
  const user = await organisationAtSignIn(services, account, named);
  if (user) await auditSignIn(services, user, arrival);
  const token = await startSession(services, { accountId: account.id, user }, arrival);
  return { token, ...(await membershipOf(services, account, user)) };
}

/** Starts a session that has this membership and no account. */
export async function signInToMembership(services: Services, member: User, arrival: Arrival): Promise<SignInReply> {
  const user = await enterByLink(services, member);
  const token = await startSession(services, { accountId: null, user }, arrival);
  // A sign-in with Google at this very moment would have missed the new session.
  if (usesGoogle(await holderOf(services.db, user))) {
    await deleteSession(services, hashOf(token));
    throw googleOnly(401);
  }
  await auditSignIn(services, user, arrival);
  return { token, ...(await membershipAlone(services, user)) };
}

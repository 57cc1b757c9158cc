import type { SignInReply, User } from '@fmm/core';
import { v7 as newId } from 'uuid';
import type { Services } from '../services';
import type { AccountRow } from '../storage/schema';
import type { Identity } from './google';
import { acceptInvitation, invitationsFor, membershipOf } from './membership';
import { personFor, startSession } from './sessions';

export async function accountFor({ db }: Services, { subject, email, displayName }: Identity): Promise<AccountRow> {
  const accounts = db.selectFrom('account').select('id');
  // Someone who has so far used sign-in links was invited under the address that Google now vouches for.
  const known =
    (await accounts.where('subject', '=', subject).executeTakeFirst()) ??
    (await accounts.where('subject', 'is', null).where('email', '=', email).executeTakeFirst());
  const query = known
    ? db.updateTable('account').set({ subject, email, displayName }).where('id', '=', known.id).returningAll()
    : db
        .insertInto('account')
        .values({
          id: newId(),
          subject,
          email,
          displayName: displayName ?? email.slice(0, Math.min(60, email.indexOf('@'))),
        })
        .onConflict((clash) => clash.column('subject').doUpdateSet({ email }))
        .returningAll();
  return query.executeTakeFirstOrThrow();
}

export async function auditSignIn({ db, now }: Services, user: User | undefined): Promise<void> {
  if (!user) return;
  const entry = {
    orgId: user.orgId,
    userId: user.id,
    entity: 'user',
    entityId: user.id,
    action: 'login',
    diff: '{}',
    at: now(),
  };
  await db.insertInto('auditEntry').values(entry).execute();
}

/** Starts a session. A person with no organisation and one invitation joins it; with several they pick. */
export async function signIn(services: Services, account: AccountRow): Promise<SignInReply> {
  let person = await personFor(services, account);
  const [invitation, another] = person.user ? [] : await invitationsFor(services, account);
  if (invitation && !another) person = await acceptInvitation(services, account, invitation);
  await auditSignIn(services, person.user);
  return { token: await startSession(services, account.id), ...(await membershipOf(services, person)) };
}

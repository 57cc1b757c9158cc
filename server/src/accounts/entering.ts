import { coded, SourceReader, type Intent, type User } from '@fmm/core';
import { HttpError, notFound } from '../http/errors';
import type { Services } from '../services';
import type { AccountRow } from '../storage/schema';
import { applyAll, systemActor } from '../sync/apply-ops';
import { writeTo, type Writer } from '../sync/writer';
import { holderOf, memberKey, usesGoogle } from './accounts';
import { endLinkSessions, tiedTo } from './sessions';

export const alreadyAMember = (): HttpError =>
  new HttpError(409, 'already_member', coded('account.alreadyMember', 'You already belong to an organisation'));

export const noLongerOpen = (): HttpError =>
  notFound(coded('account.invitationClosed', 'This invitation is no longer open'));

export const googleOnly = (status: 401 | 409): HttpError =>
  new HttpError(
    status,
    'uses_google',
    coded('account.usesGoogle', "This person signs in with Google, so a link can't open their account."),
  );

export async function userUnderLock(writer: Writer, id: string): Promise<User> {
  const user = await writer.read((source) => new SourceReader(source).get('user', id));
  if (!user) throw noLongerOpen();
  return user;
}

/** Makes an invited person a member, or reopens what they closed. Gives them as they then stand. */
async function admit(services: Services, writer: Writer, id: string, displayName?: string): Promise<User> {
  const { orgId, joinedAt, leftAt, active } = await userUnderLock(writer, id);
  // A device files unsent work under the user's id, and administrators choose ids, so none may serve twice.
  const twin = writer.trx.selectFrom('membership').select('orgId').where('userId', '=', id).where('orgId', '!=', orgId);
  if (!(active || leftAt) || (!joinedAt && (await twin.executeTakeFirst()))) throw noLongerOpen();
  const intents: Intent[] = [];
  if (!joinedAt) intents.push(['user join', id, { displayName }]);
  if (leftAt) intents.push(['organisation reopen', orgId, { userId: id }]);
  writer.onBehalfOf = id;
  await applyAll(writer, systemActor(orgId), intents, services.now());
  return userUnderLock(writer, id);
}

/**
 * Makes this the account's organisation. Its sessions that were in none follow, and so does the one that asks.
 * The others end, or a device would send one organisation's work to another.
 */
export async function bindAccount(
  { now }: Services,
  { trx }: Writer,
  account: AccountRow,
  user: User,
  sessionHash = '',
): Promise<void> {
  const key = memberKey(user);
  await trx
    .updateTable('account')
    .set({ orgId: null, userId: null })
    .where((eb) => eb.and(key))
    .where('id', '!=', account.id)
    .execute();
  const bound = await trx
    .updateTable('account')
    .set(key)
    .where('id', '=', account.id)
    // Another request may have given the account an organisation since it was read.
    .where('userId', account.userId ? '=' : 'is', account.userId)
    .returning('id')
    .executeTakeFirst();
  if (!bound) throw alreadyAMember();
  // From here on no link opens it, so only a request for deletion that already stands can be a link's.
  const held = { accountId: account.id, ...(usesGoogle(account) && !user.deletionRequestedAt && { linkUsedAt: null }) };
  await trx
    .insertInto('membership')
    .values({ ...key, ...held })
    .onConflict((clash) => clash.columns(['orgId', 'userId']).doUpdateSet(held))
    .execute();
  const sessions = trx.updateTable('session').where('accountId', '=', account.id);
  await sessions
    .set(tiedTo(user))
    .where((eb) => eb.or([eb('orgId', 'is', null), eb('hash', '=', sessionHash)]))
    .execute();
  await sessions.set({ endedAt: now() }).where('userId', '!=', user.id).execute();
}

/** Takes an account into a membership that the caller has found it may have. */
export async function enter(
  services: Services,
  account: AccountRow,
  chosen: User,
  sessionHash?: string,
): Promise<User> {
  const entered = await writeTo(services, chosen.orgId, async (writer) => {
    const holder = await holderOf(writer.trx, chosen);
    if (holder?.subject && holder.id !== account.id) throw noLongerOpen();
    const user = await admit(services, writer, chosen.id, account.displayName);
    await bindAccount(services, writer, account, user, sessionHash);
    return user;
  });
  if (usesGoogle(account)) await endLinkSessions(services, account.id);
  return entered;
}

/** Opens a membership for the bearer of a link. No account is made, read out or changed. */
export function enterByLink(services: Services, chosen: User): Promise<User> {
  return writeTo(services, chosen.orgId, async (writer) => {
    const user = await admit(services, writer, chosen.id);
    if (user.deactivations !== chosen.deactivations) throw noLongerOpen();
    const used = { linkUsedAt: services.now() };
    await writer.trx
      .insertInto('membership')
      .values({ ...memberKey(user), ...used })
      .onConflict((clash) => clash.columns(['orgId', 'userId']).doUpdateSet(used))
      .execute();
    return user;
  });
}

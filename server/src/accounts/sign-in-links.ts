import { emailKey, isOpenInvitation } from '@fmm/core';
import { v7 as newId } from 'uuid';
import { fromNow } from '../clock';
import { unauthorised } from '../http/errors';
import type { Services } from '../services';
import { SetupError } from '../settings';
import type { AccountRow } from '../storage/schema';
import { usersWithEmail } from './membership';
import { hashOf, newSecret } from './secrets';

export const LINK_MINUTES = 15;
/** Stands in the place of Google's `sub` for whoever runs the server. */
const OWNER_SUBJECT = 'local:owner';

async function ownerAccountId({ db }: Services): Promise<string> {
  const owner = await db
    .insertInto('account')
    .values({ id: newId(), subject: OWNER_SUBJECT, displayName: 'Owner' })
    .onConflict((clash) => clash.column('subject').doUpdateSet({ subject: OWNER_SUBJECT }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return owner.id;
}

async function memberAccountId(services: Services, email: string): Promise<string> {
  const users = await usersWithEmail(services, email);
  const member = users.find((user) => user.joinedAt && user.active);
  const invited = users.find((user) => isOpenInvitation(user, services.now()));
  const accounts = services.db.selectFrom('account').select('id');
  if (member)
    return (await accounts.where('orgId', '=', member.orgId).where('userId', '=', member.id).executeTakeFirstOrThrow())
      .id;
  if (!invited) throw new SetupError(`No active member or open invitation has the address ${email}.`);
  const known = await accounts.where('email', '=', email).executeTakeFirst();
  if (known) return known.id;
  const id = newId();
  await services.db.insertInto('account').values({ id, email, displayName: invited.displayName }).execute();
  return id;
}

/** A code that signs in the owner, or the member or invited person with this address, once. */
export async function makeSignInCode(services: Services, email?: string): Promise<string> {
  const accountId = await (email ? memberAccountId(services, emailKey(email)) : ownerAccountId(services));
  const code = newSecret();
  const expiresAt = fromNow(services, LINK_MINUTES * 60_000);
  await services.db
    .insertInto('signInLink')
    .values({ hash: hashOf(code), accountId, expiresAt })
    .execute();
  return code;
}

/** The code travels in the fragment, which browsers never send and proxies never log. */
export const signInLink = (origin: string, code: string): string => `${origin}/#code=${code}`;

export async function redeemSignInCode({ db, now }: Services, code: string): Promise<AccountRow> {
  const link = await db.deleteFrom('signInLink').where('hash', '=', hashOf(code)).returningAll().executeTakeFirst();
  if (!link || link.expiresAt <= now())
    throw unauthorised('This sign-in link has been used or has expired. Ask for a new one.');
  return db.selectFrom('account').selectAll().where('id', '=', link.accountId).executeTakeFirstOrThrow();
}

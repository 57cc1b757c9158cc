import {
  coded,
  DAY_MS,
  emailKey,
  INVITATION_DAYS,
  isAdmin,
  mayComeIn,
  type LinkWay,
  type SignInReply,
  type User,
} from '@fmm/core';
import { fromNow } from '../clock';
import { HttpError, unauthorised } from '../http/errors';
import { readUser } from '../read-records';
import type { Services } from '../services';
import { SetupError } from '../settings';
import type { AccountRow, SignInLinkRow } from '../storage/schema';
import {
  accountAt,
  accountsAt,
  holderOf,
  memberKey,
  ownerAccount,
  provesAddress,
  readAccount,
  usesGoogle,
} from './accounts';
import { googleOnly } from './entering';
import { usersWithEmail } from './prospects';
import { hashOf, newSecret } from './secrets';
import { tiedTo } from './sessions';
import { signIn, signInToMembership } from './sign-in';

export const LINK_MINUTES = 15;

const LIFE_MS: Record<LinkWay, number> = {
  operator: LINK_MINUTES * 60_000,
  mail: LINK_MINUTES * 60_000,
  admin: 3 * DAY_MS,
  invitation: INVITATION_DAYS * DAY_MS,
};

const SPENT = coded('signInLink.spent', 'This sign-in link has been used or has expired. Ask for a new one.');

/** The code travels in the fragment, which browsers never send and proxies never log. */
export const signInLink = (origin: string, code: string): string => `${origin}/#code=${code}`;

async function storeLink(services: Services, link: Partial<SignInLinkRow> & { way: LinkWay }) {
  const made = { code: newSecret(), expiresAt: fromNow(services, LIFE_MS[link.way]) };
  await services.db
    .insertInto('signInLink')
    .values({ ...link, hash: hashOf(made.code), expiresAt: made.expiresAt })
    .execute();
  return made;
}

async function accountForOperator(services: Services, email: string): Promise<AccountRow> {
  const users = (await usersWithEmail(services, email)).filter((user) => mayComeIn(user, services.now()));
  const holders = await Promise.all(users.map((user) => holderOf(services.db, user)));
  const member = holders.find((holder) => holder && provesAddress(holder)) ?? holders.find(Boolean);
  const account = member ?? (users[0] && (await accountAt(services, email, users[0].displayName)));
  if (!account) throw new SetupError(`No active member or open invitation has the address ${email}.`);
  return account;
}

/** The operator's code, which signs in the owner, or the member or invited person with this address, once. */
export async function makeSignInCode(services: Services, email?: string): Promise<string> {
  const account = await (email ? accountForOperator(services, emailKey(email)) : ownerAccount(services));
  return (await storeLink(services, { way: 'operator', accountId: account.id })).code;
}

/** A code for one membership. It replaces the last of its kind, unless anyone could have asked for it. */
export async function makeMemberCode(services: Services, user: User, way: Exclude<LinkWay, 'operator'>, by?: User) {
  if (way !== 'mail') {
    await services.db
      .deleteFrom('signInLink')
      .where((eb) => eb.and({ ...memberKey(user), way }))
      .execute();
  }
  return storeLink(services, { way, ...tiedTo(user), madeBy: by?.id });
}

/** Whether a link of this kind must leave the person to Google. A mailed one opens the address's whole account. */
export async function isLeftToGoogle({ db }: Services, user: User, way: LinkWay): Promise<boolean> {
  if (usesGoogle(await holderOf(db, user))) return true;
  return way === 'mail' && (await accountsAt(db, user.email ?? '')).some(usesGoogle);
}

const findLink = ({ db, now }: Services, code: string): Promise<SignInLinkRow | undefined> =>
  db
    .selectFrom('signInLink')
    .selectAll()
    .where('hash', '=', hashOf(code))
    .where('expiresAt', '>', now())
    .executeTakeFirst();

/** Gives true to the one request that may use the link. */
const spend = async ({ db }: Services, { hash }: SignInLinkRow): Promise<boolean> =>
  !!(await db.deleteFrom('signInLink').where('hash', '=', hash).returning('hash').executeTakeFirst());

/** Whom the link is for, if they have had access ever since it was made and its maker still is an administrator. */
async function memberIn(services: Services, link: SignInLinkRow): Promise<User | undefined> {
  const { orgId, userId, madeBy, deactivations } = link;
  if (!orgId || !userId) return undefined;
  const maker = madeBy && (await readUser(services, orgId, madeBy));
  if (madeBy && !(maker && maker.active && isAdmin(maker))) return undefined;
  const user = await readUser(services, orgId, userId);
  return user && user.deactivations === deactivations && mayComeIn(user, services.now()) ? user : undefined;
}

export async function signInWithCode(services: Services, code: string, userAgent?: string): Promise<SignInReply> {
  const link = await findLink(services, code);
  if (!link || !(await spend(services, link))) throw unauthorised(SPENT);
  const { way, accountId, madeBy } = link;
  const arrival = { way, userAgent, madeBy };
  const account = accountId && (await readAccount(services.db, accountId));
  if (account) return signIn(services, account, arrival);
  const user = await memberIn(services, link);
  if (!user) throw unauthorised(SPENT);
  if (await isLeftToGoogle(services, user, way)) throw googleOnly(401);
  if (way !== 'mail' || !user.email) return signInToMembership(services, user, arrival);
  return signIn(services, await accountAt(services, user.email, user.displayName), arrival, user);
}

/**
 * Spends a link on behalf of someone who is signed in under its address, and gives the one membership that
 * they may then take. The address stays unproved, since an administrator can make a link for any.
 */
export async function memberShownBy(services: Services, code: string, { email }: AccountRow): Promise<User> {
  const spent = new HttpError(404, 'not_found', SPENT);
  const link = await findLink(services, code);
  const user = link && (await memberIn(services, link));
  if (!link || !user) throw spent;
  if (!email || user.email !== email)
    throw new HttpError(
      403,
      'other_address',
      coded('signInLink.otherAddress', 'This link is for another address. Sign out to use it.'),
    );
  if (!(await spend(services, link))) throw spent;
  return user;
}

import { nameFromAddress, type User } from '@fmm/core';
import { v7 as newId } from 'uuid';
import type { Database } from '../storage/database';
import type { AccountRow, Db } from '../storage/schema';
import type { Identity } from './google';

/** Stands in the place of Google's `sub` for whoever runs the server. */
const OWNER_SUBJECT = 'local:owner';

export const isOwner = ({ subject }: AccountRow): boolean => subject === OWNER_SUBJECT;

export const usesGoogle = (account: AccountRow | undefined): boolean => !!account?.subject && !isOwner(account);

/** Google vouches for the address, or the account came from a link that only its holder could get. */
export const provesAddress = ({ subject, email, vouchedEmail }: AccountRow): boolean =>
  email !== null && (subject === null || vouchedEmail === email);

/** The columns by which sessions, links and accounts name a membership. */
export const memberKey = ({ orgId, id }: Pick<User, 'orgId' | 'id'>) => ({ orgId, userId: id });

export const readAccount = (db: Db, id: string): Promise<AccountRow | undefined> =>
  db.selectFrom('account').selectAll().where('id', '=', id).executeTakeFirst();

/** The account that this membership belongs to. One that only administrators' links have opened has none. */
export const holderOf = (db: Db, { orgId, id }: User): Promise<AccountRow | undefined> =>
  db
    .selectFrom('membership')
    .innerJoin('account', 'account.id', 'membership.accountId')
    .selectAll('account')
    .where('membership.orgId', '=', orgId)
    .where('membership.userId', '=', id)
    .executeTakeFirst();

/** The accounts that are known to hold this address, oldest first. */
export async function accountsAt(db: Db, email: string): Promise<AccountRow[]> {
  const accounts = await db.selectFrom('account').selectAll().where('email', '=', email).orderBy('id').execute();
  return accounts.filter(provesAddress);
}

/** The account of whoever has shown that they hold this address. It is made if there is none. */
export async function accountAt({ db }: Database, email: string, displayName: string): Promise<AccountRow> {
  const [known] = await accountsAt(db, email);
  return (
    known ??
    db.insertInto('account').values({ id: newId(), email, displayName }).returningAll().executeTakeFirstOrThrow()
  );
}

export const ownerAccount = ({ db }: Database): Promise<AccountRow> =>
  db
    .insertInto('account')
    .values({ id: newId(), subject: OWNER_SUBJECT, displayName: 'Owner' })
    .onConflict((clash) => clash.column('subject').doUpdateSet({ subject: OWNER_SUBJECT }))
    .returningAll()
    .executeTakeFirstOrThrow();

export async function accountFor({ db }: Database, identity: Identity): Promise<AccountRow> {
  const { subject, email, displayName, vouched } = identity;
  const address = { email, vouchedEmail: vouched ? email : null };
  const accounts = db.selectFrom('account').select('id');
  // Someone who has so far used sign-in links keeps their account, if Google vouches that the address is theirs.
  const known =
    (await accounts.where('subject', '=', subject).executeTakeFirst()) ??
    (vouched && (await accounts.where('subject', 'is', null).where('email', '=', email).executeTakeFirst()));
  const query = known
    ? db
        .updateTable('account')
        .set({ subject, ...address, displayName })
        .where('id', '=', known.id)
        .returningAll()
    : db
        .insertInto('account')
        .values({ id: newId(), subject, ...address, displayName: displayName ?? nameFromAddress(email) })
        .onConflict((clash) => clash.column('subject').doUpdateSet(address))
        .returningAll();
  return query.executeTakeFirstOrThrow();
}

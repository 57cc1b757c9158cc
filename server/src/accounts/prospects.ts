import { mayComeIn, mayReopen, type Organisation, type User } from '@fmm/core';
import { readUser } from '../read-records';
import type { Services } from '../services';
import type { AccountRow } from '../storage/schema';
import { holderOf, provesAddress } from './accounts';

export async function usersWithEmail({ db, tables }: Services, email: string | null): Promise<User[]> {
  const rows = email ? await tables.select(db, 'user').where('email', '=', email).orderBy('createdAt').execute() : [];
  return tables.toRecords('user', rows) as unknown as User[];
}

export async function organisationOf({ db, tables }: Services, orgId: string): Promise<Organisation> {
  return (await tables.load(db, orgId, 'organisation'))[0] as unknown as Organisation;
}

/** Every membership that the account has or has had. */
export async function membershipsOf(services: Services, accountId: string): Promise<User[]> {
  const rows = await services.db.selectFrom('membership').selectAll().where('accountId', '=', accountId).execute();
  const users = await Promise.all(rows.map(({ orgId, userId }) => readUser(services, orgId, userId)));
  return users.filter((user) => user !== undefined);
}

/** The membership that the account entered last, whether or not it still gives access. */
export const lastMembership = async (services: Services, { orgId, userId }: AccountRow): Promise<User | undefined> =>
  orgId && userId ? readUser(services, orgId, userId) : undefined;

export interface Prospects {
  /** Invitations, and memberships with access. */
  open: User[];
  /** The account's own, in organisations that it closed. */
  closed: User[];
  /** More wait at its address, which it has not proved. */
  needsLink: boolean;
}

/** Where an account may go. What someone has entered with Google is theirs alone, whoever holds the address later. */
export async function prospectsOf(services: Services, account: AccountRow): Promise<Prospects> {
  const atAddress: User[] = [];
  for (const user of await usersWithEmail(services, account.email)) {
    const holder = await holderOf(services.db, user);
    if (!holder?.subject && holder?.id !== account.id) atAddress.push(user);
  }
  const proven = provesAddress(account);
  const theirs = [...(await membershipsOf(services, account.id)), ...(proven ? atAddress : [])];
  const isOpen = (user: User) => mayComeIn(user, services.now());
  const closed: User[] = [];
  for (const user of theirs) {
    if (user.leftAt && mayReopen(await organisationOf(services, user.orgId), user)) closed.push(user);
  }
  return { open: theirs.filter(isOpen), closed, needsLink: !proven && atAddress.some(isOpen) };
}

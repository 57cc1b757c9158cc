import { isOpenInvitation, type Membership, type newOrganisationSchema, type Organisation, type User } from '@fmm/core';
import { randomBytes } from 'node:crypto';
import { v7 as newId } from 'uuid';
import type { InferType } from 'yup';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import type { AccountRow } from '../storage/schema';
import { applyAll, systemActor } from '../sync/apply-ops';
import { Writer, writeTo } from '../sync/writer';
import { personFor, type Person } from './sessions';

export const newEpoch = (): string => randomBytes(6).toString('hex');

export const alreadyAMember = (): HttpError =>
  new HttpError(409, 'already_member', 'You already belong to an organisation');

export async function usersWithEmail({ db, tables }: Services, email: string | null): Promise<User[]> {
  const rows = email ? await tables.select(db, 'user').where('email', '=', email).execute() : [];
  return tables.toRecords('user', rows) as unknown as User[];
}

export async function invitationsFor(services: Services, account: AccountRow): Promise<User[]> {
  return (await usersWithEmail(services, account.email)).filter((user) => isOpenInvitation(user, services.now()));
}

export async function organisationOf({ db, tables }: Services, orgId: string): Promise<Organisation> {
  return (await tables.load(db, orgId, 'organisation'))[0] as unknown as Organisation;
}

export async function membershipOf(services: Services, { account, user }: Person): Promise<Membership> {
  if (user) return { user, organisation: await organisationOf(services, user.orgId), invitations: [] };
  const invitations: Membership['invitations'] = [];
  for (const { id, orgId, role } of await invitationsFor(services, account)) {
    invitations.push({ id, orgId, role, organisationName: (await organisationOf(services, orgId)).name });
  }
  const { id, email, displayName } = account;
  return { user: { id, orgId: null, email, displayName, role: null, unitIds: [] }, organisation: null, invitations };
}

/** Fails if another request has given the account an organisation since it was read. */
async function bindAccount({ trx, counter }: Writer, account: AccountRow, userId: string): Promise<AccountRow> {
  const bound = await trx
    .updateTable('account')
    .set({ orgId: counter.orgId, userId })
    .where('id', '=', account.id)
    .where('userId', account.userId ? '=' : 'is', account.userId)
    .returningAll()
    .executeTakeFirst();
  if (!bound) throw alreadyAMember();
  return bound;
}

export async function acceptInvitation(services: Services, account: AccountRow, invitation: User): Promise<Person> {
  const bound = await writeTo(services, invitation.orgId, async (writer) => {
    writer.onBehalfOf = invitation.id;
    const join = ['user join', invitation.id, { displayName: account.displayName }] as const;
    await applyAll(writer, systemActor(invitation.orgId), [join], services.now());
    return bindAccount(writer, account, invitation.id);
  });
  return personFor(services, bound);
}

export async function foundOrganisation(
  services: Services,
  account: AccountRow,
  details: InferType<typeof newOrganisationSchema>,
) {
  const [orgId, unitId, founderId] = [newId(), newId(), newId()];
  const founding = { ...details, unitId, founderId, founderName: account.displayName, founderEmail: account.email };
  const bound = await services.db.transaction().execute(async (trx) => {
    const counter = { orgId, epoch: newEpoch(), position: 0, numbers: '{}' };
    await trx.insertInto('counter').values(counter).execute();
    const writer = new Writer(services, trx, counter);
    writer.onBehalfOf = founderId;
    await applyAll(writer, systemActor(orgId), [['organisation create', orgId, founding]], services.now());
    return bindAccount(writer, account, founderId);
  });
  const [unit] = await services.tables.load(services.db, orgId, 'unit');
  return { person: await personFor(services, bound), unit };
}

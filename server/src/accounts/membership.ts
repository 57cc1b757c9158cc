import { coded, type Invitation, type Membership, type newOrganisationSchema, type User } from '@fmm/core';
import { randomBytes } from 'node:crypto';
import { v7 as newId } from 'uuid';
import type { InferType } from 'yup';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import type { AccountRow } from '../storage/schema';
import { applyAll, systemActor } from '../sync/apply-ops';
import { Writer } from '../sync/writer';
import { isOwner } from './accounts';
import { bindAccount, userUnderLock } from './entering';
import { lastMembership, organisationOf, prospectsOf } from './prospects';

export { organisationOf };

export const newEpoch = (): string => randomBytes(6).toString('hex');

/** With sign-up closed, only the owner founds organisations, once the server has its first. */
async function mayFound({ db, settings }: Services, account: AccountRow): Promise<boolean> {
  if (settings.signUpOpen || isOwner(account)) return true;
  return !(await db.selectFrom('counter').select('orgId').limit(1).executeTakeFirst());
}

function asInvitations(services: Services, users: User[]): Promise<Invitation[]> {
  return Promise.all(
    users.map(async ({ id, orgId, role }) => {
      const { name } = await organisationOf(services, orgId);
      return { id, orgId, role, organisationName: name };
    }),
  );
}

/** All that a link without an account is told: its own membership. */
export async function membershipAlone(services: Services, user: User): Promise<Membership> {
  const nothingElse = { invitations: [], closed: [], needsLink: false, deactivatedIn: null, mayCreate: false };
  return { user, organisation: await organisationOf(services, user.orgId), ...nothingElse };
}

export async function membershipOf(
  services: Services,
  account: AccountRow,
  user: User | undefined,
): Promise<Membership> {
  const { open, closed, needsLink } = await prospectsOf(services, account);
  const others = open.filter(({ orgId }) => orgId !== user?.orgId);
  const elsewhere = {
    invitations: await asInvitations(services, others),
    closed: await asInvitations(services, closed),
    needsLink,
  };
  if (user) return { ...(await membershipAlone(services, user)), ...elsewhere };
  const last = await lastMembership(services, account);
  const { id, email, displayName } = account;
  return {
    user: { id, orgId: null, email, displayName, role: null, unitIds: [] },
    organisation: null,
    ...elsewhere,
    deactivatedIn: last && !last.active && !last.leftAt ? (await organisationOf(services, last.orgId)).name : null,
    mayCreate: await mayFound(services, account),
  };
}

export async function foundOrganisation(
  services: Services,
  account: AccountRow,
  details: InferType<typeof newOrganisationSchema>,
  sessionHash?: string,
) {
  if (!(await mayFound(services, account)))
    throw new HttpError(
      403,
      'sign_up_closed',
      coded('account.signUpClosed', 'This server takes no new organisations. Ask for an invitation.'),
    );
  const [orgId, unitId, founderId] = [newId(), newId(), newId()];
  const founding = { ...details, unitId, founderId, founderName: account.displayName, founderEmail: account.email };
  const user = await services.db.transaction().execute(async (trx) => {
    const counter = { orgId, epoch: newEpoch(), position: 0, numbers: '{}' };
    await trx.insertInto('counter').values(counter).execute();
    const writer = new Writer(services, trx, counter);
    writer.onBehalfOf = founderId;
    await applyAll(writer, systemActor(orgId), [['organisation create', orgId, founding]], services.now());
    const founder = await userUnderLock(writer, founderId);
    await bindAccount(services, writer, account, founder, sessionHash);
    return founder;
  });
  const [unit] = await services.tables.load(services.db, orgId, 'unit');
  return { user, unit };
}

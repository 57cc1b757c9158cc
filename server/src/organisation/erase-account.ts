import { DELETED_USER, type User } from '@fmm/core';
import { memberKey } from '../accounts/accounts';
import { membershipsOf, usersWithEmail } from '../accounts/prospects';
import type { Services } from '../services';
import { termsOf } from '../storage/terms';
import { applyAll, systemActor } from '../sync/apply-ops';
import type { Answer } from '../sync/run-batch';
import { writeTo, type Writer } from '../sync/writer';

/** Answers are kept for ops that may be sent again, and some name the person who got there first. */
async function takeNameFromAnswers({ trx }: Writer, { orgId, displayName }: User): Promise<void> {
  const inOrganisation = trx.selectFrom('answeredOp').selectAll().where('userTerm', 'in', termsOf(trx, orgId));
  for (const row of await inOrganisation.where('answer', 'is not', null).execute()) {
    const told = JSON.parse(row.answer as string) as Answer;
    if (!told.reason?.includes(displayName) && !told.notice?.includes(displayName)) continue;
    const [reason, notice] = [told.reason, told.notice].map((text) => text?.replaceAll(displayName, DELETED_USER));
    await trx
      .updateTable('answeredOp')
      .set({ answer: JSON.stringify({ ...told, reason, notice }) })
      .where((eb) => eb.and({ userTerm: row.userTerm, opId: row.opId }))
      .execute();
  }
}

/** Erases one organisation's record of a person. Gives the row that tied it to their account, if there was one. */
function eraseMembership(services: Services, user: User, by?: User) {
  const key = memberKey(user);
  return writeTo(services, user.orgId, async (writer) => {
    const { trx } = writer;
    await applyAll(writer, systemActor(user.orgId), [['user erase', user.id, { byUserId: by?.id }]], services.now());
    await takeNameFromAnswers(writer, user);
    // The sessions stay, with nothing of the person, so that each device learns to clear itself.
    await trx
      .updateTable('session')
      .set({ accountId: null, device: null })
      .where((eb) => eb.and(key))
      .execute();
    await trx
      .deleteFrom('signInLink')
      .where((eb) => eb.and(key))
      .execute();
    return trx
      .deleteFrom('membership')
      .where((eb) => eb.and(key))
      .returningAll()
      .executeTakeFirst();
  });
}

const deleteAccount = ({ db }: Services, id: string) => db.deleteFrom('account').where('id', '=', id).execute();

/** At the person's own wish: their account goes, and their name in every organisation that they have left. */
export async function eraseOwnAccount(services: Services, accountId: string): Promise<void> {
  for (const user of await membershipsOf(services, accountId)) if (user.leftAt) await eraseMembership(services, user);
  await deleteAccount(services, accountId);
}

/**
 * Removes a person's name and address from this organisation, with their earlier memberships of it. That reaches
 * other organisations only if the person asked, and no administrator's link could have asked in their name.
 */
export async function eraseAccount(services: Services, admin: User, user: User): Promise<void> {
  const tie = await eraseMembership(services, user, admin);
  for (const earlier of await usersWithEmail(services, user.email)) {
    if (earlier.leftAt && earlier.orgId === admin.orgId) await eraseMembership(services, earlier, admin);
  }
  if (!tie?.accountId) return;
  const elsewhere = await membershipsOf(services, tie.accountId);
  const askedThemselves = user.deletionRequestedAt && !tie.linkUsedAt;
  if (askedThemselves && !elsewhere.some(({ active }) => active)) await eraseOwnAccount(services, tie.accountId);
  else if (elsewhere.length === 0) await deleteAccount(services, tie.accountId);
}

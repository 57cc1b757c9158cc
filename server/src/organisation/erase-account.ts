import { DELETED_USER, SourceReader, type User } from '@fmm/core';
import { usersWithEmail } from '../accounts/membership';
import { notFound } from '../http/errors';
import type { Services } from '../services';
import { applyAll, systemActor } from '../sync/apply-ops';
import type { Answer } from '../sync/run-batch';
import { writeTo, type Writer } from '../sync/writer';

/** Answers are kept for ops that may be sent again, and some name the person who got there first. */
async function takeNameFromAnswers({ trx }: Writer, { orgId, displayName }: User): Promise<void> {
  const inOrganisation = trx.selectFrom('answeredOp').selectAll().where('orgId', '=', orgId);
  for (const row of await inOrganisation.where('answer', 'is not', null).execute()) {
    const told = JSON.parse(row.answer as string) as Answer;
    if (!told.reason?.includes(displayName) && !told.notice?.includes(displayName)) continue;
    const [reason, notice] = [told.reason, told.notice].map((text) => text?.replaceAll(displayName, DELETED_USER));
    await trx
      .updateTable('answeredOp')
      .set({ answer: JSON.stringify({ ...told, reason, notice }) })
      .where((eb) => eb.and({ orgId, userId: row.userId, opId: row.opId }))
      .execute();
  }
}

function eraseMembership(services: Services, orgId: string, userId: string, byUserId?: string) {
  return writeTo(services, orgId, async (writer) => {
    const user = await writer.read((source) => new SourceReader(source).get('user', userId));
    if (!user) throw notFound('User not found');
    await applyAll(writer, systemActor(orgId), [['user erase', userId, { byUserId }]], services.now());
    await takeNameFromAnswers(writer, user);
    // Sessions and sign-in links go with the account. One that has since joined elsewhere is not matched.
    const account = await writer.trx
      .deleteFrom('account')
      .where((eb) => eb.and({ orgId, userId }))
      .returning('email')
      .executeTakeFirst();
    return { user, accountEmail: account?.email ?? null };
  });
}

/**
 * Removes a person's name, address and Google identity. Their earlier memberships are erased too:
 * in this organisation always, and in others only if they asked for the deletion themselves.
 */
export async function eraseAccount(services: Services, admin: User, userId: string): Promise<void> {
  const { user, accountEmail } = await eraseMembership(services, admin.orgId, userId, admin.id);
  for (const email of new Set([user.email, accountEmail])) {
    for (const { id, orgId, leftAt } of await usersWithEmail(services, email)) {
      if (!leftAt) continue;
      if (orgId === admin.orgId) await eraseMembership(services, orgId, id, admin.id);
      else if (user.deletionRequestedAt) await eraseMembership(services, orgId, id);
    }
  }
}

import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { phrase } from '../../language/message';
import { ADMINS, isAdmin, ROLES, SERVER_ONLY } from '../../records/roles';
import type { Reader } from '../../records/types';
import * as field from '../../values/fields';
import type { Organisation, User } from './model';
import { dropInvitation, keepAnAdmin, mayComeIn, withoutAccess } from './users';

export const isOnlyMember = (db: Reader, id: string): boolean =>
  db.all('user').every((user) => user.id === id || !(user.active && user.joinedAt));

/** Whether this is the person whose leaving closed the organisation. */
export const mayReopen = ({ closedAt }: Organisation, user: User): boolean =>
  closedAt !== null && user.leftAt === closedAt && isAdmin(user) && !user.erasedAt;

function dropInvitations(ctx: Context): void {
  for (const { id, joinedAt } of ctx.all('user')) if (!joinedAt) dropInvitation(ctx, id);
}

/** After someone has gone: an organisation that nobody can enter closes, and any other needs an administrator. */
export function closeOrKeepAnAdmin(ctx: Context): void {
  if (ctx.all('user').some((user) => mayComeIn(user, ctx.now))) return keepAnAdmin(ctx);
  const { id, closedAt } = ctx.organisation;
  dropInvitations(ctx);
  ctx.update('organisation', id, { closedAt: closedAt ?? ctx.now });
}

function leave(ctx: Context): void {
  const { id } = ctx.actor;
  ctx.update('user', id, { ...withoutAccess(ctx.need('user', id)), leftAt: ctx.now });
  closeOrKeepAnAdmin(ctx);
}

/**
 * Ends the sender's own membership. The only member's leaving closes the organisation, and is refused while invitations
 * are open.
 */
export const leaveOrganisation = command({
  act: phrase('leave the organisation'),
  roles: ROLES,
  payload: field.nothing(),
  run(ctx, id) {
    if (id !== ctx.actor.id) reject('user.leavesOnlySelf', 'Only a person can take themselves out of an organisation');
    leave(ctx);
  },
});

/**
 * Lets the only member close the organisation, which withdraws its invitations. Its records are kept, and
 * `POST /auth/join` reopens it.
 */
export const closeOrganisation = command({
  act: phrase('close the organisation'),
  roles: ADMINS,
  payload: field.nothing(),
  run(ctx, id) {
    ctx.need('organisation', id);
    if (!isOnlyMember(ctx, ctx.actor.id))
      reject('organisation.notLastMember', 'An organisation can be closed only by its last member');
    dropInvitations(ctx);
    leave(ctx);
  },
});

export const reopenOrganisation = command({
  act: phrase('reopen an organisation'),
  roles: SERVER_ONLY,
  payload: field.shape({ userId: field.id('Administrator').required() }),
  run(ctx, id, { userId }) {
    if (!mayReopen(ctx.need('organisation', id), ctx.need('user', userId)))
      reject('organisation.notItsCloser', 'Only the person who closed an organisation can reopen it');
    ctx.update('organisation', id, { closedAt: null });
    ctx.update('user', userId, { active: true, leftAt: null });
  },
});

import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { t } from '../../language/translate';
import { ADMINS, ROLE_NAMES, ROLES, SERVER_ONLY } from '../../records/roles';
import { DAY_MS, type Instant } from '../../values/dates';
import * as field from '../../values/fields';
import { DELETED_USER, NO_PREFERENCES, type User } from './model';

export const INVITATION_DAYS = 30;

export const emailKey = (email: string): string => email.trim().toLowerCase();

export const isOpenInvitation = (user: User, now: Instant): boolean =>
  user.active &&
  !user.deletedAt &&
  !user.joinedAt &&
  Date.parse(now) - Date.parse(user.invitedAt ?? '') < INVITATION_DAYS * DAY_MS;

/** A member with access, or someone who would become one by signing in. */
export const mayComeIn = (user: User, now: Instant): boolean =>
  user.joinedAt ? user.active && !user.deletedAt : isOpenInvitation(user, now);

/** What someone is called until they, or an administrator, give a name. */
export const nameFromAddress = (email: string): string => email.slice(0, Math.min(60, email.indexOf('@')));

export type Standing = 'active' | 'invited' | 'expired' | 'deactivated' | 'left' | 'erased';

export function standingOf(user: User, now: Instant): Standing {
  if (user.erasedAt) return 'erased';
  if (user.leftAt) return 'left';
  if (!user.active) return 'deactivated';
  if (user.joinedAt) return 'active';
  return isOpenInvitation(user, now) ? 'invited' : 'expired';
}

const accessFields = { role: field.choice('Role', ROLES), unitIds: field.ids('Units', 2000) };

export const withoutAccess = ({ active, deactivations }: User) => ({
  active: false,
  deactivations: deactivations + Number(active),
});

export const emailField = field.text('E-mail', 254).matches(/^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/, {
  message: coded('user.badEmail', 'E-mail must be an address such as name@example.org'),
});

export function keepAnAdmin(ctx: Context): void {
  const hasAdmin = ctx.find('user', 'role', 'admin').some((user) => user.active && user.joinedAt);
  if (!hasAdmin) reject('user.lastAdmin', 'An organisation must keep one active administrator');
}

/**
 * Invites a person. The invitation is a `user` whose `joinedAt` is null, and it expires after 30 days.
 * @param unitIds The units that a technician or driver works in. The other roles see all units.
 */
export const inviteUser = command({
  act: phrase('invite someone'),
  roles: ADMINS,
  payload: field.shape({
    email: emailField.required(),
    displayName: field.filledText('Name').nullable(),
    role: accessFields.role.required(),
    unitIds: accessFields.unitIds,
  }),
  run(ctx, id, { email, displayName, role, unitIds = [] }) {
    const address = emailKey(email);
    const known = ctx.find('user', 'email', address).some((user) => !user.leftAt);
    if (known) reject('user.addressTaken', 'That address already belongs to a member or an invitation here');
    ctx.needAll('unit', unitIds);
    ctx.create('user', id, {
      email: address,
      displayName: displayName?.trim() ?? nameFromAddress(address),
      ...NO_PREFERENCES,
      role,
      unitIds: [...new Set(unitIds)],
      active: true,
      deactivations: 0,
      invitedAt: ctx.now,
      joinedAt: null,
      leftAt: null,
      deletionRequestedAt: null,
      erasedAt: null,
    });
  },
});

/**
 * Changes a person's role, units, name or access. An organisation always keeps one active administrator.
 * @param active False takes them off their unfinished orders, and ends their sessions, links and calendar feed.
 */
export const updateUser = command({
  act: phrase('change a user'),
  roles: ADMINS,
  payload: field.shape({ ...accessFields, displayName: field.filledText('Name'), active: field.flag('Active') }),
  run(ctx, id, changes) {
    const user = ctx.need('user', id);
    if (user.leftAt) reject('user.hasLeft', 'This person has left. Invite them again to bring them back.');
    ctx.needAll('unit', changes.unitIds ?? []);
    const { displayName, unitIds } = changes;
    ctx.update('user', id, {
      ...changes,
      ...(changes.active === false && withoutAccess(user)),
      displayName: displayName?.trim(),
      unitIds: unitIds && [...new Set(unitIds)],
    });
    keepAnAdmin(ctx);
  },
  doubt: (ctx, id, { role }) =>
    id === ctx.actor.id && role && role !== ctx.actor.role
      ? t('You are changing your own role to {role}. Only another administrator can change it back.', {
          role: ROLE_NAMES[role],
        })
      : null,
});

function checkInvitation(ctx: Context, id: string): void {
  if (ctx.need('user', id).joinedAt)
    reject('user.hasJoined', 'This person has joined. Deactivate them to end their access.');
}

/** Gives an invitation 30 more days. */
export const renewInvitation = command({
  act: phrase('renew an invitation'),
  roles: ADMINS,
  payload: field.nothing(),
  run(ctx, id) {
    checkInvitation(ctx, id);
    ctx.update('user', id, { invitedAt: ctx.now, active: true });
  },
});

export function dropInvitation(ctx: Context, id: string): void {
  ctx.update('user', id, { email: null, displayName: DELETED_USER, active: false }, { action: 'delete' });
  ctx.remove('user', id);
}

/** Withdraws an invitation. For a member, set `active` to false instead. */
export const withdrawInvitation = command({
  act: phrase('withdraw an invitation'),
  roles: ADMINS,
  payload: field.nothing(),
  run(ctx, id) {
    checkInvitation(ctx, id);
    dropInvitation(ctx, id);
  },
});

export const joinOrganisation = command({
  act: phrase('accept an invitation'),
  roles: SERVER_ONLY,
  payload: field.shape({ displayName: field.filledText('Name') }),
  run(ctx, id, { displayName }) {
    const user = ctx.need('user', id);
    if (!isOpenInvitation(user, ctx.now)) reject('user.invitationClosed', 'This invitation is no longer open');
    const unnamed = user.displayName === nameFromAddress(user.email ?? '');
    ctx.update('user', id, { displayName: unnamed ? displayName : undefined, joinedAt: ctx.now });
  },
});

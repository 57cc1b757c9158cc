import { command } from '../commands/command';
import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import { DAY_MS, type Instant } from '../values/dates';
import * as field from '../values/fields';
import { ADMINS, DELETED_USER, ROLES, SERVER_ONLY, type User } from './model';

const INVITATION_DAYS = 30;

export const emailKey = (email: string): string => email.trim().toLowerCase();

export const isOpenInvitation = (user: User, now: Instant): boolean =>
  user.active &&
  !user.deletedAt &&
  !user.joinedAt &&
  Date.parse(now) - Date.parse(user.invitedAt ?? '') < INVITATION_DAYS * DAY_MS;

export type Standing = 'active' | 'invited' | 'expired' | 'deactivated' | 'left' | 'erased';

export function standingOf(user: User, now: Instant): Standing {
  if (user.erasedAt) return 'erased';
  if (user.leftAt) return 'left';
  if (!user.active) return 'deactivated';
  if (user.joinedAt) return 'active';
  return isOpenInvitation(user, now) ? 'invited' : 'expired';
}

/** What an invitation says, whether it is shared or mailed. Its link grants nothing by itself. */
export const invitationText = (organisationName: string, email: string | null, link: string): string =>
  `You are invited to join ${organisationName} in Facility Maintenance. ` +
  `Within ${INVITATION_DAYS} days, sign in with the Google account of ${email} at ${link}`;

const accessFields = { role: field.choice('Role', ROLES), unitIds: field.ids('Units', 2000) };

export function keepAnAdmin(ctx: Context): void {
  const hasAdmin = ctx.find('user', 'role', 'admin').some((user) => user.active && user.joinedAt);
  if (!hasAdmin) reject('An organisation must keep one active administrator');
}

export const inviteUser = command({
  act: 'invite someone',
  roles: ADMINS,
  payload: field.shape({
    email: field
      .text('E-mail', 254)
      .matches(/^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/, 'E-mail must be an address such as name@example.org')
      .required(),
    displayName: field.filledText('Name').nullable(),
    role: accessFields.role.required(),
    unitIds: accessFields.unitIds,
  }),
  run(ctx, id, { email, displayName, role, unitIds = [] }) {
    const address = emailKey(email);
    const known = ctx.find('user', 'email', address).some((user) => !user.leftAt);
    if (known) reject('That address already belongs to a member or an invitation here');
    ctx.needAll('unit', unitIds);
    ctx.create('user', id, {
      email: address,
      displayName: displayName?.trim() ?? address.slice(0, Math.min(60, address.indexOf('@'))),
      role,
      unitIds: [...new Set(unitIds)],
      active: true,
      invitedAt: ctx.now,
      joinedAt: null,
      leftAt: null,
      deletionRequestedAt: null,
      erasedAt: null,
    });
  },
});

export const updateUser = command({
  act: 'change a user',
  roles: ADMINS,
  payload: field.shape({ ...accessFields, displayName: field.filledText('Name'), active: field.flag('Active') }),
  run(ctx, id, changes) {
    if (ctx.need('user', id).leftAt) reject('This person has left. Invite them again to bring them back.');
    ctx.needAll('unit', changes.unitIds ?? []);
    const { displayName, unitIds } = changes;
    ctx.update('user', id, { ...changes, displayName: displayName?.trim(), unitIds: unitIds && [...new Set(unitIds)] });
    keepAnAdmin(ctx);
  },
});

function checkInvitation(ctx: Context, id: string): void {
  if (ctx.need('user', id).joinedAt) reject('This person has joined. Deactivate them to end their access.');
}

export const renewInvitation = command({
  act: 'renew an invitation',
  roles: ADMINS,
  payload: field.nothing(),
  run(ctx, id) {
    checkInvitation(ctx, id);
    ctx.update('user', id, { invitedAt: ctx.now, active: true });
  },
});

export const withdrawInvitation = command({
  act: 'withdraw an invitation',
  roles: ADMINS,
  payload: field.nothing(),
  run(ctx, id) {
    checkInvitation(ctx, id);
    ctx.update('user', id, { email: null, displayName: DELETED_USER, active: false }, { action: 'delete' });
    ctx.remove('user', id);
  },
});

export const joinOrganisation = command({
  act: 'accept an invitation',
  roles: SERVER_ONLY,
  payload: field.shape({ displayName: field.filledText('Name') }),
  run(ctx, id, { displayName }) {
    if (!isOpenInvitation(ctx.need('user', id), ctx.now)) reject('This invitation is no longer open');
    ctx.update('user', id, { displayName, joinedAt: ctx.now });
  },
});

export const leaveOrganisation = command({
  act: 'leave the organisation',
  roles: ROLES,
  payload: field.nothing(),
  run(ctx, id) {
    if (id !== ctx.actor.id) reject('Only a person can take themselves out of an organisation');
    ctx.update('user', id, { active: false, leftAt: ctx.now });
    keepAnAdmin(ctx);
  },
});

import { command } from '../commands/command';
import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import { DAY_MS, type Instant } from '../values/dates';
import * as field from '../values/fields';
import { ADMINS, ROLES, SERVER_ONLY, type User } from './model';

export const INVITATION_DAYS = 30;

export const emailKey = (email: string): string => email.trim().toLowerCase();

export const isOpenInvitation = (user: User, now: Instant): boolean =>
  user.active &&
  !user.deletedAt &&
  !user.joinedAt &&
  Date.parse(now) - Date.parse(user.invitedAt ?? '') < INVITATION_DAYS * DAY_MS;

const accessFields = { role: field.choice('Role', ROLES), unitIds: field.ids('Units', 2000) };

function keepAnAdmin(ctx: Context): void {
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
      displayName: displayName?.trim() ?? address.slice(0, address.indexOf('@')),
      role,
      unitIds: [...new Set(unitIds)],
      active: true,
      invitedAt: ctx.now,
      joinedAt: null,
      leftAt: null,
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
    ctx.update('user', id, changes);
    keepAnAdmin(ctx);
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

import type { Reaction } from '../commands/command';
import { createOrganisation } from './create-organisation';
import { createUnit, updateUnit } from './units';
import { inviteUser, joinOrganisation, leaveOrganisation, updateUser } from './users';

export const organisationCommands = {
  'organisation create': createOrganisation,
  'unit create': createUnit,
  'unit update': updateUnit,
  'user create': inviteUser,
  'user update': updateUser,
  'user join': joinOrganisation,
  'user leave': leaveOrganisation,
};

export const organisationReactions: Reaction[] = [];

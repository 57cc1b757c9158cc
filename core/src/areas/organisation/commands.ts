import { createOrganisation, updateOrganisation } from './create-organisation';
import { closeOrganisation, leaveOrganisation, reopenOrganisation } from './leaving';
import { chooseLanguage, chooseSummary, eraseUser, keepAccount, renameSelf, requestDeletion } from './own-account';
import { askForSupport, closeSupportMessage } from './support';
import { archiveUnit, createUnit, restoreUnit, updateUnit } from './units';
import { inviteUser, joinOrganisation, renewInvitation, updateUser, withdrawInvitation } from './users';
import { setWeeklyHours } from './working-hours';

export const organisationCommands = {
  'organisation create': createOrganisation,
  'organisation update': updateOrganisation,
  'organisation close': closeOrganisation,
  'organisation reopen': reopenOrganisation,
  'unit create': createUnit,
  'unit update': updateUnit,
  'unit archive': archiveUnit,
  'unit restore': restoreUnit,
  'user create': inviteUser,
  'user update': updateUser,
  'user renew': renewInvitation,
  'user delete': withdrawInvitation,
  'user join': joinOrganisation,
  'user leave': leaveOrganisation,
  'user rename': renameSelf,
  'user chooseLanguage': chooseLanguage,
  'user chooseSummary': chooseSummary,
  'user setHours': setWeeklyHours,
  'user requestDeletion': requestDeletion,
  'user keep': keepAccount,
  'user erase': eraseUser,
  'supportMessage create': askForSupport,
  'supportMessage close': closeSupportMessage,
};

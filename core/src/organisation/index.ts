export { newOrganisationSchema } from './create-organisation';
export * from './model';
export * from './names';
export { isErasable } from './own-account';
export { unitHoldings, unitNameKey } from './units';
export { emailKey, INVITATION_DAYS, invitationText, isOpenInvitation, standingOf, type Standing } from './users';

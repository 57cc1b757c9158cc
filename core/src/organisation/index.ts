export { newOrganisationSchema } from './create-organisation';
export * from './model';
export * from './names';
export { isErasable } from './own-account';
export { unitHoldings } from './units';
export { emailKey, invitationText, isOpenInvitation, standingOf, type Standing } from './users';

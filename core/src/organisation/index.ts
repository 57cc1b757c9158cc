export { newOrganisationSchema } from './create-organisation';
export * from './model';
export * from './names';
export { unitNameKey } from './units';
export { emailKey, INVITATION_DAYS, isOpenInvitation } from './users';

export { newOrganisationSchema } from './create-organisation';
export * from './invitation-list';
export * from './invitation-text';
export { isOnlyMember, mayReopen } from './leaving';
export * from './lists';
export * from './model';
export * from './names';
export { isErasable } from './own-account';
export * from './signing-in';
export * from './unit-summary';
export { unitHoldings } from './units';
export {
  emailField,
  emailKey,
  INVITATION_DAYS,
  isOpenInvitation,
  mayComeIn,
  nameFromAddress,
  standingOf,
  type Standing,
} from './users';
export { weeklyHoursOf } from './working-hours';

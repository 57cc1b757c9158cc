export { custodyChangesOf, headChangesOf } from './chains';
export { retirementObstacle } from './custodians';
export { MAX_HANDOVER_ASSETS } from './hand-over';
export * from './handover-document';
export * from './holdings';
export * from './model';
export * from './names';

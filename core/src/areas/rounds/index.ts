export * from './like-machines';
export * from './machine-facts';
export * from './model';
export * from './round-view';
export * from './station-answers';
export { latestTechnicalLead, technicalLeadOf } from './technical-lead';
export { doerOf, workOf, type WorkLink } from './visits';
export * from './work-sheet';

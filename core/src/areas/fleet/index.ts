export * from './lists';
export * from './model';
export { readingNote } from './reading-notes';
export { mayCorrectRun, readingsOfRoute } from './run-readings';
export { nextRunStatuses } from './runs';
export * from './schedule';
export * from './trips';

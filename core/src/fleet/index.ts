export * from './lists';
export * from './model';
export { nextRunStatuses, readingsOfRoute } from './runs';
export * from './schedule';
export * from './trips';

export * from './lists';
export * from './model';
export { nextRunStatuses } from './runs';
export * from './schedule';
export * from './trips';

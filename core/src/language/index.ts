export * from './formats';
export * from './language';
export * from './message';
export * from './reasons';
export * from './translate';

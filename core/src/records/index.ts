export * from './added-fields';
export * from './entities';
export * from './overlay';
export * from './reader';
export * from './record-store';
export * from './scope';
export type * from './types';
export * from './describe';

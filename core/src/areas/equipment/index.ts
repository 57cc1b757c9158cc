export * from './equipment-list';
export * from './model';
export * from './lookups';
export * from './warranty';

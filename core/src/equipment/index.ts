export * from './equipment-list';
export * from './model';
export * from './register';
export * from './warranty';

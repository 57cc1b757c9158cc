export * from './model';
export * from './said';
export * from './traces';

export * from './budget-lines';
export * from './model';
export * from './standing';

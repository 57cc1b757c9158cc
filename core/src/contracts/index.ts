export { budgetLineSchema, INSUFFICIENT_BALANCE } from './budget-commands';
export * from './budget-lines';
export * from './lists';
export * from './model';
export * from './standing';

export { budgetLineSchema, INSUFFICIENT_BALANCE } from './budget-commands';
export * from './budget-lines';
export { orderAfterSwitch } from './expense-commands';
export * from './line-edits';
export * from './lists';
export * from './model';
export * from './standing';

export { NO_UNIT, problemTable, type ImportPlan, type ImportReport, type Planning } from './import-plan';
export * from './plan-assets';
export * from './plan-equipment';
export * from './reading';
export * from './register-table';

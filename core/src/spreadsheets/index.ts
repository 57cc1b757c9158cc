export { problemTable, type ImportPlan, type ImportReport, type Planning, type RowPlan } from './import-plan';
export * from './plan-assets';
export * from './reading';
export * from './register-table';

export {
  NO_NAME,
  NO_TAG,
  problemTable,
  type ImportedTask,
  type ImportPlan,
  type ImportReport,
  type Planning,
  type RowPlan,
} from './import-plan';
export { isDateInterval } from './intervals';
export { listsTasksOnly } from './outlines';
export * from './plan-assets';
export * from './plan-equipment';
export { AS_VEHICLE_STATUS, planVehicleImport } from './plan-vehicles';
export * from './progress';
export * from './reading';
export * from './register-table';
export * from './remembered-answers';
export type { Difference, HandEdit, Recalled, Recollection } from './row-merge';
export type { AssetKeys, Lookalike } from './asset-matcher';
export { NO_UNIT } from './unit-finder';

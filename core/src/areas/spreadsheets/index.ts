export {
  NO_NAME,
  NO_TAG,
  problemTable,
  type ImportPlan,
  type ImportReport,
  type Planning,
  type RowPlan,
} from './import-plan';
export * from './plan-assets';
export * from './plan-equipment';
export * from './progress';
export * from './reading';
export * from './register-table';
export * from './remembered-answers';
export type { Difference, HandEdit, Recalled, Recollection } from './row-merge';
export type { AssetKeys, Lookalike } from './asset-matcher';
export { NO_UNIT } from './unit-finder';

export * from './codes';
export * from './model';
export * from './asset-list';
export * from './asset-search';
export * from './selections';
export * from './transfers';
export { NEEDS_APPROVAL, NEEDS_RECEIPT } from './move-rules';
export { moveObstacle } from './perform-move';
export { transferObstacle, type TransferEnds } from './send-transfer';
export * from './transfer-document';
export * from './history';
export * from './load';
export * from './loans';
export { systemReason } from './system-reasons';
export { MAX_ASSETS_AT_ONCE } from './batches';
export { deletionObstacles } from './delete-assets';
export { dateIfPast, disposalObstacle, disposalStepOf } from './disposal';
export {
  LONGEST_ASSET_TEXT,
  LONGEST_FIELD_NAME,
  MAX_OWN_FIELDS,
  ownFieldKey,
  ownFieldNamed,
  ownFields,
  ownFieldUses,
  ownValue,
  type OwnValues,
} from './own-fields';
export { LONGEST_ASSET_NAME } from './register-asset';
export * from './register-columns';

export * from './codes';
export * from './model';
export * from './register';
export * from './transfers';
export { moveObstacle, performMove, type Move } from './perform-move';
export { isTagTaken, registerAsset, type NewAsset } from './register-asset';
export { MAX_TRANSFER_ASSETS, transferObstacle, type TransferEnds } from './send-transfer';

import { recallTransfer, receiveTransfer, refuseTransfer } from './answer-transfer';
import { changeAssetStatus, reinstateAsset } from './asset-status';
import { changeLoan } from './change-loan';
import { deleteAsset, deleteAssets } from './delete-assets';
import { dismissMoveNotice } from './dismiss-notice';
import { updateAssets } from './edit-many';
import { moveAsset, reverseMove } from './move-asset';
import { createOwnField, removeOwnField, renameOwnField } from './own-fields';
import { createAsset, updateAsset } from './register-asset';
import { sendTransfer } from './send-transfer';

export const assetCommands = {
  'asset create': createAsset,
  'asset update': updateAsset,
  'asset updateMany': updateAssets,
  'asset status': changeAssetStatus,
  'asset reinstate': reinstateAsset,
  'asset delete': deleteAsset,
  'asset deleteMany': deleteAssets,
  'asset move': moveAsset,
  'asset reverse': reverseMove,
  'asset loan': changeLoan,
  'assetField create': createOwnField,
  'assetField update': renameOwnField,
  'assetField delete': removeOwnField,
  'moveNotice delete': dismissMoveNotice,
  'transfer create': sendTransfer,
  'transfer receive': receiveTransfer,
  'transfer refuse': refuseTransfer,
  'transfer recall': recallTransfer,
};

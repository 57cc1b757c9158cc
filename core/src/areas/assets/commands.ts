import { recallTransfer, receiveTransfer, refuseTransfer } from './answer-transfer';
import { changeLoan } from './change-loan';
import { dismissMoveNotice } from './dismiss-notice';
import { moveAsset, reverseMove } from './move-asset';
import { changeAssetStatus, createAsset, deleteAsset, updateAsset } from './register-asset';
import { sendTransfer } from './send-transfer';

export const assetCommands = {
  'asset create': createAsset,
  'asset update': updateAsset,
  'asset status': changeAssetStatus,
  'asset delete': deleteAsset,
  'asset move': moveAsset,
  'asset reverse': reverseMove,
  'asset loan': changeLoan,
  'moveNotice delete': dismissMoveNotice,
  'transfer create': sendTransfer,
  'transfer receive': receiveTransfer,
  'transfer refuse': refuseTransfer,
  'transfer recall': recallTransfer,
};

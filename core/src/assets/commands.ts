import type { Reaction } from '../commands/command';
import { moveAsset } from './move-asset';
import { createAsset, updateAsset } from './register-asset';

export const assetCommands = {
  'asset create': createAsset,
  'asset update': updateAsset,
  'asset move': moveAsset,
};

export const assetReactions: Reaction[] = [];

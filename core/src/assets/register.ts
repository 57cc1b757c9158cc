import type { Reader } from '../records/types';
import { oncePerList } from '../values/collections';
import { compareText, textSearch } from '../values/text';
import type { Asset, AssetMovement } from './model';

export const searchAssets = textSearch<Asset>((asset) => [asset.tag, asset.name, asset.serial, asset.location]);

export const assetsByTag = oncePerList((assets: readonly Asset[]) =>
  [...assets].sort((a, b) => compareText(a.tag, b.tag)),
);

/** Oldest first. */
export const movementsOf = (db: Reader, assetId: string): AssetMovement[] =>
  [...db.find('assetMovement', 'assetId', assetId)].sort((a, b) => a.step - b.step);

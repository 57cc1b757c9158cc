import type { Intent } from '../../commands/make-op';
import type { Payload } from '../../commands/registry';
import type { Message } from '../../language/message';
import type { Reader } from '../../records/types';
import { groupBy, inChunks } from '../../values/collections';
import { MAX_ASSETS_AT_ONCE } from './batches';
import type { Asset, KeptStatus } from './model';

export const assetsWithIds = (db: Reader, ids: readonly string[]): Asset[] =>
  ids.flatMap((id) => db.get('asset', id) ?? []);

/** A selection as a screen shows it before it acts: what the action can take, and why not the rest. */
export interface Screened {
  able: Asset[];
  heldBack: { asset: Asset; reason: Message }[];
}

export function screenAssets(assets: readonly Asset[], obstacleOf: (asset: Asset) => Message | null): Screened {
  const screened: Screened = { able: [], heldBack: [] };
  for (const asset of assets) {
    const reason = obstacleOf(asset);
    if (reason) screened.heldBack.push({ asset, reason });
    else screened.able.push(asset);
  }
  return screened;
}

const inBatches = (assets: readonly Asset[]): [first: Asset, assetIds: string[]][] =>
  inChunks(assets, MAX_ASSETS_AT_ONCE).map((batch) => [batch[0] as Asset, batch.map(({ id }) => id)]);

export type AssetChanges = Omit<Payload<'asset updateMany'>, 'assetIds' | 'fromUnitId' | 'fromStatus'>;

/**
 * The ops that give a selection the same values, and how many assets they take. A room belongs to a unit and a status
 * follows another, so those go by what the author saw, in case it has changed by the time that they arrive.
 */
export function editsOfMany(assets: readonly Asset[], changes: AssetChanges): { intents: Intent[]; count: number } {
  const able = changes.status ? assets.filter(({ status }) => status !== 'disposed') : assets;
  const seen = ({ unitId, status }: Asset) => ({
    ...(changes.location !== undefined && { fromUnitId: unitId }),
    ...(changes.status && { fromStatus: status as KeptStatus }),
  });
  const groups = groupBy(able, (asset) => Object.values(seen(asset)).join());
  const intents = [...groups.values()]
    .flatMap(inBatches)
    .map(([first, assetIds]): Intent => ['asset updateMany', first.id, { assetIds, ...changes, ...seen(first) }]);
  return { intents, count: able.length };
}

export const deletionsOfMany = (assets: readonly Asset[]): Intent[] =>
  inBatches(assets).map(([first, assetIds]) => ['asset deleteMany', first.id, { assetIds }]);

import type { Reader } from '../records/types';
import { countBy, oncePerList } from '../values/collections';
import type { CalendarDate } from '../values/dates';
import { MAX_CENTS } from '../values/fields';
import { compareText, textSearch } from '../values/text';
import { keptSorted } from './kept-sorted';
import { isLoanOverdue } from './loans';
import { ASSET_STATUS_NAMES, type Asset } from './model';
import { naturalKey } from './natural-key';

export const searchAssets = textSearch<Asset>((asset) => [asset.tag, asset.name, asset.serial, asset.location]);

const highestFirst = (amount: number): string => String(9 * MAX_CENTS - amount);

const thenByTag = (keyOf: (asset: Asset) => string) =>
  keptSorted<Asset>((asset) => `${keyOf(asset)}\n${naturalKey(asset.tagKey)}`);

export const assetsByTag = keptSorted<Asset>((asset) => naturalKey(asset.tagKey));

export const REGISTER_ORDERS = {
  tag: { label: 'By tag', arrange: assetsByTag },
  name: { label: 'By name', arrange: thenByTag((asset) => naturalKey(asset.name)) },
  room: { label: 'By room', arrange: thenByTag((asset) => (asset.location ? naturalKey(asset.location) : '\uffff')) },
  value: { label: 'Highest value', arrange: thenByTag((asset) => highestFirst(asset.valueCents ?? -1)) },
  changed: { label: 'Last changed', arrange: thenByTag((asset) => highestFirst(Date.parse(asset.updatedAt))) },
};

export type RegisterOrder = keyof typeof REGISTER_ORDERS;

/** What the register can be narrowed to: a status, or a passing condition on top of one. */
export const ASSET_STATE_NAMES = {
  ...ASSET_STATUS_NAMES,
  in_transit: 'In transit',
  on_loan: 'On loan',
  overdue: 'Loan overdue',
};

export type AssetState = keyof typeof ASSET_STATE_NAMES;

export function isInState(asset: Asset, state: string, today: CalendarDate): boolean {
  if (state === 'in_transit') return asset.transferId !== null;
  if (state === 'on_loan') return asset.loan !== null;
  return state === 'overdue' ? isLoanOverdue(asset, today) : asset.status === state;
}

export function countStates(assets: readonly Asset[], today: CalendarDate): Record<AssetState, number> {
  const counts = { in_use: 0, storage: 0, repair: 0, disposed: 0, in_transit: 0, on_loan: 0, overdue: 0 };
  for (const asset of assets) {
    counts[asset.status]++;
    if (asset.transferId) counts.in_transit++;
    if (asset.loan) counts.on_loan++;
    if (isLoanOverdue(asset, today)) counts.overdue++;
  }
  return counts;
}

export const categoriesIn = oncePerList((assets: readonly Asset[]): string[] => {
  const categories = new Set<string>();
  for (const { category } of assets) if (category) categories.add(category);
  return [...categories].sort(compareText);
});

/** All that a unit holds and could send. */
export const movableIn = (db: Reader, unitId: string): Asset[] =>
  db
    .find('asset', 'unitId', unitId)
    .filter(({ status, transferId }) => status !== 'disposed' && !transferId)
    .sort((a, b) => compareText(a.tag, b.tag));

export const roomsOf = (assets: readonly Asset[]): { room: string; count: number }[] =>
  [...countBy(assets, (asset) => asset.location)]
    .flatMap(([room, count]) => (room ? [{ room, count }] : []))
    .sort((a, b) => compareText(a.room, b.room));

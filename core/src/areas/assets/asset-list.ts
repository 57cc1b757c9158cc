import { coded, phrase } from '../../language/message';
import { paged, query } from '../../records/query';
import type { Reader } from '../../records/types';
import { countBy, groupBy } from '../../values/collections';
import type { CalendarDate } from '../../values/dates';
import { compareKeys, compareText } from '../../values/text';
import { holderOf, NO_HOLDER } from '../custody/holdings';
import { unitNameKey } from '../organisation/units';
import { isInRoom } from '../rooms/room-lists';
import { isMissing } from '../stocktakes/missing';
import { searchRegister } from './asset-search';
import { isLoanOverdue } from './loans';
import { ASSET_STATUS_NAMES, type Asset } from './model';
import { assetsByTag, sortedRegister } from './register-columns';
import { LINE_STATE_NAMES } from './transfers';

/** What the register can be narrowed to: a status, or a passing condition on top of one. */
export const ASSET_STATE_NAMES = {
  held: phrase('On the books'),
  ...ASSET_STATUS_NAMES,
  in_transit: LINE_STATE_NAMES.in_transit,
  on_loan: phrase('On loan'),
  overdue: phrase('Loan overdue'),
  missing: coded('countOutcome.missing', 'Missing'),
};

export type AssetState = keyof typeof ASSET_STATE_NAMES;

function isInState(asset: Asset, state: string, today: CalendarDate): boolean {
  if (state === 'held') return asset.status !== 'disposed';
  if (state === 'in_transit') return asset.transferId !== null;
  if (state === 'missing') return isMissing(asset);
  if (state === 'on_loan') return asset.loan !== null;
  return state === 'overdue' ? isLoanOverdue(asset, today) : asset.status === state;
}

function countStates(assets: readonly Asset[], today: CalendarDate): Record<AssetState, number> {
  const counts = { in_use: 0, storage: 0, repair: 0, disposed: 0, in_transit: 0, on_loan: 0, overdue: 0, missing: 0 };
  for (const asset of assets) {
    counts[asset.status]++;
    if (asset.transferId) counts.in_transit++;
    if (asset.loan) counts.on_loan++;
    if (isLoanOverdue(asset, today)) counts.overdue++;
    if (isMissing(asset)) counts.missing++;
  }
  return { ...counts, held: assets.length - counts.disposed };
}

/** Spellings that differ only in case, accents or spacing are one category. It is empty for none. */
const categoryKey = (category: string | null): string => unitNameKey(category ?? '');

/** Gathers what is kept for each spelling under its category's commonest one. No category is an empty name. */
export function byCategory<T extends { count: number }>(spellings: ReadonlyMap<string | null, T>): [string, T[]][] {
  const commonestFirst = [...spellings].sort(([a, x], [b, y]) => y.count - x.count || compareKeys(a ?? '', b ?? ''));
  return [...groupBy(commonestFirst, ([spelling]) => categoryKey(spelling)).values()]
    .map((group): [string, T[]] => [group[0]?.[0]?.trim() ?? '', group.map(([, kept]) => kept)])
    .sort(([a], [b]) => compareText(a, b));
}

const spellings = query((db) => countBy(db.all('asset'), ({ category }) => category));

export const assetCategories = query((db): string[] =>
  byCategory(new Map([...spellings(db)].map(([spelling, count]) => [spelling, { count }]))).flatMap(
    ([name]) => name || [],
  ),
);

/** Each filter of the register, which makes a test from the value that was chosen. */
const NARROWINGS = {
  unit: (_db, unitId) => (asset) => asset.unitId === unitId,
  /** It matches however each asset spells it. */
  category(db, category) {
    const wanted = new Set([...spellings(db).keys()].filter((each) => categoryKey(each) === categoryKey(category)));
    return (asset) => wanted.has(asset.category);
  },
  room: (_db, room) => isInRoom(room),
  condition: (_db, condition) => (asset) => asset.condition === condition,
  /** In their own name or as a head. */
  custodian: (db, id) => (asset) => asset.status !== 'disposed' && (holderOf(db, asset) ?? NO_HOLDER) === id,
  boundFor: (_db, unitId) => (asset) => asset.transitToUnitId === unitId,
  lentBy: (_db, unitId) => (asset) => asset.loan?.lenderUnitId === unitId,
} satisfies Record<string, (db: Reader, value: string) => (asset: Asset) => boolean>;

export const REGISTER_FILTER_NAMES = Object.keys(NARROWINGS) as (keyof typeof NARROWINGS)[];

const hasConditions = query((db) => db.all('asset').some(({ condition }) => condition !== null));

export interface RegisterFilters extends Partial<Record<keyof typeof NARROWINGS, string>> {
  /** An `AssetState`. */
  status?: string;
  /** See `orderNamed`. */
  sort?: string;
}

/** The register as a search, filters and an order leave it. */
export const registerList = query((db, words: string, filters: RegisterFilters, today: CalendarDate) => {
  const { status, sort } = filters;
  const sorted = sortedRegister(db, sort);
  let found = searchRegister(db, sorted, words);
  for (const name of REGISTER_FILTER_NAMES) {
    const value = filters[name];
    if (value) found = found.filter(NARROWINGS[name](db, value));
  }
  return {
    isEmpty: sorted.length === 0,
    categories: assetCategories(db),
    hasConditions: hasConditions(db),
    /** Before the status filter, whose pills show these figures. */
    total: found.length,
    counts: countStates(found, today),
    shown: paged(status ? found.filter((asset) => isInState(asset, status, today)) : found),
  };
});

/** By tag. */
export const keptAssets = (db: Reader): Asset[] =>
  assetsByTag(db.all('asset')).filter(({ status }) => status !== 'disposed');

/** All that a unit holds and could send. */
export const movableIn = (db: Reader, unitId: string): Asset[] =>
  db
    .find('asset', 'unitId', unitId)
    .filter(({ status, transferId }) => status !== 'disposed' && !transferId)
    .sort((a, b) => compareText(a.tag, b.tag));

import { t } from '../../language/translate';
import { recordSearch } from '../../records/record-search';
import type { Reader } from '../../records/types';
import { foldText } from '../../values/text';
import { textSearch, type Elsewhere } from '../../values/text-search';
import { holderOf } from '../custody/holdings';
import { everyCustodian, searchCustodians } from '../custody/lists';
import { CONDITION_NAMES, CONDITIONS, type Asset } from './model';

/** What a search looks in. */
export const wordsOfAsset = (asset: Asset) => [
  asset.tag,
  asset.name,
  asset.serial,
  asset.location,
  asset.brand,
  asset.model,
  asset.supplier,
  asset.notes,
  ...Object.values(asset.extra ?? {}),
];

export const searchAssets = textSearch(wordsOfAsset);

const conditionOrCustodian =
  (db: Reader): Elsewhere<Asset> =>
  (word) => {
    const conditions = new Set<unknown>(CONDITIONS.filter((each) => foldText(t(CONDITION_NAMES[each])).includes(word)));
    const holderIds = new Set<unknown>(searchCustodians(everyCustodian(db), word).map(({ id }) => id));
    if (conditions.size + holderIds.size === 0) return undefined;
    return (asset) => conditions.has(asset.condition) || (holderIds.size > 0 && holderIds.has(holderOf(db, asset)));
  };

/** Also by the condition as the reader sees it, and by who answers for the asset. */
export const searchRegister = recordSearch(() => searchAssets, conditionOrCustodian);

import { compareRows, orderNamed, sortedList, type ListColumn } from '../../documents/list-columns';
import type { Message } from '../../language/message';
import { t } from '../../language/translate';
import { query } from '../../records/query';
import type { Reader } from '../../records/types';
import { dateIn } from '../../values/zones';
import { compareText, naturalKey } from '../../values/text';
import { holderOf } from '../custody/holdings';
import { custodianName } from '../custody/names';
import { keptInOrder, keptSorted } from './kept-sorted';
import { ASSET_STATUS_NAMES, CONDITION_NAMES, CONDITIONS, type Asset } from './model';
import { ownFields, ownValue } from './own-fields';

const worded = (names: Record<string, Message>) =>
  new Map<string | null, string>(Object.entries(names).map(([value, name]) => [value, t(name)]));

/** Every column that the register can show. It reads no asset, so it outlasts their changes. */
export const registerColumns = query((db): ListColumn<Asset>[] => {
  const timeZone = db.all('organisation')[0]?.timeZone ?? 'UTC';
  const units = new Map(db.all('unit').map(({ id, name }) => [id, name]));
  const holders = new Map<string | null, string>(db.all('custodian').map(({ id }) => [id, custodianName(db, id)]));
  const [statuses, conditions] = [worded(ASSET_STATUS_NAMES), worded(CONDITION_NAMES)];
  const dayOf = (field: 'lastSeenAt' | 'updatedAt'): Omit<ListColumn<Asset>, 'id' | 'title'> => ({
    kind: 'date',
    highestFirst: true,
    value: ({ [field]: at }) => at && dateIn(at, timeZone),
    rank: (asset) => asset[field],
  });
  return [
    { id: 'name', title: t('Name'), value: (asset) => asset.name },
    { id: 'tag', title: t('Tag'), value: (asset) => asset.tag },
    { id: 'unit', title: t('Unit'), value: (asset) => units.get(asset.unitId) },
    { id: 'room', title: t('Room'), value: (asset) => asset.location },
    { id: 'category', title: t('Category'), value: (asset) => asset.category },
    { id: 'custodian', title: t('Custodian'), value: (asset) => holders.get(holderOf(db, asset)) },
    {
      id: 'condition',
      title: t('Condition'),
      value: ({ condition }) => conditions.get(condition),
      rank: ({ condition }) => condition && CONDITIONS.indexOf(condition),
    },
    { id: 'brand', title: t('Brand'), value: (asset) => asset.brand },
    { id: 'model', title: t('Model'), value: (asset) => asset.model },
    { id: 'serial', title: t('Serial number'), value: (asset) => asset.serial },
    { id: 'supplier', title: t('Supplier'), value: (asset) => asset.supplier },
    { id: 'acquired', title: t('Acquired'), kind: 'date', value: (asset) => asset.acquiredAt },
    { id: 'seen', title: t('Last seen'), ...dayOf('lastSeenAt') },
    { id: 'changed', title: t('Last changed'), ...dayOf('updatedAt') },
    {
      id: 'value',
      title: t('Value'),
      kind: 'money',
      highestFirst: true,
      summed: true,
      value: (asset) => asset.valueCents,
    },
    { id: 'status', title: t('Status'), value: (asset) => statuses.get(asset.status) },
    ...ownFields(db).map(({ id, name }) => ({ id, title: name, value: (asset: Asset) => ownValue(asset, name) })),
  ];
});

export const assetsByTag = keptSorted<Asset>((asset) => naturalKey(asset.tagKey));

const sorterFor = query((db, sort: string | undefined): ((assets: readonly Asset[]) => readonly Asset[]) => {
  const order = orderNamed(registerColumns(db), sort);
  if (!order || sort === 'tag') return assetsByTag;
  return keptInOrder(
    (assets) => (sort === '-tag' ? [...assetsByTag(assets)].reverse() : sortedList(assetsByTag(assets), order)),
    (a, b) => compareRows(order, a, b) || compareText(a.tagKey, b.tagKey),
  );
});

/** The whole register in the order that an address names, and then by tag. A search or an edit doesn't sort it again. */
export const sortedRegister = (db: Reader, sort?: string): readonly Asset[] => sorterFor(db, sort)(db.all('asset'));

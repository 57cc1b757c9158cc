import { assetCount, registerColumns, registerTable, t, type Asset, type ownFieldUses } from '@fmm/core';
import type { ColumnLook, Listing } from '../../types/listing';
import { TALLY } from '../lists/columns';
import { assetBadges } from './asset-look';

export const assetListing: Listing<Asset> = ({ db, today }) => {
  const usual: Record<string, ColumnLook<Asset>> = {
    name: {},
    tag: { width: 110, stays: true, onCard: true },
    unit: { width: 150, stays: true, onCard: true },
    room: { onCard: true },
    category: {},
    value: { width: 130, stays: true },
    status: { width: 130, fullWidth: 180, stays: true, badges: (asset) => assetBadges(asset, today) },
  };
  return {
    name: 'assets',
    entity: 'asset',
    columns: registerColumns(db).map((column) => ({ ...column, ...(usual[column.id] ?? { optional: true }) })),
    card: ({ disposedAt }) => ({ icon: 'cube', tone: disposedAt ? 'grey' : 'blue' }),
    sheet: (assets) => registerTable(db, assets),
  };
};

export type UsedField = ReturnType<typeof ownFieldUses>[number];

export const ownFieldListing: Listing<UsedField> = () => ({
  name: 'own-fields',
  entity: 'assetField',
  columns: [
    { id: 'name', title: t('Name'), value: ({ name }) => name },
    {
      id: 'assets',
      title: t('Assets'),
      ...TALLY,
      summed: false,
      value: ({ count }) => count,
      onCard: ({ count }) => assetCount(count),
    },
  ],
  card: () => ({ icon: 'list', tone: 'violet' }),
});

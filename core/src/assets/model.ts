import type { EntityTable, Stamped } from '../records/types';
import type { CalendarDate, Instant } from '../values/dates';

export const ASSET_STATUSES = ['in_use', 'storage', 'repair', 'disposed'] as const;
export type AssetStatus = (typeof ASSET_STATUSES)[number];

export const ASSET_STATUS_NAMES: Record<AssetStatus, string> = {
  in_use: 'In use',
  storage: 'In storage',
  repair: 'In repair',
  disposed: 'Disposed',
};

export interface Asset extends Stamped {
  tag: string;
  /** The tag without case or outer spaces, unique in the organisation. */
  tagKey: string;
  name: string;
  category: string | null;
  unitId: string;
  /** The room. */
  location: string | null;
  serial: string | null;
  status: AssetStatus;
  qrValue: string;
  acquiredAt: CalendarDate | null;
  valueCents: number | null;
  lastMovementId: string | null;
  disposedAt: Instant | null;
}

export interface AssetMovement extends Stamped {
  assetId: string;
  /** Its place in the asset's chain, from 1. */
  step: number;
  fromUnitId: string;
  toUnitId: string;
  fromLocation: string | null;
  toLocation: string | null;
  reason: string;
  userId: string;
  movedAt: Instant;
}

export interface AssetRecords {
  asset: Asset;
  assetMovement: AssetMovement;
}

export const assetEntities: EntityTable<AssetRecords> = {
  asset: { noun: 'asset', units: (asset) => [asset.unitId] },
  assetMovement: { noun: 'movement', parents: [{ field: 'assetId', entities: ['asset'] }], historyOnly: true },
};

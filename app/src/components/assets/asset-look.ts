import {
  ASSET_STATE_NAMES,
  isLoanOverdue,
  isMissing,
  t,
  type Asset,
  type AssetState,
  type CalendarDate,
  CONDITION_NAMES,
  type Condition,
} from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook, Optional } from '../../types/look';

const TONES: Record<AssetState, Tone> = {
  held: 'green',
  in_use: 'green',
  storage: 'blue',
  repair: 'amber',
  disposed: 'grey',
  in_transit: 'violet',
  on_loan: 'violet',
  overdue: 'red',
  missing: 'red',
};

export const assetBadge = (state: AssetState): BadgeLook => ({
  label: t(ASSET_STATE_NAMES[state]),
  tone: TONES[state],
});

export const assetBadges = (asset: Asset, today: CalendarDate): Optional<BadgeLook> => [
  assetBadge(asset.status),
  isMissing(asset) && assetBadge('missing'),
  asset.transferId && assetBadge('in_transit'),
  asset.loan && assetBadge(isLoanOverdue(asset, today) ? 'overdue' : 'on_loan'),
];

const CONDITION_TONES: Record<Condition, Tone> = {
  new: 'green',
  good: 'green',
  fair: 'grey',
  poor: 'amber',
  unserviceable: 'red',
};

export const conditionBadge = ({ condition }: Asset): BadgeLook | null =>
  condition && { label: t(CONDITION_NAMES[condition]), tone: CONDITION_TONES[condition] };

import { ASSET_STATUS_NAMES, type AssetStatus } from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook } from '../../types/look';

const TONES: Record<AssetStatus, Tone> = { in_use: 'green', storage: 'blue', repair: 'amber', disposed: 'grey' };

export const assetBadge = (status: AssetStatus): BadgeLook => ({
  label: ASSET_STATUS_NAMES[status],
  tone: TONES[status],
});

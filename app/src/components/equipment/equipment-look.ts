import {
  isRetired,
  warrantyState,
  type CalendarDate,
  type Equipment,
  type Reader,
  type WarrantyState,
} from '@fmm/core';
import type { BadgeLook, IconName, Optional } from '../../types/look';

export const EQUIPMENT_ICON: IconName = 'hardware-chip';

const WARRANTY_BADGES: Record<Exclude<WarrantyState, 'none'>, BadgeLook> = {
  expiring: { label: 'Warranty expiring', tone: 'amber' },
  valid: { label: 'Under warranty', tone: 'green' },
  expired: { label: 'Warranty expired', tone: 'grey' },
};

export function equipmentBadges(db: Reader, equipment: Equipment, today: CalendarDate): Optional<BadgeLook> {
  if (isRetired(db, equipment)) return [{ label: 'Disposed', tone: 'grey' }];
  const state = warrantyState(equipment, today);
  return [state !== 'none' && WARRANTY_BADGES[state]];
}

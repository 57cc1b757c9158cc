import {
  EQUIPMENT_GROUP_NAMES,
  isRetired,
  t,
  warrantyState,
  type CalendarDate,
  type Equipment,
  type Reader,
} from '@fmm/core';
import type { BadgeLook, IconName, Optional } from '../../types/look';

export const EQUIPMENT_ICON: IconName = 'hardware-chip';

const WARRANTY_TONES = { expiring: 'amber', valid: 'green', expired: 'grey' } as const;

export function equipmentBadges(db: Reader, equipment: Equipment, today: CalendarDate): Optional<BadgeLook> {
  if (isRetired(db, equipment)) return [{ label: t(EQUIPMENT_GROUP_NAMES.disposed), tone: 'grey' }];
  const state = warrantyState(equipment, today);
  return [state !== 'none' && { label: t(EQUIPMENT_GROUP_NAMES[state]), tone: WARRANTY_TONES[state] }];
}

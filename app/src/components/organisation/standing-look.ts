import type { Standing } from '@fmm/core';
import type { BadgeLook } from '../../types/look';

export const STANDING_BADGES: Record<Standing, BadgeLook> = {
  active: { label: 'Active', tone: 'green' },
  invited: { label: 'Invited', tone: 'blue' },
  expired: { label: 'Invitation expired', tone: 'amber' },
  deactivated: { label: 'Deactivated', tone: 'grey' },
  left: { label: 'Left', tone: 'grey' },
  erased: { label: 'Deleted', tone: 'grey' },
};

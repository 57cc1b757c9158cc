import type { Role } from '@fmm/core';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/look';

export const ROLE_LOOKS: Record<Role, { icon: IconName; tone: Tone; does: string }> = {
  admin: { icon: 'shield-checkmark', tone: 'violet', does: 'Everything, with users, units and the audit log' },
  manager: { icon: 'briefcase', tone: 'blue', does: 'Approves work; runs plans, contracts and the fleet' },
  technician: { icon: 'construct', tone: 'amber', does: 'Does the work and moves assets, in their own units' },
  driver: { icon: 'car', tone: 'green', does: 'Logs mileage and runs, and reports defects' },
  viewer: { icon: 'eye', tone: 'grey', does: 'Reads records and reports' },
};

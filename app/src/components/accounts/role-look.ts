import { phrase, type Message, type Role } from '@fmm/core';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/look';

export const ROLE_LOOKS: Record<Role, { icon: IconName; tone: Tone; does: Message }> = {
  admin: { icon: 'shield-checkmark', tone: 'violet', does: phrase('Everything, with users, units and the audit log') },
  manager: { icon: 'briefcase', tone: 'blue', does: phrase('Approves work; runs plans, contracts and the fleet') },
  technician: { icon: 'construct', tone: 'amber', does: phrase('Does the work and moves assets, in their own units') },
  driver: { icon: 'car', tone: 'green', does: phrase('Logs mileage and runs, and reports defects') },
  viewer: { icon: 'eye', tone: 'grey', does: phrase('Reads records and reports') },
};

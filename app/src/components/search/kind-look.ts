import type { SearchKind } from '@fmm/core';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/look';
import { EQUIPMENT_ICON } from '../equipment/equipment-look';
import { PLAN_ICON } from '../preventive/plan-look';

export const KIND_LOOKS: Record<SearchKind, { name: IconName; tone: Tone }> = {
  unit: { name: 'business', tone: 'green' },
  custodian: { name: 'id-card', tone: 'amber' },
  user: { name: 'person', tone: 'violet' },
  equipment: { name: EQUIPMENT_ICON, tone: 'violet' },
  vehicle: { name: 'car', tone: 'violet' },
  asset: { name: 'cube', tone: 'blue' },
  contract: { name: 'document-text', tone: 'violet' },
  workOrder: { name: 'construct', tone: 'amber' },
  preventivePlan: { name: PLAN_ICON, tone: 'green' },
  transfer: { name: 'paper-plane', tone: 'violet' },
  moveRequest: { name: 'hand-right', tone: 'amber' },
  handover: { name: 'documents', tone: 'amber' },
  writeOff: { name: 'archive', tone: 'grey' },
  stocktake: { name: 'barcode', tone: 'green' },
};

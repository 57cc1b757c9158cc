import { CONTRACT_STATUS_NAMES, type BudgetStatus, type ContractStatus } from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook } from '../../types/look';

const CONTRACT_TONES: Record<ContractStatus, Tone> = { active: 'green', suspended: 'amber', closed: 'grey' };

export const contractBadge = (status: ContractStatus): BadgeLook => ({
  label: CONTRACT_STATUS_NAMES[status],
  tone: CONTRACT_TONES[status],
});

export const OVERRUN_BADGE: BadgeLook = { label: 'Over-run', tone: 'red' };

export const BUDGET_BADGES: Record<BudgetStatus, BadgeLook> = {
  draft: { label: 'Draft', tone: 'amber' },
  approved: { label: 'Approved', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'grey' },
};

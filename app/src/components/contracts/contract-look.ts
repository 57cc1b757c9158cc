import { awaitsApproval, CONTRACT_STATUS_NAMES, type Budget, type ContractStatus } from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook } from '../../types/look';

const CONTRACT_TONES: Record<ContractStatus, Tone> = { active: 'green', suspended: 'amber', closed: 'grey' };

export const contractBadge = (status: ContractStatus): BadgeLook => ({
  label: CONTRACT_STATUS_NAMES[status],
  tone: CONTRACT_TONES[status],
});

export const OVERRUN_BADGE: BadgeLook = { label: 'Over-run', tone: 'red' };

export function budgetBadge(budget: Budget): BadgeLook {
  if (budget.status === 'rejected') return { label: 'Rejected', tone: 'grey' };
  if (budget.closedAt) return { label: 'Closed', tone: 'blue' };
  if (budget.status === 'approved') return { label: 'Approved', tone: 'green' };
  return awaitsApproval(budget) ? { label: 'Draft', tone: 'amber' } : { label: 'No lines yet', tone: 'grey' };
}

import { awaitsApproval, coded, CONTRACT_STATUS_NAMES, t, type Budget, type ContractStatus } from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook } from '../../types/look';

const CONTRACT_TONES: Record<ContractStatus, Tone> = { active: 'green', suspended: 'amber', closed: 'grey' };

export const contractBadge = (status: ContractStatus): BadgeLook => ({
  label: t(CONTRACT_STATUS_NAMES[status]),
  tone: CONTRACT_TONES[status],
});

export const overrunBadge = (): BadgeLook => ({ label: t('Over-run'), tone: 'red' });

export function budgetBadge(budget: Budget): BadgeLook {
  if (budget.status === 'rejected') return { label: t(coded('budgetStatus.rejected', 'Rejected')), tone: 'grey' };
  if (budget.closedAt) return { label: t(coded('budgetStatus.closed', 'Closed')), tone: 'blue' };
  if (budget.status === 'approved') return { label: t(coded('budgetStatus.approved', 'Approved')), tone: 'green' };
  return awaitsApproval(budget) ? { label: t('Draft'), tone: 'amber' } : { label: t('No lines yet'), tone: 'grey' };
}

import { budgetStanding, choiceName, contractStanding, formatMoney, t, type Budget, type Contract } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { Callout } from '../ui/Callout';

/** What stands between a budget and its approval, or what is odd about its payment. */
export function BudgetNote({ budget, contract }: { budget: Budget; contract: Contract }) {
  const db = useRecords();
  const { overrunCents } = budgetStanding(db, budget);
  if (overrunCents > 0) {
    return (
      <Callout tone="red">
        {t('Its expenses exceed this budget by {money}. Check that none was paid twice.', {
          money: formatMoney(overrunCents, contract.currency),
        })}
      </Callout>
    );
  }
  if (budget.status === 'approved' && !budget.closedAt && db.isPending('budget', budget.id)) {
    return <Callout tone="amber">{t('The approval stands once the server has checked the balance.')}</Callout>;
  }
  if (budget.status !== 'draft') return null;
  if (budget.lines.length === 0) return <Callout>{t('This budget has no lines yet.')}</Callout>;
  if (contract.status !== 'active') {
    return (
      <Callout tone="amber">
        {t('The contract is {status}, so this budget can’t be approved.', { status: choiceName(contract.status) })}
      </Callout>
    );
  }
  if (budget.totalCents <= contractStanding(db, contract).balanceCents) return null;
  return <Callout tone="amber">{t('This is more than the contract has left. An addendum raises its value.')}</Callout>;
}

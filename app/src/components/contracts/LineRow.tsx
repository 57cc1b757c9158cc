import { formatMoney, formatNumber, type BudgetLine } from '@fmm/core';
import { AmountRow } from './AmountRow';

export function LineRow({ line, currency }: { line: BudgetLine; currency: string }) {
  const qty = formatNumber(line.qty, 6);
  return (
    <AmountRow
      label={line.description}
      detail={`${qty} × ${formatMoney(line.unitPriceCents, currency)}`}
      amount={formatMoney(line.totalCents, currency)}
    />
  );
}

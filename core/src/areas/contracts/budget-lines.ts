import { coded, phrase, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { lineTotalCents, sumOf } from '../../values/money';
import type { Budget, BudgetLine } from './model';

export const NO_VALUES_FOUND = phrase('No values found; enter manually');

/** A line's total must be its quantity × unit price, to within a cent. */
export function lineProblem({ qty, unitPriceCents, totalCents }: BudgetLine): Message | undefined {
  const product = lineTotalCents(qty, unitPriceCents);
  return Math.abs(product - totalCents) > 1
    ? coded(
        'budget.lineTotalWrong',
        '{qty, number, ::.###### group-off} × {price, number, ::.00 group-off} is {product, number, ::.00 group-off}, not {total, number, ::.00 group-off}',
        { qty, price: unitPriceCents / 100, product: product / 100, total: totalCents / 100 },
      )
    : undefined;
}

export type Mend = 'keepTotal' | 'recompute';

/** Keeps the supplier's total as a single item, or works the total out afresh. A sound line is left alone. */
export function mendLine(line: BudgetLine, how: Mend): BudgetLine {
  if (!lineProblem(line)) return line;
  return how === 'keepTotal'
    ? { ...line, qty: 1, unitPriceCents: line.totalCents }
    : { ...line, totalCents: lineTotalCents(line.qty, line.unitPriceCents) };
}

export const linesTotal = (lines: readonly BudgetLine[]): number => sumOf(lines, (line) => line.totalCents);

export function budgetTitle({ lines }: Pick<Budget, 'lines'>): string {
  const description = lines[0]?.description;
  if (description === undefined) return t('Budget without lines');
  const count = lines.length - 1;
  return count > 0
    ? t('{description} and {count, plural, one {# more line} other {# more lines}}', { description, count })
    : description;
}

/** An upload that was abandoned leaves a draft without lines, which nobody can approve. */
export const awaitsApproval = ({ status, lines }: Budget): boolean => status === 'draft' && lines.length > 0;

/** A line with what was typed over it. The supplier's total stands until the quantity or the price is changed. */
export function editedLine(line: BudgetLine | undefined, typed: Omit<BudgetLine, 'totalCents'>): BudgetLine {
  const { qty, unitPriceCents } = typed;
  if (line && qty === line.qty && unitPriceCents === line.unitPriceCents) return { ...line, ...typed };
  const complete = Number.isFinite(qty) && Number.isFinite(unitPriceCents);
  return { ...line, ...typed, totalCents: complete ? lineTotalCents(qty, unitPriceCents) : 0 };
}

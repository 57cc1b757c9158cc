import type { Context } from '../../commands/context';
import { formatMoney, longDate } from '../../language/formats';
import { t } from '../../language/translate';
import { addMonths, type CalendarDate } from '../../values/dates';
import type { Budget, Contract, Expense } from './model';
import { budgetStanding, contractStanding } from './standing';

const YEARS_OF_LATE_ENTRIES = 5;
const YEARS_OF_A_TERM = 30;

const yearsOn = ({ today }: Context, years: number): CalendarDate => addMonths(today, 12 * years);

/** For the date of an expense or an adjustment. */
export function entryDateDoubt(ctx: Context, { startDate }: Contract, date?: CalendarDate | null): string | null {
  if (!date) return null;
  if (date > ctx.today) return t('{date} is in the future.', { date: longDate(date) });
  if (startDate) {
    return date < startDate
      ? t('{date} is before the contract starts, on {start}.', { date: longDate(date), start: longDate(startDate) })
      : null;
  }
  return date < yearsOn(ctx, -YEARS_OF_LATE_ENTRIES)
    ? t('{date} is more than {limit} years ago.', { date: longDate(date), limit: YEARS_OF_LATE_ENTRIES })
    : null;
}

export function termDoubt(ctx: Context, { startDate, endDate }: Partial<Contract>): string | null {
  const far = [startDate, endDate].find(
    (date) => date && (date < yearsOn(ctx, -YEARS_OF_A_TERM) || date > yearsOn(ctx, YEARS_OF_A_TERM)),
  );
  return far
    ? t('{date} is more than {limit} years from today.', { date: longDate(far), limit: YEARS_OF_A_TERM })
    : null;
}

/** For a change that takes this much from the balance. */
export function overdraftDoubt(ctx: Context, contract: Contract, takenCents: number): string | null {
  const shortCents = takenCents - contractStanding(ctx, contract).balanceCents;
  return takenCents > 0 && shortCents > 0
    ? t('This leaves the contract {money} overdrawn.', { money: formatMoney(shortCents, contract.currency) })
    : null;
}

export function approvalDoubt(ctx: Context, { contractId }: Budget): string | null {
  const { endDate } = ctx.need('contract', contractId);
  return endDate && endDate < ctx.today ? t('The contract ended on {date}.', { date: longDate(endDate) }) : null;
}

type Payment = Pick<Expense, 'valueCents' | 'budgetId' | 'date' | 'description'>;

const looksTheSame = (a: Payment, b: Payment): boolean =>
  a.valueCents === b.valueCents &&
  ((a.budgetId !== null && a.budgetId === b.budgetId) || (a.date === b.date && a.description === b.description));

/** For a new expense, or one that is to replace `before`. */
export function paymentDoubt(ctx: Context, contract: Contract, payment: Payment, before?: Expense): string | null {
  const money = (cents: number) => formatMoney(cents, contract.currency);
  const twin = ctx
    .find('expense', 'contractId', contract.id)
    .find((other) => other.id !== before?.id && looksTheSame(other, payment));
  if (twin)
    return t('An expense of {money} is already recorded, on {date}. It may be paid twice.', {
      money: money(twin.valueCents),
      date: longDate(twin.date),
    });

  const budget = ctx.get('budget', payment.budgetId);
  if (!budget) return overdraftDoubt(ctx, contract, payment.valueCents - (before?.valueCents ?? 0));
  const addedCents = payment.valueCents - (before?.budgetId === budget.id ? before.valueCents : 0);
  if (addedCents <= 0) return null;
  const paidCents = budgetStanding(ctx, budget).spentCents + addedCents;
  if (paidCents > budget.totalCents) {
    return t('This makes {paid} paid on a budget of {total}.', {
      paid: money(paidCents),
      total: money(budget.totalCents),
    });
  }
  return budget.closedAt ? t('This budget has been closed.') : null;
}

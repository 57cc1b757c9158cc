import type { Reader } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';
import { sumOf } from '../../values/money';
import type { Budget, Contract, ContractAdjustment, Expense } from './model';

export interface ContractStanding {
  addendumsCents: number;
  subtractionsCents: number;
  /** The original value with its addendums and subtractions. */
  valueCents: number;
  spentCents: number;
  /** What approved budgets hold that has not yet been expensed against them. */
  reservedCents: number;
  balanceCents: number;
  /** The balance as a share of the value, from 0 to 1. */
  availableShare: number;
  /** Expenses as a share of the value, from 0 to 100. */
  executionPercent: number;
  /** By how much expenses exceed the value, or 0. */
  overrunCents: number;
}

const valueOf = ({ valueCents }: Expense | ContractAdjustment): number => valueCents;

function spentByBudget(expenses: readonly Expense[]): Map<string | null, number> {
  const spent = new Map<string | null, number>();
  for (const { budgetId, valueCents } of expenses) spent.set(budgetId, (spent.get(budgetId) ?? 0) + valueCents);
  return spent;
}

/** The end of a day in the organisation's zone. */
interface DayEnd {
  date: CalendarDate;
  at: Instant;
}

/** The first release kept no such time, but never changed a budget after its approval. */
export const approvalTime = (budget: Budget): Instant => budget.approvedAt ?? budget.updatedAt;

function isReserving(budget: Budget, asOf?: DayEnd): boolean {
  const { status, closedAt } = budget;
  if (status !== 'approved') return false;
  return asOf ? approvalTime(budget) <= asOf.at && (!closedAt || closedAt > asOf.at) : !closedAt;
}

const unspent = (budget: Budget, spent: Map<string | null, number>, asOf?: DayEnd): number =>
  isReserving(budget, asOf) ? Math.max(0, budget.totalCents - (spent.get(budget.id) ?? 0)) : 0;

export function budgetStanding(db: Reader, budget: Budget) {
  const spent = spentByBudget(db.find('expense', 'contractId', budget.contractId));
  const spentCents = spent.get(budget.id) ?? 0;
  return {
    spentCents,
    reservedCents: unspent(budget, spent),
    overrunCents: Math.max(0, spentCents - budget.totalCents),
  };
}

/** With all that has been entered, or as it stood at the end of a day. */
export function contractStanding(db: Reader, contract: Contract, asOf?: DayEnd): ContractStanding {
  const counts = ({ date }: Expense | ContractAdjustment) => !asOf || date <= asOf.date;
  const adjustments = db.find('contractAdjustment', 'contractId', contract.id).filter(counts);
  const expenses = db.find('expense', 'contractId', contract.id).filter(counts);
  const spent = spentByBudget(expenses);
  const adjusted = (kind: ContractAdjustment['kind']) =>
    sumOf(adjustments, (each) => (each.kind === kind ? valueOf(each) : 0));
  const [addendumsCents, subtractionsCents] = [adjusted('addendum'), adjusted('subtraction')];
  const valueCents = contract.originalValueCents + addendumsCents - subtractionsCents;
  const spentCents = sumOf(expenses, valueOf);
  const reservedCents = sumOf(db.find('budget', 'contractId', contract.id), (budget) => unspent(budget, spent, asOf));
  const balanceCents = valueCents - spentCents - reservedCents;
  return {
    addendumsCents,
    subtractionsCents,
    valueCents,
    spentCents,
    reservedCents,
    balanceCents,
    availableShare: balanceCents > 0 ? balanceCents / valueCents : 0,
    executionPercent: spentCents === 0 ? 0 : spentCents >= valueCents ? 100 : (spentCents * 100) / valueCents,
    overrunCents: Math.max(0, spentCents - valueCents),
  };
}

import type { Reader } from '../records/types';
import { sumOf } from '../values/money';
import type { Budget, Contract, ContractAdjustment, Expense } from './model';

interface ContractStanding {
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

const unspent = ({ id, status, totalCents }: Budget, spent: Map<string | null, number>): number =>
  status === 'approved' ? Math.max(0, totalCents - (spent.get(id) ?? 0)) : 0;

export const reservedBy = (db: Reader, budget: Budget): number =>
  unspent(budget, spentByBudget(db.find('expense', 'contractId', budget.contractId)));

export function contractStanding(db: Reader, contract: Contract): ContractStanding {
  const adjustments = db.find('contractAdjustment', 'contractId', contract.id);
  const expenses = db.find('expense', 'contractId', contract.id);
  const spent = spentByBudget(expenses);
  const adjusted = (kind: ContractAdjustment['kind']) =>
    sumOf(adjustments, (each) => (each.kind === kind ? valueOf(each) : 0));
  const [addendumsCents, subtractionsCents] = [adjusted('addendum'), adjusted('subtraction')];
  const valueCents = contract.originalValueCents + addendumsCents - subtractionsCents;
  const spentCents = sumOf(expenses, valueOf);
  const reservedCents = sumOf(db.find('budget', 'contractId', contract.id), (budget) => unspent(budget, spent));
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

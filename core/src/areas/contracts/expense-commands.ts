import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { phrase } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import { editedText } from '../../values/edited-text';
import * as field from '../../values/fields';
import { entryDateDoubt, paymentDoubt } from './doubts';
import type { Budget, Expense } from './model';

const expenseFields = {
  valueCents: field.cents('Amount', 1),
  date: field.date('Date').nullable(),
  description: field.text('Description', 500).nullable(),
  budgetId: field.id('Budget').nullable(),
  workOrderId: field.id('Work order').nullable(),
};

function needApprovedBudget(ctx: Context, budgetId: string, contractId: string): Budget {
  const budget = ctx.need('budget', budgetId);
  if (budget.contractId !== contractId) reject('expense.otherContract', 'The budget belongs to another contract');
  return budget.status === 'approved'
    ? budget
    : reject('expense.budgetUnapproved', 'Only an approved budget can be expensed');
}

/** An expense that is put against another budget takes that one's order, unless it had named an order of its own. */
export function orderAfterSwitch(
  db: Reader,
  { budgetId, workOrderId }: Pick<Expense, 'budgetId' | 'workOrderId'>,
  newBudgetId: string | null | undefined,
): string | null {
  const budget = db.get('budget', newBudgetId);
  const isOwn = workOrderId !== null && workOrderId !== db.get('budget', budgetId)?.workOrderId;
  return budget && !isOwn ? budget.workOrderId : workOrderId;
}

/**
 * Records spending on a contract. An expense is a fact, so neither the balance nor the contract's status stops it.
 * @param date By default, today.
 * @param workOrderId By default, the order of its budget.
 */
export const createExpense = command({
  act: phrase('record an expense'),
  roles: MANAGERS,
  payload: field.shape({
    ...expenseFields,
    contractId: field.id('Contract').required(),
    valueCents: expenseFields.valueCents.required(),
  }),
  run(ctx, id, { contractId, valueCents, date, description, budgetId = null, workOrderId }) {
    ctx.need('contract', contractId);
    const budget = budgetId ? needApprovedBudget(ctx, budgetId, contractId) : undefined;
    if (workOrderId) ctx.need('workOrder', workOrderId);
    ctx.create('expense', id, {
      contractId,
      budgetId,
      workOrderId: workOrderId ?? budget?.workOrderId ?? null,
      valueCents,
      date: date ?? ctx.today,
      description: description?.trim() ?? '',
    });
  },
  doubt(ctx, _id, { contractId, valueCents, date, description, budgetId = null }) {
    const contract = ctx.need('contract', contractId);
    const payment = { valueCents, budgetId, date: date ?? ctx.today, description: description?.trim() ?? '' };
    return entryDateDoubt(ctx, contract, date) ?? paymentDoubt(ctx, contract, payment);
  },
});

/** Changes an expense. With another budget it takes that budget's order, unless it names its own. */
export const updateExpense = command({
  act: phrase('edit an expense'),
  roles: MANAGERS,
  payload: field.shape(expenseFields),
  run(ctx, id, { date, description, ...changes }) {
    const expense = ctx.need('expense', id);
    const budget = changes.budgetId ? needApprovedBudget(ctx, changes.budgetId, expense.contractId) : undefined;
    if (changes.workOrderId) ctx.need('workOrder', changes.workOrderId);
    const named =
      changes.workOrderId === undefined ? orderAfterSwitch(ctx, expense, changes.budgetId) : changes.workOrderId;
    const workOrderId = named ?? budget?.workOrderId ?? null;
    ctx.update('expense', id, {
      ...changes,
      workOrderId,
      date: date ?? undefined,
      description: editedText(description),
    });
  },
  doubt(ctx, id, { date, ...changes }) {
    const expense = ctx.need('expense', id);
    const contract = ctx.need('contract', expense.contractId);
    const { valueCents = expense.valueCents, budgetId = expense.budgetId } = changes;
    const repaid = valueCents !== expense.valueCents || budgetId !== expense.budgetId;
    const payment = { ...expense, valueCents, budgetId, date: date ?? expense.date };
    return entryDateDoubt(ctx, contract, date) ?? (repaid ? paymentDoubt(ctx, contract, payment, expense) : null);
  },
});

/** Takes an expense off its contract. */
export const deleteExpense = command({
  act: phrase('delete an expense'),
  roles: MANAGERS,
  payload: field.nothing(),
  run: (ctx, id) => ctx.remove('expense', ctx.need('expense', id).id),
});

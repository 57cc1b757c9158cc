import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { choiceName } from '../describing/choice-names';
import { lineProblem, linesTotal } from './budget-lines';
import { approvalDoubt } from './doubts';
import { keyedLines, replacingLines, withLineEdits } from './line-edits';
import { BUDGET_STATUSES, type Budget, type BudgetLine } from './model';
import { approvalTime, contractStanding } from './standing';

export const INSUFFICIENT_BALANCE = coded('contract.insufficientBalance', 'Insufficient balance');
const MOST_BUDGET_LINES = 10_000;

const lineKey = field.filledText('Line key', 80);

// A discount is a line with a negative price.
export const budgetLineSchema = field.shape({
  description: field.filledText('Description', 1000).required(),
  qty: field.decimal('Quantity', -1e11, 1e11).required(),
  unitPriceCents: field.cents('Unit price', -field.MAX_CENTS).required(),
  totalCents: field.cents('Total', -field.MAX_CENTS).required(),
  // Extraction adds these two, so that its lines can be sent as they come. Neither is stored.
  row: field.whole('Row', 1, 1e7),
  problem: field.text('Problem', 300).nullable(),
  key: lineKey,
});

const budgetFields = {
  lines: field.list('Lines', budgetLineSchema.required(), MOST_BUDGET_LINES),
  workOrderId: field.id('Work order').nullable(),
  sourceAttachmentId: field.id('Source file').nullable(),
};

function checkedLines(sent: readonly BudgetLine[]): Pick<Budget, 'lines' | 'totalCents'> {
  const lines = sent.map(({ description, qty, unitPriceCents, totalCents }, at) => {
    const line = { description: description.trim(), qty, unitPriceCents, totalCents };
    const problem = lineProblem(line);
    return problem
      ? reject('budget.lineNeedsMending', 'Line {number} needs mending: {problem}', { number: at + 1, problem })
      : line;
  });
  const totalCents = linesTotal(lines);
  if (totalCents < 0) reject('budget.negativeTotal', "A budget's total can't be below zero");
  if (totalCents > field.MAX_CENTS) reject('budget.totalTooLarge', "The budget's total is too large");
  return { lines, totalCents };
}

function checkLinks(
  ctx: Context,
  budget: Budget,
  sent: Partial<Pick<Budget, 'workOrderId' | 'sourceAttachmentId'>>,
): void {
  if (sent.workOrderId) ctx.need('workOrder', sent.workOrderId);
  if (!sent.sourceAttachmentId) return;
  const { parentId } = ctx.need('attachment', sent.sourceAttachmentId);
  if (![budget.id, budget.contractId, budget.workOrderId].includes(parentId)) {
    reject('budget.straySource', 'The source file must be attached to the budget, its contract or its order');
  }
}

/**
 * Adds a draft budget to a contract.
 * @param lines Each total must be quantity × unit price to within a cent. A discount has a negative price. Lines from
 *   `POST /budgets/extract` can be sent as they are.
 */
export const createBudget = command({
  act: phrase('add a budget'),
  roles: MANAGERS,
  payload: field.shape({
    ...budgetFields,
    contractId: field.id('Contract').required(),
    lines: budgetFields.lines.required(),
  }),
  run(ctx, id, { contractId, lines, workOrderId = null, sourceAttachmentId = null }) {
    ctx.need('contract', contractId);
    const links = { workOrderId, sourceAttachmentId };
    const draft = { status: 'draft', lineKeys: null, approvedAt: null, closedAt: null } as const;
    checkLinks(ctx, ctx.create('budget', id, { contractId, ...links, ...checkedLines(lines), ...draft }), links);
  },
});

/**
 * Changes a draft budget.
 * @param lines Replaces every line.
 * @param putLines Changes only the lines with these keys, from the budget's `lineKeys`. A key that it lacks adds a line
 *   at the end.
 * @param removeLines The keys of lines to remove.
 */
export const updateBudget = command({
  act: phrase('edit a budget'),
  roles: MANAGERS,
  payload: field.shape({
    ...budgetFields,
    putLines: field.list('Lines', budgetLineSchema.shape({ key: lineKey.required() }).required(), MOST_BUDGET_LINES),
    removeLines: field.list('Removed lines', lineKey.required(), MOST_BUDGET_LINES),
  }),
  run(ctx, id, { lines: whole, putLines, removeLines, ...links }) {
    const budget = ctx.need('budget', id);
    if (budget.status !== 'draft')
      reject('budget.notDraft', 'The budget is {status}, and only a draft can be edited', {
        status: choiceName(budget.status),
      });
    checkLinks(ctx, ctx.update('budget', id, links), links);
    if (!whole && !putLines?.length && !removeLines?.length) return;
    const stored = keyedLines(budget);
    const start = whole ? replacingLines(stored, whole, ctx.newId('budget')) : stored;
    const lines = withLineEdits(start, { putLines, removeLines });
    if (lines.length > MOST_BUDGET_LINES) reject('budget.tooManyLines', 'The budget has too many lines');
    ctx.update('budget', id, { ...checkedLines(lines), lineKeys: lines.map(({ key }) => key) });
  },
});

function checkApproval(ctx: Context, budget: Budget): void {
  const contract = ctx.need('contract', budget.contractId);
  if (budget.lines.length === 0) reject('budget.noLines', 'A budget needs at least one line');
  if (contract.status !== 'active')
    reject('contract.notActive', 'The contract is {status}', { status: choiceName(contract.status) });
  if (budget.totalCents > contractStanding(ctx, contract).balanceCents) reject(INSUFFICIENT_BALANCE);
}

/**
 * Approves or rejects a draft, or makes a rejected budget a draft again. An approval is final, needs an active contract
 * with enough balance, and reserves the total.
 * @param totalCents The total that the sender saw. An approval is a `conflict` if it has changed.
 */
export const changeBudgetStatus = command({
  act: phrase('approve or reject a budget'),
  roles: MANAGERS,
  payload: field.shape({
    from: field.choice('Current status', BUDGET_STATUSES).required(),
    to: field.choice('New status', BUDGET_STATUSES).required(),
    /** The total that the person saw. */
    totalCents: field.cents('Total'),
  }),
  run(ctx, id, { from, to, totalCents }) {
    const budget = ctx.need('budget', id);
    if (budget.status !== from)
      conflict(
        'budget.statusChanged',
        'The budget is now {status, select, draft {a draft} approved {approved} other {rejected}}',
        { status: budget.status },
      );
    if (from === 'approved') reject('budget.approvalFinal', 'An approval is final');
    if (from === to) reject('budget.sameStatus', 'The budget already has that status');
    if (from === 'rejected' && to !== 'draft')
      reject('budget.reopenFirst', 'Reopen a rejected budget before approving it');
    if (to === 'approved') {
      if (totalCents !== undefined && totalCents !== budget.totalCents)
        conflict('budget.totalChanged', 'Its total changed after you saw it');
      checkApproval(ctx, budget);
    }
    ctx.update('budget', id, { status: to, approvedAt: to === 'approved' ? ctx.now : undefined }, { action: 'status' });
  },
  doubt: (ctx, id, { to }) => (to === 'approved' ? approvalDoubt(ctx, ctx.need('budget', id)) : null),
});

/** Frees what an approved budget still reserves. It keeps the status `approved`, and gets a `closedAt`. */
export const closeBudget = command({
  act: phrase('close a budget'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const budget = ctx.need('budget', id);
    if (budget.status !== 'approved') reject('budget.closeUnapproved', 'Only an approved budget can be closed');
    const closing = { approvedAt: approvalTime(budget), closedAt: budget.closedAt ?? ctx.now };
    ctx.update('budget', id, closing, { action: 'status' });
  },
});

/** Makes a closed budget reserve its remainder again, if the balance allows. */
export const undoBudgetClosing = command({
  act: phrase('undo the closing of a budget'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const contract = ctx.need('contract', ctx.need('budget', id).contractId);
    const before = contractStanding(ctx, contract).balanceCents;
    ctx.update('budget', id, { closedAt: null }, { action: 'status' });
    if (contractStanding(ctx, contract).balanceCents < Math.min(before, 0)) reject(INSUFFICIENT_BALANCE);
  },
});

/** Deletes a budget that has no expenses. */
export const deleteBudget = command({
  act: phrase('delete a budget'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const expenses = ctx.find('expense', 'contractId', ctx.need('budget', id).contractId);
    if (expenses.some(({ budgetId }) => budgetId === id))
      reject('budget.hasExpenses', "A budget with expenses can't be deleted");
    ctx.remove('budget', id);
  },
});

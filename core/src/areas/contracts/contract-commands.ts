import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import { editedText } from '../../values/edited-text';
import * as field from '../../values/fields';
import { choiceName } from '../describing/choice-names';
import { entryDateDoubt, overdraftDoubt, termDoubt } from './doubts';
import { CONTRACT_STATUSES, type Contract } from './model';
import { contractStanding } from './standing';

const contractFields = {
  supplierName: field.filledText('Supplier', 200),
  supplierTaxId: field.text('Tax number', 40).nullable(),
  number: field.text('Contract number', 60).nullable(),
  startDate: field.date('Start date').nullable(),
  endDate: field.date('End date').nullable(),
  originalValueCents: field.cents('Original value'),
};

/** Runs after the write, which a refusal takes back. */
function checkContract(ctx: Context, contract: Contract): void {
  const { startDate, endDate } = contract;
  if (startDate && endDate && endDate < startDate)
    reject('contract.endsBeforeStart', "A contract can't end before it starts");
  if (contractStanding(ctx, contract).valueCents < 0)
    reject('contract.negativeValue', "The contract's value can't go below zero");
}

/**
 * Adds a contract. Its balance is its value with adjustments, less its expenses and what approved budgets reserve.
 * @param currency By default, the organisation's.
 */
export const createContract = command({
  act: phrase('add a contract'),
  roles: MANAGERS,
  payload: field.shape({
    ...contractFields,
    supplierName: contractFields.supplierName.required(),
    originalValueCents: contractFields.originalValueCents.required(),
    currency: field
      .text('Currency', 3)
      .matches(/^[A-Z]{3}$/, {
        message: coded('contract.badCurrency', 'Currency must be a three-letter code such as EUR'),
      })
      .nullable(),
    status: field.choice('Status', CONTRACT_STATUSES),
  }),
  run(ctx, id, payload) {
    const contract = ctx.create('contract', id, {
      supplierName: payload.supplierName.trim(),
      supplierTaxId: payload.supplierTaxId?.trim() ?? '',
      number: payload.number?.trim() ?? '',
      startDate: payload.startDate ?? null,
      endDate: payload.endDate ?? null,
      originalValueCents: payload.originalValueCents,
      currency: payload.currency ?? ctx.organisation.currency,
      status: payload.status ?? 'active',
    });
    checkContract(ctx, contract);
  },
  doubt: (ctx, _id, { startDate, endDate }) => termDoubt(ctx, { startDate, endDate }),
});

/** Changes a contract's terms, but not its currency or status. */
export const updateContract = command({
  act: phrase('edit a contract'),
  roles: MANAGERS,
  payload: field.shape(contractFields),
  run(ctx, id, { supplierName, supplierTaxId, number, ...changes }) {
    ctx.need('contract', id);
    const texts = {
      supplierName: supplierName?.trim(),
      supplierTaxId: editedText(supplierTaxId),
      number: editedText(number),
    };
    checkContract(ctx, ctx.update('contract', id, { ...changes, ...texts }));
  },
  doubt(ctx, id, { startDate, endDate, originalValueCents }) {
    const contract = ctx.need('contract', id);
    const takenCents = contract.originalValueCents - (originalValueCents ?? contract.originalValueCents);
    return termDoubt(ctx, { startDate, endDate }) ?? overdraftDoubt(ctx, contract, takenCents);
  },
});

/** Suspends, closes or reactivates a contract. Only an active one can have budgets approved. */
export const changeContractStatus = command({
  act: phrase("change a contract's status"),
  roles: MANAGERS,
  payload: field.shape({
    from: field.choice('Current status', CONTRACT_STATUSES).required(),
    to: field.choice('New status', CONTRACT_STATUSES).required(),
  }),
  run(ctx, id, { from, to }) {
    const { status } = ctx.need('contract', id);
    if (status !== from)
      conflict('contract.statusChanged', 'The contract is now {status}', { status: choiceName(status) });
    if (status === to)
      reject('contract.sameStatus', 'The contract is already {status}', { status: choiceName(status) });
    ctx.update('contract', id, { status: to }, { action: 'status' });
  },
});

/** Deletes a contract to which no adjustment, budget, expense, order or plan refers. */
export const deleteContract = command({
  act: phrase('delete a contract'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    ctx.need('contract', id);
    const users = ['contractAdjustment', 'budget', 'expense', 'workOrder', 'preventivePlan'] as const;
    if (users.some((entity) => ctx.find(entity, 'contractId', id).length > 0)) {
      reject(
        'contract.inUse',
        "A contract with adjustments, budgets, expenses, orders or plans can't be deleted. Close it instead.",
      );
    }
    ctx.remove('contract', id);
  },
});

/**
 * Raises or lowers a contract's value, which can't go below zero.
 * @param date By default, today.
 */
export const createAdjustment = command({
  act: phrase('adjust a contract'),
  roles: MANAGERS,
  payload: field.shape({
    contractId: field.id('Contract').required(),
    kind: field.choice('Kind', ['addendum', 'subtraction'] as const).required(),
    valueCents: field.cents('Amount', 1).required(),
    reason: field.text('Reason', 500).nullable(),
    date: field.date('Date').nullable(),
  }),
  run(ctx, id, { reason, date, ...adjustment }) {
    const contract = ctx.need('contract', adjustment.contractId);
    ctx.create('contractAdjustment', id, { ...adjustment, reason: reason?.trim() ?? '', date: date ?? ctx.today });
    checkContract(ctx, contract);
  },
  doubt(ctx, _id, { contractId, kind, valueCents, date }) {
    const contract = ctx.need('contract', contractId);
    return (
      entryDateDoubt(ctx, contract, date) ?? overdraftDoubt(ctx, contract, kind === 'subtraction' ? valueCents : 0)
    );
  },
});

/** Takes an adjustment off its contract. */
export const deleteAdjustment = command({
  act: phrase('delete an adjustment'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const { contractId } = ctx.need('contractAdjustment', id);
    ctx.remove('contractAdjustment', id);
    checkContract(ctx, ctx.need('contract', contractId));
  },
  doubt(ctx, id) {
    const { contractId, kind, valueCents } = ctx.need('contractAdjustment', id);
    return overdraftDoubt(ctx, ctx.need('contract', contractId), kind === 'addendum' ? valueCents : 0);
  },
});

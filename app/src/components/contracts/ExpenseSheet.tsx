import {
  budgetTitle,
  commands,
  entriesOfContract,
  orderAfterSwitch,
  t,
  type Contract,
  type Expense,
  type Intent,
  type Payload,
} from '@fmm/core';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { Option } from '../../types/look';
import { changedFields, formValues } from '../../utils/form-values';
import { ChoiceField, DateField, NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Button } from '../ui/Button';
import { OrderField } from './OrderField';

const FIELDS = ['contractId', 'valueCents', 'date', 'description', 'budgetId', 'workOrderId'] as const;

interface ExpenseSheetProps {
  contract: Contract;
  /** An expense to edit, or the first values of a new one. */
  expense: Partial<Expense>;
  onClose: () => void;
}

/** Shows at once the order that comes with the chosen budget. */
function BudgetField({ options }: { options: readonly Option[] }) {
  const db = useRecords();
  const { values, setFieldValue } = useFormikContext<Pick<Expense, 'budgetId' | 'workOrderId'>>();
  const chosenBefore = useRef(values.budgetId);
  const follow = useEffectEvent((budgetId: string | null) => {
    if (!budgetId || budgetId === chosenBefore.current) return;
    void setFieldValue('workOrderId', orderAfterSwitch(db, { ...values, budgetId: chosenBefore.current }, budgetId));
    chosenBefore.current = budgetId;
  });
  useEffect(() => follow(values.budgetId), [values.budgetId]);
  return (
    <ChoiceField
      name="budgetId"
      label={t('Budget')}
      hint={t('The expense uses up what it reserves')}
      options={options}
      clearable
    />
  );
}

export function ExpenseSheet({ contract, expense, onClose }: ExpenseSheetProps) {
  const db = useRecords();
  const format = useFormat();
  const date = useToday();
  const { save } = useChanges();
  const { id, editing, initial, intentFor } = useRecordForm('expense', expense.id, () =>
    formValues(FIELDS, { contractId: contract.id, date, ...expense }),
  );
  const intentOf = (values: typeof initial): Intent => {
    if (!editing || values.budgetId === initial.budgetId) return intentFor(values);
    // Left out, the order would follow the budget even if the person had chosen to keep it.
    const changes = { ...changedFields(initial, values), workOrderId: values.workOrderId };
    return ['expense update', id, changes as Payload<'expense update'>];
  };
  const deleteTool = useDeleteTool('expense', id, onClose);
  const budgets = entriesOfContract(db, 'budget', contract.id)
    .filter(({ status }) => status === 'approved')
    .map((budget) => ({
      value: budget.id,
      label: budgetTitle(budget),
      detail: format.money(budget.totalCents, contract.currency) ?? '',
    }));
  return (
    <FormSheet
      title={editing ? t('Edit expense') : t('Record an expense')}
      onClose={onClose}
      initial={initial}
      schema={commands['expense create'].payload}
      onSave={(values) => save(intentOf(values))}
    >
      <NumberField name="valueCents" label={t('Amount ({currency})', { currency: contract.currency })} kind="money" />
      <TextField name="description" label={t('Description')} />
      <DateField name="date" label={t('Date')} />
      {budgets.length > 0 && <BudgetField options={budgets} />}
      <OrderField />
      {editing && deleteTool && <Button {...deleteTool} kind="danger" />}
    </FormSheet>
  );
}

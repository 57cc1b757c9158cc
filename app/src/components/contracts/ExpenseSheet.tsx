import { budgetTitle, commands, entriesOfContract, type Contract, type Expense } from '@fmm/core';
import { useChanges } from '../../hooks/useChanges';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formValues } from '../../utils/form-values';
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

export function ExpenseSheet({ contract, expense, onClose }: ExpenseSheetProps) {
  const db = useRecords();
  const format = useFormat();
  const date = useToday();
  const { save } = useChanges();
  const { id, editing, initial, intentFor } = useRecordForm('expense', expense.id, () =>
    formValues(FIELDS, { contractId: contract.id, date, ...expense }),
  );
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
      title={editing ? 'Edit expense' : 'Record an expense'}
      onClose={onClose}
      initial={initial}
      schema={commands['expense create'].payload}
      onSave={(values) => save(intentFor(values))}
    >
      <NumberField name="valueCents" label={`Amount (${contract.currency})`} kind="money" />
      <TextField name="description" label="Description" />
      <DateField name="date" label="Date" />
      {budgets.length > 0 && (
        <ChoiceField
          name="budgetId"
          label="Budget"
          hint="The expense uses up what it reserves"
          options={budgets}
          clearable
        />
      )}
      <OrderField />
      {editing && deleteTool && <Button {...deleteTool} kind="danger" />}
    </FormSheet>
  );
}

import { budgetLineSchema, editedLine, formatMoney, t, type BudgetLine } from '@fmm/core';
import { useState } from 'react';
import { formValues } from '../../utils/form-values';
import { NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { AmountRow } from './AmountRow';

const FIELDS = ['description', 'qty', 'unitPriceCents'] as const;

interface LineSheetProps {
  line: BudgetLine | undefined;
  currency: string;
  onSave: (line: BudgetLine) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function LineSheet({ line, currency, onSave, onRemove, onClose }: LineSheetProps) {
  const [initial] = useState(() => formValues(FIELDS, line ?? { qty: 1 }));
  const asLine = (values: typeof initial) => editedLine(line, values as Omit<BudgetLine, 'totalCents'>);
  const save = async (values: typeof initial) => {
    onSave(asLine(values));
    return { saved: true } as const;
  };
  return (
    <FormSheet
      title={line ? t('Edit line') : t('Add line')}
      saveLabel={t('Save line')}
      remove={line && { label: t('Remove line'), onPress: onRemove }}
      onClose={onClose}
      initial={initial}
      schema={budgetLineSchema}
      toPayload={asLine}
      onSave={save}
    >
      {(values) => (
        <>
          <TextField name="description" label={t('Description')} />
          <NumberField name="qty" label={t('Quantity')} />
          <NumberField
            name="unitPriceCents"
            label={t('Unit price ({currency})', { currency })}
            hint={t('A discount has a minus sign')}
            kind="money"
            signed
          />
          <AmountRow strong label={t('Total')} amount={formatMoney(asLine(values).totalCents, currency)} />
        </>
      )}
    </FormSheet>
  );
}

import { commands, phrase, t, type Contract, type Payload } from '@fmm/core';
import { useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { useToday } from '../../hooks/useToday';
import { formValues } from '../../utils/form-values';
import { optionsFrom } from '../../utils/lists';
import { newId } from '../../utils/new-id';
import { DateField, NumberField, SelectField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

const FIELDS = ['contractId', 'kind', 'valueCents', 'reason', 'date'] as const;
const KINDS = { addendum: phrase('Addendum: raises the value'), subtraction: phrase('Subtraction: lowers the value') };

export function AdjustmentSheet({ contract, onClose }: { contract: Contract; onClose: () => void }) {
  const date = useToday();
  const { save } = useChanges();
  const [initial] = useState(() => formValues(FIELDS, { contractId: contract.id, kind: 'addendum', date }));
  return (
    <FormSheet
      title={t('Adjust the value')}
      onClose={onClose}
      initial={initial}
      schema={commands['contractAdjustment create'].payload}
      onSave={(values) => save(['contractAdjustment create', newId(), values as Payload<'contractAdjustment create'>])}
    >
      <SelectField name="kind" label={t('Kind')} options={optionsFrom(KINDS)} />
      <NumberField name="valueCents" label={t('Amount ({currency})', { currency: contract.currency })} kind="money" />
      <TextField name="reason" label={t('Reason')} />
      <DateField name="date" label={t('Date')} />
    </FormSheet>
  );
}

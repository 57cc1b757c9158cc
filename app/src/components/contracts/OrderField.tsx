import { orderChoices, recordLabel, t } from '@fmm/core';
import { useField } from 'formik';
import { useState } from 'react';
import { useLinkedPast } from '../../hooks/history/usePast';
import { useRecords } from '../../hooks/useRecords';
import { ChoiceField } from '../form/fields';

/** The order that a budget or an expense is for. */
export function OrderField() {
  const db = useRecords();
  const [{ value }] = useField<string | null>('workOrderId');
  const [stored] = useState(value);
  const past = useLinkedPast([stored]);
  const held = orderChoices(db);
  const label = stored ? recordLabel(past.view ?? db, 'workOrder', stored) : undefined;
  const options =
    stored && past.gaps.length > 0 ? [...held, { value: stored, label: label ?? t('An older order') }] : held;
  if (options.length === 0) return null;
  return (
    <ChoiceField
      name="workOrderId"
      label={t('Work order')}
      hint={t('Reports count the spending under its unit')}
      options={options}
      clearable
    />
  );
}

import { orderChoices, recordLabel, t } from '@fmm/core';
import { useField } from 'formik';
import { useState } from 'react';
import { useEarlierOrders, useLinkedPast } from '../../hooks/history/usePast';
import { useRecords } from '../../hooks/useRecords';
import { ChoiceField } from '../form/fields';
import { PastNotice } from '../history/PastNotice';

/** The order that a budget or an expense is for. A search also finds those that have left the device. */
export function OrderField() {
  const db = useRecords();
  const [{ value }] = useField<string | null>('workOrderId');
  const [search, setSearch] = useState('');
  const earlier = useEarlierOrders({ search });
  const linked = useLinkedPast([value]);
  const found = orderChoices(earlier.view ?? db);
  const options =
    value && !found.some((option) => option.value === value)
      ? [...found, { value, label: recordLabel(linked.view ?? db, 'workOrder', value) ?? t('An older order') }]
      : found;
  const hasEarlier = earlier.gaps.length > 0;
  if (options.length === 0 && !hasEarlier) return null;
  return (
    <ChoiceField
      name="workOrderId"
      label={t('Work order')}
      hint={t('Reports count the spending under its unit')}
      options={options}
      further={hasEarlier ? { onSearch: setSearch, notice: <PastNotice gap="orders" past={earlier} /> } : undefined}
      clearable
    />
  );
}

import { compareKeys, oncePerList, orderNumber, t, titleOf, type WorkOrder } from '@fmm/core';
import { useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { ChoiceField } from '../form/fields';

const newestFirst = oncePerList((orders: readonly WorkOrder[]) =>
  [...orders].sort((a, b) => compareKeys(b.createdAt, a.createdAt)),
);

/** The order that a budget or an expense is for. */
export function OrderField() {
  const orders = newestFirst(useRecords().all('workOrder'));
  const options = useMemo(
    () => orders.map((order) => ({ value: order.id, label: `${orderNumber(order)} ${titleOf(order)}` })),
    [orders],
  );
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

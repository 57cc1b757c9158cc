import { compareKeys, oncePerList, orderNumber, titleOf, type WorkOrder } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { ChoiceField } from '../form/fields';

const newestFirst = oncePerList((orders: readonly WorkOrder[]) =>
  [...orders]
    .sort((a, b) => compareKeys(b.createdAt, a.createdAt))
    .map((order) => ({ value: order.id, label: `${orderNumber(order)} ${titleOf(order)}` })),
);

/** The order that a budget or an expense is for. */
export function OrderField() {
  const options = newestFirst(useRecords().all('workOrder'));
  if (options.length === 0) return null;
  return (
    <ChoiceField
      name="workOrderId"
      label="Work order"
      hint="Reports count the spending under its unit"
      options={options}
      clearable
    />
  );
}

import { orderChoices, t } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { ChoiceField } from '../form/fields';

/** The order that a budget or an expense is for. */
export function OrderField() {
  const options = orderChoices(useRecords());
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

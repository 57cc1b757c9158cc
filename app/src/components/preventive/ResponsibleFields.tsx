import { t } from '@fmm/core';
import { useContractOptions, useWorkerOptions } from '../../hooks/preventive/usePlanOptions';
import { ChoiceField, useFormField } from '../form/fields';

/** The form's `assigneeId` and `contractId`. */
export function ResponsibleFields({ unitId }: { unitId?: string }) {
  const workers = useWorkerOptions(unitId);
  const contracts = useContractOptions(useFormField<string | null>('contractId').value);
  const hint = t("With nobody named, any technician of the machine's unit can take the work.");
  return (
    <>
      <ChoiceField name="assigneeId" label={t('Assignee')} hint={hint} options={workers} clearable />
      {contracts.length > 0 && <ChoiceField name="contractId" label={t('Contract')} options={contracts} clearable />}
    </>
  );
}

import { custodianName, t } from '@fmm/core';
import { useState } from 'react';
import { useCustodianOptions } from '../../hooks/custody/useCustodianOptions';
import { useRecords } from '../../hooks/useRecords';
import { ChoiceField, useFormField } from '../form/fields';
import { Button } from '../ui/Button';
import { CustodianSheet } from './CustodianSheet';

interface CustodianFieldProps {
  name: string;
  label: string;
  hint?: string;
  /** Someone who is not offered. */
  except?: string;
  clearable?: boolean;
}

/** A custodian from the list, or one who is added on the spot. */
export function CustodianField({ except, ...field }: CustodianFieldProps) {
  const options = useCustodianOptions().filter(({ value }) => value !== except);
  const { onChange } = useFormField<string | null>(field.name);
  const [adding, setAdding] = useState(false);
  return (
    <>
      <ChoiceField {...field} options={options} />
      <Button kind="quiet" icon="person-add-outline" label={t('New custodian')} onPress={() => setAdding(true)} />
      {adding && <CustodianSheet onSaved={onChange} onClose={() => setAdding(false)} />}
    </>
  );
}

/** Who answers for what is moved. An organisation without custodians is not asked. */
export function NextCustodianField() {
  const db = useRecords();
  const options = useCustodianOptions();
  const headId = db.get('unit', useFormField<string | null>('toUnitId').value)?.headId;
  if (options.length === 0) return null;
  return (
    <ChoiceField
      name="custodianId"
      label={t('New custodian (optional)')}
      hint={
        headId ? t('Without one, {name} answers as the head there.', { name: custodianName(db, headId) }) : undefined
      }
      options={options}
      clearable
    />
  );
}

import { commands, t, userList } from '@fmm/core';
import { useChanges } from '../../hooks/useChanges';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useRecords';
import { formValues } from '../../utils/form-values';
import { ChoiceField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

const FIELDS = ['name', 'reference', 'userId'] as const;

interface CustodianSheetProps {
  /** Without one, a custodian is added. */
  custodianId?: string;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function CustodianSheet({ custodianId, onSaved, onClose }: CustodianSheetProps) {
  const { save } = useChanges();
  const accounts = userList(useRecords()).map(({ id, displayName }) => ({ value: id, label: displayName }));
  const { id, editing, initial, intentFor } = useRecordForm('custodian', custodianId, (stored) =>
    formValues(FIELDS, stored ?? {}),
  );
  const saveCustodian = async (values: typeof initial) => {
    const result = await save(intentFor(values));
    if (result.saved) onSaved?.(id);
    return result;
  };
  return (
    <FormSheet
      title={editing ? t('Edit custodian') : t('New custodian')}
      initial={initial}
      schema={commands['custodian create'].payload}
      onSave={saveCustodian}
      onClose={onClose}
    >
      <TextField name="name" label={t('Name')} autoCapitalize="words" />
      <TextField name="reference" label={t('Staff number (optional)')} />
      <ChoiceField
        name="userId"
        label={t('Account (optional)')}
        hint={t('A custodian needs no account.')}
        options={accounts}
        clearable
      />
    </FormSheet>
  );
}

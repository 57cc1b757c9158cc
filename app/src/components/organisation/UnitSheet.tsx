import { commands, t, type Unit } from '@fmm/core';
import { useFormikContext } from 'formik';
import { useChanges } from '../../hooks/useChanges';
import { useRecordForm } from '../../hooks/useRecordForm';
import { formValues } from '../../utils/form-values';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { ButtonRow } from '../ui/Button';
import { Text } from '../ui/Text';

const FIELDS = ['name', 'address'] as const;

/** This closes the sheet, so it is offered only while nothing typed would be lost. */
function Archiving({ unit: { id, archivedAt }, onDone }: { unit: Unit; onDone: () => void }) {
  const { perform, objection } = useChanges();
  if (useFormikContext().dirty) return null;
  const intent = [archivedAt ? 'unit restore' : 'unit archive', id, {}] as const;
  const reason = objection(intent);
  return (
    <>
      <ButtonRow
        actions={[
          !reason && {
            label: archivedAt ? t('Restore unit') : t('Archive unit'),
            icon: 'archive-outline',
            onPress: async () =>
              (await perform(archivedAt ? t('Unit restored') : t('Unit archived'), intent)) && onDone(),
          },
        ]}
      />
      {!!reason && (
        <Text variant="small" tone="secondary">
          {reason}.
        </Text>
      )}
    </>
  );
}

export function UnitSheet({ unitId, onClose }: { unitId?: string; onClose: () => void }) {
  const { save } = useChanges();
  const { record, initial, intentFor } = useRecordForm('unit', unitId, (stored) => formValues(FIELDS, stored ?? {}));
  return (
    <FormSheet
      title={record ? t('Edit unit') : t('New unit')}
      initial={initial}
      schema={commands['unit create'].payload}
      onSave={(values) => save(intentFor(values))}
      onClose={onClose}
    >
      <TextField name="name" label={t('Name')} />
      <TextField name="address" label={t('Address')} />
      {record && <Archiving unit={record} onDone={onClose} />}
    </FormSheet>
  );
}

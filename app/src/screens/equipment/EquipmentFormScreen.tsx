import { commands, linkableAssets, t, unitName } from '@fmm/core';
import { useMemo } from 'react';
import { ChoiceField, DateField, NumberField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { Section } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useRecords';
import { onlyUnit, useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';
import { formValues } from '../../utils/form-values';

const FIELDS = ['name', 'manufacturer', 'serial', 'capacity', 'unitId', 'assetId', 'warrantyEnd', 'hours'] as const;

function AssetField({ unitId, equipmentId }: { unitId: string | null; equipmentId: string }) {
  const db = useRecords();
  const options = useMemo(
    () =>
      (unitId ? linkableAssets(db, unitId, equipmentId) : []).map(({ id, tag, name, location }) => ({
        value: id,
        label: `${tag} ${name}`,
        detail: location ?? undefined,
      })),
    [db, unitId, equipmentId],
  );
  if (!unitId) return null;
  if (options.length === 0) {
    return (
      <Text tone="secondary">
        {t('{unit} has no asset to link it to. It can be given a tag later.', { unit: unitName(db, unitId) })}
      </Text>
    );
  }
  const hint = t('Linked equipment shares the QR code of its asset, and moves with it.');
  return <ChoiceField name="assetId" label={t('Linked asset')} hint={hint} options={options} clearable />;
}

export function EquipmentFormScreen({ route }: ScreenProps<'EquipmentForm'>) {
  const nav = useNav();
  const db = useRecords();
  const { save } = useChanges();
  const units = useUnitOptions('own');
  const { id, editing, initial, missing, intentFor } = useRecordForm('equipment', route.params?.id, (stored) =>
    formValues(FIELDS, stored ?? { unitId: onlyUnit(units) }),
  );
  if (missing) return <NotFound entity="equipment" />;

  // An asset that was picked before the unit was changed no longer shows in its field.
  const toPayload = (values: typeof initial) =>
    editing || db.get('asset', values.assetId as string | null)?.unitId === values.unitId
      ? values
      : { ...values, assetId: null };
  return (
    <FormFrame
      title={editing ? t('Edit equipment') : t('New equipment')}
      initial={initial}
      schema={commands['equipment create'].payload}
      onSave={(values) => save(intentFor(values, toPayload))}
      onSaved={editing ? undefined : () => nav.replace('Equipment', { id })}
    >
      {(values) => (
        <>
          <Section title={t('What it is')} icon="hardware-chip" tone="violet">
            <TextField name="name" label={t('Name')} />
            <TextField name="manufacturer" label={t('Manufacturer')} />
            <TextField name="serial" label={t('Serial number')} autoCapitalize="characters" />
            <TextField
              name="capacity"
              label={t('Capacity')}
              hint={t('As on its plate, such as 12,000 BTU/h or 6 kg.')}
            />
            {!editing && (
              <NumberField name="hours" label={t('Hour meter')} hint={t('What it shows now, if it has one.')} />
            )}
          </Section>
          <Section title={t('Where it is')} icon="location" tone="green">
            {!editing && <ChoiceField name="unitId" label={t('Unit')} options={units} />}
            <AssetField unitId={values.unitId as string | null} equipmentId={id} />
          </Section>
          <Section title={t('Warranty')} icon="shield-checkmark" tone="amber">
            <DateField name="warrantyEnd" label={t('End of warranty')} hint={t('Home warns 30 days ahead.')} />
          </Section>
        </>
      )}
    </FormFrame>
  );
}

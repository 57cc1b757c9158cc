import { coded, commands, t, VEHICLE_STATUS_NAMES } from '@fmm/core';
import { editedOwnValues, OwnFieldInput, ownInputs } from '../../components/assets/OwnFieldInputs';
import { ChoiceField, NumberField, SelectField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { Section } from '../../components/ui/Card';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecordForm } from '../../hooks/useRecordForm';
import { onlyUnit, useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';
import { formValues } from '../../utils/form-values';
import { optionsFrom } from '../../utils/lists';

const FIELDS = ['plate', 'model', 'year', 'unitId', 'status', 'odometerKm', 'notes'] as const;

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>) {
  const nav = useNav();
  const { save } = useChanges();
  const units = useUnitOptions('own');
  const { id, editing, record, initial, missing, intentFor } = useRecordForm('vehicle', route.params?.id, (stored) => ({
    ...formValues(FIELDS, stored ?? { status: 'active', unitId: onlyUnit(units) }),
    own: ownInputs(stored?.extra),
  }));
  const toPayload = ({ own, ...values }: typeof initial) => ({ ...values, extra: editedOwnValues(initial.own, own) });
  if (missing) return <NotFound entity="vehicle" />;

  return (
    <FormFrame
      title={editing ? t('Edit vehicle') : t('New vehicle')}
      initial={initial}
      schema={commands['vehicle create'].payload}
      toPayload={toPayload}
      onSave={(values) => save(intentFor(values, toPayload))}
      onSaved={editing ? undefined : () => nav.replace('Vehicle', { id })}
    >
      <Section title={t('Vehicle')} icon="car" tone="violet">
        <TextField name="plate" label={t('Plate')} autoCapitalize="characters" autoCorrect={false} />
        <TextField name="model" label={t('Model')} />
        <NumberField name="year" label={t('Year')} kind="whole" />
        {!editing && (
          <NumberField
            name="odometerKm"
            label={t('Odometer (km)')}
            kind="whole"
            hint={t('No later reading can be lower.')}
          />
        )}
      </Section>
      <Section title={t(coded('vehicle.useSection', 'Use'))} icon="business" tone="green">
        <ChoiceField
          name="unitId"
          label={t('Unit')}
          options={units}
          hint={editing ? t('In another unit, it comes off its present routes.') : undefined}
        />
        <SelectField name="status" label={t('Status')} options={optionsFrom(VEHICLE_STATUS_NAMES)} />
        <TextField name="notes" label={t('Notes')} multiline />
      </Section>
      {record?.extra && (
        <Section title={t('Own fields')} icon="list" tone="violet">
          {Object.keys(record.extra).map((name) => (
            <OwnFieldInput key={name} name={name} />
          ))}
        </Section>
      )}
    </FormFrame>
  );
}

import { commands, VEHICLE_STATUS_NAMES, type Payload } from '@fmm/core';
import { useState } from 'react';
import { ChoiceField, NumberField, SelectField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { Section } from '../../components/ui/Card';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';
import { changedFields, formValues } from '../../utils/form-values';
import { optionsFrom } from '../../utils/lists';
import { newId } from '../../utils/new-id';

const FIELDS = ['plate', 'model', 'year', 'unitId', 'status', 'odometerKm'] as const;

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>) {
  const nav = useNav();
  const { save } = useChanges();
  const units = useUnitOptions('own');
  const isNew = !route.params?.id;
  const [id] = useState(route.params?.id ?? newId);
  const vehicle = useRecords().get('vehicle', id);
  const [initial] = useState(() =>
    formValues(FIELDS, vehicle ?? { status: 'active', unitId: units.length === 1 ? units[0]?.value : null }),
  );
  if (!isNew && !vehicle) return <NotFound what="Vehicle" />;

  return (
    <FormFrame
      title={isNew ? 'New vehicle' : 'Edit vehicle'}
      initial={initial}
      schema={commands['vehicle create'].payload}
      onSave={(values) =>
        isNew
          ? save(['vehicle create', id, values as Payload<'vehicle create'>])
          : save(['vehicle update', id, changedFields(initial, values) as Payload<'vehicle update'>])
      }
      onSaved={isNew ? () => nav.replace('Vehicle', { id }) : undefined}
    >
      <Section title="Vehicle" icon="car" tone="violet">
        <TextField name="plate" label="Plate" autoCapitalize="characters" autoCorrect={false} />
        <TextField name="model" label="Model" />
        <NumberField name="year" label="Year" kind="whole" />
        {isNew && (
          <NumberField name="odometerKm" label="Odometer (km)" kind="whole" hint="No later reading can be lower." />
        )}
      </Section>
      <Section title="Use" icon="business" tone="green">
        <ChoiceField
          name="unitId"
          label="Unit"
          options={units}
          hint={isNew ? undefined : 'In another unit, it comes off its present routes.'}
        />
        <SelectField name="status" label="Status" options={optionsFrom(VEHICLE_STATUS_NAMES)} />
      </Section>
    </FormFrame>
  );
}

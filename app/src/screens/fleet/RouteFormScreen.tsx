import { commands, ROUTE_KIND_NAMES, t } from '@fmm/core';
import { RouteVehicleField, WeekdaysField } from '../../components/fleet/route-fields';
import { ChoiceField, SelectField, TextField } from '../../components/form/fields';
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

const FIELDS = ['name', 'kind', 'unitId', 'vehicleId', 'scheduleDays'] as const;

type Values = Record<(typeof FIELDS)[number], unknown> & { areas: string | null };

const toPayload = (values: Values): object => ({
  ...values,
  areas: (values.areas ?? '').split('\n').filter((line) => line.trim() !== ''),
});

export function RouteFormScreen({ route }: ScreenProps<'RouteForm'>) {
  const nav = useNav();
  const { save } = useChanges();
  const units = useUnitOptions('own');
  const blank = { kind: 'transport', scheduleDays: [], unitId: onlyUnit(units) };
  const { id, editing, initial, missing, intentFor } = useRecordForm('route', route.params?.id, (stored): Values => ({
    ...formValues(FIELDS, stored ?? blank),
    areas: stored?.areas.join('\n') || null,
  }));
  if (missing) return <NotFound entity="route" />;

  return (
    <FormFrame
      title={editing ? t('Edit route') : t('New route')}
      initial={initial}
      schema={commands['route create'].payload}
      toPayload={toPayload}
      onSave={(values) => save(intentFor(values, toPayload))}
      onSaved={editing ? undefined : () => nav.replace('Route', { id })}
    >
      <Section title={t('Route')} icon="navigate">
        <TextField name="name" label={t('Name')} />
        <SelectField name="kind" label={t('Kind')} options={optionsFrom(ROUTE_KIND_NAMES)} />
        <TextField
          name="areas"
          label={t('Areas')}
          hint={t('One on each line, in the order that they are visited.')}
          multiline
        />
      </Section>
      <Section title={t('Who and when')} icon="calendar" tone="green">
        <ChoiceField name="unitId" label={t('Unit')} options={units} />
        <RouteVehicleField />
        <WeekdaysField />
      </Section>
    </FormFrame>
  );
}

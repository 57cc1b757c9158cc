import { commands, ROUTE_KIND_NAMES, type Payload } from '@fmm/core';
import { useState } from 'react';
import { RouteVehicleField, WeekdaysField } from '../../components/fleet/route-fields';
import { ChoiceField, SelectField, TextField } from '../../components/form/fields';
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

const FIELDS = ['name', 'kind', 'unitId', 'vehicleId', 'scheduleDays'] as const;

type Values = Record<(typeof FIELDS)[number], unknown> & { areas: string | null };

const toPayload = (values: Values) =>
  ({
    ...values,
    areas: (values.areas ?? '').split('\n').filter((line) => line.trim() !== ''),
  }) as Payload<'route create'>;

export function RouteFormScreen({ route: { params } }: ScreenProps<'RouteForm'>) {
  const nav = useNav();
  const { save } = useChanges();
  const units = useUnitOptions('own');
  const [id] = useState(params?.id ?? newId);
  const route = useRecords().get('route', id);
  const blank = { kind: 'transport', scheduleDays: [], unitId: units.length === 1 ? units[0]?.value : null };
  const [initial] = useState<Values>({ ...formValues(FIELDS, route ?? blank), areas: route?.areas.join('\n') || null });
  if (params?.id && !route) return <NotFound what="Route" />;

  return (
    <FormFrame
      title={params?.id ? 'Edit route' : 'New route'}
      initial={initial}
      schema={commands['route create'].payload}
      toPayload={toPayload}
      onSave={(values) =>
        params?.id
          ? save(['route update', id, changedFields(toPayload(initial), toPayload(values))])
          : save(['route create', id, toPayload(values)])
      }
      onSaved={params?.id ? undefined : () => nav.replace('Route', { id })}
    >
      <Section title="Route" icon="navigate">
        <TextField name="name" label="Name" />
        <SelectField name="kind" label="Kind" options={optionsFrom(ROUTE_KIND_NAMES)} />
        <TextField name="areas" label="Areas" hint="One on each line, in the order that they are visited." multiline />
      </Section>
      <Section title="Who and when" icon="calendar" tone="green">
        <ChoiceField name="unitId" label="Unit" options={units} />
        <RouteVehicleField />
        <WeekdaysField />
      </Section>
    </FormFrame>
  );
}

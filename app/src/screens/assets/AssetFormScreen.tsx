import { commands, t } from '@fmm/core';
import { CategoryField, ConditionField } from '../../components/assets/detail-fields';
import { editedOwnValues, OwnFieldInputs, ownInputs } from '../../components/assets/OwnFieldInputs';
import { DraftFiles } from '../../components/attachments/DraftFiles';
import { ChoiceField, DateField, NumberField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { RoomOfUnitField } from '../../components/rooms/RoomField';
import { Section } from '../../components/ui/Card';
import { useDraftFiles } from '../../hooks/attachments/useDraftFiles';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useOrganisation } from '../../hooks/useRecords';
import { onlyUnit, useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';
import { formValues } from '../../utils/form-values';

const FIELDS = [
  'tag',
  'name',
  'category',
  'unitId',
  'location',
  'serial',
  'acquiredAt',
  'valueCents',
  'condition',
  'brand',
  'model',
  'supplier',
  'notes',
] as const;

export function AssetFormScreen({ route }: ScreenProps<'AssetForm'>) {
  const { tag, unit, room, then } = route.params ?? {};
  const nav = useNav();
  const { save } = useChanges();
  const draft = useDraftFiles();
  const { currency } = useOrganisation();
  const units = useUnitOptions('own');
  const { id, editing, initial, missing, intentFor } = useRecordForm('asset', route.params?.id, (stored) => ({
    ...formValues(
      FIELDS,
      stored ?? { tag, location: room, unitId: units.find(({ value }) => value === unit)?.value ?? onlyUnit(units) },
    ),
    own: ownInputs(stored?.extra),
  }));
  if (missing) return <NotFound entity="asset" />;
  const toPayload = ({ own, ...values }: typeof initial) => ({ ...values, extra: editedOwnValues(initial.own, own) });

  return (
    <FormFrame
      title={editing ? t('Edit asset') : t('New asset')}
      subtitle={editing ? undefined : t('Only the tag, the name and the unit are needed')}
      initial={initial}
      schema={commands['asset create'].payload}
      toPayload={toPayload}
      onSave={(values) => {
        const intent = intentFor(values, toPayload);
        return editing ? save(intent) : draft.saveWith('asset', id, intent);
      }}
      holdsWork={draft.files.length > 0}
      onSaved={editing || then === 'back' ? undefined : () => nav.replace('Asset', { id })}
    >
      <Section title={t('What it is')} icon="cube">
        <TextField
          name="tag"
          label={t('Tag')}
          hint={t('The number or code on its label. No two assets share one.')}
          autoCapitalize="characters"
        />
        <TextField name="name" label={t('Name')} />
        <CategoryField />
        <TextField name="brand" label={t('Brand')} />
        <TextField name="model" label={t('Model')} />
        <TextField name="serial" label={t('Serial number')} autoCapitalize="characters" />
      </Section>
      <Section title={t('Where it is')} icon="location" tone="green">
        {!editing && <ChoiceField name="unitId" label={t('Unit')} options={units} />}
        <RoomOfUnitField
          unitField="unitId"
          label={t('Room')}
          hint={editing ? t('To take it to another unit, use Move.') : undefined}
        />
      </Section>
      <Section title={t('Purchase')} icon="cash" tone="amber">
        <DateField name="acquiredAt" label={t('Date acquired')} />
        <NumberField name="valueCents" label={t('Value ({currency})', { currency })} kind="money" />
        <TextField name="supplier" label={t('Supplier')} />
      </Section>
      <Section title={t('Condition and notes')} icon="pulse" tone="green">
        <ConditionField />
        <TextField name="notes" label={t('Notes')} multiline />
      </Section>
      <OwnFieldInputs />
      {!editing && <DraftFiles draft={draft} />}
    </FormFrame>
  );
}

import { assetCategories, commands, foldText, t } from '@fmm/core';
import { DraftFiles } from '../../components/attachments/DraftFiles';
import { ChoiceField, DateField, NumberField, TextField, useFormField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { RoomOfUnitField } from '../../components/rooms/RoomField';
import { Section } from '../../components/ui/Card';
import { useDraftFiles } from '../../hooks/attachments/useDraftFiles';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { onlyUnit, useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';
import { formValues } from '../../utils/form-values';

const FIELDS = ['tag', 'name', 'category', 'unitId', 'location', 'serial', 'acquiredAt', 'valueCents'] as const;

const SUGGESTED = 4;

/** Offers the categories in use, so that one kind of thing isn't filed under three spellings. */
function CategoryField() {
  const typed = foldText(useFormField<string | null>('category').value ?? '');
  const known = assetCategories(useRecords()).filter((category) => foldText(category).includes(typed));
  return <TextField name="category" label={t('Category')} suggestions={known.slice(0, SUGGESTED)} />;
}

export function AssetFormScreen({ route }: ScreenProps<'AssetForm'>) {
  const { tag, unit, room, then } = route.params ?? {};
  const nav = useNav();
  const { save } = useChanges();
  const draft = useDraftFiles();
  const { currency } = useOrganisation();
  const units = useUnitOptions('own');
  const { id, editing, initial, missing, intentFor } = useRecordForm('asset', route.params?.id, (stored) =>
    formValues(
      FIELDS,
      stored ?? { tag, location: room, unitId: units.find(({ value }) => value === unit)?.value ?? onlyUnit(units) },
    ),
  );
  if (missing) return <NotFound entity="asset" />;

  return (
    <FormFrame
      title={editing ? t('Edit asset') : t('New asset')}
      subtitle={editing ? undefined : t('Only the tag, the name and the unit are needed')}
      initial={initial}
      schema={commands['asset create'].payload}
      onSave={(values) => (editing ? save(intentFor(values)) : draft.saveWith('asset', id, intentFor(values)))}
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
      </Section>
      {!editing && <DraftFiles draft={draft} />}
    </FormFrame>
  );
}

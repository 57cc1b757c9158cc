import {
  ASSET_STATUS_NAMES,
  assetsWithIds,
  commands,
  editsOfMany,
  fieldLabel,
  MAX_ASSETS_AT_ONCE,
  ownFields,
  t,
  type AssetChanges,
  type Saved,
} from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../../hooks/useChanges';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import type { Option } from '../../types/look';
import { optionsFrom } from '../../utils/lists';
import { ChoiceField, DateField, NumberField, TextField, useFormField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { RoomField } from '../rooms/RoomField';
import { CheckRow } from '../ui/CheckRow';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CategoryField, ConditionField, PillField } from './detail-fields';

const FIELDS = [
  ...['valueCents', 'condition', 'category', 'location', 'status', 'name', 'brand', 'model', 'supplier'],
  ...['acquiredAt', 'serial', 'notes'],
];
const NEVER_EMPTY = ['name', 'status'];

/** `field` is one of `FIELDS`, or an own field's name after this mark. Its new value is under its name, or `extra`. */
const OWN = ':';
type Values = { field: string | null } & Record<string, unknown>;

const inputOf = (field: string): string => (field.startsWith(OWN) ? 'extra' : field);

function changesIn({ field, ...values }: Values): AssetChanges {
  if (!field) return {};
  const value = values[inputOf(field)] ?? null;
  return (field.startsWith(OWN) ? { extra: { [field.slice(OWN.length)]: value } } : { [field]: value }) as AssetChanges;
}

function FieldList({ options }: { options: readonly Option[] }) {
  const { onChange } = useFormField<string | null>('field');
  return (
    <Stack gap="xs" role="radiogroup" aria-label={t('Field to change')}>
      <Text tone="secondary">{t('Choose the field to change.')}</Text>
      {options.map(({ value, label }) => (
        <CheckRow radio key={value} label={label} checked={false} onChange={() => onChange(value)} />
      ))}
    </Stack>
  );
}

function ValueField({ field, label, unitId }: { field: string; label: string; unitId: string | null }) {
  const { currency } = useOrganisation();
  switch (field) {
    case 'valueCents':
      return <NumberField name={field} label={t('Value ({currency})', { currency })} kind="money" />;
    case 'acquiredAt':
      return <DateField name={field} label={label} />;
    case 'condition':
      return <ConditionField />;
    case 'location':
      return <RoomField name={field} label={label} unitId={unitId} />;
    case 'category':
      return <CategoryField />;
    case 'status': {
      const kept = optionsFrom(ASSET_STATUS_NAMES).filter(({ value }) => value !== 'disposed');
      return <PillField name={field} label={label} options={kept} />;
    }
    default:
      return <TextField name={inputOf(field)} label={label} multiline={field === 'notes'} />;
  }
}

interface EditManySheetProps {
  assetIds: string[];
  onSaved: () => void;
  onClose: () => void;
}

/** Gives one field the same value on every selected asset. */
export function EditManySheet({ assetIds, onSaved, onClose }: EditManySheetProps) {
  const db = useRecords();
  const { save } = useChanges();
  const { confirm, toast } = useFeedback();
  const assets = assetsWithIds(db, assetIds);
  const unitIds = new Set(assets.map(({ unitId }) => unitId));
  const options = [
    ...FIELDS.map((value) => ({ value, label: fieldLabel(value) })),
    ...ownFields(db).map(({ name }) => ({ value: OWN + name, label: name })),
  ];
  const labelOf = (field: string) => options.find(({ value }) => value === field)?.label ?? field.slice(OWN.length);

  const onSave = async (values: Values): Promise<Saved> => {
    const { field } = values;
    if (!field) return { saved: false, reason: t('Choose the field to change.') };
    const { intents, count } = editsOfMany(assets, changesIn(values));
    if (count === 0) return { saved: false, reason: t('None of these assets can be changed in this way.') };
    if (String(values[inputOf(field)] ?? '').trim() === '') {
      const title = t('Clear {field} on {count, plural, one {# asset} other {# assets}}?', {
        field: labelOf(field),
        count,
      });
      if (!(await confirm({ title, confirm: t('Clear'), danger: true })))
        return { saved: false, reason: t('Nothing was changed.') };
    }
    const result = await save(...intents);
    if (result.saved) {
      toast(t('{count, plural, one {# asset} other {# assets}} changed', { count }));
      onSaved();
    }
    return result;
  };

  return (
    <FormSheet<Values>
      title={t('Edit {count, plural, one {# asset} other {# assets}}', { count: assetIds.length })}
      initial={{ field: null, extra: null, ...Object.fromEntries(FIELDS.map((name) => [name, null])) }}
      schema={commands['asset updateMany'].payload}
      toPayload={(values) => ({ assetIds: assetIds.slice(0, MAX_ASSETS_AT_ONCE), ...changesIn(values) })}
      onSave={onSave}
      onClose={onClose}
    >
      {({ field }) =>
        field ? (
          <>
            <ChoiceField name="field" label={t('Field to change')} options={options} />
            <ValueField
              key={field}
              field={field}
              label={labelOf(field)}
              unitId={unitIds.size === 1 ? (assets[0]?.unitId ?? null) : null}
            />
            {field === 'status' && <Text tone="secondary">{t('Assets that are disposed of stay as they are.')}</Text>}
            {!NEVER_EMPTY.includes(field) && (
              <Text tone="secondary">{t('Left empty, it is cleared on them all.')}</Text>
            )}
          </>
        ) : (
          <FieldList options={options} />
        )
      }
    </FormSheet>
  );
}

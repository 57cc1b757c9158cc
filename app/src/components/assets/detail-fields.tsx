import { assetCategories, CONDITION_NAMES, foldText, t } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { optionsFrom } from '../../utils/lists';
import { TextField, useFormField } from '../form/fields';
import { Labelled } from '../ui/Input';
import { Pill } from '../ui/Pills';
import { Row } from '../ui/Stack';

const SUGGESTED = 4;

/** Offers the categories in use, so that one kind of thing isn't filed under three spellings. */
export function CategoryField() {
  const typed = foldText(useFormField<string | null>('category').value ?? '');
  const known = assetCategories(useRecords()).filter((category) => foldText(category).includes(typed));
  return <TextField name="category" label={t('Category')} suggestions={known.slice(0, SUGGESTED)} />;
}

interface PillFieldProps {
  name: string;
  label: string;
  options: readonly { value: string; label: string }[];
}

/** One of a few values, chosen with one tap. A second tap takes it off again. */
export function PillField({ name, label, options }: PillFieldProps) {
  const { value, onChange, error } = useFormField<string | null>(name);
  return (
    <Labelled label={label} error={error}>
      <Row wrap gap="sm" role="group" aria-label={label}>
        {options.map((option) => (
          <Pill
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value === value ? null : option.value)}
          />
        ))}
      </Row>
    </Labelled>
  );
}

export const ConditionField = () => (
  <PillField name="condition" label={t('Condition')} options={optionsFrom(CONDITION_NAMES)} />
);

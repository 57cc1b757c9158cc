import { t } from '@fmm/core';
import { useField, useFormikContext } from 'formik';
import { useState } from 'react';
import type { Option } from '../../types/look';
import { CheckRow } from '../ui/CheckRow';
import { ChoiceButton } from '../ui/ChoiceButton';
import { DateInput } from '../ui/DateInput';
import { Input, Labelled, type InputProps, type LabelledProps } from '../ui/Input';
import { NumberInput, type NumberInputProps } from '../ui/NumberInput';
import { OptionSheet, type FurtherOptions } from '../ui/OptionSheet';
import { Pill } from '../ui/Pills';
import { Select } from '../ui/Select';
import { Row } from '../ui/Stack';

// A form's values have the shape of its op's payload, and an empty field is null.

type FieldProps = Omit<LabelledProps, 'error'> & { name: string };

/** A field's value and, once the person has tried to save, its error. */
export function useFormField<T>(
  name: string,
  validate?: (value: T) => string | undefined,
): { value: T; onChange: (value: T) => void; error: string | undefined } {
  const [{ value }, { error }, { setValue }] = useField<T>({ name, validate });
  const { submitCount } = useFormikContext();
  return {
    value,
    onChange: (next) => void setValue(next),
    error: submitCount > 0 && typeof error === 'string' ? error : undefined,
  };
}

export function TextField({
  name,
  suggestions,
  ...props
}: FieldProps & InputProps & { suggestions?: readonly string[] }) {
  const { value, onChange, error } = useFormField<string | null>(name);
  return (
    <>
      <Input {...props} value={value ?? ''} onChangeText={(text) => onChange(text || null)} error={error} />
      {!!suggestions?.length && (
        <Row wrap gap="sm">
          {suggestions.map((suggestion) => (
            <Pill
              key={suggestion}
              label={suggestion}
              selected={value === suggestion}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

export function NumberField({ name, ...props }: FieldProps & Omit<NumberInputProps, 'value' | 'onChange'>) {
  return <NumberInput {...props} {...useFormField<number | null>(name)} />;
}

export function DateField({ name, ...props }: FieldProps) {
  return <DateInput {...props} {...useFormField<string | null>(name)} />;
}

export function SelectField({ name, ...props }: FieldProps & { options: readonly Option[] }) {
  return <Select {...props} {...useFormField<string>(name)} />;
}

export function CheckField({ name, label, hint }: FieldProps) {
  const { value, onChange } = useFormField<boolean>(name);
  return <CheckRow label={label} detail={hint} checked={value} onChange={onChange} />;
}

interface ChoiceFieldProps extends FieldProps {
  options: readonly Option[];
  /** The value is then a list. */
  many?: boolean;
  clearable?: boolean;
  further?: FurtherOptions;
}

/** A choice from a long list, made in a searchable sheet. */
export function ChoiceField({ name, options, many, clearable, further, ...labelled }: ChoiceFieldProps) {
  const { value, onChange, error } = useFormField<string | string[] | null>(name);
  const [open, setOpen] = useState(false);
  const chosen = [value ?? []].flat();
  const text =
    chosen.length > 3
      ? t('{count, number} chosen', { count: chosen.length })
      : options
          .filter((option) => chosen.includes(option.value))
          .map(({ label }) => label)
          .join(', ');
  const choose = (values: string[]) => onChange(many ? values : (values[0] ?? null));
  return (
    <Labelled {...labelled} error={error}>
      <ChoiceButton
        label={labelled.label}
        text={text}
        wrong={!!error}
        onPress={() => setOpen(true)}
        onClear={clearable ? () => choose([]) : undefined}
      />
      {open && (
        <OptionSheet
          title={labelled.label}
          options={options}
          many={many}
          further={further}
          chosen={chosen}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}

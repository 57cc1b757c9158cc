import {
  asTypedNumber,
  centsAsDecimal,
  decimalMark,
  possibleMeanings,
  t,
  typedValue,
  type NumberKind,
} from '@fmm/core';
import { useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { Input, type InputProps } from './Input';
import { Pill } from './Pills';
import { Row, Stack } from './Stack';

export interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange' | 'inputMode' | 'keyboardType'> {
  /** Null when empty, and NaN while what is typed is no number. */
  value: number | null;
  onChange: (value: number | null) => void;
  kind?: NumberKind;
  /** Whether it may be below zero. */
  signed?: boolean;
}

// The plain number pads have no minus key, and in Safari no number pad has one.
const SIGNED_KEYBOARD = Platform.select<TextInputProps>({
  ios: { keyboardType: 'numbers-and-punctuation', autoCorrect: false },
  android: { keyboardType: 'numeric' },
  default: { inputMode: 'text', autoCorrect: false },
});

function write(value: number | null, kind: NumberKind): string {
  if (value === null || Number.isNaN(value)) return '';
  return asTypedNumber(kind === 'money' ? centsAsDecimal(value) : value, decimalMark());
}

/** A number typed in the device's own way of writing them. One that can be read in two ways is asked about. */
export function NumberInput({ value, onChange, kind = 'decimal', signed, ...props }: NumberInputProps) {
  const mark = decimalMark();
  const [typed, setTyped] = useState(() => write(value, kind));
  const change = (text: string) => {
    setTyped(text);
    onChange(typedValue(text, kind, mark));
  };
  const text = Object.is(typedValue(typed, kind, mark), value) ? typed : write(value, kind);
  const meanings = Number.isNaN(value) ? possibleMeanings(text, kind, mark) : [];
  return (
    <Stack gap="sm">
      <Input
        {...(signed ? SIGNED_KEYBOARD : { inputMode: kind === 'whole' ? 'numeric' : 'decimal' })}
        {...props}
        {...(meanings.length > 0 && {
          error: t('What does {typed} mean? Choose below, or type it again.', { typed: text.trim() }),
        })}
        value={text}
        onChangeText={change}
      />
      {meanings.length > 0 && (
        <Row wrap gap="sm">
          {meanings.map((meant) => (
            <Pill key={meant} label={write(meant, kind)} onPress={() => onChange(meant)} />
          ))}
        </Row>
      )}
    </Stack>
  );
}

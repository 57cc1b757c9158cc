import { asTypedNumber, centsAsDecimal, decimalMarkOf, parseTypedNumber, toCents } from '@fmm/core';
import { useState } from 'react';
import { Input, type InputProps } from './Input';

export interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange'> {
  /** Null when empty, and NaN while what is typed is no number. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** `money` is typed in whole units and held in cents. */
  kind?: 'whole' | 'decimal' | 'money';
}

function read(text: string, kind: NumberInputProps['kind']): number | null {
  if (text.trim() === '') return null;
  const digits = parseTypedNumber(text, decimalMarkOf());
  if (digits === null) return NaN;
  if (kind !== 'money') return Number(digits);
  // A third decimal is more likely a slip than something to round away in silence.
  return /\.\d\d0*[1-9]/.test(digits) ? NaN : toCents(digits);
}

function write(value: number | null, kind: NumberInputProps['kind']): string {
  if (value === null || Number.isNaN(value)) return '';
  return asTypedNumber(kind === 'money' ? centsAsDecimal(value) : value, decimalMarkOf());
}

/** A number typed in the device's own way of writing them. */
export function NumberInput({ value, onChange, kind = 'decimal', ...props }: NumberInputProps) {
  const [typed, setTyped] = useState(() => write(value, kind));
  const change = (text: string) => {
    setTyped(text);
    onChange(read(text, kind));
  };
  const text = Object.is(read(typed, kind), value) ? typed : write(value, kind);
  return <Input inputMode={kind === 'whole' ? 'numeric' : 'decimal'} {...props} value={text} onChangeText={change} />;
}

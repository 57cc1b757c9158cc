import { isCalendarDate } from '@fmm/core';
import { useState } from 'react';
import { usePalette } from '../../theme';
import type { DateInputProps } from './DateInput';
import { inputLook, Labelled, wrongLook } from './Input';

export function DateInput({ value, onChange, ...labelled }: DateInputProps) {
  const palette = usePalette();
  // A year passes through 0002 and 0020 while it is typed. Only whole dates are passed on.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  const { paddingHorizontal, ...look } = inputLook(palette);
  const typed = (text: string) => {
    const whole = isCalendarDate(text);
    setHalfTyped(whole ? null : text);
    if (whole || text === '') onChange(text || null);
  };
  return (
    <Labelled {...labelled}>
      <input
        type="date"
        aria-label={labelled.label}
        aria-invalid={!!labelled.error}
        max="2199-12-31"
        value={halfTyped ?? value ?? ''}
        onChange={({ target }) => typed(target.value)}
        onBlur={() => setHalfTyped(null)}
        style={{
          ...look,
          ...(labelled.error && wrongLook(palette)),
          paddingInline: paddingHorizontal,
          borderStyle: 'solid',
          boxSizing: 'border-box',
          width: '100%',
          fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
        }}
      />
    </Labelled>
  );
}

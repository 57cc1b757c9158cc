import { shortDate, type CalendarDate } from '@fmm/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '../../theme';
import { ChoiceButton } from './ChoiceButton';
import { Labelled, type LabelledProps } from './Input';

export interface DateInputProps extends LabelledProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
}

// The picker deals in the phone's local time. Noon keeps the day the same through any clock change.
const atLocalNoon = (date: CalendarDate | null): Date => (date ? new Date(`${date}T12:00:00`) : new Date());
const localDateOf = (day: Date): CalendarDate =>
  new Date(Date.UTC(day.getFullYear(), day.getMonth(), day.getDate())).toISOString().slice(0, 10);

export function DateInput({ value, onChange, ...labelled }: DateInputProps) {
  const { dark } = usePalette();
  const [open, setOpen] = useState(false);
  const picker = {
    mode: 'date',
    value: atLocalNoon(value),
    onValueChange: (_event: unknown, day: Date) => {
      setOpen(false);
      onChange(localDateOf(day));
    },
  } as const;
  const show = () => {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The calendar opens on a day that is already marked, and tapping that day reports nothing.
    if (!value) onChange(localDateOf(picker.value));
    setOpen(!open);
  };
  return (
    <Labelled {...labelled}>
      <ChoiceButton
        label={labelled.label}
        text={value && shortDate(value)}
        icon="calendar-outline"
        wrong={!!labelled.error}
        onPress={show}
        onClear={() => onChange(null)}
      />
      {open && <DateTimePicker {...picker} display="inline" themeVariant={dark ? 'dark' : 'light'} />}
    </Labelled>
  );
}

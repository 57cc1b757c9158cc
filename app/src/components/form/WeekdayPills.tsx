import { weekdayName, WEEKDAYS } from '@fmm/core';
import { Labelled } from '../ui/Input';
import { Pill } from '../ui/Pills';
import { Row } from '../ui/Stack';
import { useFormField } from './fields';

/** A field that holds a list of weekdays. */
export function WeekdayPills({ name, label, hint }: { name: string; label: string; hint?: string }) {
  const { value: days, onChange, error } = useFormField<number[]>(name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Row wrap gap="sm">
        {WEEKDAYS.map((day) => (
          <Pill
            key={day}
            label={weekdayName(day)}
            selected={days.includes(day)}
            onPress={() => onChange(days.includes(day) ? days.filter((each) => each !== day) : [...days, day])}
          />
        ))}
      </Row>
    </Labelled>
  );
}

import { coded, t, weekdayName, WEEKDAYS, type Message, type MonthlyOn } from '@fmm/core';
import { useFormField } from '../form/fields';
import { CheckRow } from '../ui/CheckRow';
import { Grid } from '../ui/Grid';
import { Select } from '../ui/Select';

const FIRST_MONDAY: MonthlyOn = { week: 1, weekday: 1 };
const WEEKS: [number, Message][] = [
  [1, coded('weekOfMonth.first', 'First')],
  [2, coded('weekOfMonth.second', 'Second')],
  [3, coded('weekOfMonth.third', 'Third')],
  [4, coded('weekOfMonth.fourth', 'Fourth')],
  [-1, coded('weekOfMonth.last', 'Last')],
];

export function MonthlyOnField() {
  const { value, onChange } = useFormField<MonthlyOn | null>('monthlyOn');
  return (
    <>
      <CheckRow
        label={t('On a weekday of the month')}
        detail={t('Such as the first Monday or the last Friday.')}
        checked={!!value}
        onChange={(checked) => onChange(checked ? FIRST_MONDAY : null)}
      />
      {value && (
        <Grid columns={2}>
          <Select
            label={t(coded('weekOfMonth.which', 'Which'))}
            options={WEEKS.map(([week, name]) => ({ value: String(week), label: t(name) }))}
            value={String(value.week)}
            onChange={(week) => onChange({ ...value, week: Number(week) })}
          />
          <Select
            label={t('Weekday')}
            options={WEEKDAYS.map((day) => ({ value: String(day), label: weekdayName(day) }))}
            value={String(value.weekday)}
            onChange={(day) => onChange({ ...value, weekday: Number(day) })}
          />
        </Grid>
      )}
    </>
  );
}

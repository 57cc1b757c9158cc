import {
  coded,
  intervalOfPeriod,
  monthName,
  periodOfPlan,
  PRIORITY_NAMES,
  t,
  type Message,
  type PeriodUnit,
  type PlanTarget,
  type Routine,
} from '@fmm/core';
import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { optionsFrom } from '../../utils/lists';
import { CheckField, NumberField, SelectField, TextField, useFormField } from '../form/fields';
import { WeekdayPills } from '../form/WeekdayPills';
import { Section } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Grid } from '../ui/Grid';
import { Labelled } from '../ui/Input';
import { NumberInput } from '../ui/NumberInput';
import { Pill } from '../ui/Pills';
import { Select } from '../ui/Select';
import { Row, Stack } from '../ui/Stack';
import { MonthlyOnField } from './MonthlyOnField';

const UNIT_NAMES: Record<PeriodUnit, Message> = {
  day: coded('period.days', 'days'),
  week: coded('period.weeks', 'weeks'),
  month: coded('period.months', 'months'),
  year: coded('period.years', 'years'),
};
const MONTHS = Array.from({ length: 12 }, (_, at) => at + 1);

/** Weeks and years are typed as such, and held as days and months. */
function PeriodField() {
  const { values, setValues } = useFormikContext<Routine>();
  const errors = [useFormField('intervalDays').error, useFormField('intervalMonths').error];
  const [period, setPeriod] = useState<{ every: number | null; unit: PeriodUnit }>(
    periodOfPlan(values) ?? { every: null, unit: 'month' },
  );
  const change = (every: number | null, unit: PeriodUnit) => {
    setPeriod({ every, unit });
    // A weekday rule belongs to its kind of period.
    const weekdays = unit === 'week' ? values.weekdays : [];
    const monthlyOn = unit === 'month' || unit === 'year' ? values.monthlyOn : null;
    void setValues({ ...values, ...intervalOfPeriod(every, unit), weekdays, monthlyOn });
  };
  return (
    <>
      <Grid columns={2}>
        <NumberInput
          label={t(coded('period.every', 'Every'))}
          kind="whole"
          value={period.every}
          onChange={(every) => change(every, period.unit)}
          error={errors.find(Boolean)}
        />

        <Select
          label={t('Period')}
          options={optionsFrom(UNIT_NAMES)}
          value={period.unit}
          onChange={(unit) => change(period.every, unit)}
        />
      </Grid>
      {period.unit === 'week' && (
        <WeekdayPills
          name="weekdays"
          label={t('On these days')}
          hint={t('With none, it keeps the weekday of its first date.')}
        />
      )}
      {(period.unit === 'month' || period.unit === 'year') && <MonthlyOnField />}
      {period.every !== null && (
        <CheckField
          name="workingDaysOnly"
          label={t('Working days only')}
          hint={t('A date on a day off moves to the next working day.')}
        />
      )}
    </>
  );
}

function ScheduleField() {
  const { value, onChange } = useFormField<Routine['schedule']>('schedule');
  return (
    <Labelled label={t('The next one counts from')}>
      <Stack gap="xs" role="radiogroup">
        <CheckRow
          radio
          label={t('When it was last done')}
          detail={t('Floating: late work moves the following dates.')}
          checked={value === 'floating'}
          onChange={() => onChange('floating')}
        />
        <CheckRow
          radio
          label={t('The calendar')}
          detail={t('Fixed: dates stay put, and any that go by count as missed.')}
          checked={value === 'fixed'}
          onChange={() => onChange('fixed')}
        />
      </Stack>
    </Labelled>
  );
}

function SeasonField() {
  const { value: months, onChange } = useFormField<number[]>('seasonMonths');
  const [limited, setLimited] = useState(months.length > 0);
  const limit = (checked: boolean) => {
    setLimited(checked);
    if (!checked) onChange([]);
  };
  return (
    <>
      <CheckRow
        label={t('Only in some months')}
        detail={
          limited && months.length === 0
            ? t('Choose the months. With none, it runs all year.')
            : t('For a heating or mowing season.')
        }
        checked={limited}
        onChange={limit}
      />
      {limited && (
        <Row wrap gap="sm">
          {MONTHS.map((month) => (
            <Pill
              key={month}
              label={monthName(month, 'short')}
              selected={months.includes(month)}
              onPress={() =>
                onChange(months.includes(month) ? months.filter((each) => each !== month) : [...months, month])
              }
            />
          ))}
        </Row>
      )}
    </>
  );
}

/** A template has no `targetType`, and may count either meter. `children` go at the end. */
export function IntervalSection({ targetType, children }: { targetType?: PlanTarget; children?: ReactNode }) {
  const hint = t('Leave either empty, or fill in both for whichever comes first.');
  return (
    <Section title={t('How often')} icon="repeat" tone="green">
      <PeriodField />
      {targetType !== 'vehicle' && (
        <NumberField name="intervalHours" label={t('Or every so many running hours')} hint={hint} />
      )}
      {targetType !== 'equipment' && (
        <NumberField
          name="intervalKm"
          label={t('Or every so many km')}
          kind="whole"
          hint={targetType ? hint : t('For vehicles.')}
        />
      )}
      <ScheduleField />
      <NumberField
        name="leadDays"
        label={t('Days of notice')}
        kind="whole"
        hint={t('Its order opens this long before it is due.')}
      />
      <SeasonField />
      {children}
    </Section>
  );
}

/** `children` are further fields about the work, such as who does it. */
export function WorkSection({ children }: { children?: ReactNode }) {
  return (
    <Section title={t('The work')} icon="construct" tone="amber">
      <TextField name="instructions" label={t('Instructions')} multiline />
      <SelectField name="priority" label={t('Priority')} options={optionsFrom(PRIORITY_NAMES)} />
      <NumberField
        name="estimatedMinutes"
        label={t('Estimated minutes')}
        kind="whole"
        hint={t('The workload chart adds these up.')}
      />
      {children}
    </Section>
  );
}

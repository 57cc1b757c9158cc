import { commands, longDate, opsToAddHolidays, t, yearlyDates, type CalendarDate, type Holiday } from '@fmm/core';
import { useChanges } from '../../hooks/useChanges';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { newId } from '../../utils/new-id';
import { CheckField, DateField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { WeekdayPills } from '../form/WeekdayPills';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Closing {
  onClose: () => void;
}

export function WorkingDaysSheet({ onClose }: Closing) {
  const { id, workingDays } = useOrganisation();
  const { save } = useChanges();
  return (
    <FormSheet
      title={t('Working days')}
      initial={{ workingDays }}
      schema={commands['organisation update'].payload}
      onSave={(values) => save(['organisation update', id, values])}
      onClose={onClose}
    >
      <WeekdayPills name="workingDays" label={t('Weekdays')} hint={t('Dates that have gone by stay as they are.')} />
    </FormSheet>
  );
}

const BLANK = { name: '', date: '' as CalendarDate, everyYear: true };

export function AddHolidaySheet({ onClose }: Closing) {
  const db = useRecords();
  const today = useToday();
  const { save } = useChanges();
  const add = ({ name, date, everyYear }: typeof BLANK) => {
    const rule = everyYear ? date.slice(5) : null;
    const later = (rule ? yearlyDates(rule, today) : []).filter((day) => day > date);
    const repeats = later.map((day) => ({ name: name.trim(), date: day, rule, region: null }));
    return save(['holiday create', newId(), { name, date, rule }], ...opsToAddHolidays(db, repeats, newId));
  };
  return (
    <FormSheet
      title={t('Add holiday')}
      initial={BLANK}
      schema={commands['holiday create'].payload}
      toPayload={({ name, date }) => ({ name, date: date || null })}
      onSave={add}
      onClose={onClose}
    >
      <TextField name="name" label={t('Name')} autoFocus />
      <DateField name="date" label={t('Date')} />
      <CheckField name="everyYear" label={t('On this date every year')} />
    </FormSheet>
  );
}

export function DeleteHolidaySheet({ holiday, onClose }: Closing & { holiday: Holiday }) {
  const { perform } = useChanges();
  const remove = async (everyYear: boolean) => {
    if (await perform(t('Holiday deleted'), ['holiday delete', holiday.id, { everyYear }])) onClose();
  };
  return (
    <Sheet title={holiday.name} onClose={onClose}>
      <Text>{t('Work that is still to come may fall on {date} again.', { date: longDate(holiday.date) })}</Text>
      <Button kind="danger" label={t('Delete this date')} icon="trash-outline" onPress={() => remove(false)} />
      {!!holiday.rule && (
        <Button
          kind="danger"
          label={t('Delete it for later years too')}
          icon="trash-outline"
          onPress={() => remove(true)}
        />
      )}
    </Sheet>
  );
}

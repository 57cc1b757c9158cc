import { coded } from '../../language/message';
import * as field from '../../values/fields';

export const weekdayField = field.whole('Weekday', 0, 6).required();

export const workingDaysField = field
  .list('Working days', weekdayField, 7)
  .min(1, coded('calendar.noWorkingDays', 'Choose at least one working day'));

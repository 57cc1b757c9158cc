import { coded } from '../../language/message';
import type { EntityTable, Stamped } from '../../records/types';
import type { CalendarDate } from '../../values/dates';

/** Sunday is 0. */
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** A day on which the organisation doesn't work. */
export interface Holiday extends Stamped {
  date: CalendarDate;
  name: string;
  /** Set if it returns every year: a month and day such as `03-19`, or a rule of its region such as `easter -2`. */
  rule: string | null;
  /** The country or state whose list it was chosen from, such as `BR` or `BR-SP`. */
  region: string | null;
}

export interface CalendarRecords {
  holiday: Holiday;
}

export const calendarEntities: EntityTable<CalendarRecords> = {
  holiday: { name: coded('entity.holiday', 'Holiday') },
};

import { dateAndTime, dateIn, formatMoney, shortDate, type CalendarDate, type Instant } from '@fmm/core';
import { useMemo } from 'react';
import { useOrganisation } from './useRecords';

interface Formatter<Value, Rest extends unknown[] = []> {
  (value: Value, ...rest: Rest): string;
  (value: Value | null, ...rest: Rest): string | null;
}

const orNull = <Value, Rest extends unknown[]>(format: (value: Value, ...rest: Rest) => string) =>
  ((value: Value | null, ...rest: Rest) =>
    value === null || value === undefined ? null : format(value, ...rest)) as Formatter<Value, Rest>;

/** Shows values in the organisation's zone and currency. A missing value stays null. */
export function useFormat() {
  const { timeZone, currency } = useOrganisation();
  return useMemo(
    () => ({
      money: orNull((cents: number, inCurrency: string = currency) => formatMoney(cents, inCurrency)),
      date: orNull((when: CalendarDate | Instant) => shortDate(when.length > 10 ? dateIn(when, timeZone) : when)),
      time: orNull((instant: Instant) => dateAndTime(instant, timeZone)),
    }),
    [timeZone, currency],
  );
}

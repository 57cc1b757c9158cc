import { dateAndTime, dateIn, formatMoney, shortDate, type CalendarDate, type Instant } from '@fmm/core';
import { useMemo } from 'react';
import { useOrganisation } from './useRecords';

/** Shows values in the organisation's zone and currency. A missing value stays null. */
export function useFormat() {
  const { timeZone, currency } = useOrganisation();
  return useMemo(
    () => ({
      money: (cents: number | null, inCurrency = currency) => (cents === null ? null : formatMoney(cents, inCurrency)),
      date: (when: CalendarDate | Instant | null) =>
        when && shortDate(when.length > 10 ? dateIn(when, timeZone) : when),
      time: (instant: Instant | null) => instant && dateAndTime(instant, timeZone),
    }),
    [timeZone, currency],
  );
}

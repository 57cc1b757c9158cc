import { firstDatesPreview, shortDate, t, type Routine, type Spread } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { Callout } from '../ui/Callout';

interface FirstDatesProps extends Omit<Spread, 'today'> {
  routine: Routine;
  targetIds: string[];
}

/** When the plans that a template is about to make will first be due. */
export function FirstDates({ routine, targetIds, first, spreadDays }: FirstDatesProps) {
  const dates = firstDatesPreview(useRecords(), routine, targetIds, { first, spreadDays, today: useToday() });
  const [earliest, latest, count] = [dates[0], dates.at(-1), dates.length];
  if (!earliest || !latest) return null;
  return (
    <Callout>
      {earliest === latest
        ? t('{count, plural, one {# plan} other {# plans}}, first due on {date}.', { count, date: shortDate(earliest) })
        : t('{count, plural, one {# plan} other {# plans}}, first due from {first} to {last}.', {
            count,
            first: shortDate(earliest),
            last: shortDate(latest),
          })}
    </Callout>
  );
}

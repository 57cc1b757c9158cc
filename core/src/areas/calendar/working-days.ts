import type { Context } from '../../commands/context';
import { coded } from '../../language/message';
import * as field from '../../values/fields';

export const weekdayField = field.whole('Weekday', 0, 6).required();

export const workingDaysField = field
  .list('Working days', weekdayField, 7)
  .min(1, coded('calendar.noWorkingDays', 'Choose at least one working day'));

export const sortedOnce = (numbers: readonly number[]): number[] => [...new Set(numbers)].sort((a, b) => a - b);

export function setWorkingDays(ctx: Context, weekdays: readonly number[]): void {
  ctx.update('organisation', ctx.organisation.id, { workingDays: sortedOnce(weekdays) });
}

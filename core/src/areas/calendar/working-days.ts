import type { Context } from '../../commands/context';
import { sortedOnce } from '../../values/collections';
import { changeCalendar } from './redating';

export { workingDaysField } from './fields';

export function setWorkingDays(ctx: Context, weekdays: readonly number[]): void {
  changeCalendar(ctx, () => ctx.update('organisation', ctx.organisation.id, { workingDays: sortedOnce(weekdays) }));
}

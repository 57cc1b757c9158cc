import { command } from '../../commands/command';
import { phrase } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import type { User } from './model';

const USUAL_WEEKLY_HOURS = 40;

export const weeklyHoursOf = ({ weeklyHours }: User): number => weeklyHours ?? USUAL_WEEKLY_HOURS;

/** Sets the hours that a person has for maintenance in a whole working week. Null goes back to 40. */
export const setWeeklyHours = command({
  act: phrase("set a person's weekly hours"),
  roles: MANAGERS,
  payload: field.shape({ weeklyHours: field.decimal('Hours a week', 0, 168).nullable() }),
  run(ctx, id, { weeklyHours }) {
    ctx.need('user', id);
    ctx.update('user', id, { weeklyHours });
  },
});

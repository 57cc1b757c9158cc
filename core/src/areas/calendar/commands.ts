import { command } from '../../commands/command';
import { coded, phrase } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { changeCalendar } from './redating';
import { isHolidayKnown } from './holidays';

export const calendarCommands = {
  /**
   * Makes a date a day off. Plans that keep to working days move the dates that are still to come.
   * With a `rule` (`03-19`, or one from `GET /calendar/holidays` with its `region`), the server adds it for later years.
   */
  'holiday create': command({
    act: phrase('add a holiday'),
    roles: MANAGERS,
    payload: field.shape({
      date: field.date('Date').required(),
      name: field.filledText('Name').required(),
      rule: field.filledText('Yearly rule', 300).nullable(),
      region: field.filledText('Country or state', 16).nullable(),
    }),
    run(ctx, id, { date, name: typedName, rule = null, region = null }) {
      const name = typedName.trim();
      if (isHolidayKnown(ctx, { date, name }))
        ctx.notice = coded('holiday.known', '{name} is already a holiday on {date}', { name, date: { date } });
      else changeCalendar(ctx, () => ctx.create('holiday', id, { date, name, rule, region }));
    },
  }),

  /** Makes the date an ordinary day again. With `everyYear`, its later years go too and no more are added. */
  'holiday delete': command({
    act: phrase('delete a holiday'),
    roles: MANAGERS,
    payload: field.shape({ everyYear: field.flag('Every year') }),
    run(ctx, id, { everyYear }) {
      const { date, rule, region } = ctx.need('holiday', id);
      const series = everyYear && rule ? ctx.all('holiday') : [];
      changeCalendar(ctx, () => {
        ctx.remove('holiday', id);
        for (const other of series.filter((each) => each.id !== id && each.rule === rule && each.region === region)) {
          if (other.date > date) ctx.remove('holiday', other.id);
          else ctx.update('holiday', other.id, { rule: null });
        }
      });
    },
  }),
};

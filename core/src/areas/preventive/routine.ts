import type { AnyObjectSchema, InferType } from 'yup';
import { reject } from '../../commands/refusal';
import { coded, type Message } from '../../language/message';
import * as field from '../../values/fields';
import { checklistSchema, withStepDefaults } from '../checklists/steps';
import { PRIORITIES } from '../work-orders/model';
import { SCHEDULES, type PlanTarget, type Routine } from './model';
import { weekdayField } from '../calendar/fields';
import { sortedOnce } from '../../values/collections';

export const routineFields = {
  title: field.filledText('Title'),
  instructions: field.text('Instructions', field.LONG_TEXT).nullable(),
  intervalDays: field.whole('The interval in days', 1, 3660).nullable(),
  intervalMonths: field.whole('The interval in months', 1, 240).nullable(),
  intervalKm: field.whole('The interval in km', 1, 1e6).nullable(),
  intervalHours: field.decimal('The interval in hours', 0.1, 1e6).nullable(),
  monthlyOn: field
    .shape({
      week: field
        .whole('Week of the month', -1, 4)
        .notOneOf([0], coded('plan.noWeekZero', 'The week of the month is 1 to 4, or -1 for the last'))
        .required(),
      weekday: weekdayField,
    })
    .nullable()
    .optional()
    .default(undefined),
  weekdays: field.list('Weekdays', weekdayField, 7).nullable(),
  workingDaysOnly: field.flag('Working days only'),
  schedule: field.choice('Schedule', SCHEDULES),
  leadDays: field.whole('Days of notice', 0, 365),
  seasonMonths: field.list('Season', field.whole('Month', 1, 12).required(), 12),
  priority: field.choice('Priority', PRIORITIES),
  estimatedMinutes: field.whole('Estimated time', 1, 100_000).nullable(),
  checklist: checklistSchema,
};

export type TypedRoutine = InferType<ReturnType<typeof field.shape<typeof routineFields>>>;

export const BLANK_ROUTINE: Routine = {
  title: '',
  instructions: '',
  intervalDays: null,
  intervalMonths: null,
  intervalKm: null,
  intervalHours: null,
  monthlyOn: null,
  weekdays: [],
  workingDaysOnly: false,
  schedule: 'floating',
  leadDays: 7,
  seasonMonths: [],
  priority: 'medium',
  estimatedMinutes: null,
  checklist: [],
};

export const ROUTINE_FIELDS = Object.keys(BLANK_ROUTINE) as (keyof Routine)[];

const isInWeeks = ({ intervalDays }: Routine): boolean => !!intervalDays && intervalDays % 7 === 0;

/** The routine with the typed fields in place of its own. Other fields of either are left out. */
export function routineWith(routine: Routine, typed: TypedRoutine = {}): Routine {
  const fields: Record<string, unknown> = {};
  for (const name of ROUTINE_FIELDS) fields[name] = typed[name] === undefined ? routine[name] : typed[name];
  const merged = fields as unknown as Routine;
  // Days and months are two spellings of one interval, so giving one replaces the other.
  if (typed.intervalDays && typed.intervalMonths === undefined) merged.intervalMonths = null;
  if (typed.intervalMonths && typed.intervalDays === undefined) merged.intervalDays = null;
  // A rule that wasn't typed goes with the interval that it belonged to.
  if (!merged.intervalMonths && !typed.monthlyOn) merged.monthlyOn = null;
  if (!isInWeeks(merged) && !typed.weekdays) merged.weekdays = [];
  const months = sortedOnce(merged.seasonMonths);
  return {
    ...merged,
    title: merged.title.trim(),
    instructions: merged.instructions?.trim() ?? '',
    weekdays: sortedOnce(merged.weekdays ?? []),
    seasonMonths: months.length === 12 ? [] : months,
    checklist: typed.checklist ? withStepDefaults(typed.checklist) : routine.checklist,
  };
}

export const COUNTS_HOURS = coded('plan.countsHours', 'Equipment counts hours, not km');
export const COUNTS_KM = coded('plan.countsKm', 'A vehicle counts km, not hours');

/** What is wrong with the intervals, if anything. A template has no target yet. */
export function intervalProblem(routine: Routine, targetType?: PlanTarget): Message | undefined {
  const { intervalDays, intervalMonths, intervalKm, intervalHours } = routine;
  if (!intervalDays && !intervalMonths && !intervalKm && !intervalHours)
    return coded('plan.noInterval', 'Say how often the work is due');
  if (intervalDays && intervalMonths)
    return coded('plan.daysAndMonths', 'Give the interval in days or in months, not both');
  if (intervalKm && intervalHours) return coded('plan.kmAndHours', 'Give the interval in km or in hours, not both');
  if (routine.monthlyOn && !intervalMonths)
    return coded('plan.ruleNeedsMonths', 'A weekday of the month needs an interval in months');
  if (routine.weekdays.length > 0 && !isInWeeks(routine))
    return coded('plan.ruleNeedsWeeks', 'Weekdays need an interval in whole weeks');
  if (intervalKm && targetType === 'equipment') return COUNTS_HOURS;
  if (intervalHours && targetType === 'vehicle') return COUNTS_KM;
  return undefined;
}

export function checkIntervals(routine: Routine, targetType?: PlanTarget): void {
  const problem = intervalProblem(routine, targetType);
  if (problem) reject(problem);
}

/** A form's schema that names a missing or mixed interval beside its field, and not only when the op is run. */
export const withIntervalCheck = (schema: AnyObjectSchema): AnyObjectSchema =>
  schema.test('interval', (routine: Routine, { createError }) => {
    const message = intervalProblem(routine);
    return !message || createError({ path: routine.intervalKm ? 'intervalKm' : 'intervalDays', message });
  });

/** These ids, and all that they cover in turn. */
export function coveredInTurn(ids: readonly string[], coveredBy: (id: string) => readonly string[]): Set<string> {
  const reached = new Set(ids);
  for (const each of reached) for (const next of coveredBy(each)) reached.add(next);
  return reached;
}

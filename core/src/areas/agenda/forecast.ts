import { groupBy } from '../../values/collections';
import type { CalendarDate } from '../../values/dates';
import type { PreventivePlan } from '../preventive/model';
import { plannedVisits } from '../preventive/planned-visits';
import { jobOf, type Job, type Outlook } from './agenda';
import { expectedPlan } from './meter-estimate';

interface Series {
  outlook: Outlook;
  repeatsByMeter: boolean;
  visits: number;
}

/**
 * Every job up to a date, in no order, if each is done on its due day and overdue ones today.
 * Give it all plans of a machine, since they may cover each other, and filter afterwards.
 */
export function forecastOf(outlooks: readonly Outlook[], today: CalendarDate, until: CalendarDate): Job[] {
  const jobs: Job[] = [];
  for (const onMachine of groupBy(outlooks, ({ plan }) => plan.targetId).values()) {
    const series = new Map<PreventivePlan, Series>();
    for (const outlook of onMachine) {
      const { plan, dueOn, use, due } = outlook;
      if (dueOn === null) continue;
      const { expected, repeatsByMeter } =
        due.meterLeft === null ? { expected: plan, repeatsByMeter: false } : expectedPlan(plan, dueOn, use);
      series.set(expected, { outlook, repeatsByMeter, visits: 0 });
    }
    const { calendar } = onMachine[0] as Outlook;
    const hasOpenOrder = (plan: PreventivePlan): boolean => !!series.get(plan)?.outlook.orderId;
    for (const { plan, dueOn, coveredBy } of plannedVisits([...series.keys()], calendar, today, until, hasOpenOrder)) {
      const own = series.get(plan) as Series;
      const ahead = own.visits++;
      if (!coveredBy)
        jobs.push(jobOf(own.outlook, ahead, dueOn, ahead === 0 ? own.outlook.estimated : own.repeatsByMeter));
    }
  }
  return jobs;
}

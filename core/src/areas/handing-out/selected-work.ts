import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import type { CalendarDate } from '../../values/dates';
import { dateIn } from '../../values/zones';
import type { PreventivePlan } from '../preventive/model';
import { currentOrderId, planOrderId } from '../preventive/occurrences';
import { dueDateOf } from '../preventive/plan-due';
import { machineName, machineOf } from '../preventive/plan-meter';
import type { WorkOrder } from '../work-orders/model';
import { orderLabel } from '../work-orders/order-facts';
import { serviceTitle } from '../work-orders/service-title';

/** One selected row of any list of work: an order, one of a plan's jobs, or a whole plan. */
export interface SelectedWork {
  name: string;
  order?: WorkOrder;
  plan?: PreventivePlan;
  /** Which of the plan's jobs is meant. Without it, the plan itself. */
  occurrence?: number;
}

function planWork(db: Reader, plan: PreventivePlan, occurrence?: number): SelectedWork {
  const machine = machineOf(db, plan);
  const order = occurrence === undefined ? undefined : db.get('workOrder', planOrderId(plan.id, occurrence));
  const name = order ? orderLabel(order) : machine ? serviceTitle(plan.title, machineName(machine)) : plan.title;
  return { name, order, plan, occurrence };
}

/** `id` is an order's, a plan's or a `Job`'s. */
export function selectedWork(db: Reader, id: string): SelectedWork {
  const order = db.get('workOrder', id);
  if (order) {
    const plan = db.get('preventivePlan', order.planId);
    return plan && currentOrderId(plan) === id
      ? planWork(db, plan, plan.occurrence)
      : { name: orderLabel(order), order };
  }
  const whole = db.get('preventivePlan', id);
  if (whole) return planWork(db, whole);
  const cut = id.lastIndexOf('-');
  const plan = db.get('preventivePlan', id.slice(0, cut));
  return plan ? planWork(db, plan, Number(id.slice(cut + 1))) : { name: t('a record that is not on this device') };
}

export const isWholePlan = ({ plan, occurrence }: SelectedWork): boolean => !!plan && occurrence === undefined;

/** The day on which the first of this work falls due, or today if that has passed or none has a date. */
export function firstDayOf(work: readonly SelectedWork[], today: CalendarDate, timeZone: string): CalendarDate {
  const days = work.flatMap(({ order, plan }) =>
    order?.dueAt ? dateIn(order.dueAt, timeZone) : (plan && dueDateOf(plan)) || [],
  );
  const [first = today] = days.sort();
  return first < today ? today : first;
}

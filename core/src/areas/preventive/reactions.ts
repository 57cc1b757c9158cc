import { reaction, type Reaction } from '../../commands/command';
import type { Context } from '../../commands/context';
import { coded } from '../../language/message';
import { addDays } from '../../values/dates';
import { bookThePast, holderOf, plannedHolder, unbookedDates } from './ledger';
import { occurrenceOfOrder, openOccurrenceOf, plansOn } from './occurrences';
import { meterOf, type Machine } from './plan-meter';
import { retirePlan } from './plan-orders';
import { reviewMachine } from './review';

const MACHINE_DELETED = coded('plan.machineDeleted', 'Its equipment or vehicle was deleted');

/** A service counts under its order's unit and assignee until its day has passed, and then stays with them. */
const lineFollowsOrder = reaction('workOrder', (ctx, written, before) => {
  if (!before || before.deletedAt || (before.unitId === written.unitId && before.assigneeId === written.assigneeId))
    return;
  const [line, order] = [occurrenceOfOrder(ctx, written), ctx.get('workOrder', written.id)];
  const plan = ctx.get('preventivePlan', order?.planId);
  if (!order || !plan || line?.outcome !== 'open') return;
  const { today } = ctx;
  if ((line.dueOn ?? today) >= today) ctx.update('planOccurrence', line.id, holderOf(order));
  else if (unbookedDates(ctx, plan, addDays(today, -1)).length > 0) bookThePast(ctx, plan, before);
});

function plansFollowMachine(ctx: Context, machine: Machine, before: Machine | undefined): void {
  if (!before) return;
  if (machine.deletedAt) {
    for (const plan of plansOn(ctx, machine.id)) retirePlan(ctx, plan, MACHINE_DELETED);
    return;
  }
  for (const plan of machine.unitId === before.unitId ? [] : plansOn(ctx, machine.id)) {
    if (!openOccurrenceOf(ctx, plan)) bookThePast(ctx, plan, plannedHolder(ctx, plan, before.unitId));
  }
  if (meterOf(machine) !== meterOf(before)) reviewMachine(ctx, machine.id);
}

export const preventiveReactions: Reaction[] = [
  lineFollowsOrder,
  reaction('equipment', plansFollowMachine),
  reaction('vehicle', plansFollowMachine),
];

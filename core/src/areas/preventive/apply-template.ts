import { command } from '../../commands/command';
import { reject } from '../../commands/refusal';
import { sentences } from '../../language/joined';
import { coded, phrase } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import { addDays, type CalendarDate } from '../../values/dates';
import * as field from '../../values/fields';
import { ableAssignee } from './assignees';
import { addPlan } from './define-plan';
import { isMachineDisposed } from './machines';
import { PLAN_TARGETS } from './model';
import { plansOn } from './occurrences';
import { hasDateInterval } from './plan-calendar';
import { blankPlan } from './plan-draft';
import type { Machine } from './plan-meter';
import { foldCoveredOrders, reviewMachine } from './review';
import { routineWith } from './routine';
import { nestLikeTemplates } from './templates';

const MOST_MACHINES_AT_ONCE = 2000;

/** A machine gets one plan from a template, and none once it is disposed of. */
export const canTakeTemplate = (db: Reader, templateId: string, machine: Machine): boolean =>
  !isMachineDisposed(db, machine) && !plansOn(db, machine.id).some((plan) => plan.templateId === templateId);

/** The first due date of the machine at `place` among `count`, spread evenly over some days. */
export const spreadDate = (first: CalendarDate, spreadDays: number, place: number, count: number): CalendarDate =>
  addDays(first, Math.floor((place * spreadDays) / count));

export const applyTemplate = command({
  act: phrase('apply a template'),
  roles: MANAGERS,
  payload: field.shape({
    targetType: field.choice('Kind of target', PLAN_TARGETS),
    targetIds: field
      .ids('Machines', MOST_MACHINES_AT_ONCE)
      .min(1, coded('template.noMachines', 'Choose at least one machine'))
      .required(),
    firstDueAt: field.date('First due date').nullable(),
    spreadDays: field.whole('Days to spread over', 0, 3660).nullable(),
    assigneeId: field.id('Assignee').nullable(),
    contractId: field.id('Contract').nullable(),
  }),
  run(ctx, id, { targetType = 'equipment', targetIds, firstDueAt, spreadDays, assigneeId = null, contractId }) {
    const named = ctx.needAll(targetType, [...new Set(targetIds)]);
    const routine = routineWith(ctx.need('planTemplate', id));
    if (assigneeId) ctx.need('user', assigneeId);
    if (spreadDays && !firstDueAt)
      reject('template.spreadNeedsDate', 'Give the first due date to spread the others from');
    const machines = named.filter((machine) => canTakeTemplate(ctx, id, machine));
    let unassigned = 0;
    machines.forEach(({ id: targetId, unitId }, place) => {
      const blank = { ...blankPlan(ctx.newId('preventivePlan', targetId), { targetType, targetId }), templateId: id };
      const able = ableAssignee(ctx, assigneeId, unitId);
      if (assigneeId && !able) unassigned++;
      const dated = firstDueAt && hasDateInterval(routine);
      const nextDueAt = dated ? spreadDate(firstDueAt, spreadDays ?? 0, place, machines.length) : undefined;
      const typed = { nextDueAt, contractId, assigneeId: able, ...routine };
      nestLikeTemplates(ctx, addPlan(ctx, blank, typed));
      reviewMachine(ctx, targetId);
      foldCoveredOrders(ctx, targetId);
    });
    const leftOut = named.length - machines.length;
    ctx.notice = sentences(
      leftOut > 0 &&
        coded(
          'template.leftOut',
          'Left out: {count, plural, one {# machine} other {# machines}} with this plan already, or disposed of.',
          { count: leftOut },
        ),
      unassigned > 0 &&
        coded(
          'template.leftUnassigned',
          "Left unassigned: {count, plural, one {# plan} other {# plans}} outside the assignee's units.",
          { count: unassigned },
        ),
    );
  },
});

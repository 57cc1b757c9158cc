import { command } from '../../commands/command';
import { reject } from '../../commands/refusal';
import { sentences } from '../../language/joined';
import { coded, phrase } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import type { Reader } from '../../records/types';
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
import { adoptPlan, likePlanOn } from './adopt-plan';
import { firstDates } from './spreading';

const MOST_MACHINES_AT_ONCE = 2000;

/** A machine gets one plan from a template, and none once it is disposed of. */
export const canTakeTemplate = (db: Reader, templateId: string, machine: Machine): boolean =>
  !isMachineDisposed(db, machine) && !plansOn(db, machine.id).some((plan) => plan.templateId === templateId);

/**
 * Gives each machine a plan from the template. With `spreadDays`, first dates are shared out over the working days from
 * `firstDueAt`. With `adopt`, a machine's own plan of the same interval takes the template's steps instead. A machine
 * gets one plan from a template, however often it is applied.
 * @param targetType By default, `equipment`.
 */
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
    adopt: field.flag('Adopt like plans'),
  }),
  run(
    ctx,
    id,
    { targetType = 'equipment', targetIds, firstDueAt, spreadDays = null, assigneeId = null, contractId, adopt },
  ) {
    const named = ctx.needAll(targetType, [...new Set(targetIds)]);
    const template = ctx.need('planTemplate', id);
    const routine = routineWith(template);
    if (assigneeId) ctx.need('user', assigneeId);
    if (spreadDays && !firstDueAt)
      reject('template.spreadNeedsDate', 'Give the first due date to spread the others from');
    const machines = named.filter((machine) => canTakeTemplate(ctx, id, machine));
    const likePlans = new Map(machines.map((machine) => [machine.id, likePlanOn(ctx, routine, machine.id)]));
    const fresh = machines.filter((machine) => !adopt || !likePlans.get(machine.id));
    const dated = firstDueAt && hasDateInterval(routine);
    const dates = dated
      ? firstDates(ctx, routine, fresh, { first: firstDueAt, spreadDays, today: ctx.today })
      : undefined;
    let [unassigned, doubled] = [0, 0];
    for (const { id: targetId, unitId } of machines) {
      const able = ableAssignee(ctx, assigneeId, unitId);
      const like = likePlans.get(targetId);
      if (assigneeId && !able && !(adopt && like?.assigneeId)) unassigned++;
      if (like && adopt) {
        adoptPlan(ctx, like, template, { assigneeId: able ?? undefined, contractId: contractId ?? undefined });
        continue;
      }
      if (like) doubled++;
      const blank = { ...blankPlan(ctx.newId('preventivePlan', targetId), { targetType, targetId }), templateId: id };
      const typed = { nextDueAt: dates?.get(targetId), contractId, assigneeId: able, ...routine };
      nestLikeTemplates(ctx, addPlan(ctx, blank, typed));
      reviewMachine(ctx, targetId);
      foldCoveredOrders(ctx, targetId);
    }
    const leftOut = named.length - machines.length;
    ctx.notice = sentences(
      leftOut > 0 &&
        coded(
          'template.leftOut',
          'Left out: {count, plural, one {# machine} other {# machines}} with this plan already, or disposed of.',
          { count: leftOut },
        ),
      doubled > 0 &&
        coded(
          'template.doubled',
          '{count, plural, one {# machine has} other {# machines have}} another plan of the same interval too.',
          { count: doubled },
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

import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { t } from '../../language/translate';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import { dotted } from '../../values/dotted';
import * as field from '../../values/fields';
import { dateIn, startOfDay } from '../../values/zones';
import { userName } from '../organisation/names';
import { biggestFirst } from '../preventive/covering';
import type { PreventivePlan } from '../preventive/model';
import { openOrderOf } from '../preventive/occurrences';
import { planWorkedOn, recordWork, unrecordPlanWork } from '../preventive/paper-work';
import { isUntouched } from '../preventive/plan-orders';
import { MOST_DAYS_BACK } from '../preventive/plan-position';
import { addRecord, oldDateDoubt, voidRecord } from '../work-orders/maintenance-records';
import { DATE_DONE, type MaintenanceRecord } from '../work-orders/model';
import { byRoom, machineFacts } from './machine-facts';
import { MOST_MACHINES_AT_ONCE } from './model';

const visitFields = {
  company: field.filledText('Company', 200),
  certificate: field.text('Certificate number').nullable(),
  notes: field.text('Notes', 2000).nullable(),
};

function hasBegun(ctx: Context, plan: PreventivePlan): boolean {
  const order = openOrderOf(ctx, plan);
  return !!order && !isUntouched(ctx, order);
}

/** Biggest first, so that a plan which another covers is settled by the one visit. */
function plansOfVisit(ctx: Context, planIds: readonly string[]): PreventivePlan[] {
  const ids = [...new Set(planIds)];
  for (const id of ids) {
    const plan = ctx.get('preventivePlan', id);
    const machine = plan && ctx.get(plan.targetType, plan.targetId);
    if (machine && 'assetId' in machine) ctx.get('asset', machine.assetId);
  }
  return biggestFirst(ids.map((id) => planWorkedOn(ctx, id)));
}

/**
 * Records one visit of a company. Each plan's machine gets a record of its own, and the plan moves on as with
 * `preventivePlan record`. Attach the certificate once, with `visit` as its parent.
 */
export const recordVisit = command({
  act: phrase("record a contractor's visit"),
  roles: MAINTAINERS,
  payload: field.shape({
    ...visitFields,
    company: visitFields.company.required(),
    planIds: field
      .ids('Plans', MOST_MACHINES_AT_ONCE)
      .min(1, coded('visit.noMachines', 'Choose at least one machine'))
      .required(),
    doneAt: field.dateOrInstant('Date done').nullable(),
  }),
  run(ctx, id, { planIds, company, certificate, doneAt, notes }) {
    const records = plansOfVisit(ctx, planIds).map((plan) => {
      const { targetType, targetId, title } = plan;
      const recordId = ctx.newId('maintenanceRecord', plan.id);
      return hasBegun(ctx, plan)
        ? addRecord(ctx, recordId, { targetType, targetId, kind: 'preventive', title, doneAt })
        : recordWork(ctx, plan, recordId, { doneAt });
    });
    const stored = records.map((record) => ctx.update('maintenanceRecord', record.id, { visitId: id }));
    ctx.create('visit', id, {
      company: company.trim(),
      certificate: certificate?.trim() || null,
      notes: notes?.trim() ?? '',
      doneAt: ctx.pastInstant(doneAt, DATE_DONE),
      unitIds: [...new Set(records.map(({ unitId }) => unitId))],
    });
    const count = stored.filter(({ planId }) => !planId).length;
    ctx.notice = count
      ? coded(
          'visit.historyOnly',
          'For {count, plural, one {# plan} other {# plans}} the visit only adds to the history, and settles no service.',
          { count },
        )
      : undefined;
  },
  doubt(ctx, _id, { planIds, doneAt }) {
    const plans = plansOfVisit(ctx, planIds);
    const { timeZone } = ctx.organisation;
    const thatDay = startOfDay(dateIn(ctx.pastInstant(doneAt, DATE_DONE), timeZone), timeZone);
    const served = plans.filter(({ lastDoneAt }) => lastDoneAt && lastDoneAt >= thatDay).length;
    const begun = plans.filter((plan) => hasBegun(ctx, plan)).length;
    if (served > 0)
      return t(
        '{count, plural, one {# of these machines has} other {# of these machines have}} a service on that day or later already.',
        { count: served },
      );
    if (begun > 0)
      return t(
        'Someone has begun the order of {count, plural, one {# machine} other {# machines}}. There the visit only adds to the history, and the order stays open.',
        { count: begun },
      );
    return oldDateDoubt(ctx, doneAt, MOST_DAYS_BACK);
  },
});

/** Corrects a visit's company, certificate number or notes. */
export const updateVisit = command({
  act: phrase("edit a contractor's visit"),
  roles: MAINTAINERS,
  payload: field.shape(visitFields),
  run(ctx, id, { company, certificate, notes }) {
    if (ctx.need('visit', id).createdBy !== ctx.actor.id && !MANAGERS.includes(ctx.actor.role))
      reject('visit.notYours', 'Only a manager or whoever recorded a visit can edit it');
    ctx.update('visit', id, { company: company?.trim(), certificate, notes: notes === null ? '' : notes });
  },
});

/** Voids the visit's records, and puts their plans back. It is refused once one of them has a later service. */
export const deleteVisit = command({
  act: phrase("delete a contractor's visit"),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    ctx.needPast('maintenanceRecord', ctx.need('visit', id).doneAt);
    const records = ctx.find('maintenanceRecord', 'visitId', id);
    for (const { planId, targetType, targetId } of records) {
      ctx.get('preventivePlan', planId);
      ctx.get(targetType, targetId);
      ctx.find('planOccurrence', 'targetId', targetId);
    }
    for (const record of records) {
      const plan = ctx.get('preventivePlan', record.planId);
      if (plan) unrecordPlanWork.run(ctx, plan.id, { recordId: record.id });
      else voidRecord(ctx, record);
    }
    ctx.remove('visit', id);
  },
});

export type WorkLink = 'roundId' | 'visitId';

/** The records of a round or a visit, each with its machine, by room. */
export const workOf = (db: Reader, link: WorkLink, id: string) =>
  db
    .find('maintenanceRecord', link, id)
    .map((record) => ({ record, machine: machineFacts(db, record) }))
    .sort((a, b) => byRoom(a.machine, b.machine));

/** Who did the work: the company with its certificate, or else the person. */
export function doerOf(db: Reader, { doneBy, visitId }: MaintenanceRecord): string {
  const visit = db.get('visit', visitId);
  if (!visit) return userName(db, doneBy);
  return dotted(visit.company, visit.certificate && t('Certificate {number}', { number: visit.certificate }));
}

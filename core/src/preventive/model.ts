import type { EntityTable, Stamped } from '../records/types';
import type { CalendarDate, Instant } from '../values/dates';
import type { Priority } from '../work-orders/model';

export const PLAN_TARGETS = ['equipment', 'vehicle'] as const;
export type PlanTarget = (typeof PLAN_TARGETS)[number];

export interface PreventivePlan extends Stamped {
  targetType: PlanTarget;
  targetId: string;
  title: string;
  intervalDays: number | null;
  intervalMonths: number | null;
  intervalKm: number | null;
  intervalHours: number | null;
  schedule: 'floating' | 'fixed';
  leadDays: number;
  priority: Priority;
  assigneeId: string | null;
  lastDoneAt: Instant | null;
  lastDoneKm: number | null;
  nextDueAt: CalendarDate | null;
  nextDueKm: number | null;
  /** Counts up as work is finished or skipped. The id of the plan's order follows from it. */
  occurrence: number;
  active: boolean;
}

export interface PreventiveRecords {
  preventivePlan: PreventivePlan;
}

export const preventiveEntities: EntityTable<PreventiveRecords> = {
  preventivePlan: {
    noun: 'plan',
    parents: [{ field: 'targetId', typeField: 'targetType', entities: PLAN_TARGETS }],
  },
};

import { coded } from '../../language/message';
import { NO_REASON_CODE, type ReasonCode } from '../../language/reasons';
import type { Role } from '../../records/roles';
import type { EntityTable, Stamped } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';
import type { ChecklistStep } from '../checklists/steps';
import type { Priority } from '../work-orders/model';
import { latestServiceOf } from './latest-service';

/** A driver is only told what is due in their own units. */
export const PLAN_READERS: readonly Role[] = ['admin', 'manager', 'technician', 'viewer'];

export const PLAN_TARGETS = ['equipment', 'vehicle'] as const;
export type PlanTarget = (typeof PLAN_TARGETS)[number];

export const SCHEDULES = ['floating', 'fixed'] as const;
type Schedule = (typeof SCHEDULES)[number];

/** "First Monday": the week is 1 to 4, or -1 for the last, and Sunday is 0. */
export interface MonthlyOn {
  week: number;
  weekday: number;
}

/** What is to be done and how often: all that a template gives to its plans. */
export interface Routine {
  title: string;
  instructions: string;
  /** At most one of days and months is set, and at most one of km and hours. */
  intervalDays: number | null;
  intervalMonths: number | null;
  intervalKm: number | null;
  intervalHours: number | null;
  /** Only with an interval in months. */
  monthlyOn: MonthlyOn | null;
  /** Only with an interval in whole weeks, counted from the first due date's week. Sunday is 0. */
  weekdays: number[];
  /** A date on a day off moves to the next working day. */
  workingDaysOnly: boolean;
  /** `floating`, the default, counts from the last service. `fixed` keeps to its dates, and misses those passed over. */
  schedule: Schedule;
  /** How many days before its date the order opens. By default, 7. */
  leadDays: number;
  /** The months, 1 to 12, in which work may fall due. Empty means all year. */
  seasonMonths: number[];
  priority: Priority;
  estimatedMinutes: number | null;
  checklist: ChecklistStep[];
}

export interface PlanPause {
  from: CalendarDate;
  /** The first day after the pause. */
  resumesOn: CalendarDate;
}

/** How far a plan has come. Settling an occurrence moves it on, and reopening puts it back. */
export interface PlanPosition {
  lastDoneAt: Instant | null;
  lastDoneKm: number | null;
  lastDoneHours: number | null;
  /** A fixed schedule counts its dates from here, so that the 31st survives February. */
  anchorDate: CalendarDate | null;
  /** The next date before pauses, the season and working days have had their say. */
  scheduledFor: CalendarDate | null;
  /** The next date after pauses, the season and working days have had their say. */
  nextDueAt: CalendarDate | null;
  /** Like the plan's other readings, as the machine's present meter counts. */
  nextDueKm: number | null;
  nextDueHours: number | null;
  /** Stands in for the due date and the meter until the current occurrence is settled. */
  postponedTo: CalendarDate | null;
}

export interface PreventivePlan extends Stamped, Routine, PlanPosition {
  targetType: PlanTarget;
  targetId: string;
  templateId: string | null;
  /** A service list made it, so a later list brings it up to date. */
  imported: boolean;
  assigneeId: string | null;
  contractId: string | null;
  /** Smaller plans on the same target that this one settles too. */
  coversPlanIds: string[];
  pauses: PlanPause[];
  /** Counts up from 1 as work is finished or skipped. The id of the plan's order follows from it. */
  occurrence: number;
  /** When the scheduler must next look at it. Null while its order is open, or no date is awaited. */
  opensOn: CalendarDate | null;
  active: boolean;
  /** The first day in season and in no pause on which the meter stood at the due reading, while that service is unsettled. */
  meterReachedOn: CalendarDate | null;
  /** Its meter has never been read, so its readings count from zero until the first one moves them. */
  awaitsReading: boolean;
  /** Why it was last postponed. It holds while `postponedTo` does. */
  postponeReason: string | null;
  /** The ledger holds all that counts before this day, so no earlier date is worked out from the plan. */
  countsFrom: CalendarDate | null;
  /** When its assignee or its checklist last changed, which a device that is offline may not have heard of. */
  briefChangedAt: Instant | null;
}

export interface PlanTemplate extends Stamped, Routine {
  /** Where both are applied to one machine, this template's plan covers theirs. */
  coversTemplateIds: string[];
  /** The starter that it was made from, in whichever language, for as long as it keeps that title. */
  starterName: string | null;
}

export type OccurrenceOutcome = 'open' | 'done' | 'covered' | 'skipped' | 'missed' | 'withdrawn';

/** One line of the ledger: a time that a plan came due, and what became of it. It has its order's id. */
export interface PlanOccurrence extends Stamped, ReasonCode {
  planId: string;
  targetType: PlanTarget;
  targetId: string;
  /** The plan's `occurrence` at the time. Dates passed over share the number of the one that ran late. */
  occurrence: number;
  title: string;
  /** Null where it was settled without an order of its own. */
  orderId: string | null;
  /** Where the target was, and who had the work, when it fell due or was settled before that. */
  unitId: string;
  assigneeId: string | null;
  /** As the plan had it when the order opened. */
  checklist: ChecklistStep[];
  /**
   * The day that compliance counts it under, whatever was postponed: the plan's date, or the day that the meter
   * reached `dueMeter` if that came first. Null only while it is open and waits for the meter alone.
   */
  dueOn: CalendarDate | null;
  /** In the target's km or hours. */
  dueMeter: number | null;
  /** Once it is settled: which of the machine's meters its figures are of. An open line's are of the present one. */
  meterNumber: number;
  meterReachedOn: CalendarDate | null;
  /** The last date and the highest reading that are still on time. */
  onTimeUntil: CalendarDate | null;
  onTimeMeter: number | null;
  postponeReason: string | null;
  /** `withdrawn` counts for nothing. */
  outcome: OccurrenceOutcome;
  /** Set for `done` and `covered`. */
  onTime: boolean | null;
  /** When the work was done, or was skipped, passed over or withdrawn. */
  settledAt: Instant | null;
  settledBy: string | null;
  reading: number | null;
  /** Why it was skipped or withdrawn. */
  reason: string | null;
  /** The maintenance record, where the work was recorded afterwards. */
  recordId: string | null;
  /** The occurrence that covered this one or passed over it. Reopening that one undoes this one. */
  settledWithId: string | null;
  /** Set once it has moved the plan. A `withdrawn` line with this was settled only because of a wrong reading. */
  positionBefore: PlanPosition | null;
}

export interface PreventiveRecords {
  planTemplate: PlanTemplate;
  preventivePlan: PreventivePlan;
  planOccurrence: PlanOccurrence;
}

const itsTarget = { field: 'targetId', typeField: 'targetType', entities: PLAN_TARGETS } as const;

const ANY_DAY = { monthlyOn: null, weekdays: [], workingDaysOnly: false };

export const preventiveEntities: EntityTable<PreventiveRecords> = {
  planTemplate: {
    name: coded('entity.planTemplate', 'Template'),
    audience: ({ role }) => PLAN_READERS.includes(role),
    added: { ...ANY_DAY, starterName: null },
  },
  preventivePlan: {
    name: coded('entity.preventivePlan', 'Plan'),
    parents: [itsTarget],
    added: {
      ...ANY_DAY,
      awaitsReading: false,
      meterReachedOn: null,
      postponeReason: null,
      countsFrom: null,
      briefChangedAt: null,
      imported: false,
    },
    window: { needs: latestServiceOf },
  },
  planOccurrence: {
    name: coded('entity.planOccurrence', 'Occurrence'),
    onHome: (db) => db.all('planOccurrence').filter(({ outcome }) => outcome === 'open'),
    parents: [itsTarget],
    historyOnly: true,
    added: { ...NO_REASON_CODE, meterNumber: 0 },
    window: {
      dated: { reach: 'results', by: ['settledAt', 'dueOn'] },
      open: { field: 'settledAt', value: null },
      neededBy: { entity: 'preventivePlan', field: 'planId' },
    },
  },
};

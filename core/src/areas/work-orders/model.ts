import { coded, phrase, type Message } from '../../language/message';
import { NO_REASON_CODE, type ReasonCode } from '../../language/reasons';
import { NOT_ON_HOME } from '../../records/entities';
import { MANAGERS } from '../../records/roles';
import type { EntityTable, Stamped } from '../../records/types';
import type { Instant } from '../../values/dates';
import { NO_DESCRIPTION_CODE, NO_TITLE_CODE, type DescriptionCode, type TitleCode } from './system-text';

export const PRIORITIES = ['low', 'medium', 'high', 'urgent'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const PRIORITY_NAMES: Record<Priority, Message> = {
  low: coded('priority.low', 'Low'),
  medium: coded('priority.medium', 'Medium'),
  high: coded('priority.high', 'High'),
  urgent: coded('priority.urgent', 'Urgent'),
};

export const ORDER_STATUSES = ['open', 'assigned', 'in_progress', 'waiting', 'done', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_STATUS_NAMES: Record<OrderStatus, Message> = {
  open: coded('orderStatus.open', 'Open'),
  assigned: coded('orderStatus.assigned', 'Assigned'),
  in_progress: coded('orderStatus.inProgress', 'In progress'),
  waiting: coded('orderStatus.waiting', 'Waiting'),
  done: coded('orderStatus.done', 'Done'),
  cancelled: coded('orderStatus.cancelled', 'Cancelled'),
};

export const TARGETS = ['asset', 'equipment', 'vehicle'] as const;
export type Target = (typeof TARGETS)[number];

export const WORK_KINDS = ['corrective', 'preventive'] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

export const WORK_KIND_NAMES: Record<WorkKind, Message> = {
  corrective: coded('workKind.corrective', 'Corrective'),
  preventive: coded('workKind.preventive', 'Preventive'),
};

export const DATE_DONE = phrase('The date done');

/** A moment when an order left a unit or an assignee, who may still hold notes for it offline. */
export interface Departure {
  unitId: string | null;
  assigneeId: string | null;
  at: Instant;
}

export interface WorkOrder extends Stamped, TitleCode, DescriptionCode {
  /** Null until the server has given it one. */
  number: number | null;
  unitId: string;
  title: string;
  description: string;
  location: string | null;
  priority: Priority;
  status: OrderStatus;
  type: WorkKind;
  targetType: Target | 'none';
  targetId: string | null;
  assigneeId: string | null;
  contractId: string | null;
  dueAt: Instant | null;
  closedAt: Instant | null;
  /** When the work was done, which a person may date before `closedAt`. */
  doneAt: Instant | null;
  /** The meter at finishing, in the target's km or hours. */
  reading: number | null;
  planId: string | null;
  departures: Departure[] | null;
}

export interface CostLine extends Stamped {
  workOrderId: string;
  description: string;
  qty: number;
  unitPriceCents: number;
  totalCents: number;
}

/** Tells the managers that someone's work reached an order that had changed behind their back. */
export interface Notice extends Stamped {
  workOrderId: string;
  /** The order's number and title, since it may no longer be there to look up. */
  orderLabel: string;
  userId: string;
  /** `changed` is someone else's change of status, and `checklist` a required step that their device lacked. */
  cause: 'cancelled' | 'withdrawn' | 'moved' | 'reassigned' | 'changed' | 'checklist';
  /** They finished the work, and did not only add to it. */
  finished: boolean;
}

export interface Comment extends Stamped {
  workOrderId: string;
  userId: string;
  text: string;
}

/** A step in the timeline of an order or an asset. */
export interface StatusChange extends Stamped, ReasonCode {
  parentType: 'workOrder' | 'asset';
  parentId: string;
  from: string;
  to: string;
  reason: string | null;
  assigneeId: string | null;
  userId: string;
  at: Instant;
}

export interface MaintenanceRecord extends Stamped, TitleCode {
  targetType: Target;
  targetId: string;
  /** Where the target was when the work was done. Reports count the cost there. */
  unitId: string;
  kind: WorkKind;
  title: string;
  workOrderId: string | null;
  planId: string | null;
  doneAt: Instant;
  doneBy: string;
  odometerKm: number | null;
  hours: number | null;
  costCents: number;
  notes: string;
  /** The round or the contractor's visit in which it was done. */
  roundId?: string | null;
  visitId?: string | null;
}

export interface WorkOrderRecords {
  workOrder: WorkOrder;
  comment: Comment;
  costLine: CostLine;
  notice: Notice;
  statusChange: StatusChange;
  maintenanceRecord: MaintenanceRecord;
}

const itsTarget = { field: 'targetId', typeField: 'targetType', entities: TARGETS } as const;
const itsPlan = { entity: 'preventivePlan', field: 'planId' } as const;

export const workOrderEntities: EntityTable<WorkOrderRecords> = {
  workOrder: {
    name: coded('entity.workOrder', 'Work order'),
    onHome: (db) => db.all('workOrder').filter(({ closedAt }) => closedAt === null),
    units: ['unitId'],
    parents: [itsTarget],
    added: { ...NO_TITLE_CODE, ...NO_DESCRIPTION_CODE },
    window: {
      dated: { reach: 'results', by: ['closedAt'] },
      open: { field: 'closedAt', value: null },
      neededBy: itsPlan,
    },
  },
  comment: {
    name: coded('entity.comment', 'Comment'),
    onHome: NOT_ON_HOME,
    parents: [{ field: 'workOrderId', entities: ['workOrder'] }],
    window: { follows: 'details' },
  },
  costLine: {
    name: coded('entity.costLine', 'Cost line'),
    onHome: NOT_ON_HOME,
    parents: [{ field: 'workOrderId', entities: ['workOrder'] }],
    window: { follows: 'parent' },
  },
  notice: {
    name: coded('entity.notice', 'Notice'),
    audience: (actor) => MANAGERS.includes(actor.role),
    added: { finished: false },
  },
  statusChange: {
    name: coded('entity.statusChange', 'Status change'),
    onHome: NOT_ON_HOME,
    historyOnly: true,
    added: NO_REASON_CODE,
    parents: [{ field: 'parentId', typeField: 'parentType', entities: ['workOrder', 'asset'] }],
    window: { follows: 'details' },
  },
  maintenanceRecord: {
    name: coded('entity.maintenanceRecord', 'Maintenance record'),
    onHome: NOT_ON_HOME,
    parents: [itsTarget],
    added: { ...NO_TITLE_CODE, roundId: null, visitId: null },
    window: { dated: { reach: 'results', by: ['doneAt'], lastFor: 'targetId' }, neededBy: itsPlan },
  },
};

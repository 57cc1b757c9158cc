import { latestServiceOf } from '../preventive/latest-service';
import type { Instant } from '../values/dates';
import type { Reach } from './horizon';
import type { Located } from './scope';
import type { AnyRecord, Entity, Key, Records, Source } from './types';

type Field<R> = keyof R & string;

/** When a device keeps a record. With neither `dated` nor `follows`, it always does. */
export interface WindowRule<R> {
  /** It is kept while one of these dates is within reach. `lastFor` also keeps each parent's last one before that. */
  dated?: { reach: Reach; by: readonly [Field<R>, ...Field<R>[]]; lastFor?: Field<R> };
  /** While the field has this value, it is kept with its details. Where details follow it, this is its closing time. */
  open?: { field: Field<R>; value: Key | null };
  /** It is kept for as long as its parent is, or only with its parent's details. */
  follows?: 'parent' | 'details';
  /** Older records that stay, with their details, for this one's sake. They point back to it with `neededBy`. */
  needs?: (source: Source, record: R, isHeld: (since: Instant) => boolean) => Located[];
  neededBy?: { entity: Entity; field: Field<R> };
}

const untilClosed = { field: 'closedAt', value: null } as const;
const itsPlan = { entity: 'preventivePlan', field: 'planId' } as const;

const RULES: { [E in Entity]?: WindowRule<Records[E]> } = {
  meterReading: { dated: { reach: 'readings', by: ['readAt'], lastFor: 'equipmentId' } },
  odometerReading: { dated: { reach: 'results', by: ['readAt'], lastFor: 'vehicleId' } },
  routeRun: { dated: { reach: 'results', by: ['date'] }, open: { field: 'status', value: 'running' } },
  preventivePlan: { needs: latestServiceOf },
  planOccurrence: {
    dated: { reach: 'results', by: ['settledAt', 'dueOn'] },
    open: { field: 'settledAt', value: null },
    neededBy: itsPlan,
  },
  workOrder: { dated: { reach: 'results', by: ['closedAt'] }, open: untilClosed, neededBy: itsPlan },
  maintenanceRecord: { dated: { reach: 'results', by: ['doneAt'], lastFor: 'targetId' }, neededBy: itsPlan },
  costLine: { follows: 'parent' },
  comment: { follows: 'details' },
  statusChange: { follows: 'details' },
  checklistAnswer: { follows: 'details' },
  attachment: { follows: 'details' },
  stocktake: { open: untilClosed },
  stocktakeLine: { follows: 'details' },
};

const ALWAYS = {};

export const windowRuleOf = (entity: Entity): WindowRule<AnyRecord> =>
  (RULES[entity] ?? ALWAYS) as WindowRule<AnyRecord>;

/** The ledger and the work that it tells of. Once they are closed, Home can open without them. */
export const isHistory = (entity: Entity): boolean => windowRuleOf(entity).neededBy !== undefined;

/** Whether a device may lack some of this entity's records for their age. */
export function isWindowed(entity: Entity): boolean {
  const { dated, follows } = windowRuleOf(entity);
  return dated !== undefined || follows !== undefined;
}

import type { Located } from '../../records/scope';
import type { AnyRecord, Entity, Source } from '../../records/types';
import type { Instant } from '../../values/dates';
import type { PlanOccurrence, PreventivePlan } from './model';
import { planOrderId } from './occurrences';

/**
 * What a plan needs on a device, however old: its latest service, which is shown beside the next and can be undone,
 * and the ledger from that service on. `isHeld` says whether all lines written since a time are there anyway.
 */
export function latestServiceOf(source: Source, plan: PreventivePlan, isHeld: (since: Instant) => boolean): Located[] {
  const located = (entity: Entity, records: readonly (AnyRecord | undefined)[]): Located[] =>
    records.flatMap((record) => (record ? { entity, record } : []));
  const latest = plan.occurrence - 1;
  const id = planOrderId(plan.id, latest);
  const [order, line] = latest > 0 ? [source.get('workOrder', id), source.get('planOccurrence', id)] : [];
  if (latest > 0 && !line) return [];

  const { positionBefore, recordId } = (line ?? {}) as Partial<PlanOccurrence>;
  const lines = [plan.createdAt, positionBefore?.lastDoneAt].some((since) => since && isHeld(since))
    ? [line]
    : source
        .find('planOccurrence', 'targetId', plan.targetId)
        .filter(({ planId, occurrence }) => planId === plan.id && (occurrence as number) >= latest);
  const records = recordId
    ? [source.get('maintenanceRecord', recordId)]
    : order
      ? source.find('maintenanceRecord', 'workOrderId', id)
      : [];
  return [
    ...located('workOrder', [order]),
    ...located('planOccurrence', lines),
    ...located('maintenanceRecord', records),
  ];
}

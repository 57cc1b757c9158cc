import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import { orderCostCents } from '../work-orders/costs';
import type { MaintenanceRecord, WorkOrder } from '../work-orders/model';
import { titleOf } from '../work-orders/system-text';
import { during } from './period';
import { inUnit, type ReportFilter } from './report';

export type Job = Pick<MaintenanceRecord, 'unitId' | 'kind' | 'title' | 'workOrderId' | 'doneAt' | 'costCents'> &
  Pick<WorkOrder, 'targetType' | 'targetId'> & { doneBy: string | null };

/**
 * The work finished in a period, under the unit where it was done. Work on an asset, a machine or
 * a vehicle has a maintenance record. Work on the building has only its order, so each counts once.
 */
export function jobsDone(db: Reader, filter: ReportFilter, timeZone: string): Job[] {
  const inPeriod = during(filter, timeZone);
  const counts = (unitId: string, doneAt: Instant | null) => inUnit(filter, unitId) && inPeriod(doneAt);
  const jobs: Job[] = db.all('maintenanceRecord').filter(({ unitId, doneAt }) => counts(unitId, doneAt));
  for (const order of db.all('workOrder')) {
    const { id, status, targetType, unitId, doneAt } = order;
    if (status !== 'done' || targetType !== 'none' || !doneAt || !counts(unitId, doneAt)) continue;
    jobs.push({
      unitId,
      kind: order.type,
      title: titleOf(order),
      workOrderId: id,
      doneAt,
      doneBy: order.assigneeId,
      costCents: orderCostCents(db, id),
      targetType,
      targetId: null,
    });
  }
  return jobs;
}

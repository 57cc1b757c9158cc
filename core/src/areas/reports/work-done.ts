import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import { orderCostCents } from '../work-orders/costs';
import type { MaintenanceRecord } from '../work-orders/model';
import { during } from './period';
import { inUnit, type ReportFilter } from './report';

/** What totals need. The id is its maintenance record's or, for work on the building, its order's. */
export type Job = Pick<MaintenanceRecord, 'id' | 'unitId' | 'kind' | 'doneAt' | 'costCents'> & { onBuilding?: true };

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
    jobs.push({ id, unitId, kind: order.type, doneAt, costCents: orderCostCents(db, id), onBuilding: true });
  }
  return jobs;
}

import { ENTITIES } from '../../records/entities';
import type { Entity, Reader, Records } from '../../records/types';
import type { Past } from '../../records/underlay';
import { isWindowed } from '../../records/window-rules';
import type { ChecklistAnswer } from '../checklists/model';
import { readingsOfRoute } from '../fleet/run-readings';
import type { Target, WorkOrder } from '../work-orders/model';
import { ordersAbout } from '../work-orders/targets';
import type { PastSubject } from './questions';

type Found = { [E in Entity]?: readonly (Records[E] | undefined)[] };

export function asPast(found: Found, leftOut = 0): Past {
  const lists = Object.entries(found).map(([entity, list]) => [entity, list.filter(Boolean)] as const);
  return { records: Object.fromEntries(lists.filter(([, list]) => list.length > 0)), leftOut };
}

function workOn(db: Reader, type: Target, id: string): Found {
  const machines = type === 'asset' ? db.find('equipment', 'assetId', id).map((machine) => machine.id) : [];
  return {
    workOrder: ordersAbout(db, type, id),
    maintenanceRecord: [id, ...machines].flatMap((each) => db.find('maintenanceRecord', 'targetId', each)),
  };
}

/** The failed step that opened an order. It is in one of the machine's services that were under way at the time. */
function causesOf(db: Reader, { id, type, targetId, createdAt }: WorkOrder): ChecklistAnswer[] {
  if (type !== 'corrective' || !targetId) return [];
  return db
    .find('workOrder', 'targetId', targetId)
    .filter((service) => service.planId && service.createdAt <= createdAt && service.updatedAt >= createdAt)
    .flatMap((service) => db.find('checklistAnswer', 'workOrderId', service.id))
    .filter(({ correctiveOrderId }) => correctiveOrderId === id);
}

function orderWithDetails(db: Reader, id: string): Found {
  const order = db.get('workOrder', id);
  const answers = db.find('checklistAnswer', 'workOrderId', id);
  const causes = order ? causesOf(db, order) : [];
  const linked = [...answers.map((each) => each.correctiveOrderId), ...causes.map((each) => each.workOrderId)];
  const records = db.find('maintenanceRecord', 'workOrderId', id);
  return {
    workOrder: [id, ...linked].map((each) => db.get('workOrder', each)),
    planOccurrence: [db.get('planOccurrence', id)],
    maintenanceRecord: records,
    round: records.map(({ roundId }) => db.get('round', roundId)),
    checklistAnswer: [...answers, ...causes],
    comment: db.find('comment', 'workOrderId', id),
    costLine: db.find('costLine', 'workOrderId', id),
    statusChange: db.find('statusChange', 'parentId', id),
    attachment: db.find('attachment', 'parentId', id),
  };
}

const PAST_OF: Record<PastSubject, (db: Reader, id: string) => Found> = {
  asset: (db, id) => workOn(db, 'asset', id),
  equipment: (db, id) => ({ ...workOn(db, 'equipment', id), meterReading: db.find('meterReading', 'equipmentId', id) }),
  vehicle: (db, id) => ({
    ...workOn(db, 'vehicle', id),
    odometerReading: db.find('odometerReading', 'vehicleId', id),
    routeRun: db.find('routeRun', 'vehicleId', id),
  }),
  preventivePlan(db, id) {
    const plan = db.get('preventivePlan', id);
    // With the lines of the machine's other plans, which may have covered this one's.
    return { planOccurrence: plan ? db.find('planOccurrence', 'targetId', plan.targetId) : [] };
  },
  route: (db, id) => ({ routeRun: db.find('routeRun', 'routeId', id), odometerReading: readingsOfRoute(db, id) }),
  workOrder: orderWithDetails,
  stocktake: (db, id) => ({ stocktakeLine: db.find('stocktakeLine', 'stocktakeId', id) }),
};

/** All that a record's page shows and a device may lack. */
export const pastOf = (db: Reader, entity: PastSubject, id: string): Past => asPast(PAST_OF[entity](db, id));

/** What a printed service history needs: each job, with the steps that were asked and the answers to them. */
export function servicesOf(db: Reader, targetId: string): Past {
  const records = db.find('maintenanceRecord', 'targetId', targetId);
  const orderIds = records.flatMap(({ workOrderId }) => workOrderId ?? []);
  const answers = orderIds.flatMap((id) => db.find('checklistAnswer', 'workOrderId', id));
  const correctiveIds = answers.map(({ correctiveOrderId }) => correctiveOrderId);
  return asPast({
    maintenanceRecord: records,
    workOrder: [...new Set([...orderIds, ...correctiveIds])].map((id) => db.get('workOrder', id)),
    planOccurrence: orderIds.map((id) => db.get('planOccurrence', id)),
    checklistAnswer: answers,
  });
}

/** The records with these ids, of whatever kinds leave a device. */
export const recordsWithIds = (db: Reader, ids: readonly string[]): Past =>
  asPast(
    Object.fromEntries(ENTITIES.filter(isWindowed).map((entity) => [entity, ids.map((id) => db.get(entity, id))])),
  );

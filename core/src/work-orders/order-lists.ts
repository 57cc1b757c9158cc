import type { Reader } from '../records/types';
import { oncePerList } from '../values/collections';
import type { Instant } from '../values/dates';
import { compareKeys, textSearch } from '../values/text';
import { PRIORITIES, type MaintenanceRecord, type OrderStatus, type WorkOrder } from './model';
import { isOrderOverdue } from './order-facts';
import { isUnfinished } from './order-writes';

const NEVER = '9999';

const newestFirst = (a: WorkOrder, b: WorkOrder): number =>
  (b.number ?? Number.MAX_SAFE_INTEGER) - (a.number ?? Number.MAX_SAFE_INTEGER);

const mostPressingFirst = (a: WorkOrder, b: WorkOrder): number =>
  PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority) ||
  compareKeys(a.dueAt ?? NEVER, b.dueAt ?? NEVER) ||
  newestFirst(a, b);

const lastClosedFirst = (a: WorkOrder, b: WorkOrder): number =>
  compareKeys(b.closedAt ?? '', a.closedAt ?? '') || newestFirst(a, b);

/** The orders that are still to do, by priority and then by due date. */
export const ordersToDo = oncePerList((orders: readonly WorkOrder[]) =>
  orders.filter(isUnfinished).sort(mostPressingFirst),
);

/** What is still to do, and then what is closed, the last closed first. */
export const ordersAsListed = oncePerList((orders: readonly WorkOrder[]) =>
  ordersToDo(orders).concat(orders.filter((order) => !isUnfinished(order)).sort(lastClosedFirst)),
);

/** What one person has to do: what they are working on, and then the most pressing. */
export const ordersOf = (orders: readonly WorkOrder[], assigneeId: string): WorkOrder[] =>
  orders
    .filter((order) => order.assigneeId === assigneeId && isUnfinished(order))
    .sort((a, b) => Number(b.status === 'in_progress') - Number(a.status === 'in_progress') || mostPressingFirst(a, b));

export const searchOrders = textSearch<WorkOrder>(({ number, title, description, location }) => [
  number === null ? null : `#${number}`,
  title,
  description,
  location,
]);

/** A status, or the orders of any status that are late. */
type OrderFilter = OrderStatus | 'overdue';

export const matchesOrderFilter = (order: WorkOrder, filter: string, now: Instant): boolean =>
  filter === 'overdue' ? isOrderOverdue(order, now) : order.status === filter;

export function countOrders(orders: readonly WorkOrder[], now: Instant): Record<OrderFilter, number> {
  const counts = { overdue: 0, open: 0, assigned: 0, in_progress: 0, waiting: 0, done: 0, cancelled: 0 };
  for (const order of orders) {
    counts[order.status]++;
    if (isOrderOverdue(order, now)) counts.overdue++;
  }
  return counts;
}

/** The work done on an asset, a machine or a vehicle, newest first. */
export const maintenanceOf = (db: Reader, targetId: string): MaintenanceRecord[] =>
  [...db.find('maintenanceRecord', 'targetId', targetId)].sort((a, b) => compareKeys(b.doneAt, a.doneAt));

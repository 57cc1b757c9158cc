import { paged, query } from '../../records/query';
import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import { compareKeys } from '../../values/text';
import { passesWorkFilter } from '../agenda/agenda';
import { keptInOrder } from '../assets/kept-sorted';
import { PRIORITIES, type MaintenanceRecord, type Notice, type OrderStatus, type WorkOrder } from './model';
import { isOrderOverdue, orderNumber } from './order-facts';
import { searchOrders } from './order-search';
import { isUnfinished } from './order-writes';
import { titleOf } from './system-text';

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
export const toDoAmong = (orders: readonly WorkOrder[]): WorkOrder[] =>
  orders.filter(isUnfinished).sort(mostPressingFirst);

const ordersToDo = query((db): readonly WorkOrder[] => toDoAmong(db.all('workOrder')));

const asListed = (a: WorkOrder, b: WorkOrder): number =>
  Number(isUnfinished(b)) - Number(isUnfinished(a)) || (isUnfinished(a) ? mostPressingFirst : lastClosedFirst)(a, b);

const keptAsListed = keptInOrder<WorkOrder>(
  (orders) => toDoAmong(orders).concat(orders.filter((order) => !isUnfinished(order)).sort(lastClosedFirst)),
  asListed,
);

/** What is still to do, and then what is closed, the last closed first. */
export const ordersAsListed = (db: Reader): readonly WorkOrder[] => keptAsListed(db.all('workOrder'));

/** The newest first, for a budget or an expense to be linked to. */
export const orderChoices = query((db) =>
  [...db.all('workOrder')]
    .sort((a, b) => compareKeys(b.createdAt, a.createdAt))
    .map((order) => ({ value: order.id, label: `${orderNumber(order)} ${titleOf(order)}` })),
);

export const noticesNewestFirst = (db: Reader): Notice[] =>
  [...db.all('notice')].sort((a, b) => compareKeys(b.updatedAt, a.updatedAt));

/** The last cancelled first. They leave no maintenance record, so their target's page lists them. */
export const cancelledOrders = (orders: readonly WorkOrder[]): WorkOrder[] =>
  orders.filter(({ status }) => status === 'cancelled').sort(lastClosedFirst);

/** What one person has to do: what they are working on, and then the most pressing. */
export const ordersOf = (orders: readonly WorkOrder[], assigneeId: string): WorkOrder[] =>
  orders
    .filter((order) => order.assigneeId === assigneeId && isUnfinished(order))
    .sort((a, b) => Number(b.status === 'in_progress') - Number(a.status === 'in_progress') || mostPressingFirst(a, b));

/** A status, or the orders of any status that are late, or still to do. */
type OrderFilter = OrderStatus | 'overdue' | 'toDo';

export const matchesOrderFilter = (order: WorkOrder, filter: string, now: Instant): boolean =>
  filter === 'overdue' ? isOrderOverdue(order, now) : filter === 'toDo' ? isUnfinished(order) : order.status === filter;

export function countOrders(orders: readonly WorkOrder[], now: Instant): Record<OrderFilter, number> {
  const counts = { overdue: 0, open: 0, assigned: 0, in_progress: 0, waiting: 0, done: 0, cancelled: 0 };
  for (const order of orders) {
    counts[order.status]++;
    if (isOrderOverdue(order, now)) counts.overdue++;
  }
  return { ...counts, toDo: orders.length - counts.done - counts.cancelled };
}

interface OrderFilters {
  /** An `OrderFilter`. */
  status?: string;
  unit?: string;
  priority?: string;
  type?: string;
  /** A user's id, or `NOBODY`. */
  assignee?: string;
}

export const orderList = query(
  (db, words: string, { status, unit, priority, type, assignee }: OrderFilters, now: Instant) => {
    const orders = ordersAsListed(db);
    const found = searchOrders(db, orders, words).filter(
      (order) =>
        passesWorkFilter(order, { unit, person: assignee }) &&
        (!priority || order.priority === priority) &&
        (!type || order.type === type),
    );
    return {
      isEmpty: orders.length === 0,
      total: found.length,
      counts: countOrders(found, now),
      shown: paged(status ? found.filter((order) => matchesOrderFilter(order, status, now)) : found),
    };
  },
);

/** What Home tells of the orders that are still to do. */
export const openWork = query((db, userId: string, now: Instant) => {
  const toDo = ordersToDo(db);
  return {
    total: toDo.length,
    counts: countOrders(toDo, now),
    mine: ordersOf(toDo, userId),
    // Assigning a corrective order is what approves it.
    toApprove: toDo.filter(({ status, type }) => status === 'open' && type === 'corrective'),
  };
});

/** The work done on an asset, a machine or a vehicle, newest first. */
export const maintenanceOf = (db: Reader, targetId: string): MaintenanceRecord[] =>
  [...db.find('maintenanceRecord', 'targetId', targetId)].sort((a, b) => compareKeys(b.doneAt, a.doneAt));

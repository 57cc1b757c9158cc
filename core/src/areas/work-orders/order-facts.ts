import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import type { Instant } from '../../values/dates';
import { compareKeys } from '../../values/text';
import { recordLabel } from '../describing/describe';
import type { StatusChange, WorkOrder } from './model';
import { isUnfinished } from './order-writes';
import { titleOf } from './system-text';

export const orderNumber = ({ number }: WorkOrder): string => (number === null ? t('Number pending') : `#${number}`);

export const orderLabel = (order: WorkOrder): string =>
  order.number === null ? titleOf(order) : `#${order.number} ${titleOf(order)}`;

export const orderTargetLabel = (db: Reader, { targetType, targetId }: WorkOrder): string | undefined =>
  targetType !== 'none' && targetId ? recordLabel(db, targetType, targetId) : undefined;

/** Beside the order's title, which may name its machine already. */
export function targetBesideTitle(db: Reader, order: WorkOrder): string | undefined {
  const label = orderTargetLabel(db, order);
  return label && order.planId && order.title.includes(label) ? undefined : label;
}

export const isOrderOverdue = (order: WorkOrder, now: Instant): boolean =>
  order.dueAt !== null && order.dueAt < now && isUnfinished(order);

/** The unit that an order was in at a past moment: the one that it next left, or else its own. */
export function orderUnitAt({ unitId, departures }: Pick<WorkOrder, 'unitId' | 'departures'>, at: Instant): string {
  const later = departures?.filter((departure) => departure.unitId && departure.at > at);
  return later?.sort((a, b) => compareKeys(a.at, b.at))[0]?.unitId ?? unitId;
}

/** Steps of one instant have no order but that each starts from the status that the last one left. */
function inSequence(tied: StatusChange[], status: string | undefined): StatusChange[] {
  if (tied.length < 2) return tied;
  const isReached = (step: StatusChange) => tied.some((other) => other !== step && other.to === step.from);
  const following = tied.filter((step) => (status ? step.from === status : !isReached(step)));
  const next =
    following.find(({ from, to }) => from === to) ??
    following.find(({ to }) => tied.some(({ from }) => from === to)) ??
    following[0] ??
    (tied[0] as StatusChange);
  const rest = tied.filter((step) => step !== next);
  return [next, ...inSequence(rest, next.to)];
}

/** An order's steps, oldest first. */
export function orderSteps(db: Reader, orderId: string): StatusChange[] {
  const byTime = [...db.find('statusChange', 'parentId', orderId)].sort((a, b) =>
    compareKeys(a.at + a.id, b.at + b.id),
  );
  const steps: StatusChange[] = [];
  for (const tied of groupBy(byTime, ({ at }) => at).values()) steps.push(...inSequence(tied, steps.at(-1)?.to));
  return steps;
}

/** How long the order has been in progress up to `now`, without its pauses. */
export function workedMs(steps: readonly StatusChange[], now: Instant): number {
  let worked = 0;
  steps.forEach((step, at) => {
    if (step.to === 'in_progress') worked += Math.max(Date.parse(steps[at + 1]?.at ?? now) - Date.parse(step.at), 0);
  });
  return worked;
}

/** "1:05:09". */
export function asStopwatch(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  const twoDigits = (part: number) => String(Math.floor(part) % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${twoDigits(seconds / 60)}:${twoDigits(seconds)}`;
}

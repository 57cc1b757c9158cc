import {
  coded,
  ORDER_STATUS_NAMES,
  orderSteps,
  reasonOf,
  t,
  userName,
  type OrderStatus,
  type Reader,
  type StatusChange,
  type WorkOrder,
} from '@fmm/core';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { Section } from '../ui/Card';
import { Timeline, type TimelineEntry } from '../ui/Timeline';
import { STATUS_LOOKS } from './order-look';

function stepTitle(db: Reader, { from, to, assigneeId }: StatusChange): string {
  if (from === to)
    return assigneeId ? t('Handed to {name}', { name: userName(db, assigneeId) }) : t('Assignee taken off');
  const names = { from: ORDER_STATUS_NAMES[from as OrderStatus], to: ORDER_STATUS_NAMES[to as OrderStatus] };
  return assigneeId
    ? t('{from} → {to} to {name}', { ...names, name: userName(db, assigneeId) })
    : `${t(names.from)} → ${t(names.to)}`;
}

export function OrderTimeline({ order }: { order: WorkOrder }) {
  const db = useRecords();
  const format = useFormat();
  const opened: TimelineEntry = {
    key: order.id,
    ...STATUS_LOOKS.open,
    title: t(coded('order.opened', 'Opened')),
    byline: dotted(userName(db, order.createdBy), format.time(order.createdAt)),
  };
  const steps = orderSteps(db, order.id).map((step): TimelineEntry => ({
    key: step.id,
    ...STATUS_LOOKS[step.from === step.to ? 'assigned' : (step.to as OrderStatus)],
    title: stepTitle(db, step),
    detail: reasonOf(step),
    byline: dotted(userName(db, step.userId), format.time(step.at)),
    pending: db.isPending('statusChange', step.id),
  }));
  return (
    <Section title={t('Timeline')} icon="time" tone="violet">
      <Timeline entries={[opened, ...steps].reverse()} empty="" />
    </Section>
  );
}

import {
  ORDER_STATUS_NAMES,
  orderSteps,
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
  const names: Record<string, string> = ORDER_STATUS_NAMES;
  if (from === to) return assigneeId ? `Handed to ${userName(db, assigneeId)}` : 'Assignee taken off';
  return `${names[from]} → ${names[to]}${assigneeId ? ` to ${userName(db, assigneeId)}` : ''}`;
}

export function OrderTimeline({ order }: { order: WorkOrder }) {
  const db = useRecords();
  const format = useFormat();
  const opened: TimelineEntry = {
    key: order.id,
    ...STATUS_LOOKS.open,
    title: 'Opened',
    byline: dotted(userName(db, order.createdBy), format.time(order.createdAt)),
  };
  const steps = orderSteps(db, order.id).map((step): TimelineEntry => ({
    key: step.id,
    ...STATUS_LOOKS[step.from === step.to ? 'assigned' : (step.to as OrderStatus)],
    title: stepTitle(db, step),
    detail: step.reason,
    byline: dotted(userName(db, step.userId), format.time(step.at)),
    pending: db.isPending('statusChange', step.id),
  }));
  return (
    <Section title="Timeline" icon="time" tone="violet">
      <Timeline entries={[opened, ...steps].reverse()} empty="" />
    </Section>
  );
}

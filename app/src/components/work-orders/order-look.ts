import {
  coded,
  isOrderOverdue,
  isUnfinished,
  ORDER_STATUS_NAMES,
  phrase,
  PRIORITY_NAMES,
  t,
  type Instant,
  type OrderStatus,
  type Priority,
  type Target,
  type WorkOrder,
} from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook, IconName, Optional } from '../../types/look';

export const STATUS_LOOKS: Record<OrderStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'document-text', tone: 'blue' },
  assigned: { icon: 'person', tone: 'violet' },
  in_progress: { icon: 'play', tone: 'green' },
  waiting: { icon: 'pause', tone: 'amber' },
  done: { icon: 'checkmark', tone: 'green' },
  cancelled: { icon: 'close', tone: 'grey' },
};

export const TARGET_ICONS: Record<Target, IconName> = {
  asset: 'cube-outline',
  equipment: 'hardware-chip-outline',
  vehicle: 'car-outline',
};

export const METER_LABELS = { vehicle: phrase('Odometer (km)'), equipment: phrase('Hour meter') } as const;

export const ORDER_OVERDUE = coded('order.overdue', 'Overdue');

export const PRESSING: Partial<Record<Priority, Tone>> = { high: 'amber', urgent: 'red' };

export const orderIcon = (order: WorkOrder): IconName => (order.type === 'preventive' ? 'calendar' : 'construct');

export const orderStatusBadges = (order: WorkOrder, now: Instant): Optional<BadgeLook> => [
  { label: t(ORDER_STATUS_NAMES[order.status]), tone: STATUS_LOOKS[order.status].tone },
  isOrderOverdue(order, now) && { label: t(ORDER_OVERDUE), tone: 'red' },
];

export function orderBadges(order: WorkOrder, now: Instant): Optional<BadgeLook> {
  const tone = PRESSING[order.priority];
  return [
    ...orderStatusBadges(order, now),
    tone && isUnfinished(order) && { label: t(PRIORITY_NAMES[order.priority]), tone },
  ];
}

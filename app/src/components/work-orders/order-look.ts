import {
  isOrderOverdue,
  isUnfinished,
  ORDER_STATUS_NAMES,
  PRIORITY_NAMES,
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

export const TARGET_LOOKS: Record<Target, { label: string; icon: IconName }> = {
  asset: { label: 'Asset', icon: 'cube-outline' },
  equipment: { label: 'Equipment', icon: 'hardware-chip-outline' },
  vehicle: { label: 'Vehicle', icon: 'car-outline' },
};

export const METER_LABELS = { vehicle: 'Odometer (km)', equipment: 'Hour meter' } as const;

const PRESSING: Partial<Record<Priority, Tone>> = { high: 'amber', urgent: 'red' };

export const orderIcon = (order: WorkOrder): IconName => (order.type === 'preventive' ? 'calendar' : 'construct');

export function orderBadges(order: WorkOrder, now: Instant): Optional<BadgeLook> {
  const tone = PRESSING[order.priority];
  return [
    { label: ORDER_STATUS_NAMES[order.status], tone: STATUS_LOOKS[order.status].tone },
    isOrderOverdue(order, now) && { label: 'Overdue', tone: 'red' },
    tone && isUnfinished(order) && { label: PRIORITY_NAMES[order.priority], tone },
  ];
}

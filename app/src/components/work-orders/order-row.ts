import {
  dateIn,
  isUnfinished,
  orderNumber,
  orderTargetLabel,
  shortDate,
  unitName,
  userName,
  type DeviceView,
  type Instant,
  type WorkOrder,
} from '@fmm/core';
import { dotted } from '../../utils/lists';
import type { RecordRowProps } from '../ui/RecordRow';
import { orderBadges, orderIcon, STATUS_LOOKS } from './order-look';

/** An order as a row of any list. The list adds `onPress`. */
export function orderRow(db: DeviceView, order: WorkOrder, now: Instant): RecordRowProps {
  const { assigneeId } = order;
  const timeZone = db.get('organisation', order.orgId)?.timeZone ?? 'UTC';
  const [word, when] = isUnfinished(order) ? ['Due', order.dueAt] : ['Closed', order.closedAt];
  return {
    icon: orderIcon(order),
    tone: STATUS_LOOKS[order.status].tone,
    title: order.title,
    subtitle: dotted(orderNumber(order), orderTargetLabel(db, order)),
    // The date comes first, since a phone shortens a long line at its end.
    facts: [
      when && `${word} ${shortDate(dateIn(when, timeZone))}`,
      unitName(db, order.unitId),
      assigneeId && (assigneeId === db.actor.id ? 'You' : userName(db, assigneeId)),
    ],
    badges: orderBadges(order, now),
    pending: db.isPending('workOrder', order.id),
  };
}

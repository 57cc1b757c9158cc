import {
  coded,
  dateIn,
  isUnfinished,
  orderNumber,
  orderTargetLabel,
  shortDate,
  t,
  titleOf,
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
  const when = isUnfinished(order) ? order.dueAt : order.closedAt;
  const date = when && shortDate(dateIn(when, timeZone));
  return {
    icon: orderIcon(order),
    tone: STATUS_LOOKS[order.status].tone,
    title: titleOf(order),
    // A row may cut its title short of the machine's name.
    subtitle: dotted(orderNumber(order), orderTargetLabel(db, order)),
    // The date comes first, since a phone shortens a long line at its end.
    facts: [
      date && (isUnfinished(order) ? t('Due {date}', { date }) : t(coded('order.closedOn', 'Closed {date}', { date }))),
      unitName(db, order.unitId),
      assigneeId && (assigneeId === db.actor.id ? t('You') : userName(db, assigneeId)),
    ],
    badges: orderBadges(order, now),
    pending: db.isPending('workOrder', order.id),
  };
}

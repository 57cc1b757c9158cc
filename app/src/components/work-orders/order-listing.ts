import {
  isOrderOverdue,
  isUnfinished,
  orderTargetLabel,
  PRIORITIES,
  PRIORITY_NAMES,
  t,
  titleOf,
  userName,
  WORK_KIND_NAMES,
  type Instant,
  type WorkOrder,
} from '@fmm/core';
import type { Listing } from '../../types/listing';
import { numberColumn, PAST_DAY, statusColumn, unitColumn } from '../lists/columns';
import { orderStatusBadges, PRESSING } from './order-look';
import { orderRow } from './order-row';

export const orderListing =
  (now: Instant): Listing<WorkOrder> =>
  ({ db, dayOf }) => ({
    name: 'work-orders',
    entity: 'workOrder',
    columns: [
      { ...numberColumn<WorkOrder>(), stays: true },
      { id: 'title', fullWidth: 360, title: t('Title'), main: true, width: 236, value: titleOf },
      { id: 'target', title: t('Asset or machine'), optional: true, value: (order) => orderTargetLabel(db, order) },
      unitColumn(db, ({ unitId }) => unitId),
      { id: 'place', title: t('Place'), optional: true, value: ({ location }) => location },
      { id: 'type', title: t('Type'), optional: true, value: ({ type }) => t(WORK_KIND_NAMES[type]) },
      {
        id: 'assignee',
        width: 145,
        title: t('Assignee'),
        value: ({ assigneeId }) => assigneeId && userName(db, assigneeId),
      },
      {
        id: 'priority',
        title: t('Priority'),
        width: 88,
        highestFirst: true,
        value: ({ priority }) => t(PRIORITY_NAMES[priority]),
        rank: ({ priority }) => PRIORITIES.indexOf(priority),
        tone: (order) => isUnfinished(order) && PRESSING[order.priority],
      },
      { id: 'opened', title: t('Opened on'), ...PAST_DAY, optional: true, value: ({ createdAt }) => dayOf(createdAt) },
      {
        id: 'due',
        stays: true,
        title: t('Due date'),
        kind: 'date',
        value: ({ dueAt }) => dayOf(dueAt),
        tone: (order) => isOrderOverdue(order, now) && 'red',
      },
      { id: 'closed', title: t('Closed on'), ...PAST_DAY, optional: true, value: ({ closedAt }) => dayOf(closedAt) },
      statusColumn((order) => orderStatusBadges(order, now), 180),
    ],
    card: (order) => orderRow(db, order, now),
  });

import {
  countOf,
  isManager,
  openWork,
  ORDER_STATUS_NAMES,
  orderLabel,
  t,
  targetBesideTitle,
  unitName,
} from '@fmm/core';
import { orderIcon, STATUS_LOOKS } from '../../components/work-orders/order-look';
import type { HomePart } from '../../types/home';
import { dotted } from '../../utils/lists';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';
import { useNow } from './useNow';

const MY_ORDERS_SHOWN = 3;

export function useWorkOrdersHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const now = useNow();
  const { actor } = db;
  const { total, counts, mine, toApprove } = openWork(db, actor.id, now);
  const notices = isManager(actor) ? countOf(db, 'notice') : 0;
  const [first] = toApprove;
  const list = (status: string) => () => nav.navigate('WorkOrders', { status });
  return {
    counts: [
      { label: t('Open orders'), count: counts.open, icon: 'document-text', tone: 'blue', onPress: list('open') },
      { label: t('Overdue orders'), count: counts.overdue, icon: 'alarm', tone: 'red', onPress: list('overdue') },
      { label: t('Waiting orders'), count: counts.waiting, icon: 'pause', tone: 'amber', onPress: list('waiting') },
    ],
    decisions: [
      isManager(actor) &&
        first && {
          label: t('{count, plural, one {# order} other {# orders}} to assign', { count: toApprove.length }),
          detail: t('Assigning an order approves it'),
          icon: 'person-add',
          tone: 'amber',
          onPress: () =>
            toApprove.length > 1
              ? nav.navigate('WorkOrders', { status: 'open', type: 'corrective' })
              : nav.navigate('WorkOrder', { id: first.id }),
        },
    ],
    rows: [
      ...mine.slice(0, MY_ORDERS_SHOWN).map((order) => ({
        label: orderLabel(order),
        detail: dotted(
          t('My work'),
          t(ORDER_STATUS_NAMES[order.status]),
          // An asset's name would make Home read the whole register.
          (order.targetType !== 'asset' && targetBesideTitle(db, order)) || unitName(db, order.unitId),
        ),
        icon: orderIcon(order),
        tone: STATUS_LOOKS[order.status].tone,
        onPress: () => nav.navigate('WorkOrder', { id: order.id }),
      })),
      mine.length > MY_ORDERS_SHOWN && {
        label: t('All my work'),
        detail: t('{count, plural, one {# order} other {# orders}} to do', { count: mine.length }),
        icon: 'person',
        tone: 'violet',
        onPress: () => nav.navigate('WorkOrders', { mine: 'yes' }),
      },
      notices > 0 && {
        label: t('Late notes on orders'),
        detail: t('{count, plural, one {# notice} other {# notices}} to read', { count: notices }),
        icon: 'notifications',
        tone: 'amber',
        onPress: () => nav.navigate('Notices'),
      },
      actor.role === 'driver' && {
        label: t('Report a defect'),
        detail: t('Something wrong with a vehicle'),
        icon: 'warning',
        tone: 'amber',
        onPress: () => nav.navigate('WorkOrderForm'),
      },
    ],
    tiles: [
      {
        label: t('Work orders'),
        detail: t('{count, plural, one {# order} other {# orders}} to do', { count: total }),
        icon: 'construct',
        tone: 'amber',
        group: 'maintenance',
        opens: 'WorkOrders',
        waiting: isManager(actor) ? counts.open : mine.length,
      },
    ],
  };
}

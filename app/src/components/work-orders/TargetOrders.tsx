import { orderNumber, ordersAbout, t, toDoAmong, type Target } from '@fmm/core';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/work-orders/useNow';
import { newId } from '../../utils/new-id';
import { Section } from '../ui/Card';
import { RecordRow } from '../ui/RecordRow';
import { Text } from '../ui/Text';
import { orderRow } from './order-row';

export interface TargetProps {
  targetType: Target;
  targetId: string;
}

/** The orders that are still to do on an asset, a machine or a vehicle. */
export function TargetOrders({ targetType, targetId }: TargetProps) {
  const db = useRecords();
  const nav = useNav();
  const now = useNow();
  const { allows } = useChanges();
  const orders = toDoAmong(ordersAbout(db, targetType, targetId));
  const mayOpen = allows(['workOrder create', newId(), { title: targetId, targetType, targetId }]);
  return (
    <Section
      title={t('Work orders')}
      icon="construct"
      tone="amber"
      action={
        mayOpen && {
          label: t('New order'),
          icon: 'add',
          onPress: () => nav.navigate('WorkOrderForm', { targetType, targetId }),
        }
      }
    >
      {orders.length === 0 && <Text tone="secondary">{t('No orders are open.')}</Text>}
      {orders.map((order) => (
        <RecordRow
          key={order.id}
          {...orderRow(db, order, now)}
          subtitle={orderNumber(order)}
          onPress={() => nav.navigate('WorkOrder', { id: order.id })}
        />
      ))}
    </Section>
  );
}

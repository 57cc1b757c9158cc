import { cancelledOrders, orderNumber, t } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/work-orders/useNow';
import { RecordRow } from '../ui/RecordRow';
import { ShortList } from '../ui/ShortList';
import { Text } from '../ui/Text';
import { orderRow } from './order-row';

/** The defects that were reported on an asset, a machine or a vehicle and then cancelled. */
export function CancelledOrders({ targetId }: { targetId: string }) {
  const db = useRecords();
  const nav = useNav();
  const now = useNow();
  // A plan's history lists its own.
  const orders = cancelledOrders(db.find('workOrder', 'targetId', targetId).filter(({ planId }) => !planId));
  if (orders.length === 0) return null;
  return (
    <>
      <Text variant="label" tone="secondary">
        {t('Cancelled orders')}
      </Text>
      <ShortList items={orders} first={3}>
        {(order) => (
          <RecordRow
            key={order.id}
            {...orderRow(db, order, now)}
            subtitle={orderNumber(order)}
            onPress={() => nav.navigate('WorkOrder', { id: order.id })}
          />
        )}
      </ShortList>
    </>
  );
}

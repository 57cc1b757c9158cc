import {
  isUnfinished,
  mayAddNotes,
  mayEditOrder,
  orderNumber,
  orderTargetLabel,
  PRIORITY_NAMES,
  recordLabel,
  unitName,
  userName,
  WORK_KIND_NAMES,
  type WorkOrder,
} from '@fmm/core';
import { Attachments } from '../../components/attachments/Attachments';
import { OrderChecklist } from '../../components/checklists/OrderChecklist';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { useLeave } from '../../components/frames/TopBar';
import { OrderPlan } from '../../components/preventive/OrderPlan';
import { Section } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/InfoRow';
import { Text } from '../../components/ui/Text';
import { AssignSheet } from '../../components/work-orders/AssignSheet';
import { FinishSheet } from '../../components/work-orders/FinishSheet';
import { LostChanges } from '../../components/work-orders/LostChanges';
import { orderBadges, orderIcon, TARGET_LOOKS } from '../../components/work-orders/order-look';
import { OrderComments } from '../../components/work-orders/OrderComments';
import { OrderCosts } from '../../components/work-orders/OrderCosts';
import { OrderProgress } from '../../components/work-orders/OrderProgress';
import { OrderTimeline } from '../../components/work-orders/OrderTimeline';
import { WarrantyNote } from '../../components/work-orders/WarrantyNote';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/work-orders/useNow';
import { useOrderActions } from '../../hooks/work-orders/useOrderActions';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

const TARGET_SCREENS = { asset: 'Asset', equipment: 'Equipment', vehicle: 'Vehicle' } as const;

export const WorkOrderScreen = ({ route }: ScreenProps<'WorkOrder'>) => (
  <WorkOrderDetail key={route.params.id} id={route.params.id} />
);

export function WorkOrderDetail({ id }: { id: string }) {
  const order = useRecords().get('workOrder', id);
  return order ? <FoundOrder order={order} /> : <NotFound what="Work order" />;
}

function OrderFacts({ order }: { order: WorkOrder }) {
  const db = useRecords();
  const nav = useNav();
  const format = useFormat();
  const { targetType, targetId, assigneeId, contractId } = order;
  return (
    <Section title="Details" icon="information">
      {!!order.description && <Text selectable>{order.description}</Text>}
      {targetType !== 'none' && targetId && (
        <InfoRow
          {...TARGET_LOOKS[targetType]}
          value={orderTargetLabel(db, order)}
          onPress={() => nav.navigate(TARGET_SCREENS[targetType], { id: targetId })}
        />
      )}
      <InfoRow icon="business-outline" label="Unit" value={unitName(db, order.unitId)} />
      <InfoRow icon="location-outline" label="Location" value={order.location} />
      <InfoRow icon="person-outline" label="Assignee" value={assigneeId ? userName(db, assigneeId) : 'Nobody'} />
      <InfoRow icon="flag-outline" label="Priority" value={PRIORITY_NAMES[order.priority]} />
      <InfoRow icon="calendar-outline" label="Due" value={format.date(order.dueAt)} />
      <InfoRow
        icon="speedometer-outline"
        label={targetType === 'vehicle' ? 'Odometer (km)' : 'Hour meter'}
        value={order.reading?.toLocaleString()}
      />
      {contractId && (
        <InfoRow
          icon="document-text-outline"
          label="Contract"
          value={recordLabel(db, 'contract', contractId)}
          onPress={() => nav.navigate('Contract', { id: contractId })}
        />
      )}
    </Section>
  );
}

function FoundOrder({ order }: { order: WorkOrder }) {
  const { id } = order;
  const nav = useNav();
  const db = useRecords();
  const now = useNow();
  const { actions, sheet, closeSheet, assign } = useOrderActions(order);
  const deleteTool = useDeleteTool('workOrder', id, useLeave());
  return (
    <DetailFrame
      icon={orderIcon(order)}
      title={order.title}
      subtitle={dotted(orderNumber(order), WORK_KIND_NAMES[order.type], order.planId && orderTargetLabel(db, order))}
      badges={orderBadges(order, now)}
      pending={db.isPending('workOrder', id)}
      tools={[
        mayEditOrder(db.actor, order) && {
          label: 'Edit',
          icon: 'create-outline',
          onPress: () => nav.navigate('WorkOrderForm', { id }),
        },
        !order.planId && deleteTool,
      ]}
      actions={actions}
    >
      <LostChanges orderId={id} />
      <OrderProgress order={order} />
      {order.type === 'corrective' && isUnfinished(order) && <WarrantyNote targetId={order.targetId} />}
      <OrderPlan order={order} />
      <OrderChecklist order={order} />
      <OrderFacts order={order} />
      <Attachments parentType="workOrder" parentId={id} />
      <OrderComments orderId={id} mayAdd={mayAddNotes(db.actor, order)} />
      <OrderCosts order={order} />
      <OrderTimeline order={order} />
      {sheet === 'assign' && (
        <AssignSheet order={order} onChoose={(userId) => void assign(userId)} onClose={closeSheet} />
      )}
      {sheet === 'finish' && <FinishSheet order={order} onClose={closeSheet} />}
    </DetailFrame>
  );
}

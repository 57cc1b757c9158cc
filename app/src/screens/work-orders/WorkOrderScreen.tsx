import {
  isUnfinished,
  mayAddNotes,
  mayEditOrder,
  orderNumber,
  orderTargetLabel,
  t,
  titleOf,
  WORK_KIND_NAMES,
  type WorkOrder,
} from '@fmm/core';
import { useState } from 'react';
import { Attachments } from '../../components/attachments/Attachments';
import { OrderChecklist } from '../../components/checklists/OrderChecklist';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { useLeave } from '../../components/frames/TopBar';
import { PastNotice } from '../../components/history/PastNotice';
import { PastOf } from '../../components/history/PastOf';
import { OrderPlan } from '../../components/preventive/OrderPlan';
import { RoundOfOrder } from '../../components/rounds/RoundNote';
import { ButtonRow } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Columns } from '../../components/ui/Columns';
import { AssignSheet } from '../../components/work-orders/AssignSheet';
import { FinishSheet } from '../../components/work-orders/FinishSheet';
import { LostChanges } from '../../components/work-orders/LostChanges';
import { orderBadges, orderIcon } from '../../components/work-orders/order-look';
import { OrderComments } from '../../components/work-orders/OrderComments';
import { OrderCosts } from '../../components/work-orders/OrderCosts';
import { OrderFacts } from '../../components/work-orders/OrderFacts';
import { OrderProgress } from '../../components/work-orders/OrderProgress';
import { OrderTimeline } from '../../components/work-orders/OrderTimeline';
import { WarrantyNote } from '../../components/work-orders/WarrantyNote';
import { useLacks } from '../../hooks/history/usePast';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/work-orders/useNow';
import { useOrderActions } from '../../hooks/work-orders/useOrderActions';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export const WorkOrderScreen = ({ route }: ScreenProps<'WorkOrder'>) => (
  <WorkOrderDetail key={route.params.id} id={route.params.id} />
);

export const WorkOrderDetail = ({ id }: { id: string }) => (
  <PastOf entity="workOrder" id={id}>
    <OrderPage id={id} />
  </PastOf>
);

function OrderPage({ id }: { id: string }) {
  const order = useRecords().get('workOrder', id);
  return order ? <FoundOrder order={order} /> : <NotFound entity="workOrder" />;
}

function FoundOrder({ order }: { order: WorkOrder }) {
  const { id } = order;
  const nav = useNav();
  const db = useRecords();
  const now = useNow();
  const { steps, actions, sheet, closeSheet, assign } = useOrderActions(order);
  const deleteTool = useDeleteTool('workOrder', id, useLeave());
  const [finishes, setFinishes] = useState(0);
  const detailed = !useLacks('orderDetails');
  const begun = order.status !== 'open' && order.status !== 'assigned';
  // Once work has begun, only instructions come between the timer and the checklist.
  const planFirst = !begun || !!db.get('preventivePlan', order.planId)?.instructions;
  const awaitsManager = isUnfinished(order) && !order.assigneeId && steps.length + actions.length === 0;
  return (
    <DetailFrame
      // Finishing at the foot of a checklist shows the page afresh, from its "Work done" at the top.
      key={finishes}
      icon={orderIcon(order)}
      title={titleOf(order)}
      subtitle={dotted(orderNumber(order), t(WORK_KIND_NAMES[order.type]), order.planId && orderTargetLabel(db, order))}
      badges={orderBadges(order, now)}
      pending={db.isPending('workOrder', id)}
      tools={[
        mayEditOrder(db.actor, order) && {
          label: t('Edit'),
          icon: 'create-outline',
          onPress: () => nav.navigate('WorkOrderForm', { id }),
        },
        !order.planId && deleteTool,
      ]}
      actions={actions}
      footer={steps.length > 0 && <ButtonRow actions={steps} />}
    >
      <LostChanges orderId={id} />
      <OrderProgress order={order} />
      <PastNotice gap="orderDetails" />
      {awaitsManager && order.type === 'corrective' && <Callout>{t('Waiting for a manager to assign it.')}</Callout>}
      {order.type === 'corrective' && isUnfinished(order) && <WarrantyNote targetId={order.targetId} />}
      <Columns
        first={
          <>
            {!begun && <OrderFacts order={order} />}
            {planFirst && <OrderPlan order={order} />}
            {detailed && <OrderChecklist order={order} />}
            <RoundOfOrder order={order} />
            {!planFirst && <OrderPlan order={order} />}
            {begun && <OrderFacts order={order} />}
          </>
        }
        second={
          <>
            {detailed && <Attachments parentType="workOrder" parentId={id} />}
            {detailed && <OrderComments orderId={id} mayAdd={mayAddNotes(db.actor, order)} />}
            <OrderCosts order={order} />
            {detailed && <OrderTimeline order={order} />}
          </>
        }
      />
      {sheet === 'assign' && (
        <AssignSheet order={order} onChoose={(userId) => void assign(userId)} onClose={closeSheet} />
      )}
      {sheet === 'finish' && (
        <FinishSheet order={order} onFinished={() => setFinishes(finishes + 1)} onClose={closeSheet} />
      )}
    </DetailFrame>
  );
}

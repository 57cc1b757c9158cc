import type { Job } from '@fmm/core';
import { useOpenId, type RecordPane } from '../../hooks/lists/useRecordPane';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { PlanDetail } from '../preventive/PlanScreen';
import { WorkOrderDetail } from '../work-orders/WorkOrderScreen';

export const recordOfJob = ({ ahead, outlook }: Job): string => (ahead === 0 && outlook.orderId) || outlook.plan.id;

/** For a list in which some rows are orders and others are plans. */
export function useWorkPane<Item>(idOf: (item: Item) => string | undefined): RecordPane<Item> {
  const nav = useNav();
  const db = useRecords();
  const [openId] = useOpenId();
  return {
    idOf,
    Detail: db.get('workOrder', openId) ? WorkOrderDetail : PlanDetail,
    openScreen: (id) => (db.get('workOrder', id) ? nav.navigate('WorkOrder', { id }) : nav.navigate('Plan', { id })),
  };
}

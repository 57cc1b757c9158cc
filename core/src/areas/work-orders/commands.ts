import type { Reaction } from '../../commands/command';
import { createCostLine, deleteCostLine } from './costs';
import { disposalReactions } from './disposal';
import { createOrder, deleteOrder, updateOrder } from './edit-order';
import { followingReactions } from './following';
import { createMaintenanceRecord, deleteMaintenanceRecord } from './maintenance-records';
import { createComment, dismissNotice } from './notes';
import { changeOrderStatus, reassignOrder } from './order-status';

export const workOrderCommands = {
  'workOrder create': createOrder,
  'workOrder update': updateOrder,
  'workOrder status': changeOrderStatus,
  'workOrder reassign': reassignOrder,
  'workOrder delete': deleteOrder,
  'comment create': createComment,
  'costLine create': createCostLine,
  'costLine delete': deleteCostLine,
  'maintenanceRecord create': createMaintenanceRecord,
  'maintenanceRecord delete': deleteMaintenanceRecord,
  'notice delete': dismissNotice,
};

export const workOrderReactions: Reaction[] = [...followingReactions, ...disposalReactions];

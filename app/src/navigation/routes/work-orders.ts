import { EVERYONE_BUT_VIEWERS, MANAGERS, phrase } from '@fmm/core';
import { NoticesScreen } from '../../screens/work-orders/NoticesScreen';
import { WorkOrderFormScreen } from '../../screens/work-orders/WorkOrderFormScreen';
import { WorkOrderListScreen } from '../../screens/work-orders/WorkOrderListScreen';
import { WorkOrderScreen } from '../../screens/work-orders/WorkOrderScreen';
import type { PaneParams, RouteTable } from '../route';

export type WorkOrderRoutes = {
  WorkOrders:
    | (PaneParams & {
        status?: string;
        unit?: string;
        priority?: string;
        type?: string;
        assignee?: string;
        mine?: string;
      })
    | undefined;
  WorkOrder: { id: string };
  WorkOrderForm: { id?: string; targetType?: string; targetId?: string } | undefined;
  Notices: undefined;
};

export const workOrderRoutes: RouteTable<WorkOrderRoutes> = {
  WorkOrders: { path: 'work-orders', title: phrase('Work orders'), screen: () => WorkOrderListScreen },
  WorkOrder: { path: 'work-orders/:id', title: phrase('Work order'), screen: () => WorkOrderScreen },
  WorkOrderForm: {
    path: 'work-orders/form',
    title: phrase('Work order form'),
    screen: () => WorkOrderFormScreen,
    roles: EVERYONE_BUT_VIEWERS,
  },
  Notices: { path: 'notices', title: phrase('Late notes'), screen: () => NoticesScreen, roles: MANAGERS },
};

import { MAINTAINERS, phrase } from '@fmm/core';
import { EquipmentFormScreen } from '../../screens/equipment/EquipmentFormScreen';
import { EquipmentListScreen } from '../../screens/equipment/EquipmentListScreen';
import { EquipmentScreen } from '../../screens/equipment/EquipmentScreen';
import type { PaneParams, RouteTable } from '../route';

export type EquipmentRoutes = {
  EquipmentList: (PaneParams & { show?: string; unit?: string }) | undefined;
  Equipment: { id: string };
  EquipmentForm: { id?: string } | undefined;
};

export const equipmentRoutes: RouteTable<EquipmentRoutes> = {
  EquipmentList: { path: 'equipment', title: phrase('Equipment'), screen: () => EquipmentListScreen },
  Equipment: { path: 'equipment/:id', title: phrase('Equipment'), screen: () => EquipmentScreen },
  EquipmentForm: {
    path: 'equipment/form',
    title: phrase('Equipment form'),
    screen: () => EquipmentFormScreen,
    roles: MAINTAINERS,
  },
};

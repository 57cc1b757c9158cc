import type { RouteTable } from '../route';

export type EquipmentRoutes = Record<never, never>;

export const equipmentRoutes: RouteTable<EquipmentRoutes> = {};

import type { RouteTable } from '../route';

export type InventoryRoutes = Record<never, never>;

export const inventoryRoutes: RouteTable<InventoryRoutes> = {};

import type { RouteTable } from '../route';
import { assetRoutes, type AssetRoutes } from './assets';
import { contractRoutes, type ContractRoutes } from './contracts';
import { custodyRoutes, type CustodyRoutes } from './custody';
import { equipmentRoutes, type EquipmentRoutes } from './equipment';
import { fleetRoutes, type FleetRoutes } from './fleet';
import { generalRoutes, type GeneralRoutes } from './general';
import { handingOutRoutes, type HandingOutRoutes } from './handing-out';
import { importRoutes, type ImportRoutes } from './imports';
import { inventoryRoutes, type InventoryRoutes } from './inventory';
import { organisationRoutes, type OrganisationRoutes } from './organisation';
import { agendaRoutes, type AgendaRoutes } from './agenda';
import { preventiveRoutes, type PreventiveRoutes } from './preventive';
import { registerRoutes, type RegisterRoutes } from './register';
import { reportRoutes, type ReportRoutes } from './reports';
import { requestRoutes, type RequestRoutes } from './requests';
import { workOrderRoutes, type WorkOrderRoutes } from './work-orders';

/** Every screen's name and parameters. A path must not be one of the server's routes. */
export type Routes = GeneralRoutes &
  AssetRoutes &
  CustodyRoutes &
  RegisterRoutes &
  RequestRoutes &
  InventoryRoutes &
  ImportRoutes &
  EquipmentRoutes &
  PreventiveRoutes &
  AgendaRoutes &
  HandingOutRoutes &
  WorkOrderRoutes &
  ContractRoutes &
  FleetRoutes &
  ReportRoutes &
  OrganisationRoutes;

export const routes: RouteTable<Routes> = {
  ...generalRoutes,
  ...assetRoutes,
  ...custodyRoutes,
  ...registerRoutes,
  ...requestRoutes,
  ...inventoryRoutes,
  ...importRoutes,
  ...equipmentRoutes,
  ...preventiveRoutes,
  ...agendaRoutes,
  ...handingOutRoutes,
  ...workOrderRoutes,
  ...contractRoutes,
  ...fleetRoutes,
  ...reportRoutes,
  ...organisationRoutes,
};

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

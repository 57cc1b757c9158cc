import type { EntityTable, Stamped } from '../records/types';
import type { CalendarDate, Instant } from '../values/dates';

export interface Vehicle extends Stamped {
  plate: string;
  model: string;
  year: number | null;
  unitId: string;
  odometerKm: number;
  status: 'active' | 'workshop' | 'inactive';
}

export interface OdometerReading extends Stamped {
  vehicleId: string;
  km: number;
  readAt: Instant;
  userId: string;
  lat: number | null;
  lng: number | null;
  note: string | null;
}

export interface Route extends Stamped {
  name: string;
  kind: 'transport' | 'mowing';
  unitId: string;
  vehicleId: string | null;
  areas: string[];
  /** Weekdays; 0 is Sunday. */
  scheduleDays: number[];
}

export interface RouteRun extends Stamped {
  routeId: string;
  date: CalendarDate;
  driverId: string | null;
  status: 'planned' | 'running' | 'done' | 'skipped';
  startKm: number | null;
  endKm: number | null;
}

export interface FleetRecords {
  vehicle: Vehicle;
  odometerReading: OdometerReading;
  route: Route;
  routeRun: RouteRun;
}

export const fleetEntities: EntityTable<FleetRecords> = {
  vehicle: { noun: 'vehicle', units: (vehicle) => [vehicle.unitId] },
  odometerReading: { noun: 'odometer reading', parents: [{ field: 'vehicleId', entities: ['vehicle'] }] },
  route: { noun: 'route', units: (route) => [route.unitId] },
  routeRun: { noun: 'run', parents: [{ field: 'routeId', entities: ['route'] }] },
};

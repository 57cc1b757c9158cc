import { coded, phrase, type Message, type Params } from '../../language/message';
import { MANAGERS, type Role } from '../../records/roles';
import type { EntityTable, Stamped } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';
import type { MeterReplacement } from '../meters/replacements';

export const VEHICLE_STATUSES = ['active', 'workshop', 'inactive'] as const;
export type VehicleStatus = (typeof VEHICLE_STATUSES)[number];

export const VEHICLE_STATUS_NAMES: Record<VehicleStatus, Message> = {
  active: coded('vehicleStatus.active', 'Active'),
  workshop: coded('vehicleStatus.workshop', 'In workshop'),
  inactive: coded('vehicleStatus.inactive', 'Inactive'),
};

export const ROUTE_KINDS = ['transport', 'mowing'] as const;
export type RouteKind = (typeof ROUTE_KINDS)[number];

export const ROUTE_KIND_NAMES: Record<RouteKind, Message> = {
  transport: phrase('Transport'),
  mowing: phrase('Mowing'),
};

export const RUNNERS: readonly Role[] = [...MANAGERS, 'driver'];

export const RUN_STATUSES = ['planned', 'running', 'done', 'skipped'] as const;
export type RunStatus = (typeof RUN_STATUSES)[number];

export const RUN_STATUS_NAMES: Record<RunStatus, Message> = {
  planned: coded('runStatus.planned', 'Planned'),
  running: coded('runStatus.running', 'Running'),
  done: coded('runStatus.done', 'Done'),
  skipped: coded('runStatus.skipped', 'Skipped'),
};

export interface Vehicle extends Stamped {
  plate: string;
  /** The plate without case, spaces or dashes. No two vehicles share it. */
  plateKey: string;
  model: string;
  year: number | null;
  unitId: string;
  odometerKm: number;
  /** Like `meterReplacements`, as on equipment. */
  meterReadAt?: Instant | null;
  meterReplacements?: MeterReplacement[] | null;
  status: VehicleStatus;
  notes: string | null;
  /** Texts by name, from the columns of an imported file that have no field of ours. */
  extra: Record<string, string> | null;
  /** Where it was before, oldest first. Reports count kilometres under the unit that had it then. */
  pastUnits: { unitId: string; until: Instant }[];
  /** Its earlier statuses, oldest first. Null until the status first changes. */
  pastStatuses: { status: VehicleStatus; until: Instant }[] | null;
}

export interface OdometerReading extends Stamped {
  vehicleId: string;
  km: number;
  /** How often the odometer had been replaced before. */
  meterNumber?: number;
  readAt: Instant;
  userId: string;
  lat: number | null;
  lng: number | null;
  note: string | null;
  /** Set where the system wrote the note. */
  noteCode: string | null;
  noteParams: Params | null;
}

export interface Route extends Stamped {
  name: string;
  kind: RouteKind;
  unitId: string;
  vehicleId: string | null;
  areas: string[];
  /** Weekdays; 0 is Sunday. */
  scheduleDays: number[];
  /** The day since which these weekdays hold. No run is planned for an earlier one. */
  scheduledFrom: CalendarDate;
}

export interface RouteRun extends Stamped {
  routeId: string;
  date: CalendarDate;
  /** The route's unit on the day. Reports count the run there. */
  unitId: string;
  /** The vehicle that was taken, known once the run starts. */
  vehicleId: string | null;
  driverId: string | null;
  status: RunStatus;
  startKm: number | null;
  endKm: number | null;
  /** If the odometer was replaced on the way: what to add to `endKm`, to have it as the first one counted. */
  replacedKm?: number;
  startedAt: Instant | null;
  /** Why it was skipped. */
  reason: string | null;
  /** Set when its route is deleted, so that reports can still name it. */
  routeName: string | null;
}

export interface FleetRecords {
  vehicle: Vehicle;
  odometerReading: OdometerReading;
  route: Route;
  routeRun: RouteRun;
}

export const fleetEntities: EntityTable<FleetRecords> = {
  vehicle: {
    name: coded('entity.vehicle', 'Vehicle'),
    units: ['unitId'],
    added: { pastStatuses: null, meterReadAt: null, meterReplacements: null, notes: null, extra: null },
  },
  odometerReading: {
    name: coded('entity.odometerReading', 'Odometer reading'),
    parents: [{ field: 'vehicleId', entities: ['vehicle'] }],
    added: { noteCode: null, noteParams: null, meterNumber: 0 },
    window: { dated: { reach: 'results', by: ['readAt'], lastFor: 'vehicleId' } },
  },
  route: { name: coded('entity.route', 'Route'), units: ['unitId'] },
  routeRun: {
    name: coded('entity.routeRun', 'Run'),
    parents: [{ field: 'routeId', entities: ['route'] }],
    added: { replacedKm: 0, routeName: null },
    window: { dated: { reach: 'results', by: ['date'] }, open: { field: 'status', value: 'running' } },
  },
};

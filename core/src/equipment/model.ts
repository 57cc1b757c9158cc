import type { EntityTable, Stamped } from '../records/types';
import type { CalendarDate, Instant } from '../values/dates';

export interface Equipment extends Stamped {
  name: string;
  unitId: string;
  assetId: string | null;
  serial: string | null;
  manufacturer: string | null;
  warrantyEnd: CalendarDate | null;
  /** The latest reading of its hour meter. */
  hours: number | null;
}

interface MeterReading extends Stamped {
  equipmentId: string;
  hours: number;
  readAt: Instant;
  userId: string;
}

export interface EquipmentRecords {
  equipment: Equipment;
  meterReading: MeterReading;
}

export const equipmentEntities: EntityTable<EquipmentRecords> = {
  equipment: { units: (equipment) => [equipment.unitId] },
  meterReading: { parents: [{ field: 'equipmentId', entities: ['equipment'] }] },
};

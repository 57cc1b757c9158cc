import { coded } from '../../language/message';
import type { EntityTable, Stamped } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';
import type { MeterReplacement } from '../meters/replacements';

export interface Equipment extends Stamped {
  name: string;
  unitId: string;
  assetId: string | null;
  serial: string | null;
  manufacturer: string | null;
  /** As its plate gives it: "12,000 BTU/h", "6 kg". */
  capacity?: string | null;
  warrantyEnd: CalendarDate | null;
  /** The latest reading of its hour meter. */
  hours: number | null;
  /** When that reading was taken. Null if there is none, or if only the log can tell what a new one follows. */
  meterReadAt?: Instant | null;
  /** Oldest first. Null until its meter is first replaced. */
  meterReplacements?: MeterReplacement[] | null;
}

interface MeterReading extends Stamped {
  equipmentId: string;
  hours: number;
  /** How often the meter had been replaced before. */
  meterNumber?: number;
  readAt: Instant;
  userId: string;
}

export interface EquipmentRecords {
  equipment: Equipment;
  meterReading: MeterReading;
}

export const equipmentEntities: EntityTable<EquipmentRecords> = {
  equipment: {
    name: coded('entity.equipment', 'Equipment'),
    units: ['unitId'],
    added: { capacity: null, meterReadAt: null, meterReplacements: null },
  },
  meterReading: {
    name: coded('entity.meterReading', 'Hour reading'),
    parents: [{ field: 'equipmentId', entities: ['equipment'] }],
    added: { meterNumber: 0 },
    window: { dated: { reach: 'readings', by: ['readAt'], lastFor: 'equipmentId' } },
  },
};

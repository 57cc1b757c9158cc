import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import { compareKeys } from '../../values/text';
import { meterShift, replacementsOf, shifted } from './replacements';

/** An hour meter on equipment, or a vehicle's odometer. Both follow the same rules. */
export interface Meter {
  targetType: 'equipment' | 'vehicle';
  targetId: string;
}

/** A `meterReading` or an `odometerReading`, in the meter's own unit. */
export interface Reading {
  id: string;
  /** As the machine's present meter counts, so that the log rises through every replacement. */
  value: number;
  /** As it was read. */
  shown: number;
  meterNumber: number;
  /** Set on the last reading of a meter that was replaced, and on the first of the one that took its place. */
  bound: 'final' | 'start' | null;
  readAt: Instant;
  userId: string;
}

/** All that the rules need of a reading. */
export type Logged = Pick<Reading, 'value' | 'readAt'>;

export const READING_ENTITIES = { equipment: 'meterReading', vehicle: 'odometerReading' } as const;

export const READING_OPS = {
  equipment: {
    create: 'meterReading create',
    correct: 'meterReading correct',
    void: 'meterReading void',
    replace: 'equipment replaceMeter',
  },
  vehicle: {
    create: 'odometerReading create',
    correct: 'odometerReading correct',
    void: 'odometerReading void',
    replace: 'vehicle replaceMeter',
  },
} as const;

/** The field that holds a reading. */
export const METER_UNITS = { equipment: 'hours', vehicle: 'km' } as const;

export const meterUnit = (targetType: Meter['targetType']): string =>
  t(targetType === 'vehicle' ? coded('meter.km', 'km') : coded('meter.hours', 'hours'));

/** "50,000 km", "120.5 hours". */
export const meterAmount = (targetType: Meter['targetType'], value: number): Message =>
  targetType === 'vehicle'
    ? coded('meter.kmAmount', '{value, number} km', { value })
    : coded('meter.hoursAmount', '{value, plural, one {# hour} other {# hours}}', { value });

export const meterText = (targetType: Meter['targetType'], value: number): string => t(meterAmount(targetType, value));

/** What the meter shows now, or null if it has never been read. */
export const meterValue = (db: Reader, { targetType, targetId }: Meter): number | null =>
  (targetType === 'vehicle' ? db.get('vehicle', targetId)?.odometerKm : db.get('equipment', targetId)?.hours) ?? null;

/** Oldest first, without voided ones. */
export function readingsOf(db: Reader, { targetType, targetId }: Meter): Reading[] {
  const records =
    targetType === 'vehicle'
      ? db.find('odometerReading', 'vehicleId', targetId)
      : db.find('meterReading', 'equipmentId', targetId);
  const machine = db.get(targetType, targetId);
  const log = records
    .map((each): Reading => {
      const { id, readAt, userId } = each;
      const [shown, meterNumber] = ['km' in each ? each.km : each.hours, each.meterNumber ?? 0];
      return {
        id,
        value: shifted(shown, meterShift(machine, meterNumber)),
        shown,
        meterNumber,
        bound: null,
        readAt,
        userId,
      };
    })
    .sort((a, b) => compareKeys(a.readAt, b.readAt) || a.meterNumber - b.meterNumber || a.value - b.value);
  replacementsOf(machine).forEach(({ at }, number) => {
    const place = log.findIndex(({ meterNumber, readAt }) => meterNumber > number && readAt === at);
    const [final, start] = [log[place - 1], log[place]];
    if (start) start.bound = 'start';
    if (final) final.bound = 'final';
  });
  return log;
}

/**
 * The meter's latest reading, if its machine tells that it came before this time. No earlier one bears on a reading
 * taken then, so years of them need not be loaded.
 */
export function latestBefore(db: Reader, meter: Meter, at: Instant): Logged | undefined {
  const [readAt, value] = [db.get(meter.targetType, meter.targetId)?.meterReadAt, meterValue(db, meter)];
  return readAt && readAt < at && value !== null ? { value, readAt } : undefined;
}

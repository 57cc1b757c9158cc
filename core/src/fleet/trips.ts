import type { Reader } from '../records/types';
import type { Instant } from '../values/dates';
import { compareKeys } from '../values/text';
import type { OdometerReading, Vehicle } from './model';

/** The stretch between two consecutive readings. Its driver, time and note are those of its `end`. */
interface Trip {
  km: number;
  start: OdometerReading;
  end: OdometerReading;
}

/** Oldest first. Two equal readings, such as one run's end and the next one's start, make no trip. */
export function tripsOf(db: Reader, vehicleId: string): Trip[] {
  const readings = [...db.find('odometerReading', 'vehicleId', vehicleId)].sort(
    (a, b) => compareKeys(a.readAt, b.readAt) || a.km - b.km,
  );
  return readings.flatMap((end, at) => {
    const start = readings[at - 1];
    return start && end.km > start.km ? [{ km: end.km - start.km, start, end }] : [];
  });
}

export const vehicleUnitAt = ({ pastUnits, unitId }: Vehicle, at: Instant): string =>
  pastUnits.find(({ until }) => at < until)?.unitId ?? unitId;

type LocatedReading = OdometerReading & { lat: number; lng: number };

/** The readings that carry a location, newest first. */
export const locatedReadings = (readings: readonly OdometerReading[]): LocatedReading[] =>
  readings
    .filter((reading): reading is LocatedReading => reading.lat !== null && reading.lng !== null)
    .sort((a, b) => compareKeys(b.readAt, a.readAt) || b.km - a.km);

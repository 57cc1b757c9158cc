import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import { compareKeys } from '../../values/text';
import type { OdometerReading, Vehicle, VehicleStatus } from './model';

/** The stretch between two consecutive readings. Its driver, time and note are those of its `end`. */
interface Trip {
  km: number;
  start: OdometerReading;
  end: OdometerReading;
}

/**
 * Each reading with the trip that it ends, oldest first. Two equal readings make no trip, nor do two of different odometers.
 * Nor does the stretch up to
 * a vehicle's first reading in the fleet: it was driven at some unknown time before the vehicle was registered.
 */
function logOf(db: Reader, { id, createdAt }: Vehicle): { reading: OdometerReading; trip?: Trip }[] {
  const readings = [...db.find('odometerReading', 'vehicleId', id)].sort(
    (a, b) => compareKeys(a.readAt, b.readAt) || (a.meterNumber ?? 0) - (b.meterNumber ?? 0) || a.km - b.km,
  );
  return readings.map((end, at) => {
    const start = readings[at - 1];
    const isTrip =
      start &&
      start.meterNumber === end.meterNumber &&
      end.km > start.km &&
      !(start.readAt < createdAt && createdAt <= end.readAt);
    return { reading: end, trip: isTrip ? { km: end.km - start.km, start, end } : undefined };
  });
}

/** Oldest first. */
export const tripsOf = (db: Reader, vehicle: Vehicle): Trip[] => logOf(db, vehicle).flatMap(({ trip }) => trip ?? []);

/** The trips, and the other readings on which someone wrote a note. Newest first. */
export function tripsAndNotes(db: Reader, vehicle: Vehicle): { reading: OdometerReading; trip?: Trip }[] {
  const runStarts = db.find('routeRun', 'vehicleId', vehicle.id).map(({ startedAt }) => startedAt);
  const notedAutomatically = new Set([vehicle.createdAt, ...runStarts]);
  return logOf(db, vehicle)
    .filter(({ reading, trip }) => trip ?? (reading.note && !notedAutomatically.has(reading.readAt)))
    .reverse();
}

export const vehicleStatusAt = ({ pastStatuses, status }: Vehicle, at: Instant): VehicleStatus =>
  pastStatuses?.find(({ until }) => at < until)?.status ?? status;

export const vehicleUnitAt = ({ pastUnits, unitId }: Vehicle, at: Instant): string =>
  pastUnits.find(({ until }) => at < until)?.unitId ?? unitId;

type LocatedReading = OdometerReading & { lat: number; lng: number };

/** The readings that carry a location, newest first. */
export const locatedReadings = (readings: readonly OdometerReading[]): LocatedReading[] =>
  readings
    .filter((reading): reading is LocatedReading => reading.lat !== null && reading.lng !== null)
    .sort((a, b) => compareKeys(b.readAt, a.readAt) || b.km - a.km);

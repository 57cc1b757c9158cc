import { query } from '../../records/query';
import type { Reader } from '../../records/types';
import { byName, compareText } from '../../values/text';
import { textSearch } from '../../values/text-search';
import type { OdometerReading, Route, Vehicle } from './model';

export const byPlate = (a: Vehicle, b: Vehicle): number => compareText(a.plate, b.plate);

export const searchVehicles = textSearch<Vehicle>((vehicle) => [vehicle.plate, vehicle.plateKey, vehicle.model]);

export const searchRoutes = textSearch<Route>((route) => [route.name, ...route.areas]);

export const vehiclesByPlate = query((db): readonly Vehicle[] => [...db.all('vehicle')].sort(byPlate));

export const routesByName = query((db): readonly Route[] => [...db.all('route')].sort(byName));

/** One vehicle's readings, or the whole fleet's. */
export const fleetReadings = (db: Reader, vehicleId?: string): readonly OdometerReading[] =>
  vehicleId ? db.find('odometerReading', 'vehicleId', vehicleId) : db.all('odometerReading');

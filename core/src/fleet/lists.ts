import { compareText, textSearch } from '../values/text';
import type { Route, Vehicle } from './model';

export const byPlate = (a: Vehicle, b: Vehicle): number => compareText(a.plate, b.plate);

export const searchVehicles = textSearch<Vehicle>((vehicle) => [vehicle.plate, vehicle.plateKey, vehicle.model]);

export const searchRoutes = textSearch<Route>((route) => [route.name, ...route.areas]);

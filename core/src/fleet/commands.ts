import type { Reaction } from '../commands/command';
import { createVehicle, deleteVehicle, updateVehicle } from './vehicles';

export const fleetCommands = {
  'vehicle create': createVehicle,
  'vehicle update': updateVehicle,
  'vehicle delete': deleteVehicle,
};

export const fleetReactions: Reaction[] = [];

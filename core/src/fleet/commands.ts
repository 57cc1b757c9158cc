import type { Reaction } from '../commands/command';
export const fleetCommands = {};

export const fleetReactions: Reaction[] = [];

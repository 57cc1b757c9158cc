import type { Reaction } from '../commands/command';

export const equipmentCommands = {};

export const equipmentReactions: Reaction[] = [];

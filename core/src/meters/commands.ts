import type { Reaction } from '../commands/command';
export const meterCommands = {};

export const meterReactions: Reaction[] = [];

import type { Reaction } from '../../commands/command';

export const importCommands = {};

export const importReactions: Reaction[] = [];

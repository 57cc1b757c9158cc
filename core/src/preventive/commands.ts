import type { Reaction } from '../commands/command';

export const preventiveCommands = {};

export const preventiveReactions: Reaction[] = [];

import type { Reaction } from '../../commands/command';

export const paperCommands = {};

export const paperReactions: Reaction[] = [];

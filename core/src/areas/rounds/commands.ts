import type { Reaction } from '../../commands/command';

export const roundCommands = {};

export const roundReactions: Reaction[] = [];

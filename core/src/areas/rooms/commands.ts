import type { Reaction } from '../../commands/command';

export const roomCommands = {};

export const roomReactions: Reaction[] = [];

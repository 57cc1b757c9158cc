import type { Reaction } from '../../commands/command';

export const requestCommands = {};

export const requestReactions: Reaction[] = [];

import type { Reaction } from '../commands/command';
export const contractCommands = {};

export const contractReactions: Reaction[] = [];

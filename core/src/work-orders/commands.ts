import type { Reaction } from '../commands/command';

export const workOrderCommands = {};

export const workOrderReactions: Reaction[] = [];

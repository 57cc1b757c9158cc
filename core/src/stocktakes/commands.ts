import type { Reaction } from '../commands/command';
export const stocktakeCommands = {};

export const stocktakeReactions: Reaction[] = [];

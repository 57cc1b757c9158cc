import type { Reaction } from '../commands/command';
export const checklistCommands = {};

export const checklistReactions: Reaction[] = [];

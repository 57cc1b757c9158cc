import type { Reaction } from '../../commands/command';

export const writeOffCommands = {};

export const writeOffReactions: Reaction[] = [];

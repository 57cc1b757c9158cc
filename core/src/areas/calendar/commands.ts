import type { Reaction } from '../../commands/command';

export const calendarCommands = {};

export const calendarReactions: Reaction[] = [];

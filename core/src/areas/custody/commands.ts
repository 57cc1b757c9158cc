import type { Reaction } from '../../commands/command';

export const custodyCommands = {};

export const custodyReactions: Reaction[] = [];

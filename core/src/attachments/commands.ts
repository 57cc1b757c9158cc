import type { Reaction } from '../commands/command';
export const attachmentCommands = {};

export const attachmentReactions: Reaction[] = [];

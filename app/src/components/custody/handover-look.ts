import type { Handover } from '@fmm/core';

/** "Ana → Bruno", or just the receiver where no one person held it all before. */
export const partiesLabel = ({ giver, receiver }: Handover): string =>
  giver ? `${giver.name} → ${receiver.name}` : receiver.name;

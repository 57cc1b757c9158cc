import { coded, reversedIds, t, type WriteOff } from '@fmm/core';
import type { BadgeLook } from '../../types/look';

export const reversedBadge = (): BadgeLook => ({ label: t('Reversed'), tone: 'amber' });

export function writeOffBadges({ lines, reversals }: WriteOff): BadgeLook[] {
  const count = reversedIds(reversals).size;
  if (count === 0) return [];
  const partly = t(coded('writeOff.partlyReversed', '{count, number} reversed', { count }));
  return [count === lines.length ? reversedBadge() : { ...reversedBadge(), label: partly }];
}

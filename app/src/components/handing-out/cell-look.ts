import { isOverbooked, t, type WeekCell } from '@fmm/core';
import type { Tone } from '../../theme';

const NEARLY_FULL = 0.85;

/** "12 / 40 h", or "12 h" for work that is nobody's. */
export const hoursText = ({ hours, available }: WeekCell): string =>
  available === null
    ? t('{hours, number} h', { hours })
    : t('{hours, number} / {available, number} h', { hours, available });

export function cellTone(cell: WeekCell): Tone {
  if (cell.tasks.length === 0) return 'grey';
  if (cell.available === null) return 'violet';
  return isOverbooked(cell) ? 'red' : cell.hours > cell.available * NEARLY_FULL ? 'amber' : 'green';
}

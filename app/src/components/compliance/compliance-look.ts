import { wholePercent, type ComplianceResult, type Score } from '@fmm/core';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/look';

export const RESULT_LOOKS: Record<ComplianceResult, { icon: IconName; tone: Tone }> = {
  onTime: { icon: 'checkmark', tone: 'green' },
  late: { icon: 'time', tone: 'amber' },
  skipped: { icon: 'play-skip-forward', tone: 'violet' },
  missed: { icon: 'close', tone: 'red' },
  overdue: { icon: 'alarm', tone: 'blue' },
};

export function scoreTone(score: Score): Tone {
  const percent = wholePercent(score) ?? 0;
  return percent >= 90 ? 'green' : percent >= 70 ? 'amber' : 'red';
}

import type { ReportKind } from '@fmm/core';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/look';

export const REPORT_LOOKS: Record<ReportKind, { icon: IconName; tone: Tone }> = {
  maintenance: { icon: 'construct', tone: 'amber' },
  inventory: { icon: 'cube', tone: 'blue' },
  financial: { icon: 'cash', tone: 'green' },
  fleet: { icon: 'car', tone: 'violet' },
  holdings: { icon: 'business', tone: 'blue' },
  ledger: { icon: 'book', tone: 'blue' },
  movements: { icon: 'swap-horizontal', tone: 'blue' },
};

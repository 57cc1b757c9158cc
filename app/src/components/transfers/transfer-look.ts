import { coded, countLines, LINE_STATE_NAMES, t, type LineState, type Transfer } from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook } from '../../types/look';

const TONES: Record<LineState, Tone> = {
  moved: 'green',
  in_transit: 'violet',
  received: 'green',
  refused: 'red',
  recalled: 'grey',
  undone: 'amber',
};

export const lineBadge = (state: LineState): BadgeLook => ({ label: t(LINE_STATE_NAMES[state]), tone: TONES[state] });

/** One badge where all lines agree, and otherwise one for each state: "9 received", "1 in transit". */
export function transferBadges(transfer: Transfer, late: boolean): BadgeLook[] {
  const counts = (Object.entries(countLines(transfer)) as [LineState, number][]).filter(([, count]) => count > 0);
  const badges = counts.map(([state, count]) => {
    const { label, tone } = lineBadge(state);
    return {
      label:
        counts.length === 1
          ? label
          : t(
              '{count, plural, other {#}} {state, select, received {received} refused {refused} recalled {recalled} undone {undone} in_transit {in transit} other {moved}}',
              { count, state },
            ),
      tone,
    };
  });
  return late ? [...badges, { label: t(coded('transferView.lateOne', 'Late')), tone: 'red' }] : badges;
}

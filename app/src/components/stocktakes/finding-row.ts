import {
  CONDITION_NAMES,
  COUNT_OUTCOME_NAMES,
  findingLabel,
  findingNote,
  t,
  userName,
  type CountOutcome,
  type DeviceView,
  type Finding,
  type Stocktake,
} from '@fmm/core';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/look';
import type { RecordRowProps } from '../ui/RecordRow';

export const OUTCOME_LOOKS: Record<CountOutcome, { icon: IconName; tone: Tone }> = {
  found: { icon: 'checkmark', tone: 'green' },
  missing: { icon: 'search', tone: 'red' },
  misplaced: { icon: 'swap-horizontal', tone: 'amber' },
  unknown: { icon: 'help', tone: 'violet' },
  moved: { icon: 'arrow-redo', tone: 'grey' },
  unchecked: { icon: 'hourglass', tone: 'blue' },
};

/** While a count is open, what nobody has scanned is not missing yet. */
export const outcomeName = (outcome: CountOutcome, { status }: Stocktake): string =>
  outcome === 'missing' && status === 'open' ? t('To find') : t(COUNT_OUTCOME_NAMES[outcome]);

export function findingRow(db: DeviceView, count: Stocktake, finding: Finding): RecordRowProps {
  const { outcome, listedLocation, location, seenBy, movementId, undoneAt } = finding;
  const { icon, tone } = OUTCOME_LOOKS[outcome];
  const look = { icon, tone: outcome === 'missing' && count.status === 'open' ? 'grey' : tone } as const;
  return {
    ...look,
    title: findingLabel(finding),
    subtitle: findingNote(db, count, finding),
    facts: [
      listedLocation && t('Listed in {room}', { room: listedLocation }),
      location && t('Scanned in {room}', { room: location }),
      seenBy && userName(db, seenBy),
    ],
    badges: [
      { label: outcomeName(outcome, count), tone: look.tone },
      finding.condition && { label: t(CONDITION_NAMES[finding.condition]), tone: 'grey' },
      movementId &&
        (undoneAt ? { label: t('Correction undone'), tone: 'amber' } : { label: t('Corrected'), tone: 'green' }),
    ],
    pending: db.isPending('stocktakeLine', finding.id),
  };
}

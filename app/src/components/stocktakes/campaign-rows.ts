import {
  CAMPAIGN_OUTCOME_NAMES,
  campaignLineNote,
  findingLabel,
  t,
  UNIT_PROGRESS_NAMES,
  unitName,
  type CampaignLine,
  type CampaignOutcome,
  type CampaignTotals,
  type CampaignUnit,
  type Reader,
  type UnitProgress,
} from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook } from '../../types/look';
import { dotted } from '../../utils/lists';
import type { RecordRowProps } from '../ui/RecordRow';
import { progressText } from './CountProgress';
import { OUTCOME_LOOKS } from './finding-row';

const PROGRESS_TONES: Record<UnitProgress, Tone> = { notStarted: 'grey', open: 'blue', closed: 'green' };

export const progressBadge = (progress: UnitProgress): BadgeLook => ({
  label: t(UNIT_PROGRESS_NAMES[progress]),
  tone: PROGRESS_TONES[progress],
});

export const foundOf = ({ found, missing, toFind }: CampaignTotals) => ({ found, expected: found + missing + toFind });

export function unitRow(
  db: Reader,
  { id, progress }: CampaignUnit,
  totals: CampaignTotals | undefined,
): RecordRowProps {
  const { missing = 0 } = totals ?? {};
  return {
    icon: 'business',
    tone: PROGRESS_TONES[progress],
    title: unitName(db, id),
    subtitle: totals && progress !== 'notStarted' ? progressText(foundOf(totals)) : null,
    badges: [
      progressBadge(progress),
      missing > 0 && { label: t('{count, plural, other {# missing}}', { count: missing }), tone: 'red' },
    ],
  };
}

export const campaignLook = (outcome: CampaignOutcome) =>
  OUTCOME_LOOKS[outcome === 'elsewhere' ? 'misplaced' : outcome];

export function lineRow(db: Reader, line: CampaignLine): RecordRowProps {
  const { outcome, unitId, room, since } = line;
  const { icon, tone } = campaignLook(outcome);
  return {
    icon,
    tone: since ? 'grey' : tone,
    title: findingLabel(line),
    subtitle: campaignLineNote(db, line),
    facts: [outcome !== 'unknown' && t('Listed in {room}', { room: dotted(unitName(db, unitId), room) })],
    badges: [{ label: t(CAMPAIGN_OUTCOME_NAMES[outcome]), tone: since ? 'grey' : tone }],
  };
}

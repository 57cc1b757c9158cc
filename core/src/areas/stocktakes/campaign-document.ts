import type { PrintedDocument } from '../../documents/printed-document';
import type { Column } from '../../documents/table';
import { dateAndTime, formatNumber } from '../../language/formats';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { sumOf } from '../../values/money';
import type { Organisation } from '../organisation/model';
import { unitName } from '../organisation/names';
import {
  CAMPAIGN_OUTCOME_NAMES,
  type CampaignLine,
  type CampaignOutcome,
  type CampaignResult,
  type CampaignTotals,
} from './campaign-result';
import { UNIT_PROGRESS_NAMES, type UnitProgress } from './campaigns';
import { COUNT_OUTCOME_NAMES, type Campaign } from './model';

export const closedUnitsText = (units: readonly { progress: UnitProgress }[]): string =>
  t('{closed, number} of {units, plural, one {# unit} other {# units}} closed', {
    closed: sumOf(units, ({ progress }) => Number(progress === 'closed')),
    units: units.length,
  });

export function campaignLineNote(db: Reader, { outcome, unitId, seenIn, since }: CampaignLine): string | null {
  if (!seenIn) return since && (since === 'seen' ? t('Seen again since') : t('Off the books since'));
  if (outcome === 'elsewhere' && seenIn.unitId === unitId) return t('Listed as disposed of');
  return t('Scanned in {room}', { room: [unitName(db, seenIn.unitId), seenIn.room].filter(Boolean).join(', ') });
}

const figures = (): [keyof CampaignTotals, string][] => [
  ['found', t(COUNT_OUTCOME_NAMES.found)],
  ['elsewhere', t('Of those, elsewhere')],
  ['missing', t(COUNT_OUTCOME_NAMES.missing)],
  ['toFind', t('To find')],
  ['unknown', t(COUNT_OUTCOME_NAMES.unknown)],
];

export function campaignDocument(
  db: Reader,
  { name, startedAt, closedAt }: Campaign,
  { units, totals, lines }: CampaignResult,
  { timeZone }: Organisation,
): PrintedDocument {
  const shown = figures().filter(([figure]) => figure !== 'toFind' || totals.toFind > 0);
  const outcomes = Object.keys(CAMPAIGN_OUTCOME_NAMES) as CampaignOutcome[];
  const texts = (...titles: string[]): Column[] => titles.map((title) => ({ title }));
  return {
    title: name,
    subtitle: closedUnitsText(units),
    facts: [
      [t('Started'), dateAndTime(startedAt, timeZone)],
      [t('Date closed'), closedAt ? dateAndTime(closedAt, timeZone) : t('Not yet, so the result may change')],
      ...shown.map(([figure, label]) => [label, formatNumber(totals[figure])] as const),
    ],
    tables: [
      {
        title: t('By unit'),
        columns: [...texts(t('Unit'), t('Status')), ...shown.map(([, title]): Column => ({ title, kind: 'number' }))],
        rows: units.map((unit) => [
          unitName(db, unit.id),
          t(UNIT_PROGRESS_NAMES[unit.progress]),
          ...shown.map(([figure]) => unit[figure]),
        ]),
      },
      {
        title: t('Differences from the register'),
        columns: [
          ...texts(t('Result'), t('Tag or code'), t('Name'), t('Unit'), t('Listed room')),
          { title: t('Value'), kind: 'money' },
          { title: t('Note') },
        ],
        rows: outcomes
          .flatMap((outcome) => lines.filter((line) => line.outcome === outcome))
          .map((line) => [
            t(CAMPAIGN_OUTCOME_NAMES[line.outcome]),
            line.tag ?? line.code,
            line.name,
            unitName(db, line.unitId),
            line.room,
            line.valueCents,
            campaignLineNote(db, line),
          ]),
      },
    ],
    signatures: [t('Counted by'), t('Approved by')],
  };
}

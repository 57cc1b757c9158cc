import {
  campaignLineNote,
  countTitle,
  findingLabel,
  findingNote,
  shortDate,
  t,
  userName,
  type CampaignLine,
  type CampaignTotals,
  type CampaignUnit,
  type CountResult,
  type Finding,
  type Stocktake,
} from '@fmm/core';
import type { Listing } from '../../types/listing';
import type { BadgeLook, Optional } from '../../types/look';
import { AMOUNT, dateColumn, numberColumn, statusColumn, unitColumn } from '../lists/columns';
import { lineRow, unitRow } from './campaign-rows';
import { progressText } from './CountProgress';
import { findingRow } from './finding-row';

function resultBadges({ status }: Stocktake, totals: CountResult | undefined): Optional<BadgeLook> {
  if (!totals) return [];
  if (status === 'open') return [{ label: t('Under way'), tone: 'blue' }];
  const { found, missing, misplaced, unknown } = totals;
  return [
    missing > 0 && { label: t('{count, plural, other {# missing}}', { count: missing }), tone: 'red' },
    misplaced > 0 && { label: t('{count, plural, other {# misplaced}}', { count: misplaced }), tone: 'amber' },
    unknown > 0 && { label: t('{count, plural, other {# unknown}}', { count: unknown }), tone: 'violet' },
    !totals.anyScanned && { label: t('Nothing scanned'), tone: 'grey' },
    found > 0 && missing + misplaced + unknown === 0 && { label: t('All found'), tone: 'green' },
  ];
}

export const countListing =
  (resultOf: (count: Stocktake) => CountResult | undefined): Listing<Stocktake> =>
  ({ db, dayOf }) => {
    const dateOf = ({ closedAt, startedAt }: Stocktake) => dayOf(closedAt ?? startedAt) as string;
    const progress = (count: Stocktake) => {
      const totals = resultOf(count);
      return totals && progressText(totals);
    };
    return {
      name: 'counts',
      entity: 'stocktake',
      columns: [
        numberColumn<Stocktake>((count) => `${countTitle(count)}, ${shortDate(dateOf(count))}`),
        { ...unitColumn<Stocktake>(db, ({ unitId }) => unitId), main: true, onCard: false },
        { ...dateColumn(dateOf), onCard: false },
        { id: 'result', title: t('Result'), width: 200, onCard: true, value: progress },
        statusColumn((count) => resultBadges(count, resultOf(count)), 300),
      ],
      card: ({ status }) => ({ icon: 'barcode', tone: status === 'open' ? 'blue' : 'green' }),
    };
  };

export const findingListing =
  (count: Stocktake): Listing<Finding> =>
  ({ db }) => ({
    name: 'count',
    entity: 'stocktakeLine',
    columns: [
      { id: 'asset', title: t('Asset'), value: findingLabel },
      { id: 'listed', title: t('Listed in'), value: ({ listedLocation }) => listedLocation },
      { id: 'scanned', title: t('Scanned in'), value: ({ location }) => location },
      { id: 'note', title: t('Note'), width: 240, value: (finding) => findingNote(db, count, finding) },
      { id: 'by', title: t('Scanned by'), value: ({ seenBy }) => seenBy && userName(db, seenBy) },
      statusColumn((finding) => findingRow(db, count, finding).badges ?? [], 180),
    ],
    card: (finding) => findingRow(db, count, finding),
  });

export const campaignUnitListing =
  (results: readonly (CampaignTotals & { id: string })[] = []): Listing<CampaignUnit> =>
  ({ db }) => {
    const card = (unit: CampaignUnit) =>
      unitRow(
        db,
        unit,
        results.find(({ id }) => id === unit.id),
      );
    return {
      name: 'campaign-units',
      columns: [
        { ...unitColumn<CampaignUnit>(db, ({ id }) => id), onCard: false },
        { id: 'result', title: t('Result'), width: 200, value: (unit) => card(unit).subtitle },
        statusColumn((unit) => card(unit).badges ?? [], 240),
      ],
      card,
    };
  };

export const campaignLineListing: Listing<CampaignLine> = ({ db }) => ({
  name: 'campaign-lines',
  columns: [
    { id: 'asset', title: t('Asset'), value: findingLabel },
    unitColumn(db, ({ unitId }) => unitId),
    { id: 'room', title: t('Room'), value: ({ room }) => room },
    { id: 'note', title: t('Note'), width: 240, stays: true, value: (line) => campaignLineNote(db, line) },
    { id: 'value', title: t('Value'), ...AMOUNT, value: ({ valueCents }) => valueCents },
    statusColumn((line) => lineRow(db, line).badges ?? []),
  ],
  card: (line) => lineRow(db, line),
});

import type { PrintedDocument } from '../../documents/printed-document';
import type { Column } from '../../documents/table';
import { dateAndTime, formatNumber } from '../../language/formats';
import { t } from '../../language/translate';
import { entityName } from '../../records/entity-names';
import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import { CONDITION_NAMES } from '../assets/model';
import type { Organisation } from '../organisation/model';
import { unitName, userName } from '../organisation/names';
import { roomKey } from '../rooms/spelling';
import { findingsInOrder, findingsOf, totalsOf } from './findings';
import { COUNT_OUTCOME_NAMES, type CountOutcome, type Finding, type Stocktake } from './model';

export const countTitle = ({ number }: Stocktake): string =>
  number ? t('Count #{number}', { number }) : t(entityName('stocktake'));

/** What a finding means, where its outcome alone doesn't say. */
export function findingNote(db: Reader, count: Stocktake, finding: Finding): string | null {
  const { outcome, listedUnitId, listedLocation, location, seenAt, movementId, undoneAt } = finding;
  const unit = unitName(db, listedUnitId);
  switch (outcome) {
    case 'found':
      return location && listedLocation && roomKey(location) !== roomKey(listedLocation) ? t('In another room') : null;
    case 'missing':
      return null;
    case 'misplaced':
      if (listedUnitId === count.unitId) return t('Listed as disposed of');
      if (undoneAt) return t('The correction was undone, back to {unit}', { unit });
      return movementId ? t('Moved here from {unit}', { unit }) : t('Listed under {unit}', { unit });
    case 'unknown':
      return t('No asset has this code');
    case 'moved':
      return seenAt ? t('Left after it was scanned') : t('Arrived during the count, or is in transit');
    case 'unchecked':
      return t('Not one of your units. The server will say what it is.');
  }
}

const columns = (): Column[] => [
  { title: t('Result') },
  { title: t('Tag or code') },
  { title: t('Name') },
  { title: t('Listed room') },
  { title: t('Scanned in') },
  { title: t('Value'), kind: 'money' },
  { title: t('Scanned by') },
  { title: t('Scanned at') },
  { title: t('Note') },
];

const WORST_FIRST: CountOutcome[] = ['missing', 'misplaced', 'unknown', 'unchecked', 'moved', 'found'];

export function countDocument(db: Reader, count: Stocktake, { timeZone }: Organisation): PrintedDocument {
  const findings = findingsInOrder(findingsOf(db, count));
  const totals = totalsOf(findings);
  const byOutcome = groupBy(findings, ({ outcome }) => outcome);
  const outcomes = WORST_FIRST.filter((outcome) => outcome !== 'unchecked' || totals.unchecked > 0);
  const signed = (at: string, by: string | null) =>
    t('{when}, by {who}', { when: dateAndTime(at, timeZone), who: userName(db, by) });
  const notesCondition = findings.some(({ condition }) => condition);
  const rows = outcomes
    .flatMap((outcome) => byOutcome.get(outcome) ?? [])
    .map((finding) => [
      t(COUNT_OUTCOME_NAMES[finding.outcome]),
      finding.tag ?? finding.code,
      finding.name,
      finding.listedLocation,
      finding.location,
      finding.valueCents,
      finding.seenBy && userName(db, finding.seenBy),
      finding.seenAt && dateAndTime(finding.seenAt, timeZone),
      findingNote(db, count, finding),
      ...(notesCondition ? [finding.condition && t(CONDITION_NAMES[finding.condition])] : []),
    ]);
  return {
    title: `${countTitle(count)}: ${unitName(db, count.unitId)}`,
    facts: [
      [t('Started'), signed(count.startedAt, count.startedBy)],
      [
        t('Date closed'),
        count.closedAt ? signed(count.closedAt, count.closedBy) : t('Not yet, so the result may change'),
      ],
      ...outcomes.map((outcome) => [t(COUNT_OUTCOME_NAMES[outcome]), formatNumber(totals[outcome])] as const),
    ],
    tables: [{ columns: [...columns(), ...(notesCondition ? [{ title: t('Condition') }] : [])], rows }],
    signatures: [t('Counted by'), t('Approved by')],
  };
}

import type { PrintedDocument } from '../documents/printed-document';
import type { Column } from '../documents/table';
import { dateAndTime } from '../language/formats';
import type { Organisation } from '../organisation/model';
import { unitName, userName } from '../organisation/names';
import type { Reader } from '../records/types';
import { groupBy } from '../values/collections';
import { foldText } from '../values/text';
import { findingsInOrder, findingsOf, totalsOf } from './findings';
import { COUNT_OUTCOME_NAMES, type CountOutcome, type Finding, type Stocktake } from './model';

export const countTitle = ({ number }: Stocktake): string => (number ? `Count #${number}` : 'Count');

/** What a finding means, where its outcome alone doesn't say. */
export function findingNote(db: Reader, count: Stocktake, finding: Finding): string | null {
  const { outcome, listedUnitId, listedLocation, location, seenAt, movementId, undoneAt } = finding;
  switch (outcome) {
    case 'found':
      return location && listedLocation && foldText(location) !== foldText(listedLocation) ? 'In another room' : null;
    case 'missing':
      return null;
    case 'misplaced':
      if (listedUnitId === count.unitId) return 'Listed as disposed of';
      if (undoneAt) return `The correction was undone, back to ${unitName(db, listedUnitId)}`;
      return `${movementId ? 'Moved here from' : 'Listed under'} ${unitName(db, listedUnitId)}`;
    case 'unknown':
      return 'No asset has this code';
    case 'moved':
      return seenAt ? 'Left after it was scanned' : 'Arrived during the count, or is in transit';
    case 'unchecked':
      return 'Not one of your units. The server will say what it is.';
  }
}

const COLUMNS: Column[] = [
  { title: 'Result' },
  { title: 'Tag or code' },
  { title: 'Name' },
  { title: 'Listed room' },
  { title: 'Scanned in' },
  { title: 'Value', kind: 'money' },
  { title: 'Scanned by' },
  { title: 'Scanned at' },
  { title: 'Note' },
];

const WORST_FIRST: CountOutcome[] = ['missing', 'misplaced', 'unknown', 'unchecked', 'moved', 'found'];

export function countDocument(db: Reader, count: Stocktake, { timeZone }: Organisation): PrintedDocument {
  const findings = findingsInOrder(findingsOf(db, count));
  const totals = totalsOf(findings);
  const byOutcome = groupBy(findings, ({ outcome }) => outcome);
  const outcomes = WORST_FIRST.filter((outcome) => outcome !== 'unchecked' || totals.unchecked > 0);
  const signed = (at: string, by: string | null) => `${dateAndTime(at, timeZone)}, by ${userName(db, by)}`;
  const rows = outcomes
    .flatMap((outcome) => byOutcome.get(outcome) ?? [])
    .map((finding) => [
      COUNT_OUTCOME_NAMES[finding.outcome],
      finding.tag ?? finding.code,
      finding.name,
      finding.listedLocation,
      finding.location,
      finding.valueCents,
      finding.seenBy && userName(db, finding.seenBy),
      finding.seenAt && dateAndTime(finding.seenAt, timeZone),
      findingNote(db, count, finding),
    ]);
  return {
    title: `${countTitle(count)}: ${unitName(db, count.unitId)}`,
    facts: [
      ['Started', signed(count.startedAt, count.startedBy)],
      ['Closed', count.closedAt ? signed(count.closedAt, count.closedBy) : 'Not yet, so the result may change'],
      ...outcomes.map((outcome) => [COUNT_OUTCOME_NAMES[outcome], String(totals[outcome])] as const),
    ],
    tables: [{ columns: COLUMNS, rows }],
    signatures: ['Counted by', 'Approved by'],
  };
}

import type { PrintedDocument } from '../../documents/printed-document';
import type { Table } from '../../documents/table';
import { dateAndTime, longDate } from '../../language/formats';
import { coded } from '../../language/message';
import { reasonOf } from '../../language/reasons';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { sumOf } from '../../values/money';
import { leftOutTable } from '../assets/left-out-table';
import { assetCount, CONDITION_NAMES } from '../assets/model';
import { userName } from '../organisation/names';
import type { WriteOff } from './model';
import { writeOffTitle } from './write-offs';

function lineTable({ lines }: WriteOff): Table {
  return {
    columns: [
      ...[t('Tag'), t('Asset'), t('Serial number'), t('Unit'), t('Condition')].map((title) => ({ title })),
      { title: t('Acquired'), kind: 'date' },
      { title: t('Value'), kind: 'money' },
    ],
    rows: lines.map(({ tag, name, serial, unitName, condition, acquiredAt, valueCents }) => [
      tag,
      name,
      serial,
      unitName,
      condition && t(CONDITION_NAMES[condition]),
      acquiredAt,
      valueCents,
    ]),
    totals: [t('Total'), assetCount(lines.length), null, null, null, null, sumOf(lines, (line) => line.valueCents)],
  };
}

function reversalTable(db: Reader, { lines, reversals }: WriteOff, timeZone: string): Table {
  const tags = new Map(lines.map(({ assetId, tag }) => [assetId, tag]));
  return {
    title: t('Reversed later'),
    columns: [{ title: t('Tag') }, { title: t('When') }, { title: t('Who') }, { title: t('Reason') }],
    rows: reversals.flatMap(({ assetIds, at, userId, reason }) => {
      const facts = [dateAndTime(at, timeZone), userName(db, userId), reason];
      return assetIds.map((assetId) => [tags.get(assetId) ?? null, ...facts]);
    }),
  };
}

/** The paper of a write-off. Its lines stay as they were, and reversals are listed after them. */
export function writeOffDocument(db: Reader, writeOff: WriteOff, timeZone: string): PrintedDocument {
  const { date, reference, createdAt, createdBy, leftOut } = writeOff;
  const notWrittenOff = leftOutTable(t('Not written off'), leftOut);
  return {
    title: writeOffTitle(writeOff),
    subtitle: longDate(date),
    facts: [
      [t('Date of disposal'), longDate(date)],
      [t('Reason'), reasonOf(writeOff)],
      ...(reference ? [[t('Reference'), reference] as const] : []),
      [t('Entered'), dateAndTime(createdAt, timeZone)],
      [t(coded('column.doneBy', 'By')), userName(db, createdBy)],
    ],
    tables: [lineTable(writeOff), notWrittenOff, reversalTable(db, writeOff, timeZone)].filter(
      ({ rows }) => rows.length > 0,
    ),
    signatures: [t('Proposed by'), t('Approved by')],
  };
}

import type { PrintedDocument } from '../documents/printed-document';
import type { Table } from '../documents/table';
import { dateAndTime, longDate } from '../language/formats';
import { unitName, userName } from '../organisation/names';
import type { Reader } from '../records/types';
import { groupBy } from '../values/collections';
import { counted } from '../values/text';
import type { Transfer } from './model';
import {
  LINE_STATE_NAMES,
  routeLabel,
  totalValueCents,
  trackedLines,
  transferTitle,
  type LineState,
} from './transfers';

const HANDED_OVER_FIRST: LineState[] = ['moved', 'received', 'in_transit', 'refused', 'recalled', 'undone'];

/** A table and a total for each state, so that nobody signs for what they did not get. */
function lineTables(transfer: Transfer): Table[] {
  const byState = groupBy(trackedLines(transfer), ({ state }) => state);
  return HANDED_OVER_FIRST.map((state) => {
    const lines = byState.get(state) ?? [];
    return {
      columns: [
        { title: 'Tag' },
        { title: 'Asset' },
        { title: 'Serial number' },
        { title: 'State' },
        { title: 'Value', kind: 'money' },
      ],
      rows: lines.map(({ tag, name, serial, valueCents }) => [tag, name, serial, LINE_STATE_NAMES[state], valueCents]),
      totals: ['Total', counted(lines.length, 'asset'), null, null, totalValueCents(lines)],
    };
  });
}

/** The paper that travels with a transfer, for both units to sign. */
export function handoverDocument(db: Reader, transfer: Transfer, timeZone: string): PrintedDocument {
  const { fromUnitId, toUnitId, location, returnBy, answers, leftOut } = transfer;
  const place = (unitId: string) => [unitName(db, unitId), db.get('unit', unitId)?.address].filter(Boolean).join(', ');
  const receipts: Table = {
    title: 'Receipt',
    columns: [{ title: 'When' }, { title: 'Who' }, { title: 'What' }, { title: 'Note' }],
    rows: answers.map(({ at, userId, outcome, assetIds, note }) => [
      dateAndTime(at, timeZone),
      userName(db, userId),
      `${counted(assetIds.length, 'asset')} ${outcome}`,
      note,
    ]),
  };
  const notSent: Table = {
    title: 'Not sent',
    columns: [{ title: 'Asset' }, { title: 'Reason' }],
    rows: leftOut.map(({ label, reason }) => [label ?? 'Unknown asset', reason]),
  };
  return {
    title: `Handover: ${transferTitle(transfer)}`,
    subtitle: routeLabel(db, transfer),
    facts: [
      ['From', place(fromUnitId)],
      ['To', place(toUnitId)],
      ['Sent', dateAndTime(transfer.createdAt, timeZone)],
      ['Sent by', userName(db, transfer.createdBy)],
      ['Reason', transfer.reason],
      ...(location ? [['Room', location] as const] : []),
      ...(returnBy ? [['Return by', longDate(returnBy)] as const] : []),
    ],
    tables: [...lineTables(transfer), receipts, notSent].filter(({ rows }) => rows.length > 0),
    signatures: [
      `Handed over for ${unitName(db, fromUnitId)}: name, date and signature`,
      `Received for ${unitName(db, toUnitId)}: name, date and signature`,
    ],
  };
}

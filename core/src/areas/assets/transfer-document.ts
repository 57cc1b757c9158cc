import type { PrintedDocument } from '../../documents/printed-document';
import type { Table } from '../../documents/table';
import { dateAndTime, longDate } from '../../language/formats';
import { coded } from '../../language/message';
import { reasonOf } from '../../language/reasons';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import { custodianName } from '../custody/names';
import { unitName, userName } from '../organisation/names';
import { leftOutTable } from './left-out-table';
import { assetCount, type Transfer } from './model';
import {
  answerTitle,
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
        { title: t('Tag') },
        { title: t('Asset') },
        { title: t('Serial number') },
        { title: t('Status') },
        { title: t('Value'), kind: 'money' },
      ],
      rows: lines.map(({ tag, name, serial, valueCents }) => [
        tag,
        name,
        serial,
        t(LINE_STATE_NAMES[state]),
        valueCents,
      ]),
      totals: [t('Total'), assetCount(lines.length), null, null, totalValueCents(lines)],
    };
  });
}

/** The paper that travels with a transfer, for both units to sign. */
export function transferDocument(db: Reader, transfer: Transfer, timeZone: string): PrintedDocument {
  const { fromUnitId, toUnitId, location, returnBy, answers, leftOut } = transfer;
  const place = (unitId: string) => [unitName(db, unitId), db.get('unit', unitId)?.address].filter(Boolean).join(', ');
  const receipts: Table = {
    title: t('Receipt'),
    columns: [{ title: t('When') }, { title: t('Who') }, { title: t('What') }, { title: t('Note') }],
    rows: answers.map(({ at, userId, outcome, assetIds, note }) => [
      dateAndTime(at, timeZone),
      userName(db, userId),
      answerTitle(outcome, assetIds.length),
      note,
    ]),
  };
  const notSent = leftOutTable(t('Not sent'), leftOut);
  return {
    title: t('Handover: {transfer}', { transfer: transferTitle(transfer) }),
    subtitle: routeLabel(db, transfer),
    facts: [
      [t(coded('route.from', 'From')), place(fromUnitId)],
      [t(coded('route.to', 'To')), place(toUnitId)],
      [t('Sent on'), dateAndTime(transfer.createdAt, timeZone)],
      [t('Sent by'), userName(db, transfer.createdBy)],
      [t('Reason'), reasonOf(transfer)],
      ...(location ? [[t('Room'), location] as const] : []),
      ...(transfer.custodianId ? [[t('New custodian'), custodianName(db, transfer.custodianId)] as const] : []),
      ...(returnBy ? [[t('Return by'), longDate(returnBy)] as const] : []),
    ],
    tables: [...lineTables(transfer), receipts, notSent].filter(({ rows }) => rows.length > 0),
    signatures: [
      t('Handed over for {unit}', { unit: unitName(db, fromUnitId) }),
      t('Received for {unit}', { unit: unitName(db, toUnitId) }),
    ],
  };
}

import { perLanguage } from '../../language/language';
import { coded, type Message } from '../../language/message';
import { reasonOf } from '../../language/reasons';
import { t } from '../../language/translate';
import { paged, query } from '../../records/query';
import { linkedNames, recordSearch } from '../../records/record-search';
import type { Reader } from '../../records/types';
import { daysBetween, type CalendarDate } from '../../values/dates';
import { sumOf } from '../../values/money';
import { compareKeys } from '../../values/text';
import { textSearch } from '../../values/text-search';
import { dateIn } from '../../values/zones';
import { unitName } from '../organisation/names';
import { assetLabel } from './codes';
import type { Transfer, TransferAnswer, TransferLine, TransitOutcome } from './model';

/** A transfer that is still in transit after this many days is late. */
const DAYS_TO_ARRIVE = 7;

export type LineState = TransitOutcome | 'in_transit' | 'moved' | 'undone';

export const LINE_STATE_NAMES: Record<LineState, Message> = {
  moved: coded('lineState.moved', 'Moved'),
  in_transit: coded('lineState.in_transit', 'In transit'),
  received: coded('lineState.received', 'Received'),
  refused: coded('lineState.refused', 'Refused'),
  recalled: coded('lineState.recalled', 'Recalled'),
  undone: coded('lineState.undone', 'Undone'),
};

export const transferTitle = ({ number }: Pick<Transfer, 'number'>): string =>
  number === null ? t('Transfer (number pending)') : t('Transfer #{number}', { number });

/** "Received 8 assets". */
export const answerTitle = (outcome: TransitOutcome, count: number): string =>
  t(
    '{outcome, select, received {Received} refused {Refused} other {Recalled}} {count, plural, one {# asset} other {# assets}}',
    { outcome, count },
  );

export const routeLabel = (db: Reader, { fromUnitId, toUnitId }: Pick<Transfer, 'fromUnitId' | 'toUnitId'>): string =>
  `${unitName(db, fromUnitId)} → ${unitName(db, toUnitId)}`;

export type TrackedLine = TransferLine & { state: LineState; answer: TransferAnswer | undefined };

export function trackedLines({ lines, answers, undone, withReceipt }: Transfer): TrackedLine[] {
  const undoneIds = new Set(undone.map(({ assetId }) => assetId));
  const answered = new Map(answers.flatMap((answer) => answer.assetIds.map((assetId) => [assetId, answer] as const)));
  return lines.map((line) => {
    const answer = answered.get(line.assetId);
    const state = answer?.outcome ?? (withReceipt ? 'in_transit' : 'moved');
    return { ...line, answer, state: undoneIds.has(line.assetId) ? 'undone' : state };
  });
}

/** Whether the line's asset stayed with the sender, or went back. */
export const isTurnedBack = ({ state }: TrackedLine): boolean =>
  state === 'refused' || state === 'recalled' || state === 'undone';

export const linesInTransit = (transfer: Transfer): TransferLine[] =>
  trackedLines(transfer).filter(({ state }) => state === 'in_transit');

export function countLines({ lines, answers, undone, withReceipt }: Transfer): Record<LineState, number> {
  const counts = { moved: 0, in_transit: 0, received: 0, refused: 0, recalled: 0, undone: undone.length };
  for (const { outcome, assetIds } of answers) counts[outcome] += assetIds.length;
  counts[withReceipt ? 'in_transit' : 'moved'] = lines.length - counts.received - counts.refused - counts.recalled;
  counts[withReceipt ? 'received' : 'moved'] -= undone.length;
  return counts;
}

export const totalValueCents = (lines: readonly { valueCents: number | null }[]): number =>
  sumOf(lines, (line) => line.valueCents);

export const isTransferLate = ({ status, createdAt }: Transfer, today: CalendarDate, timeZone: string): boolean =>
  status === 'in_transit' && daysBetween(dateIn(createdAt, timeZone), today) > DAYS_TO_ARRIVE;

/** Someone with units waits for what goes to them. An office user with none answers for every unit. */
export const waitsFor = ({ unitIds }: { unitIds: readonly string[] }, { status, toUnitId }: Transfer): boolean =>
  status === 'in_transit' && (unitIds.length === 0 || unitIds.includes(toUnitId));

export type TransferView = 'waiting' | 'transit' | 'late' | 'closed';

/** Who looks at transfers, and when. */
export interface TransferOnlooker {
  /** Null for someone who receives nothing. */
  receivesFor: readonly string[] | null;
  today: CalendarDate;
  timeZone: string;
}

/** Those of these transfers that belong under each heading, for Home and the list alike. */
function underHeadings(transfers: readonly Transfer[], { receivesFor, today, timeZone }: TransferOnlooker) {
  const transit = transfers.filter(({ status }) => status === 'in_transit');
  return {
    waiting: receivesFor ? transit.filter((transfer) => waitsFor({ unitIds: receivesFor }, transfer)) : [],
    transit,
    late: transit.filter((transfer) => isTransferLate(transfer, today, timeZone)),
    closed: transfers.filter(({ status }) => status === 'closed'),
  };
}

export const transfersUnderWay = (
  db: Reader,
  onlooker: TransferOnlooker,
): Record<Exclude<TransferView, 'closed'>, Transfer[]> =>
  underHeadings(db.find('transfer', 'status', 'in_transit'), onlooker);

/** By number, unit, reason, or the tag or name of an asset that it carries. */
export const searchTransfers = recordSearch<Transfer>(
  perLanguage(() => textSearch((each) => [transferTitle(each), reasonOf(each), ...each.lines.map(assetLabel)])),
  linkedNames(['fromUnitId', 'unit'], ['toUnitId', 'unit']),
);

/** The newest first. */
export const transferList = query((db, words: string, view: TransferView | undefined, onlooker: TransferOnlooker) => {
  const transfers = [...db.all('transfer')].sort((a, b) => compareKeys(b.createdAt, a.createdAt));
  const found = searchTransfers(db, transfers, words);
  const under = underHeadings(found, onlooker);
  const { waiting, transit, late, closed } = under;
  return {
    isEmpty: transfers.length === 0,
    total: found.length,
    counts: { waiting: waiting.length, transit: transit.length, late: late.length, closed: closed.length },
    shown: paged(view ? under[view] : found),
  };
});

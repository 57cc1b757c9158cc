import { perLanguage } from '../../language/language';
import { reasonOf } from '../../language/reasons';
import { t } from '../../language/translate';
import { paged, query } from '../../records/query';
import { linkedNames, recordSearch } from '../../records/record-search';
import type { Reader } from '../../records/types';
import { countBy } from '../../values/collections';
import { compareKeys } from '../../values/text';
import { textSearch } from '../../values/text-search';
import { assetLabel } from '../assets/codes';
import { assetCount } from '../assets/model';
import { reasonCodeField } from '../assets/system-reasons';
import { unitName } from '../organisation/names';
import type { MoveRequest, RequestStatus } from './model';

export const requestTitle = ({ number }: MoveRequest): string =>
  number === null ? t('Request (number pending)') : t('Request #{number}', { number });

/** What is asked, in one line. */
export function requestSummary(db: Reader, request: MoveRequest): string {
  const { lines, unitId, toUnitId } = request;
  const unit = unitName(db, unitId);
  if (!lines[0]) return t('{unit} needs: {things}', { unit, things: reasonOf(request) });
  const assets = lines.length === 1 ? assetLabel(lines[0]) : assetCount(lines.length);
  return toUnitId
    ? t('Send {assets} from {unit} to {destination}', { assets, unit, destination: unitName(db, toUnitId) })
    : t('Take {assets} away from {unit}', { assets, unit });
}

/** Whether a manager has nothing to choose. */
export const isReadyToApprove = ({ lines, toUnitId }: MoveRequest): boolean => lines.length > 0 && toUnitId !== null;

/** As much of the transfer's payload as the request gives. */
export function transferAsked(db: Reader, request: MoveRequest) {
  const { orgId, unitId, toUnitId, lines, terms, reason, reasonCode } = request;
  return {
    ...terms,
    fromUnitId: lines.length > 0 ? unitId : null,
    toUnitId,
    assetIds: lines.map(({ assetId }) => assetId),
    reason,
    reasonCode: reasonCodeField.isValidSync(reasonCode) ? reasonCode : undefined,
    withReceipt: !!terms.withReceipt || !!db.get('organisation', orgId)?.movesNeedReceipt,
  };
}

/** The longest waiting first. */
export const waitingRequests = query((db): MoveRequest[] =>
  [...db.find('moveRequest', 'status', 'waiting')].sort((a, b) => compareKeys(a.createdAt, b.createdAt)),
);

export const unreadAnswers = (db: Reader, userId: string): MoveRequest[] =>
  db.find('moveRequest', 'unread', true).filter(({ createdBy }) => createdBy === userId);

export const requestToMove = (db: Reader, assetId: string): MoveRequest | undefined =>
  waitingRequests(db).find(({ lines }) => lines.some((line) => line.assetId === assetId));

export const searchRequests = recordSearch<MoveRequest>(
  perLanguage(() => textSearch((each) => [requestTitle(each), reasonOf(each), ...each.lines.map(assetLabel)])),
  linkedNames(['unitId', 'unit'], ['toUnitId', 'unit'], ['createdBy', 'user']),
);

/** Those that wait first, and then the newest. */
export const requestList = query((db, typed: string, status: RequestStatus | undefined) => {
  const found = [...searchRequests(db, db.all('moveRequest'), typed)].sort(
    (a, b) => Number(!!a.closedAt) - Number(!!b.closedAt) || compareKeys(b.createdAt, a.createdAt),
  );
  return {
    total: found.length,
    counts: countBy(found, (request) => request.status),
    shown: paged(status ? found.filter((request) => request.status === status) : found),
  };
});

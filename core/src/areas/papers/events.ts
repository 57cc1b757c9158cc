import { t } from '../../language/translate';
import type { Reader, Records } from '../../records/types';
import { groupBy } from '../../values/collections';
import type { Instant } from '../../values/dates';
import { assetLabel } from '../assets/codes';
import { custodyChangesOf } from '../custody/chains';
import type { TransferLine } from '../assets/model';
import { answerTitle } from '../assets/transfers';

/** Something that happened to a paper's record. A signed paper shows the later ones beside it. */
export interface PaperEvent {
  at: Instant;
  userId: string | null;
  what: string;
  detail: string | null;
}

/** Words an event's note, and names its assets unless they are all of the paper's. */
function detailer(lines: readonly TransferLine[]) {
  const labels = new Map(lines.map((line) => [line.assetId, assetLabel(line)]));
  return (assetIds: readonly string[], note?: string | null): string =>
    [note, ...(assetIds.length < lines.length ? assetIds.map((id) => labels.get(id)) : [])].filter(Boolean).join('; ');
}

export function transferEvents(_db: Reader, { lines, answers, undone }: Records['transfer']): PaperEvent[] {
  const detail = detailer(lines);
  return [
    ...answers.map(({ at, userId, outcome, assetIds, note }) => ({
      at,
      userId,
      what: answerTitle(outcome, assetIds.length),
      detail: detail(assetIds, note),
    })),
    ...undone.map(({ at, userId, assetId }) => ({ at, userId, what: t('Move undone'), detail: detail([assetId]) })),
  ];
}

export function writeOffEvents(_db: Reader, { lines, reversals }: Records['writeOff']): PaperEvent[] {
  const detail = detailer(lines);
  return reversals.map(({ at, userId, assetIds, reason }) => ({
    at,
    userId,
    what: t('{count, plural, one {# asset} other {# assets}} put back on the books', { count: assetIds.length }),
    detail: detail(assetIds, reason),
  }));
}

/** When each asset ceased to be the receiver's by this paper. */
export function handoverEvents(db: Reader, { id, lines }: Records['handover']): PaperEvent[] {
  const detail = detailer(lines);
  const endings = lines.flatMap(({ assetId }) => {
    const chain = custodyChangesOf(db, assetId);
    return chain.filter((_, at) => chain[at - 1]?.handoverId === id);
  });
  return [...groupBy(endings, ({ at }) => at)].map(([at, changes]) => ({
    at,
    userId: changes[0]?.createdBy ?? null,
    what: t('Custody of {count, plural, one {# asset} other {# assets}} ended', { count: changes.length }),
    detail: detail(changes.map(({ assetId }) => assetId)),
  }));
}

export const countEvents = (db: Reader, { id }: Records['stocktake']): PaperEvent[] =>
  db.find('stocktakeLine', 'stocktakeId', id).flatMap((line) => {
    const { movementId, undoneAt, tag, name, code, updatedAt } = line;
    const detail = tag && name ? assetLabel({ tag, name }) : code;
    const movement = db.get('assetMovement', movementId);
    const accepted = { at: movement?.createdAt ?? updatedAt, userId: movement?.userId ?? null };
    return [
      ...(movementId ? [{ ...accepted, what: t('Correction accepted'), detail }] : []),
      ...(undoneAt ? [{ at: undoneAt, userId: null, what: t('Move undone'), detail }] : []),
    ];
  });

import type { Asset, AssetMovement } from '../assets/model';
import type { Reader } from '../records/types';
import { groupBy, oncePerList } from '../values/collections';
import { addDays, type CalendarDate, type Instant } from '../values/dates';
import { endOfDay } from '../values/zones';
import type { Period } from './period';
import { Tallies } from './report';

/** The end of a day in the organisation's zone, where the books are read. */
interface Close {
  date: CalendarDate;
  at: Instant;
}

const closeOf = (date: CalendarDate, timeZone: string): Close => ({ date, at: endOfDay(date, timeZone) });

type Chain = readonly AssetMovement[];
const NEVER_MOVED: Chain = [];

const chainsByAsset = oncePerList((movements: readonly AssetMovement[]) => {
  const chains = groupBy(movements, (movement) => movement.assetId);
  for (const chain of chains.values()) chain.sort((a, b) => a.step - b.step);
  return chains;
});

/** Gives each asset's movements, oldest first. */
function chainsIn(db: Reader): (asset: Asset) => Chain {
  const chains = chainsByAsset(db.all('assetMovement'));
  return (asset) => (asset.lastMovementId && chains.get(asset.id)) || NEVER_MOVED;
}

const isDisposed = ({ disposedAt }: Asset, { at }: Close): boolean => disposedAt !== null && disposedAt <= at;

/** With no date of purchase and a move dated before its registration, it was there from before the books began. */
const isBroughtForward = ({ acquiredAt, createdAt }: Asset, first: AssetMovement): boolean =>
  acquiredAt === null && first.movedAt < createdAt && first.movedAt < first.createdAt;

// The earliest sign of an asset counts, because its purchase or first move may be dated before it was registered.
function isEntered(asset: Asset, [first]: Chain, close: Close): boolean {
  const { date, at } = close;
  return (
    asset.createdAt <= at ||
    (asset.acquiredAt !== null && asset.acquiredAt <= date) ||
    (first !== undefined && (first.movedAt <= at || isBroughtForward(asset, first))) ||
    isDisposed(asset, close)
  );
}

/** The unit that had an asset on its books at a close, or null if none did. */
function holderAt(asset: Asset, chain: Chain, close: Close): string | null {
  if (!isEntered(asset, chain, close) || isDisposed(asset, close)) return null;
  return chain.find(({ movedAt }) => movedAt > close.at)?.fromUnitId ?? asset.unitId;
}

export const LEDGER_COLUMNS = ['opening', 'added', 'movedIn', 'movedOut', 'disposed', 'closing'] as const;
export type LedgerColumn = (typeof LEDGER_COLUMNS)[number];
type LedgerLine = Record<LedgerColumn, number>;

export interface UnitLedger {
  count: LedgerLine;
  cents: LedgerLine;
}

const emptyLine = (): LedgerLine => ({ opening: 0, added: 0, movedIn: 0, movedOut: 0, disposed: 0, closing: 0 });

/**
 * Each unit's ledger for a period. The closing figures are counted from where the assets were,
 * and not worked out from the other columns, so that the ledger's balancing means something.
 * `onHeld` is told of each asset that is held at the close.
 */
export function unitLedgers(
  db: Reader,
  period: Period,
  timeZone: string,
  onHeld?: (asset: Asset, unitId: string) => void,
): Map<string, UnitLedger> {
  const before = closeOf(addDays(period.from, -1), timeZone);
  const end = closeOf(period.to, timeZone);
  const chainOf = chainsIn(db);
  const ledgers = new Tallies<UnitLedger>(() => ({ count: emptyLine(), cents: emptyLine() }));
  const book = (asset: Asset, column: LedgerColumn, unitId: string | null) => {
    if (unitId === null) return;
    const { count, cents } = ledgers.of(unitId);
    count[column] += 1;
    cents[column] += asset.valueCents ?? 0;
  };

  for (const asset of db.all('asset')) {
    const chain = chainOf(asset);
    book(asset, 'opening', holderAt(asset, chain, before));
    const holder = holderAt(asset, chain, end);
    book(asset, 'closing', holder);
    if (holder !== null) onHeld?.(asset, holder);
    if (!isEntered(asset, chain, before) && isEntered(asset, chain, end)) {
      book(asset, 'added', chain[0]?.fromUnitId ?? asset.unitId);
    }
    if (!isDisposed(asset, before) && isDisposed(asset, end)) book(asset, 'disposed', asset.unitId);
    for (const { movedAt, fromUnitId, toUnitId } of chain) {
      if (movedAt <= before.at || movedAt > end.at) continue;
      book(asset, 'movedOut', fromUnitId);
      book(asset, 'movedIn', toUnitId);
    }
  }
  return ledgers;
}

/** The given assets that were on the books at the end of a day, under the unit that held each. */
export function heldOn(
  db: Reader,
  assets: readonly Asset[],
  date: CalendarDate,
  timeZone: string,
): Map<string, Asset[]> {
  const close = closeOf(date, timeZone);
  const chainOf = chainsIn(db);
  const held = new Tallies<Asset[]>(() => []);
  for (const asset of assets) {
    const unitId = holderAt(asset, chainOf(asset), close);
    if (unitId !== null) held.of(unitId).push(asset);
  }
  return held;
}

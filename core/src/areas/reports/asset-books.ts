import type { Reader } from '../../records/types';
import { groupBy, oncePerList } from '../../values/collections';
import { addDays, type CalendarDate, type Instant } from '../../values/dates';
import { endOfDay } from '../../values/zones';
import type { Asset, AssetMovement } from '../assets/model';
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

// Nearly every chain is in order already, and looking is cheaper than sorting.
const isInOrder = (chain: Chain): boolean =>
  chain.every(({ step }, at) => at === 0 || step > (chain[at - 1]?.step ?? 0));

const chainsByAsset = oncePerList((movements: readonly AssetMovement[]) => {
  const chains = groupBy(movements, (movement) => movement.assetId);
  for (const chain of chains.values()) if (!isInOrder(chain)) chain.sort((a, b) => a.step - b.step);
  return chains;
});

/** Gives each asset's movements, oldest first. */
function chainsIn(db: Reader): (asset: Asset) => Chain {
  const chains = chainsByAsset(db.all('assetMovement'));
  return (asset) => (asset.lastMovementId && chains.get(asset.id)) || NEVER_MOVED;
}

const isOffTheBooks = ({ disposedAt, reversals }: Asset, { at }: Close): boolean =>
  (disposedAt !== null && disposedAt <= at) ||
  (reversals !== null && reversals.some((each) => each.disposedAt <= at && at < each.reversedAt));

const wasEverDisposed = ({ disposedAt, reversals }: Asset, { at }: Close): boolean =>
  (disposedAt !== null && disposedAt <= at) || (reversals !== null && reversals.some((each) => each.disposedAt <= at));

/** With no date of purchase and a move dated before its registration, it was there from before the books began. */
const isBroughtForward = ({ acquiredAt, createdAt }: Asset, first: AssetMovement): boolean =>
  acquiredAt === null && first.movedAt < createdAt && first.movedAt < first.createdAt;

// The earliest sign of an asset counts, because its purchase or first move may be dated before it was registered.
function isEntered(asset: Asset, chain: Chain, close: Close): boolean {
  const first = chain[0];
  const { date, at } = close;
  return (
    asset.createdAt <= at ||
    (asset.acquiredAt !== null && asset.acquiredAt <= date) ||
    (first !== undefined && (first.movedAt <= at || isBroughtForward(asset, first))) ||
    wasEverDisposed(asset, close)
  );
}

/** Where an asset was at a close. */
function placeAt(asset: Asset, chain: Chain, close: Close): string {
  for (const { movedAt, fromUnitId } of chain) if (movedAt > close.at) return fromUnitId;
  return asset.unitId;
}

export const LEDGER_COLUMNS = ['opening', 'added', 'movedIn', 'movedOut', 'disposed', 'reinstated', 'closing'] as const;
export type LedgerColumn = (typeof LEDGER_COLUMNS)[number];

/** Some assets, by count and by value. */
export interface Amount {
  count: number;
  cents: number;
}

type UnitLedger = Record<LedgerColumn, Amount>;

export const noAmount = (): Amount => ({ count: 0, cents: 0 });

export function addTo(amount: Amount, { valueCents }: Asset): void {
  amount.count += 1;
  amount.cents += valueCents ?? 0;
}

const emptyLedger = (): UnitLedger => ({
  opening: noAmount(),
  added: noAmount(),
  movedIn: noAmount(),
  movedOut: noAmount(),
  disposed: noAmount(),
  reinstated: noAmount(),
  closing: noAmount(),
});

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
  const ledgers = new Tallies(emptyLedger);
  const isWithin = (at: Instant | null) => at !== null && at > before.at && at <= end.at;
  for (const asset of db.all('asset')) {
    const chain = chainOf(asset);
    const enteredBefore = isEntered(asset, chain, before);
    if (!enteredBefore && !isEntered(asset, chain, end)) continue;
    if (!enteredBefore) addTo(ledgers.of(chain[0]?.fromUnitId ?? asset.unitId).added, asset);
    else if (!isOffTheBooks(asset, before)) addTo(ledgers.of(placeAt(asset, chain, before)).opening, asset);
    for (const { movedAt, fromUnitId, toUnitId } of chain) {
      if (!isWithin(movedAt)) continue;
      addTo(ledgers.of(fromUnitId).movedOut, asset);
      addTo(ledgers.of(toUnitId).movedIn, asset);
    }
    if (asset.reversals) {
      for (const { unitId, disposedAt, reversedAt } of asset.reversals) {
        if (isWithin(disposedAt)) addTo(ledgers.of(unitId).disposed, asset);
        if (isWithin(reversedAt)) addTo(ledgers.of(unitId).reinstated, asset);
      }
    }
    if (isWithin(asset.disposedAt)) addTo(ledgers.of(asset.unitId).disposed, asset);
    if (!isOffTheBooks(asset, end)) {
      const holder = placeAt(asset, chain, end);
      addTo(ledgers.of(holder).closing, asset);
      onHeld?.(asset, holder);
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
    const chain = chainOf(asset);
    if (isEntered(asset, chain, close) && !isOffTheBooks(asset, close))
      held.of(placeAt(asset, chain, close)).push(asset);
  }
  return held;
}

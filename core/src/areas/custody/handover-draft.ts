import { MANAGERS } from '../../records/roles';
import type { Actor, Reader } from '../../records/types';
import { compareText } from '../../values/text';
import type { Asset } from '../assets/model';
import type { Unit } from '../organisation/model';
import { seesUnit } from '../organisation/names';
import { assetsHeldBy, unitsHeadedBy } from './holdings';

export interface HandoverDraft {
  /** By tag. */
  assets: Asset[];
  /** How many of those chosen are disposed of, or another unit's. */
  unfit: number;
  /** The headships that can pass with it. */
  headOf: Unit[];
  /** Whether it can leave the giver with nothing, and so retire them. */
  mayRetire: boolean;
}

/** What a handover starts with: the chosen assets, or what the custodian `from` holds, everywhere or in one `unit`. */
export function handoverDraft(
  db: Reader,
  actor: Actor,
  chosenIds: readonly string[],
  { from, unit }: { from?: string; unit?: string },
): HandoverDraft {
  const isMeant = (unitId: string) => !unit || unitId === unit;
  const held = from ? assetsHeldBy(db, from) : [];
  const wanted = from
    ? held.filter(({ unitId }) => isMeant(unitId))
    : chosenIds.flatMap((id) => db.get('asset', id) ?? []);
  const assets = wanted
    .filter(({ status, unitId }) => status !== 'disposed' && seesUnit(actor, unitId))
    .sort((a, b) => compareText(a.tag, b.tag));
  const manages = !!from && MANAGERS.includes(actor.role);
  const headed = manages ? unitsHeadedBy(db, from) : [];
  const headOf = headed.filter(({ id }) => isMeant(id));
  return {
    assets,
    unfit: wanted.length - assets.length,
    headOf,
    mayRetire: manages && assets.length === held.length && headOf.length === headed.length,
  };
}

import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import type { Instant } from '../../values/dates';
import type { Asset, AssetMovement } from '../assets/model';
import { custodyChangesOf, headChangesOf } from './chains';
import type { CustodyChange, HeadChange } from './model';

/** The link of a chain that held at a time. The links may come in any order. */
function linkAt<Link extends { step: number; at: Instant }>(
  chain: readonly Link[] = [],
  at: Instant,
): Link | undefined {
  let found: Link | undefined;
  for (const link of chain) if (link.at <= at && link.step > (found?.step ?? 0)) found = link;
  return found;
}

/** Gives who answered for any asset at a time, from the unit that it was in then. */
export function holdersAt(db: Reader, at: Instant): (assetId: string, unitId: string) => string | null {
  const custody = groupBy(db.all('custodyChange'), ({ assetId }) => assetId);
  const heads = groupBy(db.all('headChange'), ({ unitId }) => unitId);
  return (assetId, unitId) =>
    linkAt(custody.get(assetId), at)?.toCustodianId ?? linkAt(heads.get(unitId), at)?.headId ?? null;
}

/** A moment at which someone else came to answer for an asset. */
export interface CustodyEvent {
  kind: 'custody';
  at: Instant;
  change: CustodyChange | HeadChange;
  holderId: string | null;
  /** The unit as whose head they did, where the asset had no custodian of its own. */
  headOfUnitId: string | null;
  /** The custodian of its own that it had until then. */
  formerId: string | null;
}

/** An asset's own changes of custodian, and the changes of head that it went through without one. */
export function custodyEvents(db: Reader, asset: Asset, movements: readonly AssetMovement[]): CustodyEvent[] {
  const changes = custodyChangesOf(db, asset.id);
  const unitAt = (at: Instant) => movements.find(({ movedAt }) => movedAt > at)?.fromUnitId ?? asset.unitId;
  const own = changes.map((change): CustodyEvent => {
    const { at, toCustodianId, fromCustodianId: formerId, movementId } = change;
    const unitId = movements.find(({ id }) => id === movementId)?.toUnitId ?? unitAt(at);
    const headId = toCustodianId ? null : (linkAt(headChangesOf(db, unitId), at)?.headId ?? null);
    return { kind: 'custody', at, change, holderId: toCustodianId ?? headId, headOfUnitId: headId && unitId, formerId };
  });
  const wasWithHead = ({ unitId, at }: HeadChange) =>
    at >= asset.createdAt &&
    at < (asset.disposedAt ?? '9') &&
    unitAt(at) === unitId &&
    !linkAt(changes, at)?.toCustodianId;
  const byHeads = [...new Set([asset.unitId, ...movements.map(({ fromUnitId }) => fromUnitId)])]
    .flatMap((unitId) => headChangesOf(db, unitId).filter(wasWithHead))
    .map((change): CustodyEvent => {
      const { at, headId, unitId } = change;
      return { kind: 'custody', at, change, holderId: headId, headOfUnitId: headId && unitId, formerId: null };
    });
  return [...own, ...byHeads];
}

import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import type { Asset } from '../assets/model';
import type { Unit } from '../organisation/model';
import { custodyChangesOf, headChangesOf } from './chains';

/** Who answers for an asset now: its own custodian, or else the head of its unit. */
export const holderOf = (db: Reader, asset: Asset): string | null =>
  asset.custodianId ?? db.get('unit', asset.unitId)?.headId ?? null;

export const headAt = (db: Reader, unitId: string, at: Instant): string | null =>
  headChangesOf(db, unitId).findLast((change) => change.at <= at)?.headId ?? null;

/** Who answered for an asset at a time when it was in this unit. */
export const holderAt = (db: Reader, assetId: string, unitId: string, at: Instant): string | null =>
  custodyChangesOf(db, assetId).findLast((change) => change.at <= at)?.toCustodianId ?? headAt(db, unitId, at);

export const unitsHeadedBy = (db: Reader, custodianId: string): Unit[] =>
  db.all('unit').filter(({ headId, archivedAt }) => headId === custodianId && !archivedAt);

/** All that someone answers for, in their own name or as a head. */
export const assetsHeldBy = (db: Reader, custodianId: string): Asset[] =>
  [
    ...db.find('asset', 'custodianId', custodianId),
    ...unitsHeadedBy(db, custodianId).flatMap(({ id }) =>
      db.find('asset', 'unitId', id).filter((asset) => !asset.custodianId),
    ),
  ].filter(({ status }) => status !== 'disposed');

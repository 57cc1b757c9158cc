import type { Reader } from '../../records/types';
import type { Asset } from '../assets/model';
import type { Unit } from '../organisation/model';

/** Who answers for an asset now: its own custodian, or else the head of its unit. Nobody does once it is disposed of. */
export const holderOf = (db: Reader, asset: Asset): string | null =>
  asset.status === 'disposed' ? null : (asset.custodianId ?? db.get('unit', asset.unitId)?.headId ?? null);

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

/** In a filter, it stands for what nobody answers for. */
export const NO_HOLDER = 'nobody';

import { query } from '../../records/query';
import type { Reader } from '../../records/types';
import type { CalendarDate } from '../../values/dates';
import { compareKeys, compareText } from '../../values/text';
import type { Asset } from '../assets/model';
import type { Equipment } from './model';
import { warrantyState } from './warranty';

export const equipmentOfAsset = (db: Reader, assetId: string): Equipment | undefined =>
  db.find('equipment', 'assetId', assetId)[0];

/** Equipment is retired by disposing of its asset. */
export const isRetired = (db: Reader, { assetId }: Equipment): boolean =>
  db.get('asset', assetId)?.status === 'disposed';

/** The first to end comes first. Those that were disposed of are among them, as telling takes the asset register. */
export const endingWarranties = (db: Reader, today: CalendarDate): Equipment[] =>
  db
    .all('equipment')
    .filter((each) => warrantyState(each, today) === 'expiring')
    .sort((a, b) => compareKeys(a.warrantyEnd ?? '', b.warrantyEnd ?? ''));

export const expiringWarranties = query((db, today: CalendarDate): Equipment[] =>
  endingWarranties(db, today).filter((each) => !isRetired(db, each)),
);

/** The assets of a unit that this equipment is linked to or could be. */
export const linkableAssets = (db: Reader, unitId: string, equipmentId: string): Asset[] =>
  db
    .find('asset', 'unitId', unitId)
    .filter((asset) => {
      const linked = equipmentOfAsset(db, asset.id);
      return linked ? linked.id === equipmentId : asset.status !== 'disposed';
    })
    .sort((a, b) => compareText(a.tag, b.tag));

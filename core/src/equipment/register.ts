import type { Asset } from '../assets/model';
import { plansOn } from '../preventive/occurrences';
import type { Reader } from '../records/types';
import type { CalendarDate } from '../values/dates';
import { compareKeys, compareText } from '../values/text';
import type { Equipment } from './model';
import { warrantyState } from './warranty';

export const equipmentOfAsset = (db: Reader, assetId: string): Equipment | undefined =>
  db.find('equipment', 'assetId', assetId)[0];

/** Equipment is retired by disposing of its asset. */
export const isRetired = (db: Reader, { assetId }: Equipment): boolean =>
  db.get('asset', assetId)?.status === 'disposed';

export const hasRunningPlan = (db: Reader, { id }: Equipment): boolean => plansOn(db, id).some(({ active }) => active);

// Disposal stops a machine's plans, so a running one spares Home from reading the asset register.
const isInService = (db: Reader, equipment: Equipment): boolean =>
  hasRunningPlan(db, equipment) || !isRetired(db, equipment);

/** The first to end comes first. */
export const expiringWarranties = (db: Reader, today: CalendarDate): Equipment[] =>
  db
    .all('equipment')
    .filter((each) => warrantyState(each, today) === 'expiring' && isInService(db, each))
    .sort((a, b) => compareKeys(a.warrantyEnd ?? '', b.warrantyEnd ?? ''));

/** The assets of a unit that this equipment is linked to or could be. */
export const linkableAssets = (db: Reader, unitId: string, equipmentId: string): Asset[] =>
  db
    .find('asset', 'unitId', unitId)
    .filter((asset) => {
      const linked = equipmentOfAsset(db, asset.id);
      return linked ? linked.id === equipmentId : asset.status !== 'disposed';
    })
    .sort((a, b) => compareText(a.tag, b.tag));

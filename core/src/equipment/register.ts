import type { Asset } from '../assets/model';
import type { Reader } from '../records/types';
import { oncePerList } from '../values/collections';
import type { CalendarDate } from '../values/dates';
import { byName, compareKeys, compareText, textSearch } from '../values/text';
import type { Equipment } from './model';
import { warrantyState } from './warranty';

export const searchEquipment = textSearch<Equipment>((each) => [each.name, each.serial, each.manufacturer]);

export const equipmentByName = oncePerList((equipment: readonly Equipment[]) => [...equipment].sort(byName));

export const equipmentOfAsset = (db: Reader, assetId: string): Equipment | undefined =>
  db.find('equipment', 'assetId', assetId)[0];

/** Equipment is retired by disposing of its asset. */
export const isRetired = (db: Reader, { assetId }: Equipment): boolean =>
  db.get('asset', assetId)?.status === 'disposed';

// Disposal stops a machine's plans, so a running one spares Home from reading the asset register.
const isInService = (db: Reader, equipment: Equipment): boolean =>
  db.find('preventivePlan', 'targetId', equipment.id).some(({ active }) => active) || !isRetired(db, equipment);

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

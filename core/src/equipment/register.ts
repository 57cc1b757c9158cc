import type { Reader } from '../records/types';
import { oncePerList } from '../values/collections';
import { byName, textSearch } from '../values/text';
import type { Equipment } from './model';

export const searchEquipment = textSearch<Equipment>((each) => [each.name, each.serial, each.manufacturer]);

export const equipmentByName = oncePerList((equipment: readonly Equipment[]) => [...equipment].sort(byName));

export const equipmentOfAsset = (db: Reader, assetId: string): Equipment | undefined =>
  db.find('equipment', 'assetId', assetId)[0];

/** Equipment is retired by disposing of its asset. */
export const isRetired = (db: Reader, { assetId }: Equipment): boolean =>
  db.get('asset', assetId)?.status === 'disposed';

import { coded } from '../../language/message';
import { paged, query } from '../../records/query';
import type { Reader } from '../../records/types';
import { countBy } from '../../values/collections';
import type { CalendarDate } from '../../values/dates';
import { byName } from '../../values/text';
import { textSearch } from '../../values/text-search';
import { wordsOfAsset } from '../assets/asset-search';
import type { Asset } from '../assets/model';
import { plansOn } from '../preventive/occurrences';
import { isRetired } from './lookups';
import type { Equipment } from './model';
import { warrantyState } from './warranty';

export const EQUIPMENT_GROUP_NAMES = {
  inService: coded('equipmentGroup.inService', 'In service'),
  unplanned: coded('equipmentGroup.unplanned', 'No plan'),
  expiring: coded('equipmentGroup.expiring', 'Warranty expiring'),
  valid: coded('equipmentGroup.valid', 'Under warranty'),
  expired: coded('equipmentGroup.expired', 'Warranty expired'),
  disposed: coded('equipmentGroup.disposed', 'Disposed'),
} as const;

export interface ListedEquipment {
  id: string;
  equipment: Equipment;
  asset: Asset | undefined;
  /** Its asset's. */
  tag: string | undefined;
  /** Those of `EQUIPMENT_GROUP_NAMES` that it is in. */
  groups: string[];
}

export const equipmentByName = query((db): readonly Equipment[] => [...db.all('equipment')].sort(byName));

function groupsOf(db: Reader, equipment: Equipment, today: CalendarDate): string[] {
  if (isRetired(db, equipment)) return ['disposed'];
  const groups = ['inService', warrantyState(equipment, today)];
  return plansOn(db, equipment.id).some(({ active }) => active) ? groups : [...groups, 'unplanned'];
}

export const listEquipment = query((db, today: CalendarDate): ListedEquipment[] =>
  equipmentByName(db).map((equipment) => ({
    id: equipment.id,
    equipment,
    asset: db.get('asset', equipment.assetId),
    tag: db.get('asset', equipment.assetId)?.tag,
    groups: groupsOf(db, equipment, today),
  })),
);

export const searchEquipment = textSearch<ListedEquipment>(({ equipment, asset }) => [
  equipment.name,
  ...(asset ? wordsOfAsset(asset) : []),
  equipment.serial,
  equipment.manufacturer,
]);

/** One group of the equipment that a search and a unit leave, and how many of those each group has. */
export const equipmentList = query(
  (db, words: string, { unit, group }: { unit?: string; group: string }, today: CalendarDate) => {
    const listed = listEquipment(db, today);
    const found = searchEquipment(listed, words).filter(({ equipment }) => !unit || equipment.unitId === unit);
    return {
      isEmpty: listed.length === 0,
      counts: countBy(
        found.flatMap(({ groups }) => groups),
        String,
      ),
      shown: paged(found.filter(({ groups }) => groups.includes(group))),
    };
  },
);

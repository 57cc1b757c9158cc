import { coded } from '../language/message';
import { plansOn } from '../preventive/occurrences';
import type { Reader } from '../records/types';
import { oncePerList } from '../values/collections';
import type { CalendarDate } from '../values/dates';
import { byName, textSearch } from '../values/text';
import type { Equipment } from './model';
import { isRetired } from './register';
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
  /** Its asset's. */
  tag: string | undefined;
  /** Those of `EQUIPMENT_GROUP_NAMES` that it is in. */
  groups: string[];
}

const sortedByName = oncePerList((equipment: readonly Equipment[]) => [...equipment].sort(byName));

function groupsOf(db: Reader, equipment: Equipment, today: CalendarDate): string[] {
  if (isRetired(db, equipment)) return ['disposed'];
  const groups = ['inService', warrantyState(equipment, today)];
  return plansOn(db, equipment.id).some(({ active }) => active) ? groups : [...groups, 'unplanned'];
}

export const listEquipment = (db: Reader, { today }: { today: CalendarDate }): ListedEquipment[] =>
  sortedByName(db.all('equipment')).map((equipment) => ({
    id: equipment.id,
    equipment,
    tag: db.get('asset', equipment.assetId)?.tag,
    groups: groupsOf(db, equipment, today),
  }));

export const searchEquipment = textSearch<ListedEquipment>(({ equipment, tag }) => [
  equipment.name,
  tag,
  equipment.serial,
  equipment.manufacturer,
]);

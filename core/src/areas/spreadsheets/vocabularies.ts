import { ASSET_COLUMNS, BUDGET_COLUMNS, PEOPLE_COLUMNS } from './headings';
import { EQUIPMENT_COLUMNS, VEHICLE_COLUMNS } from './machine-headings';

export const VOCABULARIES = {
  assets: ASSET_COLUMNS,
  equipment: EQUIPMENT_COLUMNS,
  vehicles: VEHICLE_COLUMNS,
  budget: BUDGET_COLUMNS,
  people: PEOPLE_COLUMNS,
};
export type SheetKind = keyof typeof VOCABULARIES;

import type { HomePart } from '../../types/home';

export function useEquipmentHome(): HomePart {
  return {};
}

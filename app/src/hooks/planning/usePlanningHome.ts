import type { HomePart } from '../../types/home';

export function usePlanningHome(): HomePart {
  return {};
}

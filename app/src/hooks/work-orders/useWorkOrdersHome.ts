import type { HomePart } from '../../types/home';

export function useWorkOrdersHome(): HomePart {
  return {};
}

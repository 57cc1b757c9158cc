import type { HomePart } from '../../types/home';

export function useFleetHome(): HomePart {
  return {};
}

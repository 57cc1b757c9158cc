import type { HomePart } from '../../types/home';

export function usePreventiveHome(): HomePart {
  return {};
}

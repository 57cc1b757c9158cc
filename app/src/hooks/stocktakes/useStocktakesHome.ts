import type { HomePart } from '../../types/home';

export function useStocktakesHome(): HomePart {
  return {};
}

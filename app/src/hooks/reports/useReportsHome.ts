import type { HomePart } from '../../types/home';

export function useReportsHome(): HomePart {
  return {};
}

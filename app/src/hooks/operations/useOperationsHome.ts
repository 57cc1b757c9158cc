import type { HomePart } from '../../types/home';

export function useOperationsHome(): HomePart {
  return {};
}

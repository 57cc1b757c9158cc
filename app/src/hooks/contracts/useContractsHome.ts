import type { HomePart } from '../../types/home';

export function useContractsHome(): HomePart {
  return {};
}

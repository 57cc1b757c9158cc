import { SEARCH_KINDS, t, type Role, type SearchKind } from '@fmm/core';
import type { SearchWays } from '../types/search';
import { mayOpen } from './route';
import { routes, type Routes } from './routes';

/* eslint-disable no-restricted-syntax -- the names of routes */
const SCREENS: Record<SearchKind, [record: keyof Routes, list?: keyof Routes]> = {
  unit: ['Unit', 'Units'],
  custodian: ['Custodian', 'Custodians'],
  user: ['User', 'Users'],
  equipment: ['Equipment', 'EquipmentList'],
  vehicle: ['Vehicle', 'Fleet'],
  asset: ['Asset', 'Assets'],
  contract: ['Contract', 'Contracts'],
  workOrder: ['WorkOrder', 'WorkOrders'],
  preventivePlan: ['Plan', 'Plans'],
  transfer: ['Transfer', 'Transfers'],
  moveRequest: ['Request', 'Requests'],
  handover: ['Handover', 'Handovers'],
  writeOff: ['WriteOff', 'WriteOffs'],
  stocktake: ['Stocktake'],
};
/* eslint-enable no-restricted-syntax */

export function searchWays(role: Role, go: (screen: keyof Routes, params: object) => void): SearchWays {
  return {
    kinds: SEARCH_KINDS.filter((kind) => mayOpen(role, routes[SCREENS[kind][0]])),
    open: ({ kind, id }) => go(SCREENS[kind][0], { id }),
    listOf(kind) {
      const [, list] = SCREENS[kind];
      if (!list || !mayOpen(role, routes[list])) return undefined;
      return { title: t(routes[list].title), open: (q) => go(list, { q }) };
    },
  };
}

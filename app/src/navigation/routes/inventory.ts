import { entityName, MAINTAINERS, phrase, ROLES, seesCounts } from '@fmm/core';
import { LabelsScreen } from '../../screens/labels/LabelsScreen';
import { CampaignScreen } from '../../screens/stocktakes/CampaignScreen';
import { StocktakeListScreen } from '../../screens/stocktakes/StocktakeListScreen';
import { StocktakeScanScreen } from '../../screens/stocktakes/StocktakeScanScreen';
import { StocktakeScreen } from '../../screens/stocktakes/StocktakeScreen';
import type { RouteTable } from '../route';

export type InventoryRoutes = {
  /** `selection` is a key from `handOff`. */
  Labels: { selection?: string; asset?: string; unit?: string } | undefined;
  Campaign: { id: string; show?: string };
  Stocktakes: { unit?: string } | undefined;
  Stocktake: { id: string; show?: string };
  StocktakeScan: { id: string };
};

const roles = ROLES.filter((role) => seesCounts({ role }));

export const inventoryRoutes: RouteTable<InventoryRoutes> = {
  Labels: { path: 'labels', title: phrase('Labels'), screen: () => LabelsScreen },
  Campaign: { path: 'campaigns/:id', title: entityName('campaign'), screen: () => CampaignScreen, roles },
  Stocktakes: { path: 'counts', title: phrase('Counts'), screen: () => StocktakeListScreen, roles },
  Stocktake: { path: 'counts/:id', title: entityName('stocktake'), screen: () => StocktakeScreen, roles },
  StocktakeScan: {
    path: 'counts/:id/scan',
    title: phrase('Counting'),
    screen: () => StocktakeScanScreen,
    roles: MAINTAINERS,
  },
};

import { MAINTAINERS } from '@fmm/core';
import { AssetFormScreen } from '../../screens/assets/AssetFormScreen';
import { AssetListScreen } from '../../screens/assets/AssetListScreen';
import { AssetScreen } from '../../screens/assets/AssetScreen';
import { ScanScreen } from '../../screens/assets/ScanScreen';
import type { PaneParams, RouteTable } from '../route';

export type AssetRoutes = {
  Assets: (PaneParams & { status?: string; unit?: string }) | undefined;
  Asset: { id: string };
  AssetForm: { id?: string } | undefined;
  Scan: undefined;
};

export const assetRoutes: RouteTable<AssetRoutes> = {
  Assets: { path: 'assets', title: 'Assets', screen: AssetListScreen },
  Asset: { path: 'assets/:id', title: 'Asset', screen: AssetScreen },
  AssetForm: { path: 'assets/form', title: 'Asset form', screen: AssetFormScreen, roles: MAINTAINERS },
  Scan: { path: 'scan', title: 'Scan', screen: ScanScreen },
};

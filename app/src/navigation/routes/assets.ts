import { MAINTAINERS, phrase, type RegisterFilters } from '@fmm/core';
import { AssetFormScreen } from '../../screens/assets/AssetFormScreen';
import { AssetListScreen } from '../../screens/assets/AssetListScreen';
import { AssetScreen } from '../../screens/assets/AssetScreen';
import { ScanScreen } from '../../screens/assets/ScanScreen';
import { TransferRecallScreen, TransferReceiptScreen } from '../../screens/transfers/TransferAnswerScreen';
import { TransferFormScreen } from '../../screens/transfers/TransferFormScreen';
import { TransferListScreen } from '../../screens/transfers/TransferListScreen';
import { TransferScreen } from '../../screens/transfers/TransferScreen';
import type { PaneParams, RouteTable } from '../route';

export type AssetRoutes = {
  Assets: (PaneParams & RegisterFilters) | undefined;
  Asset: { id: string };
  /** `tag`, `unit` and `room` start a new asset off. Once saved it opens, unless the person is to go `back`. */
  AssetForm: { id?: string; tag?: string; unit?: string; room?: string; then?: 'back' } | undefined;
  Scan: undefined;
  Transfers: (PaneParams & { view?: string }) | undefined;
  Transfer: { id: string };
  /** With `ask` it makes a request, and with `request` it approves that one. */
  TransferForm: { selection?: string; from?: string; start?: 'everything'; ask?: 'yes'; request?: string } | undefined;
  Move: undefined;
  TransferReceipt: { id: string };
  TransferRecall: { id: string };
};

export const assetRoutes: RouteTable<AssetRoutes> = {
  Assets: { path: 'assets', title: phrase('Assets'), screen: () => AssetListScreen },
  Asset: { path: 'assets/:id', title: phrase('Asset'), screen: () => AssetScreen },
  AssetForm: { path: 'assets/form', title: phrase('Asset form'), screen: () => AssetFormScreen, roles: MAINTAINERS },
  Scan: { path: 'scan', title: phrase('Scan'), screen: () => ScanScreen },
  Transfers: { path: 'transfers', title: phrase('Transfers'), screen: () => TransferListScreen },
  Transfer: { path: 'transfers/:id', title: phrase('Transfer'), screen: () => TransferScreen },
  TransferForm: {
    path: 'transfers/form',
    title: phrase('Move assets'),
    screen: () => TransferFormScreen,
    roles: MAINTAINERS,
  },
  Move: { path: 'move', title: phrase('Move assets'), screen: () => TransferFormScreen, roles: MAINTAINERS },
  TransferReceipt: {
    path: 'transfers/:id/receive',
    title: phrase('Receive'),
    screen: () => TransferReceiptScreen,
    roles: MAINTAINERS,
  },
  TransferRecall: {
    path: 'transfers/:id/recall',
    title: phrase('Recall'),
    screen: () => TransferRecallScreen,
    roles: MAINTAINERS,
  },
};

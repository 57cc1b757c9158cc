import { MANAGERS, OFFICE, phrase } from '@fmm/core';
import { OwnFieldsScreen } from '../../screens/assets/OwnFieldsScreen';
import { WriteOffListScreen } from '../../screens/write-offs/WriteOffListScreen';
import { WriteOffScreen } from '../../screens/write-offs/WriteOffScreen';
import type { PaneParams, RouteTable } from '../route';

export type RegisterRoutes = {
  OwnFields: undefined;
  WriteOffs: PaneParams | undefined;
  WriteOff: { id: string };
};

export const registerRoutes: RouteTable<RegisterRoutes> = {
  OwnFields: { path: 'assets/fields', title: phrase('Own fields'), screen: () => OwnFieldsScreen, roles: MANAGERS },
  WriteOffs: { path: 'write-offs', title: phrase('Write-offs'), screen: () => WriteOffListScreen, roles: OFFICE },
  WriteOff: { path: 'write-offs/:id', title: phrase('Write-off'), screen: () => WriteOffScreen, roles: OFFICE },
};

import { MANAGERS, phrase, type ImportKind } from '@fmm/core';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import type { RouteTable } from '../route';

export type ImportRoutes = { Import: { kind: ImportKind } };

export const importRoutes: RouteTable<ImportRoutes> = {
  Import: { path: 'import/:kind', title: phrase('Import'), screen: () => ImportScreen, roles: MANAGERS },
};

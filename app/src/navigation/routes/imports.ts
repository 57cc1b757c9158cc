import { MANAGERS, phrase, type ImportKind } from '@fmm/core';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import { PastImportsScreen } from '../../screens/imports/PastImportsScreen';
import { UndoImportScreen } from '../../screens/imports/UndoImportScreen';
import type { RouteTable } from '../route';

export type ImportRoutes = { Import: { kind: ImportKind }; PastImports: undefined; UndoImport: { number: string } };

export const importRoutes: RouteTable<ImportRoutes> = {
  Import: { path: 'import/:kind', title: phrase('Import'), screen: () => ImportScreen, roles: MANAGERS },
  PastImports: {
    path: 'past-imports',
    title: phrase('Past imports'),
    screen: () => PastImportsScreen,
    roles: MANAGERS,
  },
  UndoImport: {
    path: 'past-imports/:number',
    title: phrase('Undo an import'),
    screen: () => UndoImportScreen,
    roles: MANAGERS,
  },
};

import { entityName, MAINTAINERS, phrase } from '@fmm/core';
import { CustodianListScreen } from '../../screens/custody/CustodianListScreen';
import { CustodianScreen } from '../../screens/custody/CustodianScreen';
import { HandoverFormScreen } from '../../screens/custody/HandoverFormScreen';
import { HandoverListScreen } from '../../screens/custody/HandoverListScreen';
import { HandoverScreen } from '../../screens/custody/HandoverScreen';
import type { PaneParams, RouteTable } from '../route';

export type CustodyRoutes = {
  Custodians: PaneParams | undefined;
  Custodian: { id: string };
  Handovers: PaneParams | undefined;
  Handover: { id: string };
  /** For a `selection` from `handOff`, or for what the custodian `from` holds, everywhere or in one `unit`. */
  HandoverForm: { selection?: string; from?: string; unit?: string } | undefined;
};

export const custodyRoutes: RouteTable<CustodyRoutes> = {
  Custodians: { path: 'custodians', title: phrase('Custodians'), screen: () => CustodianListScreen },
  Custodian: { path: 'custodians/:id', title: entityName('custodian'), screen: () => CustodianScreen },
  Handovers: { path: 'handovers', title: phrase('Handovers'), screen: () => HandoverListScreen },
  Handover: { path: 'handovers/:id', title: entityName('handover'), screen: () => HandoverScreen },
  HandoverForm: {
    path: 'handovers/form',
    title: phrase('New handover'),
    screen: () => HandoverFormScreen,
    roles: MAINTAINERS,
  },
};

import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { RouteTable } from '../route';

export type OrganisationRoutes = {
  Settings: undefined;
};

export const organisationRoutes: RouteTable<OrganisationRoutes> = {
  Settings: { path: 'settings', title: 'Settings', screen: SettingsScreen },
};

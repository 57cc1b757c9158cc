import { ADMINS, phrase } from '@fmm/core';
import { AuditScreen } from '../../screens/organisation/AuditScreen';
import { InviteListScreen } from '../../screens/organisation/InviteListScreen';
import { SupportInboxScreen } from '../../screens/organisation/SupportInboxScreen';
import { UnitListScreen } from '../../screens/organisation/UnitListScreen';
import { UnitScreen } from '../../screens/organisation/UnitScreen';
import { UserFormScreen } from '../../screens/organisation/UserFormScreen';
import { UserListScreen } from '../../screens/organisation/UserListScreen';
import { UserScreen } from '../../screens/organisation/UserScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { PaneParams, RouteTable } from '../route';

export type OrganisationRoutes = {
  Settings: undefined;
  Users: PaneParams | undefined;
  User: { id: string };
  UserForm: { id?: string } | undefined;
  InviteList: undefined;
  Units: PaneParams | undefined;
  Unit: { id: string };
  Audit: { userId?: string; entity?: string; entityId?: string; from?: string; to?: string } | undefined;
  SupportInbox: undefined;
};

export const organisationRoutes: RouteTable<OrganisationRoutes> = {
  Settings: { path: 'settings', title: phrase('Settings'), screen: () => SettingsScreen },
  Users: { path: 'users', title: phrase('Users and roles'), screen: () => UserListScreen, roles: ADMINS },
  User: { path: 'users/:id', title: phrase('User'), screen: () => UserScreen, roles: ADMINS },
  UserForm: { path: 'users/form', title: phrase('User form'), screen: () => UserFormScreen, roles: ADMINS },
  InviteList: { path: 'users/invite', title: phrase('Invite a list'), screen: () => InviteListScreen, roles: ADMINS },
  Units: { path: 'units', title: phrase('Units'), screen: () => UnitListScreen },
  Unit: { path: 'units/:id', title: phrase('Unit'), screen: () => UnitScreen },
  Audit: { path: 'audit-log', title: phrase('Audit log'), screen: () => AuditScreen, roles: ADMINS },
  SupportInbox: {
    path: 'support-messages',
    title: phrase('Support messages'),
    screen: () => SupportInboxScreen,
    roles: ADMINS,
  },
};

import type { Message, Role } from '@fmm/core';
import type { ReactNode } from 'react';

export interface RouteEntry<Params> {
  /** Its URL. Parameters that the path doesn't name go in the query, so all of them are text. */
  path: string;
  title: Message;
  /** A function, so that the screen's code is evaluated only when it is first opened. */
  screen: () => (props: { route: { params: Params } }) => ReactNode;
  /** Who may open it. Without this, everyone. */
  roles?: readonly Role[];
}

export const mayOpen = (role: Role, { roles }: Pick<RouteEntry<never>, 'roles'>): boolean =>
  !roles || roles.includes(role);

export type RouteTable<Area> = { [Name in keyof Area]: RouteEntry<Area[Name]> };

/** What a list that can show a record beside itself keeps in its URL. */
export interface PaneParams {
  open?: string;
}

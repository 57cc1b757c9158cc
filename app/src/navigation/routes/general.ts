import { phrase } from '@fmm/core';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { NeedsAttentionScreen } from '../../screens/sync/NeedsAttentionScreen';
import { UnknownScreen } from '../../screens/home/UnknownScreen';
import type { RouteTable } from '../route';

export type GeneralRoutes = {
  Home: undefined;
  NeedsAttention: undefined;
  Unknown: undefined;
};

export const generalRoutes: RouteTable<GeneralRoutes> = {
  Home: { path: '', title: phrase('Home'), screen: () => HomeScreen },
  NeedsAttention: { path: 'needs-attention', title: phrase('Needs attention'), screen: () => NeedsAttentionScreen },
  Unknown: { path: '*', title: phrase('Page not found'), screen: () => UnknownScreen },
};

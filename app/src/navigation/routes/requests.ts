import { phrase } from '@fmm/core';
import { RequestListScreen } from '../../screens/requests/RequestListScreen';
import { RequestScreen } from '../../screens/requests/RequestScreen';
import type { PaneParams, RouteTable } from '../route';

export type RequestRoutes = {
  Requests: (PaneParams & { status?: string }) | undefined;
  Request: { id: string };
};

export const requestRoutes: RouteTable<RequestRoutes> = {
  Requests: { path: 'requests', title: phrase('Requests'), screen: () => RequestListScreen },
  Request: { path: 'requests/:id', title: phrase('Request'), screen: () => RequestScreen },
};

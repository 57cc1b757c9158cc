import type { FeedScope, FeedStatus } from '@fmm/core';
import { api, connection, post } from './api';

export const feedStatus = (): Promise<FeedStatus> => api({ url: '/calendar/feed' });

/** Gives the new feed's address, which the server can't tell again. Any earlier one stops working. */
export async function makeFeed(scope: FeedScope): Promise<string> {
  const { path } = await post<{ path: string }>('/calendar/feed', { scope });
  return connection.server + path;
}

export const revokeFeed = (): Promise<unknown> => post('/calendar/feed/revoke');

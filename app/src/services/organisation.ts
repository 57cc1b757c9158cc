import type { AuditPage } from '@fmm/core';
import { api, connection, post } from './api';

export interface AuditFilter {
  userId?: string;
  entity?: string;
  /** Its comments, costs and other parts come with it. */
  entityId?: string;
  from?: string;
  to?: string;
}

export const fetchAudit = ({ entityId, ...filter }: AuditFilter, cursor: string | undefined): Promise<AuditPage> =>
  api({ url: '/audit', params: { ...filter, historyOf: entityId, cursor } });

export const eraseAccount = (userId: string): Promise<unknown> => post(`/users/${userId}/erase`);

/** From which the whole organisation can be downloaded, for a minute. */
export const exportAddress = async (): Promise<string> =>
  connection.server + (await post<{ path: string }>('/exports')).path;

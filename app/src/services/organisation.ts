import type { AuditPage } from '@fmm/core';
import { api, post } from './api';

export interface AuditFilter {
  userId?: string;
  entity?: string;
  entityId?: string;
  from?: string;
  to?: string;
}

export const fetchAudit = (filter: AuditFilter, cursor: string | undefined): Promise<AuditPage> =>
  api({ url: '/audit', params: { ...filter, cursor } });

export const eraseAccount = (userId: string): Promise<unknown> => post(`/users/${userId}/erase`);

import type { InvitationMail, InvitationReport, MadeLink, MemberAccess, SessionSummary, SheetOptions } from '@fmm/core';
import { api, post } from './api';
import type { LocalFile } from './files/pick';
import { sendSheet } from './spreadsheets';

export const fetchInvitationMail = (): Promise<InvitationMail> => api({ url: '/invitations/mail' });
export const fetchAccess = (userId: string): Promise<MemberAccess> => api({ url: `/users/${userId}/access` });
export const makeSignInLink = (userId: string): Promise<MadeLink> => post(`/users/${userId}/link`);
export const fetchOwnSessions = (): Promise<{ sessions: SessionSummary[] }> => api({ url: '/auth/sessions' });

/** Without a user, the caller's own. */
export const endSessions = (ids: string[], userId?: string): Promise<unknown> =>
  post(`${userId ? `/users/${userId}` : '/auth'}/sessions/end`, { ids });

export const inviteList = (file: LocalFile, options: SheetOptions): Promise<InvitationReport> =>
  sendSheet('/imports/people', file, options);

import { spokenLanguage, type Membership, type ServerInfo, type SessionUser, type SignInReply } from '@fmm/core';
import { Platform } from 'react-native';
import { api, bearer, post } from './api';
import { onSecretChange, readSecret, writeSecret } from './secrets';

const SESSION = 'session';

export interface Session {
  server: string;
  token: string;
  user: Pick<SessionUser, 'id' | 'orgId' | 'role' | 'email'>;
}

export async function readSession(): Promise<Session | null> {
  return JSON.parse((await readSecret(SESSION)) ?? 'null') as Session | null;
}

export const writeSession = (session: Session | null): Promise<void> =>
  writeSecret(SESSION, session && JSON.stringify(session));
export const onSessionChangeElsewhere = (listener: () => void): (() => void) => onSecretChange(SESSION, listener);

export const fetchServerInfo = (server: string): Promise<ServerInfo> => api({ baseURL: server, url: '/auth/options' });
export const fetchMembership = (): Promise<Membership> => api({ url: '/auth/me' });
export const createOrganisation = (details: object): Promise<Membership> =>
  post('/organisations', { ...details, language: spokenLanguage().tag });
export const joinOrganisation = (orgId: string): Promise<Membership> => post('/auth/join', { orgId });
export const eraseOwnAccount = (): Promise<unknown> => post('/auth/erase');

export const joinWithCode = ({ server, token }: Session, code: string): Promise<Membership> =>
  api({
    method: 'post',
    baseURL: server,
    url: '/auth/join',
    data: { code },
    headers: bearer(token),
  });

export const askForLink = (server: string, email: string): Promise<unknown> =>
  api({ method: 'post', baseURL: server, url: '/auth/mail-link', data: { email } });

// The list of sessions names each device from this. A browser sends its own.
const headers = Platform.select({
  android: { 'user-agent': 'App/1 (Android)' },
  ios: { 'user-agent': 'App/1 (iPhone)' },
});

export const signInWithToken = (
  server: string,
  data: { idToken: string; nonceSecret?: string },
): Promise<SignInReply> => api({ method: 'post', baseURL: server, url: '/auth/google', data, headers });

export const signInWithCode = (server: string, code: string): Promise<SignInReply> =>
  api({ method: 'post', baseURL: server, url: '/auth/link', data: { code }, headers });

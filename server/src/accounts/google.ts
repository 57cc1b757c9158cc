import { coded, emailKey } from '@fmm/core';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { HttpError, unauthorised } from '../http/errors';
import type { Settings } from '../settings';
import { hashOf } from './secrets';

export interface Identity {
  subject: string;
  /** Verified, and in lower case. */
  email: string;
  /** Whether the address is this person's today. For one that Google doesn't host, it knows only that it once was. */
  vouched: boolean;
  displayName: string | undefined;
}

export type Identify = (idToken: string, nonceSecret?: string) => Promise<Identity>;

const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];
const REFUSED = coded('google.refused', 'Google did not confirm this sign-in. Please try again.');

export function googleIdentifier({ googleClientIds, googleJwksUrl }: Settings): Identify {
  const keys = createRemoteJWKSet(new URL(googleJwksUrl));
  const keyFor: Parameters<typeof jwtVerify>[1] & object = (header, token) =>
    keys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new HttpError(
        503,
        'google_unreachable',
        coded('google.unreachable', "The server can't reach Google just now. Please try again."),
      );
    });

  return async (idToken, nonceSecret) => {
    if (googleClientIds.length === 0)
      throw unauthorised(coded('google.notSetUp', 'Google sign-in is not set up on this server'));
    const checks = { issuer: ISSUERS, audience: googleClientIds, algorithms: ['RS256'], requiredClaims: ['exp'] };
    const { payload } = await jwtVerify(idToken, keyFor, checks).catch((error: unknown) => {
      throw error instanceof HttpError ? error : unauthorised(REFUSED);
    });
    const { sub, email, email_verified: verified, name, nonce, hd } = payload;
    if (!sub || typeof email !== 'string') throw unauthorised(REFUSED);
    if (verified !== true)
      throw unauthorised(coded('google.unverified', 'Google has not verified the e-mail address of this account'));
    // Another app on the phone could catch the token on its way back, but not the secret behind its nonce.
    if (nonce !== undefined && (!nonceSecret || hashOf(nonceSecret) !== nonce)) throw unauthorised(REFUSED);
    const displayName = typeof name === 'string' ? [...name.trim()].slice(0, 60).join('') : '';
    const address = emailKey(email);
    const vouched = address.endsWith('@gmail.com') || (typeof hd === 'string' && hd !== '');
    return { subject: sub, email: address, vouched, displayName: displayName || undefined };
  };
}

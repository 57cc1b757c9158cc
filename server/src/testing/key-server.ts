import { exportJWK, generateKeyPair, SignJWT, type CryptoKey, type JWTPayload } from 'jose';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export const TEST_CLIENT_ID = 'test-client';

/** Plays Google's part: it publishes a signing key and issues ID tokens. */
export async function startKeyServer() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'test', alg: 'RS256' }];
  const server = createServer((_, response) =>
    response.setHeader('content-type', 'application/json').end(JSON.stringify({ keys })),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    env: {
      GOOGLE_CLIENT_IDS: `other-client, ${TEST_CLIENT_ID}`,
      GOOGLE_JWKS_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    },
    idToken(email: string, claims: JWTPayload = {}, key: CryptoKey = privateKey): Promise<string> {
      const standard = {
        iss: 'https://accounts.google.com',
        aud: TEST_CLIENT_ID,
        sub: `sub-${email}`,
        hd: email.split('@')[1],
        exp: Math.floor(Date.now() / 1000) + 3600,
      };
      return new SignJWT({ ...standard, email, email_verified: true, name: 'Test Person', ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'test' })
        .sign(key);
    },
    stop: () => void server.close().closeAllConnections(),
  };
}

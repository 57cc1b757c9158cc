import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { Session } from './accounts';
import { api, ApiError, bearer } from './api';
import { readPreference, writePreference } from './preferences';

const OWED = 'signOuts';
const RETRY_MS = 30_000;

/** The hash can end the session but not use it, so nothing that signs in stays on the device. */
interface SignOut {
  server: string;
  tokenHash: string;
}

const readOwed = async (): Promise<SignOut[]> => (await readPreference<SignOut[]>(OWED)) ?? [];

/** Tells servers of this device's sign-outs, and keeps trying for those that can't be reached. */
export class SignOuts {
  private retry: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  async add({ server, token }: Session): Promise<void> {
    try {
      const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
      await writePreference(OWED, [...(await readOwed()), { server, tokenHash }]);
      void this.send();
    } catch {
      // A page served without HTTPS can't hash, and a full device can't note it. The server may still be there.
      const headers = bearer(token);
      void api({ method: 'post', baseURL: server, url: '/auth/logout', headers }).catch(() => undefined);
    }
  }

  async send(): Promise<void> {
    for (const { server, tokenHash } of await readOwed()) {
      try {
        await api({ method: 'post', baseURL: server, url: '/auth/revoke', data: { tokenHash } });
        await writePreference(
          OWED,
          (await readOwed()).filter((each) => each.tokenHash !== tokenHash),
        );
      } catch (error) {
        clearTimeout(this.retry);
        if (error instanceof ApiError && !this.stopped) this.retry = setTimeout(() => void this.send(), RETRY_MS);
      }
    }
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }
}

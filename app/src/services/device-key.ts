import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { readSecret, writeSecret } from './secrets';
import type { Cipher } from './sync/async-storage-texts';

const NAME = 'device-key';
let loading: Promise<{ hex: string; key: AESEncryptionKey }> | undefined;

async function load() {
  const stored = await readSecret(NAME);
  if (stored) return { hex: stored, key: await AESEncryptionKey.import(stored, 'hex') };
  const key = await AESEncryptionKey.generate();
  const hex = await key.encoded('hex');
  await writeSecret(NAME, hex);
  return { hex, key };
}

/** The key of everything that a phone stores. It is made on first use and kept in the secure store. */
export const deviceKey = () =>
  (loading ??= load().catch((error: unknown) => {
    // The secure store refuses while the phone is locked, and must be asked again.
    loading = undefined;
    throw error;
  }));

export const seal = async (bytes: Uint8Array): Promise<AESSealedData> =>
  aesEncryptAsync(bytes, (await deviceKey()).key);

/** Takes what `combined()` gave. The library's types also allow base64, but Android takes only bytes. */
export const unseal = async (sealed: Uint8Array): Promise<Uint8Array> =>
  aesDecryptAsync(AESSealedData.fromCombined(sealed), (await deviceKey()).key);

export const cipher: Cipher = {
  lock: async (text) => (await seal(new TextEncoder().encode(text))).combined('base64'),
  unlock: async (text) => new TextDecoder().decode(await unseal(toByteArray(text))),
};

import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { readSecret, writeSecret } from './secrets';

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
export const deviceKey = () => (loading ??= load());

export const seal = async (bytes: Uint8Array): Promise<AESSealedData> =>
  aesEncryptAsync(bytes, (await deviceKey()).key);

/** Takes what `combined()` gave, as bytes or base64. */
export const unseal = async (sealed: Uint8Array | string): Promise<Uint8Array> =>
  aesDecryptAsync(AESSealedData.fromCombined(sealed), (await deviceKey()).key);

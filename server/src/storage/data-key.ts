import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, sep } from 'node:path';
import { SetupError, type Settings } from '../settings';

/** Reads the encryption key. A new one is made only while there is no data that another key locks. */
export function loadDataKey({ keyFile, dataDir }: Settings, installationIsEmpty: boolean): Buffer {
  if (keyFile.startsWith(dataDir + sep)) {
    throw new SetupError('DATA_KEY_FILE must lie outside DATA_DIR, or a copy of the data would carry its own key.');
  }
  if (!existsSync(keyFile)) {
    if (!installationIsEmpty) {
      throw new SetupError(`The encryption key ${keyFile} is missing. Put your copy there, or set DATA_KEY_FILE.`);
    }
    mkdirSync(dirname(keyFile), { recursive: true, mode: 0o700 });
    writeFileSync(keyFile, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flag: 'wx', flush: true });
  }
  const hex = readFileSync(keyFile, 'utf8').trim();
  if (!/^[0-9a-f]{64}$/i.test(hex))
    throw new SetupError(`${keyFile} is not a key: it must hold 64 hexadecimal digits.`);
  return Buffer.from(hex, 'hex');
}

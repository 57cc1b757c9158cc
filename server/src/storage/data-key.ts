import { createHmac, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { SetupError, type Settings } from '../settings';

/** Tells keys apart without giving anything of them away. */
export const fingerprintOf = (key: Buffer): string =>
  createHmac('sha256', key).update('fingerprint').digest('hex').slice(0, 16);

export const wrongKey = ({ keyFile }: Settings): SetupError =>
  new SetupError(
    `The encryption key ${keyFile} does not open this installation. Point DATA_KEY_FILE at the key that it was made with. Nothing was changed.`,
  );

const fingerprintFile = ({ dataDir }: Settings): string => join(dataDir, 'key-fingerprint');

function readKey(keyFile: string): Buffer {
  const hex = readFileSync(keyFile, 'utf8').trim();
  if (!/^[0-9a-f]{64}$/i.test(hex))
    throw new SetupError(`${keyFile} is not a key: it must hold 64 hexadecimal digits.`);
  return Buffer.from(hex, 'hex');
}

/** Reads the encryption key. A new one is made only while there is no data that another key locks. */
export function loadDataKey(settings: Settings, installationIsEmpty: boolean): Buffer {
  const { keyFile, dataDir, backupDir } = settings;
  if ([dataDir, backupDir].some((folder) => folder && keyFile.startsWith(folder + sep))) {
    throw new SetupError(
      'DATA_KEY_FILE must lie outside DATA_DIR and BACKUP_DIR, or a copy of the data would carry its own key.',
    );
  }
  const marked = existsSync(fingerprintFile(settings));
  if (!existsSync(keyFile)) {
    if (marked || !installationIsEmpty) {
      throw new SetupError(`The encryption key ${keyFile} is missing. Put your copy there, or set DATA_KEY_FILE.`);
    }
    mkdirSync(dirname(keyFile), { recursive: true, mode: 0o700 });
    writeFileSync(keyFile, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flag: 'wx', flush: true });
  }
  const key = readKey(keyFile);
  // Merely opening a database can write to it, so a wrong key is caught before that.
  if (marked && readFileSync(fingerprintFile(settings), 'utf8').trim() !== fingerprintOf(key)) throw wrongKey(settings);
  return key;
}

/** Notes in the data folder which key locks it. */
export function markDataFolder(settings: Settings, key: Buffer): void {
  const file = fingerprintFile(settings);
  if (existsSync(file)) return;
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, `${fingerprintOf(key)}\n`, { flush: true });
  renameSync(draft, file);
}

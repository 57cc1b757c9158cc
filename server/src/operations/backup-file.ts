import type { Instant } from '@fmm/core';
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline as pipe } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import splitLines from 'split2';
import { SetupError } from '../settings';
import { fingerprintOf } from '../storage/data-key';
import { flushFolders, UNFINISHED } from './file-copy';
import type { TableRows } from './table-copy';

// A backup or a part is FORMAT, the key's fingerprint, a salt, gzipped lines of JSON under AES-256-GCM, and its tag.
const FORMAT = Buffer.from('FMM-BACKUP-1\n');
const SALT_AT = FORMAT.length + 16;
const BODY_AT = SALT_AT + 32;
const TAG_BYTES = 16;
// Each piece waits for a turn of the event loop, and a busy server's turns are long.
const PIECE_BYTES = 256 * 1024;

/** A place in the running copy's history. */
export interface CopyMark {
  history: string;
  position: number;
}

/** The first line. */
export interface Manifest {
  madeAt: Instant;
  migration: string;
  files: StoredFile[];
  /** Without one, no changes follow this backup. */
  mark?: CopyMark;
}

/** In a part, it heads the rows that changed between two positions. */
export interface Step {
  from: number;
  to: number;
  at: Instant;
}

export type Line = Step | TableRows;

export interface StoredFile {
  path: string;
  bytes: number;
}

function keyAndNonce(dataKey: Buffer, salt: Buffer): [Buffer, Buffer] {
  const derived = Buffer.from(hkdfSync('sha256', dataKey, salt, 'backup', 44));
  return [derived.subarray(0, 32), derived.subarray(32)];
}

async function writeBackupFile(
  path: string,
  dataKey: Buffer,
  manifest: Manifest,
  pieces: AsyncIterable<Line>,
): Promise<number> {
  const salt = randomBytes(BODY_AT - SALT_AT);
  const cipher = createCipheriv('aes-256-gcm', ...keyAndNonce(dataKey, salt));
  let rows = 0;
  async function* lines() {
    let text = `${JSON.stringify(manifest)}\n`;
    for await (const piece of pieces) {
      if ('table' in piece) rows += piece.rows.length;
      text += `${JSON.stringify(piece)}\n`;
      if (text.length < PIECE_BYTES) continue;
      yield text;
      text = '';
    }
    yield text;
  }
  const file = await open(path, 'wx', 0o600);
  const source = lines();
  try {
    await file.appendFile(Buffer.concat([FORMAT, Buffer.from(fingerprintOf(dataKey)), salt]));
    await pipeline(source, createGzip({ level: 3, chunkSize: PIECE_BYTES }), cipher, async (sealed) => {
      for await (const chunk of sealed) await file.appendFile(chunk as Buffer);
    });
    await file.appendFile(cipher.getAuthTag());
    await file.sync();
    return rows;
  } finally {
    // After a failed write, the database's cursor must be closed before its transaction can end.
    await source.return();
    await file.close();
  }
}

/** Gives the file its name only once it is on disk and has been read back. Gives the number of its rows. */
export async function saveBackupFile(
  path: string,
  dataKey: Buffer,
  manifest: Manifest,
  lines: AsyncIterable<Line>,
): Promise<number> {
  const draft = `${path}.${randomUUID()}${UNFINISHED}`;
  const firstMade = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  try {
    const written = await writeBackupFile(draft, dataKey, manifest, lines);
    const { rows } = await verifyBackupFile(draft, dataKey);
    if (rows !== written) throw new Error('The backup holds other rows than were written');
    await rename(draft, path);
    await flushFolders(path, firstMade);
    return rows;
  } finally {
    await rm(draft, { force: true });
  }
}

const damaged = (path: string): SetupError => new SetupError(`${path} is damaged, or is not a backup.`);

async function readEnds(path: string, dataKey: Buffer) {
  const file = await open(path);
  try {
    const tagAt = (await file.stat()).size - TAG_BYTES;
    const { buffer: head } = await file.read(Buffer.alloc(BODY_AT), 0, BODY_AT, 0);
    if (tagAt <= BODY_AT || !head.subarray(0, FORMAT.length).equals(FORMAT)) throw damaged(path);
    if (head.toString('latin1', FORMAT.length, SALT_AT) !== fingerprintOf(dataKey))
      throw new SetupError(`${path} was made with another encryption key. Point DATA_KEY_FILE at that key.`);
    const { buffer: tag } = await file.read(Buffer.alloc(TAG_BYTES), 0, TAG_BYTES, tagAt);
    return { salt: head.subarray(SALT_AT), tag, tagAt };
  } finally {
    await file.close();
  }
}

/** The lines are only known to be genuine once the last has come without an error. */
export async function* readBackupFile(path: string, dataKey: Buffer): AsyncGenerator<Manifest | Line> {
  const { salt, tag, tagAt } = await readEnds(path, dataKey);
  const decipher = createDecipheriv('aes-256-gcm', ...keyAndNonce(dataKey, salt)).setAuthTag(tag);
  const sealed = createReadStream(path, { start: BODY_AT, end: tagAt - 1 });
  const lines = splitLines(JSON.parse);
  const failure = new Promise((ended) =>
    pipe(sealed, decipher, createGunzip({ chunkSize: PIECE_BYTES }), lines, ended),
  );
  try {
    yield* lines;
  } catch {
    throw damaged(path);
  }
  if (await failure) throw damaged(path);
}

export async function* rowsInBackupFile(path: string, dataKey: Buffer): AsyncGenerator<TableRows> {
  for await (const line of readBackupFile(path, dataKey)) if ('table' in line) yield line;
}

/** Reads no further than the first line. */
export async function manifestOf(path: string, dataKey: Buffer): Promise<Manifest> {
  for await (const line of readBackupFile(path, dataKey)) if ('files' in line) return line;
  throw damaged(path);
}

/** Reads a backup to its end, and throws unless every byte is as it was written. */
export async function verifyBackupFile(path: string, dataKey: Buffer): Promise<Manifest & { rows: number }> {
  let manifest: Manifest | undefined;
  let rows = 0;
  for await (const line of readBackupFile(path, dataKey)) {
    if ('table' in line) rows += line.rows.length;
    else if ('files' in line) manifest = line;
  }
  if (!manifest) throw damaged(path);
  return { ...manifest, rows };
}

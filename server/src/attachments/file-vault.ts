import { createCipheriv, createDecipheriv, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline as pipe, type Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { filesIn, flushFolders } from '../operations/file-copy';
import type { Services } from '../services';

// A file on disk is its nonce, its AES-256-GCM ciphertext and its tag.
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

export const pathInVault = (fileKey: string): string => `${fileKey.slice(0, 2)}/${fileKey}`;

/** Encrypted files. One appears in `files` only when it is whole and accepted, and never changes there. */
export class FileVault {
  private readonly key: Buffer;
  private readonly files: string;
  private readonly incoming: string;

  constructor({ dataKey, settings }: Pick<Services, 'dataKey' | 'settings'>) {
    this.key = Buffer.from(hkdfSync('sha256', dataKey, '', 'attachment files', 32));
    this.files = filesIn(settings.dataDir);
    this.incoming = join(settings.dataDir, 'incoming');
  }

  /** Writes the bytes aside and gives their key. They stay there until `keep` or `drop`. */
  async receive(bytes: AsyncIterable<Buffer>): Promise<string> {
    const fileKey = randomUUID();
    const nonce = randomBytes(NONCE_BYTES);
    // The file key is authenticated too, so one file can't be passed off as another.
    const cipher = createCipheriv('aes-256-gcm', this.key, nonce).setAAD(Buffer.from(fileKey));
    const sealed = async function* () {
      yield nonce;
      for await (const chunk of bytes) yield cipher.update(chunk);
      yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
    };
    await mkdir(this.incoming, { recursive: true, mode: 0o700 });
    const target = createWriteStream(join(this.incoming, fileKey), { flags: 'wx', mode: 0o600, flush: true });
    try {
      await pipeline(sealed, target);
      return fileKey;
    } catch (error) {
      await finished(target).catch(() => undefined);
      await this.drop(fileKey);
      throw error;
    }
  }

  readIncoming(fileKey: string): Promise<Readable> {
    return this.decrypted(join(this.incoming, fileKey), fileKey);
  }

  async keep(fileKey: string): Promise<void> {
    const path = this.pathOf(fileKey);
    const firstMade = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await rename(join(this.incoming, fileKey), path);
    await flushFolders(path, firstMade);
  }

  /** Removes a file that was received but not kept. */
  drop(fileKey: string): Promise<void> {
    return rm(join(this.incoming, fileKey), { force: true });
  }

  /** Removes a kept file for good. Gives false if it was gone already. */
  async purge(fileKey: string): Promise<boolean> {
    const path = this.pathOf(fileKey);
    const wasThere = existsSync(path);
    await rm(path, { force: true });
    return wasThere;
  }

  /** Checks the whole file first, since a damaged one would otherwise only fail after its last byte. */
  async read(fileKey: string): Promise<Readable> {
    const path = this.pathOf(fileKey);
    await finished((await this.decrypted(path, fileKey)).resume());
    return this.decrypted(path, fileKey);
  }

  /** Clears what a crash left half received. */
  async sweep(): Promise<void> {
    for (const name of await readdir(this.incoming).catch(() => [])) {
      const details = await stat(join(this.incoming, name)).catch(() => undefined);
      if (details && Date.now() - details.mtimeMs > ABANDONED_AFTER_MS) await this.drop(name);
    }
  }

  private pathOf(fileKey: string): string {
    return join(this.files, pathInVault(fileKey));
  }

  private async decrypted(path: string, fileKey: string): Promise<Readable> {
    const [nonce, tag] = [Buffer.alloc(NONCE_BYTES), Buffer.alloc(TAG_BYTES)];
    const file = await open(path, 'r');
    try {
      const tagAt = (await file.stat()).size - TAG_BYTES;
      await Promise.all([file.read(nonce, 0, NONCE_BYTES, 0), file.read(tag, 0, TAG_BYTES, tagAt)]);
      const decipher = createDecipheriv('aes-256-gcm', this.key, nonce).setAAD(Buffer.from(fileKey)).setAuthTag(tag);
      // A failure reaches the reader as an error of the stream that it is given.
      return pipe(createReadStream(path, { start: NONCE_BYTES, end: tagAt - 1 }), decipher, () => undefined);
    } finally {
      await file.close();
    }
  }
}

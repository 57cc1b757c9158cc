import { once } from 'node:events';
import { Readable } from 'node:stream';
import ZipStream from 'zip-stream';

export interface ZipEntry {
  name: string;
  content: Buffer | AsyncIterable<string | Buffer>;
  /** For what is compressed already. */
  store?: boolean;
}

/** An archive that asks for each entry, and each piece of one, only as fast as it is read. */
export function zipped(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipStream({ zlib: { level: 2, chunkSize: 256 * 1024 } });
  const output = zip as unknown as Readable;
  const closing = new AbortController();
  const { signal } = closing;
  output.once('close', () => closing.abort());

  const add = ({ content, ...details }: ZipEntry) =>
    new Promise((added, failed) => {
      signal.throwIfAborted();
      const source = Buffer.isBuffer(content)
        ? content
        : Readable.from(content, { objectMode: false, signal }).once('error', failed);
      signal.onabort = failed;
      // Without a mode, unzip takes the archive for DOS's and garbles its accents.
      zip.entry(source, { ...details, mode: 0o644 }, (error) => (error ? failed(error) : added(undefined)));
    });

  async function fill(): Promise<void> {
    for await (const entry of entries) {
      await add(entry);
      if (zip.writableNeedDrain) await once(output, 'drain', { signal });
    }
    zip.finalize();
  }
  fill().catch((error: Error) => output.destroy(error));
  return output;
}

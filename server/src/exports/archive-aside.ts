import { PassThrough, pipeline, type Readable } from 'node:stream';
import type { Services } from '../services';
import { startProcess } from '../workload/start-process';
import { organisationArchive, type ArchiveOrder } from './archive';

const HEAP_MEGABYTES = 1024;

/** A database in memory has one connection, which must not wait for a slow reader. */
const archiveInPlace = (services: Services, order: ArchiveOrder): Readable =>
  pipeline(organisationArchive(services, order), new PassThrough({ highWaterMark: 2 ** 30 }), () => undefined);

/** The archive, from a process of its own that waits for the reader and ends with it. A failure is the stream's error. */
export function archiveAside(services: Services, order: ArchiveOrder): Readable {
  if (services.workload.jobsInPlace) return archiveInPlace(services, order);
  const { settings, dataKey } = services;
  const child = startProcess(new URL('./export-process', import.meta.url), [], HEAP_MEGABYTES, {
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const archive = new PassThrough().once('close', () => {
    child.kill('SIGKILL');
    child.stdout?.destroy();
  });
  child.on('error', (error) => archive.destroy(error));
  // Output ends in the same way whether the archive is whole or not.
  child.once('close', (code) => (code === 0 ? archive.end() : archive.destroy(new Error('The export ended early'))));
  child.stdout?.pipe(archive, { end: false });
  child.send({ settings, dataKey, now: order.at, order });
  return archive;
}

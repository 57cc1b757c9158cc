import { UnreadableFile } from '@fmm/core/reading';
import { Worker } from 'node:worker_threads';
import { readFile, type ReadingJob } from './open-file';

// The heap limit does not count unpacked bytes, and parsing never yields, so a second thread keeps watch.
const WATCH_MEMORY = `
  const { workerData: limit } = require('node:worker_threads');
  setInterval(() => process.memoryUsage.rss() > limit && process.kill(process.pid, 'SIGKILL'), 50);
`;

new Worker(WATCH_MEMORY, { eval: true, execArgv: [], workerData: Number(process.argv[2]) }).unref();

process.once('message', async (job: ReadingJob) => {
  const answer = await readFile(job).then(
    (result) => ({ json: JSON.stringify(result) }),
    (error: unknown) => (error instanceof UnreadableFile ? { refusal: error.reason } : { fault: String(error) }),
  );
  process.send?.(answer, () => process.disconnect());
});

import type { Extraction, Message, PeopleList, ReadList, SheetKind } from '@fmm/core';
import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';
import pLimit from 'p-limit';
import { HttpError } from '../http/errors';
import { startProcess } from '../workload/start-process';
import type { ReadingJob } from './open-file';
import { TOO_BIG_INSIDE } from './rows';

const CAPS = { megabytes: 2048, seconds: 120 };
const twoAtOnce = pLimit(2);

// A person sends the same list for each preview and then for the import, and reading it is half of the work.
const recentReadings = new LRUCache<string, string>({
  maxSize: 50_000_000,
  sizeCalculation: (json) => json.length,
  ttl: 10 * 60_000,
  ttlAutopurge: true,
});

type Answer = { json: string } | { refusal: Message } | { fault: string };
type Reading<Kind> = Kind extends 'budget' ? Extraction : Kind extends 'people' ? PeopleList : ReadList;

const PROGRAM = new URL('./reading-process', import.meta.url);

function ask(job: ReadingJob, { megabytes, seconds }: typeof CAPS): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const child = startProcess(PROGRAM, [String(megabytes * 1024 * 1024)], megabytes, {
      // It reads strangers' files, so it gets none of the server's settings.
      env: {},
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: seconds * 1000,
      killSignal: 'SIGKILL',
    });
    child.once('message', (answer) => resolve(answer as Answer));
    child.on('error', reject);
    child.once('close', (code) =>
      resolve(code === 1 && process.platform !== 'win32' ? { fault: 'no start' } : { refusal: TOO_BIG_INSIDE }),
    );
    // A process that dies before it has the file is answered for when it closes.
    child.send(job, () => undefined);
  });
}

export const hashOfFile = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex');

function keyOf({ bytes, kind, options, language }: ReadingJob): string {
  const {
    commit: _commit,
    createUnits: _createUnits,
    defaultUnitId: _unit,
    statuses: _statuses,
    overwrite: _overwrite,
    sameAssets: _sameAssets,
    interval: _interval,
    checklists: _checklists,
    ...howToRead
  } = options;
  return `${hashOfFile(bytes)} ${kind} ${language?.tag} ${language?.locale} ${JSON.stringify(howToRead)}`;
}

/** Reads a file in a process of its own, so that no file can stall the server or use up its memory. */
export async function readApart<Kind extends SheetKind>(job: ReadingJob<Kind>, caps = CAPS): Promise<Reading<Kind>> {
  const key = keyOf(job);
  const known = recentReadings.get(key);
  if (known) return JSON.parse(known) as Reading<Kind>;
  const answer = await twoAtOnce(ask, job, caps);
  if ('refusal' in answer) throw new HttpError(422, 'unreadable_file', answer.refusal);
  if ('fault' in answer) throw new Error(`The reading process failed: ${answer.fault}`);
  if (job.kind !== 'budget' && job.kind !== 'people') recentReadings.set(key, answer.json);
  return JSON.parse(answer.json) as Reading<Kind>;
}

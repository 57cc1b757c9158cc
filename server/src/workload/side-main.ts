// The program of a side process. It does the jobs that the server sends, and ends when the server lets go of it.
import { sql } from 'kysely';
import { refusalFor } from '../http/errors';
import { openLog } from '../log';
import type { Services } from '../services';
import { openAside } from './open-aside';
import { sideJobs, type SideJobs } from './side-jobs';
import type { SideReply, SideRequest } from './side-process';

const log = openLog();
let opened: Services | undefined;

async function answer(request: SideRequest): Promise<SideReply> {
  try {
    opened ??= await openAside(request, log);
    const job = sideJobs[request.name as keyof SideJobs] as (services: Services, input: unknown) => Promise<unknown>;
    return { result: await job({ ...opened, now: () => request.now }, request.input) };
  } catch (error) {
    const { statusCode, code, words } = refusalFor(error, log, request.name);
    return { refusal: { statusCode, code, words } };
  }
}

/** The server would otherwise stand still while it copied this process's commit out of the log. */
async function emptyLog({ db, engine }: Services): Promise<void> {
  // On a full disk the log stays as it is, and the next write reports the cause.
  if (engine.name === 'embedded') await sql`pragma wal_checkpoint(PASSIVE)`.execute(db).catch(() => undefined);
}

process.on('message', async (request: SideRequest) => {
  const reply = await answer(request);
  process.send?.(reply, () => opened && request.name === 'applyPiece' && void emptyLog(opened));
});
process.on('disconnect', () => process.exit());
// Ctrl+C and service managers signal every process. The server ends this one once its requests are answered.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

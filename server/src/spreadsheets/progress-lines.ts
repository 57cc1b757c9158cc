import { IMPORT_PROGRESS_TYPE, type ImportProgress, type ImportReport } from '@fmm/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { PassThrough } from 'node:stream';
import { refusalFor } from '../http/errors';

type Work = (tell: (progress: ImportProgress) => void) => Promise<ImportReport>;

/**
 * Answers with the report or, if the caller asks, with a line for each step and then the report.
 * Progress travels in the import's own reply, so it needs no state that server processes would have to share.
 */
export async function answerWithProgress(request: FastifyRequest, reply: FastifyReply, work: Work): Promise<unknown> {
  if (!request.headers.accept?.includes(IMPORT_PROGRESS_TYPE)) return work(() => undefined);
  const lines = new PassThrough();
  const write = (line: object) => void lines.write(`${JSON.stringify(line)}\n`);
  void work((progress) => write({ progress }))
    .then(
      (report) => write({ report }),
      (error: unknown) => write({ error: refusalFor(error, request.log, request.routeOptions.url).answerTo(request) }),
    )
    .finally(() => lines.end());
  return reply.type(IMPORT_PROGRESS_TYPE).header('x-accel-buffering', 'no').send(lines);
}

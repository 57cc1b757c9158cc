import { coded, inEnglish, inLanguage, problemWith, t, type Message } from '@fmm/core';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { AnyObjectSchema, InferType } from 'yup';
import { languageOf } from '../language/languages';
import { isDiskFull, isOutOfReach } from '../storage/outages';

/** The statuses that say "not just now", with the seconds that a caller is asked to wait. */
const USUAL_WAITS: Partial<Record<number, number>> = { 429: 5, 503: 5, 507: 60 };

/** A refusal whose message is fit to show to a person. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    readonly words: Message,
    readonly retryAfterSeconds = USUAL_WAITS[statusCode],
  ) {
    super(inEnglish(words));
  }

  /** The `error` of a reply, in the language that the request asks for. */
  answerTo(request: FastifyRequest): { code: string; message: string } {
    return { code: this.code, message: inLanguage(languageOf(request), () => t(this.words)) };
  }
}

export const unauthorised = (message = coded('session.expired', 'Please sign in again')): HttpError =>
  new HttpError(401, 'unauthorised', message);
export const forbidden = (message: Message): HttpError => new HttpError(403, 'forbidden', message);
export const notFound = (message: Message): HttpError => new HttpError(404, 'not_found', message);
export const badRequest = (message: Message): HttpError => new HttpError(400, 'bad_request', message);
export const stopping = (): HttpError =>
  new HttpError(503, 'stopping', coded('server.stopping', 'The server is restarting. Please try again in a moment.'));

export function validated<Schema extends AnyObjectSchema>(schema: Schema, input: unknown): InferType<Schema> {
  if (typeof input !== 'object' || input === null || Array.isArray(input))
    throw badRequest(coded('request.notObject', 'The request must be a JSON object'));
  const fields = { ...input };
  const problem = problemWith(schema, fields);
  if (problem) throw badRequest(problem);
  return fields;
}

function serverFault(error: unknown): HttpError {
  if (isDiskFull(error))
    return new HttpError(
      507,
      'disk_full',
      coded('server.diskFull', "The server's disk is full, so this was not saved. Tell an administrator."),
    );
  if (isOutOfReach(error))
    return new HttpError(
      503,
      'unavailable',
      coded('server.noDatabase', "The server can't reach its database just now. Please try again."),
    );
  return new HttpError(500, 'server_error', coded('server.fault', 'The server had a problem. Please try again.'));
}

/** What the caller is told of an error. One that is the server's own fault is logged. */
export function refusalFor(error: unknown, log: FastifyBaseLogger, route: string | undefined): HttpError {
  if (error instanceof HttpError) return error;
  log.error({ err: error, route }, 'A request failed');
  return serverFault(error);
}

/** The framework's own refusals, under codes that don't depend on it. */
function inOurWords({ statusCode = 400, message }: FastifyError): HttpError {
  if (statusCode === 413)
    return new HttpError(413, 'too_big', coded('request.tooLarge', 'The request is too large. Send less at a time.'));
  if (statusCode === 415)
    return new HttpError(
      415,
      'wrong_type',
      coded('request.notJson', 'Send the body as JSON, with "Content-Type: application/json"'),
    );
  return new HttpError(
    statusCode,
    statusCode === 404 ? 'not_found' : statusCode === 403 ? 'forbidden' : 'bad_request',
    coded('request.malformed', '{detail}', { detail: message }),
  );
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  // An upload that is given up halfway would otherwise block the next request on its connection.
  request.raw.unpipe().resume();
  const isCallers = !(error instanceof HttpError) && (error.statusCode ?? 500) < 500;
  const refusal = isCallers ? inOurWords(error) : refusalFor(error, request.log, request.routeOptions.url);
  if (refusal.retryAfterSeconds !== undefined) reply.header('retry-after', refusal.retryAfterSeconds);
  return reply.code(refusal.statusCode).send({ error: refusal.answerTo(request) });
}

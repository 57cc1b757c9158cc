import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';
import { SetupError } from './settings';

/** An error's message can quote a record, as PostgreSQL's and the JSON parser's do. Its kind and place can't. */
function withoutValues(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, table, constraint, syscall, cause } = error as Error & Record<string, unknown>;
  const isHarmless = error instanceof SetupError || syscall !== undefined || String(code).startsWith('SQLITE_');
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: isHarmless ? error.message : undefined,
    code,
    table,
    constraint,
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: cause === undefined ? undefined : withoutValues(cause),
  };
}

/** A log that can't be written, as on a full disk, must not stop the server. */
const standardOutput = (): DestinationStream =>
  pino.destination({ dest: 1, sync: true, maxLength: 1_000_000 }).on('error', () => undefined);

export const openLog = (destination = standardOutput()): FastifyBaseLogger =>
  pino(
    {
      level: 'warn',
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        err: withoutValues,
        // The route's pattern and not the address, which for a calendar feed holds its token.
        req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions?.url }),
      },
    },
    destination,
  );

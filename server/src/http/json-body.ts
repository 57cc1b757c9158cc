import { coded } from '@fmm/core';
import type { FastifyInstance } from 'fastify';
import type { BodiesInHand } from './bodies-in-hand';
import { badRequest, HttpError } from './errors';

/** Checking and printing a value take a stack frame for each level. */
const DEEPEST_NESTING = 32;
export const MOST_VALUES = 500_000;
/** Parsed, even an empty object takes this much. */
const BYTES_FOR_A_VALUE = 64;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

/** Counts the values without making them, and stops at a limit. Whether the text is JSON is left to the parser. */
function countValues(text: string): number {
  let [values, depth] = [1, 0];
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) {
      while (++at < text.length && text.charCodeAt(at) !== QUOTE) if (text.charCodeAt(at) === BACKSLASH) at++;
    } else if (code === CLOSE_LIST || code === CLOSE_OBJECT) {
      depth--;
    } else if (code === COMMA || code === OPEN_LIST || code === OPEN_OBJECT) {
      if (code !== COMMA && ++depth > DEEPEST_NESTING)
        throw badRequest(
          coded('request.tooDeep', 'A request can be nested at most {most} levels deep', { most: DEEPEST_NESTING }),
        );
      if (++values > MOST_VALUES) {
        throw new HttpError(
          413,
          'too_big',
          coded('request.tooManyValues', 'A request can hold at most {most, number} values. Send less at a time.', {
            most: MOST_VALUES,
          }),
        );
      }
    }
  }
  return values;
}

/** Parses a body only once it is known that the result will fit. */
export function parseJsonBodies(app: FastifyInstance, bodies: BodiesInHand): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    // Many clients call every body JSON, even the empty one of a route that takes none.
    if (body === '') return done(null, undefined);
    const makeRoom = async () => bodies.hold(request, body.length + countValues(body) * BYTES_FOR_A_VALUE);
    makeRoom().then(() => parse(request, body, done), done);
  });
}

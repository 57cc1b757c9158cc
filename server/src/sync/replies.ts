import { byEntity, RECORD } from '../openapi/records';
import { anyObject, flag, having, instant, listOf, named, orNull, text, whole } from '../openapi/shapes';

const mark = { epoch: text, position: whole, serverTime: instant };

export const PAGE = named(
  'Page',
  having({
    changes: byEntity(RECORD),
    removed: byEntity(text),
    cursor: text,
    follows: orNull(text),
    more: flag,
    reset: flag,
    ...mark,
  }),
);

export const RESULTS = named(
  'Results',
  having({
    results: listOf(
      having(
        { opId: text, result: { enum: ['applied', 'conflict', 'rejected'] } },
        { reason: text, notice: text, code: text, params: anyObject, server: RECORD },
      ),
    ),
    ...mark,
  }),
);

import { byEntity, RECORD, RECORDS } from '../openapi/records';
import { flag, having, instant, listOf, meaning, named, orNull, text, typed, whole } from '../openapi/shapes';

// Written out, since core's types for these also hold what only the app gets.

const mark = {
  epoch: meaning(text, 'Changes when the server is restored from a backup.'),
  position: meaning(whole, "Counts up with the organisation's changes."),
  serverTime: instant,
};

export const PAGE = named(
  'Page',
  having({
    changes: RECORDS,
    removed: meaning(
      byEntity(() => text),
      "The ids of what was deleted, or has left the caller's units.",
    ),
    cursor: meaning(text, 'Store it with the page, and send it as `since` next time.'),
    follows: meaning(orNull(text), 'The cursor that this page continues.'),
    more: meaning(flag, 'Another page is waiting.'),
    reset: meaning(
      flag,
      "Drop your copy and take this page as the first. It follows a change of role or units, a restored backup, and a cursor that the server doesn't know.",
    ),
    ...mark,
  }),
);

const result = having(
  {
    opId: text,
    result: meaning(
      { enum: ['applied', 'conflict', 'rejected'] },
      "`applied` is stored, with its audit entry. `conflict` says that someone else's change came first and stands; nothing is stored but the record of an order finished late. `rejected` says that the payload, the role or a rule forbids it.",
    ),
  },
  {
    reason: meaning(text, 'Why it was not applied.'),
    notice: meaning(text, 'What the sender should know of an op that was applied, such as assets left out.'),
    code: meaning(text, 'Names the reason or the notice in every language, such as `asset.tagTaken`.'),
    params: typed('Params'),
    server: meaning(
      { allOf: [RECORD] },
      'The record as it now stands, after a conflict or a stale `baseVersion`, if the caller may see it.',
    ),
  },
);

export const RESULTS = named(
  'Results',
  having({ results: meaning(listOf(result), 'One for each op, in order.'), ...mark }),
);

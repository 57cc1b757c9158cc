import { VOCABULARIES, type ImportKind, type SheetKind } from '@fmm/core';

const whatIsRead = (kind: SheetKind): string =>
  `It reads a CSV, XLS or XLSX file; \`options\` is JSON. A file over 25 MB answers 413, and an unreadable one 422. The fields of \`columns\` are ${Object.keys(VOCABULARIES[kind]).join(', ')}.`;

const PROGRESS =
  'With `Accept: application/x-ndjson`, the reply is one line of JSON for each step, such as `{"progress":{"stage":"matching","done":1000,"total":1400}}`. The stages are `reading`, `waiting` (for another import), `matching`, and then `checking` in a preview or `storing` in an import. The last line holds `report`, which is the usual reply, or `error`. Once the file has arrived the status is 200, so look at that line.';

export const describeImport = (kind: ImportKind): string =>
  `${whatIsRead(kind)} The reply counts rows, and one that both moves and changes counts as moved.\n\n${PROGRESS}`;

export const describeExtraction = (): string =>
  `${whatIsRead('budget')} It stores nothing. While a question is open, the lines are provisional: they follow its \`proposed\` answer, or a decimal point.`;

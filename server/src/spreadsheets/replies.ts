import {
  anyObject,
  flag,
  having,
  instant,
  listOf,
  mapOf,
  meaning,
  named,
  number,
  orNull,
  text,
  whole,
} from '../openapi/shapes';

export const rowProblems = listOf(having({ row: whole, reason: text }));
const sheetAsRead = { sheet: orNull(text), headerRow: orNull(whole), columns: anyObject };

export const EXTRACTION = named(
  'Extraction',
  having(
    {
      lines: listOf(
        having({ description: text, qty: number, unitPriceCents: whole, totalCents: whole }, { problem: text }),
      ),
      skipped: rowProblems,
      ...sheetAsRead,
    },
    { printedTotalCents: whole },
  ),
);

const differences = having({
  count: whole,
  overwritten: meaning(whole, 'How many of them the `overwrite` option gave to the file.'),
  listed: meaning(
    listOf(having({ key: text, row: whole, label: text, field: text, inApp: text, inFile: text, overwritten: flag })),
    'The first 500.',
  ),
});

export const IMPORT = named(
  'Import',
  having(
    {
      ...sheetAsRead,
      newUnits: listOf(text),
      created: whole,
      updated: whole,
      moved: whole,
      unchanged: whole,
      problems: rowProblems,
      questions: listOf(having({ option: text, message: text })),
      conflicts: meaning(differences, "Values that both the file and a person have changed. The person's stay."),
      outdated: meaning(differences, "Values that a person has changed and the file has not. The person's stay."),
    },
    {
      number: meaning(whole, 'What the import is undone by. It has none unless it changed something.'),
      lookalikes: meaning(
        listOf(having({ row: whole, tag: text, name: text, asset: text }, { serial: text })),
        'Rows with an unknown tag that may be a known asset. `sameAssets` answers for them.',
      ),
    },
  ),
);

const PAST_IMPORT = named(
  'PastImport',
  having({
    number: whole,
    kind: meaning(text, 'The last part of the route that it was sent to.'),
    fileName: text,
    userId: text,
    at: instant,
    created: whole,
    updated: whole,
    moved: whole,
    finishedAt: meaning(orNull(instant), 'Null while it runs, and if it broke off.'),
    undoneAt: orNull(instant),
    undoneBy: orNull(text),
  }),
);

export const PAST_IMPORTS = having({
  imports: listOf(PAST_IMPORT),
  before: meaning(orNull(whole), 'Asks for the next page. Null on the last.'),
});

export const UNDOING = having({
  import: PAST_IMPORT,
  committed: flag,
  removed: meaning(
    mapOf(whole),
    "Counts by entity. A unit or custodian that a remaining asset's history names is archived or retired instead.",
  ),
  restored: meaning(mapOf(whole), 'Counts by entity of the records whose changes go back.'),
  staying: meaning(whole, 'How many records stay, wholly or in part.'),
  stays: meaning(listOf(having({ entity: text, id: text, label: text, reason: text, code: text })), 'The first 500.'),
});

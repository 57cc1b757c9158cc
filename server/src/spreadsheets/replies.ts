import { anyObject, having, listOf, named, number, orNull, text, whole } from '../openapi/shapes';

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

export const IMPORT = named(
  'Import',
  having({
    ...sheetAsRead,
    newUnits: listOf(text),
    created: whole,
    updated: whole,
    moved: whole,
    unchanged: whole,
    problems: rowProblems,
    questions: listOf(having({ option: text, message: text })),
  }),
);

import { coded, type SheetCell, type SheetRow } from '@fmm/core/reading';

export const DAMAGED = coded(
  'sheet.damaged',
  'The file is damaged, locked with a password, or not a spreadsheet. Save it again as XLSX or CSV.',
);
export const TOO_BIG_INSIDE = coded(
  'sheet.tooBigInside',
  'The file holds too much to be read. Split it into smaller files, or save it as CSV.',
);

export const MOST_COLUMNS = 256;

const isFilled = (cell: SheetCell): boolean => cell !== undefined && String(cell).trim() !== '';

/** Numbers the rows and drops the empty ones. `grid` may have holes. */
export function filledRows(grid: SheetCell[][]): SheetRow[] {
  const rows: SheetRow[] = [];
  grid.forEach((cells, at) => {
    const width = Math.min(cells.findLastIndex(isFilled) + 1, MOST_COLUMNS);
    if (width > 0) rows.push({ row: at + 1, cells: cells.slice(0, width) });
  });
  return rows;
}

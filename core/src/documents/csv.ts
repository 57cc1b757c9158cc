import Papa from 'papaparse';
import { centsAsDecimal } from '../values/money';
import { asTypedNumber, type DecimalMark } from '../values/typed-numbers';
import type { Cell, Column, Table } from './table';

/** An export puts an apostrophe before such text, and an import takes it off again. */
export const STARTS_LIKE_FORMULA = /^'*[=+\-@\t\r]/;

function csvCell(cell: Cell, column: Column | undefined, mark: DecimalMark): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return asTypedNumber(column?.kind === 'money' ? centsAsDecimal(cell) : cell, mark);
  return STARTS_LIKE_FORMULA.test(cell) ? `'${cell}` : cell;
}

/** Excel needs the byte-order mark to read UTF-8, and semicolons where the decimal mark is a comma. */
export function tablesAsCsv(tables: readonly Table[], mark: DecimalMark = '.'): string {
  const lines = tables.flatMap(({ title, columns, rows, totals }, at) => [
    ...(at > 0 ? [[]] : []),
    ...(title && tables.length > 1 ? [[csvCell(title, undefined, mark)]] : []),
    ...[columns.map((column) => column.title), ...rows.slice(), ...(totals ? [totals] : [])].map((row) =>
      row.map((cell, place) => csvCell(cell, columns[place], mark)),
    ),
  ]);
  return `\ufeff${Papa.unparse(lines, { delimiter: mark === ',' ? ';' : ',' })}\r\n`;
}

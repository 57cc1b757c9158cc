import { coded } from '../../language/message';
import { assignColumns } from './assign-columns';
import { findTable, frameReason, layoutOf } from './find-table';
import { PEOPLE_COLUMNS } from './headings';
import {
  oneLine,
  textIn,
  UnreadableFile,
  type Sheet,
  type SheetCell,
  type SheetLayout,
  type SheetOptions,
  type SheetRow,
} from './sheet';

export const MOST_PEOPLE_IN_A_LIST = 2000;
const MOST_COLUMNS = 200;
const LONGEST_CELL = 2000;
/** The rows are matched with units in the server itself, so their text is bounded too. */
const MOST_CHARACTERS = 500_000;

export interface PeopleList {
  /** Null for a list without a header, such as one that was typed or copied from a mail. */
  layout: SheetLayout | null;
  /** The column of each field that the header names. */
  places: Partial<Record<string, number>>;
  /** How many columns the header has. */
  width: number;
  rows: { row: number; cells: string[] }[];
}

export const hasAddress = (cell: unknown): boolean => typeof cell === 'string' && cell.includes('@');

const LONE_ADDRESS = /^([^<>@]*<)?[^\s,;|<>@]+@[^\s,;|<>@]+>?$/;

/** How many rows have an address in a cell of its own. Without a header, this shows which separator is meant. */
export const addressedRows = ({ rows }: Sheet): number =>
  rows.filter(({ cells }) => cells.some((cell) => LONE_ADDRESS.test(textIn(cell).slice(0, 400)))).length;

/** A line break within a cell is kept, since it may part one unit from the next. */
const linesIn = (cell: SheetCell): string => textIn(cell).slice(0, LONGEST_CELL).split('\n').map(oneLine).join('\n');

/** The "To" line of a mail holds many people. */
function oneToARow({ row, cells }: SheetRow): SheetRow[] {
  const filled = cells.filter((cell) => textIn(cell));
  return filled.every(hasAddress) && filled.length > 1
    ? filled.map((cell) => ({ row, cells: [cell] }))
    : [{ row, cells }];
}

function asTexts(rows: SheetRow[]): PeopleList['rows'] {
  if (rows.length > MOST_PEOPLE_IN_A_LIST)
    throw new UnreadableFile(
      coded('sheet.tooManyPeople', 'A list can have at most {limit} rows. Split it into smaller lists.', {
        limit: MOST_PEOPLE_IN_A_LIST,
      }),
    );
  const people = rows
    .map(({ row, cells }) => ({ row, cells: Array.from(cells, linesIn).slice(0, MOST_COLUMNS) }))
    .filter(({ cells }) => cells.some(Boolean));
  if (people.reduce((sum, { cells }) => sum + cells.join().length, 0) > MOST_CHARACTERS)
    throw new UnreadableFile(
      coded('sheet.listTooLong', 'The list is too long. Leave out the columns that are not needed, or split it.'),
    );
  return people;
}

/** Reads a list of people, with a header or without one. */
export function readPeople(sheets: readonly Sheet[], options: SheetOptions): PeopleList {
  const table = findTable(sheets, PEOPLE_COLUMNS, options);
  const { taken } = assignColumns(table);
  const headings = table.columns.filter(({ names }) => names.length > 0);
  const { email } = taken;
  // A title such as "Staff e-mails" over several columns is no header, and nor is someone's address at email.com.
  const isHeader =
    email &&
    !hasAddress(email.heading) &&
    (headings.length > 1 || table.columns.length === 1) &&
    (options.columns || table.body.length === 0 || table.body.some(({ cells }) => hasAddress(cells[email.place])));
  if (isHeader) {
    return {
      layout: layoutOf(sheets, table, taken),
      places: Object.fromEntries(Object.entries(taken).map(([field, { place }]) => [field, place])),
      width: Math.max(...headings.map(({ place }) => place)) + 1,
      rows: asTexts(table.body.filter((row) => !frameReason(row, table, Object.values(taken)))),
    };
  }
  const sheet = sheets.find(
    ({ name, rows }) => name === (options.sheet ?? name) && rows.some(({ cells }) => cells.some(hasAddress)),
  );
  if (!sheet) throw new UnreadableFile(coded('sheet.noAddress', 'The list holds no e-mail address.'));
  return { layout: null, places: {}, width: 0, rows: asTexts(sheet.rows.flatMap(oneToARow)) };
}

import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { headingKey, type Vocabulary } from './headings';
import { forHeader } from './own-headings';
import {
  MOST_SHEET_ROWS,
  oneLine,
  quoted,
  textIn,
  UnreadableFile,
  type Sheet,
  type SheetLayout,
  type SheetOptions,
  type SheetRow,
} from './sheet';

/** The header is looked for in this many filled rows from the top. */
export const HEADER_DEPTH = 40;
const LONGEST_HEADING = 100;

export interface SheetColumn {
  place: number;
  /** Unique within its table. */
  heading: string;
  /** What it may go by: under a two-row header, both rows together and the lower one alone. */
  names: string[];
}

export interface FoundTable {
  sheet: string;
  headerRow: number;
  columns: SheetColumn[];
  /** For each field, the columns that could hold it, best first. */
  rivals: Record<string, SheetColumn[]>;
  body: SheetRow[];
}

const headingAt = (row: SheetRow | undefined, place: number): string =>
  oneLine(textIn(row?.cells[place])).slice(0, LONGEST_HEADING);

function columnsOf(upper: SheetRow, lower: SheetRow | undefined, width: number): SheetColumn[] {
  const taken = new Set<string>();
  let spanning = '';
  return Array.from({ length: width }, (_, place) => {
    const [top, bottom] = [headingAt(upper, place), headingAt(lower, place)];
    spanning = top || (bottom && spanning);
    const name = `${spanning} ${bottom}`.trim();
    const number = place + 1;
    const heading = !name
      ? t('Column {number}', { number })
      : taken.has(name)
        ? t('{name} (column {number})', { name, number })
        : name;
    taken.add(heading);
    return { place, heading, names: [name, bottom].filter(Boolean) };
  });
}

/** A merged heading leaves a gap above the second of the columns that it spans. */
const continuesHeader = (upper: SheetRow, lower: SheetRow): boolean =>
  lower.row === upper.row + 1 &&
  lower.cells.some((_, place) => headingAt(lower, place) && !headingAt(upper, place)) &&
  lower.cells.every((cell) => !/^[\d.,]+$/.test(textIn(cell)));

function rivalsIn(columns: SheetColumn[], vocabulary: Vocabulary, chosen: SheetOptions['columns'] = {}) {
  const named = (heading: string | null | undefined) =>
    heading
      ? (columns.find((column) => column.heading === heading) ??
        columns.find(({ names }) => names.some((name) => headingKey(name) === headingKey(heading))))
      : undefined;
  const spokenFor = Object.values(chosen).map(named);
  const headings = columns.map(({ heading }) => heading);
  const entries = Object.entries(forHeader(vocabulary, headings)).map(([field, { fit }]): [string, SheetColumn[]] => {
    if (chosen[field] !== undefined) return [field, columns.filter((column) => column === named(chosen[field]))];
    const fits = columns
      .filter((column) => !spokenFor.includes(column))
      .map((column) => ({ column, fit: Math.max(0, ...column.names.map(fit)) }));
    const fitting = fits.filter((each) => each.fit > 0).sort((a, b) => b.fit - a.fit);
    return [field, fitting.map(({ column }) => column)];
  });
  return Object.fromEntries(entries);
}

/** Gives each field its best column that is still free, and one that holds something before one that is empty. */
export function assignColumns({ rivals, body }: Pick<FoundTable, 'rivals' | 'body'>): Record<string, SheetColumn> {
  const assigned: Record<string, SheetColumn> = {};
  for (const [field, columns] of Object.entries(rivals)) {
    const free = columns.filter((column) => !Object.values(assigned).includes(column));
    const best = free.find(({ place }) => body.some(({ cells }) => textIn(cells[place]))) ?? free[0];
    if (best) assigned[field] = best;
  }
  return assigned;
}

function headersIn({ name, rows }: Sheet, vocabulary: Vocabulary, options: SheetOptions) {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const { headerRow } = options;
  const starts = headerRow ? rows.filter(({ row }) => row === headerRow) : rows.slice(0, HEADER_DEPTH);
  return starts.flatMap((upper) => {
    const at = rows.indexOf(upper);
    const next = rows[at + 1];
    return (next && continuesHeader(upper, next) ? [undefined, next] : [undefined]).map((lower) => {
      const columns = columnsOf(upper, lower, width);
      const rivals = rivalsIn(columns, vocabulary, options.columns);
      const fields = Object.keys(assignColumns({ rivals, body: [] }));
      const known = fields.length + fields.filter((field) => vocabulary[field]?.needed).length * 2;
      // With no known heading, the first full row is the likeliest header.
      const fullness = upper.cells.filter((cell) => textIn(cell)).length / (width + 1);
      const score = known === 0 ? fullness - (lower ? 1 : 0) : known - (lower ? 0.5 : 0);
      return { sheet: name, headerRow: upper.row, columns, rivals, rows, bodyFrom: at + (lower ? 2 : 1), score };
    });
  });
}

/** How much the top of a sheet looks like the table that is wanted. */
export const likeness = (sheet: Sheet, vocabulary: Vocabulary, { columns }: SheetOptions): number =>
  Math.max(
    0,
    ...headersIn(sheet, vocabulary, { columns }).map(({ score }) => Math.floor(score + 0.5 * Number(score > 1))),
  );

/** The sheet and header row that name the most fields, within what the person has chosen. */
export function findTable(sheets: readonly Sheet[], vocabulary: Vocabulary, options: SheetOptions): FoundTable {
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new UnreadableFile(coded('sheet.empty', 'The file is empty.'));
  const allowed = filled.filter(({ name }) => !options.sheet || name === options.sheet);
  if (allowed.length === 0)
    throw new UnreadableFile(
      coded('sheet.noSuchSheet', 'The file has no filled sheet called {name}.', { name: quoted(options.sheet ?? '') }),
    );
  const unknown = Object.keys(options.columns ?? {}).find((field) => !Object.keys(vocabulary).includes(field));
  if (unknown !== undefined)
    throw new UnreadableFile(coded('sheet.noSuchField', 'There is no field called {name}.', { name: quoted(unknown) }));

  const [best] = allowed
    .flatMap((sheet) => headersIn(sheet, vocabulary, options))
    .sort((a, b) => b.score - a.score || b.rows.length - a.rows.length);
  if (!best)
    throw new UnreadableFile(
      coded('sheet.emptyHeader', "Row {row} is empty, so it can't be the header.", { row: options.headerRow ?? 1 }),
    );
  const { rows, bodyFrom, score: _score, ...table } = best;
  for (const [field, heading] of Object.entries(options.columns ?? {})) {
    if (heading && !table.rivals[field]?.length)
      throw new UnreadableFile(coded('sheet.noSuchColumn', 'No column is called {name}.', { name: quoted(heading) }));
  }
  if (rows.length - bodyFrom > MOST_SHEET_ROWS) {
    throw new UnreadableFile(
      coded('sheet.tooManyRows', 'The sheet has more than {limit, number} rows. Split it into smaller files.', {
        limit: MOST_SHEET_ROWS,
      }),
    );
  }
  return { ...table, body: rows.slice(bodyFrom) };
}

export function layoutOf(sheets: readonly Sheet[], table: FoundTable, taken: Record<string, SheetColumn>): SheetLayout {
  const columns = Object.fromEntries(Object.entries(taken).map(([field, { heading }]) => [field, heading]));
  const headings = table.columns
    .filter(({ names, place }) => names.length > 0 || table.body.some(({ cells }) => textIn(cells[place])))
    .map(({ heading }) => heading);
  return {
    sheet: table.sheet,
    sheets: sheets.filter(({ rows }) => rows.length > 0).map(({ name }) => name),
    headerRow: table.headerRow,
    headings,
    columns,
    ignored: headings.filter((heading) => !Object.values(columns).includes(heading)),
  };
}

/** Why a row under the header is still part of the table's frame, if it is. */
export function frameReason({ cells, row }: SheetRow, table: FoundTable, taken: SheetColumn[]): Message | undefined {
  if (taken.length > 1 && taken.every(({ place, names }) => names.includes(oneLine(textIn(cells[place]))))) {
    return coded('row.repeatsHeader', 'It repeats the header');
  }
  if (row !== table.body[0]?.row) return undefined;
  const texts = cells.map(textIn).filter(Boolean);
  const countsUp =
    texts.length > 2 && texts.every((text, at) => Number(text.replace(/[()]/g, '').replace(',', '.')) === at + 1);
  return countsUp ? coded('row.numbersColumns', 'It only numbers the columns') : undefined;
}

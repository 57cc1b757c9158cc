import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { isDate, isNumber, namesInterval } from './cell-kinds';
import { ColumnProfile } from './column-profile';
import { FIT, headingKey, type FieldRule, type Vocabulary } from './field-rule';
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
const MOST_WORDS = 6;
const ROWS_COMPARED = 5;

export interface SheetColumn {
  place: number;
  /** Unique within its table. */
  heading: string;
  /** What it may go by: under a two-row header, both rows together and the lower one alone. */
  names: string[];
}

export interface FoundTable {
  sheet: string;
  /** 0 if there is no header. */
  headerRow: number;
  columns: SheetColumn[];
  body: SheetRow[];
  /** The fields, as they apply to this header. */
  vocabulary: Vocabulary;
  /** The person's column for a field, or null for none. */
  chosen: Map<string, SheetColumn | null>;
  /** Whether the headings say too little to go by, and the person has not stepped in. */
  foreign: boolean;
  profileOf(column: SheetColumn): ColumnProfile;
  /** Whether the other columns show that this one does not hold the field. */
  rulesOut?(field: string, column: SheetColumn): boolean;
}

const headingAt = (row: SheetRow | undefined, place: number): string =>
  oneLine(textIn(row?.cells[place])).slice(0, LONGEST_HEADING);

function columnsOf(upper: SheetRow | undefined, lower: SheetRow | undefined, width: number): SheetColumn[] {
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

/** Daily, Weekly and Monthly under one merged heading name no field, but are no data either. */
const namesIntervals = ({ cells }: SheetRow): boolean => {
  const texts = cells.map(textIn).filter(Boolean);
  return texts.length > 1 && texts.filter(namesInterval).length > texts.length / 2;
};

function lowerRowsOf(upper: SheetRow, next: SheetRow | undefined): (SheetRow | undefined)[] {
  if (!next || !continuesHeader(upper, next)) return [undefined];
  return namesIntervals(next) ? [next] : [undefined, next];
}

export function fitOf({ fit }: FieldRule, { names }: SheetColumn): number {
  const fits = names.map(fit);
  const best = Math.max(FIT.none, ...fits);
  return best === FIT.none && fits.includes(FIT.denied) ? FIT.denied : best;
}

const columnCalled = (columns: SheetColumn[], heading: string): SheetColumn | undefined =>
  columns.find((column) => column.heading === heading) ??
  columns.find(({ names }) => names.some((name) => headingKey(name) === headingKey(heading)));

/** The fields that a header names, each by a column of its own. */
function fieldsNamed(columns: SheetColumn[], vocabulary: Vocabulary, chosen: SheetOptions['columns'] = {}) {
  const free = new Set(columns.filter(({ names }) => names.length > 0));
  const filled = free.size;
  // A lone or wordy cell may be a line that was split at the wrong separator, with any word in it.
  const isLoose = ({ heading }: SheetColumn) => filled === 1 || headingKey(heading).split(' ').length > MOST_WORDS;
  const enough = (column: SheetColumn) => (isLoose(column) ? (FIT.like + FIT.named) / 2 : FIT.like);
  return Object.entries(vocabulary).flatMap(([field, rule]) => {
    const heading = chosen[field];
    const fitting = [...free].filter((column) => heading === undefined && fitOf(rule, column) >= enough(column));
    const [column] = heading
      ? [columnCalled([...free], heading)]
      : fitting.sort((a, b) => fitOf(rule, b) - fitOf(rule, a));
    return column && free.delete(column) ? [rule] : [];
  });
}

/** Short codes keep their letters, so that a heading such as "C1" is not taken for the tag "M1" under it. */
function shapeOf(text: string): string {
  if (isNumber(text) || isDate(text)) return '9';
  return (/\d{3}/.test(text) ? text.replace(/\p{L}+/gu, 'a') : text).replace(/\d+/g, '9');
}

/** How many of a row's cells are numbers, dates or codes like those under them. */
const dataCellsIn = (row: SheetRow, below: SheetRow[]): number =>
  row.cells.filter((_, place) => {
    const shape = shapeOf(headingAt(row, place));
    const under = below.map((each) => headingAt(each, place)).filter(Boolean);
    return shape.includes('9') && (below.length === 0 ? shape === '9' : under.map(shapeOf).includes(shape));
  }).length;

const filledIn = ({ cells }: SheetRow): number => cells.filter((cell) => textIn(cell)).length;

function headersIn({ name, rows }: Sheet, whole: Vocabulary, options: SheetOptions) {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const { headerRow } = options;
  const top = rows.slice(0, HEADER_DEPTH);
  const fullest = Math.max(...top.map(filledIn));
  const starts = headerRow ? rows.filter(({ row }) => row === headerRow) : top;
  return starts.flatMap((upper) => {
    const at = rows.indexOf(upper);
    const next = rows[at + 1];
    const dataCells = dataCellsIn(upper, rows.slice(at + 1, at + 1 + ROWS_COMPARED));
    const filled = filledIn(upper);
    const followsItsLike = top.slice(0, at).some((row) => filledIn(row) >= filled);
    const hasFigures = upper.cells.some((cell) => shapeOf(textIn(cell)).includes('9'));
    const isDated = dataCells > 0 && upper.cells.some((cell) => isDate(textIn(cell)));
    return lowerRowsOf(upper, next).map((lower) => {
      const columns = columnsOf(upper, lower, width);
      const headings = columns.map(({ heading }) => heading);
      const vocabulary = forHeader(whole, headings);
      const named = fieldsNamed(columns, vocabulary, options.columns);
      const needed = named.filter((rule) => rule.needed).length;
      // A title, or a row of data, may have a word in it that is also a heading.
      const inTheBody =
        followsItsLike && (isDated || (hasFigures ? named.length < 3 : named.length < 2 && needed === 0));
      const byChance =
        (filled === 1 && fullest > 1 && !lower) || (needed < 2 && (dataCells >= named.length || inTheBody));
      const known = byChance ? 0 : named.length + needed * 2 + Number(!!lower && namesIntervals(lower));
      // With no known heading, the first row that is about as full as any is the likeliest header.
      const fullness = (filled > fullest * 0.7 || filled >= fullest - 1 ? fullest : filled) / (fullest + 2);
      const score = known === 0 ? (filled > 1 ? fullness : fullness / 2) - (lower ? 1 : 0) : known - (lower ? 0.5 : 0);
      const [foreign, isData] = [known === 0 || (needed === 0 && named.length < 2), known === 0 && dataCells > 0];
      const bodyFrom = at + (lower ? 2 : 1);
      return { sheet: name, headerRow: upper.row, columns, vocabulary, rows, bodyFrom, score, foreign, isData, at };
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
  const { sheet, rows } = best;
  const headless = options.headerRow === 0 || (options.headerRow === undefined && best.isData);
  const columns = headless ? columnsOf(undefined, undefined, best.columns.length) : best.columns;
  const bodyFrom = headless ? (best.isData ? best.at : 0) : best.bodyFrom;
  const chosen: FoundTable['chosen'] = new Map();
  for (const [field, heading] of Object.entries(options.columns ?? {})) {
    const column = heading ? columnCalled(columns, heading) : null;
    if (column === undefined)
      throw new UnreadableFile(
        coded('sheet.noSuchColumn', 'No column is called {name}.', { name: quoted(heading ?? '') }),
      );
    chosen.set(field, column);
  }
  if (rows.length - bodyFrom > MOST_SHEET_ROWS) {
    throw new UnreadableFile(
      coded('sheet.tooManyRows', 'The sheet has more than {limit, number} rows. Split it into smaller files.', {
        limit: MOST_SHEET_ROWS,
      }),
    );
  }
  const body = rows.slice(bodyFrom);
  const profiles: ColumnProfile[] = [];
  return {
    sheet,
    headerRow: headless ? 0 : best.headerRow,
    columns,
    body,
    vocabulary: best.vocabulary,
    chosen,
    foreign: (headless || best.foreign) && chosen.size === 0,
    profileOf: ({ place }) => (profiles[place] ??= new ColumnProfile(body, place)),
  };
}

export function layoutOf(sheets: readonly Sheet[], table: FoundTable, taken: Record<string, SheetColumn>): SheetLayout {
  const columns = Object.fromEntries(Object.entries(taken).map(([field, { heading }]) => [field, heading]));
  const shown = table.columns.filter((column) => column.names.length > 0 || table.profileOf(column).samples.length > 0);
  const headings = shown.map(({ heading }) => heading);
  return {
    sheet: table.sheet,
    sheets: sheets.filter(({ rows }) => rows.length > 0).map(({ name }) => name),
    headerRow: table.headerRow,
    headings,
    samples: shown.map((column) => table.profileOf(column).samples),
    columns,
    ignored: headings.filter((heading) => !Object.values(columns).includes(heading)),
  };
}

/** Why a row under the header is still part of the table's frame, if it is. */
export function frameReason({ cells, row }: SheetRow, table: FoundTable, taken: SheetColumn[]): Message | undefined {
  if (taken.length > 1 && taken.every(({ place, names }) => names.includes(oneLine(textIn(cells[place]))))) {
    return coded('row.repeatsHeader', 'It repeats the header');
  }
  if (row > (table.body[1]?.row ?? row)) return undefined;
  const texts = cells.map(textIn).filter(Boolean);
  const countsUp =
    texts.length > 2 && texts.every((text, at) => Number(text.replace(/[()]/g, '').replace(',', '.')) === at + 1);
  return countsUp ? coded('row.numbersColumns', 'It only numbers the columns') : undefined;
}

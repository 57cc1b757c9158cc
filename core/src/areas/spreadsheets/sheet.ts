import { STARTS_LIKE_FORMULA } from '../../documents/csv';
import { coded, type Message } from '../../language/message';
import { inEnglish } from '../../language/translate';
import type { Role } from '../../records/roles';
import type { DecimalMark } from '../../values/typed-numbers';
import type { AssetStatus } from '../assets/model';

export const LARGEST_SHEET_BYTES = 25 * 1024 * 1024;
export const MOST_SHEET_ROWS = 250_000;
export const SHEET_TOO_LARGE = coded('sheet.tooLarge', 'The file is larger than 25 MB. Split it into smaller files.');

/** A workbook's numbers stay numbers, and its dates come as `YYYY-MM-DD`. */
export type SheetCell = string | number | undefined;

export interface SheetRow {
  /** As a spreadsheet program numbers it, from 1. */
  row: number;
  cells: SheetCell[];
}

/** A sheet without its empty rows. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export type DateOrder = 'dmy' | 'mdy';

export interface SheetOptions {
  commit?: boolean;
  sheet?: string;
  /** 0 says that there is no header. */
  headerRow?: number;
  /** The heading of each field's column. Null leaves the field out. */
  columns?: Record<string, string | null>;
  createUnits?: boolean;
  defaultUnitId?: string;
  /** For people whose row names no role. */
  defaultRole?: Role;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** What each of the file's status words means. */
  statuses?: Record<string, AssetStatus>;
  /** By heading, whether a column with no field of ours is kept as one of the organisation's own. */
  ownFields?: Record<string, boolean>;
  /** Whether the file's value replaces a person's: by a difference's key, or for all `conflicts` or all `outdated`. */
  overwrite?: Record<string, boolean>;
  /** By a row's tag, or `*` for the rest, whether it is the asset that it looks like. */
  sameAssets?: Record<string, boolean>;
  makeTags?: boolean;
  makeNames?: boolean;
  /** Such as "12 months", for rows that give a due date and no interval. */
  interval?: string;
  /** By task, the template or starter whose checklist its plans take. Null is none. */
  checklists?: Record<string, string | null>;
  /** By row number, whether a budget's row only adds up others. */
  sums?: Record<string, boolean>;
  /** Gives a budget's rows that have no total their quantity × price. */
  multiply?: boolean;
}

/** What was taken from a file, for the person to check. */
export interface SheetLayout {
  sheet: string;
  sheets: string[];
  headerRow: number;
  headings: string[];
  /** A few cells from under each of the headings. */
  samples: string[][];
  columns: Record<string, string>;
  ignored: string[];
}

export interface SheetQuestion {
  /** The option that answers it. */
  option: keyof SheetOptions;
  message: string;
  /** A value for that option which would do, and is most likely right. */
  proposed?: SheetOptions[keyof SheetOptions];
  /** The fields whose columns are asked for. */
  fields?: string[];
}

/** A file that can't be read at all. */
export class UnreadableFile extends Error {
  constructor(
    readonly reason: Message,
    options?: ErrorOptions,
  ) {
    super(inEnglish(reason), options);
  }
}

const NOTHING = /^(-+|[–—]|#?n\/[ad]|n\.a\.?|null)?$/i;

/** A cell's text, trimmed. The usual marks for "nothing here" count as empty. */
export function textIn(cell: SheetCell): string {
  const text = cell === undefined ? '' : String(cell).trim();
  if (NOTHING.test(text)) return '';
  return text.startsWith("'") && STARTS_LIKE_FORMULA.test(text) ? text.slice(1).trim() : text;
}

/** Full-width letters, digits and marks as the usual ones. NFKC on the rest would read 10² as 102. */
export const narrowed = (text: string): string =>
  text.replace(/[\u3000\uff00-\uffef]+/g, (wide) => wide.normalize('NFKC'));

export const oneLine = (text: string): string => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

export const quoted = (text: string): string => `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;

export const SHEET_MIMES: readonly string[] = [
  'text/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

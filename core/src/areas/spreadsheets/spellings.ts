import { phrase, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { isCalendarDate, addDays, type CalendarDate } from '../../values/dates';
import { foldText } from '../../values/text';
import type { DecimalMark } from '../../values/typed-numbers';
import { narrowed, quoted, textIn, type DateOrder, type SheetCell, type SheetQuestion, type SheetRow } from './sheet';

/** A kind of value that has two spellings, which can give one cell two meanings. */
export interface Spelling<Way extends string> {
  ways: readonly [Way, Way];
  /** The cell's meaning in each of the two ways, where it has one. */
  read(cell: SheetCell): readonly [string | undefined, string | undefined];
  option: 'decimalMark' | 'dateOrder';
  question: Message;
}

const NEITHER = [undefined, undefined] as const;
const LONGEST_VALUE = 60;

const CURRENCY =
  /[A-Z]{0,3}\p{Sc}|\bS\/\.?|\b(?:BRL|USD|EUR|GBP|MXN|ARS|CLP|COP|PEN|UYU|BOB|CAD|AUD|NZD|CHF|ZAR|INR)/gu;
const WITH_POINT = /^(?:\d*|[1-9]\d{0,2}(?:(?:,\d\d)*(?:,\d{3})+|(?:[\s'’]\d{3})+))(?:\.\d+)?(?:e[+-]?\d\d?)?$/i;

function digitsOf(text: string, sign: string): string | undefined {
  return /^\.?\d/.test(text) && WITH_POINT.test(text) ? sign + text.replace(/[,\s'’]/g, '') : undefined;
}

/** Gives plain digits with a decimal point. */
export const NUMBERS: Spelling<DecimalMark> = {
  ways: ['.', ','],
  option: 'decimalMark',
  question: phrase('Is its decimal mark a point or a comma?'),
  read(cell) {
    if (typeof cell === 'number') {
      // Fifteen digits are what a spreadsheet shows. The rest is the noise of binary arithmetic.
      const digits = String(Number(cell.toPrecision(15)));
      return [digits, digits];
    }
    const written = narrowed(textIn(cell));
    if (written.length > LONGEST_VALUE) return NEITHER;
    const signed = written.replace(CURRENCY, '').trim();
    const negative = /^[-−](.+)$|^(.+)-$|^\((.+)\)$/.exec(signed);
    const text = (negative?.slice(1).join('') ?? signed.replace(/^\+/, '')).trim();
    const sign = negative ? '-' : '';
    const swapped = text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
    return [digitsOf(text, sign), digitsOf(swapped, sign)];
  },
};

const MONTHS = 'jan|ene feb|fev mar apr|abr may|mai jun jul aug|ago sep|set oct|out nov dec|dez|dic'
  .split(' ')
  .map((starts) => new RegExp(`^(${starts})`));
const MONTH_ENDINGS =
  /^.{3}(\.|t|uary|ruary|ch|il|e|y|ust|t?ember|ober|e?r?eiro|r?e?ro|[czhi]?o|sto|t?i?embr[eo]|ubr[eo])?$/;

/** The month of this name, from 1. */
export function monthCalled(text: string): number | undefined {
  const name = foldText(narrowed(text));
  return (MONTH_ENDINGS.test(name) && MONTHS.findIndex((month) => month.test(name)) + 1) || undefined;
}

export const isMonthName = (text: string): boolean => monthCalled(text) !== undefined;

const TIME_OF_DAY = /(t|,?\s+)\d{1,2}:\d\d.*$/;
const EXCEL_DAY_ZERO = '1899-12-30';

function dateFrom(year = '', month = '', day = ''): CalendarDate | undefined {
  const century = year.length !== 2 ? '' : Number(year) < 50 ? '20' : '19';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : undefined;
}

function plainDate(text: string): CalendarDate | undefined {
  if (/^\d{5}([.,]\d+)?$/.test(text)) return addDays(EXCEL_DAY_ZERO, Number(text.slice(0, 5)));
  const yearFirst = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (yearFirst) return dateFrom(yearFirst[1], yearFirst[2], yearFirst[3]);
  // The last such word, because a weekday may come first and "martes" begins like March.
  const months = (text.match(/[a-z]{3,}/g) ?? []).map((word) => MONTHS.findIndex((month) => month.test(word)) + 1);
  const month = months.filter(Boolean).pop();
  const [first, second, ...more] = text.match(/\d+/g) ?? [];
  if (!month || !second || more.length > 0) return undefined;
  return first?.length === 4 ? dateFrom(first, String(month), second) : dateFrom(second, String(month), first);
}

export const DATES: Spelling<DateOrder> = {
  ways: ['dmy', 'mdy'],
  option: 'dateOrder',
  question: phrase('Does the day or the month come first?'),
  read(cell) {
    const written = narrowed(textIn(cell));
    if (written.length > LONGEST_VALUE) return NEITHER;
    const text = foldText(written).replace(TIME_OF_DAY, '');
    const [, first, second, year] = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{4}|\d\d)$/.exec(text) ?? [];
    if (year) return [dateFrom(year, second, first), dateFrom(year, first, second)];
    const date = plainDate(text);
    return [date, date];
  },
};

export interface SpeltColumn<Way extends string> {
  /** The spelling that the column's own cells prove, if they prove just one. */
  proven: Way | undefined;
  /** Asked when a cell has two meanings and the column proves neither. */
  question: SheetQuestion | undefined;
  /** Each row's value. Cells with two meanings are read in the proven way, or else in this one. */
  values(otherwise: Way | undefined): (string | undefined)[];
}

export function spellColumn<Way extends string>(
  { ways, read, option, question }: Spelling<Way>,
  rows: readonly SheetRow[],
  place: number,
  heading: string,
): SpeltColumn<Way> {
  // Dates and prices repeat down a column, so each is read once.
  const known = new Map<SheetCell, ReturnType<typeof read>>();
  const meanings = rows.map(({ cells }) => {
    const cell = cells[place];
    let meaning = known.get(cell);
    if (!meaning) known.set(cell, (meaning = read(cell)));
    return meaning;
  });
  const proves = (at: 0 | 1) => meanings.some((both) => both[at] !== undefined && both[1 - at] === undefined);
  const [first, second] = [proves(0), proves(1)];
  const proven = first === second ? undefined : ways[first ? 0 : 1];
  const open = proven ? undefined : rows[meanings.findIndex(([a, b]) => a && b && a !== b)];
  const valuesIn = (way: 0 | 1) => meanings.map((both) => both[way] ?? both[1 - way]);
  const inEachWay: (string | undefined)[][] = [];
  return {
    proven,
    question: open && {
      option,
      message: t('{text} in row {row}, under {heading}, can be read in two ways. {question}', {
        text: quoted(textIn(open.cells[place])),
        row: open.row,
        heading: quoted(heading),
        question,
      }),
    },
    values(otherwise) {
      const way = (proven ?? otherwise) === ways[1] ? 1 : 0;
      return (inEachWay[way] ??= valuesIn(way));
    },
  };
}

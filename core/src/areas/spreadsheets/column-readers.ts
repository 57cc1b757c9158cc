import { coded, type Message } from '../../language/message';
import { MAX_CENTS } from '../../values/fields';
import { centsAsDecimal, toCents } from '../../values/money';
import { HIGHEST_READING } from '../meters/reading-fields';
import type { Taken } from './assign-columns';
import { withoutMeterUnit } from './cell-kinds';
import { saysNoNumber } from './column-profile';
import type { SheetColumn } from './find-table';
import { narrowed, oneLine, textIn, type SheetOptions, type SheetQuestion, type SheetRow } from './sheet';
import { DATES, NUMBERS, spellColumn, type Spelling } from './spellings';

interface ColumnReader {
  /** Undefined where the cell is not what the field needs, and blank where it says "none". */
  value(text: string, at: number): string | undefined;
  complaint?(cell: Record<'text' | 'heading', string>): Message;
  question?: SheetQuestion;
}

const ROUNDED_BY_EXCEL = /^\d([.,]\d+)?E\+\d{2,}$/i;
const SERVICE_DATES = ['lastDone', 'nextDue'];
const POINT_ZERO = /^(\d+)[.,]0$/;

/** No odometer shows three decimals, so 45.200 has one meaning. */
const KILOMETRES: typeof NUMBERS = {
  ...NUMBERS,
  read: (cell) => NUMBERS.read(typeof cell === 'string' ? cell.replace(/^(\d{1,3})[.,](\d{3})$/, '$1$2') : cell),
};

function readerFor(
  field: string,
  { place, heading }: SheetColumn,
  body: SheetRow[],
  options: SheetOptions,
): ColumnReader {
  const spelt = <Way extends string>(spelling: Spelling<Way>, chosen: Way | undefined, rows = body) => {
    const column = spellColumn(spelling, rows, place, heading);
    return { values: column.values(chosen), question: chosen ? undefined : column.question };
  };
  switch (field) {
    case 'value': {
      const { values, question } = spelt(NUMBERS, options.decimalMark);
      const isAmount = (digits: string) => Number(digits) >= 0 && Number(digits) * 100 <= MAX_CENTS;
      const value = (_: string, at: number) =>
        values[at] && isAmount(values[at]) ? centsAsDecimal(toCents(values[at])) : undefined;
      return {
        value,
        question,
        complaint: (cell) => coded('row.notAmount', '{text} under {heading} is not an amount', cell),
      };
    }
    case 'acquiredAt':
    case 'disposedOn':
    case 'warrantyEnd':
    case 'nextDue':
    case 'unmovedDate':
    case 'lastDone': {
      const { values, question } = spelt(DATES, options.dateOrder);
      return {
        value: (_, at) => values[at],
        question,
        complaint: (cell) => coded('row.notDate', '{text} under {heading} is not a date', cell),
      };
    }
    case 'hours':
    case 'odometer': {
      const bare = (cell: SheetRow['cells'][number], at: number) =>
        at === place && typeof cell === 'string' ? withoutMeterUnit(cell) : cell;
      const rows = body.map(({ row, cells }) => ({ row, cells: cells.map(bare) }));
      const { values, question } = spelt(field === 'odometer' ? KILOMETRES : NUMBERS, options.decimalMark, rows);
      return {
        value(_, at) {
          const reading = field === 'odometer' ? Math.round(Number(values[at])) : Number(values[at]);
          return reading >= 0 && reading <= HIGHEST_READING ? String(reading) : undefined;
        },
        question,
        complaint: (cell) => coded('row.notReading', "{text} under {heading} is not a meter's reading", cell),
      };
    }
    case 'year':
      return {
        // "2019/2020" is the year of making and then the model's.
        value: (text) => /^((?:19|20)\d\d)(?:[.,]0+| ?[/-] ?(?:\d\d){1,2})?$/.exec(narrowed(text))?.[1],
        complaint: (cell) => coded('row.notYear', '{text} under {heading} is not a year', cell),
      };
    case 'plate':
    case 'tag':
    case 'serial': {
      // Some programs write whole numbers as 29121.0, but among 1.1 and 1.2, 1.0 is a tag.
      const numbered = body.some(({ cells }) => /^\d+[.,][1-9]$/.test(textIn(cells[place])));
      return {
        value(text) {
          if (ROUNDED_BY_EXCEL.test(text)) return undefined;
          return saysNoNumber(text) ? '' : numbered ? text : text.replace(POINT_ZERO, '$1');
        },
        complaint: (cell) =>
          coded(
            'row.lostDigits',
            '{text} under {heading} has lost digits in the spreadsheet. Format the column as text and fill it in again',
            cell,
          ),
      };
    }
    case 'notes':
    case 'instructions':
    case 'checklist':
    case 'covers':
      return { value: (text) => text };
    default:
      return { value: oneLine };
  }
}

/** How each of the taken columns is read. */
export function columnReaders(taken: Taken, body: SheetRow[], options: SheetOptions) {
  // A last service and the next are written by one hand, so either can show the order of day and month.
  const [proven] = SERVICE_DATES.flatMap((field) => {
    const column = taken[field];
    return (column && spellColumn(DATES, body, column.place, column.heading).proven) ?? [];
  });
  const forServices = { dateOrder: proven, ...options };
  return Object.entries(taken).map(([field, column]) => ({
    field,
    ...column,
    ...readerFor(field, column, body, SERVICE_DATES.includes(field) ? forServices : options),
  }));
}

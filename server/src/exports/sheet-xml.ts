// The rows of a worksheet, as ECMA-376 spells them. SheetJS can only write a sheet that it holds whole.
import { DAY_MS, type Cell, type WorkbookColumn } from '@fmm/core';
import { utils } from '@e965/xlsx';
import { LRUCache } from 'lru-cache';

export type SheetColumn = Pick<WorkbookColumn<unknown>, 'title' | 'kind'>;

/** The workbook's styles have these in this order, after the plain one. */
export const NUMBER_FORMATS = ['yyyy-mm-dd', 'yyyy-mm-dd hh:mm:ss', '#,##0.00'];
const [DATE_STYLE, TIME_STYLE, MONEY_STYLE] = [1, 2, 3];

const LONGEST_CELL = 32_767;
/** Leaves room to say where the text goes on. */
const PIECE_OF_A_CELL = /[^]{1,32000}[\udc00-\udfff]?/g;

const DAYS_BEFORE_1970 = 25_569;
/** Spreadsheet programs disagree about the days before March 1900. */
const FIRST_SURE_DAY = 61;
const QUARTER_HOUR_MS = 15 * 60_000;

const XML_ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };
// What XML can't hold is written as _x0001_, so text that looks like that is escaped too.

const UNSAFE = /[&<>\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-f]{4})/gi;

const escaped = (text: string): string =>
  text.replace(
    UNSAFE,
    (mark) => XML_ESCAPES[mark] ?? `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

const columnLetters: string[] = [];
const lettersOf = (place: number): string => (columnLetters[place] ??= utils.encode_col(place));

/** A spreadsheet's times have no zone, so each is moved to what the clocks there showed. */
export function wallClockIn(timeZone: string): (time: number) => number {
  // Sweden writes its times as ISO 8601 does.
  const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  const offsetAt = (time: number) => Date.parse(`${format.format(time).replace(' ', 'T')}Z`) - time;
  const offsets = new LRUCache<number, number>({
    max: 200_000,
    memoMethod: (quarter) => offsetAt(quarter * QUARTER_HOUR_MS),
  });
  return (time) => time + offsets.memo(Math.floor(time / QUARTER_HOUR_MS));
}

/** Writes one worksheet: its `start`, each `row`, and its `end`. */
export class SheetXml {
  /** With the headings. */
  rows = 0;
  private width: number;

  constructor(
    private readonly columns: readonly SheetColumn[],
    private readonly wallClock: (time: number) => number,
  ) {
    this.width = columns.length;
  }

  get range(): string {
    return `A1:${lettersOf(this.width - 1)}${this.rows}`;
  }

  start(): string {
    const widths = this.columns.map(
      ({ title }, at) =>
        `<col min="${at + 1}" max="${at + 1}" width="${Math.max(22, title.length + 4)}" customWidth="1"/>`,
    );
    return `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>${this.row(this.columns.map(({ title }) => title))}`;
  }

  /** A text that is too long for its cell goes on in cells after the last column, each naming the next. */
  row(cells: readonly Cell[]): string {
    const row = String(++this.rows);
    let [written, overflow, width] = ['', '', cells.length];
    const text = (place: number, words: string) =>
      `<c r="${lettersOf(place)}${row}" t="inlineStr"><is><t xml:space="preserve">${escaped(words)}</t></is></c>`;
    cells.forEach((cell, place) => {
      if (cell === null || cell === '') return;
      const figure = this.figure(cell, this.columns[place]?.kind);
      if (figure) written += `<c r="${lettersOf(place)}${row}" s="${figure.style}"><v>${figure.value}</v></c>`;
      else if ((cell as string).length <= LONGEST_CELL) written += text(place, cell as string);
      else {
        const [first, ...rest] = ((cell as string).match(PIECE_OF_A_CELL) as string[]).map((piece, at, { length }) =>
          at < length - 1 ? `${piece} [→ ${lettersOf(width + at)}]` : piece,
        );
        written += text(place, first as string);
        for (const piece of rest) overflow += text(width++, piece);
      }
    });
    this.width = Math.max(this.width, width);
    return `<row r="${row}">${written}${overflow}</row>`;
  }

  end(): string {
    return `</sheetData><autoFilter ref="${this.range}"/></worksheet>`;
  }

  private figure(cell: string | number, kind: SheetColumn['kind']): { value: number; style: number } | undefined {
    if (typeof cell === 'number')
      return kind === 'money' ? { value: cell / 100, style: MONEY_STYLE } : { value: cell, style: 0 };
    const time = kind === 'time' && /^\d{4}-\d\d-\d\d(T|$)/.test(cell) ? Date.parse(cell) : NaN;
    if (Number.isNaN(time)) return undefined;
    const hasTime = cell.includes('T');
    const value = (hasTime ? this.wallClock(time) : time) / DAY_MS + DAYS_BEFORE_1970;
    return value >= FIRST_SURE_DAY ? { value, style: hasTime ? TIME_STYLE : DATE_STYLE } : undefined;
  }
}

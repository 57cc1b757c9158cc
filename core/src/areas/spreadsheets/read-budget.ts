import Big from 'big.js';
import { phrase, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { MAX_CENTS } from '../../values/fields';
import { sumOf, toCents } from '../../values/money';
import { lineProblem } from '../contracts/budget-lines';
import type { BudgetLine } from '../contracts/model';
import { chooseFigures, multipliesOut, type Figures } from './budget-columns';
import { findTable, frameReason, layoutOf, type FoundTable, type SheetColumn } from './find-table';
import { BUDGET_COLUMNS } from './headings';
import { sectionSums } from './section-sums';
import {
  oneLine,
  quoted,
  textIn,
  type Sheet,
  type SheetLayout,
  type SheetOptions,
  type SheetQuestion,
  type SheetRow,
} from './sheet';
import { A_SUM, isTotalLabel, namesPart, namesTotal } from './total-words';

interface ExtractedLine extends BudgetLine {
  row: number;
  /** Why it must be mended before the budget can be accepted. */
  problem?: string;
}

interface SkippedRow {
  row: number;
  reason: string;
  text: string;
  /** What it would add, where it has a total. */
  line?: BudgetLine;
}

export interface Extraction extends SheetLayout {
  lines: ExtractedLine[];
  skipped: SkippedRow[];
  printedTotalCents?: number;
  /** The rows that may be lines or sums, which the option `sums` settles. */
  maybeSums: { row: number; text: string; totalCents: number }[];
  /** How many rows have a quantity and a price but no total, which the option `multiply` fills in. */
  withoutTotal: number;
  questions: SheetQuestion[];
  notes: string[];
}

interface Entry extends Figures {
  row: number;
  text: string;
  totalCents: number | undefined;
  /** Whether its quantity and price make it a line, whatever the rows around it add up to. */
  priced: boolean;
  saysTotal: boolean;
  skip: Message | undefined;
}

const LONGEST_DESCRIPTION = 1000;

/** The description or, where that is blank, the first words in the row. */
function textOf({ cells }: SheetRow, description: SheetColumn | undefined): string {
  const own = description && textIn(cells[description.place]);
  const text = own || cells.map(textIn).find((each) => /\p{L}{3}/u.test(each));
  return oneLine(text ?? '').slice(0, LONGEST_DESCRIPTION);
}

function entriesOf(table: FoundTable, taken: Record<string, SheetColumn>, figures: Figures[]): Entry[] {
  const columns = Object.values(taken);
  return table.body.map((sheetRow, at) => {
    const { qty, price, total } = figures[at] ?? {};
    const totalCents = total === undefined ? undefined : toCents(total);
    const text = textOf(sheetRow, taken.description);
    const written = taken.total && textIn(sheetRow.cells[taken.total.place]);
    const noTotal = written
      ? phrase('Its total, {text}, is not a number', { text: quoted(written) })
      : phrase('It has no total');
    const tooLarge = [qty, price, total].some((figure) => Math.abs(Number(figure ?? 0)) * 100 > MAX_CENTS);
    const unusable = tooLarge ? phrase('Its figures are too large') : total === undefined ? noTotal : undefined;
    const skip = frameReason(sheetRow, table, columns) ?? unusable;
    // A total row may add up the quantities and prices too, and then they don't multiply out.
    const priced =
      qty !== undefined &&
      price !== undefined &&
      (multipliesOut({ qty, price, total }) || (text !== '' && !isTotalLabel(text)));
    const saysTotal = !priced && namesTotal(text);
    return {
      row: sheetRow.row,
      text,
      qty,
      price,
      total,
      totalCents: skip ? undefined : totalCents,
      priced,
      saysTotal,
      skip,
    };
  });
}

/**
 * Skips the rows that only add up others: a heading with the sum of the lines under it, or a
 * subtotal with the sum of those above. Gives the rows that stand for the whole budget.
 */
function skipSums(entries: Entry[], isLine: (entry: Entry) => boolean, plainList: boolean): Entry[] {
  const sumsBefore = [0];
  const linesBefore = [0];
  entries.forEach((entry, at) => {
    const counts = isLine(entry) && !entry.saysTotal;
    sumsBefore.push((sumsBefore[at] ?? 0) + (counts ? (entry.totalCents ?? 0) : 0));
    linesBefore.push((linesBefore[at] ?? 0) + Number(counts));
  });
  const placeOfSum = new Map(sumsBefore.map((sum, at) => [sum, at]));
  const edges = new Set([0, entries.length]);
  entries.forEach((entry, at) => (!isLine(entry) || entry.saysTotal) && edges.add(at).add(at + 1));
  // One line with the same amount may be chance, unless that line is a whole section.
  const spans = (from: number | undefined, to: number | undefined) => {
    if (from === undefined || to === undefined) return false;
    const count = (linesBefore[to] ?? 0) - (linesBefore[from] ?? 0);
    return count > 1 || (count === 1 && !plainList && edges.has(from) && edges.has(to));
  };

  let running = 0;
  const wholes: Entry[] = [];
  entries.forEach((entry, at) => {
    const { totalCents: cents, priced, saysTotal, text } = entry;
    if (cents === undefined || entry.skip) return;
    const above = spans(placeOfSum.get((sumsBefore[at] ?? 0) - cents), at);
    const below = spans(at + 1, placeOfSum.get((sumsBefore[at + 1] ?? 0) + cents));
    const allSoFar = cents === running && spans(0, at);
    const repeatsLine = !!entries[at - 1]?.text && entries[at - 1]?.totalCents === cents;
    const addsUp = plainList
      ? (!text && (above || allSoFar || repeatsLine)) || (allSoFar && at === entries.length - 1)
      : above || below || allSoFar;
    if (priced || !(saysTotal || (cents !== 0 && addsUp))) {
      running += cents;
      return;
    }
    entry.skip = A_SUM;
    if (!namesPart(text) && (saysTotal || allSoFar)) wholes.push(entry);
  });
  return wholes;
}

function skipSections(entries: Entry[]): void {
  const amountsOf = (some: Entry[]) => some.map(({ totalCents = 0 }) => totalCents);
  const usable = entries.filter(({ skip }) => !skip);
  const lines = usable.filter(({ saysTotal }) => !saysTotal);
  const totals = usable.filter(({ saysTotal }) => saysTotal);
  for (const place of sectionSums(amountsOf(lines), amountsOf(totals))) (lines[place] as Entry).skip = A_SUM;
}

/** Among amounts alone, the described rows that only arithmetic calls sums, with no printed total to bear it out. */
function sumsInDoubt(entries: Entry[], wholes: Entry[]): Entry[] {
  const lines = entries.filter(({ skip }) => !skip);
  const sums = entries.filter(({ skip, saysTotal, text }) => skip === A_SUM && !saysTotal && text);
  const total = sumOf(lines, ({ totalCents = 0 }) => totalCents);
  if (wholes.some(({ saysTotal, totalCents }) => totalCents === total && (saysTotal || sums.length > 1))) return [];
  const inCapitals = ({ text }: Entry) => text !== text.toLowerCase() && text === text.toUpperCase();
  return lines.some(inCapitals) ? sums : sums.filter((sum) => !inCapitals(sum));
}

function sumsQuestion(doubted: Entry[]): SheetQuestion {
  const [{ row, text }] = doubted as [Entry];
  const message = t(
    '{text} in row {row} equals the sum of the rows next to it{more, plural, =0 {} one {, and so does # other row} other {, and so do # other rows}}. Is it a total, or a line of its own?',
    { text: quoted(text), row, more: doubted.length - 1 },
  );
  return { option: 'sums', message, proposed: Object.fromEntries(doubted.map((each) => [each.row, true])) };
}

function lineOf({ row, text, qty: written, price, totalCents = 0 }: Entry): BudgetLine {
  const description = text || t('Row {row}', { row });
  const derived = price && Number(price) !== 0 ? new Big(totalCents).div(100).div(price).round(4).toNumber() : 1;
  const qty = written === undefined ? derived : Number(written);
  const unitPriceCents = price ? toCents(price) : qty === 0 ? 0 : new Big(totalCents).div(qty).round().toNumber();
  return { description, qty, unitPriceCents, totalCents };
}

/** Finds a supplier's lines. Every row under the header comes back as a line or as a skipped row. */
export function readBudget(sheets: readonly Sheet[], options: SheetOptions): Extraction {
  const table = findTable(sheets, BUDGET_COLUMNS, options);
  const { taken, figures, questions, notes } = chooseFigures(table, options);
  const lacksTotal = (row: Figures): row is Figures & Record<'qty' | 'price', string> =>
    row.total === undefined && !!row.qty && !!row.price;
  const withTotal = (row: Figures) =>
    options.multiply && lacksTotal(row) ? { ...row, total: new Big(row.qty).times(row.price).toFixed(2) } : row;
  const entries = entriesOf(table, taken, figures.map(withTotal));
  const isLine = ({ skip, qty, price }: Entry) =>
    !skip && (qty !== undefined || !taken.qty) && (price !== undefined || !taken.unitPrice);
  const plainList = !taken.qty && !taken.unitPrice;
  if (plainList) skipSections(entries);
  let wholes = skipSums(entries, isLine, plainList);
  const doubted = plainList ? sumsInDoubt(entries, wholes) : [];
  for (const entry of doubted) if (options.sums?.[entry.row] === false) entry.skip = undefined;
  wholes = wholes.filter(({ skip }) => skip);
  if (doubted.some(({ row }) => options.sums?.[row] === undefined)) questions.push(sumsQuestion(doubted));

  const lines: ExtractedLine[] = [];
  const skipped: SkippedRow[] = [];
  for (const entry of entries) {
    const { row, text, totalCents, skip } = entry;
    if (isLine(entry)) {
      const line = lineOf(entry);
      const problem = lineProblem(line);
      lines.push({ row, ...line, problem: problem && t(problem) });
    } else {
      const line = totalCents ? lineOf({ ...entry, qty: '1', price: undefined }) : undefined;
      skipped.push({ row, text, reason: t(skip ?? phrase('It has a total, but no quantity or price')), line });
    }
  }
  const sum = sumOf(lines, (line) => line.totalCents);
  const last = wholes.at(-1)?.totalCents;
  // Where each section ends in a plain "Total", the last of them is not the budget's.
  const sectionsOnly = last !== sum && sumOf(wholes, (whole) => whole.totalCents ?? 0) === sum;
  return {
    ...layoutOf(sheets, table, taken),
    lines,
    skipped,
    printedTotalCents: sectionsOnly ? undefined : last,
    maybeSums: doubted.map(({ row, text, totalCents = 0 }) => ({ row, text, totalCents })),
    withoutTotal: figures.filter(lacksTotal).length,
    questions,
    notes,
  };
}

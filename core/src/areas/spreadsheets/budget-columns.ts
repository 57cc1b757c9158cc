import { t } from '../../language/translate';
import type { DecimalMark } from '../../values/typed-numbers';
import {
  byHeading,
  candidatesFor,
  columnsQuestion,
  isUnnamed,
  noteOn,
  type Candidate,
  type Taken,
} from './assign-columns';
import { hasCurrency, isMoney, isWhole, isSmallCount } from './cell-kinds';
import { FIT, headingKey, type FieldRule } from './field-rule';
import type { FoundTable, SheetColumn } from './find-table';
import { BUDGET_COLUMNS } from './headings';
import type { SheetOptions, SheetQuestion } from './sheet';
import { NUMBERS, spellColumn, type SpeltColumn } from './spellings';

/** A row's numbers, as plain digits. */
export interface Figures {
  qty?: string;
  price?: string;
  total?: string;
}

type Values = (string | undefined)[];
type Trio = [qty: Candidate | undefined, price: Candidate | undefined, total: Candidate | undefined];
type Rivals = [qtys: Candidate[], prices: Candidate[], totals: Candidate[]];
type Speller = (column: SheetColumn) => SpeltColumn<DecimalMark>;

interface Try {
  trio: Trio;
  values: Values[];
  /** How many rows multiply out. */
  agreed: number;
}

const FIGURES = ['qty', 'unitPrice', 'total'] as const;
const MOST_NAMED_RIVALS = 4;
const MOST_RIVALS = 8;
const ROWS_TRIED_BY_CONTENTS = 300;
const ADJUSTED = /\b(incl\w*|with|after|com|con|c|vat|gst|iva|igv|bdi)\b/;

/** A rough test for telling columns and rows apart. `lineProblem` is the rule. */
export const multipliesOut = ({ qty, price, total }: Figures): boolean =>
  Number(total) !== 0 && Math.abs(Number(qty) * Number(price) - Number(total)) < 0.0151;

const timesOut = ([qtys, prices, totals = []]: Values[], rows: number): number =>
  totals.slice(0, rows).filter((total, at) => multipliesOut({ qty: qtys?.[at], price: prices?.[at], total })).length;

/** Every way to take a quantity, a price and a total from different columns, the best named first. */
function triosIn([qtys, prices, totals]: Rivals, most: number): Trio[] {
  const choices = (rivals: Candidate[], ...used: (Candidate | undefined)[]) => {
    const free = rivals.filter(({ column }) => used.every((each) => each?.column !== column)).slice(0, most);
    return free.length > 0 ? free : [undefined];
  };
  return choices(totals).flatMap((total) =>
    choices(qtys, total).flatMap((qty) => choices(prices, total, qty).map((price): Trio => [qty, price, total])),
  );
}

function spellerOf({ body }: FoundTable): Speller {
  const spelt = new Map<SheetColumn, SpeltColumn<DecimalMark>>();
  return (column) => {
    const found = spelt.get(column) ?? spellColumn(NUMBERS, body, column.place, column.heading);
    spelt.set(column, found);
    return found;
  };
}

/** Each trio under each decimal mark, those that multiply out most often first. */
function tryOut(trios: Trio[], spell: Speller, { decimalMark }: SheetOptions, rows = Infinity): Try[] {
  const marks = decimalMark ? [decimalMark] : NUMBERS.ways;
  const tries = trios.flatMap((trio) =>
    marks.map((mark) => {
      const values = trio.map((each) => (each ? spell(each.column).values(mark) : []));
      return { trio, values, agreed: timesOut(values, rows) };
    }),
  );
  return tries.sort((a, b) => b.agreed - a.agreed);
}

/** Arithmetic finds the figures that no heading names. It is `sure` if no other columns would do as well. */
function byArithmetic(table: FoundTable, rivals: Rivals, spell: Speller, options: SheetOptions) {
  const whole = triosIn(rivals, MOST_RIVALS).filter((trio) => trio.every(Boolean));
  const tries = tryOut(whole, spell, options, ROWS_TRIED_BY_CONTENTS).filter(({ agreed, values }) => {
    const rows = values[2]?.slice(0, ROWS_TRIED_BY_CONTENTS).filter((_, at) => values.every((each) => each[at]));
    return agreed > (rows?.length ?? 0) / 2;
  });
  const likeQuantity = (each: Candidate | undefined) => {
    const profile = each && table.profileOf(each.column);
    return profile ? profile.share(isWhole) - profile.share(hasCurrency) : 0;
  };
  const lead = ({ trio: [qty, price] }: Try) => likeQuantity(qty) - likeQuantity(price);
  const [best] = tries.sort((a, b) => b.agreed - a.agreed || lead(b) - lead(a));
  if (!best) return undefined;
  const columns = best.trio.map((each) => each?.column);
  const differs = ({ trio }: Try) => trio.some((each) => !columns.includes(each?.column));
  const swapped = ({ trio }: Try) => trio[0]?.column !== columns[0];
  const sure = !tries.some((each) =>
    differs(each) ? each.agreed > best.agreed / 2 : swapped(each) && lead(best) < 0.5,
  );
  return { trio: best.trio, sure };
}

/** The quantity, price and total: by their headings if those multiply out, or else by what the columns hold. */
function findTrios(table: FoundTable, spell: Speller, options: SheetOptions): { trios: Trio[]; sure: boolean } {
  const all = FIGURES.map((field) => candidatesFor(table, field).filter(({ ground }) => ground !== 'empty')) as Rivals;
  const named = all.map((rivals) => rivals.filter(byHeading)) as Rivals;
  const [qtys, prices, totals] = named;
  const unnamed = (at: 0 | 1 | 2) =>
    all[at].filter(({ column }) => !named.flat().some((each) => each.column === column));
  const trios = triosIn(named, MOST_NAMED_RIVALS);
  if (trios.some((trio) => trio.every(Boolean))) return { trios, sure: true };

  // "Unit price" and "Value" are both prices by name, so a total may be among the prices.
  const open: Rivals = [
    qtys.length > 0 ? qtys : unnamed(0),
    prices.length > 0 ? prices : unnamed(1),
    totals.length > 0 ? totals : all[2],
  ];
  const found = byArithmetic(table, open, spell, options);
  if (found) return { trios: [found.trio], sure: found.sure };
  if (totals.length > 0) return { trios, sure: true };
  // A list with nothing but a price on each row: that price is the row's total.
  if (qtys.length === 0 && prices.length > 0 && options.columns?.unitPrice === undefined) {
    const counts = unnamed(0).map(({ column }) => table.profileOf(column));
    const perUnit = prices.every(({ column }) => /unit/i.test(column.heading));
    const hidesQuantity = perUnit && counts.some((each) => each.mostly(isSmallCount) && !each.countsUp);
    return { trios: triosIn([[], [], prices], MOST_NAMED_RIVALS), sure: !hidesQuantity };
  }
  const amounts = unnamed(2).filter(({ column }) => !table.profileOf(column).countsUp);
  const money = amounts.filter(({ column }) => table.profileOf(column).mostly(isMoney));
  if (qtys.length > 0 && prices.length > 0 && money.length === 0) return { trios, sure: true };
  const total = money.at(-1) ?? amounts.at(-1);
  const alone = amounts.length === 1 && money.length === 1 && qtys.length + prices.length === 0;
  return { trios: [[qtys[0], prices[0], total]], sure: !total || alone };
}

/** The figures that multiply out more often than `best` once a column with an unknown heading is one of them. */
function hiddenRival(table: FoundTable, best: Try, spell: Speller, options: SheetOptions): Try | undefined {
  if (!best.trio.every(Boolean)) return undefined;
  const all = FIGURES.map((field) => candidatesFor(table, field));
  const trios = all.flatMap((open) => {
    const unknown = open.filter((each) => !byHeading(each) && isUnnamed(table, each.column));
    const rivals = all.map((each) => (each === open ? unknown : each.filter(byHeading))) as Rivals;
    return triosIn(rivals, MOST_NAMED_RIVALS).filter((trio) => trio.every(Boolean));
  });
  const [rival] = tryOut(trios, spell, options, ROWS_TRIED_BY_CONTENTS);
  return rival && rival.agreed > timesOut(best.values, ROWS_TRIED_BY_CONTENTS) ? rival : undefined;
}

/** Whether a rival puts the total in doubt. A plain "Total" may rightly be quantity × price with tax or a discount. */
function contestsTotal({ trio: rival }: Try, { trio }: Try): boolean {
  const [qty, price, total] = trio.map((each, at) => each?.column !== rival[at]?.column);
  const heading = headingKey(trio[2]?.column.heading ?? '');
  const mayBeAdjusted = BUDGET_COLUMNS.total.fit(heading) > FIT.like || ADJUSTED.test(heading);
  return !!total && (qty || price || !mayBeAdjusted);
}

/** Takes the quantity, price and total that multiply out most often, and a description from the other columns. */
export function chooseFigures(table: FoundTable, options: SheetOptions) {
  const spell = spellerOf(table);
  const { trios, sure } = findTrios(table, spell, options);
  const [first, ...others] = tryOut(trios, spell, options) as [Try, ...Try[]];
  const hidden = hiddenRival(table, first, spell, options);
  const best = hidden && contestsTotal(hidden, first) ? hidden : first;
  const isFree = ({ column }: Candidate) => best.trio.every((each) => each?.column !== column);
  const [description, ...texts] = candidatesFor(table, 'description').filter(isFree);
  const picks = [['description', description] as const, ...FIGURES.map((field, at) => [field, best.trio[at]] as const)];
  const taken: Taken = Object.fromEntries(picks.flatMap(([field, pick]) => (pick ? [[field, pick.column]] : [])));
  const notes = picks.flatMap(([field, pick], at) => {
    const mayHide = ({ column }: Candidate) =>
      field === 'description'
        ? isUnnamed(table, column) && !/descri/i.test(pick?.column.heading ?? '')
        : hidden?.trio[at - 1]?.column === column;
    const rivals = candidatesFor(table, field).filter(
      (each) => (byHeading(each) || mayHide(each)) && isFree(each) && each.column !== pick?.column,
    );
    const columns = rivals.map(({ column }) => column);
    return pick ? noteOn(table.vocabulary[field] as FieldRule, pick, columns) : [];
  });

  const questions: SheetQuestion[] = [];
  const textInDoubt = table.foreign && description?.ground === 'guess' && texts.length > 0;
  if (taken.total && (!sure || best !== first || textInDoubt))
    questions.push(columnsQuestion(table, ['description', ...FIGURES], taken));
  if (table.headerRow === 0 && questions.length === 0)
    notes.unshift(t('The file has no header, so every row is read.'));
  const tied = others.some(({ trio, agreed }) => trio === best.trio && agreed === best.agreed);
  const mark = tied ? best.trio.map((each) => each && spell(each.column).question).find(Boolean) : undefined;
  if (mark) questions.push(mark);

  const [qtys, prices, totals] = best.values;
  const figures = table.body.map((_, at): Figures => ({ qty: qtys?.[at], price: prices?.[at], total: totals?.[at] }));
  return { taken, figures, questions, notes };
}

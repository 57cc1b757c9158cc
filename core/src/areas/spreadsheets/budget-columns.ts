import type { DecimalMark } from '../../values/typed-numbers';
import { assignColumns, type FoundTable, type SheetColumn } from './find-table';
import { headingKey } from './headings';
import { textIn, type SheetOptions, type SheetQuestion } from './sheet';
import { NUMBERS, spellColumn, type SpeltColumn } from './spellings';

/** A row's numbers, as plain digits. */
export interface Figures {
  qty?: string;
  price?: string;
  total?: string;
}

type Values = (string | undefined)[];
type Trio = [qty: SheetColumn | undefined, price: SheetColumn | undefined, total: SheetColumn | undefined];

const MOST_RIVALS = 4;

/** A rough test for telling columns and rows apart. `lineProblem` is the rule. */
export const multipliesOut = ({ qty, price, total }: Figures): boolean =>
  Number(total) !== 0 && Math.abs(Number(qty) * Number(price) - Number(total)) < 0.0151;

const timesOut = ([qtys, prices, totals = []]: Values[]): number =>
  totals.filter((total, at) => multipliesOut({ qty: qtys?.[at], price: prices?.[at], total })).length;

/** Every way to take a quantity, a price and a total from different columns, the best named first. */
function triosIn(rivals: FoundTable['rivals']): Trio[] {
  const choices = (field: string, ...used: (SheetColumn | undefined)[]) => {
    const free = (rivals[field] ?? []).filter((column) => !used.includes(column)).slice(0, MOST_RIVALS);
    return free.length > 0 ? free : [undefined];
  };
  return choices('total').flatMap((total) =>
    choices('qty', total).flatMap((qty) => choices('unitPrice', total, qty).map((price): Trio => [qty, price, total])),
  );
}

/** Among rival columns, takes the quantity, price and total that multiply out most often. */
export function chooseFigures(table: FoundTable, options: SheetOptions) {
  const { body, rivals } = table;
  const spelt = new Map<SheetColumn, SpeltColumn<DecimalMark>>();
  const spell = (column: SheetColumn) => {
    if (!spelt.has(column)) spelt.set(column, spellColumn(NUMBERS, body, column.place, column.heading));
    return spelt.get(column) as SpeltColumn<DecimalMark>;
  };
  const holdsNumbers = (column: SheetColumn) => spell(column).values('.').some(Boolean);
  const numeric = (field: string) => (rivals[field] ?? []).filter(holdsNumbers);
  const [qty, unitPrice, total] = [numeric('qty'), numeric('unitPrice'), numeric('total')];
  // A list with nothing but a price on each row: that price is the row's total.
  const priceIsTotal = total.length + qty.length === 0 && options.columns?.unitPrice === undefined;
  const trios = triosIn(priceIsTotal ? { total: unitPrice } : { qty, unitPrice, total });

  const marks = options.decimalMark ? [options.decimalMark] : NUMBERS.ways;
  const tries = trios.flatMap((trio) =>
    marks.map((mark) => {
      const values = trio.map((column) => (column ? spell(column).values(mark) : []));
      return { trio, mark, values, agreed: timesOut(values) };
    }),
  );
  const best = tries.reduce((kept, next) => (next.agreed > kept.agreed ? next : kept));
  const tied = tries.some((each) => each !== best && each.trio === best.trio && each.agreed === best.agreed);
  const question = tied ? best.trio.map((column) => column && spell(column).question).find(Boolean) : undefined;
  const questions: SheetQuestion[] = question ? [question] : [];

  const free = (column: SheetColumn) => !best.trio.includes(column);
  // "Item" is as often a running number as a description, so it serves only where it holds words.
  const items = table.columns.filter(
    ({ heading, place }) =>
      options.columns?.description === undefined &&
      headingKey(heading) === 'item' &&
      body.some(({ cells }) => /\p{L}{3}/u.test(textIn(cells[place]))),
  );
  const only = (column: SheetColumn | undefined) => (column ? [column] : []);
  const taken = assignColumns({
    body,
    rivals: {
      description: [...(rivals.description ?? []), ...items].filter(free),
      qty: only(best.trio[0]),
      unitPrice: only(best.trio[1]),
      total: only(best.trio[2]),
    },
  });
  const [qtys, prices, totals] = best.values;
  const figures = body.map((_, at): Figures => ({ qty: qtys?.[at], price: prices?.[at], total: totals?.[at] }));
  return { taken, figures, questions };
}

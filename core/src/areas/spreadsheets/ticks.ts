import { foldText } from '../../values/text';
import { namesInterval } from './cell-kinds';
import type { FoundTable, SheetColumn } from './find-table';
import { readInterval, type Intervals } from './intervals';
import { narrowed, textIn, type SheetRow } from './sheet';

/** A column headed Daily, Monthly or "250 h", whose ticks say which rows have that interval. */
export interface TickColumn {
  column: SheetColumn;
  intervals: Intervals;
}

export const isTick = (text: string): boolean =>
  /^(x+|[✓✔☑✅√●•■*×]\ufe0f?|1|y|yes|s|si|sim|true|verdadeiro|verdadero)$/u.test(foldText(narrowed(text)));
export const isNoTick = (text: string): boolean => /^(0|n|no|nao|false|falso|☐)$/.test(foldText(narrowed(text)));
const isMark = (text: string): boolean => isTick(text) || isNoTick(text) || !!readInterval(text);

export function tickColumnsOf(table: FoundTable): TickColumn[] {
  const chosen = [...table.chosen.values()];
  return table.columns.flatMap((column) => {
    const heading = column.names.find(namesInterval);
    const intervals = heading && !chosen.includes(column) && readInterval(heading);
    if (!intervals) return [];
    const profile = table.profileOf(column);
    return profile.filled === 0 || profile.mostly(isMark) ? { column, intervals } : [];
  });
}

/** A row's marks. One such as "3M" overrules its column, and one that means nothing has no `intervals`. */
export const ticksIn = ({ cells }: SheetRow, columns: readonly TickColumn[]) =>
  columns.flatMap(({ column: { place, heading }, intervals }) => {
    const text = textIn(cells[place]);
    return text && !isNoTick(text) ? { text, heading, intervals: isTick(text) ? intervals : readInterval(text) } : [];
  });

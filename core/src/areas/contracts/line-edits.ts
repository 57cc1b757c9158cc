import { groupBy } from '../../values/collections';
import type { Budget, BudgetLine } from './model';

export type KeyedLine = BudgetLine & { key: string };

/** One person's changes to a draft. Lines that they left alone are not in it. */
export interface LineEdits {
  putLines?: KeyedLine[];
  removeLines?: string[];
}

/** Until a budget is first edited, each line is known by its place. */
export const keyedLines = ({ lines, lineKeys }: Budget): KeyedLine[] =>
  lines.map((line, at) => ({ ...line, key: lineKeys?.[at] ?? String(at) }));

const FIGURES = ['description', 'qty', 'unitPriceCents', 'totalCents'] as const;

export function lineEditsBetween(before: readonly KeyedLine[], after: readonly KeyedLine[]): LineEdits {
  const original = new Map(before.map((line) => [line.key, line]));
  const kept = new Set(after.map(({ key }) => key));
  return {
    putLines: after.filter((line) => FIGURES.some((figure) => line[figure] !== original.get(line.key)?.[figure])),
    removeLines: before.flatMap(({ key }) => (kept.has(key) ? [] : key)),
  };
}

/** A changed line keeps its place. A new one goes last, as does one that someone else had removed. */
export function withLineEdits(
  lines: readonly KeyedLine[],
  { putLines = [], removeLines = [] }: LineEdits,
): KeyedLine[] {
  const byKey = new Map(lines.map((line) => [line.key, line]));
  for (const key of removeLines) byKey.delete(key);
  for (const line of putLines) byKey.set(line.key, line);
  return [...byKey.values()];
}

/** Lines that replace all the others. Each takes over the key of a line with its description, if there is one. */
export function replacingLines(old: readonly KeyedLine[], lines: readonly BudgetLine[], newKey: string): KeyedLine[] {
  const namesakes = groupBy(old, ({ description }) => description);
  return lines.map((line, at) => ({
    ...line,
    key: namesakes.get(line.description.trim())?.shift()?.key ?? `${newKey} ${at}`,
  }));
}

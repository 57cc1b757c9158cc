const PLAIN_ASCII = /^[ -~]*$/;

/** Text without case or accents, for searching and matching. */
export const foldText = (text: string): string =>
  (PLAIN_ASCII.test(text) ? text : text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')).toLowerCase();

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Orders as a person would: "Room 2" before "Room 10". */
export const compareText = (a: string, b: string): number => collator.compare(a, b);

/** Orders dates, instants and ids. */
export const compareKeys = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const byName = (a: { name: string }, b: { name: string }): number => compareText(a.name, b.name);
export const byLabel = (a: { label: string }, b: { label: string }): number => compareText(a.label, b.label);
export const byTitle = (a: { title: string }, b: { title: string }): number => compareText(a.title, b.title);

const wholeNumbers = new Intl.NumberFormat('en');

/** "1 asset", "1,406 assets". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${wholeNumbers.format(count)} ${count === 1 ? one : many}`;

/** Makes a search in which every typed word must occur somewhere in an item's texts. */
export function textSearch<T extends object>(textsOf: (item: T) => (string | null | undefined)[]) {
  const foldedLists = new WeakMap<readonly T[], string[]>();
  const foldedItems = new WeakMap<T, string>();
  const folded = (item: T): string => {
    let text = foldedItems.get(item);
    if (text === undefined) foldedItems.set(item, (text = foldText(textsOf(item).join('\n'))));
    return text;
  };
  return (items: readonly T[], query: string): readonly T[] => {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    const texts = foldedLists.get(items) ?? items.map(folded);
    foldedLists.set(items, texts);
    return items.filter((_, at) => words.every((word) => texts[at]?.includes(word)));
  };
}

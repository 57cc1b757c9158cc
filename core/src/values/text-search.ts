import { inChunks, oncePerList } from './collections';
import { foldText } from './text';

/** For a folded word, which items have it outside their own texts. Nothing, where none do. */
export type Elsewhere<T> = (word: string) => ((item: T) => boolean) | undefined;

/** Is told of each item that matches, and how closely. */
export type OnMatch<T> = (item: T, closeness: number) => void;

export interface TextSearch<T> {
  (items: readonly T[], typed: string, elsewhere?: Elsewhere<T>): readonly T[];
  rate(items: readonly T[], typed: string, onMatch: OnMatch<T>, elsewhere?: Elsewhere<T>): void;
  /** Does in short steps what the list's first search would do at once. */
  prepare(items: readonly T[]): Generator<void>;
}

/** Some neighbours' texts in one string, which is read far quicker than many short ones that lie all over the heap. */
interface Folded {
  text: string;
  /** Where each item's texts end. */
  ends: number[];
  /** Where its first two do, which are its code and its name. */
  nameEnds: number[];
}

interface Run<T> {
  items: readonly T[];
  folded?: Folded;
}

interface Word<T> {
  text: string;
  isElsewhere: ((item: T) => boolean) | undefined;
  /** Where it next occurs in the run that is being read. */
  at: number;
}

const LONGEST_RUN = 256;

export const typedWords = (typed: string): string[] => foldText(typed).split(/\s+/).filter(Boolean);

function foldTogether(itemsTexts: (string | null | undefined)[][]): Folded {
  const [parts, ends, nameEnds]: [string[], number[], number[]] = [[], [], []];
  let length = 0;
  for (const texts of itemsTexts) {
    const name = foldText(`${texts[0] ?? ''}\n${texts[1] ?? ''}`);
    const rest = foldText(texts.slice(2).join('\n'));
    parts.push(name, rest);
    nameEnds.push((length += name.length + 1));
    ends.push((length += rest.length + 1));
  }
  return { text: [...parts, ''].join('\n'), ends, nameEnds };
}

/** Cuts lists into runs. A list that has changed is much like the one before, and keeps most of its runs. */
function keptRuns<T extends object>(): (items: readonly T[]) => Run<T>[] {
  const startingWith = new WeakMap<T, Run<T>>();
  return oncePerList((items: readonly T[]) => {
    const runs: Run<T>[] = [];
    let cut = 0;
    const cutAfresh = (end: number) => {
      if (end === cut) return;
      const evenLength = Math.ceil((end - cut) / Math.ceil((end - cut) / LONGEST_RUN));
      for (const chunk of inChunks(items.slice(cut, end), evenLength)) {
        const run = { items: chunk };
        startingWith.set(chunk[0] as T, run);
        runs.push(run);
      }
    };
    for (let at = 0; at < items.length; at = Math.max(at + 1, cut)) {
      const known = startingWith.get(items[at] as T);
      if (!known?.items.every((item, place) => item === items[at + place])) continue;
      cutAfresh(at);
      runs.push(known);
      cut = at + known.items.length;
    }
    cutAfresh(items.length);
    return runs;
  });
}

const LINE_BREAK = 10;
const isInWord = (code: number): boolean => (code >= 97 && code <= 122) || (code >= 48 && code <= 57) || code >= 192;

/** A word's start counts most, then the code or name, then a whole word, and last a whole text. */
function closenessAt(text: string, at: number, length: number, nameEnd: number): number {
  const before = at === 0 ? LINE_BREAK : text.charCodeAt(at - 1);
  const after = text.charCodeAt(at + length);
  const inName = at < nameEnd ? 3 : 0;
  if (isInWord(before)) return inName;
  return inName + 4 + (isInWord(after) ? 0 : 2) + (before === LINE_BREAK && after === LINE_BREAK ? 1 : 0);
}

function rateRun<T>(items: readonly T[], { text, ends, nameEnds }: Folded, words: Word<T>[], onMatch: OnMatch<T>) {
  for (const word of words) word.at = -1;
  for (let place = 0, start = 0; place < items.length; start = ends[place++] as number) {
    let closeness = 0;
    let matched = 0;
    for (; matched < words.length; matched++) {
      const word = words[matched] as Word<T>;
      if (word.at < start) {
        const next = text.indexOf(word.text, start);
        word.at = next < 0 ? text.length : next;
      }
      if (word.at < (ends[place] as number))
        closeness += closenessAt(text, word.at, word.text.length, nameEnds[place] as number);
      else if (!word.isElsewhere?.(items[place] as T)) break;
    }
    if (matched === words.length) onMatch(items[place] as T, closeness);
  }
}

/** Makes a search in which every typed word must occur somewhere in an item's texts. Put its code and name first. */
export function textSearch<T extends object>(textsOf: (item: T) => (string | null | undefined)[]): TextSearch<T> {
  const runsOf = keptRuns<T>();
  const folded = (run: Run<T>): Folded => (run.folded ??= foldTogether(run.items.map(textsOf)));

  function rate(items: readonly T[], typed: string, onMatch: OnMatch<T>, elsewhere?: Elsewhere<T>): void {
    // The word that rules out most at least cost goes first.
    const words = typedWords(typed)
      .map((text): Word<T> => ({ text, isElsewhere: elsewhere?.(text), at: -1 }))
      .sort((a, b) => Number(!!a.isElsewhere) - Number(!!b.isElsewhere) || b.text.length - a.text.length);
    for (const run of runsOf(items)) rateRun(run.items, folded(run), words, onMatch);
  }

  function search(items: readonly T[], typed: string, elsewhere?: Elsewhere<T>): readonly T[] {
    if (typedWords(typed).length === 0) return items;
    const found: T[] = [];
    rate(items, typed, (item) => void found.push(item), elsewhere);
    return found;
  }

  function* prepare(items: readonly T[]): Generator<void> {
    for (const run of runsOf(items)) if (!run.folded) yield void folded(run);
  }

  return Object.assign(search, { rate, prepare });
}

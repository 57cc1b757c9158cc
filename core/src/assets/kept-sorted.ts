import { oncePerList } from '../values/collections';
import { compareKeys } from '../values/text';

interface Entry<T> {
  key: string;
  item: T;
}

/** What has left a list and what has joined it. Unchanged records keep their identity and, as a rule, their place. */
function difference<T>(before: readonly T[], after: readonly T[]): { gone: Set<T>; added: T[] } {
  const gone = new Set(before.filter((item, at) => after[at] !== item));
  const added = after.filter((item, at) => before[at] !== item && !gone.delete(item));
  return { gone, added };
}

function merged<T>(kept: Entry<T>[], added: Entry<T>[]): Entry<T>[] {
  const all: Entry<T>[] = [];
  let next = 0;
  for (const entry of added) {
    for (let old = kept[next]; old && old.key <= entry.key; old = kept[++next]) all.push(old);
    all.push(entry);
  }
  return all.concat(kept.slice(next));
}

/** Sorts by a text key. Given a list much like the last one, it sorts only what differs. */
export function keptSorted<T>(keyOf: (item: T) => string): (list: readonly T[]) => readonly T[] {
  let last: readonly T[] = [];
  let entries: Entry<T>[] = [];
  return oncePerList((list) => {
    const { gone, added } = difference(last, list);
    entries = merged(
      gone.size > 0 ? entries.filter(({ item }) => !gone.has(item)) : entries,
      added.map((item) => ({ key: keyOf(item), item })).sort((a, b) => compareKeys(a.key, b.key)),
    );
    last = list;
    return entries.map(({ item }) => item);
  });
}

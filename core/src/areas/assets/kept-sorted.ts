import { oncePerList } from '../../values/collections';
import { compareKeys } from '../../values/text';

/** With more changes than this, sorting afresh is quicker than placing each. */
const MOST_PLACED = 200;

/** What has left a list and what has joined it. Unchanged records keep their identity and, as a rule, their place. */
function difference<T>(before: readonly T[], after: readonly T[]): { gone: Set<T>; added: T[] } {
  const gone = new Set<T>();
  const arrived: T[] = [];
  for (let at = 0; at < before.length || at < after.length; at++) {
    if (before[at] === after[at]) continue;
    if (at < before.length) gone.add(before[at] as T);
    if (at < after.length) arrived.push(after[at] as T);
  }
  return { gone, added: arrived.filter((item) => !gone.delete(item)) };
}

/** The first place at which `isAfter` holds. */
function placeAmong(length: number, isAfter: (at: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isAfter(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

type Sorter<T> = (list: readonly T[]) => readonly T[];

/** Given a list much like the last one, it places only what differs. `afresh` gives each item's key at its index. */
function kept<T, Key>(
  afresh: (list: readonly T[]) => { items: T[]; keys: Key[] },
  keyOf: (item: T) => Key,
  compare: (a: Key, b: Key) => number,
): Sorter<T> {
  let last: readonly T[] = [];
  let items: T[] = [];
  let keys: Key[] = [];
  return oncePerList((list) => {
    const change = Math.abs(list.length - last.length) <= MOST_PLACED && difference(last, list);
    if (change && change.gone.size + change.added.length <= MOST_PLACED) {
      for (const item of change.gone) {
        const at = items.indexOf(item);
        items.splice(at, 1);
        keys.splice(at, 1);
      }
      for (const item of change.added) {
        const key = keyOf(item);
        const at = placeAmong(keys.length, (each) => compare(keys[each] as Key, key) > 0);
        items.splice(at, 0, item);
        keys.splice(at, 0, key);
      }
    } else {
      ({ items, keys } = afresh(list));
    }
    last = list;
    return items.slice();
  });
}

/** Keeps a list sorted by a text key. */
export function keptSorted<T>(keyOf: (item: T) => string): Sorter<T> {
  const afresh = (list: readonly T[]) => {
    const keys = list.map(keyOf);
    const order = keys.map((_, at) => at).sort((a, b) => compareKeys(keys[a] as string, keys[b] as string));
    return { items: order.map((at) => list[at] as T), keys: order.map((at) => keys[at] as string) };
  };
  return kept(afresh, keyOf, compareKeys);
}

/** Keeps a list in the order that `sort` gives, with which `compare` must agree. */
export function keptInOrder<T>(sort: (list: readonly T[]) => T[], compare: (a: T, b: T) => number): Sorter<T> {
  const afresh = (list: readonly T[]) => {
    const items = sort(list);
    return { items, keys: items.slice() };
  };
  return kept(afresh, (item) => item, compare);
}

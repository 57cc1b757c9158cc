import { oncePerList } from '../../values/collections';
import { compareKeys } from '../../values/text';

/** With more changes than this, sorting afresh is quicker than placing each. */
const MOST_PLACED = 200;

/** Items in order, with the key of each at the same index. */
interface Sorted<T> {
  items: T[];
  keys: string[];
}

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

function sortedAfresh<T>(list: readonly T[], keyOf: (item: T) => string): Sorted<T> {
  const keys = list.map(keyOf);
  const order = keys.map((_, at) => at).sort((a, b) => compareKeys(keys[a] as string, keys[b] as string));
  return { items: order.map((at) => list[at] as T), keys: order.map((at) => keys[at] as string) };
}

function insert<T>({ items, keys }: Sorted<T>, item: T, key: string): void {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((keys[middle] as string) <= key) low = middle + 1;
    else high = middle;
  }
  items.splice(low, 0, item);
  keys.splice(low, 0, key);
}

function remove<T>({ items, keys }: Sorted<T>, item: T): void {
  const at = items.indexOf(item);
  items.splice(at, 1);
  keys.splice(at, 1);
}

/** Sorts by a text key. Given a list much like the last one, it places only what differs. */
export function keptSorted<T>(keyOf: (item: T) => string): (list: readonly T[]) => readonly T[] {
  let last: readonly T[] = [];
  let sorted: Sorted<T> = { items: [], keys: [] };
  return oncePerList((list) => {
    const change = Math.abs(list.length - last.length) <= MOST_PLACED && difference(last, list);
    if (change && change.gone.size + change.added.length <= MOST_PLACED) {
      for (const item of change.gone) remove(sorted, item);
      for (const item of change.added) insert(sorted, item, keyOf(item));
    } else {
      sorted = sortedAfresh(list, keyOf);
    }
    last = list;
    return sorted.items.slice();
  });
}

import { oncePerList } from '../values/collections';
import { textSearch, type Elsewhere, type OnMatch, type TextSearch } from '../values/text-search';
import { nameIn } from './name-in';
import type { AnyRecord, Entity, Reader } from './types';

/** A text search that also looks in other records, whose words can change while the item doesn't. */
export interface RecordSearch<T> {
  (db: Reader, items: readonly T[], typed: string): readonly T[];
  rate(db: Reader, items: readonly T[], typed: string, onMatch: OnMatch<T>): void;
  prepare(db: Reader, items: readonly T[]): Generator<void>;
}

type InOtherRecords<T> = (db: Reader, items: readonly T[]) => Elsewhere<T>;

/** `own` is a function, so that it can be `perLanguage`. */
export function recordSearch<T>(own: () => TextSearch<T>, elsewhere?: InOtherRecords<T>): RecordSearch<T> {
  return Object.assign(
    (db: Reader, items: readonly T[], typed: string) => own()(items, typed, elsewhere?.(db, items)),
    {
      rate: (db: Reader, items: readonly T[], typed: string, onMatch: OnMatch<T>) =>
        own().rate(items, typed, onMatch, elsewhere?.(db, items)),
      *prepare(db: Reader, items: readonly T[]) {
        yield* own().prepare(items);
        // Any word makes it read what it needs.
        yield void elsewhere?.(db, items)('?');
      },
    },
  );
}

// A plate is also found without its dashes and spaces, as in the fleet's own search.
const searchNames = textSearch<AnyRecord>((record) => [nameIn(record), record.plateKey as string | undefined]);

type Link<T> = [field: keyof T, entity: Entity | ((item: T) => Entity | 'none')];

/** Finds items by the codes and names of the records that these fields lead to. */
export function linkedNames<T>(...links: Link<T>[]): InOtherRecords<T> {
  const linkedFrom = oncePerList((items: readonly T[]) =>
    links.map(([field, entity]) => {
      const linked = new Map<string, Entity>();
      for (const item of items) {
        const type = typeof entity === 'string' ? entity : entity(item);
        if (item[field] && type !== 'none') linked.set(item[field] as string, type);
      }
      return { field, linked: [...linked] };
    }),
  );
  return (db, items) => (word) => {
    const named = linkedFrom(items).flatMap(({ field, linked }) => {
      const records = linked.map(([id, entity]) => db.get(entity, id)).filter(Boolean) as unknown as AnyRecord[];
      const ids = new Set<unknown>(searchNames(records, word).map(({ id }) => id));
      return ids.size > 0 ? { field, ids } : [];
    });
    return named.length > 0 ? (item) => named.some(({ field, ids }) => ids.has(item[field])) : undefined;
  };
}

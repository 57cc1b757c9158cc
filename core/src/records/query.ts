import { perLanguage } from '../language/language';
import type { Entity, Reader } from './types';

/** A long answer, of which a screen takes as much as has been scrolled to. */
export interface Paged<Item> {
  total: number;
  first(count: number): readonly Item[];
}

export const paged = <Item>(items: readonly Item[]): Paged<Item> => ({
  total: items.length,
  first: (count) => (count < items.length ? items.slice(0, count) : items),
});

/** For an export, or to select everything. */
export const everyItem = <Item>(answer: Paged<Item>): readonly Item[] => answer.first(answer.total);

/** A reader that notes each entity's list as it stood when it was first read. */
function watching(db: Reader, lists: Map<Entity, unknown>): Reader {
  const noted = (entity: Entity): Reader => {
    if (!lists.has(entity)) lists.set(entity, db.all(entity));
    return db;
  };
  return {
    get: (entity, id) => (id ? noted(entity).get(entity, id) : undefined),
    find: (entity, field, value) => noted(entity).find(entity, field, value),
    all: (entity) => noted(entity).all(entity),
  };
}

/**
 * A question that screens ask at every drawing. Its answer stays the same until it is asked with other arguments,
 * which are plain values, or an entity that went into it changes. Only for records in memory, so not for commands.
 */
export function query<Args extends unknown[], Answer>(
  answer: (db: Reader, ...args: Args) => Answer,
): (db: Reader, ...args: Args) => Answer {
  const memory = perLanguage((): { last?: { asked: string; lists: Map<Entity, unknown>; answer: Answer } } => ({}));
  return (db, ...args) => {
    const kept = memory();
    const asked = JSON.stringify(args);
    if (kept.last?.asked !== asked || [...kept.last.lists].some(([entity, list]) => db.all(entity) !== list)) {
      const lists = new Map<Entity, unknown>();
      kept.last = { asked, lists, answer: answer(watching(db, lists), ...args) };
    }
    return kept.last.answer;
  };
}

/** How many of an entity's records this reader has. */
export const countOf = (db: Reader, entity: Entity): number => db.all(entity).length;

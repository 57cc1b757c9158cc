import type { Entity, Reader } from '../records/types';
import type { Viewpoint } from './agenda';

type Reckoning<Result> = (db: Reader, viewpoint: Viewpoint) => Result;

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

/** Keeps a result until the day, or any of the entities that went into it, changes. */
export function remembered<Result>(reckon: Reckoning<Result>): Reckoning<Result> {
  let last: (Viewpoint & { lists: Map<Entity, unknown>; result: Result }) | undefined;
  return (db, { today, timeZone }) => {
    const sameDay = last?.today === today && last.timeZone === timeZone;
    if (!last || !sameDay || [...last.lists].some(([entity, list]) => db.all(entity) !== list)) {
      const lists = new Map<Entity, unknown>();
      last = { today, timeZone, lists, result: reckon(watching(db, lists), { today, timeZone }) };
    }
    return last.result;
  };
}

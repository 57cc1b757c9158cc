import type { Instant } from '../values/dates';
import { rulesOf } from './entities';
import type { Reach } from './horizon';
import type { Located } from './scope';
import type { AnyRecord, Entity, Key, Source } from './types';

type Field<R> = keyof R & string;

/** When a device keeps a record. With neither `dated` nor `follows`, it always does. */
export interface WindowRule<R> {
  /** It is kept while one of these dates is within reach. `lastFor` also keeps each parent's last one before that. */
  dated?: { reach: Reach; by: readonly [Field<R>, ...Field<R>[]]; lastFor?: Field<R> };
  /** While the field has this value, it is kept with its details. Where details follow it, this is its closing time. */
  open?: { field: Field<R>; value: Key | null };
  /** It is kept for as long as its parent is, or only with its parent's details. */
  follows?: 'parent' | 'details';
  /** Older records that stay, with their details, for this one's sake. They point back to it with `neededBy`. */
  needs?: (source: Source, record: R, isHeld: (since: Instant) => boolean) => Located[];
  neededBy?: { entity: Entity; field: Field<R> };
}

const ALWAYS = {};

export const windowRuleOf = (entity: Entity): WindowRule<AnyRecord> => rulesOf(entity).window ?? ALWAYS;

/** The ledger and the work that it tells of. Once they are closed, Home can open without them. */
export const isHistory = (entity: Entity): boolean => windowRuleOf(entity).neededBy !== undefined;

/** Whether a device may lack some of this entity's records for their age. */
export function isWindowed(entity: Entity): boolean {
  const { dated, follows } = windowRuleOf(entity);
  return dated !== undefined || follows !== undefined;
}

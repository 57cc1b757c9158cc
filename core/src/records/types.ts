import type { Message } from '../language/message';
import type { Instant } from '../values/dates';
import type { Role } from './roles';
import type { WindowRule } from './window-rules';

/** Who last changed a record's status, the version that this made, and the last one made by anyone else's change. */
export interface StatusMark {
  by: string;
  version: number;
  others: number;
}

/** What the engine keeps on every record. Commands never set these. */
export interface Stamped {
  id: string;
  orgId: string;
  version: number;
  createdAt: Instant;
  createdBy: string;
  updatedAt: Instant;
  deletedAt: Instant | null;
  /** Only on the entities that have a `status` op. */
  statusMark?: StatusMark | null;
}

/** Each entity's record, by its name. The areas add theirs as they are registered. */
export interface Records {}

export type Entity = keyof Records;
export type Fields<E extends Entity> = Omit<Records[E], keyof Stamped>;
export type FieldName<E extends Entity> = keyof Records[E] & string;
export type Key = string | number | boolean;

/** A record whose entity is only known at run time. */
export type AnyRecord = Stamped & Record<string, unknown>;

export interface Actor {
  id: string;
  orgId: string;
  role: Role;
  unitIds: readonly string[];
}

export interface ParentLink<R> {
  /** The field that holds the parent's id. */
  field: keyof R & string;
  /** The entities that the parent may be. With several, `typeField` says which. */
  entities: readonly Entity[];
  typeField?: keyof R & string;
}

/**
 * How sync treats an entity. People limited to their own units see a record that is in one of
 * its `units` or whose parent they see. An entity with neither is seen in every unit.
 */
export interface EntityRules<R> {
  /** What a person calls it. */
  name: Message;
  /** Whether this person may see it at all, whatever its units. It must not change for a record. */
  audience?: (actor: Actor, record: R) => boolean;
  /** The fields that name its units. */
  units?: readonly (keyof R & string)[];
  parents?: readonly ParentLink<R>[];
  /** When a device keeps it. Without this, it always does. */
  window?: WindowRule<R>;
  /**
   * What Home reads, if not all of them. Later pages are laid over these records, so one that is left out must not
   * come to matter to Home unless it changes itself. Raise the opening page's `EDITION` when this comes to give more.
   */
  onHome?: (db: Reader) => readonly R[];
  /** Blanks what this person may not read. */
  redact?: (actor: Actor, record: R) => R;
  /** Fields whose values stay out of the audit log, which can never be erased. */
  personal?: readonly (keyof R & string)[];
  /** It only records a change to its parent, whose audit entry stands for both. */
  historyOnly?: boolean;
  /** Fields added since the first release, with the values that a record stored without them reads as. */
  added?: Partial<R>;
}

export type EntityTable<Area> = { [E in keyof Area]: EntityRules<Area[E]> };

/** Reads records that are not deleted. Commands, lists and reports all read through this. */
export interface Reader {
  get<E extends Entity>(entity: E, id: string | null | undefined): Records[E] | undefined;
  /** Every record whose field has this value. On the server the field needs an index. */
  find<E extends Entity>(entity: E, field: FieldName<E>, value: Key): readonly Records[E][];
  all<E extends Entity>(entity: E): readonly Records[E][];
}

/** Where records are kept. Unlike a `Reader`, it also gives deleted ones. */
export interface Source {
  get(entity: Entity, id: string): AnyRecord | undefined;
  find(entity: Entity, field: string, value: Key): readonly AnyRecord[];
  all(entity: Entity): readonly AnyRecord[];
}

import type { AnyObjectSchema, InferType } from 'yup';
import type { Message } from '../language/message';
import type { Role } from '../records/roles';
import type { Entity, Records } from '../records/types';
import type { Context } from './context';

export interface Command<Schema extends AnyObjectSchema = AnyObjectSchema> {
  /** Finishes "You may not…" and names the op under Needs attention: "move an asset". */
  act: Message;
  roles: readonly Role[];
  /** Checks the payload on device and server, and the form that makes it. */
  payload: Schema;
  run(ctx: Context, id: string, payload: InferType<Schema>): void;
  /** A `status` op conflicts if someone else has changed the status since. This says that `run` sees to that itself. */
  weighsOwnConflicts?: true;
  /** Why a change that is allowed is almost surely a slip. Screens ask before they save it; the server never does. */
  doubt?(ctx: Context, id: string, payload: InferType<Schema>): string | null;
}

export const command = <Schema extends AnyObjectSchema>(definition: Command<Schema>): Command<Schema> => definition;

/**
 * What must follow a write, whichever command made it: equipment follows its asset, a plan
 * follows its order. It runs within the same op, after the command. A deletion is a write too.
 */
export interface Reaction<E extends Entity = Entity> {
  entity: E;
  run(ctx: Context, after: Records[E], before: Records[E] | undefined): void;
}

export const reaction = <E extends Entity>(entity: E, run: Reaction<E>['run']): Reaction<E> => ({ entity, run });

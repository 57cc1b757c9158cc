import type { Entity } from '../records/types';
import type { Op } from '../sync/protocol';
import type { Instant } from '../values/dates';
import type { OpName, Payload } from './registry';

/**
 * A change that someone wants, before it has an op id or a time: `['asset move', id, payload]`.
 * @hidden from `npm run reference`, which can't follow Yup's types.
 */
export type Intent = { [Name in OpName]: readonly [name: Name, entityId: string, payload: Payload<Name>] }[OpName];

export function makeOp([name, entityId, payload]: Intent, opId: string, createdAt: Instant): Op {
  const [entity, op] = name.split(' ') as [Entity, string];
  return { opId, entity, entityId, op, payload, createdAt };
}

import { coded, type Message } from '../language/message';
import { rulesOf } from './entities';
import type { Entity } from './types';

export const entityName = (entity: Entity): Message => rulesOf(entity).name;

/** The message names the entity too, so that a language can make "found" agree with it. */
export const recordNotFound = (entity: Entity): Message =>
  coded('record.notFound', '{entity, select, other {{name} not found}}', { entity, name: entityName(entity) });

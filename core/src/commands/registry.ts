import type { InferType } from 'yup';
import { registerEntities } from '../records/entities';
import type { Role } from '../records/roles';
import type { EntityTable, Records } from '../records/types';
import type { Op } from '../sync/protocol';
import type { Command, Reaction } from './command';

/** All that the engine learns of one area of the product. */
export interface Area {
  entities?: Partial<EntityTable<Records>>;
  commands?: object;
  reactions?: readonly Reaction[];
  /** Those of a queue's ops that only lead up to a later one, and whose conflicts are therefore nobody's business. */
  leadUps?: (ops: readonly Op[]) => Iterable<Op>;
}

/** Each op's command, keyed as "entity op". The areas add theirs as they are registered. */
export interface Commands {}

export type OpName = keyof Commands;
export type Payload<Name extends OpName> = InferType<Commands[Name]['payload']>;

export const commands = {} as Commands;
export const reactions = new Map<string, Reaction[]>();
const areas: Area[] = [];

export function registerArea(area: Area): void {
  areas.push(area);
  registerEntities(area.entities ?? {});
  Object.assign(commands, area.commands);
  for (const each of area.reactions ?? []) reactions.set(each.entity, [...(reactions.get(each.entity) ?? []), each]);
}

export const commandFor = ({ entity, op }: { entity: string; op: string }): Command | undefined =>
  (commands as unknown as Partial<Record<string, Command>>)[`${entity} ${op}`];

export const roleMay = (role: Role, name: OpName): boolean => commands[name].roles.includes(role);

export const leadUpsAmong = (ops: readonly Op[]): Set<Op> =>
  new Set(areas.flatMap(({ leadUps }) => [...(leadUps?.(ops) ?? [])]));

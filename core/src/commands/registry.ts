import type { InferType } from 'yup';
import { assetCommands } from '../assets/commands';
import { assetReactions } from '../assets/undoing';
import { attachmentCommands, attachmentReactions } from '../attachments/commands';
import { checklistCommands, checklistReactions } from '../checklists/commands';
import { contractCommands } from '../contracts/commands';
import { equipmentCommands, equipmentReactions } from '../equipment/commands';
import { fleetCommands, fleetReactions } from '../fleet/commands';
import { meterCommands } from '../meters/commands';
import { organisationCommands } from '../organisation/commands';
import type { Role } from '../organisation/model';
import { preventiveCommands, preventiveReactions } from '../preventive/commands';
import { withdrawalsFollowOrders } from '../reports/order-spells';
import { stocktakeCommands, stocktakeReactions } from '../stocktakes/commands';
import { groupBy } from '../values/collections';
import { workOrderCommands, workOrderReactions } from '../work-orders/commands';
import type { Command, Reaction } from './command';

/** Every op, keyed as "entity op". */
export const commands = {
  ...organisationCommands,
  ...assetCommands,
  ...stocktakeCommands,
  ...attachmentCommands,
  ...equipmentCommands,
  ...meterCommands,
  ...workOrderCommands,
  ...checklistCommands,
  ...preventiveCommands,
  ...contractCommands,
  ...fleetCommands,
};

export type OpName = keyof typeof commands;
export type Payload<Name extends OpName> = InferType<(typeof commands)[Name]['payload']>;

const byName = new Map(Object.entries(commands) as [string, Command][]);

export const commandFor = ({ entity, op }: { entity: string; op: string }): Command | undefined =>
  byName.get(`${entity} ${op}`);

export const roleMay = (role: Role, name: OpName): boolean => commands[name].roles.includes(role);

export const reactions = groupBy<Reaction, string>(
  [
    ...assetReactions,
    ...stocktakeReactions,
    ...attachmentReactions,
    ...equipmentReactions,
    ...workOrderReactions,
    ...checklistReactions,
    ...preventiveReactions,
    ...fleetReactions,
    withdrawalsFollowOrders,
  ],
  (each) => each.entity,
);

import type { InferType } from 'yup';
import { assetCommands } from '../areas/assets/commands';
import { assetReactions } from '../areas/assets/undoing';
import { attachmentCommands, attachmentReactions } from '../areas/attachments/commands';
import { checklistCommands, checklistReactions } from '../areas/checklists/commands';
import { contractCommands } from '../areas/contracts/commands';
import { equipmentCommands, equipmentReactions } from '../areas/equipment/commands';
import { fleetCommands, fleetReactions } from '../areas/fleet/commands';
import { meterCommands } from '../areas/meters/commands';
import { organisationCommands } from '../areas/organisation/commands';
import { preventiveCommands, preventiveReactions } from '../areas/preventive/commands';
import { withdrawalsFollowOrders } from '../areas/reports/order-spells';
import { stocktakeCommands, stocktakeReactions } from '../areas/stocktakes/commands';
import { workOrderCommands, workOrderReactions } from '../areas/work-orders/commands';
import type { Role } from '../records/roles';
import { groupBy } from '../values/collections';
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

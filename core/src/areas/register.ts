import { registerArea, type Area } from '../commands/registry';
import { assetCommands } from './assets/commands';
import { assetEntities, type AssetRecords } from './assets/model';
import { assetReactions } from './assets/undoing';
import { attachmentCommands, attachmentReactions } from './attachments/commands';
import { attachmentEntities, type AttachmentRecords } from './attachments/model';
import { calendarCommands } from './calendar/commands';
import { calendarEntities, type CalendarRecords } from './calendar/model';
import { checklistCommands, checklistReactions } from './checklists/commands';
import { checklistEntities, type ChecklistRecords } from './checklists/model';
import { contractCommands } from './contracts/commands';
import { contractEntities, type ContractRecords } from './contracts/model';
import { custodyCommands, custodyReactions } from './custody/commands';
import { custodyEntities, type CustodyRecords } from './custody/model';
import { equipmentCommands, equipmentReactions } from './equipment/commands';
import { equipmentEntities, type EquipmentRecords } from './equipment/model';
import { fleetCommands, fleetReactions } from './fleet/commands';
import { fleetEntities, type FleetRecords } from './fleet/model';
import { importCommands } from './imports/commands';
import { importEntities, type ImportRecords } from './imports/model';
import { meterCommands } from './meters/commands';
import { organisationCommands } from './organisation/commands';
import { organisationEntities, type OrganisationRecords } from './organisation/model';
import { paperCommands, paperReactions } from './papers/commands';
import { paperEntities, type PaperRecords } from './papers/model';
import { preventiveCommands, preventiveReactions } from './preventive/commands';
import { preventiveEntities, type PreventiveRecords } from './preventive/model';
import { reportEntities, type ReportRecords } from './reports/model';
import { withdrawalsFollowOrders } from './reports/order-spells';
import { requestCommands } from './requests/commands';
import { requestEntities, type RequestRecords } from './requests/model';
import { roomCommands, roomReactions } from './rooms/commands';
import { roomEntities, type RoomRecords } from './rooms/model';
import { roundCommands, roundReactions } from './rounds/commands';
import { roundEntities, type RoundRecords } from './rounds/model';
import { stocktakeCommands, stocktakeReactions } from './stocktakes/commands';
import { stocktakeEntities, type StocktakeRecords } from './stocktakes/model';
import { workOrderCommands, workOrderReactions } from './work-orders/commands';
import { stepsBeforeFinishing } from './work-orders/lead-ups';
import { workOrderEntities, type WorkOrderRecords } from './work-orders/model';
import { writeOffCommands, writeOffReactions } from './write-offs/commands';
import { writeOffEntities, type WriteOffRecords } from './write-offs/model';

// Tables are written, and reactions run, in this order.
const AREAS = [
  { entities: organisationEntities, commands: organisationCommands },
  { entities: calendarEntities, commands: calendarCommands },
  { entities: assetEntities, commands: assetCommands, reactions: assetReactions },
  { entities: custodyEntities, commands: custodyCommands, reactions: custodyReactions },
  { entities: writeOffEntities, commands: writeOffCommands, reactions: writeOffReactions },
  { entities: roomEntities, commands: roomCommands, reactions: roomReactions },
  { entities: requestEntities, commands: requestCommands },
  { entities: equipmentEntities, commands: equipmentCommands, reactions: equipmentReactions },
  { entities: fleetEntities, commands: fleetCommands, reactions: fleetReactions },
  { commands: meterCommands },
  { entities: contractEntities, commands: contractCommands },
  { entities: preventiveEntities, commands: preventiveCommands },
  {
    entities: workOrderEntities,
    commands: workOrderCommands,
    reactions: workOrderReactions,
    leadUps: stepsBeforeFinishing,
  },
  { entities: checklistEntities, commands: checklistCommands, reactions: checklistReactions },
  // A plan is reviewed only after its order has followed the machine.
  { reactions: preventiveReactions },
  { entities: roundEntities, commands: roundCommands, reactions: roundReactions },
  { entities: reportEntities, reactions: [withdrawalsFollowOrders] },
  { entities: stocktakeEntities, commands: stocktakeCommands, reactions: stocktakeReactions },
  { entities: paperEntities, commands: paperCommands, reactions: paperReactions },
  { entities: importEntities, commands: importCommands },
  { entities: attachmentEntities, commands: attachmentCommands, reactions: attachmentReactions },
] as const satisfies readonly Area[];

type CommandsOf<Areas> = Areas extends readonly [infer First, ...infer Rest]
  ? (First extends { commands: infer Own } ? Own : unknown) & CommandsOf<Rest>
  : unknown;

declare module '../commands/registry' {
  interface Commands extends CommandsOf<typeof AREAS> {}
}

declare module '../records/types' {
  interface Records
    extends
      OrganisationRecords,
      CalendarRecords,
      AssetRecords,
      CustodyRecords,
      WriteOffRecords,
      RoomRecords,
      RequestRecords,
      EquipmentRecords,
      FleetRecords,
      ContractRecords,
      WorkOrderRecords,
      ChecklistRecords,
      PreventiveRecords,
      RoundRecords,
      ReportRecords,
      StocktakeRecords,
      PaperRecords,
      ImportRecords,
      AttachmentRecords {}
}

AREAS.forEach(registerArea);

import { assetEntities } from '../assets/model';
import { attachmentEntities } from '../attachments/model';
import { checklistEntities } from '../checklists/model';
import { stocktakeEntities } from '../stocktakes/model';
import { contractEntities } from '../contracts/model';
import { equipmentEntities } from '../equipment/model';
import { fleetEntities } from '../fleet/model';
import { organisationEntities } from '../organisation/model';
import { preventiveEntities } from '../preventive/model';
import { reportEntities } from '../reports/model';
import { workOrderEntities } from '../work-orders/model';
import type { AnyRecord, Entity, EntityRules, EntityTable, Records } from './types';

// Parents come before their children: the server writes tables in this order.
const entities: EntityTable<Records> = {
  ...organisationEntities,
  ...assetEntities,
  ...equipmentEntities,
  ...fleetEntities,
  ...contractEntities,
  ...preventiveEntities,
  ...workOrderEntities,
  ...reportEntities,
  ...checklistEntities,
  ...stocktakeEntities,
  ...attachmentEntities,
};

export const ENTITIES = Object.keys(entities) as Entity[];

export const isEntity = (name: string): name is Entity => Object.hasOwn(entities, name);

export const rulesOf = (entity: Entity): EntityRules<AnyRecord> =>
  entities[entity] as unknown as EntityRules<AnyRecord>;

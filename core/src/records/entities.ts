import { assetEntities } from '../areas/assets/model';
import { attachmentEntities } from '../areas/attachments/model';
import { checklistEntities } from '../areas/checklists/model';
import { contractEntities } from '../areas/contracts/model';
import { equipmentEntities } from '../areas/equipment/model';
import { fleetEntities } from '../areas/fleet/model';
import { organisationEntities } from '../areas/organisation/model';
import { preventiveEntities } from '../areas/preventive/model';
import { reportEntities } from '../areas/reports/model';
import { stocktakeEntities } from '../areas/stocktakes/model';
import { workOrderEntities } from '../areas/work-orders/model';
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

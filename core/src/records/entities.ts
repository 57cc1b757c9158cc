import type { AnyRecord, Entity, EntityRules, EntityTable, Records } from './types';

const rules = new Map<string, unknown>();
const names: Entity[] = [];

/** In the order in which they were registered. Read it in functions: it is empty while modules load. */
export const ENTITIES: readonly Entity[] = names;

export function registerEntities(table: Partial<EntityTable<Records>>): void {
  for (const [name, entityRules] of Object.entries(table)) {
    rules.set(name, entityRules);
    names.push(name as Entity);
  }
}

export const isEntity = (name: string): name is Entity => rules.has(name);

export const rulesOf = (entity: Entity): EntityRules<AnyRecord> => rules.get(entity) as EntityRules<AnyRecord>;

/** The `onHome` of an entity that Home doesn't read. */
export const NOT_ON_HOME = (): never[] => [];

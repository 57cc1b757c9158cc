import { ENTITIES, rulesOf } from './entities';
import { seesEveryUnit } from './roles';
import type { Actor, AnyRecord, Entity, ParentLink, Source, Stamped } from './types';

export interface Located {
  entity: Entity;
  record: AnyRecord;
}

export const parentEntity = (link: ParentLink<AnyRecord>, record: AnyRecord): Entity | undefined =>
  link.typeField ? link.entities.find((each) => each === record[link.typeField ?? '']) : link.entities[0];

/** The one rule for who sees a record: sync, events, files and ops all ask it. */
export function canSee(source: Source, actor: Actor, entity: Entity, stamped: Stamped): boolean {
  const record = stamped as AnyRecord;
  const { audience, units, parents } = rulesOf(entity);
  if (audience && !audience(actor, record)) return false;
  if (seesEveryUnit(actor.role) || (!units && !parents)) return true;
  if (units?.some((field) => actor.unitIds.includes(record[field] as string))) return true;
  return (parents ?? []).some((link) => {
    const parentId = record[link.field];
    const type = parentEntity(link, record);
    const parent = type && typeof parentId === 'string' && source.get(type, parentId);
    return !!parent && canSee(source, actor, type, parent);
  });
}

/** Whether this person sees every record of the entity that is in their units, just as it is stored. */
export function isSeenByUnitsAlone(actor: Actor, entity: Entity): boolean {
  const { audience, redact, parents = [] } = rulesOf(entity);
  if (audience || redact) return false;
  return (
    seesEveryUnit(actor.role) ||
    parents.every(({ entities }) => entities.every((parent) => isSeenByUnitsAlone(actor, parent)))
  );
}

export function asSeenBy(actor: Actor, entity: Entity, record: AnyRecord): AnyRecord {
  return rulesOf(entity).redact?.(actor, record) ?? record;
}

const childLinks = new Map<Entity, { child: Entity; link: ParentLink<AnyRecord> }[]>();

export function linksTo(parent: Entity) {
  let links = childLinks.get(parent);
  if (!links) {
    links = ENTITIES.flatMap((child) =>
      (rulesOf(child).parents ?? []).filter((link) => link.entities.includes(parent)).map((link) => ({ child, link })),
    );
    childLinks.set(parent, links);
  }
  return links;
}

/** A record and everything that is seen through it: its history, files and other children. */
export function withDescendants(source: Source, entity: Entity, record: AnyRecord): Located[] {
  const found: Located[] = [{ entity, record }];
  const seen = new Set([record]);
  for (const parent of found) {
    for (const { child, link } of linksTo(parent.entity)) {
      for (const each of source.find(child, link.field, parent.record.id)) {
        if (parentEntity(link, each) !== parent.entity || seen.has(each)) continue;
        seen.add(each);
        found.push({ entity: child, record: each });
      }
    }
  }
  return found;
}

/**
 * The units whose devices may gain or lose a record through this edit, or null if none do.
 * A change of parent concerns "every" unit, since the old parent may itself have moved on.
 */
export function unitsAffected(entity: Entity, before: AnyRecord, after: AnyRecord): string[] | 'every' | null {
  const { units, parents } = rulesOf(entity);
  if (parents?.some((link) => before[link.field] !== after[link.field])) return 'every';
  if (!units) return null;
  const [was = [], is = []] = [before, after].map((record) => units.map((field) => record[field] as string | null));
  const differing = [...was.filter((id) => !is.includes(id)), ...is.filter((id) => !was.includes(id))];
  return differing.length > 0 ? differing.filter((id) => id !== null) : null;
}

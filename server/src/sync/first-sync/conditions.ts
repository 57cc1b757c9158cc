import { rulesOf, seesEveryUnit, windowRuleOf, type Actor, type Entity } from '@fmm/core';
import { sql, type RawBuilder } from 'kysely';
import type { Engine } from '../../storage/engine';

/** The entities' rules for scope and age, put as conditions on a table's rows so that the database does the sifting. */
export type Condition = RawBuilder<boolean>;

export const allOf = (...conditions: Condition[]): Condition =>
  conditions.length > 0 ? sql`(${sql.join(conditions, sql` and `)})` : sql`(1 = 1)`;

export const anyOf = (...conditions: Condition[]): Condition =>
  conditions.length > 0 ? sql`(${sql.join(conditions, sql` or `)})` : sql`(1 = 0)`;

export const not = (condition: Condition): Condition => sql`(${condition}) is not true`;

export const isLive: Condition = sql`${sql.id('deletedAt')} is null`;

export const isSince = (field: string, cutoff: string | null): Condition =>
  cutoff === null ? allOf() : sql`${sql.id(field)} >= ${cutoff}`;

// Literals, since a partial index is only used for a condition that is known when the query is planned.
export function isOpen(entity: Entity): Condition {
  const { open } = windowRuleOf(entity);
  if (!open) return anyOf();
  return open.value === null ? sql`${sql.id(open.field)} is null` : sql`${sql.id(open.field)} = ${sql.lit(open.value)}`;
}

export function isLimitedToUnits(actor: Actor, entity: Entity): boolean {
  const { units, parents } = rulesOf(entity);
  return !seesEveryUnit(actor.role) && !!(units || parents);
}

/**
 * The ways in which `canSee` finds a record to be in someone's units. Audiences are left to it. Taken `loosely`, they
 * ignore a parent's kind, and an index can then answer them alone.
 */
export function waysIntoUnits(engine: Engine, actor: Actor, entity: Entity, { loosely = false } = {}): Condition[] {
  if (!isLimitedToUnits(actor, entity)) return [allOf()];
  const { units, parents } = rulesOf(entity);
  const throughParents = (parents ?? []).flatMap(({ field, typeField, entities }) =>
    entities.map((parent): Condition => {
      // A query for each way, so that each has its index.
      const queries = waysIntoUnits(engine, actor, parent).map(
        (way) => sql`select id from ${sql.id(parent)} where ${sql.id('orgId')} = ${actor.orgId} and ${way}`,
      );
      const seen: Condition = sql`${sql.id(field)} in (${sql.join(queries, sql` union all `)})`;
      return typeField && !loosely ? allOf(sql`${sql.id(typeField)} = ${parent}`, seen) : seen;
    }),
  );
  return [...(units ?? []).map((field) => engine.isAnyOf(field, actor.unitIds)), ...throughParents];
}

export const inUnitsOf = (engine: Engine, actor: Actor, entity: Entity): Condition =>
  anyOf(...waysIntoUnits(engine, actor, entity));

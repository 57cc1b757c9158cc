import {
  cutoffOf,
  ENTITIES,
  isHistory,
  linksTo,
  rulesOf,
  windowRuleOf,
  type Actor,
  type Entity,
  type Horizon,
  type WindowRule,
} from '@fmm/core';
import { sql } from 'kysely';
import type { Engine } from '../../storage/engine';
import { allOf, anyOf, inUnitsOf, isLive, isOpen, isSince, not, type Condition } from './conditions';

type Following = NonNullable<WindowRule<unknown>['follows']>;

/** Some rows of one table, which a first sync goes through in the order of their positions. */
export interface Part {
  /** It goes into cursors. */
  name: string;
  entity: Entity;
  /** Whether Home can open without it. */
  past: boolean;
  where: Condition;
  /** An indexed condition before whose first row there is nothing to find, so that the years before go unread. */
  startsWith?: Condition;
  /** A condition that all its rows meet, and that is indexed behind each field which leads to a unit. */
  within?: Condition;
  /** What goes to the device: the rows, the records that follow them, or those that are kept for their sake. */
  sends: 'rows' | Following[] | 'needs';
}

interface Whose {
  engine: Engine;
  actor: Actor;
}

type Draft = Omit<Part, 'entity'>;

function ownRows(whose: Whose, entity: Entity, horizon: Horizon): Draft[] {
  const { dated, open, follows } = windowRuleOf(entity);
  const rows = (
    name: string,
    past: boolean,
    where: Condition,
    indexed?: Pick<Part, 'startsWith' | 'within'>,
  ): Draft => ({
    name,
    past,
    where: allOf(isLive, where),
    sends: 'rows',
    ...indexed,
  });
  if (follows) {
    const [{ typeField, entities = [] } = {}] = rulesOf(entity).parents ?? [];
    if (!typeField) return [];
    const closable = entities.filter((parent) => windowRuleOf(parent).open);
    const lasting = closable.map((parent): Condition => sql`${sql.id(typeField)} <> ${sql.lit(parent)}`);
    return [rows('lasting', false, allOf(...lasting))];
  }
  if (!dated) return [rows('all', false, allOf(), { within: allOf() })];

  const past = isHistory(entity);
  const cutoff = cutoffOf(horizon, dated.reach);
  const parts = open ? [rows('open', false, isOpen(entity), { within: isOpen(entity) })] : [];
  if (cutoff === null) return [...parts, rows('rest', past, not(isOpen(entity)), { within: allOf() })];
  const recent = dated.by.map((field) => isSince(field, cutoff));
  dated.by.forEach((field, at) => {
    const since = isSince(field, cutoff);
    const where = allOf(since, not(anyOf(isOpen(entity), ...recent.slice(0, at))));
    parts.push(rows(field, past, where, { startsWith: since, within: at === 0 ? since : undefined }));
  });
  if (dated.lastFor) parts.push(rows('last', past, isLastBefore(whose, entity, dated.lastFor, dated.by[0], cutoff)));
  return parts;
}

/** One look into the index for each parent. */
function isLastBefore(
  { engine, actor }: Whose,
  entity: Entity,
  parentField: string,
  dateField: string,
  cutoff: string,
): Condition {
  const { orgId } = actor;
  const link = rulesOf(entity).parents?.find(({ field }) => field === parentField);
  const ofParent = (row: string) => sql`${sql.id(row, 'orgId')} = ${orgId} and ${sql.id(row, parentField)} = parent.id`;
  const date = (row: string) => sql.id(row, dateField);
  const queries = (link?.entities ?? []).map(
    (parent) => sql`select own.seq
      from (select id from ${sql.id(parent)} where ${sql.id('orgId')} = ${orgId} and ${inUnitsOf(engine, actor, parent)}) as parent
      cross join ${sql.id(entity)} as own
      where ${ofParent('own')} and ${date('own')} = (
        select ${date('other')} from ${sql.id(entity)} as other
        where ${ofParent('other')} and ${date('other')} < ${cutoff} and ${sql.id('other', 'deletedAt')} is null
        order by ${date('other')} desc limit 1)`,
  );
  return sql`seq in (${sql.join(queries, sql` union all `)})`;
}

function followers(entity: Entity, horizon: Horizon, floor: number): Draft[] {
  const { open, dated } = windowRuleOf(entity);
  if (!open || !linksTo(entity).some(({ child }) => windowRuleOf(child).follows)) return [];
  const [details, results] = [cutoffOf(horizon, 'details'), dated ? cutoffOf(horizon, dated.reach) : null];
  const isYoung = isSince('createdAt', details);
  const isFresh = anyOf(isSince(open.field, details), isYoung);
  // A young record's followers never come with its changes. So they come here, even if it is deleted or reopened now.
  const counts = anyOf(isLive, isYoung);
  const wentAsOpen = allOf(isOpen(entity), sql`seq <= ${floor}`);
  const startsWith = results === null ? undefined : isSince(open.field, results);
  const all: Following[] = ['parent', 'details'];
  return [
    { name: 'ofOpen', past: false, where: allOf(isOpen(entity), counts), within: isOpen(entity), sends: all },
    { name: 'ofFresh', past: true, where: allOf(isFresh, counts, not(wentAsOpen)), startsWith, sends: all },
    {
      name: 'ofOlder',
      past: true,
      where: allOf(isLive, isSince(open.field, results), not(anyOf(isFresh, isOpen(entity)))),
      startsWith,
      within: isSince(open.field, results),
      sends: ['parent'],
    },
  ];
}

/** The window as a list of parts, what is current first. `floor` is where the organisation stood at the beginning. */
export function partsOfWindow(whose: Whose, horizon: Horizon, floor: number): Part[] {
  const parts = ENTITIES.flatMap((entity) => {
    const drafts = [...ownRows(whose, entity, horizon), ...followers(entity, horizon, floor)];
    if (windowRuleOf(entity).needs && horizon.details !== null) {
      drafts.push({ name: 'needs', past: true, where: isLive, within: allOf(), sends: 'needs' });
    }
    return drafts.map((draft) => ({ ...draft, entity, name: `${entity}_${draft.name}` }));
  });
  return [...parts.filter(({ past }) => !past), ...parts.filter(({ past }) => past)];
}

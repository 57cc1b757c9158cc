import {
  coded,
  endOfDay,
  ENTITIES,
  field,
  isCalendarDate,
  startOfDay,
  toInstant,
  type AuditPage,
  type Organisation,
} from '@fmm/core';
import { sql } from 'kysely';
import { object, type InferType } from 'yup';
import { entriesWithIds } from '../audit/entries';
import type { Database } from '../storage/database';
import type { Db } from '../storage/schema';
import { findTerms } from '../storage/terms';
import { partsOf, withOwners } from './audit-parts';

const PAGE_SIZE = 100;
const FOREIGN_CURSOR = coded('audit.foreignCursor', 'cursor must come from an earlier page');

export const auditQuery = object({
  userId: field.id('userId'),
  entity: field.text('entity', 60),
  entityId: field.id('entityId'),
  historyOf: field
    .id('historyOf')
    .meta({ description: "Like `entityId`, together with the record's comments, costs, files and other parts." }),
  from: field.dateOrInstant('from'),
  to: field.dateOrInstant('to'),
  cursor: field
    .text('cursor')
    .matches(/^[\dTZ:.-]{24}_\d{1,15}$/, { message: FOREIGN_CURSOR })
    .test('time', FOREIGN_CURSOR, (cursor) => !cursor || !Number.isNaN(Date.parse(cursor.slice(0, 24)))),
});

type AuditFilters = InferType<typeof auditQuery>;

/** Whose entries, of which kinds of record. These numbers are one organisation's own, so they leave out all others'. */
interface Chosen {
  userTerm: number | undefined;
  entityTerms: number[];
}

/** The ids and times of the newest entries that match, read from one index. */
function newestMatching(db: Db, { id: orgId, timeZone }: Organisation, filters: AuditFilters, chosen: Chosen) {
  const { entityId, historyOf, from, to, cursor } = filters;
  const instant = (typed: string, edgeOfDay: typeof startOfDay) =>
    Date.parse(isCalendarDate(typed) ? edgeOfDay(typed, timeZone) : toInstant(typed));
  let query = db.selectFrom('auditEntry').select(['at', 'id']);
  if (entityId) query = query.where('entityId', '=', entityId);
  if (historyOf) {
    const ids = sql<string>`(select cast(${historyOf} as text) union all select id from (${partsOf(db, orgId, historyOf)}) as part)`;
    query = query.where('entityId', 'in', ids);
  }
  // One record has few entries. As expressions, the wider filters can't draw the planner from its index.
  const column = (name: string, unindexed: unknown) => sql<number>`${sql.ref(name)}${sql.raw(unindexed ? ' + 0' : '')}`;
  query = query.where(column('entityTerm', entityId ?? historyOf), 'in', chosen.entityTerms);
  if (chosen.userTerm) query = query.where(column('userTerm', entityId ?? historyOf), '=', chosen.userTerm);
  const at = column('at', historyOf);
  if (from) query = query.where(at, '>=', instant(from, startOfDay));
  const [cursorAt, cursorId] = cursor?.split('_') ?? [];
  const before = cursorAt ? Date.parse(cursorAt) : Infinity;
  const latest = to ? instant(to, endOfDay) : Infinity;
  // With two upper bounds the planner may start from the looser one.
  if (latest < before) query = query.where(at, '<=', latest);
  else if (cursorAt) query = query.where((eb) => eb(eb.refTuple(at, 'id'), '<', eb.tuple(before, Number(cursorId))));
  return db
    .selectFrom(
      query
        .orderBy(at, 'desc')
        .orderBy('id', 'desc')
        .limit(PAGE_SIZE + 1)
        .as('newest'),
    )
    .selectAll();
}

/** Newest first, by when each change was made. Dates are days in the organisation's zone, and both ends count. */
export async function readAudit(
  database: Database,
  organisation: Organisation,
  filters: AuditFilters,
): Promise<AuditPage> {
  const { db } = database;
  const { userId, entity, entityId, historyOf } = filters;
  const entities = entity ? [entity] : ENTITIES;
  const terms = await findTerms(database, organisation.id, userId ? [userId, ...entities] : entities);
  const userTerm = userId ? terms.get(userId) : undefined;
  const entityTerms = entities.flatMap((each) => terms.get(each) ?? []);
  if (entityTerms.length === 0 || (userId && !userTerm)) return { entries: [], cursor: null };

  // Entries are indexed by kind of record, so a page is merged from the newest of each kind.
  const kinds = entityId || historyOf ? [entityTerms] : entityTerms.map((term) => [term]);
  const page = await kinds
    .map((kind) => newestMatching(db, organisation, filters, { userTerm, entityTerms: kind }))
    .reduce((all, next) => all.unionAll(next))
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const entries = await entriesWithIds(
    db,
    page.slice(0, PAGE_SIZE).map(({ id }) => id as number),
  );
  const last = page.length > PAGE_SIZE ? entries.at(-1) : undefined;
  return { entries: await withOwners(db, organisation.id, entries), cursor: last ? `${last.at}_${last.id}` : null };
}

import {
  endOfDay,
  ENTITIES,
  field,
  isCalendarDate,
  startOfDay,
  toInstant,
  type AuditEntry,
  type AuditPage,
  type Organisation,
} from '@fmm/core';
import { sql } from 'kysely';
import { object, type InferType } from 'yup';
import type { Db } from '../storage/schema';
import { partsOf, withOwners } from './audit-parts';

const PAGE_SIZE = 100;

export const auditQuery = object({
  userId: field.id('userId'),
  entity: field.text('entity', 60),
  entityId: field.id('entityId'),
  /** Like `entityId`, together with the record's comments, costs, files and other parts. */
  historyOf: field.id('historyOf'),
  from: field.dateOrInstant('from'),
  to: field.dateOrInstant('to'),
  cursor: field.text('cursor').matches(/^[\dTZ:.-]{24}_\d{1,15}$/, 'cursor must come from an earlier page'),
});

type AuditFilters = InferType<typeof auditQuery>;

/** The ids and times of the newest entries that match, read from one index. */
function newestMatching(db: Db, { id: orgId, timeZone }: Organisation, filters: AuditFilters) {
  const { userId, entity, entityId, historyOf, from, to, cursor } = filters;
  const instant = (typed: string, edgeOfDay: typeof startOfDay) =>
    isCalendarDate(typed) ? edgeOfDay(typed, timeZone) : toInstant(typed);
  let query = db.selectFrom('auditEntry').select(['at', 'id']).where('orgId', '=', orgId);
  if (entityId) query = query.where('entityId', '=', entityId);
  if (historyOf) {
    const ids = sql<string>`(select cast(${historyOf} as text) union all select id from (${partsOf(db, orgId, historyOf)}) as part)`;
    query = query.where('entityId', 'in', ids);
  }
  const ofOneRecord = entityId ?? historyOf;
  for (const [column, value] of Object.entries({ userId, entity })) {
    // One record has few entries. As expressions, the wider filters can't draw the planner from its index.
    if (value) query = query.where(ofOneRecord ? sql`${sql.ref(column)} || ''` : sql`${sql.ref(column)}`, '=', value);
  }
  // Nor can the time, whose index would spare the sorting of several records' entries but read the whole log.
  const at = historyOf ? sql<string>`${sql.ref('at')} || ''` : sql.ref<string>('at');
  if (from) query = query.where(at, '>=', instant(from, startOfDay));
  const [cursorAt, cursorId] = cursor?.split('_') ?? [];
  const latest = to && instant(to, endOfDay);
  // With two upper bounds the planner may start from the looser one.
  if (cursorAt && !(latest && latest < cursorAt)) {
    query = query.where((eb) => eb(eb.refTuple(at, 'id'), '<', eb.tuple(cursorAt, Number(cursorId))));
  } else if (latest) {
    query = query.where(at, '<=', latest);
  }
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
export async function readAudit(db: Db, organisation: Organisation, filters: AuditFilters): Promise<AuditPage> {
  // A person's entries are indexed by kind of record, so their page is merged from the newest of each kind.
  const entities =
    filters.userId && !filters.entity && !filters.entityId && !filters.historyOf ? ENTITIES : [filters.entity];
  const candidates = entities
    .map((entity) => newestMatching(db, organisation, { ...filters, entity }))
    .reduce((all, next) => all.unionAll(next));
  const page = candidates
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  const rows = await db
    .selectFrom(page.as('page'))
    .innerJoin('auditEntry', 'auditEntry.id', 'page.id')
    .selectAll('auditEntry')
    .orderBy('page.at', 'desc')
    .orderBy('page.id', 'desc')
    .execute();
  const entries = rows
    .slice(0, PAGE_SIZE)
    .map((row) => ({ ...row, diff: JSON.parse(row.diff) as unknown }) as AuditEntry);
  const last = rows.length > PAGE_SIZE ? entries.at(-1) : undefined;
  return { entries: await withOwners(db, organisation.id, entries), cursor: last ? `${last.at}_${last.id}` : null };
}

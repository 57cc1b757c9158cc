import { toInstant, type AuditAction, type AuditEntry } from '@fmm/core';
import type { Database } from '../storage/database';
import type { Db, Schema } from '../storage/schema';
import { numberTerms } from '../storage/terms';
import { packDiff, unpackDiff } from './packed-diff';

export type NewEntry = Pick<AuditEntry, 'userId' | 'entity' | 'entityId' | 'action' | 'diff' | 'at'>;

/** The log is the largest table by far, so a row holds each text that others repeat as the number of a term. */
export async function auditRows(
  access: Pick<Database, 'db' | 'engine' | 'statements'>,
  orgId: string,
  entries: readonly NewEntry[],
): Promise<Schema['auditEntry'][]> {
  const packed = entries.map((entry) => [entry, packDiff(entry)] as const);
  const texts = new Set<string>();
  for (const [{ userId, entity, action }, { shape }] of packed) texts.add(userId).add(entity).add(action).add(shape);
  const term = await numberTerms(access, orgId, texts);
  return packed.map(([entry, { shape, values }]) => ({
    userTerm: term(entry.userId),
    entityTerm: term(entry.entity),
    entityId: entry.entityId,
    actionTerm: term(entry.action),
    shapeTerm: term(shape),
    diff: values,
    at: Date.parse(entry.at),
  }));
}

/** For what no op brings about, such as a sign-in. */
export async function addAuditEntry(database: Database, orgId: string, entry: NewEntry): Promise<void> {
  const rows = await auditRows(database, orgId, [entry]);
  await database.db.insertInto('auditEntry').values(rows).execute();
}

/** The entries with these ids, the latest change first. */
export async function entriesWithIds(db: Db, ids: readonly number[]): Promise<AuditEntry[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('auditEntry')
    .innerJoin('term as author', 'author.id', 'userTerm')
    .innerJoin('term as entity', 'entity.id', 'entityTerm')
    .innerJoin('term as action', 'action.id', 'actionTerm')
    .innerJoin('term as shape', 'shape.id', 'shapeTerm')
    .select(['auditEntry.id', 'author.orgId', 'author.text as userId', 'entity.text as entity', 'entityId'])
    .select(['action.text as action', 'shape.text as shape', 'diff as values', 'at as time'])
    .$narrowType<{ id: number; action: AuditAction }>()
    .where('auditEntry.id', 'in', ids)
    .orderBy('at', 'desc')
    .orderBy('auditEntry.id', 'desc')
    .execute();
  return rows.map(({ shape, values, time, ...row }) => {
    const at = toInstant(time);
    return { ...row, diff: unpackDiff({ shape, values }, { userId: row.userId, at }), at };
  });
}

import {
  SYSTEM_USER_ID,
  systemReason,
  toInstant,
  type AuditEntry,
  type HandEdit,
  type Recalled,
  type Recollection,
} from '@fmm/core';
import { unpackDiff } from '../audit/packed-diff';
import type { Connection } from '../storage/database';
import { termOf } from '../storage/terms';

interface Change extends Pick<AuditEntry, 'entityId' | 'diff'> {
  at: number;
  /** The import that made it, or whose undoing did. */
  importNumber?: number;
}

/** What people and their imports have changed of these records since they were made, oldest first. */
export async function changesTo({ db, engine }: Connection, orgId: string, ids: readonly string[]): Promise<Change[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('auditEntry')
    // Outer joins keep SQLite from starting at the terms, and so reading the organisation's whole log.
    .leftJoin('term as author', (join) => join.onRef('author.id', '=', 'userTerm').on('author.orgId', '=', orgId))
    .leftJoin('term as shape', 'shape.id', 'shapeTerm')
    .select(['entityId', 'at', 'diff as values', 'author.text as userId', 'shape.text as shape'])
    .where(engine.isAnyOf('entityId', ids))
    .where('actionTerm', 'not in', termOf(db, orgId, 'create'))
    .orderBy('auditEntry.id')
    .execute();
  return rows.flatMap(({ entityId, at, values, userId, shape }) => {
    if (!userId || userId === SYSTEM_USER_ID) return [];
    const { importNumber, undoneImport, ...diff } = unpackDiff(
      { shape: shape ?? '', values },
      { userId, at: toInstant(at) },
    );
    return { entityId, at, diff, importNumber: (importNumber ?? undoneImport)?.to as number | undefined };
  });
}

type OwnValues = Record<string, string> | null;

export function editsIn({ diff, at }: Change): HandEdit[] {
  return Object.entries(diff).flatMap(([field, { from, to }]) => {
    if (field !== 'extra') return { field, from, to, at };
    const [before, after] = [from, to].map((own) => new Map(Object.entries((own as OwnValues) ?? {})));
    return Object.keys({ ...(from as OwnValues), ...(to as OwnValues) })
      .map((name): HandEdit => ({ field: `extra.${name}`, from: before?.get(name), to: after?.get(name), at }))
      .filter((edit) => edit.from !== edit.to);
  });
}

export const rowsSaid = ({ db, engine }: Connection, orgId: string, ids: readonly string[]) =>
  db
    .selectFrom('importedRow')
    .select(['id', 'since', 'said'])
    .where('orgId', '=', orgId)
    .where(engine.isAnyOf('id', ids))
    .execute();

/** What files have said of these records, and what people have changed by hand. */
export async function recall(connection: Connection, orgId: string, ids: readonly string[]): Promise<Recollection> {
  const rows = ids.length > 0 ? await rowsSaid(connection, orgId, ids) : [];
  const past = new Map<string, Recalled>(rows.map(({ id, since, said }) => [id, { since, said, edits: [] }]));
  // Before imports had numbers, only this reason told their moves from people's.
  const { reason } = systemReason('imported');
  for (const change of await changesTo(connection, orgId, ids)) {
    if (change.importNumber || change.diff.reason?.to === reason) continue;
    const recalled = past.get(change.entityId) ?? { edits: [] };
    recalled.edits.push(...editsIn(change));
    past.set(change.entityId, recalled);
  }
  return past;
}

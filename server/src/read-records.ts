import type { Source, User } from '@fmm/core';
import type { Database } from './storage/database';
import { LoadingSource } from './storage/loading-source';

/** Runs synchronous code on an organisation's records, without a lock. `read` may be run several times. */
export function readRecords<T>({ tables, db }: Database, orgId: string, read: (source: Source) => T): Promise<T> {
  const source = new LoadingSource(tables, db, orgId);
  return source.untilLoaded(() => read(source));
}

export async function readUser({ tables, db }: Database, orgId: string, id: string): Promise<User | undefined> {
  return (await tables.load(db, orgId, 'user', { field: 'id', values: [id] }))[0] as User | undefined;
}

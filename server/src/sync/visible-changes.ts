import {
  asSeenBy,
  canSee,
  seesEveryUnit,
  withDescendants,
  type Actor,
  type AnyRecord,
  type Entity,
  type Page,
  type Source,
} from '@fmm/core';
import type { Database } from '../storage/database';
import { LoadingSource } from '../storage/loading-source';
import type { Changes } from './changes';

/** What one person is to be told. A later word on a record replaces an earlier one. */
export class VisibleChanges {
  private readonly told = new Map<Entity, Map<string, AnyRecord | null>>();

  constructor(private readonly actor: Actor) {}

  get size(): number {
    return [...this.told.values()].reduce((size, records) => size + records.size, 0);
  }

  /** Adds what the person may see of these changes. `source` supplies parents and children. */
  async add(changes: Changes, source: LoadingSource, { withDeleted = true } = {}): Promise<void> {
    for (const { entity, records, inSight } of await source.settle(() => this.sift(changes, source))) {
      if (records.length === 0) continue;
      const told = this.told.get(entity) ?? new Map<string, AnyRecord | null>();
      this.told.set(entity, told);
      for (const record of records) {
        if (inSight && !record.deletedAt) told.set(record.id, asSeenBy(this.actor, entity, record));
        else if (withDeleted) told.set(record.id, null);
      }
    }
  }

  asPage(): Pick<Page, 'changes' | 'removed'> {
    const page: Pick<Page, 'changes' | 'removed'> = { changes: {}, removed: {} };
    for (const [entity, told] of this.told) {
      for (const [id, record] of told) {
        if (record) (page.changes[entity] ??= []).push(record);
        else (page.removed[entity] ??= []).push(id);
      }
    }
    return page;
  }

  private sift({ records: changed, scopeChanges }: Changes, source: Source) {
    const { actor } = this;
    const sifted = changed.map(({ entity, records }) => ({
      entity,
      records: records.filter((record) => canSee(source, actor, entity, record)),
      inSight: true,
    }));
    if (seesEveryUnit(actor.role)) return sifted;
    for (const { entity: rootEntity, entityId, units } of scopeChanges) {
      if (units !== 'every' && !units.some((unitId) => actor.unitIds.includes(unitId))) continue;
      const root = source.get(rootEntity, entityId);
      for (const { entity, record } of root ? withDescendants(source, rootEntity, root) : []) {
        sifted.push({ entity, records: [record], inSight: canSee(source, actor, entity, record) });
      }
    }
    return sifted;
  }
}

/** A source that starts from the changed records, so that most parents need no query. */
export function sourceAround(changes: Changes, { tables, db }: Database, orgId: string): LoadingSource {
  const source = new LoadingSource(tables, db, orgId);
  for (const { entity, records } of changes.records.toReversed()) source.supply(entity, records);
  return source;
}

import {
  asSeenBy,
  canSee,
  DeviceWindow,
  groupBy,
  horizonOf,
  seesEveryUnit,
  WHOLE_PAST,
  windowRuleOf,
  type CalendarDate,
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

interface Reader {
  /** For one that keeps a window: an old record that is current again comes with what it needs. */
  windowMonth?: CalendarDate;
  /** A record that arrives in its units comes without the history that it would not keep. */
  onlyWindow?: boolean;
}

const bringsOthers = (entity: Entity): boolean => {
  const { open, needs, dated } = windowRuleOf(entity);
  return !!(open ?? needs ?? dated?.lastFor);
};

/** What one person is to be told. A later word on a record replaces an earlier one. */
export class VisibleChanges {
  private readonly told = new Map<Entity, Map<string, AnyRecord | null>>();

  constructor(
    private readonly actor: Actor,
    private readonly reader: Reader = {},
  ) {}

  get size(): number {
    return [...this.told.values()].reduce((size, records) => size + records.size, 0);
  }

  /** Adds what the person may see of these changes. `source` supplies parents and children. */
  async add(changes: Changes, source: LoadingSource, { withDeleted = true } = {}): Promise<void> {
    for (const { entity, records, inSight } of await source.untilLoaded(() => this.sift(changes, source))) {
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
    const { actor, reader } = this;
    const isSeen = (entity: Entity) => (record: AnyRecord) => canSee(source, actor, entity, record);
    const sifted = changed.map(({ entity, records }) => ({
      entity,
      records: records.filter(isSeen(entity)) as readonly AnyRecord[],
      inSight: true,
    }));
    const moved = seesEveryUnit(actor.role)
      ? []
      : scopeChanges.filter(({ units }) => units === 'every' || units.some((unitId) => actor.unitIds.includes(unitId)));
    const bringing = sifted.filter(({ entity, records }) => records.length > 0 && bringsOthers(entity));
    if (bringing.length + moved.length === 0) return sifted;

    const window = this.windowIn(source);
    if (!window) return sifted;
    for (const { entity, records } of window.horizon.details === null ? [] : bringing) {
      for (const other of records.flatMap((record) => window.comingWith(entity, record))) {
        if (isSeen(other.entity)(other.record))
          sifted.push({ entity: other.entity, records: [other.record], inSight: true });
      }
    }
    for (const { entity: rootEntity, entityId } of moved) {
      const root = source.get(rootEntity, entityId);
      const family = root ? withDescendants(source, rootEntity, root) : [];
      for (const [entity, group] of groupBy(family, (each) => each.entity)) {
        const records = group.map(({ record }) => record);
        const arrived = records.filter(isSeen(entity));
        sifted.push(
          { entity, records: reader.onlyWindow ? window.keptOf(entity, arrived) : arrived, inSight: true },
          { entity, records: records.filter((record) => !isSeen(entity)(record)), inSight: false },
        );
      }
    }
    return sifted;
  }

  /** Undefined until the source has loaded the organisation. */
  private windowIn(source: Source): DeviceWindow | undefined {
    const { windowMonth } = this.reader;
    if (!windowMonth) return new DeviceWindow(source, WHOLE_PAST);
    const organisation = source.get('organisation', this.actor.orgId);
    return organisation && new DeviceWindow(source, horizonOf(windowMonth, organisation.createdAt));
  }
}

/** A source that starts from the changed records, so that most parents need no query. */
export function sourceAround(changes: Changes, { tables, db }: Database, orgId: string): LoadingSource {
  const source = new LoadingSource(tables, db, orgId);
  for (const { entity, records } of changes.records.toReversed()) source.supply(entity, records);
  return source;
}

import { rulesOf } from './entities';
import { cutoffOf, type Horizon, type Reach } from './horizon';
import { linksTo, parentEntity, type Located } from './scope';
import type { AnyRecord, Entity, Source } from './types';
import { isWindowed, windowRuleOf } from './window-rules';

/** The rule for what a device holds. The server sends by it, and the device drops by it. */
export class DeviceWindow {
  private readonly cutoffs: Record<Reach, string | null>;
  private readonly needs = new WeakMap<AnyRecord, Located[]>();

  constructor(
    private readonly source: Source,
    readonly horizon: Horizon,
  ) {
    const cutoff = (reach: Reach) => cutoffOf(horizon, reach);
    this.cutoffs = { results: cutoff('results'), readings: cutoff('readings'), details: cutoff('details') };
  }

  reaches(reach: Reach, time: unknown): boolean {
    const cutoff = this.cutoffs[reach];
    return cutoff === null || (typeof time === 'string' && time >= cutoff);
  }

  /** Whether the record's comments, answers, steps, files and lines are kept. */
  hasDetails(entity: Entity, record: AnyRecord): boolean {
    return this.isFresh(entity, record) || this.isNeeded(entity, record);
  }

  /** Those of these records that a device keeps. With a record, the list must hold its siblings. */
  keptOf(entity: Entity, records: readonly AnyRecord[]): readonly AnyRecord[] {
    if (!isWindowed(entity) || this.cutoffs.details === null) return records;
    const last = new Set(this.lastOnes(entity, records));
    return records.filter((record) => last.has(record) || this.keeps(entity, record));
  }

  /**
   * What a device must be sent with a record that has changed, since it may have dropped that while the record was
   * closed or had no use for it.
   */
  comingWith(entity: Entity, record: AnyRecord): Located[] {
    const { dated } = windowRuleOf(entity);
    if (record.deletedAt) {
      if (!dated?.lastFor || this.isRecent(entity, record)) return [];
      const siblings = this.source.find(entity, dated.lastFor, record[dated.lastFor] as string);
      return this.lastOnes(entity, siblings).map((last) => ({ entity, record: last }));
    }
    const followers = this.reaches('details', record.createdAt) ? [] : this.followersOf(entity, record);
    return [...followers, ...this.keptFor(entity, record)];
  }

  /** What is kept only because this record needs it. */
  keptFor(entity: Entity, record: AnyRecord): Located[] {
    if (this.cutoffs.details === null) return [];
    return this.needsOf(entity, record).flatMap((need) => [
      ...(this.isRecent(need.entity, need.record) ? [] : [need]),
      ...(this.isFresh(need.entity, need.record) ? [] : this.followersOf(need.entity, need.record)),
    ]);
  }

  private keeps(entity: Entity, record: AnyRecord): boolean {
    const parent = this.parentFollowed(entity, record);
    if (!parent) return this.isRecent(entity, record) || this.isNeeded(entity, record);
    // A withdrawn order may come back, and a young one brings nothing with it.
    if (!parent.record) return this.reaches('details', record.createdAt);
    return windowRuleOf(entity).follows === 'details'
      ? this.hasDetails(parent.entity, parent.record)
      : this.keeps(parent.entity, parent.record);
  }

  /** The parent on which it depends whether this record is kept, if it does. */
  private parentFollowed(entity: Entity, record: AnyRecord) {
    const link = windowRuleOf(entity).follows && rulesOf(entity).parents?.[0];
    const type = link && parentEntity(link, record);
    if (!type || !windowRuleOf(type).open) return undefined;
    return { entity: type, record: this.source.get(type, record[link.field] as string) };
  }

  isOpen(entity: Entity, record: AnyRecord): boolean {
    const { open } = windowRuleOf(entity);
    return open !== undefined && record[open.field] === open.value;
  }

  /** Kept in its own right. */
  private isRecent(entity: Entity, record: AnyRecord): boolean {
    const { dated } = windowRuleOf(entity);
    return !dated || this.isOpen(entity, record) || dated.by.some((field) => this.reaches(dated.reach, record[field]));
  }

  /** Kept with its details in its own right. */
  private isFresh(entity: Entity, record: AnyRecord): boolean {
    const { open } = windowRuleOf(entity);
    if (!open || this.isOpen(entity, record)) return true;
    // Work done offline may have been closed before the server made its record.
    return this.reaches('details', record[open.field]) || this.reaches('details', record.createdAt);
  }

  private needsOf(entity: Entity, record: AnyRecord): Located[] {
    const { needs } = windowRuleOf(entity);
    if (!needs || record.deletedAt) return [];
    let found = this.needs.get(record);
    if (!found) {
      found = needs(this.source, record, (time) => this.reaches('results', time)).filter(
        (each) => !each.record.deletedAt,
      );
      this.needs.set(record, found);
    }
    return found;
  }

  private isNeeded(entity: Entity, record: AnyRecord): boolean {
    const { neededBy } = windowRuleOf(entity);
    const userId = neededBy && record[neededBy.field];
    const user = neededBy && typeof userId === 'string' && this.source.get(neededBy.entity, userId);
    return (
      !!user &&
      this.needsOf(neededBy.entity, user).some((need) => need.entity === entity && need.record.id === record.id)
    );
  }

  private followersOf(entity: Entity, record: AnyRecord): Located[] {
    if (!windowRuleOf(entity).open || !this.keeps(entity, record)) return [];
    const hasDetails = this.hasDetails(entity, record);
    return linksTo(entity).flatMap(({ child, link }) => {
      const { follows } = windowRuleOf(child);
      if (!follows || (follows === 'details' && !hasDetails)) return [];
      return this.source
        .find(child, link.field, record.id)
        .filter((each) => !each.deletedAt && parentEntity(link, each) === entity)
        .map((each) => ({ entity: child, record: each }));
    });
  }

  /** For each parent, its last records before the horizon. */
  private lastOnes(entity: Entity, records: readonly AnyRecord[]): AnyRecord[] {
    const { dated } = windowRuleOf(entity);
    if (!dated?.lastFor) return [];
    const { lastFor, by } = dated;
    const timeOf = (record: AnyRecord) => record[by[0]] as string;
    const older = records.filter((record) => !record.deletedAt && !this.isRecent(entity, record));
    const latest = new Map<unknown, string>();
    for (const record of older) {
      if (timeOf(record) > (latest.get(record[lastFor]) ?? '')) latest.set(record[lastFor], timeOf(record));
    }
    return older.filter((record) => timeOf(record) === latest.get(record[lastFor]));
  }
}

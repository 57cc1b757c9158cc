import type { AnyRecord, Entity, Key, Source } from './types';

const NONE: readonly AnyRecord[] = [];

/** Records by the value of one field. A bucket starts as a list, which is cheap to make, and is keyed once it changes. */
class Index {
  private readonly buckets = new Map<unknown, AnyRecord[] | Map<string, AnyRecord>>();

  constructor(private readonly field: string) {}

  find(value: Key): readonly AnyRecord[] {
    const bucket = this.buckets.get(value);
    return bucket ? [...bucket.values()] : NONE;
  }

  add(record: AnyRecord): void {
    const value = record[this.field];
    if (value === null) return;
    const bucket = this.buckets.get(value);
    if (!bucket) this.buckets.set(value, [record]);
    else if (Array.isArray(bucket)) bucket.push(record);
    else bucket.set(record.id, record);
  }

  replace(old: AnyRecord, record: AnyRecord | undefined): void {
    const value = old[this.field];
    const bucket = this.buckets.get(value);
    if (bucket) {
      const keyed = Array.isArray(bucket) ? new Map(bucket.map((each) => [each.id, each])) : bucket;
      this.buckets.set(value, keyed);
      if (record?.[this.field] !== value) keyed.delete(old.id);
    }
    if (record) this.add(record);
  }
}

class Table {
  readonly byId = new Map<string, AnyRecord>();
  private indexes: Map<string, Index> | undefined;
  private list: AnyRecord[] | undefined;

  all(): readonly AnyRecord[] {
    return (this.list ??= [...this.byId.values()]);
  }

  find(field: string, value: Key): readonly AnyRecord[] {
    let index = this.indexes?.get(field);
    if (!index) {
      (this.indexes ??= new Map()).set(field, (index = new Index(field)));
      for (const record of this.byId.values()) index.add(record);
    }
    return index.find(value);
  }

  set(id: string, record: AnyRecord | undefined): void {
    this.list = undefined;
    if (this.indexes) {
      const old = this.byId.get(id);
      for (const index of this.indexes.values()) {
        if (old) index.replace(old, record);
        else if (record) index.add(record);
      }
    }
    if (record) this.byId.set(id, record);
    else this.byId.delete(id);
  }
}

/** Records in memory. A field is indexed from the first time that it is searched. */
export class RecordStore implements Source {
  private readonly tables = new Map<Entity, Table>();

  get(entity: Entity, id: string): AnyRecord | undefined {
    return this.tables.get(entity)?.byId.get(id);
  }

  find(entity: Entity, field: string, value: Key): readonly AnyRecord[] {
    return this.tables.get(entity)?.find(field, value) ?? NONE;
  }

  all(entity: Entity): readonly AnyRecord[] {
    return this.tables.get(entity)?.all() ?? NONE;
  }

  put(entity: Entity, record: AnyRecord): void {
    let table = this.tables.get(entity);
    if (!table) this.tables.set(entity, (table = new Table()));
    table.set(record.id, record);
  }

  remove(entity: Entity, id: string): void {
    if (this.get(entity, id)) this.tables.get(entity)?.set(id, undefined);
  }

  has(entity: Entity): boolean {
    return this.tables.has(entity);
  }
}

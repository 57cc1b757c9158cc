import type { AnyRecord, Entity, Key, Source } from './types';

const NONE: readonly AnyRecord[] = [];

class Table {
  readonly byId = new Map<string, AnyRecord>();
  private readonly indexes = new Map<string, Map<unknown, Map<string, AnyRecord>>>();
  private list: AnyRecord[] | undefined;

  all(): readonly AnyRecord[] {
    return (this.list ??= [...this.byId.values()]);
  }

  find(field: string, value: Key): readonly AnyRecord[] {
    let index = this.indexes.get(field);
    if (!index) {
      this.indexes.set(field, (index = new Map()));
      for (const record of this.byId.values()) addTo(index, record[field], record);
    }
    const matches = index.get(value);
    return matches ? [...matches.values()] : NONE;
  }

  set(id: string, record: AnyRecord | undefined): void {
    this.list = undefined;
    if (this.indexes.size > 0) this.reindex(this.byId.get(id), record);
    if (record) this.byId.set(id, record);
    else this.byId.delete(id);
  }

  private reindex(old: AnyRecord | undefined, record: AnyRecord | undefined): void {
    for (const [field, index] of this.indexes) {
      if (old && old[field] !== record?.[field]) index.get(old[field])?.delete(old.id);
      if (record) addTo(index, record[field], record);
    }
  }
}

function addTo(index: Map<unknown, Map<string, AnyRecord>>, value: unknown, record: AnyRecord): void {
  if (value === null) return;
  const matches = index.get(value);
  if (matches) matches.set(record.id, record);
  else index.set(value, new Map<string, AnyRecord>().set(record.id, record));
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

  get size(): number {
    let size = 0;
    for (const table of this.tables.values()) size += table.byId.size;
    return size;
  }
}

import { RecordStore } from './record-store';
import type { AnyRecord, Entity, Key, Source } from './types';

type List = readonly AnyRecord[];

/** Writes laid over a source that stays as it is. */
export class Overlay implements Source {
  readonly written = new RecordStore();
  private merged: Map<Entity, { below: List; above: List; list: List }> | undefined;

  constructor(private readonly base: Source) {}

  get(entity: Entity, id: string): AnyRecord | undefined {
    return this.written.get(entity, id) ?? this.base.get(entity, id);
  }

  find(entity: Entity, field: string, value: Key): List {
    const below = this.base.find(entity, field, value);
    if (!this.written.has(entity)) return below;
    return below
      .filter((record) => !this.written.get(entity, record.id))
      .concat(this.written.find(entity, field, value));
  }

  all(entity: Entity): List {
    const below = this.base.all(entity);
    if (!this.written.has(entity)) return below;
    const above = this.written.all(entity);
    const known = (this.merged ??= new Map()).get(entity);
    if (known?.below === below && known.above === above) return known.list;
    const list = below
      .map((record) => this.written.get(entity, record.id) ?? record)
      .concat(above.filter((record) => !this.base.get(entity, record.id)));
    this.merged.set(entity, { below, above, list });
    return list;
  }
}

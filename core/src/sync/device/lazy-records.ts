import { fillAddedFields } from '../../records/added-fields';
import { RecordStore } from '../../records/record-store';
import type { AnyRecord, Entity, Key, Source } from '../../records/types';
import { recordsIn, type PackedPage, type SharedValues } from '../packed-page';

/** The server's records in memory. An entity's blocks are parsed when it is first read, so a start skips history. */
export class LazyRecords implements Source {
  private readonly store = new RecordStore();
  private readonly shared: SharedValues = new Map();
  private readonly waiting = new Map<Entity, (() => void)[]>();

  get(entity: Entity, id: string): AnyRecord | undefined {
    return this.ready(entity).get(entity, id);
  }

  find(entity: Entity, field: string, value: Key): readonly AnyRecord[] {
    return this.ready(entity).find(entity, field, value);
  }

  all(entity: Entity): readonly AnyRecord[] {
    return this.ready(entity).all(entity);
  }

  add({ page: { changes, removed }, blocks }: PackedPage): void {
    for (const block of blocks) this.later(block.entity, () => this.put(block.entity, recordsIn(block, this.shared)));
    for (const [entity, records] of Object.entries(changes) as [Entity, AnyRecord[]][]) {
      this.later(entity, () => this.put(entity, records));
    }
    for (const [entity, ids] of Object.entries(removed) as [Entity, string[]][]) {
      this.later(entity, () => ids.forEach((id) => this.store.remove(entity, id)));
    }
  }

  /** Does one block's worth of what waits, of these entities or of any, and says whether any is left. */
  readAhead(entities: readonly Entity[] = [...this.waiting.keys()]): boolean {
    for (const [entity, steps] of this.waiting) {
      if (!entities.includes(entity)) continue;
      steps.shift()?.();
      if (steps.length === 0) this.waiting.delete(entity);
      break;
    }
    return entities.some((entity) => this.waiting.has(entity));
  }

  private put(entity: Entity, records: readonly AnyRecord[]): void {
    fillAddedFields(entity, records);
    for (const record of records) this.store.put(entity, record);
  }

  private later(entity: Entity, step: () => void): void {
    const steps = this.waiting.get(entity);
    if (steps) steps.push(step);
    else this.waiting.set(entity, [step]);
  }

  private ready(entity: Entity): RecordStore {
    const steps = this.waiting.get(entity);
    if (steps) {
      this.waiting.delete(entity);
      for (const step of steps) step();
    }
    return this.store;
  }
}

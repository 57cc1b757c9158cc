import { RecordStore } from './record-store';
import type { AnyRecord, Entity, Key, Source } from './types';

/** Records for a device to lay under its own. */
export interface Past {
  records: Partial<Record<Entity, AnyRecord[]>>;
  /** How many more there are, where only the latest were sent. */
  leftOut: number;
}

type List = readonly AnyRecord[];

/**
 * What the server sent of the past, without the records that the device has itself. Sync keeps those up to date, so
 * one that is deleted later doesn't show through again.
 */
export function missingFrom(device: Source, answers: readonly Past[]): RecordStore {
  const missing = new RecordStore();
  for (const [entity, list] of answers.flatMap(({ records }) => Object.entries(records)) as [Entity, AnyRecord[]][]) {
    for (const record of list) if (!device.get(entity, record.id)) missing.put(entity, record);
  }
  return missing;
}

/** Fetched records under a device's own, which are newer wherever both have one. */
export class Underlay implements Source {
  private readonly lists = new Map<Entity, List>();

  constructor(
    private readonly own: Source,
    private readonly past: Source,
  ) {}

  get(entity: Entity, id: string): AnyRecord | undefined {
    return this.own.get(entity, id) ?? this.past.get(entity, id);
  }

  find(entity: Entity, field: string, value: Key): List {
    return this.joined(entity, this.past.find(entity, field, value), this.own.find(entity, field, value));
  }

  all(entity: Entity): List {
    let list = this.lists.get(entity);
    if (!list) this.lists.set(entity, (list = this.joined(entity, this.past.all(entity), this.own.all(entity))));
    return list;
  }

  private joined(entity: Entity, past: List, own: List): List {
    return past.length === 0 ? own : past.filter(({ id }) => !this.own.get(entity, id)).concat(own);
  }
}

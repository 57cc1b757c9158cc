import { RecordStore, type AnyRecord, type Entity, type Key, type Source } from '@fmm/core';
import { STEPS, TooMuchWork, type Effort } from '../workload/effort';
import { letOthersIn } from '../workload/pace';
import type { Match, RecordTables } from './record-tables';
import type { Db } from './schema';

// Code that finds one missing record in each round would otherwise take a round for every record.
const ROUNDS_BEFORE_LOADING_ALL = 12;

class Wants {
  readonly loaded = new Map<string, Set<Key>>();
  readonly missing = new Map<string, Set<Key>>();
  whole: 'no' | 'wanted' | 'loaded' = 'no';
  rounds = 0;
}

function addKey(keys: Map<string, Set<Key>>, field: string, value: Key): void {
  keys.set(field, (keys.get(field) ?? new Set<Key>()).add(value));
}

/**
 * Lets plain, synchronous rules read the database. A read of something not yet loaded is noted and answered with
 * nothing. `untilLoaded` then loads all that was noted, and runs the code again unless nothing was the right answer.
 */
export class LoadingSource implements Source {
  private readonly records = new RecordStore();
  private readonly wants = new Map<Entity, Wants>();
  /** Whether anything that was read in this round was not there yet. */
  private incomplete = false;

  constructor(
    private readonly tables: RecordTables,
    private readonly db: Db,
    private readonly orgId: string,
    private readonly effort?: Effort,
  ) {}

  get(entity: Entity, id: string): AnyRecord | undefined {
    const record = this.records.get(entity, id);
    if (!record) this.want(entity, 'id', id);
    return record;
  }

  find(entity: Entity, field: string, value: Key): readonly AnyRecord[] {
    return this.want(entity, field, value) ? this.records.find(entity, field, value) : [];
  }

  all(entity: Entity): readonly AnyRecord[] {
    const wants = this.wantsOf(entity);
    if (wants.whole === 'loaded') return this.records.all(entity);
    wants.whole = 'wanted';
    this.incomplete = true;
    return [];
  }

  /** Adds records that the caller has already read. */
  supply(entity: Entity, records: readonly AnyRecord[]): void {
    for (const record of records) if (!this.records.get(entity, record.id)) this.records.put(entity, record);
  }

  /** `read` must change nothing outside itself, since only its last run counts. */
  async untilLoaded<T>(read: () => T | Promise<T>): Promise<T> {
    for (const wants of this.wants.values()) wants.rounds = 0;
    for (;;) {
      await letOthersIn();
      this.incomplete = false;
      let run: { result: T } | undefined;
      try {
        run = { result: await read() };
      } catch (error) {
        if (!this.incomplete || error instanceof TooMuchWork) throw error;
      }
      let missed = 0;
      for (const [entity, wants] of this.wants) missed += await this.load(entity, wants);
      if (run && missed === 0) return run.result;
    }
  }

  /** Gives the number of records that the last run asked for and didn't get. */
  private async load(entity: Entity, wants: Wants): Promise<number> {
    let missed = 0;
    if (wants.missing.size > 0 && ++wants.rounds > ROUNDS_BEFORE_LOADING_ALL) wants.whole = 'wanted';
    if (wants.whole === 'wanted') {
      missed = await this.fetch(entity);
      wants.whole = 'loaded';
    } else {
      for (const [field, wanted] of wants.missing) {
        const values = [...wanted];
        const held = field === 'id' ? [] : values.flatMap((value) => this.records.find(entity, field, value));
        const except = held.map(({ id }) => id);
        missed += held.length + (await this.fetch(entity, { field, values, except }));
        for (const value of values) addKey(wants.loaded, field, value);
      }
    }
    wants.missing.clear();
    return missed;
  }

  private async fetch(entity: Entity, only?: Match): Promise<number> {
    const { effort } = this;
    effort?.resume();
    effort?.spend((only?.values.length ?? 0) * STEPS.read);
    const most = effort && Math.floor(effort.left / STEPS.load) + 1;
    const records = await this.tables.load(this.db, this.orgId, entity, only, most);
    // A list that was cut short always costs more than is left, so it is never taken for the whole.
    effort?.spend(records.length * STEPS.load);
    this.supply(entity, records);
    return records.length;
  }

  /** Gives true if the answer is known, and otherwise notes the question. */
  private want(entity: Entity, field: string, value: Key): boolean {
    const wants = this.wantsOf(entity);
    if (wants.whole === 'loaded' || wants.loaded.get(field)?.has(value)) return true;
    addKey(wants.missing, field, value);
    this.incomplete = true;
    return false;
  }

  private wantsOf(entity: Entity): Wants {
    let wants = this.wants.get(entity);
    if (!wants) this.wants.set(entity, (wants = new Wants()));
    return wants;
  }
}

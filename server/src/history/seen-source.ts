import { asSeenBy, canSee, type Actor, type AnyRecord, type Entity, type Key, type Source } from '@fmm/core';

/** Only what sync would give this person, and as it would give it. Every answer about the past is read through this. */
export class SeenSource implements Source {
  constructor(
    private readonly whole: Source,
    private readonly actor: Actor,
  ) {}

  get(entity: Entity, id: string): AnyRecord | undefined {
    const record = this.whole.get(entity, id);
    return record && this.seen(entity, [record])[0];
  }

  find(entity: Entity, field: string, value: Key): readonly AnyRecord[] {
    return this.seen(entity, this.whole.find(entity, field, value));
  }

  all(entity: Entity): readonly AnyRecord[] {
    return this.seen(entity, this.whole.all(entity));
  }

  private seen(entity: Entity, records: readonly AnyRecord[]): AnyRecord[] {
    const { whole, actor } = this;
    return records
      .filter((record) => canSee(whole, actor, entity, record))
      .map((record) => asSeenBy(actor, entity, record));
  }
}

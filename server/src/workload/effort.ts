import { Overlay, type AnyRecord, type Entity, type Key, type Source } from '@fmm/core';

/** Work is counted in steps of a microsecond or two, which is about what a command spends around one read. */
export const STEPS = { read: 1, check: 5, load: 5, store: 30 };

export interface Allowance {
  inAll: number;
  /** Between two pauses in which other requests are served: for one op, or one query. */
  atOnce: number;
}

export class TooMuchWork extends Error {}

/** Counts the work of some ops, and stops it wherever it stands when the allowance is used up. */
export class Effort {
  spent = 0;
  private limit: number;

  constructor(private readonly allowance: Allowance = { inAll: Infinity, atOnce: Infinity }) {
    this.limit = Math.min(allowance.inAll, allowance.atOnce);
  }

  get left(): number {
    return this.limit - this.spent;
  }

  /** Starts the next op or query. */
  resume(): void {
    this.limit = Math.min(this.allowance.inAll, this.spent + this.allowance.atOnce);
  }

  spend(steps: number): void {
    this.spent += steps;
    if (this.spent > this.limit) throw new TooMuchWork();
  }

  /** For work that makes its own pauses. */
  spendGradually(steps: number): void {
    this.limit = this.allowance.inAll;
    this.spend(steps);
  }
}

/** A command must read whatever it loops over or writes, so counting its reads bounds it with no help from it. */
export class CountedOverlay extends Overlay {
  constructor(
    base: Source,
    private readonly effort: Effort,
  ) {
    super(base);
  }

  override get(entity: Entity, id: string): AnyRecord | undefined {
    this.effort.spend(STEPS.read);
    return super.get(entity, id);
  }

  override find(entity: Entity, field: string, value: Key): readonly AnyRecord[] {
    return this.counted(super.find(entity, field, value));
  }

  override all(entity: Entity): readonly AnyRecord[] {
    return this.counted(super.all(entity));
  }

  private counted(records: readonly AnyRecord[]): readonly AnyRecord[] {
    this.effort.spend((1 + records.length) * STEPS.read);
    return records;
  }
}

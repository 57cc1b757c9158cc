import type { Circumstances } from '../../commands/context';
import { runOp, type Outcome } from '../../commands/run-op';
import { Overlay } from '../../records/overlay';
import { SourceReader } from '../../records/reader';
import type { Actor, Entity, Source } from '../../records/types';
import type { Op } from '../protocol';
import { isReplayed, isUnsent, type QueuedOp } from './queued-op';

/** The stored copy with the device's own ops replayed on top. */
export class Replay {
  readonly world: Overlay;
  readonly unsentIds = new Set<string>();
  /** The unsent ops that the rules turn down as things now stand. */
  readonly refusedKeys = new Set<string>();

  constructor(
    copy: Source,
    readonly actor: Actor,
    entries: readonly QueuedOp[],
  ) {
    this.world = new Overlay(copy);
    this.add(entries);
  }

  add(entries: readonly QueuedOp[]): void {
    for (const entry of entries.filter(isReplayed)) {
      const outcome = this.replayed(entry.op);
      if (!isUnsent(entry)) continue;
      this.unsentIds.add(entry.op.entityId);
      if (outcome?.result === 'applied') for (const { after } of outcome.writes) this.unsentIds.add(after.id);
      else this.refusedKeys.add(entry.key);
    }
  }

  // The queue is replayed at every start, so one op that trips a command must not lock the person out of the rest.
  private replayed(op: Op): Outcome | undefined {
    try {
      return this.run(op, this.world);
    } catch {
      return undefined;
    }
  }

  run(op: Op, world: Overlay): Outcome {
    const circumstances: Circumstances = { actor: this.actor, now: op.createdAt };
    return runOp(world, op, circumstances);
  }
}

/** What screens read. Each change gives a new view, while lists that didn't change stay the same. */
export class DeviceView extends SourceReader {
  readonly actor: Actor;

  constructor(private readonly replay: Replay) {
    super(replay.world);
    this.actor = replay.actor;
  }

  /** Whether the record has a change that the server hasn't taken yet. */
  isPending(entity: Entity, id: string): boolean {
    return this.replay.unsentIds.has(id) && this.source.get(entity, id) !== undefined;
  }
}

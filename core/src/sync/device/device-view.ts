import type { Circumstances } from '../../commands/context';
import { runOp, type Outcome } from '../../commands/run-op';
import type { Holdings } from '../../records/holdings';
import type { Horizon } from '../../records/horizon';
import { Overlay } from '../../records/overlay';
import { SourceReader } from '../../records/reader';
import type { Actor, Entity, Source } from '../../records/types';
import { Underlay } from '../../records/underlay';
import type { CalendarDate } from '../../values/dates';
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
    readonly holdings: Holdings,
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
    return runOp(world, op, this.circumstancesOf(op));
  }

  circumstancesOf(op: Op): Circumstances {
    return { actor: this.actor, now: op.createdAt, holdings: this.holdings };
  }
}

/** What screens read. Each change gives a new view, while lists that didn't change stay the same. */
export class DeviceView extends SourceReader {
  readonly actor: Actor;
  /** The days from which this device holds all results, hour readings and details. */
  readonly horizon: Horizon;
  /** Figures and histories are whole from this day on, or all the way back if it is null. */
  readonly wholeSince: CalendarDate | null;
  /** A first sync has brought what is current, and the past is still to come. Until then `wholeSince` lies ahead. */
  readonly awaitsPast: boolean;

  constructor(
    private readonly replay: Replay,
    source: Source = replay.world,
  ) {
    super(source);
    this.actor = replay.actor;
    this.horizon = replay.holdings.horizon;
    this.wholeSince = this.horizon.results;
    this.awaitsPast = replay.holdings.awaitsPast;
  }

  /** This view with records from the server beneath it. What it says of its holdings is still about the device. */
  over(past: Source): DeviceView {
    return new DeviceView(this.replay, new Underlay(this.source, past));
  }

  /** Whether this device has the order or count with all of its comments, answers, steps, files and lines. */
  hasDetails(entity: Entity, id: string): boolean {
    return this.replay.holdings.hasDetails(entity, id) ?? this.replay.world.get(entity, id) !== undefined;
  }

  /** Whether the record has a change that the server hasn't taken yet. */
  isPending(entity: Entity, id: string): boolean {
    return this.replay.unsentIds.has(id) && this.source.get(entity, id) !== undefined;
  }
}

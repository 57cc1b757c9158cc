import { makeOp, type Intent } from '../../commands/make-op';
import { doubtAbout } from '../../commands/run-op';
import { phrase } from '../../language/message';
import { t } from '../../language/translate';
import { Overlay } from '../../records/overlay';
import type { Entity, Source } from '../../records/types';
import { Underlay } from '../../records/underlay';
import { FORMAT, type Outdated } from '../format';
import type { Op } from '../protocol';
import type { DeviceClock } from './device-clock';
import { Exchange, type ExchangeOptions } from './exchange';
import { LocalState, type DeviceState, type LocalOptions } from './local-state';
import { forAnotherTry, type QueueEdit } from './op-queue';
import { Dependencies, isStuck, waitingFor, type QueuedOp } from './queued-op';
import { subjectOf } from './subject';

const LEFT_TO_SERVER = phrase(
  'This change depends on records that are not on this device. The server will check it, and it will show here once it has been sent.',
);

export type DeviceOptions = LocalOptions & ExchangeOptions;

export type Saved = { saved: true } | { saved: false; reason: string };

/** One person's records and unsent work on one device. Its owner decides when to call `sync`. */
export class Device {
  readonly clock: DeviceClock;
  readonly subscribe: (listener: () => void) => () => void;
  private readonly local: LocalState;
  private readonly exchange: Exchange;

  private constructor(private readonly options: DeviceOptions) {
    this.local = new LocalState(options);
    this.exchange = new Exchange(this.local, options);
    this.clock = this.local.clock;
    this.subscribe = this.local.listeners.subscribe;
  }

  static async open(options: DeviceOptions): Promise<Device> {
    const device = new Device(options);
    await device.reload();
    return device;
  }

  get state(): DeviceState {
    return this.local.published;
  }

  /** Reads everything that an earlier run or another tab has stored. */
  reload(): Promise<void> {
    return this.local.reload();
  }

  /** Reads what opening left in storage. Only Home can do without it. */
  readWhole(): Promise<void> {
    return this.local.inTurn(() => this.local.readWhole());
  }

  /** Lets the change in hand finish and refuses all later ones, even of a sync that is under way. */
  close(): Promise<void> {
    return this.local.close();
  }

  hear(edit: QueueEdit): Promise<void> {
    return this.local.hear(edit);
  }

  /** Why this change would be refused right now, or null if it wouldn't be. */
  objection(change: Intent | Op, past?: Source): string | null {
    const { replay } = this.local;
    const outcome = replay.run(this.asOp(change), new Overlay(past ? new Underlay(replay.world, past) : replay.world));
    return outcome.result === 'applied' ? null : t(outcome.reason);
  }

  /** Why each of these would be refused, once those before it that can be have been saved. */
  objections(intents: readonly Intent[]): (string | null)[] {
    const { replay } = this.local;
    const trial = new Overlay(replay.world);
    return intents.map((intent) => {
      const outcome = replay.run(this.asOp(intent), trial);
      return outcome.result === 'applied' ? null : t(outcome.reason);
    });
  }

  /** What looks like a slip in these changes, each point once. */
  doubts(changes: readonly (Intent | Op)[]): string[] {
    const { replay } = this.local;
    const trial = new Overlay(replay.world);
    const doubts = new Set<string>();
    for (const op of changes.map((change) => this.asOp(change))) {
      const doubt = doubtAbout(trial, op, replay.circumstancesOf(op));
      if (doubt) doubts.add(doubt);
      // A later change may build on this one, and this one on records that the device has dropped.
      const outcome = changes.length > 1 || replay.holdings.horizon.details ? replay.run(op, trial) : undefined;
      if (outcome?.result === 'applied' && outcome.leftToServer) doubts.add(t(LEFT_TO_SERVER));
    }
    return [...doubts];
  }

  /** Saves all of the changes or none. When it resolves they are stored and on screen. */
  submit(intents: readonly Intent[]): Promise<Saved> {
    const { local } = this;
    return local.inTurn(async () => {
      await local.readWhole();
      const trial = new Overlay(local.replay.world);
      const dependencies = new Dependencies(local.queue.entries);
      const entries: QueuedOp[] = [];
      for (const intent of intents) {
        const op = makeOp(intent, this.options.newId(), this.clock.next());
        // Counting this device's own unsent changes would hide as many that others have made meanwhile.
        if (op.op === 'status' || op.op === 'update')
          op.baseVersion = local.copy.records.get(op.entity, op.entityId)?.version ?? 1;
        const entry = this.entryFor(op, trial, { key: op.opId, needs: dependencies.of(op) });
        if ('saved' in entry) return entry;
        dependencies.add(entry);
        entries.push(entry);
      }
      await local.saveQueue({ put: entries, drop: [] }).catch(async (error: unknown) => {
        // A full store may have taken some of them, which would be sent after a restart.
        await local.queue.save({ put: [], drop: entries.map((entry) => entry.key) });
        throw error;
      });
      local.replay.add(entries);
      local.publish();
      return { saved: true };
    });
  }

  retry(keys: readonly string[]): Promise<void> {
    return this.local.editQueue(() => ({
      put: this.local.queue.entries
        .filter((entry) => isStuck(entry) && keys.includes(entry.key))
        .map((entry) => forAnotherTry(entry, this.options.newId)),
      drop: [],
    }));
  }

  /** Queues a refused op again with other values. It keeps its time, and what waited for it follows. */
  amend(key: string, payload: object): Promise<Saved> {
    const { local } = this;
    return local.inTurn(async () => {
      const refused = local.queue.entries.find((entry) => entry.key === key && entry.state === 'rejected');
      if (!refused) return { saved: false, reason: t('This change has been sent again or discarded meanwhile') };
      const op = { ...refused.op, opId: this.options.newId(), payload };
      const entry = this.entryFor(op, new Overlay(local.replay.world), refused);
      if ('saved' in entry) return entry;
      await local.saveQueue({ put: [entry], drop: [] });
      local.rebuild();
      return { saved: true };
    });
  }

  /** The unsent ops that could only be refused once these are discarded. */
  fallingWith(keys: readonly string[]): QueuedOp[] {
    const { entries } = this.local.queue;
    const waiting = waitingFor(entries, keys);
    if (waiting.length === 0) return waiting;
    const { refusedKeys } = this.local.replayOf(entries.filter(({ key }) => !keys.includes(key)));
    return waiting.filter(({ key }) => refusedKeys.has(key));
  }

  /** Gives up on ops that are held back, and clears notices that have been read. */
  discard(keys: readonly string[]): Promise<void> {
    return this.local.editQueue(() => {
      const chosen = this.local.queue.entries.filter((entry) => keys.includes(entry.key));
      return {
        put: chosen.filter((entry) => entry.appliedAt).map((entry) => ({ ...entry, state: 'applied' })),
        drop: chosen.filter((entry) => !entry.appliedAt).map((entry) => entry.key),
      };
    });
  }

  /** Parses a little of the copy that nothing has read yet, and says whether more is left. For idle moments. */
  readAhead(entities?: readonly Entity[]): boolean {
    const { copy } = this.local;
    return !copy.homeOnly && copy.records.readAhead(entities);
  }

  /** Leaving the organisation is not sent while this says that files have yet to be uploaded. */
  waitForFiles(areWaiting: () => boolean): void {
    this.exchange.filesAreWaiting = areWaiting;
  }

  /** Whether this op goes with the next request. */
  willSend(key: string): boolean {
    return this.exchange.nextBatch().some((entry) => entry.key === key);
  }

  get hasOpsToSend(): boolean {
    return this.exchange.nextBatch().length > 0;
  }

  /** Which side the last sync found in need of an update, if either. */
  get outdated(): Outdated | undefined {
    return this.exchange.outdated;
  }

  /** Sends the queue and fetches what has changed. Throws a `TransportError` if it is cut short. */
  sync(): Promise<void> {
    return this.exchange.sync();
  }

  /** Takes a live event. Gives false if the device must pull to catch up with it. */
  receive(text: string): Promise<boolean> {
    return this.exchange.receive(text);
  }

  private asOp(change: Intent | Op): Op {
    return 'opId' in change ? change : makeOp(change, '', this.clock.now());
  }

  /** Runs an op in the trial, and gives its entry for the queue or the rules' refusal. */
  private entryFor(op: Op, trial: Overlay, { key, needs }: Pick<QueuedOp, 'key' | 'needs'>): QueuedOp | Saved {
    const outcome = this.local.replay.run(op, trial);
    if (outcome.result !== 'applied') return { saved: false, reason: t(outcome.reason) };
    const creates = outcome.writes.filter((write) => !write.before).map((write) => write.after.id);
    const subject = subjectOf(trial, op);
    const about = { ...subject, seenAt: this.local.copy.records.get(subject.entity, subject.id)?.updatedAt };
    return { format: FORMAT, key, op, state: 'pending', tries: 0, creates, needs, about };
  }
}

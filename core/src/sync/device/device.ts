import { makeOp, type Intent } from '../../commands/make-op';
import { doubtAbout } from '../../commands/run-op';
import { Overlay } from '../../records/overlay';
import { SourceReader } from '../../records/reader';
import type { Actor } from '../../records/types';
import type { Instant } from '../../values/dates';
import { Listeners } from '../../values/listeners';
import { unpackPage, type PackedPage } from '../packed-page';
import type { ChangeEvent, Page } from '../protocol';
import { DeviceClock } from './device-clock';
import { DeviceView, Replay } from './device-view';
import { LocalCopy } from './local-copy';
import { afterFailedTry, afterReply, forAnotherTry, OpQueue, type QueueEdit } from './op-queue';
import { TransportError, type DeviceStorage, type Transport } from './ports';
import { Dependencies, isStuck, isUnsent, type QueuedOp } from './queued-op';
import { SentLog } from './sent-log';

export interface DeviceOptions {
  /** Who is signed in, until the copy holds their user record. */
  actor: Actor;
  storage: DeviceStorage;
  transport: Transport;
  deviceTime: () => number;
  newId: () => string;
  /** Tells the browser's other tabs, which pass it to their `hear`. */
  announce?: (edit: QueueEdit) => void;
}

export interface DeviceState {
  view: DeviceView;
  queue: readonly QueuedOp[];
  /** False until a first sync, or one after a reset, has reached its last page. */
  complete: boolean;
  /** How far that first sync has come, from 0 to 1. */
  progress: number;
  lastSyncedAt: Instant | null;
}

export type Saved = { saved: true } | { saved: false; reason: string };

const NO_EDIT: QueueEdit = { put: [], drop: [] };
const signedOut = () => new TransportError('unauthorised', 'You are signed out');

/** One person's records and unsent work on one device. Its owner decides when to call `sync`. */
export class Device {
  state!: DeviceState;
  readonly clock: DeviceClock;
  private readonly copy: LocalCopy;
  private readonly queue: OpQueue;
  private readonly sent: SentLog;
  private readonly listeners = new Listeners();
  readonly subscribe = this.listeners.subscribe;
  private replay!: Replay;
  private turn: Promise<unknown> = Promise.resolve();
  private tidied = false;
  private closed = false;

  private constructor(private readonly options: DeviceOptions) {
    this.copy = new LocalCopy(options.storage.pages);
    this.queue = new OpQueue(options.storage.queue);
    this.sent = new SentLog(options.storage.sent);
    this.clock = new DeviceClock(options.deviceTime, options.storage.notes);
  }

  static async open(options: DeviceOptions): Promise<Device> {
    const device = new Device(options);
    await device.reload();
    return device;
  }

  /** Reads everything that an earlier run or another tab has stored. */
  reload(): Promise<void> {
    return this.inTurn(async () => {
      const before = this.copy.head;
      const [queueChanged] = await Promise.all([this.queue.load(), this.copy.readLog(), this.clock.load()]);
      if (!this.state || queueChanged || this.copy.head !== before) this.rebuild();
    });
  }

  /** Lets the change in hand finish and refuses all later ones, even of a sync that is under way. */
  async close(): Promise<void> {
    await (this.turn = this.turn.then(() => (this.closed = true)));
  }

  hear(edit: QueueEdit): Promise<void> {
    return this.inTurn(async () => {
      await Promise.all([this.copy.readLog(), this.clock.load()]);
      this.queue.remember(edit);
      this.rebuild();
    });
  }

  /** Why this change would be refused right now, or null if it wouldn't be. */
  objection(intent: Intent): string | null {
    const outcome = this.replay.run(makeOp(intent, '', this.clock.now()), new Overlay(this.replay.world));
    return outcome.result === 'applied' ? null : outcome.reason;
  }

  /** What looks like a slip in these changes, each point once. */
  doubts(intents: readonly Intent[]): string[] {
    const { world, actor } = this.replay;
    const now = this.clock.now();
    return [...new Set(intents.flatMap((intent) => doubtAbout(world, makeOp(intent, '', now), { actor, now }) ?? []))];
  }

  /** Saves all of the changes or none. When it resolves they are stored and on screen. */
  submit(intents: readonly Intent[]): Promise<Saved> {
    return this.inTurn(async () => {
      const trial = new Overlay(this.replay.world);
      const dependencies = new Dependencies(this.queue.entries);
      const entries: QueuedOp[] = [];
      for (const intent of intents) {
        const op = makeOp(intent, this.options.newId(), this.clock.next());
        // Counting this device's own unsent changes would hide as many that others have made meanwhile.
        if (op.op === 'status' || op.op === 'update')
          op.baseVersion = this.copy.records.get(op.entity, op.entityId)?.version ?? 1;
        const outcome = this.replay.run(op, trial);
        if (outcome.result !== 'applied') return { saved: false, reason: outcome.reason };
        const creates = outcome.writes.filter((write) => !write.before).map((write) => write.after.id);
        const entry: QueuedOp = { key: op.opId, op, state: 'pending', tries: 0, creates, needs: dependencies.of(op) };
        dependencies.add(entry);
        entries.push(entry);
      }
      await this.saveQueue({ put: entries, drop: [] }).catch(async (error: unknown) => {
        // A full store may have taken some of them, which would be sent after a restart.
        await this.queue.save({ put: [], drop: entries.map((entry) => entry.key) });
        throw error;
      });
      this.replay.add(entries);
      this.publish();
      return { saved: true };
    });
  }

  retry(keys: readonly string[]): Promise<void> {
    return this.editQueue(() => ({
      put: this.queue.entries
        .filter((entry) => isStuck(entry) && keys.includes(entry.key))
        .map((entry) => forAnotherTry(entry, this.options.newId)),
      drop: [],
    }));
  }

  /** Gives up on stuck ops, and clears notices that have been read. */
  discard(keys: readonly string[]): Promise<void> {
    return this.editQueue(() => {
      const chosen = this.queue.entries.filter((entry) => keys.includes(entry.key));
      return {
        put: chosen.filter((entry) => entry.appliedAt).map((entry) => ({ ...entry, state: 'applied' })),
        drop: chosen.filter((entry) => !entry.appliedAt).map((entry) => entry.key),
      };
    });
  }

  /** Parses a little of the copy that nothing has read yet, and says whether more is left. For idle moments. */
  readAhead(): boolean {
    return this.copy.records.readAhead();
  }

  get hasOpsToSend(): boolean {
    return this.queue.nextBatch().length > 0;
  }

  /** Sends the queue and fetches what has changed. Throws a `TransportError` if it is cut short. */
  async sync(): Promise<void> {
    // An empty copy may mean a restored server, which must first get back the work that it lost.
    if (!this.copy.head) await this.pull();
    do {
      await this.push();
      await this.pull();
    } while (this.hasOpsToSend);
  }

  /** Takes a live event. Gives false if the device must pull to catch up with it. */
  async receive(text: string): Promise<boolean> {
    const event = JSON.parse(text) as ChangeEvent;
    if (event.cursor === this.copy.cursor) return true;
    return event.changes !== undefined && this.take({ page: event, blocks: [] }, text);
  }

  private async push(): Promise<void> {
    for (let batch = this.queue.nextBatch(); batch.length > 0; batch = this.queue.nextBatch()) {
      const unanswered = () => this.queue.stillPending(batch);
      try {
        if (this.closed) throw signedOut();
        const reply = await this.options.transport.push(
          batch.map((entry) => entry.op),
          this.clock.now(),
        );
        await this.editQueue(() => ({ put: afterReply(unanswered(), reply, this.options.newId), drop: [] }));
      } catch (error) {
        if (error instanceof TransportError && error.kind === 'failed') {
          await this.editQueue(() => ({
            put: unanswered().map((each) => afterFailedTry(each, error.message)),
            drop: [],
          }));
        }
        throw error;
      }
    }
  }

  private async pull(): Promise<void> {
    const { transport } = this.options;
    let coming: Promise<string> | null = transport.pull(this.copy.cursor);
    while (coming) {
      const text: string = await coming;
      const packed = unpackPage(text);
      // The next page travels while this one is stored. Its failure is met when it is awaited.
      coming = packed.page.more ? transport.pull(packed.page.cursor) : null;
      coming?.catch(() => undefined);
      if (!(await this.take(packed, text))) coming = transport.pull(this.copy.cursor);
    }
    await this.inTurn(() => this.tidy());
  }

  private take(packed: PackedPage, text: string): Promise<boolean> {
    const { page } = packed;
    return this.inTurn(async () => {
      if (page.epoch !== this.copy.head?.epoch) await this.resendLostWork(page.epoch);
      const before = this.copy.cursor;
      const stored = await this.copy.store(packed, text);
      const settled = stored && !page.more ? await this.settle(page) : 0;
      if (this.copy.cursor !== before || settled > 0) this.rebuild();
      else this.publish(this.state.view);
      this.options.announce?.(NO_EDIT);
      return stored;
    });
  }

  /** Retires the ops whose results the copy now holds, and gives their number. */
  private async settle({ position, serverTime }: Page): Promise<number> {
    const settled = this.queue.entries.filter(({ appliedAt }) => appliedAt && appliedAt.position <= position);
    if (settled.length > 0) {
      await this.sent.add(settled, serverTime);
      await this.saveQueue({
        put: settled.filter(({ state }) => state === 'noticed').map((entry) => ({ ...entry, appliedAt: undefined })),
        drop: settled.filter(({ state }) => state === 'applied').map((entry) => entry.key),
      });
    }
    await this.clock.observe(serverTime, this.queue.entries.some(isUnsent));
    return settled.length;
  }

  private async resendLostWork(epoch: string): Promise<void> {
    const unsettled = this.queue.entries.filter(({ appliedAt }) => appliedAt && appliedAt.epoch !== epoch);
    if (unsettled.length > 0) await this.sent.add(unsettled, this.clock.now());
    await this.sent.resendOutside(epoch, (put) => this.saveQueue({ put, drop: [] }));
  }

  private async tidy(): Promise<void> {
    await this.copy.compactIfWorthIt();
    if (this.tidied || !this.clock.lastServerTime) return;
    this.tidied = true;
    await this.sent.forgetOld(this.clock.lastServerTime);
  }

  private editQueue(edit: () => QueueEdit): Promise<void> {
    return this.inTurn(async () => {
      await this.saveQueue(edit());
      this.rebuild();
    });
  }

  private async saveQueue(edit: QueueEdit): Promise<void> {
    await this.queue.save(edit);
    this.options.announce?.(edit);
  }

  private rebuild(): void {
    const { actor } = this.options;
    const user = new SourceReader(this.copy.records).get('user', actor.id);
    const lastUnsent = this.queue.entries.filter(isUnsent).at(-1);
    if (lastUnsent) this.clock.notBefore(lastUnsent.op.createdAt);
    this.replay = new Replay(this.copy.records, user ?? actor, this.queue.entries);
    this.publish();
  }

  private publish(view = new DeviceView(this.replay)): void {
    const { head } = this.copy;
    const complete = head !== undefined && !head.filling;
    const progress = head?.fillsAt ? head.position / head.fillsAt : Number(complete);
    this.state = { view, queue: this.queue.entries, complete, progress, lastSyncedAt: this.clock.lastServerTime };
    this.listeners.notify();
  }

  // Storage is asynchronous, so changes take turns. The network is never awaited within a turn.
  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.turn.then(() => (this.closed ? Promise.reject(signedOut()) : work()));
    this.turn = result.catch(() => undefined);
    return result;
  }
}

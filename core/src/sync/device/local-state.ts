import { t } from '../../language/translate';
import { SourceReader } from '../../records/reader';
import type { Actor } from '../../records/types';
import type { Instant } from '../../values/dates';
import { Listeners } from '../../values/listeners';
import { DeviceClock } from './device-clock';
import { DeviceView, Replay } from './device-view';
import { LocalCopy } from './local-copy';
import { OpQueue, type QueueEdit } from './op-queue';
import { TransportError, type DeviceStorage } from './ports';
import { isUnsent, type QueuedOp } from './queued-op';

export interface LocalOptions {
  /** Who is signed in, until the copy holds their user record. */
  actor: Actor;
  storage: DeviceStorage;
  deviceTime: () => number;
  /** Tells the browser's other tabs, which pass it to their `hear`. */
  announce?: (edit: QueueEdit) => void;
}

export interface DeviceState {
  view: DeviceView;
  queue: readonly QueuedOp[];
  /** False until a first sync, or one after a reset, has reached its last page. */
  complete: boolean;
  /** True as soon as that has brought all that is current. The past follows. */
  usable: boolean;
  /** How far it has come towards that, from 0 to 1. */
  progress: number;
  /** The app has opened with what Home shows. Until `readWhole`, the view lacks the rest. */
  homeOnly: boolean;
  lastSyncedAt: Instant | null;
}

/** What a device holds: the copy, the queue, and the two laid together as screens read them. */
export class LocalState {
  published!: DeviceState;
  replay!: Replay;
  readonly copy: LocalCopy;
  readonly queue: OpQueue;
  readonly clock: DeviceClock;
  readonly listeners = new Listeners();
  private turn: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(private readonly options: LocalOptions) {
    this.copy = new LocalCopy(options.storage.pages);
    this.queue = new OpQueue(options.storage.queue);
    this.clock = new DeviceClock(options.deviceTime, options.storage.notes);
  }

  reload(): Promise<void> {
    return this.inTurn(async () => {
      const before = this.copy.head;
      const [queueChanged] = await Promise.all([this.queue.load(), this.readCopy(), this.clock.load()]);
      await this.readForQueue();
      if (!this.published || queueChanged || this.copy.head !== before) this.rebuild();
    });
  }

  hear(edit: QueueEdit): Promise<void> {
    return this.inTurn(async () => {
      await Promise.all([this.copy.readLog(), this.clock.load()]);
      this.queue.remember(edit);
      await this.readForQueue();
      this.rebuild();
    });
  }

  /** Call it within a turn. */
  async readWhole(): Promise<void> {
    if (await this.copy.readWhole()) this.rebuild();
  }

  async close(): Promise<void> {
    await (this.turn = this.turn.then(() => (this.closed = true)));
  }

  needOpen(): void {
    if (this.closed) throw new TransportError('unauthorised', t('You are signed out'));
  }

  /** Storage is asynchronous, so changes take turns. The network is never awaited within a turn. */
  inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.turn.then(() => {
      this.needOpen();
      return work();
    });
    this.turn = result.catch(() => undefined);
    return result;
  }

  editQueue(edit: () => QueueEdit): Promise<void> {
    return this.inTurn(async () => {
      await this.saveQueue(edit());
      this.rebuild();
    });
  }

  async saveQueue(edit: QueueEdit): Promise<void> {
    if (edit.put.length > 0) await this.readWhole();
    await this.queue.save(edit);
    this.options.announce?.(edit);
  }

  announceCopy(): void {
    this.options.announce?.({ put: [], drop: [] });
  }

  /** The copy with these ops on top. */
  replayOf(entries: readonly QueuedOp[]): Replay {
    const { actor } = this.options;
    const user = new SourceReader(this.copy.records).get('user', actor.id);
    return new Replay(this.copy.records, user ?? actor, entries, this.copy.holdings);
  }

  rebuild(): void {
    const lastUnsent = this.queue.entries.filter(isUnsent).at(-1);
    if (lastUnsent) this.clock.notBefore(lastUnsent.op.createdAt);
    this.replay = this.replayOf(this.queue.entries);
    this.publish();
  }

  publish(view = new DeviceView(this.replay)): void {
    const { head, isWhole: complete, isUsable: usable } = this.copy;
    const progress = usable ? 1 : (head?.progress ?? (head?.fillsAt ? head.position / head.fillsAt : 0));
    this.published = {
      view,
      queue: this.queue.entries,
      complete,
      usable,
      progress,
      homeOnly: this.copy.homeOnly,
      lastSyncedAt: this.clock.lastServerTime,
    };
    this.listeners.notify();
  }

  private async readCopy(): Promise<void> {
    if (!this.published) await this.copy.readOpening();
    await this.copy.readLog();
  }

  /** A command may read any record, so none is replayed on a part of the copy. */
  private async readForQueue(): Promise<void> {
    if (this.queue.entries.length > 0) await this.copy.readWhole();
  }
}

import {
  Device,
  FileOutbox,
  FORMAT,
  isLeaving,
  Listeners,
  type Actor,
  type KeyedTexts,
  type Outdated,
  type QueueEdit,
} from '@fmm/core';
import { newId } from '../../utils/new-id';
import { appUpdate } from '../app-update';
import { openFileStore } from '../files/file-store';
import { upload } from '../files/transfer';
import { Uploader } from '../files/uploader';
import { readAheadWhenIdle } from './read-ahead';
import { openDeviceStorage } from './storage';
import { SyncLoop, type SyncStatus } from './sync-loop';
import { joinTabs, type Tabs } from './tabs';
import { transport } from './transport';

type Status = SyncStatus & { outdated?: Outdated };

type TabMessage = { edit: QueueEdit } | { status: Status } | 'sync' | 'files' | 'hello';

/** A signed-in person's device with all that keeps it in step: the sync loop, the uploader and the other tabs. */
export class Workspace {
  status: Status = { offline: false, problem: null };
  private loop: SyncLoop | undefined;
  private uploader: Uploader | undefined;
  private closed = false;
  private readonly stopReadingAhead: () => void;
  private readonly listeners = new Listeners();
  readonly subscribe = this.listeners.subscribe;

  private constructor(
    readonly device: Device,
    readonly outbox: FileOutbox,
    readonly notes: KeyedTexts,
    private readonly tabs: Tabs<TabMessage>,
  ) {
    this.stopReadingAhead = readAheadWhenIdle(device);
  }

  static async open(actor: Actor): Promise<Workspace> {
    const [storage, store] = await Promise.all([openDeviceStorage(actor.id), openFileStore(actor.id)]);
    // What other tabs say while this one opens is heard afterwards, in order.
    const opening: Promise<Workspace> = Promise.resolve().then(async () => {
      const announce = (edit: QueueEdit) => tabs.tell({ edit });
      const deviceTime = () => Date.now();
      const device = await Device.open({ actor, storage, transport, newId, deviceTime, announce });
      const outbox = await FileOutbox.open({ device, store, upload, deviceTime, announce: () => tabs.tell('files') });
      return new Workspace(device, outbox, storage.notes, tabs);
    });
    // A tab that still runs an older app can't sync, and must not be the one that leads the others.
    const tabs = joinTabs<TabMessage>(
      `sync:${FORMAT}:${actor.id}`,
      (message) => void opening.then((open) => open.hear(message)),
    );
    const workspace = await opening;
    tabs.tell('hello');
    tabs.whenLeading(() => void workspace.lead());
    return workspace;
  }

  /** Whether this is the tab that talks to the server. */
  get leads(): boolean {
    return this.loop !== undefined;
  }

  syncSoon(): void {
    this.loop?.syncSoon();
  }

  syncAfterChange(): void {
    this.loop?.syncAfterChange();
  }

  async syncNow(): Promise<void> {
    this.uploader?.resume();
    if (this.loop) await this.loop.syncNow();
    else this.tabs.tell('sync');
  }

  /** Once this resolves, nothing more is written to the storage. */
  async close(): Promise<void> {
    this.closed = true;
    this.stopReadingAhead();
    this.loop?.stop();
    this.uploader?.stop();
    this.tabs.close();
    await this.outbox.close();
    await this.device.close();
  }

  private async lead(): Promise<void> {
    await this.device.reload();
    if (this.closed) return;
    const uploader = (this.uploader = new Uploader(this.outbox, () => this.syncSoon()));
    // The last file to go may be what leaving the organisation has waited for.
    this.outbox.subscribe(() => this.device.state.queue.some(isLeaving) && this.device.hasOpsToSend && this.syncSoon());
    this.loop = new SyncLoop(this.device, (reported) => {
      const status = { ...reported, outdated: reported.problem ? this.device.outdated : undefined };
      // A server that has been away, or has changed its answer, may have been upgraded.
      if (!status.offline && (this.status.offline || status.problem !== this.status.problem)) appUpdate.look();
      if (status.offline) uploader.resume();
      else if (!status.problem) uploader.sendSoon();
      this.tabs.tell({ status });
      this.show(status);
    });
  }

  private async hear(message: TabMessage): Promise<void> {
    if (message === 'sync') await (this.leads && this.syncNow());
    else if (message === 'hello') this.loop?.syncSoon();
    else if (message === 'files') await this.outbox.reload();
    else if ('status' in message) this.show(message.status);
    else {
      await this.device.hear(message.edit);
      if (message.edit.put.some(({ state, tries }) => state === 'pending' && tries === 0)) this.syncSoon();
    }
  }

  private show(status: Status): void {
    this.status = status;
    this.listeners.notify();
  }
}

import { Device, type Actor, type DeviceStorage, type QueueEdit } from '@fmm/core';
import { newId } from '../../utils/new-id';
import { openDeviceStorage } from './storage';
import { SyncLoop, type SyncStatus } from './sync-loop';
import { joinTabs, type Tabs } from './tabs';
import { transport } from './transport';

type TabMessage = { edit: QueueEdit } | { status: SyncStatus } | 'sync' | 'hello';

/** A signed-in person's device with all that keeps it in step: the sync loop and the other tabs. */
export class Workspace {
  status: SyncStatus = { offline: false, problem: null };
  private loop: SyncLoop | undefined;
  private closed = false;
  private readonly listeners = new Set<() => void>();

  private constructor(
    readonly device: Device,
    private readonly tabs: Tabs<TabMessage>,
  ) {}

  static async open(actor: Actor): Promise<Workspace> {
    const storage = await openDeviceStorage(actor.id);
    // What other tabs say while this one opens is heard afterwards, in order.
    const opening: Promise<Workspace> = Promise.resolve().then(async () => {
      const announce = (edit: QueueEdit) => tabs.tell({ edit });
      const device = await Device.open({ actor, storage, transport, newId, deviceTime: () => Date.now(), announce });
      return new Workspace(device, tabs);
    });
    const tabs = joinTabs<TabMessage>(`sync:${actor.id}`, (message) => void opening.then((open) => open.hear(message)));
    const workspace = await opening;
    tabs.tell('hello');
    tabs.whenLeading(() => void workspace.lead());
    return workspace;
  }

  /** Whether this is the tab that talks to the server. */
  get leads(): boolean {
    return this.loop !== undefined;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  syncSoon(): void {
    this.loop?.syncSoon();
  }

  async syncNow(): Promise<void> {
    if (this.loop) await this.loop.syncNow();
    else this.tabs.tell('sync');
  }

  /** Once this resolves, nothing more is written to the storage. */
  async close(): Promise<void> {
    this.closed = true;
    this.loop?.stop();
    this.tabs.close();
    await this.device.close();
  }

  private async lead(): Promise<void> {
    await this.device.reload();
    if (this.closed) return;
    this.loop = new SyncLoop(this.device, (status) => {
      this.tabs.tell({ status });
      this.show(status);
    });
  }

  private async hear(message: TabMessage): Promise<void> {
    if (message === 'sync') await this.loop?.syncNow();
    else if (message === 'hello') this.loop?.syncSoon();
    else if ('status' in message) this.show(message.status);
    else {
      await this.device.hear(message.edit);
      if (message.edit.put.some(({ state, tries }) => state === 'pending' && tries === 0)) this.syncSoon();
    }
  }

  private show(status: SyncStatus): void {
    this.status = status;
    for (const listener of this.listeners) listener();
  }
}

/**
 * Drops a person's copy of the records. Their unsent changes stay. So do the sent ones, unless the
 * person chose to sign out: a server restored from a backup ends all sessions and needs those again.
 */
export async function forgetCopy(userId: string, { keepSent }: { keepSent: boolean }): Promise<void> {
  const { pages, sent }: DeviceStorage = await openDeviceStorage(userId);
  await pages.clear();
  if (!keepSent) await sent.remove((await sent.readAll()).map(([key]) => key));
}

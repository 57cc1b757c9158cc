import { t } from '../../language/translate';
import { FORMAT, formatOf, isOutdated, OUTDATED, whoIsOutdated, type Outdated } from '../format';
import { unpackPage, type PackedPage } from '../packed-page';
import type { ChangeEvent, Page } from '../protocol';
import { Breather } from './breather';
import type { LocalState } from './local-state';
import { afterFailedTry, afterReply, forAnotherTry } from './op-queue';
import { TransportError, type DeviceStorage, type Transport } from './ports';
import { isStuck, isUnsent, type QueuedOp } from './queued-op';
import { SentLog } from './sent-log';

export interface ExchangeOptions {
  storage: DeviceStorage;
  transport: Transport;
  deviceTime: () => number;
  newId: () => string;
}

/** A device's talk with its server: the queue goes up, and pages come down. */
export class Exchange {
  filesAreWaiting = (): boolean => false;
  outdated: Outdated | undefined;
  private readonly sent: SentLog;
  private readonly breather: Breather;
  private tidied = false;

  constructor(
    private readonly local: LocalState,
    private readonly options: ExchangeOptions,
  ) {
    this.sent = new SentLog(options.storage.sent);
    this.breather = new Breather(options.deviceTime);
  }

  nextBatch(): QueuedOp[] {
    return this.local.queue.nextBatch(this.filesAreWaiting());
  }

  async sync(): Promise<void> {
    try {
      await this.breather.request(() => this.pushAndPull());
      this.outdated = undefined;
    } catch (error) {
      this.outdated = error instanceof TransportError && isOutdated(error.kind) ? error.kind : undefined;
      throw error;
    }
  }

  async receive(text: string): Promise<boolean> {
    const event = JSON.parse(text) as ChangeEvent;
    if (event.cursor === this.local.copy.cursor) return true;
    return event.changes !== undefined && formatOf(event) === FORMAT && this.take({ page: event, blocks: [] }, text);
  }

  private async pushAndPull(): Promise<void> {
    // An empty copy may mean a restored server, which must first get back the work that it lost. An old one may
    // mean an old server, which would refuse good ops.
    const { head } = this.local.copy;
    if (!head || formatOf(head) !== FORMAT) await this.pull();
    do {
      await this.push().catch((error: unknown) => this.pullDespite(error));
      await this.pull();
    } while (this.nextBatch().length > 0);
  }

  /** A server that has no room for changes, or no time, may still give those of others. */
  private async pullDespite(refusal: unknown): Promise<never> {
    if (refusal instanceof TransportError && refusal.kind === 'busy') await this.pull().catch(() => undefined);
    throw refusal;
  }

  private async push(): Promise<void> {
    const { local, options } = this;
    for (let batch = this.nextBatch(); batch.length > 0; batch = this.nextBatch()) {
      const unanswered = () => local.queue.stillPending(batch);
      try {
        local.needOpen();
        const reply = await options.transport.push(
          batch.map((entry) => entry.op),
          local.clock.now(),
        );
        // A restored server may have refused these for want of the work that it lost, which a pull sends first.
        const restored = reply.epoch !== local.copy.head?.epoch;
        const answered = (entry: QueuedOp) =>
          restored && isStuck(entry) ? forAnotherTry(entry, options.newId) : entry;
        await local.editQueue(() => {
          const { put, drop } = afterReply(local.queue.entries, unanswered(), reply, options.newId);
          return { put: put.map(answered), drop };
        });
        if (restored) return;
      } catch (error) {
        if (error instanceof TransportError && error.kind === 'failed') {
          await local.editQueue(() => ({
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
    const { copy } = this.local;
    let coming: Promise<string> | null = transport.pull(copy.cursor);
    while (coming) {
      const text: string = await coming;
      const packed = unpackPage(text);
      // The first release's server takes any app for its own.
      const outdated = whoIsOutdated(FORMAT, formatOf(packed.page));
      if (outdated) throw new TransportError(outdated, t(OUTDATED[outdated]));
      // The next page travels while this one is stored. Its failure is met when it is awaited.
      coming = packed.page.more ? transport.pull(packed.page.cursor) : null;
      coming?.catch(() => undefined);
      if (!(await this.take(packed, text))) coming = transport.pull(copy.cursor);
    }
    await this.local.inTurn(() => this.tidy());
  }

  private take(packed: PackedPage, text: string): Promise<boolean> {
    const { local } = this;
    const { page } = packed;
    return local.inTurn(async () => {
      if (page.epoch !== local.copy.head?.epoch) await this.resendLostWork(page.epoch);
      const before = local.copy.cursor;
      const stored = await local.copy.store(packed, text);
      const retired = stored && !page.more ? await this.retireCaughtUp(page) : 0;
      if (local.copy.cursor !== before || retired > 0) local.rebuild();
      else local.publish(local.published.view);
      local.announceCopy();
      return stored;
    });
  }

  /** Retires the ops whose results the copy now holds, and gives their number. */
  private async retireCaughtUp({ position, serverTime }: Page): Promise<number> {
    const { local } = this;
    const retired = local.queue.entries.filter(({ appliedAt }) => appliedAt && appliedAt.position <= position);
    if (retired.length > 0) {
      await this.sent.add(retired, serverTime);
      await local.saveQueue({
        put: retired.filter(({ state }) => state === 'noticed').map((entry) => ({ ...entry, appliedAt: undefined })),
        drop: retired.filter(({ state }) => state === 'applied').map((entry) => entry.key),
      });
    }
    await local.clock.observe(serverTime, local.queue.entries.some(isUnsent));
    return retired.length;
  }

  private async resendLostWork(epoch: string): Promise<void> {
    const { local } = this;
    const fromOldEpoch = local.queue.entries.filter(({ appliedAt }) => appliedAt && appliedAt.epoch !== epoch);
    if (fromOldEpoch.length > 0) await this.sent.add(fromOldEpoch, local.clock.now());
    await this.sent.resendOutside(epoch, (put) => local.saveQueue({ put, drop: [] }));
  }

  private async tidy(): Promise<void> {
    const { copy, clock } = this.local;
    if (await copy.compactIfWorthIt()) {
      this.local.rebuild();
      this.local.announceCopy();
    }
    await copy.keepOpeningQuick();
    if (this.tidied || !clock.lastServerTime) return;
    this.tidied = true;
    await this.sent.forgetOld(clock.lastServerTime);
  }
}

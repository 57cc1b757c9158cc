import type { FileOutbox } from '@fmm/core';
import { backoffMs } from '../sync/sync-loop';

/** Decides when files are sent: after each sync, beside the loop so that a large one holds no change back. */
export class Uploader {
  private running = false;
  private wanted = false;
  private stopped = false;
  private failures = 0;
  private pause: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly outbox: FileOutbox,
    private readonly syncSoon: () => void,
  ) {}

  /** Sends unless an upload has just failed: trying after every sync would use up a file's five tries. */
  sendSoon(): void {
    this.wanted = true;
    if (!this.running && !this.pause) void this.run();
  }

  /** Ends the pause after a failure, when the network is back or the person asks. */
  resume(): void {
    clearTimeout(this.pause);
    this.pause = undefined;
  }

  stop(): void {
    this.stopped = true;
    this.resume();
  }

  private async run(): Promise<void> {
    this.running = true;
    let mustRetry = false;
    while (this.wanted && !this.stopped && !mustRetry) {
      this.wanted = false;
      mustRetry = await this.outbox.send().catch(() => true);
    }
    this.running = false;
    this.failures = mustRetry ? this.failures + 1 : 0;
    if (!mustRetry || this.stopped) return;
    this.pause = setTimeout(() => {
      this.resume();
      this.syncSoon();
    }, backoffMs(this.failures));
  }
}

import { TransportError, type Device } from '@fmm/core';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { messageOf } from '../../utils/errors';
import { listenForEvents } from './event-stream';

const POLL_MS = 30_000;
const LULL_MS = 2000;
export const backoffMs = (failures: number): number => Math.min(POLL_MS, 1000 * 2 ** failures);

export interface SyncStatus {
  offline: boolean;
  /** Why the last sync failed, if it was not for want of a network. */
  problem: string | null;
}

/** Decides when a device syncs: on a change, on an event, on regaining the network, and after a failure. */
export class SyncLoop {
  private running: Promise<void> | undefined;
  private wanted = false;
  private stopped = false;
  private failures = 0;
  private backingOff = false;
  private offline = false;
  private network: string | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private stream: AbortController | undefined;
  private readonly subscriptions: { remove(): void }[];

  constructor(
    private readonly device: Device,
    private readonly report: (status: SyncStatus) => void,
  ) {
    this.subscriptions = [
      addNetworkStateListener((state) => this.onNetwork(state)),
      AppState.addEventListener('change', (state) => state === 'active' && this.syncSoon()),
    ];
    void this.syncNow();
  }

  /** Syncs unless the server has just failed: trying at each new change would use up an op's five tries. */
  syncSoon(): void {
    if (!this.backingOff) void this.syncNow();
  }

  /** Offline, it waits for a lull: packing a long queue for a try that will fail would slow every tap. */
  syncAfterChange(): void {
    if (this.offline && !this.running) this.syncIn(LULL_MS);
    else this.syncSoon();
  }

  syncNow(): Promise<void> {
    this.wanted = true;
    return this.stopped ? Promise.resolve() : (this.running ??= this.run());
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    this.stream?.abort();
    for (const subscription of this.subscriptions) subscription.remove();
  }

  private onNetwork({ isConnected, isInternetReachable, type }: NetworkState): void {
    // Android also reports each change in a network's strength or speed.
    const network = [isConnected, isInternetReachable, type].join();
    if (network === this.network) return;
    this.network = network;
    this.stream?.abort();
    if (isConnected === false) {
      // A sync that has its answer already will end well, and must not have the last word.
      if (this.running) this.wanted = true;
      return this.report({ offline: true, problem: null });
    }
    // The first request on a new network often fails, and must not wait out a back-off built up offline.
    if (!this.backingOff) this.failures = 0;
    this.syncSoon();
  }

  private async run(): Promise<void> {
    while (this.wanted && !this.stopped) {
      this.wanted = false;
      clearTimeout(this.timer);
      try {
        await this.device.sync();
        this.failures = 0;
        this.backingOff = false;
        this.offline = false;
        this.report({ offline: false, problem: null });
        void this.listen();
      } catch (error) {
        const offline = error instanceof TransportError && error.kind === 'offline';
        // Time spent offline must not lengthen the wait after the first try that reaches the server.
        if (!offline && !this.backingOff) this.failures = 0;
        this.backingOff = !offline;
        this.offline = offline;
        this.wanted &&= offline;
        this.report({ offline, problem: offline ? null : messageOf(error) });
        this.syncIn(backoffMs(++this.failures));
      }
    }
    // Cleared in the same step as the last look at `wanted`, so that no request slips in between.
    this.running = undefined;
  }

  private async listen(): Promise<void> {
    if (this.stream || this.stopped) return;
    const openedAt = Date.now();
    let heard = false;
    this.stream = new AbortController();
    await listenForEvents(this.stream, (data) => {
      heard = true;
      const catchUp = () => this.syncSoon();
      this.device.receive(data).then((caughtUp) => caughtUp || catchUp(), catchUp);
    });
    this.stream = undefined;
    // A stream that worked is replaced at once. Where streams don't get through, this is the polling.
    if (this.failures === 0) this.syncIn(heard && Date.now() - openedAt > 1000 ? 1000 : POLL_MS);
  }

  private syncIn(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }
}

import { TransportError } from './ports';

// A proxy's mistake must not keep a device from its server for a day.
const LONGEST_WAIT_MS = 10 * 60_000;

/** Leaves a busy server alone for as long as it has asked, and repeats its answer meanwhile. */
export class Breather {
  private asked: { at: number; answer: TransportError } | undefined;

  constructor(private readonly deviceTime: () => number) {}

  async request<T>(send: () => Promise<T>): Promise<T> {
    if (this.asked) {
      const { at, answer } = this.asked;
      if (Math.abs(this.deviceTime() - at) < Math.min(answer.retryAfterMs, LONGEST_WAIT_MS)) throw answer;
    }
    try {
      return await send();
    } catch (error) {
      if (error instanceof TransportError) this.asked = { at: this.deviceTime(), answer: error };
      throw error;
    }
  }
}

import { toInstant, type Instant } from '../../values/dates';
import type { KeyedTexts } from './ports';

const NOTE = 'clock';

/** The device's best guess at the server's time. It never runs behind a time that it has seen. */
export class DeviceClock {
  lastServerTime: Instant | null = null;
  private offset = 0;
  private floor = 0;

  constructor(
    private readonly deviceTime: () => number,
    private readonly notes: KeyedTexts,
  ) {}

  async load(): Promise<void> {
    const text = new Map(await this.notes.readAll()).get(NOTE);
    if (!text) return;
    const note = JSON.parse(text) as { offset: number; serverTime: Instant };
    this.offset = note.offset;
    this.lastServerTime = note.serverTime;
    this.notBefore(note.serverTime);
  }

  now(): Instant {
    return toInstant(Math.max(this.deviceTime() + this.offset, this.floor));
  }

  /** A time later than any given before, so that ops keep their order. */
  next(): Instant {
    this.floor = Math.max(this.deviceTime() + this.offset, this.floor + 1);
    return toInstant(this.floor);
  }

  notBefore(instant: Instant): void {
    this.floor = Math.max(this.floor, Date.parse(instant));
  }

  /** While ops wait the clock is not set, because the server corrects them by this same clock. */
  async observe(serverTime: Instant, opsAreWaiting: boolean): Promise<void> {
    if (!opsAreWaiting) {
      this.floor = Date.parse(serverTime);
      this.offset = this.floor - this.deviceTime();
    }
    this.notBefore(serverTime);
    this.lastServerTime = serverTime;
    await this.notes.put([[NOTE, JSON.stringify({ offset: this.offset, serverTime })]]);
  }
}

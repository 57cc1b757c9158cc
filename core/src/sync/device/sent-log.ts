import { DAY_MS, toInstant, type Instant } from '../../values/dates';
import { groupBy } from '../../values/collections';
import type { KeyedTexts } from './ports';
import { upgraded, type QueuedOp } from './queued-op';

const KEPT_DAYS = 30;

/** Applied ops, kept so that work done since a backup comes back after the server is restored. */
export class SentLog {
  constructor(private readonly storage: KeyedTexts) {}

  async add(entries: readonly QueuedOp[], now: Instant): Promise<void> {
    const byEpoch = [...groupBy(entries, (entry) => entry.appliedAt?.epoch)];
    await this.storage.put(
      byEpoch.map(([epoch, group]) => [
        `${now} ${epoch} ${group[0]?.key}`,
        JSON.stringify(group.map(({ format, key, op, creates, needs }) => ({ format, key, op, creates, needs }))),
      ]),
    );
  }

  /** Hands over the ops that an earlier epoch applied, and then forgets them. */
  async resendOutside(epoch: string, enqueue: (entries: QueuedOp[]) => Promise<void>): Promise<void> {
    const lost = (await this.storage.readAll()).filter(([key]) => key.split(' ')[1] !== epoch);
    if (lost.length === 0) return;
    const entries = lost.flatMap(([, text]) => JSON.parse(text) as QueuedOp[]);
    await enqueue(entries.map((entry) => ({ ...(upgraded(entry) ?? entry), state: 'pending', tries: 0 })));
    await this.storage.remove(lost.map(([key]) => key));
  }

  async forgetOld(serverTime: Instant): Promise<void> {
    const oldest = toInstant(Date.parse(serverTime) - KEPT_DAYS * DAY_MS);
    const keys = (await this.storage.readAll()).map(([key]) => key);
    await this.storage.remove(keys.filter((key) => key < oldest));
  }
}

import { ENTITIES } from '../../records/entities';
import { RecordStore } from '../../records/record-store';
import type { AnyRecord, Entity } from '../../records/types';
import { inChunks } from '../../values/collections';
import type { Page } from '../protocol';
import type { PageLog } from './ports';

const RECORDS_PER_CHUNK = 5000;
// Reading one more page at start costs about as much as reading this many more records.
const PAGE_WEIGHT = 10;

export type Head = Omit<Page, 'changes' | 'removed'>;

/** The records that the server has sent: in memory for reading, and in a log of pages for restarts. */
export class LocalCopy {
  records = new RecordStore();
  head: Head | undefined = undefined;
  private lastKey = 0;
  private logWeight = 0;

  constructor(private readonly log: PageLog) {}

  get cursor(): string | null {
    return this.head?.cursor ?? null;
  }

  /** Takes in what was stored since the last read, by an earlier run or another tab. */
  async readLog(): Promise<void> {
    for (const { key, text } of await this.log.readAfter(this.lastKey)) {
      this.apply(JSON.parse(text) as Page);
      this.lastKey = key;
    }
  }

  /** Stores a page with its cursor. Gives false if it doesn't follow what is stored. */
  async store(page: Page, text: string): Promise<boolean> {
    if (page.follows !== this.cursor) return false;
    if (page.cursor === this.cursor) return true;
    const key = await this.log.append(this.lastKey, [text], page.reset);
    if (key === null) {
      const stale = this.lastKey;
      await this.readLog();
      // Nothing newer is there, so the log was cleared, as a browser may do. The copy starts over.
      if (this.lastKey === stale) Object.assign(this, new LocalCopy(this.log));
      return false;
    }
    this.lastKey = key;
    this.apply(page);
    return true;
  }

  /** Rewrites the log once it is mostly superseded, so that starting the app stays quick. */
  async compactIfWorthIt(): Promise<void> {
    const { head, records } = this;
    if (!head || this.logWeight < records.size * 1.5 + RECORDS_PER_CHUNK) return;
    const texts = ENTITIES.flatMap((entity) =>
      inChunks(records.all(entity), RECORDS_PER_CHUNK).map((chunk) => ({ [entity]: chunk })),
    ).map((changes, at) => JSON.stringify({ ...head, reset: at === 0, changes, removed: {} }));
    const key = await this.log.append(this.lastKey, texts, true);
    if (key === null) return;
    this.lastKey = key;
    this.logWeight = records.size;
  }

  private apply({ changes, removed, ...head }: Page): void {
    if (head.reset) {
      this.records = new RecordStore();
      this.logWeight = 0;
    }
    for (const [entity, records] of Object.entries(changes) as [Entity, AnyRecord[]][]) {
      for (const record of records) this.records.put(entity, record);
      this.logWeight += records.length;
    }
    for (const [entity, ids] of Object.entries(removed) as [Entity, string[]][]) {
      for (const id of ids) this.records.remove(entity, id);
    }
    this.logWeight += PAGE_WEIGHT;
    this.head = head;
  }
}

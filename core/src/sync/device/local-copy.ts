import { ENTITIES } from '../../records/entities';
import { inChunks } from '../../values/collections';
import { FORMAT, formatOf } from '../format';
import { blockOf, packPage, unpackPage, type PackedPage } from '../packed-page';
import type { Page } from '../protocol';
import { LazyRecords } from './lazy-records';
import type { PageLog } from './ports';

const RECORDS_PER_BLOCK = 5000;
// Weights are in characters. Reading one more page at start costs about as much as reading this many.
const PAGE_WEIGHT = 4000;
const LEAST_WEIGHT_TO_SHED = 1_000_000;

export type Head = Omit<Page, 'changes' | 'removed'>;

/** The records that the server has sent: in memory for reading, and in a log of pages for restarts. */
export class LocalCopy {
  records = new LazyRecords();
  head: Head | undefined = undefined;
  private lastKey = 0;
  /** Blocks come from a first sync or a rewrite and are cheap to open. The rest has piled up since. */
  private weight = { blocks: 0, rest: 0 };

  constructor(private readonly log: PageLog) {}

  get cursor(): string | null {
    return this.head?.cursor ?? null;
  }

  /** Takes in what was stored since the last read, by an earlier run or another tab. */
  async readLog(): Promise<void> {
    for (const { key, text } of await this.log.readAfter(this.lastKey)) {
      const packed = unpackPage(text);
      // A later build's records may hold what this one would trip over, so its copy counts as none.
      if (formatOf(packed.page) > FORMAT) Object.assign(this, new LocalCopy(this.log));
      else this.apply(packed, text);
      this.lastKey = key;
    }
  }

  /** Stores a page with its cursor. Gives false if it doesn't follow what is stored. */
  async store(packed: PackedPage, text: string): Promise<boolean> {
    const { follows, cursor, reset } = packed.page;
    if (follows !== this.cursor) return false;
    if (cursor === this.cursor) return true;
    const key = await this.log.append(this.lastKey, [text], reset || follows === null);
    if (key === null) {
      const stale = this.lastKey;
      await this.readLog();
      // Nothing newer is there, so the log was cleared, as a browser may do. The copy starts over.
      if (this.lastKey === stale) Object.assign(this, new LocalCopy(this.log));
      return false;
    }
    this.lastKey = key;
    this.apply(packed, text);
    return true;
  }

  /** Rewrites the log as blocks once much has piled up, so that starting the app stays quick. */
  async compactIfWorthIt(): Promise<void> {
    const { head, records, weight } = this;
    if (!head || weight.rest < weight.blocks / 2 + LEAST_WEIGHT_TO_SHED) return;
    const texts = ENTITIES.flatMap((entity) =>
      inChunks(records.all(entity), RECORDS_PER_BLOCK).map((chunk) => blockOf(entity, chunk)),
    ).map((block, at) => packPage({ page: { ...head, reset: at === 0, changes: {}, removed: {} }, blocks: [block] }));
    const key = await this.log.append(this.lastKey, texts, true);
    if (key === null) return;
    this.lastKey = key;
    this.weight = { blocks: texts.reduce((sum, text) => sum + text.length, 0), rest: 0 };
  }

  private apply(packed: PackedPage, text: string): void {
    const { changes: _changes, removed: _removed, ...head } = packed.page;
    if (head.reset) {
      this.records = new LazyRecords();
      this.weight = { blocks: 0, rest: 0 };
    }
    this.records.add(packed);
    this.head = head;
    const inBlocks = packed.blocks.reduce((sum, { columns }) => sum + columns.length, 0);
    this.weight.blocks += inBlocks;
    this.weight.rest += text.length - inBlocks + PAGE_WEIGHT;
  }
}

import { ENTITIES } from '../../records/entities';
import { Holdings } from '../../records/holdings';
import { inChunks } from '../../values/collections';
import type { CalendarDate } from '../../values/dates';
import { FORMAT, formatOf } from '../format';
import { blockOf, packPage, unpackPage, type PackedPage } from '../packed-page';
import type { Page } from '../protocol';
import { LazyRecords } from './lazy-records';
import { openingPage, unpackOpening } from './opening-page';
import type { PageLog } from './ports';

const RECORDS_PER_BLOCK = 5000;
// Weights are in characters. Reading one more page at start costs about as much as reading this many.
const PAGE_WEIGHT = 4000;
const LEAST_WEIGHT_TO_SHED = 1_000_000;
const MOST_WEIGHT_TO_OPEN = 2_000_000;

export type Head = Omit<Page, 'changes' | 'removed'>;

/** The records that the server has sent: in memory for reading, and in a log of pages for restarts. */
export class LocalCopy {
  head: Head | undefined = undefined;
  /** Only the opening page and what followed it have been read. The log has the rest. */
  homeOnly = false;
  private latest = new LazyRecords();
  /** An earlier format's copy, which stays in use until the one that replaces it is whole. */
  private outgoing: LazyRecords | undefined = undefined;
  private lastKey = 0;
  /** The month whose window the log was fetched for, or last cut down to. */
  private trimmedTo: CalendarDate | undefined = undefined;
  /** Blocks come from a first sync or a rewrite and are cheap to open. The rest has piled up since. */
  private weight = { blocks: 0, rest: 0 };

  /** Earlier pages still hold the name and address of someone who has since been erased. */
  private holdsErasedName = false;

  /** What a start would have to read of the log itself, which is all that came after the opening page. */
  private weightToOpen = 0;

  constructor(private readonly log: PageLog) {}

  get records(): LazyRecords {
    return this.outgoing ?? this.latest;
  }

  get isWhole(): boolean {
    return this.outgoing !== undefined || (this.head !== undefined && !this.head.filling);
  }

  /** Whether all that is current is here, though the past may still be on its way. */
  get isUsable(): boolean {
    return this.isWhole || !!this.head?.usable;
  }

  get holdings(): Holdings {
    const { head, outgoing, latest } = this;
    return outgoing ? new Holdings(outgoing) : new Holdings(latest, head?.windowMonth, head?.filling);
  }

  get cursor(): string | null {
    return this.head?.cursor ?? null;
  }

  /** Begins with the opening page, if there is one, so that `readLog` can pass over all that it stands for. */
  async readOpening(): Promise<void> {
    const text = await this.log.readOpening();
    const opening = text && unpackOpening(text);
    if (!opening) return;
    this.apply(opening, '');
    this.homeOnly = true;
    this.lastKey = opening.covers;
  }

  /** Gives whether there was anything left to read. */
  async readWhole(): Promise<boolean> {
    if (!this.homeOnly) return false;
    const whole = new LocalCopy(this.log);
    await whole.readLog();
    Object.assign(this, whole, { weightToOpen: this.weightToOpen });
    return true;
  }

  /** Writes a new opening page once a start would read too much without it. */
  async keepOpeningQuick(): Promise<void> {
    const { head } = this;
    if (!head || head.more || head.filling || this.weightToOpen < MOST_WEIGHT_TO_OPEN) return;
    await this.log.keepOpening(this.lastKey, openingPage(this.records, head, this.lastKey));
    this.weightToOpen = 0;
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
    const replaces = (reset || follows === null) && !this.keptThrough(packed.page);
    const key = await this.log.append(this.lastKey, [text], replaces);
    if (key === null) {
      const stale = this.lastKey;
      await this.readLog();
      // Nothing newer is there, so the log was cleared, as a browser may do. The copy starts over.
      if (this.lastKey === stale) Object.assign(this, new LocalCopy(this.log));
      return false;
    }
    this.lastKey = key;
    this.apply(packed, text);
    if (this.holdsErasedName) await this.compactIfWorthIt();
    return true;
  }

  /**
   * Rewrites the log as blocks once much has piled up, so that starting the app stays quick, when the window has moved
   * on, or to be rid of a name. Gives whether it did.
   */
  async compactIfWorthIt(): Promise<boolean> {
    const { head, records, weight } = this;
    if (!head || this.outgoing || this.homeOnly) return false;
    // Halfway through catching up, a record's parent may be yet to come, so nothing is dropped then.
    const { window } = head.more ? new Holdings(records) : this.holdings;
    const hasMoved = window.horizon.details !== null && head.windowMonth !== this.trimmedTo;
    const hasPiledUp = weight.rest >= weight.blocks / 2 + LEAST_WEIGHT_TO_SHED;
    if (!hasMoved && !hasPiledUp && !this.holdsErasedName) return false;
    const texts = ENTITIES.flatMap((entity) =>
      inChunks(window.keptOf(entity, records.all(entity)), RECORDS_PER_BLOCK).map((chunk) => blockOf(entity, chunk)),
    ).map((block, at) => packPage({ page: { ...head, reset: at === 0, changes: {}, removed: {} }, blocks: [block] }));
    const key = await this.log.append(this.lastKey, texts, true);
    if (key === null) return false;
    this.lastKey = key;
    for (const text of texts) this.apply(unpackPage(text), text);
    this.weight.rest = 0;
    return true;
  }

  private erasesSomeone({ changes, removed }: Page): boolean {
    const erased = (changes.user ?? []).filter((user) => user.erasedAt).map(({ id }) => id);
    return [...erased, ...(removed.user ?? [])].some((id) => this.latest.get('user', id)?.erasedAt === null);
  }

  /** The copy to go on using, if this page is part of fetching another for no other reason than an upgrade. */
  private keptThrough(page: Head): LazyRecords | undefined {
    const { head } = this;
    if (!page.filling) return undefined;
    return this.outgoing ?? (head && !head.filling && formatOf(head) < formatOf(page) ? this.latest : undefined);
  }

  private apply(packed: PackedPage, text: string): void {
    const { changes: _changes, removed: _removed, ...head } = packed.page;
    this.outgoing = this.keptThrough(head);
    if (head.reset) {
      this.latest = new LazyRecords();
      this.homeOnly = false;
      this.weightToOpen = 0;
      // The outgoing copy's pages are still in the log, and must be shed.
      this.weight = { blocks: 0, rest: this.outgoing ? Infinity : 0 };
    }
    if (head.reset || !this.head) this.trimmedTo = head.windowMonth;
    // What has been dropped doesn't come back if the server's clock is set back.
    else if ((this.head.windowMonth ?? '') > (head.windowMonth ?? '')) head.windowMonth = this.head.windowMonth;
    this.holdsErasedName = !head.reset && (this.holdsErasedName || this.erasesSomeone(packed.page));
    this.latest.add(packed);
    this.head = head;
    this.weightToOpen += text.length + PAGE_WEIGHT;
    const inBlocks = packed.blocks.reduce((sum, { columns }) => sum + columns.length, 0);
    this.weight.blocks += inBlocks;
    this.weight.rest += text.length - inBlocks + PAGE_WEIGHT;
  }
}

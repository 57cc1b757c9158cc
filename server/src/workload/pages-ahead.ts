import type { PackedPage } from '@fmm/core';
import { LRUCache } from 'lru-cache';

/**
 * A device asks for a first sync's next page as soon as it has the last. Reading that page meanwhile lets the server,
 * the network and the device all work at once.
 */
export class PagesAhead {
  private readonly pages = new LRUCache<string, Promise<PackedPage | undefined>>({
    max: 4,
    ttl: 10_000,
    ttlAutopurge: true,
  });

  /** A failure is left for the request that wants the page, which then reads it again. */
  read(key: string, page: () => Promise<PackedPage>): void {
    this.pages.set(
      key,
      page().catch(() => undefined),
    );
  }

  take(key: string): Promise<PackedPage | undefined> | undefined {
    const page = this.pages.get(key);
    this.pages.delete(key);
    return page;
  }

  /** The database must not close under a read. */
  async stop(): Promise<void> {
    await Promise.all(this.pages.values());
    this.pages.clear();
  }
}

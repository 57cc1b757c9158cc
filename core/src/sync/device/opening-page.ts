import { ENTITIES, rulesOf } from '../../records/entities';
import { SourceReader } from '../../records/reader';
import type { AnyRecord, Source } from '../../records/types';
import { FORMAT, formatOf } from '../format';
import { blockOf, packPage, unpackPage, type PackedPage } from '../packed-page';
import type { Page } from '../protocol';

/** Raise it when Home comes to read more, so that a page which lacks that is passed over. */
const EDITION = 3;

type Marks = { edition: number; covers: number };

/** All that Home shows of a copy, as one page that stands for its log up to the key `covers`. */
export function openingPage(records: Source, head: Omit<Page, 'changes' | 'removed'>, covers: number): string {
  const db = new SourceReader(records);
  const blocks = ENTITIES.flatMap((entity) => {
    const shown = (rulesOf(entity).onHome?.(db) ?? db.all(entity)) as unknown as AnyRecord[];
    return shown.length > 0 ? blockOf(entity, shown) : [];
  });
  const page: Page & Marks = { ...head, reset: true, changes: {}, removed: {}, edition: EDITION, covers };
  return packPage({ page, blocks });
}

/** Undefined for one that another release wrote. */
export function unpackOpening(text: string): (PackedPage & { covers: number }) | undefined {
  const packed = unpackPage(text);
  const { edition, covers, ...page } = packed.page as Page & Marks;
  return edition === EDITION && formatOf(page) === FORMAT ? { page, blocks: packed.blocks, covers } : undefined;
}

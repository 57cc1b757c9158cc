import { equipmentOfAsset } from '../../areas/equipment/lookups';
import { ENTITIES } from '../../records/entities';
import { SourceReader } from '../../records/reader';
import type { AnyRecord, Entity, Reader, Records, Source } from '../../records/types';
import { FORMAT, formatOf } from '../format';
import { blockOf, packPage, unpackPage, type PackedPage } from '../packed-page';
import type { Page } from '../protocol';

type Share<R> = (db: Reader) => readonly R[];

const none = () => [];

/**
 * What Home reads of the entities that grow large. It has all of the others. Later pages are laid over these records,
 * so one that is left out here must not come to matter to Home unless it changes itself.
 */
const ON_HOME: { [E in Entity]?: Share<Records[E]> } = {
  // The first tells Home that there is a register.
  asset: (db) =>
    db
      .all('asset')
      .filter(({ id, loan, status }, at) => at === 0 || loan || (status === 'disposed' && equipmentOfAsset(db, id))),
  transfer: (db) =>
    db
      .all('transfer')
      .filter(
        ({ id, status }) => status === 'in_transit' || db.all('moveNotice').some((each) => each.transferId === id),
      ),
  workOrder: (db) => db.all('workOrder').filter(({ closedAt }) => closedAt === null),
  planOccurrence: (db) => db.all('planOccurrence').filter(({ outcome }) => outcome === 'open'),
  // The outbox looks for files that the server has lost.
  attachment: (db) => db.all('attachment').filter(({ uploadState }) => uploadState === 'pending'),
  assetMovement: none,
  budget: none,
  checklistAnswer: none,
  comment: none,
  costLine: none,
  expense: none,
  maintenanceRecord: none,
  statusChange: none,
  stocktakeLine: none,
  withdrawal: none,
};

/** Raise it when Home comes to read more, so that a page which lacks that is passed over. */
const EDITION = 1;

type Marks = { edition: number; covers: number };

/** All that Home shows of a copy, as one page that stands for its log up to the key `covers`. */
export function openingPage(records: Source, head: Omit<Page, 'changes' | 'removed'>, covers: number): string {
  const db = new SourceReader(records);
  const blocks = ENTITIES.flatMap((entity) => {
    const shown = (ON_HOME[entity]?.(db) ?? db.all(entity)) as unknown as AnyRecord[];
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

import {
  asSeenBy,
  blockOf,
  canSee,
  DeviceWindow,
  groupBy,
  isSeenByUnitsAlone,
  linksTo,
  windowRuleOf,
  type AnyRecord,
  type Block,
  type Entity,
  type Located,
  type Source,
} from '@fmm/core';
import { LoadingSource } from '../../storage/loading-source';
import type { Match } from '../../storage/record-tables';
import { rowsOf, type Reading, type Row } from './find-rows';
import type { Part } from './parts';

/** A page's room is counted in plain records, which have about this many characters. */
export const PLAIN_RECORD = 400;

// About how many records come with each row of a part that sends others than its own.
const RECORDS_WITH: Partial<Record<Entity, number>> = { workOrder: 12, preventivePlan: 12, stocktake: 1000 };

export interface Stretch {
  blocks: Block[];
  /** The position from which the part goes on, or null at its end. */
  next: number | null;
}

/** The part's rows after a position, as far as fit into `room` plain records. */
export async function readPart(reading: Reading, part: Part, after: number, room: number): Promise<Stretch> {
  const { entity, sends } = part;
  const bringsDetails = sends === 'needs' || (sends !== 'rows' && sends.includes('details'));
  const ownBulk = sends === 'rows' ? reading.database.tables.leastSizeOf(entity) / PLAIN_RECORD : 1;
  const most = Math.ceil(room / (bringsDetails ? (RECORDS_WITH[entity] ?? 1) : Math.max(1, ownBulk)));
  const found = await rowsOf(reading, part, after, most);
  let left = room * PLAIN_RECORD;
  const rows = found.filter(({ size }, at) => (left -= size) >= 0 || at === 0);
  const last = rows.at(-1);
  if (!last) return { blocks: [], next: null };
  const blocks = await blocksFor(reading, part, rows);
  return { blocks, next: rows.length === found.length && found.length < most ? null : last.seq };
}

async function blocksFor(reading: Reading, { entity, sends }: Part, rows: Row[]): Promise<Block[]> {
  // Positions are quicker to look up than ids. A row that has changed since is sent with the later changes.
  const match = { field: 'seq', values: rows.map(({ seq }) => seq) };
  if (sends === 'rows') return blocksOfMatch(reading, entity, match);
  if (sends === 'needs') {
    return sifted(reading, entity, match, (source, records) => {
      const window = new DeviceWindow(source, reading.horizon);
      return records.flatMap((record) => window.keptFor(entity, record));
    });
  }
  const ids = rows.map(({ id }) => id);
  const blocks: Block[] = [];
  for (const { child, link } of linksTo(entity)) {
    const { follows } = windowRuleOf(child);
    if (!follows || !sends.includes(follows)) continue;
    // Devices choose ids, so a parent of another kind may have the same one.
    const ofKind = link.typeField ? [{ field: link.typeField, values: [entity] }] : [];
    blocks.push(...(await blocksOfMatch(reading, child, { field: link.field, values: ids }, ...ofKind)));
  }
  return blocks;
}

/** Where the units decide alone, the rows go from the database to the device without being parsed. */
async function blocksOfMatch(reading: Reading, entity: Entity, match: Match, ...more: Match[]): Promise<Block[]> {
  const { database, actor } = reading;
  if (!isSeenByUnitsAlone(actor, entity)) {
    return sifted(reading, entity, match, (_source, records) => records.map((record) => ({ entity, record })));
  }
  const block = await database.tables.blockIn(database.db, actor.orgId, entity, [match, ...more]);
  return block ? [block] : [];
}

async function sifted(
  { database: { db, tables }, actor }: Reading,
  entity: Entity,
  match: Match,
  choose: (source: Source, records: AnyRecord[]) => Located[],
): Promise<Block[]> {
  const records = await tables.load(db, actor.orgId, entity, match);
  const source = new LoadingSource(tables, db, actor.orgId);
  source.supply(entity, records);
  const seen = await source.untilLoaded(() =>
    choose(source, records).filter((each) => !each.record.deletedAt && canSee(source, actor, each.entity, each.record)),
  );
  return [...groupBy(seen, (each) => each.entity)].map(([kind, group]) =>
    blockOf(
      kind,
      group.map(({ record }) => asSeenBy(actor, kind, record)),
    ),
  );
}

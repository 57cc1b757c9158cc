import { recordsOfColumns, type Actor, type Horizon } from '@fmm/core';
import { sql } from 'kysely';
import { checklistSizes } from '../../storage/checklists';
import type { Database } from '../../storage/database';
import { letOthersIn } from '../../workload/pace';
import { allOf, inUnitsOf, isLimitedToUnits, waysIntoUnits, type Condition } from './conditions';
import type { Part } from './parts';

/** Each page looks all of a person's own rows up again, so past this many it is cheaper to go through everyone's. */
const MOST_ROWS_TO_LOOK_UP = 15_000;

export interface Reading {
  database: Database;
  actor: Actor;
  horizon: Horizon;
  floor: number;
  /** Changes with every write to the organisation. */
  moment: string;
}

export interface Row {
  id: string;
  seq: number;
  /** About how many characters it adds to a block. */
  size: number;
}

async function startOf({ database, actor, floor }: Reading, { entity, startsWith }: Part): Promise<number> {
  if (!startsWith) return 0;
  // Adding nothing keeps the database from walking the positions in search of the least.
  const { rows } = await sql<{ first: number | null }>`select min(seq + 0) as first from ${sql.id(entity)}
    where ${sql.id('orgId')} = ${actor.orgId} and ${startsWith}`.execute(database.db);
  return Math.min((rows[0]?.first ?? Infinity) - 1, floor);
}

/** Leads straight to the rows of someone's units, if they are few, so that other units' rows go unread. */
async function amongOwn({ database, actor }: Reading, { entity, within }: Part): Promise<Condition | undefined> {
  if (!within || !isLimitedToUnits(actor, entity)) return undefined;
  const ways = waysIntoUnits(database.engine, actor, entity, { loosely: true });
  const own = (column: string) =>
    sql.join(
      ways.map(
        (way) =>
          sql`select ${sql.id(column)} from ${sql.id(entity)} where ${sql.id('orgId')} = ${actor.orgId} and ${allOf(way, within)}`,
      ),
      sql` union all `,
    );
  const { rows } = await sql<{ count: number }>`select count(*) as count
    from (${own('orgId')} limit ${sql.lit(MOST_ROWS_TO_LOOK_UP)}) as own`.execute(database.db);
  return Number(rows[0]?.count) < MOST_ROWS_TO_LOOK_UP ? sql`seq in (${own('seq')})` : undefined;
}

/** The part's next rows. There is no last position: a row that changes meanwhile moves on, and is met further along. */
export async function rowsOf(reading: Reading, part: Part, after: number, most: number): Promise<Row[]> {
  const { database, actor } = reading;
  const { db, engine, tables } = database;
  const { entity, where, sends } = part;
  await letOthersIn();
  const own = await amongOwn(reading, part);
  const start = own || after > 0 ? after : await startOf(reading, part);
  const size = sends === 'rows' ? tables.sizeOf(entity) : sql`0`;
  const checklist = sends === 'rows' ? tables.checklistIdOf(entity) : sql`null`;
  const found = sql`select id, seq, ${size} as size, ${checklist} as checklist from ${sql.id(entity)}
    where ${sql.id('orgId')} = ${actor.orgId} and seq > ${start}
      and ${allOf(own ?? allOf(), where, inUnitsOf(engine, actor, entity))}
    order by seq limit ${sql.lit(most)}`;
  // Lists are several times quicker to read than rows.
  const lists = await db
    .selectFrom(sql`(${found})`.as('found'))
    .select(['id', 'seq', 'size', 'checklist'].map((field) => engine.jsonList(field, 'plain').as(field)))
    .executeTakeFirstOrThrow();
  const columns = Object.entries(lists).map(([field, list]) => [field, JSON.parse(list as string) as unknown[] | null]);
  const rows = recordsOfColumns(Object.fromEntries(columns)) as unknown as (Row & { checklist: string | null })[];
  rows.sort((a, b) => a.seq - b.seq);

  // A block lists each checklist once.
  const sizes = await checklistSizes(
    db,
    engine,
    actor.orgId,
    rows.flatMap(({ checklist }) => checklist ?? []),
  );
  for (const row of sizes.size > 0 ? rows : []) {
    row.size += sizes.get(row.checklist) ?? 0;
    sizes.delete(row.checklist);
  }
  return rows;
}

import type { AnyRecord, Entity } from '../records/types';
import type { Page } from './protocol';

/**
 * Many records of one entity, as JSON text: their organisation's id, and a list for each other field, or null for
 * one that is null throughout. That is much smaller than a list of records, twice as quick to parse, and what a
 * database can write by itself.
 */
export interface Block {
  entity: Entity;
  columns: string;
}

/** How a block lists checklists, of which many records have the same: each once, and each record's place among them. */
interface SharedList {
  values: unknown[];
  places: number[];
}

/** Checklists by their JSON, so that records from different blocks share them too. */
export type SharedValues = Map<string, unknown>;

function sharedValue(known: SharedValues, value: unknown): unknown {
  const text = JSON.stringify(value);
  if (!known.has(text)) known.set(text, value);
  return known.get(text);
}

function sharedList(list: readonly unknown[]): SharedList {
  const known: SharedValues = new Map();
  const shared = new Map([...new Set(list)].map((value) => [value, sharedValue(known, value)]));
  const values = [...known.values()];
  const placeOf = new Map(values.map((value, place) => [value, place]));
  return { values, places: list.map((value) => placeOf.get(shared.get(value)) as number) };
}

/** The first release's blocks have a plain list, with a checklist for each record. */
function fullList(list: SharedList | unknown[], known: SharedValues): unknown[] {
  const values = (Array.isArray(list) ? list : list.values).map((value) => sharedValue(known, value));
  return Array.isArray(list) ? values : list.places.map((place) => values[place]);
}

/** A page whose bulk is in blocks, which stay text until they are needed. They come before its `changes`. */
export interface PackedPage {
  page: Page;
  blocks: Block[];
}

/** The page as JSON on the first line, and then a line for each block. JSON itself never breaks a line. */
export const packPage = ({ page, blocks }: PackedPage): string =>
  [JSON.stringify(page), ...blocks.map(({ entity, columns }) => `${entity} ${columns}`)].join('\n');

export function unpackPage(text: string): PackedPage {
  const [first = '', ...lines] = text.split('\n');
  const blocks = lines.map((line) => {
    const space = line.indexOf(' ');
    return { entity: line.slice(0, space) as Entity, columns: line.slice(space + 1) };
  });
  return { page: JSON.parse(first) as Page, blocks };
}

export function blockOf(entity: Entity, records: readonly AnyRecord[]): Block {
  // Records stored by different releases may differ in their fields.
  const fields = new Set<string>();
  for (const record of records) for (const field in record) fields.add(field);
  const listOf = (field: string) =>
    records.some((record) => record[field] != null) ? records.map((record) => record[field]) : null;
  const lists = Object.fromEntries([...fields].map((field) => [field, listOf(field)]));
  const checklist = lists.checklist && sharedList(lists.checklist);
  return { entity, columns: JSON.stringify({ ...lists, checklist, orgId: records[0]?.orgId }) };
}

type Columns = Record<string, unknown[] | null>;

export function recordsOfColumns({ orgId, ...lists }: Columns, shared?: (text: string) => string): AnyRecord[] {
  // Setting a field is the slow part without a JIT, so each record starts as a copy of the first.
  const first = Object.fromEntries([
    ['orgId', orgId],
    ...Object.entries(lists).map(([field, values]) => [field, values && values[0]]),
  ]) as AnyRecord;
  const records = (lists.id ?? []).map(() => ({ ...first }));
  for (const [field, values] of Object.entries(lists)) {
    if (!values) continue;
    const usual = values[0];
    for (let at = 1; at < values.length; at++) {
      const value = values[at];
      if (value !== usual)
        (records[at] as AnyRecord)[field] = shared && typeof value === 'string' ? shared(value) : value;
    }
  }
  return records;
}

export function recordsIn(block: Block, known: SharedValues = new Map()): AnyRecord[] {
  const columns = JSON.parse(block.columns) as Columns;
  if (columns.checklist) columns.checklist = fullList(columns.checklist, known);
  // Equal texts share one string, which halves what the records take in memory.
  const texts = new Map<string, string>();
  return recordsOfColumns(columns, (text) => texts.get(text) ?? (texts.set(text, text), text));
}

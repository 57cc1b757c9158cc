import { ENTITIES, type AnyRecord, type Entity, type Key } from '@fmm/core';
import { sql, type TableMetadata } from 'kysely';
import type { Engine } from './engine';
import { anyTables, type Db, type Row } from './schema';
import { RowWriter } from './write-rows';

interface Layout {
  fields: string[];
  /** The fields as one piece of SQL, since Kysely would otherwise parse each of them for every query. */
  selection: unknown;
  booleans: string[];
  json: string[];
}

export interface RecordAtPosition {
  record: AnyRecord;
  seq: number;
}

function layoutOf({ columns }: TableMetadata): Layout {
  const typed = (prefix: string) =>
    columns.filter(({ dataType }) => dataType.toLowerCase().startsWith(prefix)).map(({ name }) => name);
  const fields = typed('').filter((name) => name !== 'seq');
  const selection = sql.raw(fields.map((field) => `"${field}"`).join());
  return { fields, selection, booleans: typed('bool'), json: typed('json') };
}

// Both databases take 1 and 0 for a boolean.
const storable = (value: unknown): unknown => (typeof value === 'boolean' ? Number(value) : value);

/** Reads and writes records. Their columns are read from the database, so a migration is all it takes. */
export class RecordTables {
  readonly rows = new RowWriter();
  private readonly layouts: Record<Entity, Layout>;

  constructor(
    private readonly engine: Engine,
    tables: TableMetadata[],
  ) {
    const entries = ENTITIES.map((entity) => {
      const table = tables.find(({ name }) => name === entity);
      if (!table) throw new Error(`No migration makes a table for ${entity}`);
      return [entity, layoutOf(table)];
    });
    this.layouts = Object.fromEntries(entries) as Record<Entity, Layout>;
  }

  /** A query on every organisation's rows. Pass what it gives to `toRecords`. */
  select(db: Db, entity: Entity) {
    return anyTables(db)
      .selectFrom(entity)
      .select(this.layouts[entity].selection as 'id')
      .$castTo<Row>();
  }

  toRecords(entity: Entity, rows: Row[]): AnyRecord[] {
    const { booleans, json } = this.layouts[entity];
    for (const field of booleans) for (const row of rows) if (row[field] !== null) row[field] = Boolean(row[field]);
    for (const field of json)
      for (const row of rows) if (row[field] !== null) row[field] = JSON.parse(row[field] as string);
    return rows as AnyRecord[];
  }

  /** All of an organisation's records, or those whose field has one of the values. */
  async load(db: Db, orgId: string, entity: Entity, only?: { field: string; values: Key[] }): Promise<AnyRecord[]> {
    let query = this.select(db, entity).where('orgId', '=', orgId);
    if (only) query = query.where(this.engine.isAnyOf(only.field, only.values.map(storable)));
    return this.toRecords(entity, await query.execute());
  }

  async changedBetween(db: Db, orgId: string, entity: Entity, after: number, upTo: number): Promise<AnyRecord[]> {
    const query = this.select(db, entity).where('orgId', '=', orgId).where('seq', '>', after).where('seq', '<=', upTo);
    return this.toRecords(entity, await query.execute());
  }

  /** Inserts records or, given the fields that changed, updates those. */
  write(db: Db, entity: Entity, records: RecordAtPosition[], changedFields?: string[]): Promise<void> {
    const { fields, json } = this.layouts[entity];
    const unstored = Object.keys(records[0]?.record ?? {}).find((field) => !fields.includes(field));
    if (unstored) throw new Error(`No migration makes a column for ${entity}.${unstored}`);
    const isJson = fields.map((field) => json.includes(field));
    const rows = records.map(({ record, seq }) => {
      const row = fields.map((field, at) => {
        const value = record[field];
        return isJson[at] && value !== null ? JSON.stringify(value) : storable(value);
      });
      row.push(seq);
      return row;
    });
    const updating = changedFields && [...changedFields, 'seq'];
    return this.rows.write(db, { table: entity, columns: [...fields, 'seq'], updating }, rows);
  }
}

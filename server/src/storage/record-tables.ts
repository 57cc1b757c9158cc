import {
  ENTITIES,
  fillAddedFields,
  inChunks,
  recordsOfColumns,
  type AnyRecord,
  type Block,
  type Entity,
  type Key,
} from '@fmm/core';
import { sql, type RawBuilder, type TableMetadata } from 'kysely';
import {
  CHECKLIST_COLUMN,
  CHECKLIST_FIELD,
  checklistOfRow,
  parseChecklist,
  sharedChecklists,
  storeChecklistsOf,
} from './checklists';
import type { ColumnKind, Engine } from './engine';
import { anyTables, type Db, type Row } from './schema';
import type { Statements } from './statements';
import { ROWS_PER_STATEMENT, RowWriter, type Column } from './write-rows';

const CHARACTERS_IN_A_FIELD = 15;

interface Layout {
  columns: Column[];
  fields: string[];
  booleans: string[];
  json: string[];
  hasChecklist: boolean;
}

/** The positions after one, up to and including another. */
export interface Span {
  after: number;
  upTo: number;
}

/** The records whose field has one of the values, but for those with the ids in `except`. */
export interface Match {
  field: string;
  values: Key[];
  except?: string[];
}

export interface RecordAtPosition {
  record: AnyRecord;
  seq: number;
}

const columnOf = (field: string): string => (field === CHECKLIST_FIELD ? CHECKLIST_COLUMN : field);

function layoutOf({ columns }: TableMetadata): Layout {
  const typed = (prefix: string) =>
    columns.filter(({ dataType }) => dataType.toLowerCase().startsWith(prefix)).map(({ name }) => name);
  const fields = typed('')
    .filter((name) => name !== 'seq')
    .map((name) => (name === CHECKLIST_COLUMN ? CHECKLIST_FIELD : name));
  return {
    columns,
    fields,
    booleans: typed('bool'),
    json: typed('json'),
    hasChecklist: fields.includes(CHECKLIST_FIELD),
  };
}

const kindOf = ({ booleans, json }: Layout, field: string): ColumnKind =>
  booleans.includes(field) ? 'boolean' : json.includes(field) ? 'json' : 'plain';

// Both databases take 1 and 0 for a boolean.
const storable = (value: unknown): unknown => (typeof value === 'boolean' ? Number(value) : value);

const rowsIn = (db: Db, orgId: string, entity: Entity, { after, upTo }: Span) =>
  anyTables(db).selectFrom(entity).where('orgId', '=', orgId).where('seq', '>', after).where('seq', '<=', upTo);

/** Any JSON value but null has a character that this finds. */
const A_VALUE = /[^nul, ]/;

/** A block's text, from the JSON list of each field. */
function columnsText(orgId: string, lists: Row): string {
  const members = Object.entries(lists).map(
    ([field, list]) => `"${field}":${A_VALUE.test((list as string).slice(1, -1)) ? list : null}`,
  );
  return `{"orgId":${JSON.stringify(orgId)},${members.join()}}`;
}

/** Reads and writes records. Their columns are read from the database, so a migration is all it takes. */
export class RecordTables {
  readonly rows: RowWriter;
  private readonly layouts: Record<Entity, Layout>;

  constructor(
    private readonly engine: Engine,
    private readonly statements: Statements,
    tables: TableMetadata[],
  ) {
    this.rows = new RowWriter(engine, statements);
    const entries = ENTITIES.map((entity) => {
      const table = tables.find(({ name }) => name === entity);
      if (!table) throw new Error(`No migration makes a table for ${entity}`);
      return [entity, layoutOf(table)];
    });
    this.layouts = Object.fromEntries(entries) as Record<Entity, Layout>;
  }

  fieldsOf(entity: Entity): readonly string[] {
    return this.layouts[entity].fields;
  }

  /** A query on every organisation's rows. Pass what it gives to `toRecords`. */
  select(db: Db, entity: Entity) {
    return anyTables(db).selectFrom(entity).select(this.selection(entity)).$castTo<Row>();
  }

  private selection(entity: Entity) {
    return this.layouts[entity].fields.map((field) =>
      field === CHECKLIST_FIELD ? checklistOfRow(entity).as(field) : field,
    );
  }

  toRecords(entity: Entity, rows: Row[]): AnyRecord[] {
    const { booleans, json, hasChecklist } = this.layouts[entity];
    if (hasChecklist) for (const row of rows) row[CHECKLIST_FIELD] = parseChecklist(row[CHECKLIST_FIELD] as string);
    for (const field of booleans) for (const row of rows) if (row[field] !== null) row[field] = Boolean(row[field]);
    for (const field of json)
      for (const row of rows) if (row[field] !== null) row[field] = JSON.parse(row[field] as string);
    fillAddedFields(entity, rows as AnyRecord[]);
    return rows as AnyRecord[];
  }

  /** All of an organisation's records, or only some. Past `most`, it gives any that many. */
  async load(db: Db, orgId: string, entity: Entity, only?: Match, most = Infinity): Promise<AnyRecord[]> {
    const { engine } = this;
    const [values, except] = [only?.values.map(storable), only?.except?.length ? only.except : undefined];
    const lists = [values, except].flatMap((list) => (list ? [engine.asList(list)] : []));
    const limits = most < Infinity ? [most] : [];
    const key = `${entity} by ${only?.field} ${lists.length} ${limits.length}`;
    const rows = await this.statements.run(db, key, [orgId, ...lists, ...limits], () => {
      let query = this.select(db, entity).where('orgId', '=', orgId);
      if (only) query = query.where(engine.isAnyOf(only.field, only.values));
      if (except) query = query.where(({ not }) => not(engine.isAnyOf('id', except)));
      // SQLite plans a statement anew whenever a bare parameter is its limit.
      return most < Infinity ? query.limit(sql<number>`cast(${most} as integer)`) : query;
    });
    return this.toRecords(entity, rows);
  }

  /** The entities that have a record in the span. One query saves a round trip for each of the others. */
  async entitiesIn(db: Db, orgId: string, span: Span): Promise<Entity[]> {
    const parameters = ENTITIES.flatMap(() => [orgId, span.after, span.upTo]);
    const [found] = await this.statements.run(db, 'entities in span', parameters, () =>
      db.selectNoFrom(
        ENTITIES.map((entity) =>
          rowsIn(db, orgId, entity, span)
            .select(sql`min(seq)`.as('seq'))
            .as(entity),
        ),
      ),
    );
    return ENTITIES.filter((entity) => (found as Row)[entity] !== null);
  }

  async changedIn(db: Db, orgId: string, entity: Entity, span: Span): Promise<AnyRecord[]> {
    const rows = await this.statements.run(db, `${entity} in span`, [orgId, span.after, span.upTo], () =>
      rowsIn(db, orgId, entity, span).select(this.selection(entity)),
    );
    return this.toRecords(entity, rows);
  }

  /** The size of a row that holds no text. */
  leastSizeOf(entity: Entity): number {
    return this.layouts[entity].columns.length * CHARACTERS_IN_A_FIELD;
  }

  /** About how many characters a row has, without its checklist. */
  sizeOf(entity: Entity): RawBuilder<number> {
    const { columns, json } = this.layouts[entity];
    const lengths = columns
      .filter(({ name, dataType }) => /^(text|json)/i.test(dataType) && !/^id$|Id$|At$|By$|On$/.test(name))
      .map(({ name }) => (json.includes(name) ? sql`cast(${sql.id(name)} as text)` : sql.id(name)))
      .map((text) => sql`coalesce(octet_length(${text}), 0)`);
    return sql`(${sql.join([sql.lit(this.leastSizeOf(entity)), ...lengths], sql` + `)})`;
  }

  checklistIdOf(entity: Entity): RawBuilder<unknown> {
    return this.layouts[entity].hasChecklist ? sql.id(CHECKLIST_COLUMN) : sql`null`;
  }

  /** The records that meet every match and are not deleted, written out by the database itself. */
  async blockIn(db: Db, orgId: string, entity: Entity, matches: Match[]): Promise<Block | undefined> {
    const { fields, hasChecklist } = this.layouts[entity];
    const listed = fields.filter((field) => field !== 'orgId');
    const key = `${entity} block by ${matches.map(({ field }) => field)}`;
    const values = matches.map((match) => this.engine.asList(match.values));
    const [lists] = await this.statements.run(db, key, [orgId, ...values], () =>
      anyTables(db)
        .selectFrom(entity)
        .where('orgId', '=', orgId)
        .where(({ and }) => and(matches.map(({ field, values }) => this.engine.isAnyOf(field, values))))
        .where('deletedAt', 'is', null)
        .select(
          listed.map((field) => this.engine.jsonList(columnOf(field), kindOf(this.layouts[entity], field)).as(field)),
        ),
    );
    if (!lists?.id || lists.id === '[]') return undefined;
    if (hasChecklist)
      lists[CHECKLIST_FIELD] = await sharedChecklists(db, this.engine, orgId, lists[CHECKLIST_FIELD] as string);
    return { entity, columns: columnsText(orgId, lists) };
  }

  /** Some fields of up to `most` records that meet a condition. Lists are several times quicker to read than rows. */
  async partsOf(db: Db, orgId: string, entity: Entity, fields: string[], where: RawBuilder<boolean>, most: number) {
    const some = anyTables(db).selectFrom(entity).where('orgId', '=', orgId).where(where).select(fields).limit(most);
    const lists = await db
      .selectFrom(some.as('some'))
      .select(fields.map((field) => this.engine.jsonList(field, kindOf(this.layouts[entity], field)).as(field)))
      .executeTakeFirstOrThrow();
    return lists.id ? recordsOfColumns(JSON.parse(columnsText(orgId, lists))) : [];
  }

  /** Inserts records or, given the fields that changed, updates only those, so that other indexes stay untouched. */
  async write(db: Db, entity: Entity, records: RecordAtPosition[], changedFields?: string[]): Promise<void> {
    const { columns, fields, json } = this.layouts[entity];
    const unstored = Object.keys(records[0]?.record ?? {}).find((field) => !fields.includes(field));
    if (unstored) throw new Error(`No migration makes a column for ${entity}.${unstored}`);
    const written = changedFields ? ['orgId', 'id', ...changedFields] : fields;
    const isJson = written.map((field) => json.includes(field));
    const checklistIds = written.includes(CHECKLIST_FIELD)
      ? await storeChecklistsOf(
          db,
          records.map(({ record }) => record),
        )
      : undefined;
    const toRow = ({ record, seq }: RecordAtPosition) => {
      const row = written.map((field, at) => {
        const value = record[field];
        if (field === CHECKLIST_FIELD) return checklistIds?.get(value);
        return isJson[at] && value !== null ? JSON.stringify(value) : storable(value);
      });
      row.push(seq);
      return row;
    };
    const changed = changedFields
      ?.concat('seq')
      .flatMap((field) => columns.filter(({ name }) => name === columnOf(field)));
    // Rows are made for one statement at a time, so that a big write never holds all its text at once.
    for (const chunk of inChunks(records, ROWS_PER_STATEMENT)) {
      if (changed) await this.rows.update(db, entity, changed, chunk.map(toRow));
      else await this.rows.write(db, { table: entity, columns: [...fields.map(columnOf), 'seq'] }, chunk.map(toRow));
    }
  }
}

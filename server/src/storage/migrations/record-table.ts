import type { ColumnDataType, Kysely } from 'kysely';
import type { Engine } from '../engine';

export type Migration = (db: Kysely<unknown>, engine: Engine) => Promise<void>;

// Dates and instants are text. `integer` is 64 bits wide, since it also holds cents.
const COLUMN_TYPES = {
  text: 'text',
  integer: 'bigint',
  decimal: 'double precision',
  boolean: 'boolean',
  json: 'json',
} satisfies Record<string, ColumnDataType>;

type ColumnKind = keyof typeof COLUMN_TYPES;

interface RecordTable {
  /** A `?` allows null. */
  columns: Record<string, ColumnKind | `${ColumnKind}?`>;
  /** The table that each id column points into, within the same organisation. */
  references?: Record<string, string>;
  /** Every field that a command or a parent link passes to `find`. */
  indexes?: string[];
  unique?: string[][];
}

/** Makes an entity's table. Its key includes the organisation, because devices choose the ids. */
export async function createRecordTable(db: Kysely<unknown>, name: string, definition: RecordTable): Promise<void> {
  const { references = {}, indexes = [], unique = [] } = definition;
  const columns: RecordTable['columns'] = {
    id: 'text',
    orgId: 'text',
    seq: 'integer',
    version: 'integer',
    createdAt: 'text',
    createdBy: 'text',
    updatedAt: 'text',
    deletedAt: 'text?',
    ...definition.columns,
  };
  let table = db.schema.createTable(name).$call((bare) => bare as ReturnType<typeof bare.addColumn<string>>);
  for (const [column, kind] of Object.entries(columns)) {
    const type = COLUMN_TYPES[kind.replace('?', '') as ColumnKind];
    table = table.addColumn(column, type, (builder) => (kind.endsWith('?') ? builder : builder.notNull()));
  }
  table = table.addPrimaryKeyConstraint(`${name}_key`, ['orgId', 'id']);
  for (const [column, parent] of Object.entries(references)) {
    table = table.addForeignKeyConstraint(
      `${name}_${column}_exists`,
      ['orgId', column],
      parent,
      ['orgId', 'id'],
      (key) => key.deferrable().initiallyDeferred(),
    );
  }
  await table.execute();
  const indexOn = (fields: string[]) =>
    db.schema
      .createIndex(`${name}_by_${fields.join('_')}`)
      .on(name)
      .columns(['orgId', ...fields]);
  for (const field of ['seq', ...indexes]) await indexOn([field]).execute();
  for (const fields of unique) await indexOn(fields).unique().execute();
}

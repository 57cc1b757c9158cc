import {
  auditColumns,
  collectIds,
  dateAndTime,
  ENTITIES,
  entityTitle,
  filesApart,
  holdsFiles,
  ownFields,
  recordColumns,
  SourceReader,
  SYSTEM_USER_ID,
  t,
  userName,
  type Cell,
  type Entity,
  type Instant,
  type Organisation,
} from '@fmm/core';
import { readRecords } from '../read-records';
import { auditPages, recordPages, type Exporting } from './exporting';
import { RecordNames } from './record-names';
import type { LongTable, Workbook } from './workbook';

function entityTable(from: Exporting, names: RecordNames, entity: Entity, ownNames: string[]): LongTable {
  const fields = from.tables.fieldsOf(entity);
  const columns = recordColumns(fields, entity === 'asset' ? ownNames : []);
  const hasFiles = fields.some(holdsFiles);
  async function* rows(): AsyncGenerator<Cell[]> {
    for await (const page of recordPages(from, entity)) {
      const ids = new Set<string>();
      collectIds('', page, ids);
      const nameOf = await names.of(ids);
      for (const stored of page) {
        yield from.worded(() => {
          const record = hasFiles ? filesApart(entity, stored).record : stored;
          return columns.map(({ cell }) => cell(record, nameOf));
        });
      }
    }
  }
  return { title: entityTitle(entity), columns, rows: rows() };
}

function auditTable(from: Exporting, names: RecordNames): LongTable {
  const columns = auditColumns();
  async function* rows(): AsyncGenerator<Cell[]> {
    for await (const page of auditPages(from)) {
      const ids = new Set<string>();
      for (const { userId, entity, entityId, diff } of page) {
        ids.add(userId);
        if (names.hasNames(entity)) ids.add(entityId);
        for (const field in diff) collectIds(field, [diff[field]?.from, diff[field]?.to], ids);
      }
      const nameOf = await names.of(ids);
      for (const entry of page) yield from.worded(() => columns.map(({ cell }) => cell(entry, nameOf)));
    }
  }
  return { title: t('Audit log'), columns, rows: rows() };
}

/** A sheet for each entity that is registered, and the audit log. The server's own tables, with its secrets, are in none. */
export async function organisationWorkbook(
  from: Exporting,
  organisation: Organisation,
  at: Instant,
): Promise<Workbook> {
  const { name, timeZone, currency } = organisation;
  const { ownNames, systemName } = await readRecords(from, from.orgId, (source) => {
    const db = new SourceReader(source);
    return {
      ownNames: ownFields(db).map((field) => field.name),
      systemName: from.worded(() => userName(db, SYSTEM_USER_ID)),
    };
  });
  const names = new RecordNames(from, systemName);
  return from.worded(() => ({
    timeZone,
    contents: {
      title: t('Contents'),
      rows: [
        [t('Organisation'), name],
        [t('Downloaded on'), dateAndTime(at, timeZone)],
        [t('Time zone'), timeZone],
        [t('Currency'), currency],
        [],
        [t('Sheet'), t('Rows')],
      ],
    },
    tables: [...ENTITIES.map((entity) => entityTable(from, names, entity, ownNames)), auditTable(from, names)],
  }));
}

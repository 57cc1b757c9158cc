import { AUDIT_ACTION_NAMES, diffInWords, type AuditEntry } from '../../commands/audit';
import type { Cell } from '../../documents/table';
import { t } from '../../language/translate';
import { isEntity } from '../../records/entities';
import type { AnyRecord } from '../../records/types';
import type { Asset } from '../assets/model';
import { ownValue } from '../assets/own-fields';
import { answerText } from '../checklists/answers';
import type { ChecklistAnswer } from '../checklists/model';
import { entityTitle } from '../describing/describe';
import { holdsIds, retoldField, valueInFull, type NameOf } from './values-in-full';
import { distinctNames, exportHeading, isExported } from './workbook-headings';

export interface WorkbookColumn<Item> {
  title: string;
  /** `money` cells hold cents, and `time` cells a date or an instant. Any other text is only text. */
  kind?: 'money' | 'time';
  cell(item: Item, nameOf: NameOf): Cell;
}

const TIME_FIELD = /^(date|at|returnBy|postponedTo)$|[a-z](At|On|Date|Since|Until|From|For)$/;

const idHeading = (heading: string): string => t('{heading} (id)', { heading });

function idColumns(field: string, title: string): WorkbookColumn<AnyRecord>[] {
  const listed = (ids: unknown, write: (id: string) => string) =>
    Array.isArray(ids) ? ids.map(write).join('\n') : ids ? write(ids as string) : null;
  return [
    { title, cell: (record, nameOf) => listed(record[field], (id) => nameOf(id) ?? '') },
    { title: idHeading(title), cell: (record) => listed(record[field], String) },
  ];
}

function answerCell(record: AnyRecord): Cell {
  const answer = record as unknown as ChecklistAnswer;
  return answer.kind === 'tick' || answer.kind === 'passFail' ? answerText(answer) : answer.value;
}

function columnsOfField(field: string, fields: readonly string[]): WorkbookColumn<AnyRecord>[] {
  const title = exportHeading(field);
  if (holdsIds(field)) return idColumns(field, title);
  if (field === 'value' && fields.includes('stepText')) return [{ title, cell: answerCell }];
  const isWorded = fields.includes(`${field}Code`);
  function cell(record: AnyRecord, nameOf: NameOf): Cell {
    const value = isWorded ? retoldField(record, field) : record[field];
    return typeof value === 'number' ? value : valueInFull(field, value, nameOf);
  }
  return [{ title, kind: field.endsWith('Cents') ? 'money' : TIME_FIELD.test(field) ? 'time' : undefined, cell }];
}

const STAMPS = ['createdAt', 'createdBy', 'updatedAt', 'deletedAt', 'id'];

/** The columns for an entity that has these fields. `ownNames` are those of the organisation's own. */
export function recordColumns(fields: readonly string[], ownNames: readonly string[]): WorkbookColumn<AnyRecord>[] {
  const distinct = distinctNames();
  const columnsOf = (some: string[]) => some.flatMap((field) => columnsOfField(field, fields));
  return [
    ...columnsOf(fields.filter((field) => isExported(field, fields) && !STAMPS.includes(field))),
    ...ownNames.map((title) => ({ title, cell: (record: AnyRecord) => ownValue(record as unknown as Asset, title) })),
    ...columnsOf(STAMPS),
  ].map((column) => ({ ...column, title: distinct(column.title) }));
}

function changesInFull({ diff }: AuditEntry, nameOf: NameOf): string {
  const fields = Object.keys(diff);
  const lines = Object.entries(diffInWords(diff)).flatMap(([field, change]) => {
    if (!isExported(field, fields) || field === 'fileKey') return [];
    const [from, to] = [valueInFull(field, change.from, nameOf), valueInFull(field, change.to, nameOf)];
    const values = 'from' in change ? `${from || t('none')} → ${to || t('none')}` : to;
    const text = change.hidden ? t('changed (personal details are not logged)') : values;
    return text ? `${exportHeading(field)}: ${text}` : [];
  });
  return lines.join('\n');
}

export const auditColumns = (): WorkbookColumn<AuditEntry>[] => [
  { title: t('When'), kind: 'time', cell: ({ at }) => at },
  { title: t('Who'), cell: ({ userId }, nameOf) => nameOf(userId) ?? null },
  { title: t('What'), cell: ({ action }) => t(AUDIT_ACTION_NAMES[action]) },
  { title: t('Kind of record'), cell: ({ entity }) => (isEntity(entity) ? entityTitle(entity) : entity) },
  { title: t('Record'), cell: ({ entityId }, nameOf) => nameOf(entityId) ?? null },
  { title: t('Changes'), cell: changesInFull },
  { title: idHeading(t('Who')), cell: ({ userId }) => userId },
  { title: idHeading(t('Record')), cell: ({ entityId }) => entityId },
];

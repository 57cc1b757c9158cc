import type { SchemaDescription, SchemaFieldDescription } from 'yup';
import { commandFor } from '../../commands/registry';
import { t } from '../../language/translate';
import type { Entity } from '../../records/types';
import type { Op } from '../../sync/protocol';
import { isInstant } from '../../values/dates';
import { labelOf } from '../../values/fields';

/** One thing that a person typed or chose for an op, read from the schema of its payload. */
export type TypedValue = {
  /** Where it lies in the payload: `lines[2].qty`. */
  path: string;
  label: string;
  value: unknown;
  nullable: boolean;
} & (
  | { kind: 'text' | 'whole' | 'decimal' | 'money' | 'date' | 'flag' }
  | { kind: 'choice'; options: string[] }
  | { kind: 'record'; entity: Entity }
  /** It is shown, but making it different would make another change altogether. */
  | { kind: 'fixed' }
);

/** The app fills these in by itself, and they would tell the person nothing. */
const UNTYPED = new Set([
  ...['id', 'key', 'parentId', 'parentType', 'targetType', 'mime', 'sizeBytes', 'sourceAttachmentId', 'row', 'problem'],
  ...[
    'afterMovementId',
    'movementId',
    'occurrence',
    'starting',
    'partly',
    'orJoin',
    'reasonCode',
    'stepId',
    'drawing',
    'party',
    'locale',
    'crestId',
    'wordingId',
    'image',
    'confirmJump',
    'lat',
    'lng',
  ],
]);

/** The ids that are chosen from a short list. */
const CHOSEN: Record<string, Entity | undefined> = {
  unitId: 'unit',
  toUnitId: 'unit',
  assigneeId: 'user',
  vehicleId: 'vehicle',
  contractId: 'contract',
};

const LONGEST_EDITED_LIST = 30;

function kindOf(field: string, { type, tests, oneOf }: SchemaDescription, value: unknown) {
  const checks = (name: string) => tests.some((test) => test.name === name);
  const entity = CHOSEN[field];
  if (entity) return { kind: 'record', entity } as const;
  if (type === 'boolean') return { kind: 'flag' } as const;
  if (type === 'number')
    return { kind: field.endsWith('Cents') ? 'money' : checks('integer') ? 'whole' : 'decimal' } as const;
  if (type === 'mixed' && typeof value === 'number') return { kind: 'decimal' } as const;
  if (oneOf.length > 0 && field !== 'to') return { kind: 'choice', options: oneOf.map(String) } as const;
  if (checks('date') || (checks('time') && !isInstant(String(value)))) return { kind: 'date' } as const;
  return { kind: checks('text') ? 'text' : 'fixed' } as const;
}

function valuesIn(shape: SchemaFieldDescription, values: object, within = { path: '', label: '' }): TypedValue[] {
  const fields = 'fields' in shape ? Object.entries(shape.fields) : [];
  return fields.flatMap(([field, schema]): TypedValue[] => {
    const value = (values as Record<string, unknown>)[field];
    if (value === undefined || UNTYPED.has(field) || !('tests' in schema)) return [];
    // The status that a step started from is what the device knew then, and often no longer true.
    if (field === 'from' && schema.oneOf.length > 0) return [];
    const [path, label] = [within.path + field, within.label + (schema.label ? t(labelOf(schema.label)) : '')];
    // An answer's step is the question that was asked.
    if (field === 'step' && value) return valuesIn(schema, { text: (value as { text: unknown }).text }).map(asFixed);
    if ('fields' in schema) return value ? valuesIn(schema, value, { ...within, path: `${path}.` }) : [];
    const item = 'innerType' in schema && !Array.isArray(schema.innerType) && schema.innerType;
    if (item && 'fields' in item && Array.isArray(value) && value.length <= LONGEST_EDITED_LIST) {
      return value.flatMap((each: object, at) =>
        valuesIn(item, each, { path: `${path}[${at}].`, label: `${label} ${at + 1} · ` }),
      );
    }
    return [{ path, label, value, nullable: schema.nullable, ...kindOf(field, schema, value) }];
  });
}

const asFixed = (typed: TypedValue): TypedValue => ({ ...typed, kind: 'fixed' });

export function typedValues(op: Op): TypedValue[] {
  const command = commandFor(op);
  return command ? valuesIn(command.payload.describe(), op.payload) : [];
}

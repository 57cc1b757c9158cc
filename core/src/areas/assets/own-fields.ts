import { mixed } from 'yup';
import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase, type Message } from '../../language/message';
import { query } from '../../records/query';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import { problemWith } from '../../values/check';
import { countBy } from '../../values/collections';
import * as field from '../../values/fields';
import { derivedId } from '../../values/ids';
import type { Asset, AssetField } from './model';

export const MAX_OWN_FIELDS = 200;
export const LONGEST_FIELD_NAME = 120;
/** For notes and for the value of an own field. */
export const LONGEST_ASSET_TEXT = 10_000;

/** Texts by the names of own fields. A blank or null clears that field. */
export type OwnValues = Record<string, string | null>;

/** Names that differ only in case or spaces are one field. */
export const ownFieldKey = (name: string): string => name.normalize('NFC').toLowerCase().replace(/\s+/g, '');

const tidied = (name: string): string => name.trim().replace(/\s+/g, ' ');

const TOO_MANY = coded('assetField.tooMany', 'There can be at most {max} own fields', { max: MAX_OWN_FIELDS });

const nameField = field.filledText('Name of the field', LONGEST_FIELD_NAME).test(
  'usable',
  coded('assetField.unusableName', "A field can't have this name"),
  // As a key it would make the server refuse the whole request.
  (name) => name?.trim() !== '__proto__',
);
const valueField = field.text('Own field', LONGEST_ASSET_TEXT).nullable();

function problemWithValues(values: unknown): Message | undefined {
  if (typeof values !== 'object' || Array.isArray(values))
    return coded('assetField.notNamed', 'Own fields must be given as names with their texts');
  const entries = Object.entries(values ?? {});
  if (entries.length > MAX_OWN_FIELDS) return TOO_MANY;
  for (const [name, value] of entries) {
    const problem = problemWith(nameField, name) ?? problemWith(valueField, value);
    if (problem) return coded('assetField.problem', '{name}: {problem}', { name: name.slice(0, 60), problem });
  }
  return undefined;
}

export const ownValuesField = mixed<OwnValues>()
  .label(phrase('Own fields').text)
  .meta({
    jsonSchema: {
      type: ['object', 'null'],
      maxProperties: MAX_OWN_FIELDS,
      propertyNames: { maxLength: LONGEST_FIELD_NAME },
      additionalProperties: { type: ['string', 'null'], maxLength: LONGEST_ASSET_TEXT },
    },
  })
  .nullable()
  .test('ownValues', (values, { createError }) => {
    const message = values === undefined ? undefined : problemWithValues(values);
    return !message || createError({ message });
  });

/** In the order in which they were made. */
export const ownFields = (db: Reader): AssetField[] =>
  [...db.all('assetField')].sort((a, b) => a.position - b.position);

/** The field that goes by this name, or did before it was renamed. */
export function ownFieldNamed(fields: readonly AssetField[], name: string): AssetField | undefined {
  const key = ownFieldKey(name);
  return fields.find((each) => each.nameKey === key) ?? fields.find(({ formerKeys }) => formerKeys.includes(key));
}

export const ownValue = ({ extra }: Pick<Asset, 'extra'>, name: string): string | null =>
  (extra && Object.hasOwn(extra, name) && extra[name]) || null;

/** Each own field, with the number of assets that have a value in it. */
export const ownFieldUses = query((db) => {
  const counts = countBy(
    db.all('asset').flatMap(({ extra }) => Object.keys(extra ?? {})),
    String,
  );
  return ownFields(db).map((each) => ({ ...each, count: counts.get(each.name) ?? 0 }));
});

/** Two devices that make the same field give it the same id. */
function idForField(fields: readonly AssetField[], nameKey: string): string {
  for (let attempt = 0; ; attempt++) {
    const id = derivedId('assetField', nameKey, attempt);
    if (!fields.some((each) => each.id === id)) return id;
  }
}

function addField(ctx: Context, fields: readonly AssetField[], name: string, givenId?: string): AssetField {
  if (fields.length >= MAX_OWN_FIELDS) reject(TOO_MANY);
  const nameKey = ownFieldKey(name);
  const made = { name: tidied(name), nameKey, formerKeys: [], position: (fields.at(-1)?.position ?? 0) + 1 };
  const id = givenId ?? idForField(fields, nameKey);
  return ctx.revive('assetField', id, made) ?? ctx.create('assetField', id, made);
}

/** Typed values under their fields' own names, with null for those to clear. An unknown name makes its field. */
export function underOwnNames(ctx: Context, typed: OwnValues | null | undefined): Map<string, string | null> {
  const values = new Map<string, string | null>();
  const entries = Object.entries(typed ?? {});
  const fields = entries.length > 0 ? ownFields(ctx) : [];
  for (const [name, text] of entries) {
    const value = text?.trim() || null;
    let known = ownFieldNamed(fields, name);
    if (!known && value) fields.push((known = addField(ctx, fields, name)));
    if (known) values.set(known.name, value ?? values.get(known.name) ?? null);
  }
  return values;
}

export function withOwnValues(extra: Asset['extra'], changes: ReadonlyMap<string, string | null>): Asset['extra'] {
  if (changes.size === 0) return extra;
  const merged = [...new Map([...Object.entries(extra ?? {}), ...changes])];
  const filled = merged.filter((entry): entry is [string, string] => entry[1] !== null);
  return filled.length > 0 ? Object.fromEntries(filled) : null;
}

/** Takes a field's value from each asset, and puts it under the new name if there is one. */
function moveValues(ctx: Context, from: string, to?: string): void {
  for (const asset of ctx.all('asset')) {
    const value = ownValue(asset, from);
    if (value === null) continue;
    const changes = new Map<string, string | null>([[from, null]]);
    ctx.update('asset', asset.id, { extra: withOwnValues(asset.extra, to ? changes.set(to, value) : changes) });
  }
}

/** Makes an own field that is still empty. If there is one of that name, nothing changes. */
export const createOwnField = command({
  act: phrase('add a field to the register'),
  roles: MAINTAINERS,
  payload: field.shape({ name: nameField.required() }),
  run(ctx, id, { name }) {
    const fields = ownFields(ctx);
    if (ctx.get('assetField', id)) reject('assetField.idTaken', 'This field exists already');
    if (!fields.some(({ nameKey }) => nameKey === ownFieldKey(name))) addField(ctx, fields, name, id);
  },
});

/** Renames an own field on every asset. Values that still come under the old name go to the new one. */
export const renameOwnField = command({
  act: phrase('rename a field of the register'),
  roles: MANAGERS,
  payload: field.shape({ name: nameField.required() }),
  run(ctx, id, typed) {
    const before = ctx.need('assetField', id);
    const [name, nameKey] = [tidied(typed.name), ownFieldKey(typed.name)];
    const rival = ownFields(ctx).find((each) => each.id !== id && each.nameKey === nameKey);
    if (rival) reject('assetField.nameTaken', 'There is already a field called {name}', { name: rival.name });
    const formerKeys = [...new Set([...before.formerKeys, before.nameKey])].filter((key) => key !== nameKey);
    ctx.update('assetField', id, { name, nameKey, formerKeys });
    if (name !== before.name) moveValues(ctx, before.name, name);
  },
});

/** Removes an own field, and its value from every asset. The audit log keeps the values. */
export const removeOwnField = command({
  act: phrase('remove a field from the register'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    moveValues(ctx, ctx.need('assetField', id).name);
    ctx.remove('assetField', id);
  },
});

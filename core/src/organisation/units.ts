import { command } from '../commands/command';
import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import * as field from '../values/fields';
import { foldText } from '../values/text';
import { ADMINS } from './model';

const unitFields = { name: field.filledText('Name'), address: field.text('Address', 300).nullable() };

/** Imports match units by name, so two may not differ only in case, accents or spacing. */
export const unitNameKey = (name: string): string => foldText(name).trim().replace(/\s+/g, ' ');

function freeName(ctx: Context, id: string, name: string): string {
  const key = unitNameKey(name);
  const rival = ctx.all('unit').find((unit) => unit.id !== id && unitNameKey(unit.name) === key);
  return rival ? reject(`There is already a unit called ${rival.name}`) : name.trim();
}

export const createUnit = command({
  act: 'add a unit',
  roles: ADMINS,
  payload: field.shape({ ...unitFields, name: unitFields.name.required() }),
  run(ctx, id, { name, address = null }) {
    ctx.create('unit', id, { name: freeName(ctx, id, name), address, archivedAt: null });
  },
});

export const updateUnit = command({
  act: 'edit a unit',
  roles: ADMINS,
  payload: field.shape(unitFields),
  run(ctx, id, { name, address }) {
    ctx.need('unit', id);
    ctx.update('unit', id, { name: name && freeName(ctx, id, name), address });
  },
});

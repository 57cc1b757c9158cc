import { command } from '../commands/command';
import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import type { Reader } from '../records/types';
import * as field from '../values/fields';
import { counted, foldText } from '../values/text';
import { isUnfinished } from '../work-orders/order-writes';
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

const isKept = (asset: { status: string } | undefined) => asset?.status !== 'disposed';

/** What a unit still holds, in words: "3 assets", "1 unfinished order". */
export function unitHoldings(db: Reader, id: string): string[] {
  const holdings: [count: number, one: string, many?: string][] = [
    [db.find('asset', 'unitId', id).filter(isKept).length, 'asset'],
    [db.find('asset', 'transitToUnitId', id).length, 'asset on its way', 'assets on their way'],
    [db.find('equipment', 'unitId', id).filter(({ assetId }) => isKept(db.get('asset', assetId))).length, 'machine'],
    [db.find('vehicle', 'unitId', id).length, 'vehicle'],
    [db.find('route', 'unitId', id).length, 'route'],
    [db.find('workOrder', 'unitId', id).filter(isUnfinished).length, 'unfinished order'],
  ];
  return holdings.filter(([count]) => count > 0).map((holding) => counted(...holding));
}

export const archiveUnit = command({
  act: 'archive a unit',
  roles: ADMINS,
  payload: field.nothing(),
  run(ctx, id) {
    const { name, archivedAt } = ctx.need('unit', id);
    const holdings = unitHoldings(ctx, id);
    if (holdings.length > 0) reject(`${name} can't be archived while it holds ${holdings.join(', ')}`);
    // Lenders have no index, so the register is read only for a unit that is otherwise empty.
    const lent = ctx.all('asset').filter((asset) => isKept(asset) && asset.loan?.lenderUnitId === id).length;
    if (lent > 0) reject(`${name} can't be archived while it has ${counted(lent, 'asset')} out on loan`);
    ctx.update('unit', id, { archivedAt: archivedAt ?? ctx.now });
    if (ctx.all('unit').every((unit) => unit.archivedAt)) reject('An organisation must keep one unit');
  },
});

export const restoreUnit = command({
  act: 'restore a unit',
  roles: ADMINS,
  payload: field.nothing(),
  run(ctx, id) {
    ctx.need('unit', id);
    ctx.update('unit', id, { archivedAt: null });
  },
});

import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase, type Message } from '../../language/message';
import { ADMINS } from '../../records/roles';
import type { Reader } from '../../records/types';
import * as field from '../../values/fields';
import { foldText } from '../../values/text';
import { isUnfinished } from '../work-orders/order-writes';

const unitFields = { name: field.filledText('Name'), address: field.text('Address', 300).nullable() };

/** Imports match units by name, so two may not differ only in case, accents or spacing. */
export const unitNameKey = (name: string): string => foldText(name).trim().replace(/\s+/g, ' ');

function freeName(ctx: Context, id: string, name: string): string {
  const key = unitNameKey(name);
  const rival = ctx.all('unit').find((unit) => unit.id !== id && unitNameKey(unit.name) === key);
  return rival ? reject('unit.nameTaken', 'There is already a unit called {name}', { name: rival.name }) : name.trim();
}

/** Adds a unit: a building or department that holds assets. */
export const createUnit = command({
  act: phrase('add a unit'),
  roles: ADMINS,
  payload: field.shape({ ...unitFields, name: unitFields.name.required() }),
  run(ctx, id, { name, address = null }) {
    ctx.create('unit', id, { name: freeName(ctx, id, name), address, archivedAt: null });
  },
});

/** Changes a unit's name or address. */
export const updateUnit = command({
  act: phrase('edit a unit'),
  roles: ADMINS,
  payload: field.shape(unitFields),
  run(ctx, id, { name, address }) {
    ctx.need('unit', id);
    ctx.update('unit', id, { name: name && freeName(ctx, id, name), address });
  },
});

const isKept = (asset: { status: string } | undefined) => asset?.status !== 'disposed';

const HOLDINGS = {
  assets: (count: number) => phrase('{count, plural, one {# asset} other {# assets}}', { count }),
  arriving: (count: number) =>
    phrase('{count, plural, one {# asset on its way} other {# assets on their way}}', { count }),
  machines: (count: number) => phrase('{count, plural, one {# machine} other {# machines}}', { count }),
  vehicles: (count: number) => phrase('{count, plural, one {# vehicle} other {# vehicles}}', { count }),
  routes: (count: number) => phrase('{count, plural, one {# route} other {# routes}}', { count }),
  orders: (count: number) => phrase('{count, plural, one {# unfinished order} other {# unfinished orders}}', { count }),
};

/** What a unit still holds, in words: "3 assets, 1 unfinished order". Null if it is empty. */
export function unitHoldings(db: Reader, id: string): Message | null {
  const held: [kind: keyof typeof HOLDINGS, records: readonly unknown[]][] = [
    ['assets', db.find('asset', 'unitId', id).filter(isKept)],
    ['arriving', db.find('asset', 'transitToUnitId', id)],
    ['machines', db.find('equipment', 'unitId', id).filter(({ assetId }) => isKept(db.get('asset', assetId)))],
    ['vehicles', db.find('vehicle', 'unitId', id)],
    ['routes', db.find('route', 'unitId', id)],
    ['orders', db.find('workOrder', 'unitId', id).filter(isUnfinished)],
  ];
  const words = held.flatMap(([kind, { length }]) => (length > 0 ? HOLDINGS[kind](length) : []));
  return words.length > 0
    ? words.reduce((earlier, next) => coded('unit.holdings', '{earlier}, {next}', { earlier, next }))
    : null;
}

/**
 * Archives a unit that holds no assets, equipment, vehicles, routes or unfinished orders, awaits no transfer and has
 * nothing out on loan. Disposed assets don't count.
 */
export const archiveUnit = command({
  act: phrase('archive a unit'),
  roles: ADMINS,
  payload: field.nothing(),
  run(ctx, id) {
    const { name, archivedAt } = ctx.need('unit', id);
    const holdings = unitHoldings(ctx, id);
    if (holdings) reject('unit.notEmpty', "{name} can't be archived while it holds {holdings}", { name, holdings });
    // Lenders have no index, so the register is read only for a unit that is otherwise empty.
    const lent = ctx.all('asset').filter((asset) => isKept(asset) && asset.loan?.lenderUnitId === id).length;
    if (lent > 0)
      reject(
        'unit.hasLoans',
        "{name} can't be archived while it has {lent, plural, one {# asset} other {# assets}} out on loan",
        { name, lent },
      );
    ctx.update('unit', id, { archivedAt: archivedAt ?? ctx.now });
    if (ctx.all('unit').every((unit) => unit.archivedAt)) reject('unit.lastOne', 'An organisation must keep one unit');
  },
});

/** Brings an archived unit back into use. */
export const restoreUnit = command({
  act: phrase('restore a unit'),
  roles: ADMINS,
  payload: field.nothing(),
  run(ctx, id) {
    ctx.need('unit', id);
    ctx.update('unit', id, { archivedAt: null });
  },
});

import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { inEnglish } from '../../language/translate';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import type { Asset } from '../assets/model';
import { createAsset, LONGEST_ASSET_NAME } from '../assets/register-asset';
import { HIGHEST_READING } from '../meters/reading-fields';
import { addReading } from '../meters/reading-writes';
import { unitName } from '../organisation/names';
import { equipmentOfAsset, isRetired } from './lookups';

const equipmentFields = {
  name: field.filledText('Name', LONGEST_ASSET_NAME),
  assetId: field.id('Asset').nullable(),
  serial: field.text('Serial number').nullable(),
  manufacturer: field.text('Manufacturer').nullable(),
  capacity: field.text('Capacity').nullable(),
  warrantyEnd: field.date('End of warranty').nullable(),
};

function needFreeAsset(ctx: Context, assetId: string): Asset {
  const linked = equipmentOfAsset(ctx, assetId);
  const asset = ctx.need('asset', assetId);
  if (asset.status === 'disposed') reject('equipment.assetDisposed', '{tag} is disposed', { tag: asset.tag });
  return linked
    ? reject('equipment.assetTaken', '{tag} is already linked to {name}', { tag: asset.tag, name: linked.name })
    : asset;
}

/**
 * Registers a machine that gets serviced.
 * @param assetId The asset that it is, whose unit then counts. An asset is at most one piece of equipment.
 * @param hours The first reading of its hour meter.
 */
export const createEquipment = command({
  act: phrase('register equipment'),
  roles: MAINTAINERS,
  payload: field.shape({
    ...equipmentFields,
    name: equipmentFields.name.required(),
    unitId: field.id('Unit').required(),
    hours: field.decimal('Hour meter', 0, HIGHEST_READING).nullable(),
  }),
  run(
    ctx,
    id,
    { name, unitId, assetId = null, serial = null, manufacturer = null, warrantyEnd = null, capacity = null, hours },
  ) {
    // The asset decides: it may have moved since the form was filled in.
    const unit = ctx.needOwnUnit(assetId ? needFreeAsset(ctx, assetId).unitId : unitId);
    if (unit.id !== unitId)
      ctx.notice = coded('equipment.withItsAsset', '{name} is in {unit}, with its asset', { name, unit: unit.name });
    const details = { name: name.trim(), assetId, serial, manufacturer, capacity, warrantyEnd };
    ctx.create('equipment', id, { ...details, unitId: unit.id, hours: hours ?? null });
    if (hours != null)
      addReading(ctx, ctx.newId('meterReading'), { targetType: 'equipment', targetId: id, value: hours });
  },
});

/**
 * Changes a machine's details. Its unit changes only when its asset moves.
 * @param assetId Links it to an asset of the same unit.
 */
export const updateEquipment = command({
  act: phrase('edit equipment'),
  roles: MAINTAINERS,
  payload: field.shape(equipmentFields),
  run(ctx, id, changes) {
    const equipment = ctx.need('equipment', id);
    if (changes.assetId !== undefined && changes.assetId !== equipment.assetId) {
      if (isRetired(ctx, equipment))
        reject('equipment.staysLinked', 'Equipment stays linked to its asset once that is disposed');
      const asset = changes.assetId ? needFreeAsset(ctx, changes.assetId) : undefined;
      if (asset && asset.unitId !== equipment.unitId) {
        reject('equipment.assetElsewhere', '{tag} is in {from}. Move it to {to} first.', {
          tag: asset.tag,
          from: unitName(ctx, asset.unitId),
          to: unitName(ctx, equipment.unitId),
        });
      }
    }
    ctx.update('equipment', id, { ...changes, name: changes.name?.trim() });
  },
});

/**
 * Makes the asset of equipment that has none. Only assets move and carry a QR code, so this comes before its first
 * move.
 * @param assetId A new id, which the asset takes.
 */
export const tagEquipment = command({
  act: phrase('give equipment an asset record'),
  roles: MAINTAINERS,
  payload: field.shape({
    assetId: field.id('Asset').required(),
    tag: field.filledText('Tag', 64).required(),
    category: field.filledText('Category'),
  }),
  run(ctx, id, { assetId, tag, category = inEnglish(phrase('Equipment')) }) {
    const { name, unitId, serial, assetId: linked } = ctx.need('equipment', id);
    if (linked) reject('equipment.hasAsset', '{name} already has an asset record', { name });
    createAsset.run(ctx, assetId, { tag, name, unitId, serial, category });
    ctx.update('equipment', id, { assetId });
  },
});

/** Deletes equipment that has no plans, orders or history. */
export const deleteEquipment = command({
  act: phrase('delete equipment'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const [records, orders, plans] = (['maintenanceRecord', 'workOrder', 'preventivePlan'] as const).map(
      (entity) => ctx.find(entity, 'targetId', id).length,
    );
    ctx.need('equipment', id);
    if (records || orders)
      reject(
        'equipment.hasHistory',
        "Equipment with work orders or a history can't be deleted. Dispose of its asset instead.",
      );
    if (plans) reject('equipment.hasPlans', 'Delete its plans first');
    for (const reading of ctx.find('meterReading', 'equipmentId', id)) ctx.remove('meterReading', reading.id);
    ctx.remove('equipment', id);
  },
});

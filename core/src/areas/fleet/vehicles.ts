import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { t } from '../../language/translate';
import { MANAGERS } from '../../records/roles';
import { editedText } from '../../values/edited-text';
import * as field from '../../values/fields';
import { foldText } from '../../values/text';
import { LONGEST_ASSET_TEXT, ownValuesField, withOwnValues, type OwnValues } from '../assets/own-fields';
import { odometerField } from '../meters/reading-fields';
import { addReading } from '../meters/reading-writes';
import { VEHICLE_STATUSES } from './model';

const vehicleFields = {
  plate: field.filledText('Plate', 24),
  model: field.text('Model').nullable(),
  year: field.whole('Year', 1900, 2199).nullable(),
  unitId: field.id('Unit'),
  status: field.choice('Status', VEHICLE_STATUSES),
  notes: field.text('Notes', LONGEST_ASSET_TEXT).nullable(),
  extra: ownValuesField,
};

/** A vehicle's own fields are not the register's, so they are kept under the names that they come with. */
const ownChanges = (typed: OwnValues | null | undefined) =>
  new Map(Object.entries(typed ?? {}).map(([name, text]) => [name.trim(), text?.trim() || null]));

export const plateKeyOf = (plate: string): string => foldText(plate).replace(/[\s.-]/g, '');

function claimPlate(ctx: Context, vehicleId: string, plate: string): { plate: string; plateKey: string } {
  const plateKey = plateKeyOf(plate);
  const holder = ctx.find('vehicle', 'plateKey', plateKey).find((vehicle) => vehicle.id !== vehicleId);
  return holder
    ? reject('vehicle.plateTaken', '{plate} is already in the fleet', { plate: holder.plate })
    : { plate: plate.trim(), plateKey };
}

const yearDoubt = ({ today }: Context, year?: number | null): string | null =>
  year && year > Number(today.slice(0, 4)) + 1 ? t('The year {year} is still to come.', { year }) : null;

/**
 * Adds a vehicle. Plates are unique without case, spaces, dots or dashes.
 * @param odometerKm Stored as its first reading.
 */
export const createVehicle = command({
  act: phrase('register a vehicle'),
  roles: MANAGERS,
  payload: field.shape({
    ...vehicleFields,
    plate: vehicleFields.plate.required(),
    unitId: vehicleFields.unitId.required(),
    odometerKm: odometerField.nullable(),
  }),
  run(ctx, id, { plate, model, year = null, unitId, status = 'active', odometerKm = null, notes, extra }) {
    ctx.create('vehicle', id, {
      ...claimPlate(ctx, id, plate),
      model: model?.trim() ?? '',
      year,
      unitId,
      status,
      odometerKm: odometerKm ?? 0,
      notes: notes?.trim() || null,
      extra: withOwnValues(null, ownChanges(extra)),
      pastUnits: [],
      pastStatuses: null,
    });
    ctx.needOpenUnit(unitId);
    if (odometerKm === null) return;
    // As a reading, the starting figure bounds later ones, starts the first trip and can be voided.
    const reading = { targetId: id, value: odometerKm, note: coded('reading.starting', 'Starting odometer') };
    addReading(ctx, ctx.newId('odometerReading'), { targetType: 'vehicle', ...reading });
  },
  doubt: (ctx, _id, { year }) => yearDoubt(ctx, year),
});

/**
 * Changes a vehicle's details, but never its odometer. A new unit takes its plans and open orders along, and takes it
 * off its routes.
 */
export const updateVehicle = command({
  act: phrase('edit a vehicle'),
  roles: MANAGERS,
  payload: field.shape(vehicleFields),
  run(ctx, id, { plate, model, unitId, year, status, notes, extra }) {
    const vehicle = ctx.need('vehicle', id);
    const pastStatuses = [...(vehicle.pastStatuses ?? []), { status: vehicle.status, until: ctx.now }];
    const moved = unitId !== undefined && unitId !== vehicle.unitId;
    if (moved) ctx.needOpenUnit(unitId);
    ctx.update('vehicle', id, {
      year,
      ...(status && status !== vehicle.status && { status, pastStatuses }),
      ...(plate && claimPlate(ctx, id, plate)),
      ...(moved && { unitId, pastUnits: [...vehicle.pastUnits, { unitId: vehicle.unitId, until: ctx.now }] }),
      model: editedText(model),
      notes: notes === undefined ? undefined : notes?.trim() || null,
      extra: withOwnValues(vehicle.extra, ownChanges(extra)),
    });
  },
  doubt: (ctx, _id, { year }) => yearDoubt(ctx, year),
});

/** Deletes a vehicle, unless it has been driven or worked on, or a plan or route uses it. */
export const deleteVehicle = command({
  act: phrase('delete a vehicle'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const { plate } = ctx.need('vehicle', id);
    const readings = ctx.find('odometerReading', 'vehicleId', id);
    const work = [...ctx.find('workOrder', 'targetId', id), ...ctx.find('maintenanceRecord', 'targetId', id)];
    const plans = ctx.find('preventivePlan', 'targetId', id);
    const [route] = ctx.find('route', 'vehicleId', id);
    const runs = ctx.find('routeRun', 'vehicleId', id);
    if (readings.length > 1 || work.length + runs.length > 0)
      reject('vehicle.hasHistory', '{plate} has a history. Mark it inactive instead.', { plate });
    if (plans.length > 0) reject('vehicle.hasPlans', 'Delete the plans of {plate} first', { plate });
    if (route) reject('vehicle.onRoute', 'The route {name} uses {plate}', { name: route.name, plate });
    for (const reading of readings) ctx.remove('odometerReading', reading.id);
    ctx.remove('vehicle', id);
  },
});

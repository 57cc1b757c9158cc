import { command } from '../../commands/command';
import { phrase } from '../../language/message';
import { EVERYONE_BUT_VIEWERS, MAINTAINERS, MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { HIGHEST_READING } from './reading-fields';
import { correctReading, enterReading } from './reading-writes';
import { replacementDoubt, replaceMeter, voidOrUndo } from './replace-meter';

const confirmJump = field.flag('Confirmation');
const readAt = field.dateOrInstant('Date read').nullable();
const hours = field.decimal('Reading', 0, HIGHEST_READING).required();
const km = field.whole('Reading', 0, HIGHEST_READING).required();

export const meterCommands = {
  /**
   * Logs an hour meter's reading, which must lie between those before and after it. It can bring a service due.
   * @param readAt When it was read, if not at the op's `createdAt`.
   * @param confirmJump Needed for a jump of more hours than have passed since the last reading, plus 744.
   */
  'meterReading create': command({
    act: phrase('add an hour reading'),
    roles: EVERYONE_BUT_VIEWERS,
    payload: field.shape({
      equipmentId: field.id('Equipment').required(),
      hours,
      readAt,
      confirmJump,
    }),
    run(ctx, id, { equipmentId, hours, ...details }) {
      enterReading(ctx, id, { targetType: 'equipment', targetId: equipmentId, value: hours, ...details });
    },
  }),

  /**
   * Logs an odometer's reading, which must lie between those before and after it. It can bring a service due.
   * @param readAt When it was read, if not at the op's `createdAt`.
   * @param confirmJump Needed for a jump of over 2,000 km.
   */
  'odometerReading create': command({
    act: phrase('add an odometer reading'),
    roles: EVERYONE_BUT_VIEWERS,
    payload: field.shape({
      vehicleId: field.id('Vehicle').required(),
      km,
      readAt,
      confirmJump,
      lat: field.decimal('Latitude', -90, 90).nullable(),
      lng: field.decimal('Longitude', -180, 180).nullable(),
      note: field.text('Note', 300).nullable(),
    }),
    run(ctx, id, { vehicleId, km, ...details }) {
      enterReading(ctx, id, { targetType: 'vehicle', targetId: vehicleId, value: km, ...details });
    },
  }),

  /**
   * Corrects a reading, which keeps its date and must lie between its neighbours. Histories, plans and compliance
   * become what the right figure would have given.
   */
  'meterReading correct': command({
    act: phrase('correct an hour reading'),
    roles: MANAGERS,
    payload: field.shape({ hours, confirmJump }),
    run(ctx, id, { hours, confirmJump }) {
      const targetId = ctx.need('meterReading', id).equipmentId;
      correctReading(ctx, id, { targetType: 'equipment', targetId, value: hours, confirmJump });
    },
  }),

  /** Corrects a reading as `meterReading correct` does, and the run that it belongs to. */
  'odometerReading correct': command({
    act: phrase('correct an odometer reading'),
    roles: MANAGERS,
    payload: field.shape({ km, confirmJump }),
    run(ctx, id, { km, confirmJump }) {
      const targetId = ctx.need('odometerReading', id).vehicleId;
      correctReading(ctx, id, { targetType: 'vehicle', targetId, value: km, confirmJump });
    },
  }),

  /**
   * Removes a reading, which `/sync` then lists in `removed`. Plans and compliance go by the reading before it. Voiding
   * a new meter's first reading undoes the replacement.
   */
  'meterReading void': command({
    act: phrase('void an hour reading'),
    roles: MANAGERS,
    payload: field.nothing(),
    run: (ctx, id) =>
      voidOrUndo(ctx, { targetType: 'equipment', targetId: ctx.need('meterReading', id).equipmentId }, id),
  }),

  /** Removes a reading as `meterReading void` does. */
  'odometerReading void': command({
    act: phrase('void an odometer reading'),
    roles: MANAGERS,
    payload: field.nothing(),
    run: (ctx, id) =>
      voidOrUndo(ctx, { targetType: 'vehicle', targetId: ctx.need('odometerReading', id).vehicleId }, id),
  }),

  /**
   * Fits a new hour meter. Later readings are as the new one shows them, and plans count on. Voiding its first reading
   * undoes this.
   * @param finalHours The old meter's last figure.
   * @param hours The new meter's first.
   */
  'equipment replaceMeter': command({
    act: phrase('replace an hour meter'),
    roles: MAINTAINERS,
    payload: field.shape({
      finalHours: field.decimal('Last reading of the old meter', 0, HIGHEST_READING).required(),
      hours,
    }),
    run: (ctx, targetId, { finalHours, hours }) =>
      replaceMeter(ctx, { targetType: 'equipment', targetId }, { final: finalHours, start: hours }),
    doubt: (ctx, targetId, { finalHours }) => replacementDoubt(ctx, { targetType: 'equipment', targetId }, finalHours),
  }),

  /**
   * Fits a new odometer, as `equipment replaceMeter` does an hour meter.
   * @param finalKm The old odometer's last figure.
   * @param km The new odometer's first.
   */
  'vehicle replaceMeter': command({
    act: phrase('replace an odometer'),
    roles: MAINTAINERS,
    payload: field.shape({ finalKm: field.whole('Last reading of the old meter', 0, HIGHEST_READING).required(), km }),
    run: (ctx, targetId, { finalKm, km }) =>
      replaceMeter(ctx, { targetType: 'vehicle', targetId }, { final: finalKm, start: km }),
    doubt: (ctx, targetId, { finalKm }) => replacementDoubt(ctx, { targetType: 'vehicle', targetId }, finalKm),
  }),
};

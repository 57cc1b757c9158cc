import { command, type Reaction } from '../commands/command';
import { EVERYONE_BUT_VIEWERS, MANAGERS } from '../organisation/model';
import * as field from '../values/fields';
import { hoursField, kmField } from './reading-fields';
import { addReading, voidReading } from './reading-writes';
import { logServiceReading } from './service-reading';

const confirmJump = field.flag('Confirmation');

export const meterCommands = {
  'meterReading create': command({
    act: 'add an hour reading',
    roles: EVERYONE_BUT_VIEWERS,
    payload: field.shape({
      equipmentId: field.id('Equipment').required(),
      hours: hoursField('Reading').required(),
      confirmJump,
    }),
    run(ctx, id, { equipmentId, hours, confirmJump }) {
      ctx.need('equipment', equipmentId);
      addReading(ctx, id, { targetType: 'equipment', targetId: equipmentId, value: hours, confirmJump });
    },
  }),

  'odometerReading create': command({
    act: 'add an odometer reading',
    roles: EVERYONE_BUT_VIEWERS,
    payload: field.shape({
      vehicleId: field.id('Vehicle').required(),
      km: kmField('Reading').required(),
      confirmJump,
      lat: field.decimal('Latitude', -90, 90).nullable(),
      lng: field.decimal('Longitude', -180, 180).nullable(),
      note: field.text('Note', 300).nullable(),
    }),
    run(ctx, id, { vehicleId, km, ...details }) {
      ctx.need('vehicle', vehicleId);
      addReading(ctx, id, { targetType: 'vehicle', targetId: vehicleId, value: km, ...details });
    },
  }),

  'meterReading void': command({
    act: 'void an hour reading',
    roles: MANAGERS,
    payload: field.nothing(),
    run: (ctx, id) =>
      voidReading(ctx, { targetType: 'equipment', targetId: ctx.need('meterReading', id).equipmentId }, id),
  }),

  'odometerReading void': command({
    act: 'void an odometer reading',
    roles: MANAGERS,
    payload: field.nothing(),
    run: (ctx, id) =>
      voidReading(ctx, { targetType: 'vehicle', targetId: ctx.need('odometerReading', id).vehicleId }, id),
  }),
};

export const meterReactions: Reaction[] = [logServiceReading];

import { command } from '../commands/command';
import { conflict, reject } from '../commands/refusal';
import { MAINTAINERS } from '../organisation/model';
import { unitName, userName } from '../organisation/names';
import { longDate } from '../values/dates';
import * as field from '../values/fields';
import { dateIn } from '../values/zones';

export const moveAsset = command({
  act: 'move an asset',
  roles: MAINTAINERS,
  payload: field.shape({
    fromUnitId: field.id('Current unit').required(),
    toUnitId: field.id('Destination').required(),
    reason: field.filledText('Reason', 300).required(),
    afterMovementId: field.id('Last movement').nullable(),
    location: field.text('Room', 200).nullable(),
    movedAt: field.dateOrInstant('Date of the move').nullable(),
  }),
  run(ctx, id, { fromUnitId, toUnitId, reason, afterMovementId, location = null, movedAt: typedDate }) {
    const asset = ctx.need('asset', id);
    const last = ctx.get('assetMovement', asset.lastMovementId);
    const movementId = ctx.newId('assetMovement');
    const movedAt = ctx.pastInstant(typedDate, 'The date of a move');
    if (asset.status === 'disposed') reject("A disposed asset can't be moved");
    if (fromUnitId === toUnitId) reject(`The asset is already in ${unitName(ctx, toUnitId)}`);
    ctx.needOpenUnit(toUnitId);

    const missedAMove = afterMovementId !== undefined && afterMovementId !== asset.lastMovementId;
    if (asset.unitId !== fromUnitId || missedAMove) {
      const here = unitName(ctx, asset.unitId);
      const news = last ? `${userName(ctx, last.userId)} moved it to ${here}` : `It is in ${here}`;
      if (last && last.createdAt > ctx.now) conflict(`${news} after you made this move`);
      if (asset.unitId === toUnitId) conflict(`${news} already`);
      ctx.notice = `${news} first, so your move of ${asset.tag} starts from there`;
    }
    if (!ctx.worksIn(asset.unitId)) reject('Only the unit that holds an asset can move it');
    if (last && typedDate && movedAt < last.movedAt) {
      const { timeZone } = ctx.organisation;
      const lastDay = dateIn(last.movedAt, timeZone);
      if (dateIn(movedAt, timeZone) < lastDay) {
        reject(`A move can't be dated before the previous one, on ${longDate(lastDay)}`);
      }
    }

    ctx.create('assetMovement', movementId, {
      assetId: id,
      step: (last?.step ?? 0) + 1,
      fromUnitId: asset.unitId,
      toUnitId,
      fromLocation: asset.location,
      toLocation: location,
      reason: reason.trim(),
      userId: ctx.actor.id,
      movedAt: last && last.movedAt > movedAt ? last.movedAt : movedAt,
    });
    ctx.update('asset', id, { unitId: toUnitId, location, lastMovementId: movementId }, { action: 'move' });
  },
});

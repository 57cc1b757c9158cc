import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { refuseIfStatusChanged } from '../../commands/status-marks';
import { phrase, type Message } from '../../language/message';
import { citedReason } from '../../language/reasons';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { isManager } from '../work-orders/access';
import { recordStatusChange } from '../work-orders/order-writes';
import { dateIfPast, disposalObstacle, disposalTime, disposeOf, doubtDisposalDate, putBack } from './disposal';
import { ASSET_STATUSES, type Asset, type KeptStatus } from './model';
import { needHeldAsset } from './register-asset';
import { reasonCodeField, reasonGiven } from './system-reasons';

export function setStatus(ctx: Context, { id, status: from }: Asset, to: KeptStatus, reason?: string | Message): void {
  recordStatusChange(ctx, { parentType: 'asset', parentId: id, from, to, reason });
  ctx.update('asset', id, { status: to }, { action: 'status', cite: reason ? citedReason(reason) : undefined });
}

/** Changes the status from the one that the author saw. Disposal is for managers, needs a reason and can take a `date`. */
export const changeAssetStatus = command({
  act: phrase('change the status of an asset'),
  roles: MAINTAINERS,
  payload: field.shape({
    from: field.choice('Current status', ASSET_STATUSES).required(),
    to: field.choice('Status', ASSET_STATUSES).required(),
    reason: field.text('Reason', 300).nullable(),
    reasonCode: reasonCodeField,
    date: field.date('Date of disposal').nullable(),
  }),
  run(ctx, id, { from, to, reason: typed, reasonCode, date }) {
    const asset = needHeldAsset(ctx, id);
    const reason = (typed && reasonGiven(typed, reasonCode)) || undefined;
    if (asset.status !== from)
      conflict(
        'asset.statusKept',
        '{tag} is now {status, select, in_use {in use} storage {in storage} repair {in repair} other {disposed}}, so its status was kept',
        { tag: asset.tag, status: asset.status },
      );
    if (from === 'disposed') reject('disposal.stands', 'A disposal stands until a manager reverses it');
    if (from === to)
      reject(
        'asset.sameStatus',
        'The asset is already {status, select, in_use {in use} storage {in storage} repair {in repair} other {disposed}}',
        { status: to },
      );
    if (to !== 'disposed') {
      if (date) reject('disposal.dateOnly', 'Only a disposal takes a date');
      return setStatus(ctx, asset, to, reason);
    }
    if (!isManager(ctx.actor))
      reject('disposal.managersOnly', 'Only a manager or an administrator can dispose of an asset');
    if (!reason) reject('disposal.needsReason', 'Give a reason for the disposal');
    const obstacle = disposalObstacle(ctx, asset, ctx.organisation.timeZone, dateIfPast(date, ctx.today));
    if (obstacle) reject(obstacle);
    disposeOf(ctx, asset, { at: disposalTime(ctx, date), reason });
  },
  doubt: (ctx, id, { date }) => doubtDisposalDate([ctx.need('asset', id)], date),
});

/** Reverses a mistaken disposal, on a write-off or not. The asset is back on the books from today. */
export const reinstateAsset = command({
  act: phrase('reverse a disposal'),
  roles: MANAGERS,
  payload: field.shape({ reason: field.filledText('Reason', 300).required() }),
  run(ctx, id, { reason }) {
    const asset = ctx.need('asset', id);
    refuseIfStatusChanged(ctx, asset);
    putBack(ctx, asset, reason.trim());
    ctx.needOpenUnit(asset.unitId);
  },
});

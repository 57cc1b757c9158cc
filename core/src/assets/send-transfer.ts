import { command } from '../commands/command';
import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import { MAINTAINERS } from '../organisation/model';
import { unitName } from '../organisation/names';
import type { Reader } from '../records/types';
import * as field from '../values/fields';
import { counted } from '../values/text';
import { assetLabel } from './codes';
import { doubtMoveDate, doubtReturnDate } from './doubts';
import type { Asset, LeftOutLine } from './model';
import { moveFields } from './move-asset';
import { hasLeftOwnUnit, isOvertaken } from './move-races';
import { checkReturnDate, moveObstacle, writeMove } from './perform-move';

const MAX_TRANSFER_ASSETS = 10_000;

export const transferAssetIds = field.ids('Assets', MAX_TRANSFER_ASSETS).min(1, 'Choose at least one asset').required();

/** Either end may still be unchosen while a transfer is being filled. */
export interface TransferEnds {
  fromUnitId: string | null;
  toUnitId: string | null;
}

/** Why an asset can't go on a transfer, or null if it can. */
export function transferObstacle(db: Reader, asset: Asset, { fromUnitId, toUnitId }: TransferEnds): string | null {
  const elsewhere = fromUnitId !== null && asset.unitId !== fromUnitId;
  return (
    moveObstacle(db, asset, toUnitId) ??
    (elsewhere ? `The asset is in ${unitName(db, asset.unitId)}, not ${unitName(db, fromUnitId)}` : null)
  );
}

const OVERTAKEN = 'The asset was moved after this transfer was made';

function sortLoad(ctx: Context, assetIds: string[], ends: { fromUnitId: string; toUnitId: string }) {
  const load: Asset[] = [];
  const leftOut: LeftOutLine[] = [];
  for (const assetId of new Set(assetIds)) {
    const asset = ctx.get('asset', assetId);
    if (asset && ctx.sees('asset', asset)) {
      const reason = transferObstacle(ctx, asset, ends) ?? (isOvertaken(ctx, asset) ? OVERTAKEN : null);
      if (reason) leftOut.push({ assetId, label: assetLabel(asset), reason });
      else load.push(asset);
    } else if (asset && hasLeftOwnUnit(ctx, assetId, ends.fromUnitId)) {
      leftOut.push({
        assetId,
        label: assetLabel(asset),
        reason: `The asset has left ${unitName(ctx, ends.fromUnitId)}`,
      });
    } else {
      leftOut.push({ assetId, label: null, reason: 'Asset not found' });
    }
  }
  return { load, leftOut };
}

export const sendTransfer = command({
  act: 'send a transfer',
  roles: MAINTAINERS,
  payload: field.shape({ ...moveFields, assetIds: transferAssetIds, withReceipt: field.flag('With receipt') }),
  run(ctx, id, { fromUnitId, toUnitId, reason, assetIds, withReceipt = false, location, returnBy = null }) {
    if (fromUnitId === toUnitId) reject('A transfer must go to another unit');
    const { load, leftOut } = sortLoad(ctx, assetIds, { fromUnitId, toUnitId });
    const source = ctx.need('unit', fromUnitId);
    if (!ctx.worksIn(fromUnitId)) reject(`You don't work in ${source.name}`);
    ctx.needOpenUnit(toUnitId);
    if (returnBy) checkReturnDate(ctx, returnBy, ctx.now);
    if (load.length === 0) reject(`None of these assets can be sent. ${leftOut[0]?.reason}.`);

    const transfer = ctx.create('transfer', id, {
      number: ctx.nextNumber('transfer'),
      fromUnitId,
      toUnitId,
      reason: reason.trim(),
      location: location?.trim() || null,
      returnBy,
      withReceipt,
      status: withReceipt ? 'in_transit' : 'closed',
      lines: load.map(({ id: assetId, tag, name, serial, valueCents }) => ({ assetId, tag, name, serial, valueCents })),
      leftOut,
      answers: [],
      undone: [],
    });
    const cite = { transferNumber: transfer.number };
    for (const asset of load) {
      if (withReceipt) ctx.update('asset', asset.id, { transferId: id, transitToUnitId: toUnitId }, { cite });
      else writeMove(ctx, asset, { toUnitId, reason, location, returnBy, transfer });
    }
    if (leftOut.length > 0) {
      ctx.notice = `${counted(leftOut.length, 'asset')} could not be sent. The transfer lists the reasons.`;
    }
  },
  doubt: (ctx, _id, { assetIds, returnBy }) =>
    doubtMoveDate(
      ctx,
      assetIds.flatMap((assetId) => ctx.get('asset', assetId) ?? []),
    ) ?? doubtReturnDate(ctx, returnBy),
});

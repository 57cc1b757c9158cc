import { command } from '../commands/command';
import type { Context } from '../commands/context';
import { conflict, reject } from '../commands/refusal';
import { MAINTAINERS } from '../organisation/model';
import { unitName } from '../organisation/names';
import * as field from '../values/fields';
import { derivedId } from '../values/ids';
import { counted } from '../values/text';
import { assetLabel } from './codes';
import type { Asset, Transfer, TransitOutcome } from './model';
import { writeMove } from './perform-move';
import { transferAssetIds } from './send-transfer';
import { linesInTransit } from './transfers';

/** One notice stands for all of a transfer's refusals, and comes back if it was read before another. */
function tellSender(ctx: Context, { id, createdBy, fromUnitId, toUnitId }: Transfer, first: Asset): void {
  if (!ctx.onServer || createdBy === ctx.actor.id) return;
  const noticeId = derivedId('refusal', id);
  if (ctx.revive('moveNotice', noticeId, {})) return;
  const about = { assetId: first.id, label: assetLabel(first), fromUnitId, toUnitId, transferId: id };
  ctx.create('moveNotice', noticeId, { userId: createdBy, ...about });
}

/** Ends the transit of some of a transfer's assets. Those that someone else has settled are passed over. */
const answerTransfer = (verb: string, outcome: TransitOutcome, side: 'fromUnitId' | 'toUnitId') =>
  command({
    act: `${verb} a transfer`,
    roles: MAINTAINERS,
    payload: field.shape({ assetIds: transferAssetIds, note: field.text('Note', 300).nullable() }),
    run(ctx, id, { assetIds, note }) {
      const named = new Set(assetIds);
      for (const assetId of named) ctx.get('asset', assetId);
      const transfer = ctx.need('transfer', id);
      if (!ctx.worksIn(transfer[side])) reject(`Only ${unitName(ctx, transfer[side])} can ${verb} this transfer`);
      if (!transfer.lines.some(({ assetId }) => named.has(assetId))) reject('None of these assets is on this transfer');
      if (!transfer.withReceipt) reject('This transfer took effect when it was sent');
      const waiting = linesInTransit(transfer).map(({ assetId }) => assetId);
      const settled = waiting.filter((assetId) => named.has(assetId));
      if (settled.length === 0) conflict('These assets have already been received, refused or recalled');

      const { toUnitId, reason, location, returnBy } = transfer;
      const cite = { transferNumber: transfer.number, outcome };
      const assets = ctx.needAll('asset', settled);
      for (const asset of assets) {
        if (outcome === 'received') writeMove(ctx, asset, { toUnitId, reason, location, returnBy, transfer });
        else ctx.update('asset', asset.id, { transferId: null, transitToUnitId: null }, { cite });
      }
      if (outcome === 'received') ctx.needOpenUnit(toUnitId);
      if (outcome === 'refused') tellSender(ctx, transfer, assets[0] as Asset);
      const answer = { outcome, assetIds: settled, note: note?.trim() || null, userId: ctx.actor.id, at: ctx.now };
      ctx.update('transfer', id, {
        answers: [...transfer.answers, answer],
        status: settled.length === waiting.length ? 'closed' : 'in_transit',
      });
      if (settled.length < named.size) {
        ctx.notice = `${counted(named.size - settled.length, 'asset')} could not be ${outcome}: not in transit on this transfer`;
      }
    },
  });

export const receiveTransfer = answerTransfer('receive', 'received', 'toUnitId');
export const refuseTransfer = answerTransfer('refuse', 'refused', 'toUnitId');
export const recallTransfer = answerTransfer('recall', 'recalled', 'fromUnitId');

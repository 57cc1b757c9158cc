import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { MAINTAINERS } from '../../records/roles';
import * as field from '../../values/fields';
import { derivedId } from '../../values/ids';
import { unitName } from '../organisation/names';
import { assetLabel } from './codes';
import type { Asset, Transfer, TransitOutcome } from './model';
import { writeMove } from './perform-move';
import { transferAssetIds } from './send-transfer';
import { reasonGiven } from './system-reasons';
import { linesInTransit } from './transfers';

/** One notice stands for all of a transfer's refusals, and comes back if it was read before another. */
function tellSender(ctx: Context, { id, createdBy, fromUnitId, toUnitId }: Transfer, first: Asset): void {
  if (!ctx.onServer || createdBy === ctx.actor.id) return;
  const noticeId = derivedId('refusal', id);
  if (ctx.revive('moveNotice', noticeId, {})) return;
  const about = { assetId: first.id, label: assetLabel(first), fromUnitId, toUnitId, transferId: id };
  ctx.create('moveNotice', noticeId, { userId: createdBy, ...about });
}

/** The unit that may give each answer, and what the step is called. */
const ANSWERS = {
  received: { side: 'toUnitId', act: phrase('receive a transfer') },
  refused: { side: 'toUnitId', act: phrase('refuse a transfer') },
  recalled: { side: 'fromUnitId', act: phrase('recall a transfer') },
} as const;

/** Ends the transit of some of a transfer's assets. Those that someone else has answered are passed over. */
const answerTransfer = (outcome: TransitOutcome) =>
  command({
    act: ANSWERS[outcome].act,
    roles: MAINTAINERS,
    payload: field.shape({
      assetIds: transferAssetIds,
      note: field.text('Note', 300).nullable(),
      custodianId: field.id('Custodian').nullable(),
    }),
    run(ctx, id, { assetIds, note, ...chosen }) {
      const named = new Set(assetIds);
      for (const assetId of named) ctx.get('asset', assetId);
      const transfer = ctx.need('transfer', id);
      const unitId = transfer[ANSWERS[outcome].side];
      if (!ctx.worksIn(unitId)) {
        reject(
          'transfer.notYoursToAnswer',
          'Only {unit} can {outcome, select, received {receive} refused {refuse} other {recall}} this transfer',
          { unit: unitName(ctx, unitId), outcome },
        );
      }
      if (!transfer.lines.some(({ assetId }) => named.has(assetId)))
        reject('transfer.noneOnIt', 'None of these assets is on this transfer');
      if (!transfer.withReceipt) reject('transfer.hasNoReceipt', 'This transfer took effect when it was sent');
      const waiting = linesInTransit(transfer).map(({ assetId }) => assetId);
      const answered = waiting.filter((assetId) => named.has(assetId));
      if (answered.length === 0)
        conflict('transfer.alreadyAnswered', 'These assets have already been received, refused or recalled');

      const { toUnitId, location, returnBy } = transfer;
      // Whoever receives may name another custodian than the sender did, or none.
      const { custodianId = transfer.custodianId } = chosen;
      const reason = reasonGiven(transfer.reason, transfer.reasonCode ?? undefined);
      const cite = { transferNumber: transfer.number, outcome };
      const assets = ctx.needAll('asset', answered);
      for (const asset of assets) {
        if (outcome === 'received')
          writeMove(ctx, asset, { toUnitId, reason, location, custodianId, returnBy, transfer, received: true });
        else ctx.update('asset', asset.id, { transferId: null, transitToUnitId: null }, { cite });
      }
      if (outcome === 'received') ctx.needOpenUnit(toUnitId);
      if (outcome === 'refused') tellSender(ctx, transfer, assets[0] as Asset);
      const answer = { outcome, assetIds: answered, note: note?.trim() || null, userId: ctx.actor.id, at: ctx.now };
      ctx.update('transfer', id, {
        answers: [...transfer.answers, answer],
        status: answered.length === waiting.length ? 'closed' : 'in_transit',
      });
      if (answered.length < named.size) {
        ctx.notice = coded(
          'transfer.partlyAnswered',
          '{count, plural, one {# asset} other {# assets}} could not be {outcome, select, received {received} refused {refused} other {recalled}}: not in transit on this transfer',
          { count: named.size - answered.length, outcome },
        );
      }
    },
  });

/**
 * For the destination: moves in some or all of the assets in transit, dated at the receipt. Those that are no longer in
 * transit are passed over with a `notice`; if none is left, the answer is `conflict`.
 * @param custodianId Who answers for them, in place of whoever the sender named. Null is the unit's head.
 */
export const receiveTransfer = answerTransfer('received');
/**
 * For the destination: leaves assets in transit with the sender, who gets a `moveNotice`. Those that are no longer in
 * transit are passed over with a `notice`; if none is left, the answer is `conflict`.
 */
export const refuseTransfer = answerTransfer('refused');
/**
 * For the sending unit: takes back assets in transit. Those that are no longer in transit are passed over with a
 * `notice`; if none is left, the answer is `conflict`.
 */
export const recallTransfer = answerTransfer('recalled');

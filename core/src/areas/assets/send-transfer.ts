import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase, type Message } from '../../language/message';
import { storedReason } from '../../language/reasons';
import { recordNotFound } from '../../records/entity-names';
import { MAINTAINERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import type { CalendarDate } from '../../values/dates';
import * as field from '../../values/fields';
import { stillServing } from '../custody/chains';
import { unitName } from '../organisation/names';
import { spellRoom } from '../rooms/spelling';
import { assetLabel } from './codes';
import { doubtMoveDate, doubtReturnDate } from './doubts';
import type { Asset, LeftOutLine } from './model';
import { moveFields } from './move-asset';
import { hasLeftOwnUnit, isOvertaken } from './move-races';
import { checkMoveRules } from './move-rules';
import { checkReturnDate, moveObstacle, writeMove } from './perform-move';
import { reasonGiven } from './system-reasons';

const MAX_TRANSFER_ASSETS = 10_000;

export const transferAssetIds = field
  .ids('Assets', MAX_TRANSFER_ASSETS)
  .min(1, coded('transfer.empty', 'Choose at least one asset'))
  .required();

/** Either end may still be unchosen while a transfer is being filled. */
export interface TransferEnds {
  fromUnitId: string | null;
  toUnitId: string | null;
}

/** Why an asset can't go on a transfer, or null if it can. */
export function transferObstacle(db: Reader, asset: Asset, { fromUnitId, toUnitId }: TransferEnds): Message | null {
  const elsewhere = fromUnitId !== null && asset.unitId !== fromUnitId;
  return (
    moveObstacle(db, asset, toUnitId) ??
    (elsewhere
      ? coded('asset.elsewhere', 'The asset is in {unit}, not {source}', {
          unit: unitName(db, asset.unitId),
          source: unitName(db, fromUnitId),
        })
      : null)
  );
}

const OVERTAKEN = coded('transfer.lineOvertaken', 'The asset was moved after this transfer was made');

type Departure = TransferEnds & { fromUnitId: string };

function sortLoad(ctx: Context, assetIds: string[], ends: Departure) {
  const load: Asset[] = [];
  const leftOut: (Omit<LeftOutLine, 'reason'> & { reason: Message })[] = [];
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
        reason: coded('asset.hasLeft', 'The asset has left {unit}', { unit: unitName(ctx, ends.fromUnitId) }),
      });
    } else {
      leftOut.push({ assetId, label: null, reason: recordNotFound('asset') });
    }
  }
  return { load, leftOut };
}

/** The assets that can go, for a transfer or a request for one. It refuses the op if none can. */
export function prepareLoad(ctx: Context, assetIds: string[], ends: Departure, returnBy?: CalendarDate | null) {
  const { fromUnitId, toUnitId } = ends;
  if (fromUnitId === toUnitId) reject('transfer.sameUnit', 'A transfer must go to another unit');
  const { load, leftOut } = sortLoad(ctx, assetIds, ends);
  const source = ctx.need('unit', fromUnitId);
  if (!ctx.worksIn(fromUnitId)) reject('unit.notYours', "You don't work in {unit}", { unit: source.name });
  if (toUnitId) ctx.needOpenUnit(toUnitId);
  if (returnBy) checkReturnDate(ctx, returnBy, ctx.now);
  if (load.length === 0 && leftOut[0])
    reject('transfer.nothingSent', 'None of these assets can be sent. {reason}.', { reason: leftOut[0].reason });
  const lines = load.map(({ id: assetId, tag, name, serial, valueCents }) => ({
    assetId,
    tag,
    name,
    serial,
    valueCents,
  }));
  return { load, lines, leftOut };
}

/**
 * Sends assets from one unit to another under one number. `withReceipt` keeps them in transit until they are received,
 * and is on by default where the organisation's moves need a receipt. `movedAt` counts only without one. Assets that
 * can't go are listed in the transfer's `leftOut`, and the rest still go.
 * @param returnBy Makes the transfer a loan.
 */
export const sendTransfer = command({
  act: phrase('send a transfer'),
  roles: MAINTAINERS,
  payload: field.shape({
    ...moveFields,
    assetIds: transferAssetIds,
    withReceipt: field.flag('With receipt'),
    keepRooms: field.flag('Keep the rooms'),
  }),
  run(ctx, id, { fromUnitId, toUnitId, assetIds, location, returnBy = null, keepRooms = false, ...typed }) {
    const reason = reasonGiven(typed.reason, typed.reasonCode);
    const custodianId = stillServing(ctx, typed.custodianId);
    const { load, lines, leftOut } = prepareLoad(ctx, assetIds, { fromUnitId, toUnitId }, returnBy);
    const withReceipt = typed.withReceipt ?? ctx.organisation.movesNeedReceipt;
    checkMoveRules(ctx, { withReceipt });
    const room = spellRoom(ctx, toUnitId, location);

    const transfer = ctx.create('transfer', id, {
      number: ctx.nextNumber('transfer'),
      fromUnitId,
      toUnitId,
      ...storedReason(reason),
      location: room,
      keepRooms,
      custodianId,
      returnBy,
      withReceipt,
      status: withReceipt ? 'in_transit' : 'closed',
      lines,
      leftOut: leftOut.map((line) => ({ ...line, ...storedReason(line.reason) })),
      answers: [],
      undone: [],
    });
    const cite = { transferNumber: transfer.number };
    for (const asset of load) {
      if (withReceipt) ctx.update('asset', asset.id, { transferId: id, transitToUnitId: toUnitId }, { cite });
      else
        writeMove(ctx, asset, { toUnitId, reason, location, custodianId, returnBy, movedAt: typed.movedAt, transfer });
    }
    if (leftOut.length > 0) {
      ctx.notice = coded(
        'transfer.partlySent',
        '{count, plural, one {# asset} other {# assets}} could not be sent. The transfer lists the reasons.',
        { count: leftOut.length },
      );
    }
  },
  doubt: (ctx, _id, { assetIds, returnBy, movedAt }) =>
    doubtMoveDate(
      ctx,
      assetIds.flatMap((assetId) => ctx.get('asset', assetId) ?? []),
      movedAt,
    ) ?? doubtReturnDate(ctx, returnBy),
});

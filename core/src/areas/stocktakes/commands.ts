import { command, reaction, type Reaction } from '../../commands/command';
import { conflict, reject } from '../../commands/refusal';
import { coded, phrase, type Message } from '../../language/message';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { derivedId } from '../../values/ids';
import { performMove } from '../assets/perform-move';
import { moveBehind } from '../assets/undoing';
import { unitName } from '../organisation/names';
import { campaignCommands } from './campaigns';
import { correctionObstacle, countIdFor, findingsOf, NO_CORRECTION } from './findings';
import type { StocktakeLine } from './model';
import { correctedAssetIds, correctRooms } from './room-corrections';
import { scanCodes, takeBackScan, writeLine } from './scan';
import { sendCorrections, type Correction } from './send-corrections';
import { foundByMoving, reportFound, stampFindings, withdrawMissing } from './stamps';

/** Starts a count of a unit. Without `orJoin`, it conflicts if the unit has an open count under another id. */
const startCount = command({
  act: phrase('start a count'),
  roles: MAINTAINERS,
  payload: field.shape({ unitId: field.id('Unit').required(), orJoin: field.flag('Join the open count') }),
  run(ctx, id, { unitId, orJoin }) {
    const unit = ctx.needOwnUnit(unitId);
    const same = ctx.source.get('stocktake', id);
    if (same && same.unitId !== unitId) reject('stocktake.ofAnotherUnit', 'Count already exists');
    const joined = ctx.get('stocktake', id);
    const hadEnded = !!joined?.closedAt && joined.closedAt < ctx.now;
    const isUnderWay = ctx.find('stocktake', 'unitId', unitId).some(({ status }) => status === 'open');
    // Someone else started first, and this person's scans join theirs.
    if ((joined && !hadEnded) || (orJoin && isUnderWay)) return;
    if (hadEnded && !orJoin) conflict('stocktake.hasEnded', 'This count has been closed');
    if (isUnderWay) conflict('stocktake.underWay', '{unit} is being counted already', { unit: unit.name });
    const freeId = hadEnded ? countIdFor(ctx, unitId) : id;
    const start = {
      status: 'open',
      startedAt: ctx.now,
      startedBy: ctx.actor.id,
      closedAt: null,
      closedBy: null,
    } as const;
    if (ctx.revive('stocktake', freeId, start)) return;
    ctx.create('stocktake', freeId, { ...start, unitId, number: ctx.nextNumber('stocktake') });
  },
});

/**
 * Fixes a count's result. What was scanned gets `lastSeenAt` and any condition that was noted, and what was not gets
 * `missingSince`.
 */
const closeCount = command({
  act: phrase('close a count'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const count = ctx.need('stocktake', id);
    if (count.status === 'closed') conflict('stocktake.closedAlready', 'This count is closed already');
    const superseded = new Set(ctx.find('stocktakeLine', 'stocktakeId', id).map((line) => line.id));
    const findings = findingsOf(ctx, count);
    for (const { id: findingId, ...finding } of findings) {
      const lineId = superseded.delete(findingId) ? findingId : derivedId(id, 'asset', findingId);
      writeLine(ctx, lineId, { ...finding, stocktakeId: id });
    }
    for (const lineId of superseded) ctx.remove('stocktakeLine', lineId);
    const closing = { status: 'closed', closedAt: ctx.now, closedBy: ctx.actor.id } as const;
    stampFindings(ctx, ctx.update('stocktake', id, closing, { action: 'status' }), findings);
  },
});

/** Moves up to 10,000 misplaced assets to the unit whose closed count scanned them, and to `custodianId`. */
const acceptCorrections = command({
  act: phrase("accept a count's corrections"),
  roles: MANAGERS,
  payload: field.shape({ assetIds: correctedAssetIds, custodianId: field.id('Custodian').nullable() }),
  run(ctx, id, { assetIds, custodianId }) {
    const count = ctx.need('stocktake', id);
    if (count.status === 'open') reject('stocktake.stillOpen', 'Close the count first');
    const lines = new Map(ctx.find('stocktakeLine', 'stocktakeId', id).map((line) => [line.assetId, line]));
    const chosen = [...new Set(assetIds)].map((assetId): StocktakeLine => lines.get(assetId) ?? reject(NO_CORRECTION));
    const place = { number: count.number ?? 0, unit: unitName(ctx, count.unitId) };
    const reason = coded('reason.foundInCount', 'Found in count #{number} of {unit}', place);
    const leftOut: Message[] = [];
    const toSend: Correction[] = [];
    for (const line of chosen) {
      const asset = ctx.get('asset', line.assetId);
      const obstacle = correctionObstacle(ctx, count, line);
      if (obstacle || !asset) {
        leftOut.push(
          coded('stocktake.notCorrected', '{tag}: {obstacle}', {
            tag: line.tag ?? '',
            obstacle: obstacle ?? NO_CORRECTION,
          }),
        );
        continue;
      }
      if (ctx.organisation.movesNeedReceipt) {
        toSend.push({ assetId: asset.id, fromUnitId: asset.unitId, location: line.location });
        continue;
      }
      const movement = performMove(ctx, asset, {
        toUnitId: count.unitId,
        location: line.location,
        custodianId,
        reason,
        stocktakeId: id,
      });
      ctx.update('stocktakeLine', line.id, { movementId: movement.id });
    }
    sendCorrections(ctx, count.unitId, toSend, custodianId);
    if (leftOut.length === 0) return;
    const why = leftOut
      .slice(0, 5)
      .reduce((first, next) => coded('sentences.joined', '{first}. {next}', { first, next }));
    if (leftOut.length === chosen.length) conflict(why);
    ctx.notice = coded(
      'stocktake.partlyCorrected',
      '{count, plural, one {# asset was} other {# assets were}} not moved. {why}',
      { count: leftOut.length, why },
    );
  },
});

/** Deletes a count that no move cites. What it alone held to be missing is so no longer. */
const deleteCount = command({
  act: phrase('delete a count'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const count = ctx.need('stocktake', id);
    const lines = ctx.find('stocktakeLine', 'stocktakeId', id);
    if (lines.some(({ movementId }) => movementId))
      reject('stocktake.cited', "Moves cite this count, so it can't be deleted");
    withdrawMissing(ctx, count, lines);
    for (const line of lines) ctx.remove('stocktakeLine', line.id);
    ctx.remove('stocktake', id);
  },
});

export const stocktakeCommands = {
  'stocktake create': startCount,
  'stocktake scan': scanCodes,
  'stocktake unscan': takeBackScan,
  'stocktake close': closeCount,
  'stocktake accept': acceptCorrections,
  'stocktake correctRooms': correctRooms,
  'stocktake delete': deleteCount,
  'asset found': reportFound,
  ...campaignCommands,
};

const lineFollowsUndo = reaction('assetMovement', (ctx, movement) => {
  if (!movement.reversesId) return;
  const { original, undone } = moveBehind(ctx, movement);
  if (!original.stocktakeId) return;
  const line = ctx.find('stocktakeLine', 'assetId', movement.assetId).find((each) => each.movementId === original.id);
  if (line) ctx.update('stocktakeLine', line.id, { undoneAt: undone ? movement.movedAt : null });
});

export const stocktakeReactions: Reaction[] = [lineFollowsUndo, foundByMoving];

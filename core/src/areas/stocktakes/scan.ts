import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { MAINTAINERS, seesEveryUnit } from '../../records/roles';
import type { Fields } from '../../records/types';
import * as field from '../../values/fields';
import { assetByCode } from '../assets/codes';
import { CONDITIONS } from '../assets/model';
import { roomMeant, roomName, tidyRoom } from '../rooms/spelling';
import { isManager } from '../work-orders/access';
import { countedUnitId, countsNewestFirst, listingOf, NOT_LISTED, outcomeOfSighting, scannedLineId } from './findings';
import type { Stocktake, StocktakeLine } from './model';
import { stampFindings } from './stamps';

const LONGEST_CODE = 300;
export const MOST_CODES_AT_ONCE = 2000;

/** A line's id follows from what it is about, so one that was removed comes back under it. */
export function writeLine(ctx: Context, id: string, fields: Fields<'stocktakeLine'>): StocktakeLine {
  return ctx.revive('stocktakeLine', id, fields) ?? ctx.create('stocktakeLine', id, fields);
}

function classified(ctx: Context, count: Stocktake, code: string, earlier: StocktakeLine | undefined) {
  const asset = assetByCode(ctx, code);
  if (asset) return { ...listingOf(asset, count), outcome: outcomeOfSighting(ctx, count, asset, ctx.now) };
  const knowsEveryAsset = ctx.onServer || seesEveryUnit(ctx.actor.role);
  if (knowsEveryAsset) return { ...NOT_LISTED, outcome: 'unknown' as const };
  if (!earlier || earlier.outcome === 'found') return { ...NOT_LISTED, outcome: 'unchecked' as const };
  const { assetId, tag, name, listedUnitId, outcome } = earlier;
  return { ...NOT_LISTED, assetId, tag, name, listedUnitId, outcome };
}

/**
 * The count that takes what is scanned now. That is the one named, also if it has been closed since. If it had
 * ended already, or was deleted, it is the unit's count that was open then or has been opened since.
 */
function countTaking(ctx: Context, id: string, unitId: string | null | undefined): Stocktake {
  const takes = ({ closedAt }: Stocktake) => !closedAt || closedAt >= ctx.now;
  const named = ctx.get('stocktake', id) && ctx.need('stocktake', id);
  if (named && takes(named)) return named;
  const itsUnitId = countedUnitId(ctx.source, id) ?? unitId;
  if (!itsUnitId || !ctx.worksIn(itsUnitId)) return ctx.need('stocktake', id);
  return (
    countsNewestFirst(ctx.find('stocktake', 'unitId', itsUnitId)).findLast(takes) ??
    conflict(
      named
        ? coded('stocktake.closedBeforeScan', 'This count was closed before you scanned')
        : coded('stocktake.deleted', 'This count has been deleted'),
    )
  );
}

/**
 * Counts up to 2,000 codes as seen now, in the room `location` and in this `condition`, if those are given. To note a
 * condition afterwards, scan the code again. `unitId` finds the count after `orJoin`.
 */
export const scanCodes = command({
  act: phrase('scan in a count'),
  roles: MAINTAINERS,
  payload: field.shape({
    codes: field
      .list('Codes', field.filledText('A code', LONGEST_CODE).required(), MOST_CODES_AT_ONCE)
      .min(1, coded('stocktake.noCodes', 'Scan at least one code'))
      .required(),
    location: roomName.nullable(),
    condition: field.choice('Condition', CONDITIONS).nullable(),
    unitId: field.id('Unit').nullable(),
  }),
  run(ctx, namedId, { codes, location, condition, unitId }) {
    const count = countTaking(ctx, namedId, unitId);
    const { id } = count;
    const finalLines = count.closedAt ? ctx.find('stocktakeLine', 'stocktakeId', id) : [];
    const finalByAsset = new Map(finalLines.map((line) => [line.assetId, line]));
    const room = location && (roomMeant(ctx, count.unitId, location, ctx.now)?.name ?? tidyRoom(location));
    const written: StocktakeLine[] = [];

    for (const code of codes) {
      const lineId = scannedLineId(id, code);
      const earlier = ctx.get('stocktakeLine', lineId);
      const result = classified(ctx, count, code, earlier);
      const final = result.assetId ? finalByAsset.get(result.assetId) : undefined;
      const standing = final?.seenAt ? final : earlier?.seenAt && earlier.seenAt >= ctx.now && earlier;
      if (standing) {
        const isNews = condition && (!standing.condition || (standing.seenAt ?? '') <= ctx.now);
        if (isNews) written.push(ctx.update('stocktakeLine', standing.id, { condition }));
        continue;
      }
      if (final) ctx.remove('stocktakeLine', final.id);
      const line = writeLine(ctx, lineId, {
        ...result,
        // The closing listed it as this unit's, wherever it has gone since.
        ...(final && { outcome: 'found' }),
        stocktakeId: id,
        code: code.trim(),
        seenAt: ctx.now,
        seenBy: ctx.actor.id,
        location: room || (earlier?.location ?? null),
        condition: condition ?? earlier?.condition ?? null,
        movementId: null,
        undoneAt: null,
      });
      if (count.closedAt) finalByAsset.set(line.assetId, line);
      written.push(line);
    }
    if (count.closedAt) stampFindings(ctx, count, written);
  },
});

/** Takes a code out of an open count. Only a manager can take back someone else's scan. */
export const takeBackScan = command({
  act: phrase('take back a scan'),
  roles: MAINTAINERS,
  payload: field.shape({
    code: field.filledText('Code', LONGEST_CODE).required(),
    unitId: field.id('Unit').nullable(),
  }),
  run(ctx, namedId, { code, unitId }) {
    const { id, status } = countTaking(ctx, namedId, unitId);
    if (status === 'closed') conflict('stocktake.closed', 'This count is closed');
    const line =
      ctx.get('stocktakeLine', scannedLineId(id, code)) ??
      conflict('stocktake.codeNotIn', 'That code is not in this count');
    const lines = line.assetId ? ctx.find('stocktakeLine', 'assetId', line.assetId) : [line];
    for (const { id: lineId, seenBy } of lines.filter(({ stocktakeId }) => stocktakeId === id)) {
      if (seenBy !== ctx.actor.id && !isManager(ctx.actor)) {
        reject('stocktake.notYourScan', "Only a manager can take back someone else's scan");
      }
      ctx.remove('stocktakeLine', lineId);
    }
  },
});

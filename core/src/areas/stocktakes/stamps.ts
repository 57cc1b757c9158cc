import { command, reaction } from '../../commands/command';
import type { Context } from '../../commands/context';
import { phrase } from '../../language/message';
import { MAINTAINERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import * as field from '../../values/fields';
import type { Asset } from '../assets/model';
import { conflictIfMovedAway } from '../assets/move-races';
import { needHeldAsset } from '../assets/register-asset';
import { isPartOf } from './campaigns';
import { changedPlaceSince, countsNewestFirst } from './findings';
import type { Finding, Stocktake } from './model';

const closedCountsOf = (db: Reader, unitId: string): Stocktake[] =>
  countsNewestFirst(db.find('stocktake', 'unitId', unitId).filter(({ closedAt }) => closedAt));

/** From when on a sighting in another unit explains why this count missed an asset: its start, or its campaign's. */
function searchStart(db: Reader, count: Stocktake): Instant {
  const [campaignStart = count.startedAt] = db
    .all('campaign')
    .flatMap((campaign) => (isPartOf(campaign, count) ? campaign.startedAt : []))
    .sort();
  // What the unit's own last count saw is no excuse.
  const lastEnd = closedCountsOf(db, count.unitId).find(({ startedAt }) => startedAt < count.startedAt)?.closedAt ?? '';
  const start = lastEnd > campaignStart ? lastEnd : campaignStart;
  return start < count.startedAt ? start : count.startedAt;
}

const explains = (db: Reader, asset: Asset, seenAt: Instant | null, since: Instant): boolean =>
  seenAt !== null && seenAt >= since && !changedPlaceSince(db, asset, seenAt);

/** Sightings may arrive in any order, and one from before the asset went missing proves nothing. */
function markSeen(ctx: Context, asset: Asset, seenAt: Instant, condition: Finding['condition']): void {
  const missedBy = asset.missingSince ? closedCountsOf(ctx, asset.unitId)[0] : undefined;
  const isFound = !missedBy || explains(ctx, asset, seenAt, searchStart(ctx, missedBy));
  const isLatest = seenAt >= (asset.lastSeenAt ?? '');
  ctx.update('asset', asset.id, {
    missingSince: isFound ? null : undefined,
    ...(isLatest && { lastSeenAt: seenAt, condition: condition ?? undefined }),
  });
}

/** Leaves on the register what a closed count has learnt. */
export function stampFindings(ctx: Context, count: Stocktake, findings: readonly Finding[]): void {
  let since: Instant | undefined;
  for (const { assetId, seenAt, outcome, condition } of findings) {
    const asset = ctx.get('asset', assetId);
    if (asset && seenAt) markSeen(ctx, asset, seenAt, condition);
    if (!asset || outcome !== 'missing' || asset.missingSince) continue;
    if (!explains(ctx, asset, asset.lastSeenAt, (since ??= searchStart(ctx, count))))
      ctx.update('asset', asset.id, { missingSince: count.closedAt });
  }
}

/** What only a deleted count held to be missing is so no longer. */
export function withdrawMissing(ctx: Context, count: Stocktake, findings: readonly Finding[]): void {
  const { closedAt } = count;
  if (!closedAt) return;
  for (const { assetId, outcome } of findings) {
    const asset = outcome === 'missing' ? ctx.get('asset', assetId) : undefined;
    if (asset?.missingSince !== closedAt) continue;
    const missedAgainAt = ctx
      .find('stocktakeLine', 'assetId', asset.id)
      .flatMap((line) => (line.outcome === 'missing' && ctx.get('stocktake', line.stocktakeId)?.closedAt) || [])
      .sort()
      .find((at) => at > closedAt);
    ctx.update('asset', asset.id, { missingSince: missedAgainAt ?? null });
  }
}

/** Says that an asset has been seen just now, so that it no longer shows as missing. */
export const reportFound = command({
  act: phrase('report an asset as found'),
  roles: MAINTAINERS,
  payload: field.nothing(),
  run(ctx, id) {
    conflictIfMovedAway(ctx, id, 'edit');
    markSeen(ctx, needHeldAsset(ctx, id), ctx.now, null);
  },
});

/** Whoever moves one asset, or receives it, has it before them. Undoing a move or moving a whole list is only paperwork. */
export const foundByMoving = reaction('assetMovement', (ctx, { assetId, reversesId, transferId }) => {
  if (reversesId || !ctx.get('asset', assetId)?.missingSince) return;
  const transfer = ctx.get('transfer', transferId);
  if (!transfer || transfer.withReceipt || transfer.lines.length === 1)
    ctx.update('asset', assetId, { missingSince: null });
});

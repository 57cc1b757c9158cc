import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, type Message } from '../../language/message';
import { recordNotFound } from '../../records/entity-names';
import * as field from '../../values/fields';
import type { Asset } from './model';

export const MAX_ASSETS_AT_ONCE = 10_000;

export const assetIdsField = field
  .ids('Assets', MAX_ASSETS_AT_ONCE)
  .min(1, coded('transfer.empty', 'Choose at least one asset'))
  .required();

/** An asset that an op on many passed over. It is missing if the author can't see it. */
export interface PassedOver {
  assetId: string;
  asset?: Asset;
  reason: Message;
}

const MOST_NAMED = 5;

/**
 * Splits the assets of an op into those that it can change and the rest, since a batch made offline must not be lost
 * for the sake of one. The author is told of the rest. If there are only those, the op is refused.
 */
export function sortOut(ctx: Context, assetIds: readonly string[], obstacleOf: (asset: Asset) => Message | null) {
  const taken: Asset[] = [];
  const leftOut: PassedOver[] = [];
  for (const assetId of new Set(assetIds)) {
    const stored = ctx.get('asset', assetId);
    const asset = stored && ctx.sees('asset', stored) ? stored : undefined;
    const reason = asset ? obstacleOf(asset) : recordNotFound('asset');
    if (reason) leftOut.push({ assetId, asset, reason });
    else if (asset) taken.push(asset);
  }
  const [first] = leftOut;
  if (!first) return { taken, leftOut };
  if (taken.length === 0) reject(first.reason);
  const alike = leftOut.filter(({ reason }) => reason.code === first.reason.code);
  const tags = alike.slice(0, MOST_NAMED).flatMap(({ asset }) => asset?.tag ?? []);
  const { reason } = first;
  ctx.notice = coded('batch.leftOut', '{count, plural, one {# asset was} other {# assets were}} left out. {why}', {
    count: leftOut.length,
    why: tags.length > 0 ? coded('batch.why', '{tags}: {reason}', { tags: tags.join(', '), reason }) : reason,
  });
  return { taken, leftOut };
}

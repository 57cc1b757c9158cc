import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { coded, phrase, type Message } from '../../language/message';
import { MAINTAINERS } from '../../records/roles';
import * as field from '../../values/fields';
import { unitName } from '../organisation/names';
import { setStatus } from './asset-status';
import { assetIdsField, sortOut } from './batches';
import { doubtAcquisition } from './doubts';
import { KEPT_STATUSES, type Asset } from './model';
import { assetDetails, editAssets, NOT_YOURS_TO_CHANGE } from './register-asset';

interface Expected {
  fromUnitId?: string;
  fromStatus?: string;
  status?: string;
}

function editObstacle(ctx: Context, asset: Asset, { fromUnitId, fromStatus, status }: Expected): Message | null {
  if (!ctx.worksIn(asset.unitId)) return NOT_YOURS_TO_CHANGE;
  if (fromUnitId && asset.unitId !== fromUnitId)
    return coded('asset.hasLeft', 'The asset has left {unit}', { unit: unitName(ctx, fromUnitId) });
  if (status && asset.status === 'disposed') return coded('disposal.already', 'The asset has been disposed of already');
  return fromStatus && asset.status !== fromStatus && asset.status !== status
    ? coded('asset.statusChanged', 'Its status was changed meanwhile, and was kept')
    : null;
}

/**
 * Gives up to 10,000 assets the same values, in any field but the tag. Those that are no longer in `fromUnitId` or
 * `fromStatus` are left out. The op's own id is that of any of them.
 */
export const updateAssets = command({
  act: phrase('edit assets'),
  roles: MAINTAINERS,
  payload: field.shape({
    assetIds: assetIdsField,
    ...assetDetails,
    status: field.choice('Status', KEPT_STATUSES),
    fromUnitId: field.id('Source unit'),
    fromStatus: field.choice('Current status', KEPT_STATUSES),
  }),
  run(ctx, _id, { assetIds, status, fromUnitId, fromStatus, ...changes }) {
    const { taken } = sortOut(ctx, assetIds, (asset) => editObstacle(ctx, asset, { fromUnitId, fromStatus, status }));
    editAssets(ctx, taken, changes);
    for (const asset of taken) if (status && asset.status !== status) setStatus(ctx, asset, status);
  },
  doubt: (ctx, _id, { assetIds, acquiredAt }) =>
    assetIds.reduce<string | null>((doubt, id) => doubt ?? doubtAcquisition(ctx, id, acquiredAt), null),
});

import { command } from '../../commands/command';
import { reject } from '../../commands/refusal';
import { coded, phrase, type Message } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import * as field from '../../values/fields';
import { assetIdsField, sortOut } from './batches';
import type { Asset } from './model';

/** Makes a test that says why an asset can't be deleted, or null. It reads each unit's transfers once. */
export function deletionObstacles(db: Reader): (asset: Asset) => Message | null {
  const sentByUnit = new Map<string, Set<string>>();
  const wasSent = ({ id, unitId }: Asset): boolean => {
    const sent =
      sentByUnit.get(unitId) ??
      new Set(db.find('transfer', 'fromUnitId', unitId).flatMap(({ lines }) => lines.map(({ assetId }) => assetId)));
    sentByUnit.set(unitId, sent);
    return sent.has(id);
  };
  return (asset) => {
    const { id } = asset;
    // All are asked for before any is judged, so that the server loads them together.
    const [equipment, plans, ...traces] = [
      db.find('equipment', 'assetId', id),
      db.find('preventivePlan', 'targetId', id),
      db.find('statusChange', 'parentId', id),
      db.find('custodyChange', 'assetId', id),
      db.find('workOrder', 'targetId', id),
      db.find('maintenanceRecord', 'targetId', id),
    ].map(({ length }) => length > 0);
    if (wasSent(asset) || asset.lastMovementId !== null || traces.includes(true))
      return coded('asset.hasHistory', 'An asset with history can only be disposed of');
    if (equipment) return coded('asset.hasEquipment', 'Delete or unlink its equipment first');
    return plans ? coded('asset.hasPlans', 'Delete its preventive plans first') : null;
  };
}

/** Deletes an asset that was entered by mistake. One with history can only be disposed of. */
export const deleteAsset = command({
  act: phrase('delete an asset'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const obstacle = deletionObstacles(ctx)(ctx.need('asset', id));
    if (obstacle) reject(obstacle);
    ctx.remove('asset', id);
  },
});

/** Deletes up to 10,000 assets, and leaves out those that can't go. The op's own id is that of any of them. */
export const deleteAssets = command({
  act: phrase('delete assets'),
  roles: MANAGERS,
  payload: field.shape({ assetIds: assetIdsField }),
  run(ctx, _id, { assetIds }) {
    for (const { id } of sortOut(ctx, assetIds, deletionObstacles(ctx)).taken) ctx.remove('asset', id);
  },
});

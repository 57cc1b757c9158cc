import { reaction } from '../commands/command';
import { equipmentOfAsset } from '../equipment/register';
import { plansOn } from '../preventive/occurrences';
import { retirePlan } from '../preventive/plan-orders';
import type { Reader } from '../records/types';
import type { WorkOrder } from './model';
import { isUnfinished, setOrderStatus } from './order-writes';

const DISPOSED_OF = 'The asset was disposed of';

/** The orders on an asset, and on the equipment that it is. */
export const ordersOnAsset = (db: Reader, assetId: string): WorkOrder[] =>
  [assetId, equipmentOfAsset(db, assetId)?.id].flatMap((id) => (id ? db.find('workOrder', 'targetId', id) : []));

export const workEndsWithItsAsset = reaction('asset', (ctx, asset, before) => {
  if (asset.status !== 'disposed' || !before || before.status === 'disposed') return;
  const equipment = equipmentOfAsset(ctx, asset.id);
  for (const plan of equipment ? plansOn(ctx, equipment.id) : []) retirePlan(ctx, plan, DISPOSED_OF);
  for (const order of ordersOnAsset(ctx, asset.id).filter(isUnfinished)) {
    setOrderStatus(ctx, order, 'cancelled', { reason: DISPOSED_OF });
  }
});

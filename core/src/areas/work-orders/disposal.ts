import { reaction } from '../../commands/command';
import { coded } from '../../language/message';
import { equipmentOfAsset } from '../equipment/lookups';
import { plansOn } from '../preventive/occurrences';
import { retirePlan } from '../preventive/plan-orders';
import { isUnfinished, setOrderStatus } from './order-writes';
import { ordersAbout } from './targets';

const DISPOSED_OF = coded('order.assetDisposed', 'The asset was disposed of');

export const workEndsWithItsAsset = reaction('asset', (ctx, asset, before) => {
  if (asset.status !== 'disposed' || !before || before.status === 'disposed') return;
  const equipment = equipmentOfAsset(ctx, asset.id);
  for (const plan of equipment ? plansOn(ctx, equipment.id) : []) retirePlan(ctx, plan, DISPOSED_OF);
  for (const order of ordersAbout(ctx, 'asset', asset.id).filter(isUnfinished)) {
    setOrderStatus(ctx, order, 'cancelled', { reason: DISPOSED_OF });
  }
});

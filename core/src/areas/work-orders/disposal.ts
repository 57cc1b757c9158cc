import { reaction, type Reaction } from '../../commands/command';
import type { Context } from '../../commands/context';
import { coded } from '../../language/message';
import { disposalStepOf } from '../assets/disposal';
import type { Asset, Disposal } from '../assets/model';
import { equipmentOfAsset } from '../equipment/lookups';
import { editPlan } from '../preventive/define-plan';
import { plansOn } from '../preventive/occurrences';
import { retirePlan } from '../preventive/plan-orders';
import { canBeAssigned } from './access';
import type { WorkOrder } from './model';
import { isUnfinished, openOrder, recordStatusChange, setOrderStatus } from './order-writes';
import { ordersAbout } from './targets';

const DISPOSED_OF = coded('order.assetDisposed', 'The asset was disposed of');

function plansOfAsset(ctx: Context, assetId: string) {
  const equipment = equipmentOfAsset(ctx, assetId);
  return equipment ? plansOn(ctx, equipment.id) : [];
}

const workEndsWithItsAsset = reaction('asset', (ctx, { id, disposal }, before) => {
  if (!disposal || !before || before.status === 'disposed') return;
  const plans = plansOfAsset(ctx, id);
  for (const plan of plans) retirePlan(ctx, plan, DISPOSED_OF);
  const orders = ordersAbout(ctx, 'asset', id).filter(isUnfinished);
  for (const order of orders) setOrderStatus(ctx, order, 'cancelled', { reason: DISPOSED_OF });
  const planIds = plans.flatMap((plan) => (plan.active ? plan.id : []));
  ctx.update('asset', id, { disposal: { ...disposal, planIds, orderIds: orders.map((order) => order.id) } });
});

/** A disposal from before they kept a list ended whatever was last changed at its very moment. */
function workEndedBy(ctx: Context, asset: Asset): Pick<Disposal, 'planIds' | 'orderIds'> {
  if (asset.disposal) return asset.disposal;
  const at = disposalStepOf(ctx, asset)?.at;
  ctx.needPast('workOrder', at);
  return {
    planIds: plansOfAsset(ctx, asset.id).flatMap(({ id, updatedAt }) => (updatedAt === at ? id : [])),
    orderIds: ordersAbout(ctx, 'asset', asset.id).flatMap(({ id, status, closedAt, planId }) =>
      status === 'cancelled' && closedAt === at && !planId ? id : [],
    ),
  };
}

/** A cancelled order stays cancelled, in the rules and in past reports, so a new one takes its place. */
function openAgain(ctx: Context, ended: WorkOrder): void {
  const { title, titleCode, titleParams, description, descriptionCode, descriptionParams } = ended;
  const { unitId, location, priority, type, targetType, targetId, dueAt } = ended;
  const assignee = ctx.get('user', ended.assigneeId);
  const { id, status } = openOrder(ctx, ctx.newId('workOrder', ended.id), {
    ...{ title, titleCode, titleParams, description, descriptionCode, descriptionParams },
    ...{ unitId, location, priority, type, targetType, targetId, dueAt },
    contractId: ctx.get('contract', ended.contractId)?.id ?? null,
    assigneeId: assignee && canBeAssigned(ctx.source, assignee, ended) ? assignee.id : null,
  });
  const reason = coded('order.openedAgain', 'In place of #{number}, which a mistaken disposal cancelled', {
    number: ended.number ?? '…',
  });
  recordStatusChange(ctx, { parentType: 'workOrder', parentId: id, from: status, to: status, reason });
}

const workResumesWithItsAsset = reaction('asset', (ctx, asset, before) => {
  if (before?.status !== 'disposed' || asset.status === 'disposed') return;
  const { planIds, orderIds } = workEndedBy(ctx, before);
  for (const planId of planIds) {
    const plan = ctx.get('preventivePlan', planId);
    if (plan) editPlan(ctx, plan, { active: true });
  }
  for (const orderId of orderIds) {
    const order = ctx.get('workOrder', orderId);
    if (order) openAgain(ctx, order);
    else ctx.needPast('workOrder');
  }
});

export const disposalReactions: Reaction[] = [workEndsWithItsAsset, workResumesWithItsAsset];

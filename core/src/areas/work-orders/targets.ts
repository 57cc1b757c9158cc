import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import type { Reader, Records } from '../../records/types';
import { equipmentOfAsset } from '../equipment/lookups';
import type { Target, WorkOrder } from './model';

export function needTarget(ctx: Context, type: Target, id: string | null | undefined): Records[Target] {
  const target = ctx.need(
    type,
    id ??
      reject(
        'order.targetMissing',
        '{type, select, asset {Choose the asset that this is about} vehicle {Choose the vehicle that this is about} other {Choose the equipment that this is about}}',
        { type },
      ),
  );
  const asset = 'tag' in target ? target : 'assetId' in target ? ctx.get('asset', target.assetId) : undefined;
  return asset?.status === 'disposed'
    ? reject('order.targetDisposed', '{name} has been disposed of', { name: asset.name })
    : target;
}

/** An asset and its equipment are one machine, so each has the other's orders too. */
export function ordersAbout(db: Reader, type: Target, id: string): WorkOrder[] {
  const twinId = type === 'asset' ? equipmentOfAsset(db, id)?.id : db.get('equipment', id)?.assetId;
  return [id, twinId].flatMap((each) => (each ? db.find('workOrder', 'targetId', each) : []));
}

import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import type { Records } from '../records/types';
import type { Target } from './model';

export function needTarget(ctx: Context, type: Target, id: string | null | undefined): Records[Target] {
  const target = ctx.need(type, id ?? reject(`Choose the ${type} that this is about`));
  const asset = 'tag' in target ? target : 'assetId' in target ? ctx.get('asset', target.assetId) : undefined;
  return asset?.status === 'disposed' ? reject(`${asset.name} has been disposed of`) : target;
}

import { command } from '../commands/command';
import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import { MAINTAINERS } from '../organisation/model';
import * as field from '../values/fields';
import { qrValueOf, tagKeyOf } from './codes';

const assetFields = {
  tag: field.filledText('Tag', 64),
  name: field.filledText('Name', 500),
  category: field.text('Category').nullable(),
  location: field.text('Room', 200).nullable(),
  serial: field.text('Serial number').nullable(),
  acquiredAt: field.date('Date acquired').nullable(),
  valueCents: field.cents('Value').nullable(),
};

function claimTag(ctx: Context, assetId: string, tag: string): { tag: string; tagKey: string } {
  const tagKey = tagKeyOf(tag);
  // Deleted assets count too, because a tag is never reused.
  const taken = ctx.source.find('asset', 'tagKey', tagKey).some((asset) => asset.id !== assetId);
  return taken ? reject(`Tag ${tag.trim()} is already taken`) : { tag: tag.trim(), tagKey };
}

export const createAsset = command({
  act: 'register an asset',
  roles: MAINTAINERS,
  payload: field.shape({
    ...assetFields,
    tag: assetFields.tag.required(),
    name: assetFields.name.required(),
    unitId: field.id('Unit').required(),
    status: field.choice('Status', ['in_use', 'storage', 'repair'] as const),
  }),
  run(ctx, id, payload) {
    ctx.create('asset', id, {
      ...claimTag(ctx, id, payload.tag),
      name: payload.name.trim(),
      category: payload.category ?? null,
      unitId: payload.unitId,
      location: payload.location ?? null,
      serial: payload.serial ?? null,
      status: payload.status ?? 'in_use',
      qrValue: qrValueOf(ctx.actor.orgId, id),
      acquiredAt: payload.acquiredAt ?? null,
      valueCents: payload.valueCents ?? null,
      lastMovementId: null,
      disposedAt: null,
    });
    ctx.needOwnUnit(payload.unitId);
  },
});

export const updateAsset = command({
  act: 'edit an asset',
  roles: MAINTAINERS,
  payload: field.shape(assetFields),
  run(ctx, id, { tag, ...changes }) {
    const asset = ctx.need('asset', id);
    if (!ctx.worksIn(asset.unitId)) reject('Only the unit that holds an asset can edit it');
    ctx.update('asset', id, tag ? { ...changes, ...claimTag(ctx, id, tag) } : changes);
  },
});

import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { coded, phrase, type Message } from '../../language/message';
import { citedReason } from '../../language/reasons';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import * as field from '../../values/fields';
import { unitName } from '../organisation/names';
import { isManager } from '../work-orders/access';
import { recordStatusChange } from '../work-orders/order-writes';
import { LONGEST_TAG, qrValueOf, tagKeyOf } from './codes';
import { doubtAcquisition } from './doubts';
import { ASSET_STATUSES, BLANK_ASSET_FIELDS, type Asset } from './model';
import { conflictIfMovedAway, missedLastMove } from './move-races';
import { reasonCodeField, reasonGiven } from './system-reasons';

const assetFields = {
  tag: field.filledText('Tag', LONGEST_TAG),
  name: field.filledText('Name', 500),
  category: field.text('Category').nullable(),
  location: field.text('Room', 200).nullable(),
  serial: field.text('Serial number').nullable(),
  acquiredAt: field.date('Date acquired').nullable(),
  valueCents: field.cents('Value').nullable(),
};

/** Deleted assets and former tags count too, because a tag is never reused. */
function isTagTaken(ctx: Pick<Context, 'source'>, tag: string, byOtherThan?: string): boolean {
  const tagKey = tagKeyOf(tag);
  const holders = ctx.source.find('asset', 'tagKey', tagKey);
  const formerHolders = ctx.source.find('formerTag', 'tagKey', tagKey);
  return holders.some(({ id }) => id !== byOtherThan) || formerHolders.some(({ assetId }) => assetId !== byOtherThan);
}

function claimTag(ctx: Context, assetId: string, tag: string): { tag: string; tagKey: string } {
  if (isTagTaken(ctx, tag, assetId)) reject('asset.tagTaken', 'Tag {tag} is already taken', { tag: tag.trim() });
  return { tag: tag.trim(), tagKey: tagKeyOf(tag) };
}

type NewAsset = Pick<Asset, 'tag' | 'name' | 'unitId'> &
  Partial<Pick<Asset, 'category' | 'location' | 'serial' | 'status' | 'acquiredAt' | 'valueCents'>>;

/** Every asset starts here, whichever command registers it. */
function registerAsset(ctx: Context, id: string, fields: NewAsset): Asset {
  const { tag, tagKey } = claimTag(ctx, id, fields.tag);
  const asset = ctx.create('asset', id, {
    tag,
    tagKey,
    name: fields.name.trim(),
    category: fields.category ?? null,
    unitId: fields.unitId,
    location: fields.location ?? null,
    serial: fields.serial ?? null,
    status: fields.status ?? 'in_use',
    qrValue: qrValueOf(ctx.actor.orgId, id),
    acquiredAt: fields.acquiredAt ?? null,
    valueCents: fields.valueCents ?? null,
    lastMovementId: null,
    disposedAt: null,
    transferId: null,
    transitToUnitId: null,
    loan: null,
    ...BLANK_ASSET_FIELDS,
  });
  ctx.needOwnUnit(fields.unitId);
  return asset;
}

export const createAsset = command({
  act: phrase('register an asset'),
  roles: MAINTAINERS,
  payload: field.shape({
    ...assetFields,
    tag: assetFields.tag.required(),
    name: assetFields.name.required(),
    unitId: field.id('Unit').required(),
    status: field.choice('Status', ['in_use', 'storage', 'repair'] as const),
  }),
  run: (ctx, id, payload) => void registerAsset(ctx, id, payload),
  doubt: (ctx, id, { acquiredAt }) => doubtAcquisition(ctx, id, acquiredAt),
});

/** The destination of a transfer sees an asset before it may change it. */
export function needHeldAsset(ctx: Context, id: string): Asset {
  const asset = ctx.need('asset', id);
  return ctx.worksIn(asset.unitId)
    ? asset
    : reject('asset.notYoursToChange', 'Only the unit that holds an asset can change it');
}

export const updateAsset = command({
  act: phrase('edit an asset'),
  roles: MAINTAINERS,
  payload: field.shape(assetFields),
  run(ctx, id, { tag, ...changes }) {
    conflictIfMovedAway(ctx, id, 'edit');
    const asset = needHeldAsset(ctx, id);
    const { tagKey } = asset;
    if (changes.location !== undefined && changes.location !== asset.location && missedLastMove(ctx, asset)) {
      // The room that was typed is one of the unit that the asset has left.
      delete changes.location;
      ctx.notice = coded('asset.roomKept', '{tag} was moved to {unit} meanwhile, so the room from that move was kept', {
        tag: asset.tag,
        unit: unitName(ctx, asset.unitId),
      });
    }
    const claimed = tag ? claimTag(ctx, id, tag) : undefined;
    if (claimed && claimed.tagKey !== tagKey && ctx.find('formerTag', 'tagKey', tagKey).length === 0) {
      ctx.create('formerTag', ctx.newId('formerTag'), { assetId: id, tagKey });
    }
    ctx.update('asset', id, { ...changes, name: changes.name?.trim(), ...claimed });
  },
  doubt: (ctx, id, { acquiredAt }) => doubtAcquisition(ctx, id, acquiredAt),
});

function dispose(ctx: Context, asset: Asset, reason: string | Message | null): Partial<Asset> {
  if (!isManager(ctx.actor))
    reject('disposal.managersOnly', 'Only a manager or an administrator can dispose of an asset');
  if (!reason) reject('disposal.needsReason', 'Give a reason for the disposal');
  if (asset.transferId)
    reject('disposal.inTransit', "An asset in transit can't be disposed of. Receive or recall it first.");
  const lastMovedAt = ctx.get('assetMovement', asset.lastMovementId)?.movedAt ?? '';
  return { disposedAt: lastMovedAt > ctx.now ? lastMovedAt : ctx.now, loan: null };
}

export const changeAssetStatus = command({
  act: phrase('change the status of an asset'),
  roles: MAINTAINERS,
  payload: field.shape({
    from: field.choice('Current status', ASSET_STATUSES).required(),
    to: field.choice('Status', ASSET_STATUSES).required(),
    reason: field.text('Reason', 300).nullable(),
    reasonCode: reasonCodeField,
  }),
  run(ctx, id, { from, to, reason: typed, reasonCode }) {
    const asset = needHeldAsset(ctx, id);
    const reason = (typed && reasonGiven(typed, reasonCode)) || null;
    if (asset.status !== from)
      conflict(
        'asset.statusKept',
        '{tag} is now {status, select, in_use {in use} storage {in storage} repair {in repair} other {disposed}}, so its status was kept',
        { tag: asset.tag, status: asset.status },
      );
    if (from === 'disposed') reject('disposal.final', "A disposal is final and can't be undone");
    if (from === to)
      reject(
        'asset.sameStatus',
        'The asset is already {status, select, in_use {in use} storage {in storage} repair {in repair} other {disposed}}',
        { status: to },
      );
    const disposal = to === 'disposed' && dispose(ctx, asset, reason);
    recordStatusChange(ctx, { parentType: 'asset', parentId: id, from, to, reason });
    ctx.update(
      'asset',
      id,
      { status: to, ...disposal },
      { action: 'status', cite: reason ? citedReason(reason) : undefined },
    );
  },
});

function hasHistory(db: Reader, { id, unitId, lastMovementId }: Asset): boolean {
  const traces = [
    db.find('statusChange', 'parentId', id),
    db.find('workOrder', 'targetId', id),
    db.find('maintenanceRecord', 'targetId', id),
    db.find('transfer', 'fromUnitId', unitId).filter(({ lines }) => lines.some(({ assetId }) => assetId === id)),
  ];
  return lastMovementId !== null || traces.some((found) => found.length > 0);
}

export const deleteAsset = command({
  act: phrase('delete an asset'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    if (hasHistory(ctx, ctx.need('asset', id)))
      reject('asset.hasHistory', 'An asset with history can only be disposed of');
    if (ctx.find('equipment', 'assetId', id).length > 0)
      reject('asset.hasEquipment', 'Delete or unlink its equipment first');
    if (ctx.find('preventivePlan', 'targetId', id).length > 0)
      reject('asset.hasPlans', 'Delete its preventive plans first');
    ctx.remove('asset', id);
  },
});

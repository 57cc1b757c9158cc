import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { MAINTAINERS } from '../../records/roles';
import * as field from '../../values/fields';
import { unitName } from '../organisation/names';
import { roomKey, spellRoom } from '../rooms/spelling';
import { keysOfTag, LONGEST_TAG, qrValueOf, tagKeyOf } from './codes';
import { doubtAcquisition } from './doubts';
import { BLANK_ASSET_FIELDS, CONDITIONS, KEPT_STATUSES, type Asset, type KeptStatus } from './model';
import { conflictIfMovedAway, missedLastMove } from './move-races';
import { LONGEST_ASSET_TEXT, ownValuesField, underOwnNames, withOwnValues, type OwnValues } from './own-fields';

/** Some registers have a paragraph in place of a name. */
export const LONGEST_ASSET_NAME = 5000;

/** What describes an asset, and so can be given to many at once. */
export const assetDetails = {
  name: field.filledText('Name', LONGEST_ASSET_NAME),
  category: field.text('Category').nullable(),
  location: field.text('Room', 200).nullable(),
  serial: field.text('Serial number').nullable(),
  acquiredAt: field.date('Date acquired').nullable(),
  valueCents: field.cents('Value').nullable(),
  condition: field.choice('Condition', CONDITIONS).nullable(),
  brand: field.text('Brand', 300).nullable(),
  model: field.text('Model', 300).nullable(),
  supplier: field.text('Supplier', 300).nullable(),
  notes: field.text('Notes', LONGEST_ASSET_TEXT).nullable(),
  extra: ownValuesField,
};

const assetFields = { tag: field.filledText('Tag', LONGEST_TAG), ...assetDetails };

type Details = Partial<Pick<Asset, Exclude<keyof typeof assetDetails, 'extra'>>> & { extra?: OwnValues | null };

/** A blank clears a text, and one that is left out stays as it is. */
const cleared = (typed: string | null | undefined) => (typed === undefined ? undefined : typed?.trim() || null);

/** Deleted assets and former tags count too, because a tag is never reused. */
function isTagTaken(ctx: Pick<Context, 'source'>, tag: string, byOtherThan?: string): boolean {
  const tagKey = tagKeyOf(tag);
  const holders = ctx.source.find('asset', 'tagKey', tagKey);
  const formerHolders = ctx.source.find('formerTag', 'tagKey', tagKey);
  return holders.some(({ id }) => id !== byOtherThan) || formerHolders.some(({ assetId }) => assetId !== byOtherThan);
}

function claimTag(ctx: Context, assetId: string, tag: string): Pick<Asset, 'tag' | 'tagKey' | 'unpaddedTag'> {
  if (isTagTaken(ctx, tag, assetId)) reject('asset.tagTaken', 'Tag {tag} is already taken', { tag: tag.trim() });
  return { tag: tag.trim(), ...keysOfTag(tag) };
}

type NewAsset = Pick<Asset, 'tag' | 'name' | 'unitId'> & Details & { status?: KeptStatus };

/** Every asset starts here, whichever command registers it. */
function registerAsset(ctx: Context, id: string, fields: NewAsset): Asset {
  const location = spellRoom(ctx, fields.unitId, fields.location);
  const { tag, tagKey, unpaddedTag } = claimTag(ctx, id, fields.tag);
  const asset = ctx.create('asset', id, {
    tag,
    tagKey,
    name: fields.name.trim(),
    category: fields.category ?? null,
    unitId: fields.unitId,
    location,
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
    unpaddedTag,
    condition: fields.condition ?? null,
    brand: cleared(fields.brand) ?? null,
    model: cleared(fields.model) ?? null,
    supplier: cleared(fields.supplier) ?? null,
    notes: cleared(fields.notes) ?? null,
    extra: withOwnValues(null, underOwnNames(ctx, fields.extra)),
  });
  ctx.needOwnUnit(fields.unitId);
  return asset;
}

/**
 * Registers an asset. In `extra`, a name that the organisation has no field for makes that field.
 * @param tag Unique without case or outer spaces. It is never given to another asset, even after a deletion.
 */
export const createAsset = command({
  act: phrase('register an asset'),
  roles: MAINTAINERS,
  payload: field.shape({
    ...assetFields,
    tag: assetFields.tag.required(),
    name: assetFields.name.required(),
    unitId: field.id('Unit').required(),
    status: field.choice('Status', KEPT_STATUSES),
  }),
  run: (ctx, id, payload) => void registerAsset(ctx, id, payload),
  doubt: (ctx, id, { acquiredAt }) => doubtAcquisition(ctx, id, acquiredAt),
});

export const NOT_YOURS_TO_CHANGE = coded('asset.notYoursToChange', 'Only the unit that holds an asset can change it');

/** The destination of a transfer sees an asset before it may change it. */
export function needHeldAsset(ctx: Context, id: string): Asset {
  const asset = ctx.need('asset', id);
  return ctx.worksIn(asset.unitId) ? asset : reject(NOT_YOURS_TO_CHANGE);
}

/** Every edit of an asset's details is written here. Whether it is allowed is for the caller to check. */
export function editAssets(ctx: Context, assets: readonly Asset[], { extra, ...typed }: Details): void {
  const ownValues = underOwnNames(ctx, extra);
  const tidied = {
    name: typed.name?.trim(),
    brand: cleared(typed.brand),
    model: cleared(typed.model),
    supplier: cleared(typed.supplier),
    notes: cleared(typed.notes),
  };
  for (const asset of assets) {
    const location = typed.location === undefined ? undefined : spellRoom(ctx, asset.unitId, typed.location);
    const own = { location, extra: withOwnValues(asset.extra, ownValues) };
    // V8 is ten times slower at adding fields to a spread object.
    ctx.update('asset', asset.id, Object.assign({}, typed, tidied, own));
  }
}

/**
 * Changes the fields that it gives, and within `extra` only the names that it gives. A blank clears one. The unit
 * changes only by a move, and the status by its own op.
 * @param location The room. It is passed over with a `notice` if someone else has moved the asset since `baseVersion`
 *   or `createdAt`.
 */
export const updateAsset = command({
  act: phrase('edit an asset'),
  roles: MAINTAINERS,
  payload: field.shape(assetFields),
  run(ctx, id, { tag, ...changes }) {
    conflictIfMovedAway(ctx, id, 'edit');
    const asset = needHeldAsset(ctx, id);
    const { tagKey } = asset;
    if (
      changes.location !== undefined &&
      roomKey(changes.location) !== roomKey(asset.location) &&
      missedLastMove(ctx, asset)
    ) {
      // The room that was typed is one of the unit that the asset has left.
      delete changes.location;
      ctx.notice = coded('asset.roomKept', '{tag} was moved to {unit} meanwhile, so the room from that move was kept', {
        tag: asset.tag,
        unit: unitName(ctx, asset.unitId),
      });
    }
    const claimed = tag ? claimTag(ctx, id, tag) : undefined;
    if (claimed && claimed.tagKey !== tagKey && ctx.find('formerTag', 'tagKey', tagKey).length === 0) {
      ctx.create('formerTag', ctx.newId('formerTag'), { assetId: id, ...keysOfTag(tagKey) });
    }
    if (claimed) ctx.update('asset', id, claimed);
    editAssets(ctx, [asset], changes);
  },
  doubt: (ctx, id, { acquiredAt }) => doubtAcquisition(ctx, id, acquiredAt),
});

import type { Context } from '../../commands/context';
import { coded } from '../../language/message';
import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import type { Asset } from '../assets/model';
import type { Unit } from '../organisation/model';
import type { CustodyChange, Handover, HeadChange } from './model';
import { whoHolds } from './names';

const byStep = (a: { step: number }, b: { step: number }): number => a.step - b.step;
const notBefore = (at: Instant, last?: { at: Instant }): Instant => (last && last.at > at ? last.at : at);

/** Oldest first. */
export const custodyChangesOf = (db: Reader, assetId: string): CustodyChange[] =>
  [...db.find('custodyChange', 'assetId', assetId)].sort(byStep);

/** Oldest first. */
export const headChangesOf = (db: Reader, unitId: string): HeadChange[] =>
  [...db.find('headChange', 'unitId', unitId)].sort(byStep);

/** If it hasn't, nothing in its history is dated later either, and a thousand histories can go unread. */
export const hasChangedSince = ({ updatedAt }: Asset, at: Instant): boolean => updatedAt > at;

interface Cause {
  at: Instant;
  handover?: Pick<Handover, 'id' | 'number'>;
  movementId?: string;
}

/** Adds the next link to an asset's chain of custodians. Nothing else sets `custodianId`. */
export function changeCustody(ctx: Context, asset: Asset, toCustodianId: string | null, cause: Cause): void {
  if (asset.custodianId === toCustodianId) return;
  const { at, handover, movementId = null } = cause;
  const last = hasChangedSince(asset, at) ? custodyChangesOf(ctx, asset.id).at(-1) : undefined;
  const note = handover && { cite: { handoverNumber: handover.number } };
  const { version } = ctx.update('asset', asset.id, { custodianId: toCustodianId }, note);
  ctx.create('custodyChange', ctx.newId('custodyChange', asset.id), {
    assetId: asset.id,
    step: version,
    fromCustodianId: asset.custodianId,
    toCustodianId,
    at: notBefore(at, last),
    handoverId: handover?.id ?? null,
    handoverNumber: handover?.number ?? null,
    movementId,
  });
}

/** Adds the next link to a unit's chain of heads. Nothing else sets `headId`. */
export function changeHead(ctx: Context, unit: Unit, headId: string | null, handoverId: string | null = null): void {
  if ((unit.headId ?? null) === headId) return;
  const last = headChangesOf(ctx, unit.id).at(-1);
  ctx.create('headChange', ctx.newId('headChange', unit.id), {
    unitId: unit.id,
    step: (last?.step ?? 0) + 1,
    headId,
    at: notBefore(ctx.now, last),
    handoverId,
  });
  ctx.update('unit', unit.id, { headId });
}

/** The custodian, unless they have been retired since they were named. That is no reason to refuse a move. */
export function stillServing(ctx: Context, custodianId: string | null | undefined): string | null {
  if (!custodianId) return null;
  if (!ctx.need('custodian', custodianId).retiredAt) return custodianId;
  ctx.notice = coded('custodian.passedOver', '{name} has been retired, so the head of the unit answers instead', {
    name: whoHolds(ctx, custodianId),
  });
  return null;
}

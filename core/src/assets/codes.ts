import type { Reader } from '../records/types';
import type { Asset } from './model';

export const tagKeyOf = (tag: string): string => tag.trim().toLowerCase();

export const qrValueOf = (orgId: string, assetId: string): string => `${orgId}:asset:${assetId}`;

/** The asset behind a scanned or typed code: one of this organisation's QR values, or a tag. */
export function assetByCode(db: Reader, code: string): Asset | undefined {
  const key = tagKeyOf(code);
  const labelled = db.get('asset', key.split(':asset:')[1]);
  return labelled?.qrValue === key ? labelled : db.find('asset', 'tagKey', key)[0];
}

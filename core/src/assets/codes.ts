import type { Reader } from '../records/types';
import type { Asset } from './model';

export const tagKeyOf = (tag: string): string => tag.trim().toLowerCase();

export const qrValueOf = (orgId: string, assetId: string): string => `${orgId}:asset:${assetId}`;

/** The asset behind a scanned or typed code: one of this organisation's QR values, a tag or a former tag. */
export function assetByCode(db: Reader, code: string): Asset | undefined {
  const key = tagKeyOf(code);
  const labelled = db.get('asset', key.split(':asset:')[1]);
  if (labelled?.qrValue === key) return labelled;
  return db.find('asset', 'tagKey', key)[0] ?? db.get('asset', db.find('formerTag', 'tagKey', key)[0]?.assetId);
}

export const assetLabel = ({ tag, name }: Pick<Asset, 'tag' | 'name'>): string => `${tag} ${name}`;
